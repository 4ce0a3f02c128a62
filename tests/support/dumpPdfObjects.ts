import { decodePDFRawStream, PDFDocument, PDFRawStream } from "pdf-lib";

/** Returns the text of every stored object, reachable or not, with streams decoded and UTF-16 read as ASCII. */
export async function dumpPdfObjects(bytes) {
  const { context } = await PDFDocument.load(bytes);
  return context
    .enumerateIndirectObjects()
    .map(([, object]) =>
      object instanceof PDFRawStream
        ? `${object.dict}${Buffer.from(decodePDFRawStream(object).decode()).toString("latin1")}`
        : `${object}`,
    )
    .join("\n")
    .replaceAll("\0", "");
}
