import { groupConsecutive } from "@sheaf/common/collections/groupConsecutive";
import { getBounds } from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import type { Block } from "./DocumentModel";
import {
  getHorizontalGap,
  getVerticalGap,
  getXInterval,
  getYInterval,
  type Interval,
} from "./intervals";
import { getMainStyle } from "./spans";

/** In points. Blocks this close under one another are read together. */
const MAX_STACK_GAP = 14;
/** Between a heading and its list, in font sizes. */
const MAX_HEADING_GAP = 1.5;
/** Relative to the main column. */
const MAX_SIDEBAR_WIDTH_RATIO = 0.6;
const MIN_SIDEBAR_BLOCK_COUNT = 4;
/** A name, a photo and a summary may stand above a sidebar. */
const MAX_BANNER_BLOCK_COUNT = 8;

/** Cuts wherever an empty strip crosses one axis. Each part keeps its order. */
export function cutAtGaps<Item extends { rect: Rect }>(
  stacks: readonly Item[][],
  getInterval: (rect: Rect) => Interval,
): Item[][] {
  const intervals = stacks
    .map((stack, index) => ({ index, ...getInterval(getBounds(stack)) }))
    .sort((first, second) => first.start - second.start);
  let maxEnd = -Infinity;
  const parts = groupConsecutive(intervals, (previous, { start }) => {
    maxEnd = Math.max(maxEnd, previous.end);
    return start < maxEnd;
  });
  return parts.map((part) =>
    part
      .sort((first, second) => first.index - second.index)
      .flatMap(({ index }) => stacks[index]!),
  );
}

/** Whether `blocks` are a narrow and a wide column side by side, one read after the other. */
export function hasSidebar(blocks: readonly Block[]): boolean {
  const [narrow, wide, third] = splitColumns(blocks).sort(
    (first, second) => getBounds(first).w - getBounds(second).w,
  );
  if (!narrow || !wide || third) return false;
  const runs = groupConsecutive(
    blocks,
    (previous, block) => narrow.includes(previous) === narrow.includes(block),
  );
  return (
    runs.length === 2 &&
    narrow.length >= MIN_SIDEBAR_BLOCK_COUNT &&
    getBounds(narrow).w <= MAX_SIDEBAR_WIDTH_RATIO * getBounds(wide).w &&
    getVerticalGap(getBounds(narrow), getBounds(wide)) < 0
  );
}

function getMaxStackGap(above: Block, below: Block): number {
  return above.kind === "heading" && below.kind === "listItem"
    ? Math.max(
        MAX_STACK_GAP,
        MAX_HEADING_GAP * getMainStyle(above.spans).fontSize,
      )
    : MAX_STACK_GAP;
}

/** Returns, from top to bottom, the groups of blocks that stand at one height, such as a logo and a letterhead. */
export function splitBands(blocks: readonly Block[]): Block[][] {
  const sidebarIndex = blocks
    .slice(0, MAX_BANNER_BLOCK_COUNT + 1)
    .findIndex((_, index) => hasSidebar(blocks.slice(index)));
  if (sidebarIndex >= 0)
    return [
      ...splitBands(blocks.slice(0, sidebarIndex)),
      blocks.slice(sidebarIndex),
    ];
  const stacks = groupConsecutive(
    blocks,
    (above, below) =>
      getHorizontalGap(above.rect, below.rect) < 0 &&
      getVerticalGap(above.rect, below.rect) <= getMaxStackGap(above, below),
  );
  return cutAtGaps(stacks, getYInterval);
}

/** Returns the parts of a band from left to right. */
export function splitColumns(band: readonly Block[]): Block[][] {
  return cutAtGaps(
    band.map((block) => [block]),
    getXInterval,
  );
}
