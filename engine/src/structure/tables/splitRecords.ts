import { groupConsecutive } from "@sheaf/common/collections/groupConsecutive";
import { getRectCenter } from "@sheaf/common/geometry/rects";
import { getMedian } from "@sheaf/common/math/getMedian";
import { findIntervalIndex, getVerticalGap } from "../intervals";
import { isBold } from "../paragraphs";
import { isProse, type Phrase } from "../phrases";
import { hasSeveralPhrases, isNumeric, type TextRow } from "./textRows";

/** Blank space between two lines of one cell, in line heights. */
const MAX_WRAP_GAP = 0.7;
/** Cell padding makes the gap between two records this much larger than one inside a cell. */
const MIN_PADDING = 0.2;
/** Fewer dates may end in a one-line record by chance. */
const MIN_TRAILING_GROUP_COUNT = 4;
const CENTS = /\d[.,]\d\d(?![.,]?\d)/;
const CONTINUATION_START = /^[\p{Ll}(]/u;

function getColumnIndexes(
  phrases: readonly Phrase[],
  xEdges: readonly number[],
): number[] {
  return phrases.map(({ rect }) =>
    findIntervalIndex(xEdges, getRectCenter(rect).x),
  );
}

export function isWrapDistance(above: TextRow, row: TextRow): boolean {
  return getVerticalGap(above.rect, row.rect) <= MAX_WRAP_GAP * row.rect.h;
}

/** Returns the largest count of numbers that one column holds. */
export function countStackedNumbers(
  rows: readonly TextRow[],
  xEdges: readonly number[],
): number {
  const counts = xEdges.map(() => 0);
  for (const { phrases } of rows)
    for (const index of new Set(
      getColumnIndexes(phrases.filter(isNumeric), xEdges),
    ))
      counts[index]!++;
  return Math.max(...counts);
}

/** Returns the gap below which two lines are in one record. */
function findPaddingThreshold(rows: readonly TextRow[]): number {
  const maxCount = Math.max(...rows.map(({ phrases }) => phrases.length));
  const gaps = rows
    .slice(1)
    .map((row, index) => getVerticalGap(rows[index]!.rect, row.rect));
  const fullIndexes = rows.flatMap(({ phrases }, index) =>
    phrases.length > maxCount / 2 ? [index] : [],
  );
  // However cells are aligned vertically, the widest gap between two full lines separates their records.
  const recordGaps = fullIndexes
    .slice(1)
    .map((endIndex, index) =>
      Math.max(...gaps.slice(fullIndexes[index], endIndex)),
    );
  return (
    Math.max(0, getMedian(recordGaps)) -
    MIN_PADDING * getMedian(rows.map(({ rect }) => rect.h))
  );
}

function hasAmount(phrases: readonly Phrase[]): boolean {
  return phrases.some((phrase) => isNumeric(phrase) && CENTS.test(phrase.text));
}

/** Whether amounts stand on the last line of their records, as on some bank statements. */
function hasTrailingAmounts(
  rows: readonly TextRow[],
  xEdges: readonly number[],
): boolean {
  const groups = groupConsecutive(
    rows,
    (_, row) => !getColumnIndexes(row.phrases, xEdges).includes(0),
  );
  const isAmountLine = (row: TextRow): boolean =>
    hasSeveralPhrases(row) && hasAmount(row.phrases);
  const wrappedGroups = groups
    .slice(1)
    .filter((group) => group.some(isAmountLine) && !group.every(isAmountLine));
  const trailingGroups = wrappedGroups.filter((group) =>
    isAmountLine(group.at(-1)!),
  );
  // The page's last record may continue on the next page.
  return (
    wrappedGroups
      .slice(0, -1)
      .every((group) => trailingGroups.includes(group)) &&
    (trailingGroups.length >= MIN_TRAILING_GROUP_COUNT ||
      trailingGroups.some(([row]) => !isAmountLine(row)))
  );
}

/** Whether `row` has a label and a value that cannot be a wrapped part of `record`. */
function hasOwnValue(
  record: readonly Phrase[],
  row: TextRow,
  xEdges: readonly number[],
): boolean {
  const filledIndexes = getColumnIndexes(record, xEdges);
  const values = row.phrases.slice(1);
  return getColumnIndexes(values, xEdges).some((columnIndex, index) =>
    hasAmount(filledIndexes.includes(columnIndex) ? [values[index]!] : record),
  );
}

/** Returns the y of each boundary between table rows, where no rule marks them. A wrapped cell stays in one row. */
export function splitRecords(
  rows: readonly TextRow[],
  xEdges: readonly number[],
): number[] {
  const paddingThreshold = findPaddingThreshold(rows);
  const endsAtAmount = hasTrailingAmounts(rows, xEdges);
  const isTight = (above: TextRow, row: TextRow): boolean =>
    getVerticalGap(above.rect, row.rect) < paddingThreshold;

  function continuesRecord(
    record: Phrase[],
    above: TextRow,
    row: TextRow,
    below: TextRow | undefined,
  ): boolean {
    if (!isWrapDistance(above, row)) return false;
    const numericIndexes = getColumnIndexes(record.filter(isNumeric), xEdges);
    const newNumericIndexes = getColumnIndexes(
      row.phrases.filter(isNumeric),
      xEdges,
    );
    if (newNumericIndexes.some((index) => numericIndexes.includes(index)))
      return false;
    const endsHeader =
      above === rows[0] && record.every(isBold) && !row.phrases.some(isBold);
    // A cell that continues from the page before has no padding over it.
    if (isTight(above, row)) return !(endsHeader && row.phrases.some(isProse));
    if (endsHeader) return false;
    if (below && isTight(row, below)) return false;
    if (hasOwnValue(record, row, xEdges)) return false;
    if (endsAtAmount)
      return (
        !hasAmount(record) && !getColumnIndexes(row.phrases, xEdges).includes(0)
      );
    if (newNumericIndexes.length > 1)
      return CONTINUATION_START.test(row.phrases[0]!.text);
    return (
      !getColumnIndexes(row.phrases, xEdges).includes(0) ||
      (row.phrases.length < new Set(getColumnIndexes(record, xEdges)).size &&
        row.phrases.every(({ text }) => CONTINUATION_START.test(text)))
    );
  }

  const boundaries: number[] = [];
  let record: Phrase[] = [];
  rows.forEach((row, index) => {
    const above = rows[index - 1];
    if (above && !continuesRecord(record, above, row, rows[index + 1])) {
      boundaries.push(
        (getRectCenter(above.rect).y + getRectCenter(row.rect).y) / 2,
      );
      record = [];
    }
    record.push(...row.phrases);
  });
  return boundaries;
}
