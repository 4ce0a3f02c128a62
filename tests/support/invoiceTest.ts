import { rgb } from "pdf-lib";
import { createPdf } from "./createPdf";
import { createEditOp, RED } from "./editOps";
import { test as engineTest } from "./engineTest";
import { renderPreview } from "./renderPreview";

export { expect } from "./engineTest";

export const PAPER_PIXEL = [255, 240, 200, 255];
export const PRICE_RECT = { x: 18, y: 18, w: 60, h: 16 };
export const BLANK_RECT = { x: 100, y: 60, w: 80, h: 20 };
export const TEXT_OP = createEditOp("text", BLANK_RECT, {
  text: "Zofia",
  color: RED,
});
export const WHITEOUT_OP = createEditOp("whiteout", PRICE_RECT);
export const HIGHLIGHT_OP = createEditOp("highlight", PRICE_RECT);
export const STROKE_OP = createEditOp("ink", BLANK_RECT, {
  color: RED,
  points: [
    { x: 110, y: 70 },
    { x: 170, y: 70 },
  ],
});

export function createInvoice(modifyPage = () => {}) {
  return createPdf((document, font) => {
    const page = document.addPage([200, 120]);
    page.drawRectangle({
      width: 200,
      height: 120,
      color: rgb(1, 240 / 255, 200 / 255),
    });
    page.drawText("Price 34.20", { x: 20, y: 90, size: 11, font });
    page.drawText("Thanks", { x: 20, y: 70, size: 11, font });
    return modifyPage(page, document);
  });
}

/** Engine tests that save edits to the invoice. */
export const test = engineTest.extend({
  saveEdits: ({ runTool }, use) =>
    use(
      async (editOps, input = createInvoice()) =>
        (await runTool("edit", [await input], { editOps })).bytes,
    ),
  renderInvoice: ({ app }, use) =>
    use((query, file, params) =>
      renderPreview(app, query, file, {
        pageIndex: 0,
        pixelWidth: 200,
        deletedAnnotationIndexes: [],
        replacedRects: [],
        ...params,
      }),
    ),
});
