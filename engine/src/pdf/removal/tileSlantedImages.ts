import {
  invertMatrix,
  transformRect,
  type Matrix,
} from "@sheaf/common/geometry/matrix";
import { containsRect, inflateRect } from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import {
  getObjectMatrix,
  IMAGE_OBJECT,
  type OpenPage,
  type PageObject,
} from "../pageObjects";

/** How far cleared pixels may reach beyond a rectangle: in units, or for a large one as a fraction of its side. */
const MAX_OVERSHOOT = { absolute: 1, relative: 0.005 };

function splitInHalf({ x, y, w, h }: Rect): Rect[] {
  return w > h
    ? [x, x + w / 2].map((left) => ({ x: left, y, w: w / 2, h }))
    : [y, y + h / 2].map((bottom) => ({ x, y: bottom, w, h: h / 2 }));
}

function tileRect(rect: Rect, imageMatrix: Matrix): Rect[] {
  const overshoot = Math.max(
    MAX_OVERSHOOT.absolute,
    MAX_OVERSHOOT.relative * Math.max(rect.w, rect.h),
  );
  const limit = inflateRect(rect, overshoot);
  const toImage = invertMatrix(imageMatrix);
  function splitTile(tile: Rect): Rect[] {
    const cleared = transformRect(transformRect(tile, toImage), imageMatrix);
    return containsRect(limit, cleared) ||
      Math.max(tile.w, tile.h) <= 2 * overshoot
      ? [tile]
      : splitInHalf(tile).flatMap(splitTile);
  }
  return splitTile(rect);
}

/**
 * In a slanted image, PDFium clears the rectangle's bounding box along the
 * image's own axes. Returns such images, with tiles small enough to stay inside.
 */
export function tileSlantedImages(
  page: OpenPage,
  plans: readonly { rect: Rect; targets: PageObject[] }[],
): { images: PageObject[]; tiles: Rect[] } {
  const images: PageObject[] = [];
  const tiles = plans.flatMap(({ rect, targets }) => {
    let finestTiles = [rect];
    for (const image of targets.filter(({ type }) => type === IMAGE_OBJECT)) {
      const imageTiles = tileRect(rect, getObjectMatrix(page, image));
      if (imageTiles.length > 1) images.push(image);
      if (imageTiles.length > finestTiles.length) finestTiles = imageTiles;
    }
    return finestTiles;
  });
  return { images, tiles: images.length > 0 ? tiles : [] };
}
