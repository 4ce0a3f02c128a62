import { StandardFonts } from "pdf-lib";
import { createPdf } from "../support/createPdf";
import { expect, test } from "../support/engineTest";
import { LETTER, PARAGRAPH } from "../support/fromPdfFixtures";
import { convertToRows } from "../support/statementFixtures";

const HEADER = ["Obligation", "Remedy"];
const RECORDS = [
  [
    "The owner shall report each arrival to the\nharbour office within two hours.",
    "The office may refuse a berth to a vessel\nthat has not reported, and may charge for\nthe time that the pilot has waited.",
  ],
  [
    "Dues are payable before the vessel sails.",
    "Interest is added to any sum that is still\nunpaid at the end of the month.",
  ],
  [
    "No oil or waste may be discharged into the\nwater of the inner or the outer harbour.",
    "The owner bears the cost of cleaning.",
  ],
];
const ROWS = [HEADER, ...RECORDS];
const TEXT_STYLE = { size: 10, lineHeight: 12 };

/** Returns a page with a paragraph, then two columns of `rows`. Rule N is above row N. */
function createRuledPdf(rows, hasRule = () => true) {
  return createPdf(async (document, font) => {
    const boldFont = await document.embedFont(StandardFonts.HelveticaBold);
    const page = document.addPage(LETTER);
    page.drawText(PARAGRAPH, {
      ...TEXT_STYLE,
      x: 72,
      y: 730,
      maxWidth: 440,
      font,
    });
    let y = 700;
    for (const [rowIndex, row] of [...rows, []].entries()) {
      if (hasRule(rowIndex))
        page.drawRectangle({ x: 72, y, width: 440, height: 0.5 });
      for (const [index, text] of row.entries())
        page.drawText(text, {
          ...TEXT_STYLE,
          x: 76 + 220 * index,
          y: y - 14,
          font: row === HEADER ? boldFont : font,
        });
      y -= 8 + 12 * Math.max(...row.map((text) => text.split("\n").length));
    }
  });
}

for (const [position, hasRule] of [
  ["around every row", () => true],
  ["under every row", (index) => index > 0],
  ["between its rows", (index) => index > 0 && index < ROWS.length],
  [
    "around its header and its body",
    (index) => index < 2 || index === ROWS.length,
  ],
])
  test(`prose with horizontal rules ${position} is a table`, async ({
    runTool,
  }) => {
    expect(await convertToRows(runTool, createRuledPdf(ROWS, hasRule))).toEqual(
      ROWS,
    );
  });

test("a table of prose needs no header", async ({ runTool }) => {
  expect(await convertToRows(runTool, createRuledPdf(RECORDS))).toEqual(
    RECORDS,
  );
});

const STORY = [
  "The harbour authority reviews its mooring\ncharges every spring and then publishes the",
  "complete document before the first boats\nof the season arrive at the quay.",
];

for (const [description, rows] of [
  ["ruled stories that flow across two columns", [STORY, STORY, STORY]],
  [
    "two columns between a ruled header and footer",
    [HEADER, RECORDS[0], HEADER],
  ],
])
  test(`${description} are no table`, async ({ runTool }) => {
    await expect(
      convertToRows(runTool, createRuledPdf(rows)),
    ).rejects.toMatchObject({
      code: "NO_TABLES_FOUND",
    });
  });

test("justified lines whose words line up are no table", async ({
  runTool,
}) => {
  const lines = [
    "Every harbour reviews charges",
    "while owners report cargoes",
    "after vessels arrive safely.",
  ];
  const pdf = createPdf((document, font) => {
    const page = document.addPage(LETTER);
    const getWidth = (text) => font.widthOfTextAtSize(text, TEXT_STYLE.size);
    for (const [lineIndex, line] of lines.entries()) {
      const words = line.split(" ");
      const spaceWidth = (170 - getWidth(words.join(""))) / (words.length - 1);
      let x = 72;
      for (const word of words) {
        page.drawText(word, {
          ...TEXT_STYLE,
          x,
          y: 700 - 12 * lineIndex,
          font,
        });
        // pdf-lib measures a word with kerning, but draws it without.
        for (const letter of word) x += getWidth(letter);
        x += spaceWidth;
      }
    }
  });

  await expect(convertToRows(runTool, pdf)).rejects.toMatchObject({
    code: "NO_TABLES_FOUND",
  });
});
