import {
  decodePDFRawStream,
  PDFDocument,
  PDFName,
  PDFRawStream,
} from "pdf-lib";
import { createPdf } from "./createPdf";
import { dumpPdfObjects } from "./dumpPdfObjects";

const PAGE_BOX = [0, 0, 600, 600];
/** Of a tiling pattern whose one cell fills a page. */
export const PATTERN_ENTRIES = {
  PatternType: 1,
  PaintType: 1,
  TilingType: 1,
  BBox: PAGE_BOX,
  XStep: 600,
  YStep: 600,
};

/** Returns a PDF of 600-point square pages that `build` writes in PDF operators. */
export function createRawPdf(build) {
  return createPdf((document, font) => {
    const { context } = document;
    const addStream = (data, entries = {}) =>
      context.register(context.flateStream(data, entries));
    return build({
      document,
      fonts: { F: font.ref },
      addStream,
      addObject: (value) => context.register(context.obj(value)),
      addForm: (content, Resources, entries = {}) =>
        addStream(content, {
          Subtype: "Form",
          BBox: PAGE_BOX,
          Resources,
          ...entries,
        }),
      /** The image is square, and by default 8-bit grey. */
      addImage: (samples, side, entries = {}) =>
        addStream(samples, {
          Subtype: "Image",
          Width: side,
          Height: side,
          BitsPerComponent: 8,
          ColorSpace: "DeviceGray",
          ...entries,
        }),
      addPage(content, resources) {
        const page = document.addPage([600, 600]);
        page.node.set(PDFName.Contents, addStream(content));
        page.node.set(PDFName.Resources, context.obj(resources));
        return page;
      },
    });
  });
}

/** Like `dumpPdfObjects`, with hexadecimal strings decoded too. */
export async function readStoredText(bytes) {
  return (await dumpPdfObjects(bytes)).replace(/<([\da-f]+)>/gi, (_, digits) =>
    Buffer.from(digits, "hex").toString("latin1").replaceAll("\0", ""),
  );
}

/** Returns every stored image, drawn or not. */
export async function readStoredImages(bytes) {
  const { context } = await PDFDocument.load(bytes);
  return context.enumerateIndirectObjects().flatMap(([, stream]) => {
    const getEntry = (key) => String(stream.dict.get(PDFName.of(key)));
    if (!(stream instanceof PDFRawStream) || getEntry("Subtype") !== "/Image")
      return [];
    return {
      width: Number(getEntry("Width")),
      bitsPerComponent: Number(getEntry("BitsPerComponent")),
      colorSpace: getEntry("ColorSpace"),
      filter: getEntry("Filter"),
      encodedBytes: stream.contents,
      readSamples: () => decodePDFRawStream(stream).decode(),
    };
  });
}

export async function readImageWidths(bytes) {
  return (await readStoredImages(bytes)).map(({ width }) => width);
}
