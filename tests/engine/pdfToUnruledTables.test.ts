import { rgb, StandardFonts } from "pdf-lib";
import { createPdf } from "../support/createPdf";
import { expect, test } from "../support/engineTest";
import { createTablePdf, drawTable, LETTER } from "../support/fromPdfFixtures";
import {
  convertToRows,
  FUEL,
  HEADER,
  REFUND,
  ROPE,
} from "../support/statementFixtures";

const WRAPPED_PAYMENT = [
  "02/01",
  "Card payment\nHarbour Cafe\nLeith",
  "6.20",
  "",
];

for (const [alignment, drawnRow] of [
  ["middle", ["\n02/01", WRAPPED_PAYMENT[1], "\n6.20", ""]],
  ["last", ["02/01", WRAPPED_PAYMENT[1], "\n\n6.20", ""]],
]) {
  test(`an amount on the ${alignment} line of a wrapped record stays in it`, async ({
    runTool,
  }) => {
    const pdf = createTablePdf(
      [[HEADER, drawnRow, REFUND, drawnRow, drawnRow]],
      { isRuled: false },
    );

    expect(await convertToRows(runTool, pdf)).toEqual([
      HEADER,
      WRAPPED_PAYMENT,
      REFUND,
      WRAPPED_PAYMENT,
      WRAPPED_PAYMENT,
    ]);
  });
}

/** Returns a PDF with evenly spaced lines of cells. */
function createUnpaddedPdf(lines, columnXs = [72, 150, 300, 400]) {
  return createPdf((document, font) => {
    const page = document.addPage(LETTER);
    for (const [lineIndex, line] of lines.entries())
      for (const [index, text] of line.entries())
        page.drawText(text, {
          x: columnXs[index],
          y: 700 - 12 * lineIndex,
          size: 10,
          font,
        });
  });
}

test("without padding, a record ends at an amount on its last line", async ({
  runTool,
}) => {
  const pdf = createUnpaddedPdf([
    HEADER,
    ["02/01", "Card payment"],
    ["", "Harbour Cafe", "6.20"],
    ["", "Transfer"],
    ["", "J Smith", "", "12.00"],
    FUEL,
    REFUND,
    ROPE,
  ]);

  expect(await convertToRows(runTool, pdf)).toEqual([
    HEADER,
    ["02/01", "Card payment\nHarbour Cafe", "6.20", ""],
    ["", "Transfer\nJ Smith", "", "12.00"],
    FUEL,
    REFUND,
    ROPE,
  ]);
});

test("cells that are only a wide space apart stay in their columns", async ({
  runTool,
}) => {
  const rows = [HEADER, FUEL, REFUND, ROPE];

  expect(
    await convertToRows(runTool, createUnpaddedPdf(rows, [72, 103, 300, 400])),
  ).toEqual(rows);
});

for (const [position, x] of [
  ["across text", 310],
  ["in an empty cell", 460],
]) {
  test(`a stamp ${position} stays out of the table`, async ({ runTool }) => {
    const rows = [HEADER, FUEL, REFUND, ROPE];
    const pdf = createPdf((document, font) => {
      const page = document.addPage(LETTER);
      drawTable(page, font, rows, { isRuled: false });
      page.drawText("PAID 12 MAR", {
        x,
        y: 665,
        size: 16,
        font,
        color: rgb(1, 0, 0),
      });
    });

    expect(await convertToRows(runTool, pdf)).toEqual(rows);
  });
}

test("a fixed-pitch statement drawn letter by letter is a table", async ({
  runTool,
}) => {
  const lines = [
    "DATE  DETAILS      AMOUNT   BALANCE",
    "02/03 POS 12        12.50    987.50",
    "03/03 PAYROLL   12,000.00 12,987.50",
    "05/03 FEE            1.00 12,986.50",
  ];
  const pdf = createPdf(async (document) => {
    const font = await document.embedFont(StandardFonts.Courier);
    const page = document.addPage(LETTER);
    for (const [lineIndex, line] of lines.entries())
      for (const [index, letter] of [...line].entries())
        page.drawText(letter, {
          x: 72 + 6 * index,
          y: 700 - 9 * lineIndex,
          size: 10,
          font,
        });
  });

  expect(await convertToRows(runTool, pdf)).toEqual([
    ["DATE", "DETAILS", "AMOUNT", "BALANCE"],
    ["02/03", "POS 12", "12.50", "987.50"],
    ["03/03", "PAYROLL", "12,000.00", "12,987.50"],
    ["05/03", "FEE", "1.00", "12,986.50"],
  ]);
});

test("a total does not join the row above it", async ({ runTool }) => {
  const rows = [
    HEADER,
    FUEL,
    REFUND,
    ["", "Shipping", "Free", ""],
    ["", "Total", "40.00", ""],
  ];

  expect(await convertToRows(runTool, createUnpaddedPdf(rows))).toEqual(rows);
});
