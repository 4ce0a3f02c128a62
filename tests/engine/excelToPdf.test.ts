import { CELL_STYLES, createXlsx } from "../../dev/fixtures/officeFiles";
import { expect, test } from "../support/engineTest";
import { formatRelationship, patchPackage } from "../support/patchPackage";
import { findPixelBounds, isSolidRed } from "../support/pixels";
import { readPages, readPageTexts, renderPdfPage } from "../support/readPdf";

const LONG_TEXT = "Quarterly results for the northern region before the audit";

function convertSheets(runTool, sheets, definedNames?) {
  return runTool("excel-to-pdf", [
    { name: "input.xlsx", bytes: createXlsx(sheets, definedNames) },
  ]);
}

async function readSheetTexts(runTool, sheets, definedNames?) {
  return readPageTexts(
    (await convertSheets(runTool, sheets, definedNames)).bytes,
  );
}

function defineName(name, reference) {
  return `<definedName name="_xlnm.${name}" localSheetId="0">S0!${reference}</definedName>`;
}

test("numbers have their cell's format", async ({ runTool }) => {
  const rows = [[{ value: 0.125, style: CELL_STYLES.percent }]];

  expect(await readSheetTexts(runTool, [{ rows }])).toEqual(["12.50%"]);
});

for (const [description, value, expected] of [
  ["a tie rounds up", 0.00115, "0.12%"],
  ["a negative tie rounds down", -0.00115, "-0.12%"],
  ["a tie with a binary residue rounds up", 0.12344999999999999, "12.35%"],
  ["a number that rounds to zero has no sign", -0.00001, "0.00%"],
]) {
  test(description, async ({ runTool }) => {
    const rows = [[{ value, style: CELL_STYLES.percent }]];

    expect(await readSheetTexts(runTool, [{ rows }])).toEqual([expected]);
  });
}

test("a number in a narrow font fits a tight column", async ({ runTool }) => {
  const rows = [[{ value: 1234567.89, style: CELL_STYLES.narrowFont }]];
  const before = '<cols><col min="1" max="1" width="11"/></cols>';

  expect(await readSheetTexts(runTool, [{ rows, before }])).toEqual([
    "1,234,567.89",
  ]);
});

test("a fill spans its merged cells", async ({ runTool }) => {
  const rows = [[{ value: "Total", style: CELL_STYLES.redFill }]];
  const after = '<mergeCells><mergeCell ref="A1:C1"/></mergeCells>';

  const { bytes } = await convertSheets(runTool, [{ rows }, { rows, after }]);

  const [single, merged] = await Promise.all(
    [1, 2].map(async (pageNumber) =>
      findPixelBounds(await renderPdfPage(bytes, { pageNumber }), isSolidRed),
    ),
  );
  expect(merged.w / single.w).toBeCloseTo(3, 0);
});

test("frozen rows above the print area do not appear", async ({ runTool }) => {
  const rows = [["secret"], ...Array.from({ length: 80 }, () => ["item"])];
  const before =
    '<sheetViews><sheetView><pane ySplit="1" state="frozen"/></sheetView></sheetViews>';

  const texts = await readSheetTexts(
    runTool,
    [{ rows, before }],
    defineName("Print_Area", "$A$2:$A$81"),
  );

  expect(texts.join()).not.toContain("secret");
});

test("hidden sheets and columns do not appear", async ({ runTool }) => {
  const before = '<cols><col min="2" max="2" width="9" hidden="1"/></cols>';
  const sheets = [
    { rows: [["secret"]], isHidden: true },
    { rows: [["a", "secret", "c"]], before },
  ];

  expect(await readSheetTexts(runTool, sheets)).toEqual(["a c"]);
});

test("text that its neighbor cuts off is not in the file", async ({
  runTool,
}) => {
  const [text] = await readSheetTexts(runTool, [{ rows: [[LONG_TEXT, 7]] }]);

  expect(text).toMatch(/^Quarterl.{0,4} 7$/);
});

test("text that overflows the last column is printed whole", async ({
  runTool,
}) => {
  expect(await readSheetTexts(runTool, [{ rows: [[LONG_TEXT]] }])).toEqual([
    LONG_TEXT,
  ]);
});

test("rotated text wraps within its cell", async ({ runTool }) => {
  const rows = [[{ value: LONG_TEXT, style: CELL_STYLES.rotated }]];

  expect(
    await readSheetTexts(runTool, [
      { rows, rowAttributes: 'ht="120" customHeight="1"' },
    ]),
  ).toEqual([LONG_TEXT]);
});

test("rows that grow to fit wrapped text are not cut at a page break", async ({
  runTool,
}) => {
  const rows = Array.from({ length: 12 }, () => [
    { value: LONG_TEXT, style: CELL_STYLES.wrapped },
  ]);

  const texts = await readSheetTexts(runTool, [
    { rows, before: '<cols><col min="1" max="1" width="12"/></cols>' },
  ]);

  expect(texts.length).toBeGreaterThan(1);
  expect(texts.join(" ")).toBe(rows.map(() => LONG_TEXT).join(" "));
});

for (const isRightToLeft of [false, true]) {
  test(`a wide sheet has each cell exactly once, with rightToLeft ${isRightToLeft}`, async ({
    runTool,
  }) => {
    const cells = Array.from({ length: 50 }, (_, index) => `c${index}`);
    const before = `<sheetViews><sheetView workbookViewId="0" rightToLeft="${Number(isRightToLeft)}"/></sheetViews>`;

    const texts = await readSheetTexts(runTool, [{ rows: [cells], before }]);

    expect(texts.length).toBeGreaterThan(1);
    expect(texts.join(" ").match(/c\d+/g).sort()).toEqual(cells.sort());
  });
}

