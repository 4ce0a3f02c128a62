import { getDirectionDegrees } from "@sheaf/common/geometry/angles";
import { createCenteredRect } from "@sheaf/common/geometry/createRect";
import { rotatePoint } from "@sheaf/common/geometry/points";
import { getBoundingRect, getRectCenter } from "@sheaf/common/geometry/rects";
import type { Point, Rect, Size } from "@sheaf/common/geometry/types";
import { clamp } from "@sheaf/common/math/clamp";
import { withPayload, type EditorObject } from "./EditorObject";
import type { DragAction } from "./handles";
import {
  clampPointToPage,
  getObjectBounds,
  getRotation,
  keepOnPage,
  translateObject,
  withRect,
} from "./objectGeometry";
import {
  NO_GUIDES,
  snapRect,
  snapRotation,
  type Guides,
  type SnapContext,
} from "./snapping";

/** In points. */
const MIN_OBJECT_SIDE = 4;

/** A drag is always computed from the object as it was when the finger landed. */
export interface Drag {
  object: EditorObject;
  start: Point;
  current: Point;
  snap: SnapContext;
}

export interface DragResult {
  object: EditorObject;
  guides: Guides;
  /** The point that is being placed, for the loupe. */
  focus: Point | null;
  isRotationSnapped?: boolean;
}

function getSidePoint(object: EditorObject, side: Point): Point {
  "worklet";
  const { rect } = object;
  const center = getRectCenter(rect);
  const point = {
    x: center.x + (side.x * rect.w) / 2,
    y: center.y + (side.y * rect.h) / 2,
  };
  return rotatePoint(point, center, getRotation(object));
}

/** Moves one point of the object with the finger, snapped and kept on the page. */
function dragPoint(
  { start, current, snap }: Drag,
  origin: Point,
): { point: Point; guides: Guides } {
  "worklet";
  const x = origin.x + current.x - start.x;
  const y = origin.y + current.y - start.y;
  const { offset, guides } = snapRect({ x, y, w: 0, h: 0 }, snap);
  return {
    point: clampPointToPage(
      { x: x + offset.x, y: y + offset.y },
      snap.pageSize,
    ),
    guides,
  };
}

function moveObject({ object, start, current, snap }: Drag): DragResult {
  "worklet";
  const moved = translateObject(object, {
    x: current.x - start.x,
    y: current.y - start.y,
  });
  const { offset, guides } = snapRect(getObjectBounds(moved), snap);
  const placed = keepOnPage(translateObject(moved, offset), snap.pageSize);
  const { x, y, w, h } = placed.rect;
  return {
    object: placed,
    guides,
    focus: { x: clamp(current.x, x, x + w), y: clamp(current.y, y, y + h) },
  };
}

/** Limits the size that a handle asks for to what the type of object allows. */
function constrainSize(
  object: EditorObject,
  requested: Size,
  pageSize: Size,
): Pick<Rect, "w" | "h"> {
  "worklet";
  const { w, h } = object.rect;
  if (object.type === "text")
    return { w: Math.max(requested.width, object.payload.fontSize), h };
  if (object.type !== "image" && object.type !== "signature")
    return {
      w: Math.max(requested.width, MIN_OBJECT_SIDE),
      h: Math.max(requested.height, MIN_OBJECT_SIDE),
    };
  const bounds = getObjectBounds(object);
  const factor = clamp(
    (requested.width * w + requested.height * h) / (w * w + h * h),
    Math.min(1, MIN_OBJECT_SIDE / Math.min(w, h)),
    Math.max(
      1,
      Math.min(pageSize.width / bounds.w, pageSize.height / bounds.h),
    ),
  );
  return { w: w * factor, h: h * factor };
}

/** The opposite corner or edge stays in place. */
function resizeObject(drag: Drag, side: Point): DragResult {
  "worklet";
  const { object, snap } = drag;
  const rotation = getRotation(object);
  const anchor = getSidePoint(object, { x: -side.x, y: -side.y });
  const { point, guides } = dragPoint(drag, getSidePoint(object, side));
  const upright = rotatePoint(point, anchor, -rotation);
  const requested = {
    width: (upright.x - anchor.x) * side.x,
    height: (upright.y - anchor.y) * side.y,
  };
  const { w, h } = constrainSize(object, requested, snap.pageSize);
  const center = rotatePoint(
    { x: anchor.x + (side.x * w) / 2, y: anchor.y + (side.y * h) / 2 },
    anchor,
    rotation,
  );
  const resized = keepOnPage(
    withRect(object, createCenteredRect(center, w, h)),
    snap.pageSize,
  );
  return {
    object:
      resized.type === "text"
        ? withPayload<"text">(resized, { hasAutoWidth: false })
        : resized,
    guides: {
      vertical: w === requested.width ? guides.vertical : null,
      horizontal: h === requested.height ? guides.horizontal : null,
    },
    focus: getSidePoint(resized, side),
  };
}

function rotateImage(
  { start, current, snap }: Drag,
  image: EditorObject<"image">,
): DragResult {
  "worklet";
  const center = getRectCenter(image.rect);
  const { rotation, isSnapped } = snapRotation(
    image.payload.rotation +
      getDirectionDegrees(center, current) -
      getDirectionDegrees(center, start),
  );
  return {
    object: keepOnPage(
      withPayload<"image">(image, { rotation }),
      snap.pageSize,
    ),
    guides: NO_GUIDES,
    focus: null,
    isRotationSnapped: isSnapped,
  };
}

function moveEndpoint(
  drag: Drag,
  line: EditorObject<"ink">,
  pointIndex: number,
): DragResult {
  "worklet";
  const { point, guides } = dragPoint(
    drag,
    line.payload.points[pointIndex] ?? drag.start,
  );
  const points = line.payload.points.map((other, index) =>
    index === pointIndex ? point : other,
  );
  return {
    object: withPayload<"ink">(
      { ...line, rect: getBoundingRect(points) },
      { points },
    ),
    guides,
    focus: point,
  };
}

export function applyDrag(drag: Drag, action: DragAction): DragResult {
  "worklet";
  const { object } = drag;
  if (action.kind === "resize") return resizeObject(drag, action.side);
  if (action.kind === "rotate" && object.type === "image")
    return rotateImage(drag, object);
  if (action.kind === "moveEndpoint" && object.type === "ink")
    return moveEndpoint(drag, object, action.pointIndex);
  return moveObject(drag);
}
