import type { EditOp, EditOpOf } from "@sheaf/common/editor/EditOp";
import { getHighlightRects } from "@sheaf/common/editor/shapes";
import {
  getDistanceToRect,
  getRectCenter,
  getRectCorners,
} from "@sheaf/common/geometry/rects";
import type { Point, Rect } from "@sheaf/common/geometry/types";
import { clamp } from "@sheaf/common/math/clamp";
import type { MarkupAnnotation } from "@sheaf/common/queries/editorQueries";
import { getDistanceToFrame } from "./handles";

const ELLIPSE_SEGMENT_COUNT = 32;

function getDistanceToSegment(point: Point, start: Point, end: Point): number {
  const [dx, dy] = [end.x - start.x, end.y - start.y];
  const projection = (point.x - start.x) * dx + (point.y - start.y) * dy;
  const fraction = clamp(projection / (dx * dx + dy * dy || 1), 0, 1);
  return Math.hypot(
    start.x + dx * fraction - point.x,
    start.y + dy * fraction - point.y,
  );
}

function getDistanceToStroke(
  point: Point,
  stroke: readonly Point[],
  strokeWidth = 0,
): number {
  const distance = stroke.reduce(
    (nearest, end, index) =>
      Math.min(
        nearest,
        getDistanceToSegment(point, stroke[index - 1] ?? end, end),
      ),
    Infinity,
  );
  return Math.max(0, distance - strokeWidth / 2);
}

function getDistanceToRects(point: Point, rects: readonly Rect[]): number {
  return Math.min(...rects.map((rect) => getDistanceToRect(point, rect)));
}

function getInkOutline({ rect, payload }: EditOpOf<"ink">): Point[] {
  if (payload.shape === "rectangle") return [...getRectCorners(rect), rect];
  if (payload.shape !== "ellipse") return payload.points;
  const center = getRectCenter(rect);
  return Array.from({ length: ELLIPSE_SEGMENT_COUNT + 1 }, (_, index) => {
    const angle = (2 * Math.PI * index) / ELLIPSE_SEGMENT_COUNT;
    return {
      x: center.x + (rect.w / 2) * Math.cos(angle),
      y: center.y + (rect.h / 2) * Math.sin(angle),
    };
  });
}

/** Measures to what is drawn, so that a circle around a word does not take the word's taps. */
export function getDistanceToObject(editOp: EditOp, point: Point): number {
  if (editOp.type === "ink")
    return getDistanceToStroke(
      point,
      getInkOutline(editOp),
      editOp.payload.strokeWidth,
    );
  if (editOp.type !== "highlight") return getDistanceToFrame(editOp, point);
  const { points, strokeWidth } = editOp.payload;
  return points.length > 0
    ? getDistanceToStroke(point, points, strokeWidth)
    : getDistanceToRects(point, getHighlightRects(editOp));
}

export function getDistanceToAnnotation(
  { rect, lineRects, strokes }: MarkupAnnotation,
  point: Point,
): number {
  if (strokes.length > 0)
    return Math.min(
      ...strokes.map((stroke) => getDistanceToStroke(point, stroke)),
    );
  return getDistanceToRects(point, lineRects.length > 0 ? lineRects : [rect]);
}
