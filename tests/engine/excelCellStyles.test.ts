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
