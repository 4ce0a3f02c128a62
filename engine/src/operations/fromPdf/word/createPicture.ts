import type { Point } from "@sheaf/common/geometry/types";
import { ImageRun, TextWrappingType, type IFloating } from "docx";
import type { Picture, PictureContent } from "../../../structure/DocumentModel";
import { toPixels } from "../units";

const EMUS_PER_POINT = 12_700;
/** In points. */
const WRAP_MARGIN = 6;

function toEmus(points: number): number {
  return Math.round(points * EMUS_PER_POINT);
}

export function createPicture(
  { encoded, rect, text }: PictureContent,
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
export function createBackdrop(picture: PictureContent): ImageRun[] {
  return createPicture(picture, 1, {
    behindDocument: true,
    horizontalPosition: {
      relative: "page",
      offset: toEmus(picture.rect.x),
    },
    verticalPosition: {
      relative: "page",
      offset: toEmus(picture.rect.y),
    },
  });
}

/** Wraps the text around a picture. `offset` is from the left margin and the top of its paragraph, in points. */
export function createWrappedPicture(
  picture: Picture,
  offset: Point,
): ImageRun[] {
  const margin = toEmus(WRAP_MARGIN);
  return createPicture(picture, 1, {
    horizontalPosition: { relative: "column", offset: toEmus(offset.x) },
    verticalPosition: { relative: "paragraph", offset: toEmus(offset.y) },
    wrap: { type: TextWrappingType.SQUARE, side: "largest" },
    margins: { left: margin, right: margin },
  });
}
