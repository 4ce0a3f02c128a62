import type { Point } from "@sheaf/common/geometry/types";
import { MAX_GAP, MAX_THICKNESS } from "./findRuledLine";
import type { InkMask } from "./InkMask";

// Lengths are in points.
const PROBE_SPACING = 12;
const PROBE_HEIGHT = 3;
const MIN_LINE_LENGTH = 24;

/** Returns a page point just above each sampled pixel that is on the top edge of a line. */
function listProbes(
  mask: InkMask,
  isOnLine: (x: number, y: number) => boolean,
): Point[] {
  const probes: Point[] = [];
  const spacing = Math.max(1, mask.toPixelCount(PROBE_SPACING));
  for (let y = 0; y < mask.height; y++) {
    for (let x = 0; x < mask.width; x += spacing) {
      if (mask.isInk(x, y - 1) || !isOnLine(x, y)) continue;
      const edge = mask.toPageRect({ x, y, w: 0, h: 0 });
      probes.push({ x: edge.x, y: edge.y - PROBE_HEIGHT });
    }
  }
  return probes;
}

export function listSolidLineProbes(mask: InkMask): Point[] {
  const minLength = mask.toPixelCount(MIN_LINE_LENGTH);
  return listProbes(
    mask,
    (x, y) =>
      mask.measureInkRun(x, y, -1, 0) + mask.measureInkRun(x, y, 1, 0) >
      minLength,
  );
}

export function listDottedLineProbes(mask: InkMask): Point[] {
  const minLength = mask.toPixelCount(MIN_LINE_LENGTH);
  const maxGap = mask.toPixelCount(MAX_GAP);
  const maxThickness = mask.toPixelCount(MAX_THICKNESS);
  return listProbes(mask, (startX, y) => {
    let lastInkX = startX;
    for (let x = startX; x < startX + minLength; x++) {
      if (mask.isInk(x, y)) lastInkX = x;
      const isThin =
        !mask.isInk(x, y - maxThickness) && !mask.isInk(x, y + maxThickness);
      if (!isThin || x - lastInkX > maxGap) return false;
    }
    return true;
  });
}
