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
/** A float is in a column if one of this many following lines runs under it. */
const FLOAT_LOOKAHEAD_LINE_COUNT = 4;
/** "2019 – present" belongs to the nearest text on its left, however short the lines around it are. */
const YEAR_RANGE = /\b(19|20)\d\d ?[-–—] ?(\p{L}|(19|20)\d\d)/u;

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

/** Browsers draw floats first. This moves a lone short line, such as a date, after the line that starts its row in the same column. */
function attachFloats(blocks: Block[]): Block[] {
  const attachedBlocks = new Set<Block>();
  for (const block of blocks) {
    const [float, secondLine] = block.lines;
    if (!float || secondLine || isProseWidth(float)) continue;
    const startsRow = (line: Line): boolean =>
      isSameRow(line, float) && line.rect.x + line.rect.w < float.rect.x;
    const getInsertionIndex = ({ lines }: Block): number =>
      lines.map(startsRow).lastIndexOf(true) + 1;
    const [label] = YEAR_RANGE.test(float.text)
      ? blocks
          .flatMap(({ lines }) => lines.filter(startsRow))
          .sort((first, second) => second.rect.x - first.rect.x)
      : [];
    const host = blocks.find((candidate) => {
      if (label)
        return (
          !attachedBlocks.has(candidate) && candidate.lines.includes(label)
        );
      const index = hasHorizontalOverlap(candidate.rect, float.rect)
        ? getInsertionIndex(candidate)
        : 0;
      return (
        index > 0 &&
        candidate.lines
          .slice(index, index + FLOAT_LOOKAHEAD_LINE_COUNT)
          .some(
            (line) =>
              isProseWidth(line) && hasHorizontalOverlap(line.rect, float.rect),
          )
      );
    });
    if (!host) continue;
    host.lines.splice(getInsertionIndex(host), 0, float);
    attachedBlocks.add(block);
  }
  return blocks.filter((block) => !attachedBlocks.has(block));
}

function isAbove({ rect: upper }: Block, { rect: lower }: Block): boolean {
  return upper.y + upper.h < lower.y && hasHorizontalOverlap(upper, lower);
}

/**
 * Keeps the page's content order, which is usually the reading order, except
 * that a block is never read before one that lies directly above it.
 */
export function sortInReadingOrder(lines: readonly Line[]): Line[] {
  const drawnBlocks = groupConsecutive(
    deinterleaveColumns(lines),
    (previous, line) =>
      isSameRow(previous, line) || isNextInColumn(previous, line),
  ).map((blockLines) => ({
    lines: blockLines,
    rect: getBounds(blockLines),
  }));
  if (drawnBlocks.length > MAX_SORTED_BLOCK_COUNT)
    return drawnBlocks.flatMap((block) => block.lines);

  const blocks = attachFloats(drawnBlocks);
  const sorted: Block[] = [];
  while (blocks.length > 0) {
    const index = blocks.findIndex(
      (block) => !blocks.some((other) => isAbove(other, block)),
    );
    sorted.push(...blocks.splice(index, 1));
  }
  return sorted.flatMap((block) => block.lines);
}
