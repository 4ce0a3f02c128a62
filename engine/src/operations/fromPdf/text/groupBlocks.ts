import { groupConsecutive } from "@sheaf/common/collections/groupConsecutive";
import type { Block, ModelPage } from "../../../structure/DocumentModel";
import { getHorizontalGap, getVerticalGap } from "../../../structure/intervals";

/** In line heights. */
const MAX_LINE_GAP = 0.75;

function isSingleLine(block: Block): boolean {
  return block.kind === "paragraph" && block.format.linePitch === null;
}

function continuesGroup(above: Block, block: Block): boolean {
  if (above.kind === "listItem") return block.kind === "listItem";
  return (
    isSingleLine(above) &&
    isSingleLine(block) &&
    getHorizontalGap(above.rect, block.rect) < 0 &&
    getVerticalGap(above.rect, block.rect) <= MAX_LINE_GAP * block.rect.h
  );
}

/** Groups the items of a list and the lines of an address, which no blank line separates. */
export function groupBlocks(
  pages: readonly ModelPage[],
): [Block, ...Block[]][] {
  return groupConsecutive(
    pages.flatMap(({ blocks }) => blocks),
    continuesGroup,
  );
}
