import { findNearest } from "@sheaf/common/geometry/findNearest";
import { getDistanceToRect, inflateRect } from "@sheaf/common/geometry/rects";
import type { Point, Rect } from "@sheaf/common/geometry/types";
import type { TapParams } from "@sheaf/common/queries/editorQueries";
import type { PdfDocument } from "../pdf/PdfDocument";
import { findEnclosures, type Enclosure } from "./findEnclosures";
import { createInkMasks, type InkMask } from "./InkMask";
import { rasterizeRegion } from "./rasterizeRegion";

// Lengths are in points.
const MAX_TAP_DISTANCE = 12;
const MAX_SIDE = 32;
/** A larger box can be meant for a letter. */
const MAX_SMALL_SIDE = 12.5;
const MIN_SMALL_SIDE = 5;
const MAX_SMALL_SQUARE_DISTANCE = 5;
const MAX_SQUARE_ASPECT_RATIO = 1.7;
const MAX_ROUND_ASPECT_RATIO = 1.2;
const MAX_BORDER_WIDTH = 2.5;
const MIN_SQUARE_FILL_RATIO = 0.94;
const MIN_ROUND_FILL_RATIO = 0.72;
/** The paper beside a rounded box, in box heights. Letters stand closer together. */
const MIN_CLEARANCE_RATIO = 0.28;

/** Returns the outline's width in pixels. It is unbounded for a white box on a tint. */
function measureBorder(mask: InkMask, { x, y, w, h }: Rect): number {
  const [centerX, centerY] = [x + (w >> 1), y + (h >> 1)];
  const [, width = 0] = [
    mask.measureInkRun(x - 1, centerY, -1, 0),
    mask.measureInkRun(x + w, centerY, 1, 0),
    mask.measureInkRun(centerX, y - 1, 0, -1),
    mask.measureInkRun(centerX, y + h, 0, 1),
  ].sort((first, second) => first - second);
  // The second thinnest side: a skewed box touches its bounds only at the corners.
  return width;
}

function hasClearSides(mask: InkMask, { x, y, w, h }: Rect): boolean {
  const isSideClear = (startX: number, step: number): boolean => {
    const hasInk = (distance: number): boolean =>
      mask.hasInkInColumn(startX + distance * step, y, y + h);
    let borderWidth = 0;
    while (hasInk(borderWidth)) borderWidth++;
    const clearance = Array.from(
      { length: Math.ceil(h * MIN_CLEARANCE_RATIO) },
      (_, index) => borderWidth + index,
    );
    return (
      borderWidth <= mask.toPixelCount(MAX_BORDER_WIDTH) &&
      !clearance.some(hasInk)
    );
  };
  return isSideClear(x - 1, -1) && isSideClear(x + w, 1);
}

/** A round or skewed outline could be a letter's counter, so it must also stand apart. */
function isCheckBox(
  mask: InkMask,
  { rect, pixelRect, fillRatio }: Enclosure,
): boolean {
  const longSide = Math.max(rect.w, rect.h);
  const aspectRatio = longSide / Math.min(rect.w, rect.h);
  if (longSide > MAX_SIDE) return false;
  if (fillRatio >= MIN_SQUARE_FILL_RATIO)
    return aspectRatio <= MAX_SQUARE_ASPECT_RATIO;
  return (
    fillRatio >= MIN_ROUND_FILL_RATIO &&
    aspectRatio <= MAX_ROUND_ASPECT_RATIO &&
    hasClearSides(mask, pixelRect)
  );
}

function getOuterRect(mask: InkMask, { rect, pixelRect }: Enclosure): Rect {
  const borderWidth = measureBorder(mask, pixelRect);
  const hasOutline = borderWidth <= mask.toPixelCount(MAX_BORDER_WIDTH);
  return hasOutline
    ? mask.toPageRect(inflateRect(pixelRect, borderWidth))
    : rect;
}

function listCheckBoxes(mask: InkMask): Rect[] {
  return findEnclosures(mask)
    .filter((enclosure) => isCheckBox(mask, enclosure))
    .map((enclosure) => getOuterRect(mask, enclosure));
}

export function isSmallSquare({ w, h }: Rect): boolean {
  return Math.min(w, h) >= MIN_SMALL_SIDE && Math.max(w, h) <= MAX_SMALL_SIDE;
}

/** Returns a box at `point` that can only be a check box, whichever tool taps it. */
export function findSmallSquare(
  mask: InkMask,
  enclosures: readonly Enclosure[],
  point: Point,
): Rect | null {
  const square = findNearest(
    enclosures.filter(
      ({ rect, fillRatio }) =>
        fillRatio >= MIN_SQUARE_FILL_RATIO && isSmallSquare(rect),
    ),
    ({ rect }) => getDistanceToRect(point, rect),
    MAX_SMALL_SQUARE_DISTANCE,
  );
  return square && getOuterRect(mask, square);
}

/** Returns the outer rectangle of the printed box or circle nearest to a tap. */
export function findCheckBox(
  document: PdfDocument,
  { pageIndex, point }: TapParams,
): Rect | null {
  const region = inflateRect(
    { ...point, w: 0, h: 0 },
    MAX_TAP_DISTANCE + MAX_SIDE + MAX_BORDER_WIDTH,
  );
  const raster = rasterizeRegion(document, pageIndex, region);
  if (!raster) return null;
  const { dark, faint } = createInkMasks(raster);
  const findInMask = (mask: InkMask): Rect | null =>
    findNearest(
      listCheckBoxes(mask),
      (rect) => getDistanceToRect(point, rect),
      MAX_TAP_DISTANCE,
    );
  return findInMask(dark) ?? findInMask(faint);
}
