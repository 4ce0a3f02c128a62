import { groupConsecutive } from "@sheaf/common/collections/groupConsecutive";
import {
  containsRect,
  getBounds,
  inflateRect,
} from "@sheaf/common/geometry/rects";
import { getSum } from "@sheaf/common/math/getSum";
import {
  getRowDistance,
  isSameRow,
  isWrappedText,
} from "../../readingOrder/PageLines";
import { isNextInColumn } from "../../readingOrder/sortInReadingOrder";
import { getVerticalGap } from "../intervals";
import { isProse, type Phrase } from "../phrases";
import { isNumeric } from "./textRows";

/** Content that jumps this many font sizes up the page starts another column. */
const MIN_COLUMN_JUMP = 10;
const MIN_PROSE_FRACTION = 0.3;
const MIN_RECORD_CELL_COUNT = 3;
/** In points. */
const COLUMN_TOLERANCE = 2;

function isMostlyProse(phrases: readonly Phrase[]): boolean {
  const countCharacters = (items: readonly Phrase[]): number =>
    getSum(items.map(({ text }) => text.length));
  const stacked = phrases.filter(
    (phrase, index) =>
      isProse(phrase) && isNextInColumn(phrase, phrases[index + 1] ?? phrase),
  );
  return (
    isWrappedText(phrases) ||
    countCharacters(stacked) >= MIN_PROSE_FRACTION * countCharacters(phrases)
  );
}

/** Returns the phrases in runs: the cells of one record, or else one stack of lines. */
function groupRecords(phrases: readonly Phrase[]): Phrase[][] {
  const stacks = groupConsecutive(phrases, isNextInColumn);
  return groupConsecutive(stacks, ([left], [right]) =>
    isSameRow(left, right),
  ).flatMap((cells) =>
    cells.some(([line, next]) => !next && isNumeric(line)) &&
    cells.length >= MIN_RECORD_CELL_COUNT
      ? [cells.flat()]
      : cells,
  );
}

/** Browsers draw a heading after the column that it stands in. */
function standsBetweenLines(
  flow: readonly Phrase[],
  column: readonly Phrase[],
): boolean {
  return (
    containsRect(
      inflateRect(getBounds(column), COLUMN_TOLERANCE),
      getBounds(flow),
    ) && !flow.some((phrase) => column.some((line) => isSameRow(line, phrase)))
  );
}

/** Separates a page's columns of prose, so that a row never reaches across them. */
export function splitFlows(phrases: readonly Phrase[]): Phrase[][] {
  const flows = groupConsecutive(
    groupRecords(phrases),
    (previous, record) =>
      getRowDistance(record[0]!, previous.at(-1)!) < MIN_COLUMN_JUMP,
  ).map((records) => records.flat());
  const rects = flows.map(getBounds);
  const columns = flows.filter(
    (flow, index) =>
      rects.filter((rect) => getVerticalGap(rect, rects[index]!) < 0).length >
        1 && isMostlyProse(flow),
  );
  const rest: Phrase[] = [];
  for (const flow of flows.filter((other) => !columns.includes(other))) {
    const host = columns.find((column) => standsBetweenLines(flow, column));
    (host ?? rest).push(...flow);
  }
  return [...columns, rest];
}
