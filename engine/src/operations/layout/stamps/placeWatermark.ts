import { getRotationMatrix } from "@sheaf/common/geometry/createMatrix";
import { toOriginRect } from "@sheaf/common/geometry/createRect";
import {
  multiplyMatrices,
  transformPoint,
  transformRect,
  type Matrix,
} from "@sheaf/common/geometry/matrix";
import {
  getRectCenter,
  inflateRect,
  intersectRects,
} from "@sheaf/common/geometry/rects";
import type { Point, Rect, Size } from "@sheaf/common/geometry/types";
import { alignInRect } from "@sheaf/common/layout/positions";
import type { WatermarkOptions } from "@sheaf/common/tools/layout/stampTools";

// Fractions of the page size.
const MARGIN_FRACTION = 0.04;
const TILE_GAP_FRACTION = 0.1;
/** The size of a tile relative to a single mark. */
const TILE_SCALE = 0.35;

type Placement = Pick<
  WatermarkOptions,
  "angle" | "size" | "arrangement" | "position"
>;

/** Returns a brick pattern around the page's centre that covers the page at any rotation. */
function listTileCenters(tileSize: Size, pageRect: Rect): Point[] {
  const gap = Math.sqrt(pageRect.w * pageRect.h) * TILE_GAP_FRACTION;
  const [stepX, stepY] = [tileSize.width + gap, tileSize.height + gap];
  const radius = Math.hypot(pageRect.w, pageRect.h) / 2;
  const [lastColumn, lastRow] = [
    Math.ceil(radius / stepX) + 1,
    Math.ceil(radius / stepY),
  ];
  const { x, y } = getRectCenter(pageRect);
  const centers: Point[] = [];
  for (let row = -lastRow; row <= lastRow; row++) {
    for (let column = -lastColumn; column <= lastColumn; column++)
      centers.push({
        x: x + (column + (row % 2) / 2) * stepX,
        y: y + row * stepY,
      });
  }
  return centers;
}

/** Returns one matrix per copy of the mark, from its own box to displayed points. */
export function placeWatermark(
  markSize: Size,
  pageSize: Size,
  { angle, size, arrangement, position }: Placement,
): Matrix[] {
  const markRect = toOriginRect(markSize);
  const pageRect = toOriginRect(pageSize);
  const bounds = inflateRect(
    pageRect,
    -Math.min(pageRect.w, pageRect.h) * MARGIN_FRACTION,
  );
  const pageRotation = getRotationMatrix(-angle, getRectCenter(pageRect));
  const rotatedRect = transformRect(markRect, pageRotation);
  const fitScale = Math.min(bounds.w / rotatedRect.w, bounds.h / rotatedRect.h);
  const scale = fitScale * size * (arrangement === "tiled" ? TILE_SCALE : 1);
  const [width, height] = [markRect.w * scale, markRect.h * scale];
  const getCopyMatrix = (center: Point): Matrix =>
    multiplyMatrices(
      [scale, 0, 0, scale, center.x - width / 2, center.y - height / 2],
      getRotationMatrix(-angle, center),
    );

  if (arrangement === "single") {
    const rotatedSize = {
      width: rotatedRect.w * scale,
      height: rotatedRect.h * scale,
    };
    return [
      getCopyMatrix(getRectCenter(alignInRect(rotatedSize, bounds, position))),
    ];
  }
  return listTileCenters({ width, height }, pageRect)
    .map((center) => getCopyMatrix(transformPoint(center, pageRotation)))
    .filter((matrix) =>
      intersectRects(transformRect(markRect, matrix), pageRect),
    );
}
