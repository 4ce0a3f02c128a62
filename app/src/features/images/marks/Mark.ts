import { createCenteredRect } from "@sheaf/common/geometry/createRect";
import { getRectCenter } from "@sheaf/common/geometry/rects";
import type { Point, Size } from "@sheaf/common/geometry/types";
import { getSizeInPoints } from "@sheaf/common/images/captions";
import { clamp } from "@sheaf/common/math/clamp";
import type { EditorObject } from "../../editor/model/EditorObject";

/** A caption or a watermark, as a box on the picture. */
export interface Mark {
  /** In fractions of the picture. */
  center: Point;
  /** In the points of `getSizeInPoints`. */
  size: Size;
  /** Clockwise, in degrees. */
  rotation: number;
}

/** A mark moves, scales and turns as a picture in the editor does. Its `id` is its index. */
export type MarkObject = EditorObject<"image">;

/** `pictureSize` and the result are in screen pixels. */
export function toMarkObject(
  { center, size, rotation }: Mark,
  index: number,
  pictureSize: Size,
): MarkObject {
  const scale = pictureSize.width / getSizeInPoints(pictureSize).width;
  return {
    id: String(index),
    type: "image",
    page: 1,
    rect: createCenteredRect(
      { x: center.x * pictureSize.width, y: center.y * pictureSize.height },
      size.width * scale,
      size.height * scale,
    ),
    payload: { attachmentName: "", opacity: 1, rotation },
  };
}

export function toMark({ rect, payload }: MarkObject, pictureSize: Size): Mark {
  const scale = pictureSize.width / getSizeInPoints(pictureSize).width;
  const { x, y } = getRectCenter(rect);
  return {
    center: {
      x: clamp(x / pictureSize.width, 0, 1),
      y: clamp(y / pictureSize.height, 0, 1),
    },
    size: { width: rect.w / scale, height: rect.h / scale },
    rotation: payload.rotation,
  };
}
