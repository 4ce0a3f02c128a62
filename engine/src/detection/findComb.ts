import { groupConsecutive } from "@sheaf/common/collections/groupConsecutive";
import { findNearest } from "@sheaf/common/geometry/findNearest";
import {
  getBounds,
  getDistanceToRect,
  getRectCenter,
  inflateRect,
} from "@sheaf/common/geometry/rects";
import type { Point } from "@sheaf/common/geometry/types";
import { getSum } from "@sheaf/common/math/getSum";
import type { Comb } from "@sheaf/common/queries/editorQueries";
import type { Enclosure } from "./findEnclosures";
import type { InkMask } from "./InkMask";

// Lengths are in points.
const MAX_TAP_DISTANCE = 2;
const MIN_CELL_SIDE = 7;
const MAX_CELL_SIDE = 32;
const MAX_CELL_ASPECT_RATIO = 1.35;
const MAX_CELL_GAP = 4;
const SIZE_TOLERANCE = 1.5;
const MIN_FILL_RATIO = 0.85;
/** The margin of a cell, in cell widths, in which ink is its border and not a separator. */
const CELL_MARGIN_RATIO = 0.2;

function isCell({ rect: { w, h }, fillRatio }: Enclosure): boolean {
  return (
    fillRatio >= MIN_FILL_RATIO &&
    Math.min(w, h) >= MIN_CELL_SIDE &&
    h <= MAX_CELL_SIDE &&
    w <= MAX_CELL_ASPECT_RATIO * h
  );
}

function isNextCell(
  { rect: previous }: Enclosure,
  { rect }: Enclosure,
): boolean {
  const differences = [
    rect.y - previous.y,
    rect.w - previous.w,
    rect.h - previous.h,
  ];
  return (
    rect.x - previous.x - previous.w <= MAX_CELL_GAP &&
    differences.every((difference) => Math.abs(difference) <= SIZE_TOLERANCE)
  );
}

function isPrinted(mask: InkMask, { rect }: Enclosure): boolean {
  return mask.hasInk(inflateRect(rect, -rect.w * CELL_MARGIN_RATIO));
}

function createComb(mask: InkMask, cells: [Enclosure, ...Enclosure[]]): Comb {
  const bounds = getBounds(cells);
  const innerWidth = getSum(cells.map(({ rect }) => rect.w));
  const gap = (bounds.w - innerWidth) / Math.max(1, cells.length - 1);
  const rect = { ...bounds, x: bounds.x - gap / 2, w: bounds.w + gap };
  return {
    rect,
    cellWidth: rect.w / cells.length,
    printedCellIndexes: cells.flatMap((cell, index) =>
      isPrinted(mask, cell) ? index : [],
    ),
  };
}

/** Returns the row of equal, mostly empty boxes under `point`. A lone box, as for an initial, is a row of one. */
export function findComb(
  mask: InkMask,
  enclosures: readonly Enclosure[],
  point: Point,
): Comb | null {
  const rowCells = enclosures
    .filter(
      (cell) =>
        isCell(cell) &&
        Math.abs(getRectCenter(cell.rect).y - point.y) <= cell.rect.h / 2,
    )
    .sort((first, second) => first.rect.x - second.rect.x);
  const combs = groupConsecutive(rowCells, isNextCell).flatMap((cells) => {
    const comb = createComb(mask, cells);
    return comb.printedCellIndexes.length < cells.length / 2 ? comb : [];
  });
  return findNearest(
    combs,
    ({ rect }) => getDistanceToRect(point, rect),
    MAX_TAP_DISTANCE,
  );
}
