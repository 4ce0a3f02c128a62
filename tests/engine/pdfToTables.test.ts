import { degrees } from "pdf-lib";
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
import {
  convertToRows,
  FUEL,
  HEADER,
  PAINT,
  REFUND,
  ROPE,
} from "../support/statementFixtures";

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

for (const isRuled of [true, false])
  for (const [position, nextRows] of [
    ["under the header", [HEADER, ["", "Harbour Cafe", "", ""], ROPE, PAINT]],
    ["without a header", [["", "Harbour Cafe", "", ""], ROPE, PAINT]],
    ["alone on its page", [["", "Harbour Cafe", "", ""]]],
  ])
    test(`a divided ${isRuled ? "ruled" : "unruled"} row joins its rest ${position}`, async ({
      runTool,
    }) => {
      const head = ["04/01", "Card payment to", "6.20", ""];
      const pdf = createTablePdf([[HEADER, FUEL, REFUND, head], nextRows], {
        isRuled,
      });

      expect((await convertToRows(runTool, pdf)).slice(3)).toEqual([
        ["04/01", "Card payment to\nHarbour Cafe", "6.20", ""],
        ...nextRows.filter((row) => row === ROPE || row === PAINT),
      ]);
    });

test("a row that is divided inside its sentences is joined", async ({
  runTool,
}) => {
  const pdf = createTablePdf([
    [
      ["Risk", "Response"],
      ["The quay floods.", "Move the boats."],
      ["A storm damages the", "Close the pier and"],
    ],
    [["outer wall.", "call the surveyor."]],
  ]);

  expect((await convertToRows(runTool, pdf)).slice(2)).toEqual([
    [
      "A storm damages the\nouter wall.",
      "Close the pier and\ncall the surveyor.",
    ],
  ]);
});

for (const [description, firstRows, nextRows] of [
  [
    "a section title",
    [HEADER, FUEL, REFUND],
    [["February", "", "", ""], ROPE, PAINT],
  ],
  [
    "a record under the same date",
    [HEADER, REFUND, FUEL],
    [["", "Oil", "9.00", ""], ROPE],
  ],
  [
    "a name in lower case",
    [
      ["Firm", "City"],
      ["Acme", "Leeds"],
      ["Brill", "York"],
    ],
    [
      ["eQuay", "Hull"],
      ["Dock", "Bath"],
    ],
  ],
])
  test(`${description} after a page break stays a row`, async ({ runTool }) => {
    const pdf = createTablePdf([firstRows, nextRows]);

    expect(await convertToRows(runTool, pdf)).toEqual([
      ...firstRows,
      ...nextRows,
    ]);
  });

test("an unruled table keeps a cell of twelve lines in one row", async ({
  runTool,
}) => {
  const details = Array(12).fill("and a fee for the old berth").join("\n");
  const rows = [HEADER, ["02/01", details, "6.20", ""], REFUND, ROPE];
  const pdf = createTablePdf([rows], { isRuled: false });

  expect(await convertToRows(runTool, pdf)).toEqual(rows);
});
