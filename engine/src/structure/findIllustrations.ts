import {
  containsCenter,
  containsPoint,
  getArea,
  getBounds,
  inflateRect,
} from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import { getMedian } from "@sheaf/common/math/getMedian";
import type { Raster } from "../messaging/Raster";
import { clusterByDistance } from "./clusterByDistance";
import type { PageContent } from "./PageContent";

/** At this scale a rule or a speck fades, and a picture stays darker than the paper. */
export const THUMBNAIL_OPTIONS = {
  pixelsPerPoint: 1 / 8,
  maxPixelCount: 10_000,
};
const MIN_PAPER_LEVEL = 120;
const MIN_INK_CONTRAST = 40;
const MIN_INK_COVERAGE = 0.3;
const MIN_SIDE_PIXELS = 5;
const MAX_LABEL_COUNT = 8;

function readGreens({ buffer }: Raster): number[] {
  return [...new Uint8Array(buffer).filter((_, offset) => offset % 4 === 1)];
}

/** Whether most of a page is one light tone, which a cover photo is not. */
export function isMostlyPaper(thumbnail: Raster): boolean {
  const greens = readGreens(thumbnail);
  const paper = getMedian(greens);
  return (
    paper >= MIN_PAPER_LEVEL &&
    greens.filter((green) => Math.abs(paper - green) < MIN_INK_CONTRAST)
      .length >
      greens.length / 2
  );
}

/** Finds the pictures on a scanned page: the areas of `thumbnail` that are neither paper nor text. */
export function findIllustrations(
  thumbnail: Raster,
  { lines, size }: PageContent,
): Rect[] {
  const { width, height } = thumbnail;
  const pixelSize = size.width / width;
  const greens = readGreens(thumbnail);
  const paper = getMedian(greens);
  const lineRects = lines.map(({ words }) =>
    inflateRect(getBounds(words), pixelSize / 2),
  );
  const inkPixels = greens.flatMap((green, index) => {
    const [column, row] = [index % width, Math.floor(index / width)];
    const center = {
      x: (column + 0.5) * pixelSize,
      y: (row + 0.5) * pixelSize,
    };
    const isInk =
      Math.abs(paper - green) >= MIN_INK_CONTRAST &&
      Math.min(column, row, width - 1 - column, height - 1 - row) > 0 &&
      !lineRects.some((rect) => containsPoint(rect, center));
    return isInk
      ? [{ rect: inflateRect({ ...center, w: 0, h: 0 }, pixelSize / 2) }]
      : [];
  });
  return clusterByDistance(inkPixels, pixelSize / 2)
    .filter(
      ({ rect, items }) =>
        Math.min(rect.w, rect.h) >= MIN_SIDE_PIXELS * pixelSize &&
        items.length * pixelSize ** 2 >= MIN_INK_COVERAGE * getArea(rect) &&
        lineRects.filter((lineRect) => containsCenter(rect, lineRect)).length <=
          MAX_LABEL_COUNT,
    )
    .map(({ rect }) => rect);
}
