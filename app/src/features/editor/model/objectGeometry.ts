import type { EditOp } from "@sheaf/common/editor/EditOp";
import { rotatePoint } from "@sheaf/common/geometry/points";
import {
  getBoundingRect,
  getRectCenter,
  getRectCorners,
} from "@sheaf/common/geometry/rects";
import type { Point, Rect, Size } from "@sheaf/common/geometry/types";
import { clamp } from "@sheaf/common/math/clamp";
import { withPayload, type EditorObject } from "./EditorObject";

export function getRotation(editOp: EditOp): number {
  "worklet";
  return editOp.type === "image" ? editOp.payload.rotation : 0;
}

/** Returns the upright rectangle around the object as rotated. */
export function getObjectBounds(editOp: EditOp): Rect {
  "worklet";
  const rotation = getRotation(editOp);
  if (rotation === 0) return editOp.rect;
  const center = getRectCenter(editOp.rect);
  return getBoundingRect(
    getRectCorners(editOp.rect).map((corner) =>
      rotatePoint(corner, center, rotation),
    ),
  );
}

/** Moves and stretches the object, with the points in its payload, to fill `rect`. */
export function withRect(object: EditorObject, rect: Rect): EditorObject {
  "worklet";
  const source = object.rect;
  const scaleX = source.w > 0 ? rect.w / source.w : 1;
  const scaleY = source.h > 0 ? rect.h / source.h : 1;
  const mapPoint = ({ x, y }: Point): Point => ({
    x: rect.x + (x - source.x) * scaleX,
    y: rect.y + (y - source.y) * scaleY,
  });
  switch (object.type) {
    case "ink":
      return withPayload<"ink">(
        { ...object, rect },
        { points: object.payload.points.map(mapPoint) },
      );
    case "highlight":
      return withPayload<"highlight">(
        { ...object, rect },
        {
          points: object.payload.points.map(mapPoint),
          lineRects: object.payload.lineRects.map((line) =>
            getBoundingRect(getRectCorners(line).map(mapPoint)),
          ),
        },
      );
    default:
      return { ...object, rect };
  }
}

export function translateObject(
  object: EditorObject,
  distance: Point,
): EditorObject {
  "worklet";
  if (distance.x === 0 && distance.y === 0) return object;
  const { x, y, w, h } = object.rect;
  return withRect(object, { x: x + distance.x, y: y + distance.y, w, h });
}

export function clampPointToPage(point: Point, pageSize: Size): Point {
  "worklet";
  return {
    x: clamp(point.x, 0, pageSize.width),
    y: clamp(point.y, 0, pageSize.height),
  };
}

export function clampRectToPage({ x, y, w, h }: Rect, pageSize: Size): Rect {
  "worklet";
  return {
    x: clamp(x, 0, pageSize.width - w),
    y: clamp(y, 0, pageSize.height - h),
    w,
    h,
  };
}

export function keepOnPage(object: EditorObject, pageSize: Size): EditorObject {
  "worklet";
  const bounds = getObjectBounds(object);
  const { x, y } = clampRectToPage(bounds, pageSize);
  return translateObject(object, { x: x - bounds.x, y: y - bounds.y });
}
