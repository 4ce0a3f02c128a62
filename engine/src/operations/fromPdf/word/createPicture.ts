import { ImageRun, type IFloating } from "docx";
import type { Picture } from "../../../structure/DocumentModel";
import { toPixels } from "../units";

const EMUS_PER_POINT = 12_700;

export function createPicture(
  { encoded, rect, text }: Picture,
  scale: number,
  floating?: IFloating,
): ImageRun[] {
  if (!encoded) return [];
  const transformation = {
    width: toPixels(scale * rect.w),
    height: toPixels(scale * rect.h),
  };
  return [
    new ImageRun({
      type: encoded.extension,
      data: encoded.bytes,
      transformation,
      floating,
      altText: { name: "", description: text },
    }),
  ];
}

/** Places a picture behind the text, where the PDF has it. */
export function createBackdrop(picture: Picture): ImageRun[] {
  return createPicture(picture, 1, {
    behindDocument: true,
    horizontalPosition: {
      relative: "page",
      offset: Math.round(picture.rect.x * EMUS_PER_POINT),
    },
    verticalPosition: {
      relative: "page",
      offset: Math.round(picture.rect.y * EMUS_PER_POINT),
    },
  });
}
