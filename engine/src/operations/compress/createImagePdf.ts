import {
  PdfArray,
  PdfDict,
  PdfName,
  PdfNull,
  PdfNumber,
  PdfStream,
  type PdfObject,
} from "@libpdf/core";
import type { Rect, Size } from "@sheaf/common/geometry/types";
import { strToU8 } from "fflate";
import { ObjectModel } from "../../pdf/objects/ObjectModel";
import { resolveObject } from "../../pdf/objects/readObjects";
import { savePdfObjects } from "../../pdf/objects/savePdfObjects";
import type { DrawnImage } from "./listImages";
import { separateInks } from "./separateInks";

const SAMPLE_KEYS = [
  "Subtype",
  "Width",
  "Height",
  "BitsPerComponent",
  "Filter",
  "DecodeParms",
];
const COLOR_KEYS = ["ColorSpace", "Decode", "Intent"];
/** Deeper than any colour space; it ends a reference cycle. */
const MAX_COPY_DEPTH = 12;

function copyObject(
  source: ObjectModel,
  target: ObjectModel,
  value: PdfObject,
  depth = 0,
): PdfObject {
  const object = resolveObject(source, value);
  if (!object || depth > MAX_COPY_DEPTH) return PdfNull.instance;
  const copyChild = (child: PdfObject): PdfObject =>
    copyObject(source, target, child, depth + 1);
  if (object instanceof PdfArray)
    return new PdfArray(object.toArray().map(copyChild));
  if (!(object instanceof PdfDict)) return object;
  const dict = new PdfDict(
    [...object].map(([key, child]) => [key, copyChild(child)]),
  );
  return object instanceof PdfStream
    ? target.register(new PdfStream(dict, object.data))
    : dict;
}

/**
 * Returns a PDF whose one page, of `size`, shows an image without its masks.
 * A worker decodes it with PDFium and needs no copy of the whole document.
 * The page is white outside `clip`. A CMYK image has the two pages of `separateInks`.
 */
export function createImagePdf(
  source: ObjectModel,
  { original, kind }: DrawnImage,
  { width, height }: Size,
  clip?: Rect,
): ArrayBuffer {
  // A mask or a bilevel image is shown as its raw samples, so it keeps its own colour entries.
  const isColor = kind === "color" || kind === "cmyk";
  const image = new PdfStream([], original.data);
  if (!isColor) image.set("ColorSpace", PdfName.of("DeviceGray"));
  if (kind === "bilevel") image.set("BitsPerComponent", PdfNumber.of(1));
  for (const key of isColor ? [...SAMPLE_KEYS, ...COLOR_KEYS] : SAMPLE_KEYS) {
    const value = original.get(key);
    if (value) image.set(key, value);
  }

  const pdf = ObjectModel.create();
  const clipping = clip
    ? `${clip.x} ${clip.y} ${clip.w} ${clip.h} re W n `
    : "";
  const content = strToU8(`${clipping}${width} 0 0 ${height} 0 0 cm /Image Do`);
  const variants = kind === "cmyk" ? separateInks(source, image) : [image];
  for (const variant of variants) {
    const page = pdf.addPage({ width, height }).dict;
    const images = PdfDict.of({ Image: copyObject(source, pdf, variant) });
    page.set("Resources", PdfDict.of({ XObject: images }));
    page.set("Contents", pdf.register(new PdfStream([], content)));
  }
  return savePdfObjects(pdf).buffer;
}
