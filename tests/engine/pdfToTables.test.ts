import Papa from "papaparse";
import { degrees, rgb } from "pdf-lib";
import { createPdf } from "../support/createPdf";
import { expect, test } from "../support/engineTest";
import {
  createLinesPdf,
  createTablePdf,
  drawTable,
  findElements,
  LETTER,
  readOfficeParts,
  stripTags,
} from "../support/fromPdfFixtures";

const HEADER = ["Date", "Details", "Paid out", "Paid in"];
const FUEL = ["03/01", "Fuel", "40.00", ""];
const REFUND = ["04/01", "Refund", "", "12.00"];
const ROPE = ["05/01", "Rope", "8.50", ""];
const PAINT = ["06/01", "Paint", "19.90", ""];

async function convertToRows(runTool, pdf) {
  const { bytes } = await runTool("pdf-to-csv", [await pdf]);
  return Papa.parse(bytes.toString().trimEnd(), { delimiter: "," }).data;
}

async function convertToSheet(runTool, rows) {
  const parts = readOfficeParts(
    (await runTool("pdf-to-excel", [await createTablePdf([rows])])).bytes,
  );
  const sheet = parts["xl/worksheets/sheet1.xml"];
  const strings = findElements(parts["xl/sharedStrings.xml"] ?? "", "si").map(
    stripTags,
  );
  const values = findElements(sheet, "c").map((cell) =>
    cell.includes('t="s"') ? strings[stripTags(cell)] : Number(stripTags(cell)),
  );
  return { sheet, values };
}

for (const [kind, isRuled] of [
  ["a ruled", true],
  ["an unruled", false],
]) {
  test(`${kind} table keeps a wrapped cell in one row, and its empty cells`, async ({
    runTool,
  }) => {
    const rows = [
      HEADER,
      ["02/01", "Card payment\nHarbour Cafe", "6.20", ""],
      REFUND,
      ROPE,
    ];

    expect(
      await convertToRows(runTool, createTablePdf([rows], { isRuled })),
    ).toEqual(rows);
  });

  test(`${kind} table continues across pages, with or without its header`, async ({
    runTool,
  }) => {
    const pdf = createTablePdf(
      [[HEADER, FUEL, REFUND], [HEADER, REFUND, FUEL], [ROPE, PAINT], [FUEL]],
      { isRuled },
    );

    expect(await convertToRows(runTool, pdf)).toEqual([
      HEADER,
      FUEL,
      REFUND,
      REFUND,
      FUEL,
      ROPE,
      PAINT,
      FUEL,
    ]);
  });
}

test("a table on a rotated page is read upright", async ({ runTool }) => {
  const pdf = createPdf((document, font) => {
    const page = document.addPage(LETTER);
    drawTable(page, font, [HEADER, FUEL]);
    page.setRotation(degrees(90));
  });

  expect(await convertToRows(runTool, pdf)).toEqual([HEADER, FUEL]);
});

test("a footnote mark does not become a digit of an amount", async ({
  runTool,
}) => {
  const pdf = createPdf((document, font) => {
    const page = document.addPage(LETTER);
    drawTable(page, font, [
      ["Berth", "Fee"],
      ["North", "250"],
    ]);
    page.drawText("1", { x: 223, y: 670, size: 6, font });
  });

  expect((await convertToRows(runTool, pdf))[1][1]).toMatch(/^250 ?¹$/);
});

test("CSV neutralizes formulas and leaves signed numbers alone", async ({
  runTool,
}) => {
  const pdf = createTablePdf([
    [
      ["=1+1", "@SUM(A1)", "-2+3"],
      ["-4.50", "+7%", "+A1"],
    ],
  ]);

  expect(await convertToRows(runTool, pdf)).toEqual([
    ["'=1+1", "'@SUM(A1)", "'-2+3"],
    ["-4.50", "+7%", "'+A1"],
  ]);
});

test("Excel stores amounts as numbers, and codes and formulas as text", async ({
  runTool,
}) => {
  const { sheet, values } = await convertToSheet(runTool, [
    ["1,250.50", "(30)", "12%"],
    ["007", "=1+1", "4111111111111111"],
  ]);

  expect(values).toEqual([
    1250.5,
    -30,
    0.12,
    "007",
    "=1+1",
    "4111111111111111",
  ]);
  expect(sheet).not.toContain("<f>");
});

test("Excel merges a cell that spans columns", async ({ runTool }) => {
  const { sheet } = await convertToSheet(runTool, [["January"], HEADER, FUEL]);

  expect(sheet).toContain('<mergeCell ref="A1:D1"/>');
});

test("a file with no table fails with NO_TABLES_FOUND", async ({ runTool }) => {
  await expect(
    runTool("pdf-to-excel", [await createLinesPdf(["Only a note."])]),
  ).rejects.toMatchObject({ code: "NO_TABLES_FOUND" });
});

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
