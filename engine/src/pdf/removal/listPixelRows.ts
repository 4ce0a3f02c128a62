import { getRectToRectMatrix } from "@sheaf/common/geometry/createMatrix";
import { toOriginRect } from "@sheaf/common/geometry/createRect";
import { transformRect } from "@sheaf/common/geometry/matrix";
import { intersectRects } from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import type { Raster } from "../../messaging/Raster";

/** Returns views of the pixels that `area` touches, in a raster that shows `region`. */
export function listPixelRows(
  { width, height, buffer }: Raster,
  region: Rect,
  area: Rect,
): Uint8Array[] {
  const rasterRect = toOriginRect({ width, height });
  const pixels = intersectRects(
    transformRect(area, getRectToRectMatrix(region, rasterRect)),
    rasterRect,
  );
  if (!pixels) return [];
  const [left, top] = [Math.floor(pixels.x), Math.floor(pixels.y)];
  const right = Math.min(width, Math.ceil(pixels.x + pixels.w));
  const bottom = Math.min(height, Math.ceil(pixels.y + pixels.h));
  return Array.from(
    { length: bottom - top },
    (_, row) =>
      new Uint8Array(
        buffer,
        ((top + row) * width + left) * 4,
        (right - left) * 4,
      ),
  );
}
