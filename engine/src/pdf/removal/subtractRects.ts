import { interpolatePoints } from "@sheaf/common/geometry/points";
import type { Point, Rect } from "@sheaf/common/geometry/types";

export type Line = [start: Point, end: Point];

/** Returns the fractions of a line between which one of its coordinates is within a range. */
function getInterval(
  from: number,
  to: number,
  min: number,
  max: number,
): [number, number] {
  if (from === to) return from > min && from < max ? [0, 1] : [1, 0];
  const [first, second] = [
    (min - from) / (to - from),
    (max - from) / (to - from),
  ];
  return first < second ? [first, second] : [second, first];
}

function subtractRect([start, end]: Line, { x, y, w, h }: Rect): Line[] {
  const [entryX, exitX] = getInterval(start.x, end.x, x, x + w);
  const [entryY, exitY] = getInterval(start.y, end.y, y, y + h);
  const [entry, exit] = [
    Math.max(0, entryX, entryY),
    Math.min(1, exitX, exitY),
  ];
  if (entry >= exit) return [[start, end]];

  const parts: Line[] = [];
  if (entry > 0) parts.push([start, interpolatePoints(start, end, entry)]);
  if (exit < 1) parts.push([interpolatePoints(start, end, exit), end]);
  return parts;
}

/** Returns the parts of `lines` that lie outside every rectangle. */
export function subtractRects(lines: Line[], rects: readonly Rect[]): Line[] {
  return rects.reduce(
    (parts, rect) => parts.flatMap((line) => subtractRect(line, rect)),
    lines,
  );
}
