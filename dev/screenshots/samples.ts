import fs from "node:fs";
import { degrees, PDFDocument } from "pdf-lib";
import { addScannedPage } from "../../tests/support/createScan";
import { encryptPdf } from "../../tests/support/encryptPdf";
import { addAnnotation } from "../../tests/support/layoutFixtures";

function readSample(name) {
  return {
    name,
    bytes: fs.readFileSync(new URL(`../samples/${name}`, import.meta.url)),
  };
}

export const SAMPLE_PAGE_WIDTH = 595;
export const SAMPLE_PASSWORD = "high water";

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

export async function encryptSample({ name, bytes }) {
  return { name, bytes: await encryptPdf(bytes, SAMPLE_PASSWORD) };
}

/** Returns the invoice, followed by a scan with a line at another angle, which marks that page as doubtful. */
export function createDoubtfulScan() {
  return editSample(SAMPLES.invoice, (_, document) =>
    addScannedPage(document, [480, 200], (page) => {
      page.setFontSize(12);
      page.drawText("Moorings are free in winter\nWater is on the north quay", {
        x: 20,
        y: 160,
      });
      page.drawText("Harbour dues are payable", {
        x: 280,
        y: 30,
        rotate: degrees(25),
      });
    }),
  );
}

/** Returns the application with a highlight annotation on its deposit. */
export function createHighlightedApplication() {
  return editSample(SAMPLES.application, (firstPage) =>
    addAnnotation(firstPage, {
      Subtype: "Highlight",
      Rect: [108, 688, 335, 702],
      QuadPoints: [108, 702, 335, 702, 108, 688, 335, 688],
      C: [1, 0.9, 0.3],
    }),
  );
}
