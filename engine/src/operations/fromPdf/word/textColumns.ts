import { groupConsecutive } from "@sheaf/common/collections/groupConsecutive";
import { getBounds } from "@sheaf/common/geometry/rects";
import { getMedian } from "@sheaf/common/math/getMedian";
import {
  getBodyBlocks,
  isTextBlock,
  type Block,
  type ModelPage,
} from "../../../structure/DocumentModel";
import { getLength, getVerticalGap } from "../../../structure/intervals";
import { getText, isRightToLeft } from "../../../structure/spans";

/** In points. */
export const COLUMN_GAP = 18;
const MIN_COLUMN_HEIGHT = 60;
const MAX_COLUMN_COUNT = 3;

/** Consecutive blocks of a page that are set in the same number of columns. */
export interface PagePart {
  blocks: Block[];
  columnCount: number;
}

export function getColumnWidth(textWidth: number, columnCount: number): number {
  return (textWidth + COLUMN_GAP) / columnCount - COLUMN_GAP;
}

function countColumns({ blocks, frame }: ModelPage): number {
  const paragraphs = blocks
    .filter(isTextBlock)
    .filter(
      ({ format, rect }) =>
        format.linePitch !== null && rect.w < getLength(frame) / 2,
    );
  // The docx library cannot order a section's columns from right to left.
  if (
    !frame.hasColumns ||
    paragraphs.length === 0 ||
    paragraphs.some(({ spans }) => isRightToLeft(getText(spans)))
  )
    return 1;
  const columnWidth = getMedian(paragraphs.map(({ rect }) => rect.w));
  return Math.min(Math.floor(getLength(frame) / columnWidth), MAX_COLUMN_COUNT);
}

/** Separates a page's columns from the titles and figures that span them. */
export function splitByColumnCount(page: ModelPage): PagePart[] {
  const columnCount = countColumns(page);
  if (columnCount === 1) return [{ blocks: page.blocks, columnCount }];

  const { frame } = page;
  const gutters = Array.from(
    { length: columnCount - 1 },
    (_, index) => frame.start + ((index + 1) * getLength(frame)) / columnCount,
  );
  const bodyBlocks = getBodyBlocks(page);
  const spanningBlocks = bodyBlocks.filter(
    ({ kind, rect }) =>
      kind !== "aside" &&
      gutters.some(
        (x) => rect.x < x - COLUMN_GAP && rect.x + rect.w > x + COLUMN_GAP,
      ),
  );
  const isInColumn = ({ kind, rect }: Block): boolean =>
    kind === "aside" ||
    spanningBlocks.every(
      (spanning) => getVerticalGap(spanning.rect, rect) >= 0,
    );
  return groupConsecutive(
    bodyBlocks,
    (previous, block) => isInColumn(previous) === isInColumn(block),
  ).map((blocks) => ({
    blocks,
    columnCount:
      isInColumn(blocks[0]) && getBounds(blocks).h >= MIN_COLUMN_HEIGHT
        ? columnCount
        : 1,
  }));
}
