import { getRectCenter } from "@sheaf/common/geometry/rects";
import { getMedian } from "@sheaf/common/math/getMedian";
import { findIntervalIndex, getVerticalGap } from "../intervals";
import type { Phrase } from "../phrases";
import { isNumeric, type TextRow } from "./textRows";

/** Blank space between two lines of one cell, in line heights. */
const MAX_WRAP_GAP = 0.7;
/** Cell padding makes the gap between two records this much larger than one inside a cell. */
const MIN_PADDING = 0.2;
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

/** Returns the usual gap above the lines that fill most columns, which start records. */
function getRecordGap(rows: readonly TextRow[]): number {
  const maxCount = Math.max(...rows.map(({ phrases }) => phrases.length));
  return getMedian(
    rows
      .slice(1)
      .flatMap((row, index) =>
        row.phrases.length > maxCount / 2
          ? [getVerticalGap(rows[index]!.rect, row.rect)]
          : [],
      ),
  );
}

/** Returns the y of each boundary between table rows, where no rule marks them. A wrapped cell stays in one row. */
export function splitRecords(
  rows: readonly TextRow[],
  xEdges: readonly number[],
): number[] {
  const recordGap = getRecordGap(rows);

  function continuesRecord(
    record: Phrase[],
    above: TextRow,
    row: TextRow,
  ): boolean {
    if (!isWrapDistance(above, row)) return false;
    const numericIndexes = getColumnIndexes(record.filter(isNumeric), xEdges);
    const newNumericIndexes = getColumnIndexes(
      row.phrases.filter(isNumeric),
      xEdges,
    );
    if (newNumericIndexes.some((index) => numericIndexes.includes(index)))
      return false;
    const gap = getVerticalGap(above.rect, row.rect);
    if (gap < Math.max(0, recordGap) - MIN_PADDING * row.rect.h) return true;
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
    if (above && !continuesRecord(record, above, row)) {
      boundaries.push(
        (getRectCenter(above.rect).y + getRectCenter(row.rect).y) / 2,
      );
      record = [];
    }
    record.push(...row.phrases);
  });
  return boundaries;
}
