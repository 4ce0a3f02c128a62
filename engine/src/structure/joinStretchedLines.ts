import { groupConsecutive } from "@sheaf/common/collections/groupConsecutive";
import { getBounds } from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import { getSum } from "@sheaf/common/math/getSum";
import { isSameRow } from "../readingOrder/PageLines";
import { getHorizontalGap, getSpread } from "./intervals";
import { parseListMarker } from "./listMarkers";
import { mergePhrases, startsInLowerCase, type Phrase } from "./phrases";

/** In font sizes. */
const EDGE_TOLERANCE = 0.2;
const MAX_INDENT = 4;
const SPACE_WIDTH = 0.4;
const MIN_FULL_LINE_WORD_COUNT = 3;
const MIN_FULL_LINE_COUNT = 2;

/** Returns the box of each stretch of text between two spaces. */
function listWordRects(row: readonly Phrase[]): Rect[] {
  return groupConsecutive(
    row.flatMap(({ words }) => words),
    (_, word) => !word.followsSpace,
  ).map(getBounds);
}

/** Whether the spaces of `row` are equal, and have grown by less than the next line's first word would need. */
function isStretched(
  row: readonly Phrase[],
  nextRow: readonly Phrase[],
): boolean {
  const { fontSize } = row[0]!;
  const rects = listWordRects(row);
  const gaps = rects
    .slice(1)
    .map((rect, index) => getHorizontalGap(rects[index]!, rect));
  const maxGapSum =
    listWordRects(nextRow)[0]!.w + rects.length * SPACE_WIDTH * fontSize;
  return (
    getSpread(gaps) <= EDGE_TOLERANCE * fontSize && getSum(gaps) <= maxGapSum
  );
}

/** Whether lines of prose on the page end where `row` does, and start near its start. */
function fillsColumn(
  row: readonly Phrase[],
  fullLines: readonly Phrase[],
): boolean {
  const [{ x, w }, { fontSize }] = [getBounds(row), row[0]!];
  const flushLines = fullLines.filter(
    ({ rect }) =>
      Math.abs(rect.x + rect.w - x - w) <= EDGE_TOLERANCE * fontSize &&
      Math.abs(rect.x - x) <= MAX_INDENT * fontSize,
  );
  return flushLines.length >= MIN_FULL_LINE_COUNT;
}

/** Justification can make the spaces of a line as wide as a table's gutters. This makes each such line one phrase. */
export function joinStretchedLines(phrases: readonly Phrase[]): Phrase[] {
  const rows = groupConsecutive(
    phrases,
    (left, right) =>
      left.angle === 0 &&
      right.angle === 0 &&
      isSameRow(left, right) &&
      !parseListMarker(left.text),
  );
  const fullLines = rows
    .filter((row) => row.length === 1 || startsInLowerCase(row[0]))
    .map(mergePhrases)
    .filter(({ words }) => words.length >= MIN_FULL_LINE_WORD_COUNT);
  return rows.flatMap((row, index) => {
    const nextRow = rows[index + 1];
    return row.length > 1 &&
      nextRow &&
      fillsColumn(row, fullLines) &&
      isStretched(row, nextRow)
      ? [mergePhrases(row)]
      : row;
  });
}
