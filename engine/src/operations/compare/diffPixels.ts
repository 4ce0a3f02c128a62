import type { Versions } from "@sheaf/common/compare/Comparison";
import { containsPoint } from "@sheaf/common/geometry/rects";
import type { Point, Rect } from "@sheaf/common/geometry/types";
import { CellGrid } from "./CellGrid";
import { CHANNEL_MAX, getPixel, type PixelImage } from "./PixelImage";
import { registerScans } from "./registerScans";

const CHANNEL_SHIFTS = [0, 8, 16];
/** Above compression noise and uneven paper, and below a highlighter. */
const LEVEL_TOLERANCE = 40;
/** A thin stroke is darker when it falls on one pixel than on two, so edges get extra tolerance. */
const CONTRAST_TOLERANCE = 0.4;

/** Whether `pixel` could be a resampled copy of `image` within one pixel of (x, y). */
function fitsNeighborhood(
  pixel: number,
  image: PixelImage,
  x: number,
  y: number,
): boolean {
  for (const shift of CHANNEL_SHIFTS) {
    let [minimum, maximum] = [CHANNEL_MAX, 0];
    for (let dy = -1; dy <= 1; dy++) {
      for (let dx = -1; dx <= 1; dx++) {
        const level = (getPixel(image, x + dx, y + dy) >> shift) & CHANNEL_MAX;
        minimum = Math.min(minimum, level);
        maximum = Math.max(maximum, level);
      }
    }
    const level = (pixel >> shift) & CHANNEL_MAX;
    const tolerance =
      LEVEL_TOLERANCE + CONTRAST_TOLERANCE * (maximum - minimum);
    if (level < minimum - tolerance || level > maximum + tolerance)
      return false;
  }
  return true;
}

function isSameColor(first: number, second: number): boolean {
  for (const shift of CHANNEL_SHIFTS) {
    const difference =
      ((first >> shift) & CHANNEL_MAX) - ((second >> shift) & CHANNEL_MAX);
    if (Math.abs(difference) > LEVEL_TOLERANCE) return false;
  }
  return true;
}

function isMasked(masks: readonly Rect[], x: number, y: number): boolean {
  return masks.some((mask) => containsPoint(mask, { x, y }));
}

/** Returns the areas that differ outside `masks`, in the original's pixels. `scanShift` is null unless both pages are scans. */
export function diffPixels(
  images: Versions<PixelImage>,
  masks: readonly Rect[],
  scanShift: Point | null,
): Rect[] {
  const { original, revised } = images;
  const w = Math.max(original.width, revised.width);
  const h = Math.max(original.height, revised.height);
  const tiles = scanShift
    ? registerScans(images, scanShift)
    : [{ rect: { x: 0, y: 0, w, h }, shift: { x: 0, y: 0 } }];
  const grid = new CellGrid(w);
  for (const { rect, shift } of tiles) {
    for (let y = rect.y; y < rect.y + rect.h; y++) {
      for (let x = rect.x; x < rect.x + rect.w; x++) {
        const originalPixel = getPixel(original, x, y);
        const revisedPixel = getPixel(revised, x + shift.x, y + shift.y);
        if (
          originalPixel === revisedPixel ||
          isSameColor(originalPixel, revisedPixel)
        )
          continue;
        const isResampled =
          fitsNeighborhood(originalPixel, revised, x + shift.x, y + shift.y) &&
          fitsNeighborhood(revisedPixel, original, x, y);
        if (!isResampled && !isMasked(masks, x, y)) grid.addPixel(x, y);
      }
    }
  }
  return grid.listClusterRects();
}
