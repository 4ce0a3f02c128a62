import { toOriginRect } from "@sheaf/common/geometry/createRect";
import { inflateRect, intersectRects } from "@sheaf/common/geometry/rects";
import { getMedian } from "@sheaf/common/math/getMedian";
import type { Raster } from "../../../messaging/Raster";
import type { Word } from "../../../structure/PageContent";

/** Covers accents and descenders, in font sizes. */
const MARGIN = 0.15;

/** Paints each word of a scan over with its paper, the colour of most pixels around its letters. */
export function eraseWords(
  { buffer, width, height }: Raster,
  words: readonly Word[],
  pixelsPerPoint: number,
): void {
  const pixels = new Uint32Array(buffer);
  const toPixels = (points: number): number =>
    Math.round(points * pixelsPerPoint);
  for (const { rect, style } of words) {
    const { x, y, w, h } = inflateRect(rect, MARGIN * style.fontSize);
    const area = intersectRects(
      { x: toPixels(x), y: toPixels(y), w: toPixels(w), h: toPixels(h) },
      toOriginRect({ width, height }),
    );
    if (!area) continue;
    const rows = Array.from({ length: area.h }, (_, index) => {
      const offset = (area.y + index) * width + area.x;
      return pixels.subarray(offset, offset + area.w);
    });
    const paper = getMedian([...rows[0]!, ...rows.at(-1)!]);
    for (const row of rows) row.fill(paper);
  }
}
