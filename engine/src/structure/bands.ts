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

/** In points. Blocks this close under one another are read together. */
const MAX_STACK_GAP = 14;

/** Cuts wherever an empty strip crosses one axis. Each part keeps its order. */
function cutAtGaps(
  stacks: readonly Block[][],
  getInterval: (rect: Rect) => Interval,
): Block[][] {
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

/** Returns, from top to bottom, the groups of blocks that stand at one height, such as a logo and a letterhead. */
export function splitBands(blocks: readonly Block[]): Block[][] {
  const stacks = groupConsecutive(
    blocks,
    (above, { rect }) =>
      getHorizontalGap(above.rect, rect) < 0 &&
      getVerticalGap(above.rect, rect) <= MAX_STACK_GAP,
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
