import type { Versions } from "@sheaf/common/compare/Comparison";
import { toOriginRect } from "@sheaf/common/geometry/createRect";
import { inflateRect, intersectRects } from "@sheaf/common/geometry/rects";
import type { Point, Rect } from "@sheaf/common/geometry/types";
import { CHANNEL_MAX, getPixel, type PixelImage } from "./PixelImage";

const TILE_SIZE = 96;
/** Follows a skew of about half a degree. */
const MAX_LOCAL_SHIFT = 9;
const SEARCH_PADDING = 24;
const SAMPLE_STEP = 3;

/** An area of the original, and how far away the revised image has it. */
interface Tile {
  rect: Rect;
  shift: Point;
}

/** Stops early once the sum reaches `limit`. */
function sumDifferences(
  { original, revised }: Versions<PixelImage>,
  { rect, shift }: Tile,
  limit: number,
): number {
  let sum = 0;
  for (let y = rect.y; y < rect.y + rect.h && sum < limit; y += SAMPLE_STEP) {
    for (let x = rect.x; x < rect.x + rect.w; x += SAMPLE_STEP) {
      const revisedLevel =
        getPixel(revised, x + shift.x, y + shift.y) & CHANNEL_MAX;
      sum += ((getPixel(original, x, y) & CHANNEL_MAX) - revisedLevel) ** 2;
    }
  }
  return sum;
}

function refineShift(
  images: Versions<PixelImage>,
  rect: Rect,
  pageShift: Point,
): Point {
  let best = {
    shift: pageShift,
    sum: sumDifferences(images, { rect, shift: pageShift }, Infinity),
  };
  for (let dy = -MAX_LOCAL_SHIFT; dy <= MAX_LOCAL_SHIFT; dy++) {
    for (let dx = -MAX_LOCAL_SHIFT; dx <= MAX_LOCAL_SHIFT; dx++) {
      const shift = { x: pageShift.x + dx, y: pageShift.y + dy };
      const sum = sumDifferences(images, { rect, shift }, best.sum);
      if (sum < best.sum) best = { shift, sum };
    }
  }
  return best.shift;
}

/** Aligns two scans tile by tile, since a sheet never lies twice in the same position. */
export function registerScans(
  images: Versions<PixelImage>,
  pageShift: Point,
): Tile[] {
  const { original, revised } = images;
  const tiles: Tile[] = [];
  for (let y = 0; y < original.height; y += TILE_SIZE) {
    for (let x = 0; x < original.width; x += TILE_SIZE) {
      const tileRect = { x, y, w: TILE_SIZE, h: TILE_SIZE };
      const shift = refineShift(
        images,
        inflateRect(tileRect, SEARCH_PADDING),
        pageShift,
      );
      // Tiles overlap, so that different shifts leave no seam. What only one scan covers is skipped.
      const originalPart = intersectRects(
        inflateRect(tileRect, MAX_LOCAL_SHIFT),
        toOriginRect(original),
      );
      const rect =
        originalPart &&
        intersectRects(originalPart, {
          x: -shift.x,
          y: -shift.y,
          w: revised.width,
          h: revised.height,
        });
      if (rect) tiles.push({ rect, shift });
    }
  }
  return tiles;
}
