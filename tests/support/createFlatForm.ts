import { rgb } from "pdf-lib";
import { createPdf } from "./createPdf";

const PAGE_HEIGHT = 792;

/** Where things are on page 1, in displayed points. */
export const FLAT_FORM = {
  rule: { x: 120, y: 150, w: 300 },
  checkBox: { x: 72, y: 200, w: 14, h: 14 },
  amount: { x: 500, y: 96 },
  /** The baselines of a two-line paragraph that starts at x 72. */
  baselines: [270, 290],
  tintedBand: { x: 0, y: 560, w: 612, h: 80 },
  oldHighlight: { x: 400, y: 200, w: 100, h: 16 },
  oldStroke: { x: 400, y: 340, w: 100, h: 0 },
  blank: { x: 200, y: 440 },
};

export const TINT = [240, 224, 192];

function toPdfRect({ x, y, w, h }) {
  return { x, y: PAGE_HEIGHT - y - h, width: w, height: h };
}

function addAnnotations(document, page) {
  const annotations = [
    {
      Subtype: "Highlight",
      Rect: [400, 576, 500, 592],
      QuadPoints: [400, 592, 500, 592, 400, 576, 500, 576],
      C: [1, 1, 0],
    },
    {
      Subtype: "Ink",
      Rect: [398, 450, 502, 454],
      InkList: [[400, 452, 500, 452]],
      C: [0, 0, 0],
      Border: [0, 0, 2],
    },
  ];
  for (const annotation of annotations)
    page.node.addAnnot(
      document.context.register(
        document.context.obj({ Type: "Annot", ...annotation }),
      ),
    );
}

/** Returns a two-page PDF with no fields that has a target for each of the editor's tools. */
export function createFlatForm({ hasAnnotations = false } = {}) {
  return createPdf((document, font) => {
    const page = document.addPage([612, PAGE_HEIGHT]);
    const drawText = (text, x, baseline) =>
      page.drawText(text, { x, y: PAGE_HEIGHT - baseline, size: 14, font });
    const { rule, checkBox, baselines, tintedBand } = FLAT_FORM;
    drawText("Total", 72, 100);
    drawText("$1,250.00", 470, 100);
    drawText("Name", 72, rule.y);
    page.drawRectangle({
      ...toPdfRect({ ...rule, h: 1 }),
      color: rgb(0, 0, 0),
    });
    page.drawRectangle({
      ...toPdfRect(checkBox),
      borderWidth: 1,
      borderColor: rgb(0, 0, 0),
    });
    drawText("The deposit is due before", 72, baselines[0]);
    drawText("the keys are handed over", 72, baselines[1]);
    page.drawRectangle({
      ...toPdfRect(tintedBand),
      color: rgb(...TINT.map((value) => value / 255)),
    });
    drawText("Mistake", 200, 605);
    if (hasAnnotations) addAnnotations(document, page);
    document.addPage([612, PAGE_HEIGHT]);
  });
}
