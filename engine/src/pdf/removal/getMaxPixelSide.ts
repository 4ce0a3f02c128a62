import { getArea, intersectRects } from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import { readPixelSize } from "../extraction/imageObjects";
import { IMAGE_OBJECT, type OpenPage, type PageObject } from "../pageObjects";

/** Returns the side of the largest image pixel under `rects`, or 0. Both are in PDF space. */
export function getMaxPixelSide(
  page: OpenPage,
  objects: readonly PageObject[],
  rects: readonly Rect[],
): number {
  const pixelSides = objects
    .filter(
      ({ type, bounds }) =>
        type === IMAGE_OBJECT &&
        rects.some((rect) => intersectRects(bounds, rect)),
    )
    .map((image) => {
      const { width, height } = readPixelSize(page, image);
      return Math.sqrt(getArea(image.bounds) / (width * height || 1));
    });
  return Math.max(0, ...pixelSides);
}
