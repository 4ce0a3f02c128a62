import { getRectCenter, getRectCorners } from "../geometry/rects";
import type { Point, Rect } from "../geometry/types";

// Each function returns SVG path data with absolute M, L, Q, C and Z commands only,
// which is what the PDF writer converts.

/** The control point distance of a Bézier quarter circle of radius 1. */
const QUARTER_CIRCLE_KAPPA = 0.5523;
const ARROW_HEAD_ANGLE = Math.PI / 6;
const MIN_ARROW_HEAD_LENGTH = 9;
const ARROW_HEAD_STROKE_RATIO = 4;
/** Some renderers draw no caps on a segment of zero length. */
const DOT_LENGTH = 0.02;

export function formatPoint({ x, y }: Point): string {
  "worklet";
  return `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;
}

export function getPolylinePath(points: readonly Point[]): string {
  "worklet";
  return points
    .map((point, index) => (index === 0 ? "M" : "L") + formatPoint(point))
    .join("");
}

/** Smooths a stroke with quadratic curves through the midpoints of its samples. */
export function getFreehandPath(points: readonly Point[]): string {
  "worklet";
  let previous = points[0];
  if (!previous) return "";
  let path = `M${formatPoint(previous)}`;
  for (const point of points.slice(1)) {
    const midpoint = {
      x: (previous.x + point.x) / 2,
      y: (previous.y + point.y) / 2,
    };
    path += `Q${formatPoint(previous)} ${formatPoint(midpoint)}`;
    previous = point;
  }
  return `${path}L${formatPoint({ x: previous.x + DOT_LENGTH, y: previous.y })}`;
}

export function getRectPath(rect: Rect): string {
  "worklet";
  return `${getPolylinePath(getRectCorners(rect))}Z`;
}

export function getEllipsePath(rect: Rect): string {
  "worklet";
  const center = getRectCenter(rect);
  const formatUnitPoint = (x: number, y: number): string =>
    formatPoint({
      x: center.x + (x * rect.w) / 2,
      y: center.y + (y * rect.h) / 2,
    });
  const formatQuarter = (x: number, y: number): string => {
    const [offsetX, offsetY] = [
      x * QUARTER_CIRCLE_KAPPA,
      y * QUARTER_CIRCLE_KAPPA,
    ];
    const firstControl = formatUnitPoint(x - offsetY, y + offsetX);
    const secondControl = formatUnitPoint(offsetX - y, offsetY + x);
    return `C${firstControl} ${secondControl} ${formatUnitPoint(-y, x)}`;
  };
  return `M${formatUnitPoint(1, 0)}${formatQuarter(1, 0)}${formatQuarter(0, 1)}${formatQuarter(-1, 0)}${formatQuarter(0, -1)}Z`;
}

export function getArrowPath(
  start: Point,
  end: Point,
  strokeWidth: number,
): string {
  "worklet";
  const shaftAngle = Math.atan2(start.y - end.y, start.x - end.x);
  const headLength = Math.min(
    Math.max(MIN_ARROW_HEAD_LENGTH, ARROW_HEAD_STROKE_RATIO * strokeWidth),
    Math.hypot(start.x - end.x, start.y - end.y) / 2,
  );
  const getBarb = (angle: number): Point => ({
    x: end.x + headLength * Math.cos(shaftAngle + angle),
    y: end.y + headLength * Math.sin(shaftAngle + angle),
  });
  return (
    getPolylinePath([start, end]) +
    getPolylinePath([
      getBarb(ARROW_HEAD_ANGLE),
      end,
      getBarb(-ARROW_HEAD_ANGLE),
    ])
  );
}
