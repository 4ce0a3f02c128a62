import { PdfArray, PdfName, PdfNumber, PdfStream } from "@libpdf/core";
import { strToU8 } from "fflate";
import type { ObjectModel } from "../../pdf/objects/ObjectModel";
import { createNumberArray, readArray } from "../../pdf/objects/readObjects";

/** PostScript functions from CMYK to RGB: (1-C, 1-M, 1-Y), and (1-K, 1-K, 1-K). */
const TINT_TRANSFORMS = [
  `{pop ${"1 exch sub 3 1 roll ".repeat(3)}}`,
  "{1 exch sub 4 1 roll pop pop pop dup dup}",
];

function createInkSpace(tintTransform: string): PdfArray {
  const entries = {
    FunctionType: PdfNumber.of(4),
    Domain: createNumberArray([0, 1, 0, 1, 0, 1, 0, 1]),
    Range: createNumberArray([0, 1, 0, 1, 0, 1]),
  };
  return PdfArray.of(
    PdfName.of("DeviceN"),
    new PdfArray([..."CMYK"].map((ink) => PdfName.of(ink))),
    PdfName.of("DeviceRGB"),
    PdfStream.fromDict(entries, strToU8(tintTransform)),
  );
}

/** PDFium renders only RGB. Returns two copies of a CMYK image that render as its inverted CMY and K samples. */
export function separateInks(pdf: ObjectModel, image: PdfStream): PdfStream[] {
  const [indexedName, , ...palette] = readArray(pdf, image.get("ColorSpace"));
  return TINT_TRANSFORMS.map(createInkSpace).map((space) => {
    const copy = new PdfStream(image, image.data);
    copy.set(
      "ColorSpace",
      indexedName ? PdfArray.of(indexedName, space, ...palette) : space,
    );
    return copy;
  });
}
