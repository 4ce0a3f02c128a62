import { strFromU8, unzipSync } from "fflate";
import { rgb, StandardFonts } from "pdf-lib";
import { createPdf } from "./createPdf";
import { createMarkedPicture } from "./createPictures";

export const LETTER = [612, 792];
export const PARAGRAPH =
  "The harbour authority reviews its mooring charges every spring and publishes the complete document before the first boats of the season arrive at the quay.";

/** Draws rows of cells from `top` down. A cell's "\n" wraps it. */
export function drawTable(
  page,
  font,
  rows,
  { top = 700, isRuled = true } = {},
) {
  const [left, columnWidth] = [72, 130];
  let y = top;
  for (const row of rows) {
    const height =
      8 + 12 * Math.max(...row.map((text) => text.split("\n").length));
    row.forEach((text, index) => {
      const x = left + index * columnWidth;
      const width =
        row.length === 1 ? columnWidth * rows.at(-1).length : columnWidth;
      if (isRuled)
        page.drawRectangle({
          x,
          y: y - height,
          width,
          height,
          borderWidth: 0.5,
          borderColor: rgb(0, 0, 0),
        });
      page.drawText(text, {
        x: x + 4,
        y: y - 14,
        size: 10,
        lineHeight: 12,
        font,
      });
    });
    y -= height;
  }
}

/** Returns a PDF with one table on each page. */
export function createTablePdf(rowsByPage, options) {
  return createPdf((document, font) => {
    for (const rows of rowsByPage)
      drawTable(document.addPage(LETTER), font, rows, options);
  });
}

/** Returns a page with each text on a line of its own, far from the others. */
export function createLinesPdf(texts, modifyPage = () => {}) {
  return createPdf((document, font) => {
    const page = document.addPage(LETTER);
    page.drawText(texts.join("\n"), {
      x: 72,
      y: 650,
      size: 11,
      lineHeight: 50,
      font,
    });
    return modifyPage(page, document);
  });
}

/** Returns a page with a heading, a paragraph, a styled line, a list, a table and a picture. */
export function createArticle() {
  return createPdf(async (document, font) => {
    const page = document.addPage(LETTER);
    const body = { x: 72, size: 12, lineHeight: 15, font };
    page.drawText("Harbour dues", {
      ...body,
      y: 710,
      size: 24,
      font: await document.embedFont(StandardFonts.HelveticaBold),
    });
    page.drawText(PARAGRAPH.replace("complete", "com-\nplete"), {
      ...body,
      y: 670,
    });
    page.drawText("Pay on arrival.", {
      ...body,
      y: 610,
      color: rgb(1, 0, 0),
      font: await document.embedFont(StandardFonts.HelveticaBoldOblique),
    });
    page.drawText("1. Radio ahead\n2. Show your papers", { ...body, y: 570 });
    drawTable(
      page,
      font,
      [
        ["Berth", "Fee"],
        ["North quay", "1,250.50"],
      ],
      { top: 510 },
    );
    const picture = await document.embedPng(
      new Uint8Array(createMarkedPicture("png").bytes),
    );
    page.drawImage(picture, { x: 72, y: 340, width: 120, height: 80 });
  });
}

export const FORM_LABELS = ["Name", "Boat", "Street", "Town", "Phone", "Email"];

/** The ways in which a form shows where to write. */
export const BLANK_PAINTERS = {
  fields: (page, box) =>
    page.doc
      .getForm()
      .createTextField(`field ${box.x} ${box.y}`)
      .addToPage(page, box),
  boxes: (page, box) =>
    page.drawRectangle({ ...box, borderWidth: 1, borderColor: rgb(0, 0, 0) }),
  lines: (page, box) => page.drawRectangle({ ...box, height: 0.5 }),
};

/** Returns a page with two of `FORM_LABELS` on each line, and a blank after each. */
export function createLabelledForm(drawBlank) {
  return createPdf((document, font) => {
    const page = document.addPage(LETTER);
    FORM_LABELS.forEach((label, index) => {
      const [x, y] = [72 + 250 * (index % 2), 700 - 70 * Math.floor(index / 2)];
      page.drawText(label, { x, y, size: 11, font });
      drawBlank(page, { x: x + 38, y: y - 3, width: 150, height: 18 });
    });
  });
}

/** Returns the parts of an Office file as text, by path. */
export function readOfficeParts(bytes) {
  return Object.fromEntries(
    Object.entries(unzipSync(bytes)).map(([path, content]) => [
      path,
      strFromU8(content),
    ]),
  );
}

export function findElements(xml, tagName) {
  return (
    xml.match(
      new RegExp(`<${tagName}(?: [^>]*)?(?<!/)>.*?</${tagName}>`, "gs"),
    ) ?? []
  );
}

export function stripTags(xml) {
  return xml.replace(/<[^>]*>/g, "");
}

export async function convertToWord(runTool, pdf) {
  const parts = readOfficeParts(
    (await runTool("pdf-to-word", [await pdf])).bytes,
  );
  const body = parts["word/document.xml"];
  const findParagraph = (text) =>
    findElements(body, "w:p").find((xml) => stripTags(xml) === text);
  return { parts, body, findParagraph };
}
