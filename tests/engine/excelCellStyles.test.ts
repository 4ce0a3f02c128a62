import { CELL_STYLES, createXlsx } from "../../dev/fixtures/officeFiles";
import { expect, test } from "../support/engineTest";
import { patchPackage } from "../support/patchPackage";
import { readPages, readPageTexts } from "../support/readPdf";

const HEBREW_WORD = "שלום";
const AMOUNT = { value: 1234567.89, style: CELL_STYLES.narrowFont };

/** Every cell has `fontName`, in a workbook whose default font is Arial. */
async function convertRow(
  runTool,
  cells,
  { columnWidth, fontName = "Arial", sheetViews = "" },
) {
  const before = `${sheetViews}<cols><col min="1" max="9" width="${columnWidth}"/></cols>`;
  const bytes = patchPackage(createXlsx([{ rows: [cells], before }]), {
    "xl/styles.xml": (xml) =>
      xml
        .replace("Calibri", "Arial")
        .replace("Arial Narrow", fontName)
        .replace("<xf/>", '<xf fontId="1"/>'),
  });
  return (await runTool("excel-to-pdf", [{ name: "input.xlsx", bytes }])).bytes;
}

for (const [description, cell, fontName, columnWidth, expected] of [
  [
    "a number in a substituted font fits a tight column",
    AMOUNT,
    "Garamond",
    10,
    /^1,234,567\.89$/,
  ],
  [
    "a General number in a substituted font keeps its decimals",
    1234.56,
    "Garamond",
    6.5,
    /^1234\.56$/,
  ],
  [
    "a recurring decimal is rounded to its column",
    1 / 3,
    "Garamond",
    10,
    /^0\.3{6,8}$/,
  ],
  [
    "a number that fits in no font is hidden as in Excel",
    AMOUNT,
    "Garamond",
    5,
    /^#+$/,
  ],
  [
    "a number that does not fit in a bundled font is hidden as in Excel",
    AMOUNT,
    "Arial",
    10,
    /^#+$/,
  ],
]) {
  test(description, async ({ runTool }) => {
    const bytes = await convertRow(runTool, [cell], { fontName, columnWidth });

    expect(await readPageTexts(bytes)).toEqual([
      expect.stringMatching(expected),
    ]);
  });
}

for (const [description, text, expected] of [
  ["Hebrew text", HEBREW_WORD, "right"],
  ["Arabic text after a number", "12 مرحبا", "right"],
  ["Hebrew text after a Latin word", `Hi ${HEBREW_WORD}`, "left"],
]) {
  test(`${description} is aligned to the ${expected}`, async ({ runTool }) => {
    const [page] = await readPages(
      await convertRow(runTool, [text], { columnWidth: 60 }),
    );

    const [{ transform }] = (await page.getTextContent()).items;
    expect(transform[4] > 200 ? "right" : "left").toBe(expected);
  });
}

for (const isRightToLeft of [false, true]) {
  test(`long Hebrew text in column A is printed whole, with rightToLeft ${isRightToLeft}`, async ({
    runTool,
  }) => {
    const text = Array(8).fill(HEBREW_WORD).join(" ");
    const sheetViews = `<sheetViews><sheetView workbookViewId="0" rightToLeft="${Number(isRightToLeft)}"/></sheetViews>`;

    const bytes = await convertRow(runTool, [text], {
      columnWidth: 9,
      sheetViews,
    });

    expect(await readPageTexts(bytes)).toEqual([text]);
  });
}

const CUSTOM_STYLE = Object.keys(CELL_STYLES).length + 1;
const ACCOUNTING_FORMAT =
  '<numFmts><numFmt numFmtId="44" formatCode="_(&quot;$&quot;* #,##0.00_)"/></numFmts>';

/** The first row has `values` in the style `format`, and the next two mark the left and right edge of column A. */
async function convertStyledCells(runTool, values, format, cellType = "n") {
  const rows = [
    values.map((value) => ({ value, style: CUSTOM_STYLE })),
    ["left"],
    [7],
  ];
  const before = '<cols><col min="1" max="1" width="40"/></cols>';
  const bytes = patchPackage(createXlsx([{ rows, before }]), {
    "xl/worksheets/S0.xml": (xml) =>
      xml.replaceAll(`<c s="${CUSTOM_STYLE}"`, `$& t="${cellType}"`),
    "xl/styles.xml": (xml) =>
      xml
        .replace("<fonts>", () => `${ACCOUNTING_FORMAT}<fonts>`)
        .replace("</cellXfs>", `${format}</cellXfs>`),
  });
  return (await runTool("excel-to-pdf", [{ name: "input.xlsx", bytes }])).bytes;
}

for (const alignment of ["general", "center", "left"]) {
  test(`an accounting amount spans its cell with ${alignment} alignment`, async ({
    runTool,
  }) => {
    const format = `<xf numFmtId="44"><alignment horizontal="${alignment}"/></xf>`;

    const [page] = await readPages(
      await convertStyledCells(runTool, [5], format),
    );

    const { items } = await page.getTextContent();
    const [sign, amount, left, right] = ["$", "5.00", "left", "7"].map((text) =>
      items.find(({ str }) => str.trim() === text),
    );
    expect(sign.transform[4]).toBeCloseTo(left.transform[4], -1);
    expect(amount.transform[4] + amount.width).toBeCloseTo(
      right.transform[4] + right.width,
      -1,
    );
  });
}

for (const [description, format, expected] of [
  [
    "check boxes print as boxes",
    '<xf><extLst><ext><xfpb:xfComplement xmlns:xfpb="http://schemas.microsoft.com/office/spreadsheetml/2022/featurepropertybag" i="0"/></ext></extLst></xf>',
    "☑ ☐",
  ],
  ["other logical values print as words", "<xf/>", "TRUE FALSE"],
]) {
  test(description, async ({ runTool }) => {
    const bytes = await convertStyledCells(runTool, [1, 0], format, "b");

    expect(await readPageTexts(bytes)).toEqual([`${expected} left 7`]);
  });
}
