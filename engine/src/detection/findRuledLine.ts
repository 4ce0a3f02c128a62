import { findNearest } from "@sheaf/common/geometry/findNearest";
import type { Point } from "@sheaf/common/geometry/types";
import type { RuledLine } from "@sheaf/common/queries/editorQueries";
import type { InkMask } from "./InkMask";

// Lengths are in points.
const MAX_TAP_DISTANCE = 18;
/** People tap where the text will be, so a line above the tap counts as this much farther. */
const LINE_ABOVE_WEIGHT = 3;
const MIN_LENGTH = 14;
export const MAX_THICKNESS = 2.4;
const MAX_SLOPE = 0.06;
/** The widest gap between the dots of a dotted line. */
export const MAX_GAP = 4;
/** The paper that a line needs above it to be written on. */
const CLEARANCE = 6;
/** The tops of letters also form a line, but their stems make it thick in places. */
const MIN_THIN_FRACTION = 0.92;

interface Trace {
  endX: number;
  inkedCount: number;
  thinCount: number;
}

/** Follows a line's top edge, which drifts on a skewed scan, until it ends or has print above it. */
function traceEdge(mask: InkMask, start: Point, step: number): Trace {
  const [maxGap, clearance, maxThickness] = [
    mask.toPixelCount(MAX_GAP),
    mask.toPixelCount(CLEARANCE),
    mask.toPixelCount(MAX_THICKNESS),
  ];
  const trace = { endX: start.x, inkedCount: 0, thinCount: 0 };
  let { y } = start;
  for (let { x } = start; Math.abs(x - trace.endX) <= maxGap; x += step) {
    if (mask.hasInkInColumn(x, y - clearance, y - 2)) break;
    const edgeY = [y - 2, y - 1, y, y + 1, y + 2].find((row) =>
      mask.isInk(x, row),
    );
    if (edgeY === undefined) continue;
    y = edgeY;
    trace.endX = x;
    trace.inkedCount++;
    const isStraight =
      Math.abs(y - start.y) <= 2 + MAX_SLOPE * Math.abs(x - start.x);
    if (isStraight && mask.measureInkRun(x, y, 0, 1) <= maxThickness)
      trace.thinCount++;
  }
  return trace;
}

function traceLine(mask: InkMask, start: Point): RuledLine[] {
  const [left, right] = [traceEdge(mask, start, -1), traceEdge(mask, start, 1)];
  const { x, y, w } = mask.toPageRect({
    x: left.endX,
    y: start.y,
    w: right.endX + 1 - left.endX,
    h: 0,
  });
  const isThin =
    left.thinCount + right.thinCount >=
    MIN_THIN_FRACTION * (left.inkedCount + right.inkedCount);
  return w >= MIN_LENGTH && isThin ? [{ x, y, width: w }] : [];
}

/** Returns the free stretch, between labels or cell borders, of the rule nearest to `point`. */
export function findRuledLine(mask: InkMask, point: Point): RuledLine | null {
  const tap = mask.toPixel(point);
  const [maxDistance, maxGap] = [
    mask.toPixelCount(MAX_TAP_DISTANCE),
    mask.toPixelCount(MAX_GAP),
  ];
  const columns = Array.from({ length: maxGap }, (_, distance) => [
    tap.x + distance,
    tap.x - distance,
  ]).flat();
  const lines: RuledLine[] = [];
  for (let y = tap.y - maxDistance; y <= tap.y + maxDistance; y++) {
    const x = columns.find(
      (column) => mask.isInk(column, y) && !mask.isInk(column, y - 1),
    );
    if (x !== undefined) lines.push(...traceLine(mask, { x, y }));
  }
  return findNearest(
    lines,
    ({ y }) => Math.max(y - point.y, (point.y - y) * LINE_ABOVE_WEIGHT),
    MAX_TAP_DISTANCE,
  );
}