test("print titles and the footer repeat on each page", async ({ runTool }) => {
  const rows = [["Name"], ...Array.from({ length: 70 }, (_, index) => [index])];
  const after =
    "<headerFooter><oddFooter>&amp;C&amp;P of &amp;N</oddFooter></headerFooter>";

  const texts = await readSheetTexts(
    runTool,
    [{ rows, after }],
    defineName("Print_Titles", "$1:$1"),
  );

  expect(texts).toEqual([
    expect.stringMatching(/^Name 0 .* 1 of 2$/),
    expect.stringMatching(/^Name .* 69 2 of 2$/),
  ]);
});

const PAGE_FOOTER =
  "<headerFooter><oddFooter>&amp;P/&amp;N</oddFooter></headerFooter>";
const COLUMN_BREAKS = '<colBreaks><brk id="2" man="1"/></colBreaks>';

for (const [description, sheets, definedNames, expected] of [
  [
    "page numbers count every visible sheet",
    [
      { rows: [["a"]] },
      { rows: [["b"]], after: PAGE_FOOTER },
      { rows: [["c"]], isHidden: true },
      { rows: [] },
      { rows: [["d"]], after: PAGE_FOOTER },
    ],
    "",
    ["a", "b 2/3", "d 3/3"],
  ],
  [
    "page numbers continue from a sheet's first page number",
    [
      {
        rows: [["a"]],
        after: '<pageSetup firstPageNumber="5" useFirstPageNumber="1"/>',
      },
      { rows: [["b"]], after: PAGE_FOOTER },
    ],
    "",
    ["a", "b 6/2"],
  ],
  [
    "page numbers continue across print areas",
    [{ rows: [["a", "b"]], after: PAGE_FOOTER }],
    defineName("Print_Area", "$A$1,S0!$B$1"),
    ["a 1/2", "b 2/2"],
  ],
  [
    "the page count excludes blank pages",
    [
      {
        rows: [["a", "b", "c"], ["d"]],
        after: `${PAGE_FOOTER}<rowBreaks><brk id="1" man="1"/></rowBreaks>${COLUMN_BREAKS}`,
      },
    ],
    "",
    ["a b 1/3", "c 2/3", "d 3/3"],
  ],
  [
    "title rows and columns repeat with their corner",
    [
      {
        rows: [
          ["a", "b", "c"],
          ["d", "e", "f"],
          ["g", "h", "i"],
        ],
        after: `<rowBreaks><brk id="2" man="1"/></rowBreaks>${COLUMN_BREAKS}`,
      },
    ],
    defineName("Print_Titles", "$A:$A,S0!$1:$1"),
    ["a b d e", "a d c f", "a b g h", "a c g i"],
  ],
  [
    "title columns before the print area are printed",
    [{ rows: [["a", "b", "c"]] }],
    defineName("Print_Titles", "$A:$A") + defineName("Print_Area", "$C$1"),
    ["a c"],
  ],
]) {
  test(description, async ({ runTool }) => {
    expect(await readSheetTexts(runTool, sheets, definedNames)).toEqual(
      expected,
    );
  });
}

test("a print area limits only its own sheet", async ({ runTool }) => {
  const rows = [
    ["a", "b", "c"],
    ["d", "e", "f"],
  ];

  const texts = await readSheetTexts(
    runTool,
    [{ rows }, { rows }],
    defineName("Print_Area", "$B$2:$C$2"),
  );

  expect(texts).toEqual(["e f", "a b c d e f"]);
});

/** Cell B2 has the text "Site" and a link. */
async function convertLinkedSheet(runTool, before) {
  const rows = [
    ["a", "b", "c"],
    ["d", "Site"],
  ];
  const after =
    '<hyperlinks><hyperlink ref="B2" r:id="hyperlink"/></hyperlinks>';
  const bytes = patchPackage(createXlsx([{ rows, before, after }]), {
    "xl/worksheets/_rels/S0.xml.rels": formatRelationship(
      "hyperlink",
      "https://example.com/",
    ).replace("/>", ' TargetMode="External"/>'),
  });
  const output = await runTool("excel-to-pdf", [{ name: "input.xlsx", bytes }]);
  return (await readPages(output.bytes))[0];
}

for (const isRightToLeft of [false, true]) {
  test(`a hyperlink becomes a link over its cell, with rightToLeft ${isRightToLeft}`, async ({
    runTool,
  }) => {
    const page = await convertLinkedSheet(
      runTool,
      `<sheetViews><sheetView workbookViewId="0" rightToLeft="${Number(isRightToLeft)}"/></sheetViews><cols><col min="1" max="1" width="30"/></cols>`,
    );

    const [link] = await page.getAnnotations();
    const { items } = await page.getTextContent();
    const { transform } = items.find(({ str }) => str.includes("Site"));
    expect([link.url, ...link.rect.slice(0, 2)]).toEqual([
      "https://example.com/",
      ...transform.slice(4).map((position) => expect.closeTo(position - 2, -1)),
    ]);
  });
}

test("the hyperlink of a hidden cell is not in the file", async ({
  runTool,
}) => {
  const page = await convertLinkedSheet(
    runTool,
    '<cols><col min="2" max="2" width="9" hidden="1"/></cols>',
  );

  expect(await page.getAnnotations()).toEqual([]);
});

test("formulas with no stored result are counted", async ({ runTool }) => {
  const { report } = await convertSheets(runTool, [{ rows: [[1, "=A1+1"]] }]);

  expect(report.uncalculatedFormulaCount).toBe(1);
});

test("an empty workbook is refused", async ({ runTool }) => {
  await expect(convertSheets(runTool, [{ rows: [] }])).rejects.toMatchObject({
    code: "NOTHING_TO_PRINT",
  });
});
