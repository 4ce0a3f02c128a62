import { groupConsecutive } from "@sheaf/common/collections/groupConsecutive";
import { getBounds } from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import {
  getRowDistance,
  hasHorizontalOverlap,
  isProseWidth,
  isSameRow,
  type Line,
} from "./PageLines";

/** In font sizes. */
const MAX_LINE_PITCH = 2.6;
const MIN_INTERLEAVED_ROW_FRACTION = 0.4;
/** A page with more blocks is a table or a map, and would be slow to sort. */
const MAX_SORTED_BLOCK_COUNT = 300;

interface Block {
  lines: Line[];
  rect: Rect;
}

export function isNextInColumn(previous: Line, line: Line): boolean {
  const distance = getRowDistance(previous, line);
  return (
    previous.pageIndex === line.pageIndex &&
    distance > 0 &&
    distance <= MAX_LINE_PITCH &&
    hasHorizontalOverlap(previous.rect, line.rect)
  );
}

/** Some producers write columns of text row by row, across the page. */
function deinterleaveColumns(lines: readonly Line[]): readonly Line[] {
  const rows = groupConsecutive(lines, isSameRow);
  const columnRows = rows.filter(
    (row) => row.length > 1 && row.every(isProseWidth),
  );
  const [firstRow, lastRow] = [columnRows[0], columnRows.at(-1)];
  if (
    !firstRow ||
    !lastRow ||
    columnRows.length < MIN_INTERLEAVED_ROW_FRACTION * rows.length
  )
    return lines;

  const findColumns = ({ rect }: Line): Line[] =>
    firstRow.filter((cell) => hasHorizontalOverlap(cell.rect, rect));
  const getColumnX = (line: Line): number =>
    findColumns(line)[0]?.rect.x ?? line.rect.x;
  const isInOneColumn = (line: Line): boolean => findColumns(line).length === 1;
  return groupConsecutive(
    lines,
    (previous, line) => isInOneColumn(previous) && isInOneColumn(line),
  ).flatMap((section) =>
    section.sort((first, second) => getColumnX(first) - getColumnX(second)),
  );
}

function isAbove({ rect: upper }: Block, { rect: lower }: Block): boolean {
  return upper.y + upper.h < lower.y && hasHorizontalOverlap(upper, lower);
}

/**
 * Keeps the page's content order, which is usually the reading order, except
 * that a block is never read before one that lies directly above it.
 */
export function sortInReadingOrder(lines: readonly Line[]): Line[] {
  const blocks = groupConsecutive(
    deinterleaveColumns(lines),
    (previous, line) =>
      isSameRow(previous, line) || isNextInColumn(previous, line),
  ).map((blockLines) => ({
    lines: blockLines,
    rect: getBounds(blockLines),
  }));

  const sorted: Block[] = [];
  while (blocks.length > 0 && blocks.length <= MAX_SORTED_BLOCK_COUNT) {
    const index = blocks.findIndex(
      (block) => !blocks.some((other) => isAbove(other, block)),
    );
    sorted.push(...blocks.splice(index, 1));
  }
  return [...sorted, ...blocks].flatMap((block) => block.lines);
}
