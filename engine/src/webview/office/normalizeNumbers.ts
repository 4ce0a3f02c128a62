import type { Worksheet, XlsxWorkbook } from "@silurus/ooxml/xlsx";

/** Excel rounds to this precision before it applies a format. */
const SIGNIFICANT_DIGITS = 15;
const POSSIBLE_TIE = /5e/;
/** A percentage or scientific notation. */
const SCALED_TEXT = /%|\dE[+-]?\d/;
/** Exceeds the error of scaling, and is below the last significant digit. */
const TIE_BREAKING_FACTOR = 1 + 2 * Number.EPSILON;

function normalizeNumber(
  stored: number,
  formatNumber: (number: number) => string,
): number {
  const number = Number(stored.toPrecision(SIGNIFICANT_DIGITS));
  // The library keeps the sign of a number that rounds to zero.
  if (number < 0 && formatNumber(number) === `-${formatNumber(0)}`) return 0;
  if (!POSSIBLE_TIE.test(number.toExponential())) return number;

  // It also scales in binary, where 0.285 × 100 is below 28.5.
  const text = formatNumber(number);
  const adjusted = number * TIE_BREAKING_FACTOR;
  // Other numbers stay exact, because conditional formats compare them.
  return SCALED_TEXT.test(text) && formatNumber(adjusted) !== text
    ? adjusted
    : number;
}

/** Adjusts the values of `sheet` that the layout library would round differently from Excel. */
export function normalizeNumbers(
  sheet: Worksheet,
  workbook: XlsxWorkbook,
): void {
  for (const { cells } of sheet.rows) {
    for (const cell of cells) {
      if (cell.value.type !== "number") continue;
      cell.value.number = normalizeNumber(cell.value.number, (number) =>
        workbook.cellText(sheet, {
          ...cell,
          value: { type: "number", number },
        }),
      );
    }
  }
}
