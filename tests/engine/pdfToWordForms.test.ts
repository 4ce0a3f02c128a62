import { rgb } from "pdf-lib";
import { createPdf } from "../support/createPdf";
import { expect, test } from "../support/engineTest";
import {
  BLANK_PAINTERS,
  convertToWord,
  createLabelledForm,
  findElements,
  FORM_LABELS,
  LETTER,
  PARAGRAPH,
  stripTags,
} from "../support/fromPdfFixtures";

for (const [kind, drawBlank] of Object.entries(BLANK_PAINTERS))
  test(`a form with ${kind} keeps them behind its editable labels`, async ({
    runTool,
  }) => {
    const { body } = await convertToWord(
      runTool,
      createLabelledForm(drawBlank),
    );

    expect(findElements(body, "w:t").map(stripTags)).toEqual(FORM_LABELS);
    expect(body).toContain('behindDoc="1"');
    expect(body).not.toMatch(/txbxContent|framePr/);
  });

/** Returns six paragraphs, each beside an icon of straight lines: a box around a dash. */
function createIconList({ hasTiles = false } = {}) {
  return createPdf((document, font) => {
    const page = document.addPage(LETTER);
    for (let y = 660; y > 150; y -= 90) {
      if (hasTiles)
        page.drawSquare({ x: 60, y, size: 56, color: rgb(1, 0.8, 0.3) });
      page.drawSvgPath("M20 17 h16 v22 h-16 Z M23 22 h10", {
        x: 60,
        y: y + 56,
        borderColor: rgb(0, 0, 0),
      });
      page.drawText(PARAGRAPH, {
        x: 130,
        y: y + 40,
        size: 11,
        lineHeight: 14,
        maxWidth: 400,
        font,
      });
    }
  });
}

test("a page with boxed icons is no form, so its paragraphs flow", async ({
  runTool,
}) => {
  const { body } = await convertToWord(runTool, createIconList());

  expect(findElements(body, "w:t").map(stripTags)).toEqual(
    Array(6).fill(PARAGRAPH),
  );
});

test("an icon of straight lines on a tile becomes a picture", async ({
  runTool,
}) => {
  const { body } = await convertToWord(
    runTool,
    createIconList({ hasTiles: true }),
  );

  expect(findElements(body, "w:drawing")).toHaveLength(6);
});

test("a contract with a few fields keeps its flowing paragraphs", async ({
  runTool,
}) => {
  const pdf = createPdf((document, font) => {
    const page = document.addPage(LETTER);
    for (let index = 0; index < 13; index++)
      page.drawText(PARAGRAPH, {
        x: 72,
        y: 740 - 42 * index,
        size: 11,
        lineHeight: 14,
        maxWidth: 460,
        font,
      });
    for (let x = 72; x < 500; x += 90)
      BLANK_PAINTERS.fields(page, { x, y: 100, width: 80, height: 18 });
  });

  const { body } = await convertToWord(runTool, pdf);

  expect(findElements(body, "w:t").map(stripTags)).toEqual(
    Array(13).fill(PARAGRAPH),
  );
});
