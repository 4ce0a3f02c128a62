import fs from "node:fs";
import { PDFDocument } from "pdf-lib";

function readSample(name) {
  return {
    name,
    bytes: fs.readFileSync(new URL(`../samples/${name}`, import.meta.url)),
  };
}

export const SAMPLE_PAGE_WIDTH = 595;

export const SAMPLES = {
  application: readSample("Rental application.pdf"),
  book: readSample("Coastal navigation.pdf"),
  form: readSample("Membership form.pdf"),
  invoice: readSample("Invoice.pdf"),
  photo: readSample("Lighthouse.jpg"),
  scan: readSample("Scanned invoice.pdf"),
};

/** Returns a copy of a PDF sample after `edit(firstPage, document)`. */
export async function editSample({ name, bytes }, edit) {
  const document = await PDFDocument.load(bytes);
  await edit(document.getPage(0), document);
  return { name, bytes: await document.save() };
}
