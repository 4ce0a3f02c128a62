import { getBounds } from "@sheaf/common/geometry/rects";
import {
  isTextBlock,
  type Block,
  type PageFrame,
  type Picture,
} from "../../../structure/DocumentModel";
import {
  getHorizontalGap,
  getLength,
  getVerticalGap,
} from "../../../structure/intervals";

/** Of the width between the margins. */
const MAX_PICTURE_WIDTH_FRACTION = 0.55;
/** Of the picture's height. Less text than this beside it is a label. */
const MIN_TEXT_HEIGHT_FRACTION = 0.5;
/** In points. */
const MAX_CAPTION_GAP = 12;

function isBeside({ rect }: Block, picture: Picture): boolean {
  return (
    getVerticalGap(rect, picture.rect) < 0 &&
    -getHorizontalGap(rect, picture.rect) < MAX_PICTURE_WIDTH_FRACTION * rect.w
  );
}

function isCaption(block: Block, { rect }: Picture): boolean {
  return (
    isTextBlock(block) &&
    getVerticalGap(block.rect, rect) <= MAX_CAPTION_GAP &&
    -getHorizontalGap(block.rect, rect) >= block.rect.w - MAX_CAPTION_GAP
  );
}

/** Maps each picture that text runs beside to the first block of that text. One with a caption stays in line with it. */
export function findPictureAnchors(
  blocks: readonly Block[],
  frame: PageFrame,
): Map<Picture, Block> {
  const anchors = new Map<Picture, Block>();
  if (frame.hasColumns) return anchors;
  for (const picture of blocks.filter((block) => block.kind === "picture")) {
    const neighbors = blocks.filter((block) => isBeside(block, picture));
    const [anchor] = neighbors;
    if (
      anchor &&
      !blocks.some((block) => isCaption(block, picture)) &&
      neighbors.every(isTextBlock) &&
      picture.rect.w <= MAX_PICTURE_WIDTH_FRACTION * getLength(frame) &&
      -getVerticalGap(getBounds(neighbors), picture.rect) >=
        MIN_TEXT_HEIGHT_FRACTION * picture.rect.h
    )
      anchors.set(picture, anchor);
  }
  return anchors;
}
