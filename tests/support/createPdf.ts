import { PDFDocument, StandardFonts } from "pdf-lib";

/** Returns the bytes of a PDF that `draw(document, helvetica)` fills. */
export async function createPdf(draw) {
  const document = await PDFDocument.create();
  await draw(document, await document.embedFont(StandardFonts.Helvetica));
  return document.save();
}

/** Returns a PDF of Letter pages whose only text is `${prefix}1`, `${prefix}2`… */
export function createNumberedPdf(prefix, pageCount) {
  return createPdf((document, font) => {
    for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
      document
        .addPage([612, 792])
        .drawText(`${prefix}${pageNumber}`, { x: 72, y: 680, size: 48, font });
    }
  });
}
