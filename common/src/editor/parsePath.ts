import { interpolatePoints } from "../geometry/points";
import type { Point } from "../geometry/types";

const PATH_SEGMENT = /([MLQCZ])([^MLQCZ]*)/g;
const COORDINATE_PAIR = /(-?[\d.]+)[ ,]+(-?[\d.]+)/g;
/** The length in points of the straight pieces that approximate a curve. */
const CURVE_STEP_LENGTH = 3;
const MAX_CURVE_STEP_COUNT = 16;

export interface PathSegment {
  command: "M" | "L" | "Q" | "C" | "Z";
  /** The control points, then the end point. */
  points: Point[];
}

/** Parses SVG path data that has one absolute M, L, Q, C or Z command per segment. */
export function parsePath(path: string): PathSegment[] {
  return Array.from(
    path.matchAll(PATH_SEGMENT),
    ([, command, operands = ""]) => ({
      command: command as PathSegment["command"],
      points: Array.from(operands.matchAll(COORDINATE_PAIR), ([, x, y]) => ({
        x: Number(x),
        y: Number(y),
      })),
    }),
  );
}

/** De Casteljau's algorithm. */
function getCurvePoint(
  start: Point,
  points: readonly Point[],
  ratio: number,
): Point {
  const [nextStart, ...nextPoints] = points.map((point, index) =>
    interpolatePoints(points[index - 1] ?? start, point, ratio),
  );
  return nextStart ? getCurvePoint(nextStart, nextPoints, ratio) : start;
}

function sampleCurve(start: Point, points: readonly Point[]): Point[] {
  const extent = Math.max(
    ...points.map(({ x, y }) => Math.hypot(x - start.x, y - start.y)),
  );
  const stepCount = Math.min(
    Math.ceil(extent / CURVE_STEP_LENGTH),
    MAX_CURVE_STEP_COUNT,
  );
  return Array.from({ length: stepCount }, (_, index) =>
    getCurvePoint(start, points, (index + 1) / stepCount),
  );
}

/** Approximates each subpath with straight segments. */
export function getPathPolylines(path: string): Point[][] {
  const polylines: Point[][] = [];
  for (const { command, points } of parsePath(path)) {
    const polyline = polylines[polylines.length - 1] ?? [];
    const start = polyline[polyline.length - 1];
    if (command === "M" || !start) polylines.push(points);
    else if (command === "Z") polyline.push(...polyline.slice(0, 1));
    else
      polyline.push(...(command === "L" ? points : sampleCurve(start, points)));
  }
  return polylines;
}
