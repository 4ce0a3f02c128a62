import type { EditOp } from "@sheaf/common/editor/EditOp";
import { rotatePoint } from "@sheaf/common/geometry/points";
import { getDistanceToRect, getRectCenter } from "@sheaf/common/geometry/rects";
import type { Point } from "@sheaf/common/geometry/types";
import { getRotation } from "./objectGeometry";
import { TOUCH_METRICS } from "./touchMetrics";

/** What a drag does. A `side` of -1, 0 or 1 is the left or top edge, neither, or the right or bottom edge. */
export type DragAction =
  | { kind: "move" }
  | { kind: "resize"; side: Point }
  | { kind: "rotate" }
  | { kind: "moveEndpoint"; pointIndex: number };

export interface Handle {
  action: DragAction;
  /** In page points. */
  position: Point;
}

const LEFT_AND_RIGHT: Point[] = [
  { x: -1, y: 0 },
  { x: 1, y: 0 },
];
const CORNERS: Point[] = [
  { x: -1, y: -1 },
  { x: 1, y: -1 },
  { x: 1, y: 1 },
  { x: -1, y: 1 },
];

/** Returns how far outside the ends of `length` its handles sit. Both are in points. */
function getHandleGap(length: number, scale: number): number {
  "worklet";
  const { smallObjectSide, handleGap } = TOUCH_METRICS;
  const shortfall = smallObjectSide - length * scale;
  return shortfall > 0 ? Math.max(handleGap, shortfall / 2) / scale : 0;
}

function getEndpointHandles(points: readonly Point[], scale: number): Handle[] {
  "worklet";
  return points.map((point, pointIndex) => {
    const other = points[1 - pointIndex] ?? point;
    const length = Math.hypot(point.x - other.x, point.y - other.y);
    const extension = length > 0 ? getHandleGap(length, scale) / length : 0;
    return {
      action: { kind: "moveEndpoint", pointIndex },
      position: {
        x: point.x + (point.x - other.x) * extension,
        y: point.y + (point.y - other.y) * extension,
      },
    };
  });
}

/** `scale` is in pixels per point. */
export function getHandles(editOp: EditOp, scale: number): Handle[] {
  "worklet";
  if (editOp.type === "ink" && ["line", "arrow"].includes(editOp.payload.shape))
    return getEndpointHandles(editOp.payload.points, scale);

  const { rect, type } = editOp;
  const center = getRectCenter(rect);
  // A handle on the edge of text would hide its first or last letter.
  const minGapX = type === "text" ? TOUCH_METRICS.handleGap / scale : 0;
  const reachX = rect.w / 2 + Math.max(minGapX, getHandleGap(rect.w, scale));
  const reachY = rect.h / 2 + getHandleGap(rect.h, scale);
  const getPosition = (dx: number, dy: number): Point =>
    rotatePoint(
      { x: center.x + dx, y: center.y + dy },
      center,
      getRotation(editOp),
    );

  const handles = (type === "text" ? LEFT_AND_RIGHT : CORNERS).map(
    (side): Handle => ({
      action: { kind: "resize", side },
      position: getPosition(side.x * reachX, side.y * reachY),
    }),
  );
  if (type !== "image") return handles;
  const rotationOffset = reachY + TOUCH_METRICS.rotationHandleOffset / scale;
  return [
    ...handles,
    { action: { kind: "rotate" }, position: getPosition(0, rotationOffset) },
  ];
}

export function isSmallObject({ rect }: EditOp, scale: number): boolean {
  "worklet";
  return Math.min(rect.w, rect.h) * scale < TOUCH_METRICS.smallObjectSide;
}

export function getDistanceToFrame(editOp: EditOp, point: Point): number {
  "worklet";
  const center = getRectCenter(editOp.rect);
  return getDistanceToRect(
    rotatePoint(point, center, -getRotation(editOp)),
    editOp.rect,
  );
}

/** Returns what a drag from `point` does to the selected object, or null if it misses. */
export function findDragAction(
  editOp: EditOp,
  point: Point,
  scale: number,
): DragAction | null {
  "worklet";
  const hitRadius = TOUCH_METRICS.targetRadius / scale;
  const frameDistance = getDistanceToFrame(editOp, point);
  let action: DragAction | null =
    frameDistance <= hitRadius ? { kind: "move" } : null;
  // On a small object a handle wins only if it is nearer than the object itself.
  let nearestDistance = isSmallObject(editOp, scale)
    ? Math.min(hitRadius, frameDistance)
    : hitRadius;
  for (const handle of getHandles(editOp, scale)) {
    const distance = Math.hypot(
      handle.position.x - point.x,
      handle.position.y - point.y,
    );
    if (distance >= nearestDistance) continue;
    nearestDistance = distance;
    action = handle.action;
  }
  return action;
}
