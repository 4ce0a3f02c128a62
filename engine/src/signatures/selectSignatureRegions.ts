import { getTotalLength } from "@sheaf/common/collections/getTotalLength";
import {
  getBounds,
  getRectCenter,
  inflateRect,
  intersectRects,
} from "@sheaf/common/geometry/rects";
import type { Point, Rect, Size } from "@sheaf/common/geometry/types";

// Lengths are fractions of the photo's longer side.
const MAX_WORD_GAP = 0.16;
const MAX_LINE_GAP = 0.06;
const MAX_DOT_GAP = 0.035;
const MAX_DOT_SIZE = 0.02;

/** A straight line's outline has two points per pixel of its width and height; handwriting has more. */
const MAX_STRAIGHT_POINT_RATIO = 2.3;

/** A connected area of ink: its outer ring and its holes, with one point per pixel edge. */
export interface InkRegion {
  rings: Point[][];
  rect: Rect;
}

function countPoints({ rings }: InkRegion): number {
  return getTotalLength(rings);
}

/** Whether a region is a fold, a rule or the sheet's edge that crosses the whole photo. */
function isCrossingLine(region: InkRegion, { width, height }: Size): boolean {
  const { w, h } = region.rect;
  return (
    (w >= width - 1 || h >= height - 1) &&
    Math.max(w, h) > Math.max(width, height) / 2 &&
    countPoints(region) < MAX_STRAIGHT_POINT_RATIO * (w + h)
  );
}

/** People aim the camera at the signature, so long strokes near the centre weigh most. */
function getWeight(region: InkRegion, { width, height }: Size): number {
  const { x, y } = getRectCenter(region.rect);
  const offCenter = Math.hypot(x / width - 0.5, y / height - 0.5);
  return countPoints(region) * (1 - offCenter) ** 4;
}

/** Returns the main stroke and the ink that adjoins it, without distant specks and text. */
export function selectSignatureRegions(
  regions: InkRegion[],
  size: Size,
): InkRegion[] {
  const side = Math.max(size.width, size.height);
  const candidates = regions.filter((region) => !isCrossingLine(region, size));
  const strokes = candidates
    .filter(({ rect }) => Math.max(rect.w, rect.h) > MAX_DOT_SIZE * side)
    .sort((first, second) => getWeight(second, size) - getWeight(first, size));
  if (!strokes[0]) return [];

  const [gapX, gapY] = [MAX_WORD_GAP * side, MAX_LINE_GAP * side];
  let bounds = strokes[0].rect;
  for (let strokeCount = 1; ;) {
    const { x, y, w, h } = bounds;
    const searchArea = {
      x: x - gapX,
      y: y - gapY,
      w: w + 2 * gapX,
      h: h + 2 * gapY,
    };
    const adjacentStrokes = strokes.filter(({ rect }) =>
      intersectRects(rect, searchArea),
    );
    if (adjacentStrokes.length <= strokeCount) break;
    strokeCount = adjacentStrokes.length;
    bounds = getBounds(adjacentStrokes);
  }
  const dotArea = inflateRect(bounds, MAX_DOT_GAP * side);
  return candidates.filter(({ rect }) => intersectRects(rect, dotArea));
}
