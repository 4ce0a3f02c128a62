import {
  MILLIMETRES_PER_INCH,
  POINTS_PER_INCH,
} from "@sheaf/common/geometry/lengthUnits";
import type { Rect, Size } from "@sheaf/common/geometry/types";
import { POINTS_PER_PIXEL } from "../../operations/toPdf/print/printStyles";
import {
  decodePicture,
  findRelatedPath,
  readNumber,
  readXmlPart,
} from "./workbookParts";

const POINTS_PER_UNIT: Record<string, number> = {
  pt: 1,
  in: POINTS_PER_INCH,
  mm: POINTS_PER_INCH / MILLIMETRES_PER_INCH,
  cm: (10 * POINTS_PER_INCH) / MILLIMETRES_PER_INCH,
};
/** Of a VML number that ends in "f". */
const FIXED_POINT_ONE = 65_536;

/** Its size is in points. */
export interface RunningPicture extends Size {
  bitmap: ImageBitmap;
  /** In the bitmap's pixels. */
  crop: Rect;
  opacity: number;
}

function readLength(shape: Element, property: keyof Size): number {
  const [, value, unit = ""] =
    new RegExp(`(?:^|;)\\s*${property}:\\s*([\\d.]+)(\\w*)`).exec(
      shape.getAttribute("style") ?? "",
    ) ?? [];
  return Number(value ?? 0) * (POINTS_PER_UNIT[unit] ?? POINTS_PER_PIXEL);
}

function readFraction(image: Element, name: string): number {
  const divisor = image.getAttribute(name)?.endsWith("f") ? FIXED_POINT_ONE : 1;
  return readNumber(image, name, 0) / divisor;
}

function readCrop(image: Element, { width, height }: Size): Rect {
  const x = width * readFraction(image, "cropleft");
  const y = height * readFraction(image, "croptop");
  return {
    x,
    y,
    w: width * (1 - readFraction(image, "cropright")) - x,
    h: height * (1 - readFraction(image, "cropbottom")) - y,
  };
}

/** A watermark is washed out: it has less contrast and more brightness. */
function readOpacity(image: Element): number {
  const isBrightened = readFraction(image, "blacklevel") > 0;
  return isBrightened ? Math.min(readFraction(image, "gain") || 1, 1) : 1;
}

/** Returns the header and footer pictures that the web view can decode, by position, such as `LH` or `CFFIRST`. */
export async function readRunningPictures(
  archive: Uint8Array,
  sheetPath: string,
  sheetXml: Document,
): Promise<Map<string, RunningPicture>> {
  const pictures = new Map<string, RunningPicture>();
  const reference = sheetXml.querySelector(":root > legacyDrawingHF");
  if (!reference) return pictures;
  const drawingPath = findRelatedPath(
    archive,
    sheetPath,
    reference.getAttribute("r:id"),
  );
  for (const shape of readXmlPart(archive, drawingPath).querySelectorAll(
    "shape",
  )) {
    const image = shape.querySelector("imagedata");
    if (!image) continue;
    const path = findRelatedPath(
      archive,
      drawingPath,
      image.getAttribute("o:relid") ?? image.getAttribute("r:id"),
    );
    const bitmap = await decodePicture(archive, path);
    if (!bitmap) continue;
    pictures.set(shape.id, {
      bitmap,
      width: readLength(shape, "width"),
      height: readLength(shape, "height"),
      crop: readCrop(image, bitmap),
      opacity: readOpacity(image),
    });
  }
  return pictures;
}
