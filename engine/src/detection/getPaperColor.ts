import { findMostFrequent } from "@sheaf/common/collections/findMostFrequent";
import { formatHexColor } from "@sheaf/common/color/formatHexColor";
import { WHITE } from "@sheaf/common/color/namedColors";
import { containsPoint, inflateRect } from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import { getMedian } from "@sheaf/common/math/getMedian";
import { getSum } from "@sheaf/common/math/getSum";
import type { PdfDocument } from "../pdf/PdfDocument";
import { rasterizeRegion, type RegionRaster } from "./rasterizeRegion";

const RING_WIDTH = 4;
/** Colours within this distance on every channel count as one, despite a scanner's noise. */
const COLOR_TOLERANCE = 16;

function readRingColors(
  { buffer, width, height, region }: RegionRaster,
  rect: Rect,
): Uint8Array[] {
  const scale = region.w / width;
  const colors: Uint8Array[] = [];
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      if (
        containsPoint(rect, {
          x: region.x + x * scale,
          y: region.y + y * scale,
        })
      )
        continue;
      colors.push(new Uint8Array(buffer, (y * width + x) * 4, 3));
    }
  }
  return colors;
}

function getColorBin(color: Uint8Array): number {
  return color.reduce(
    (bin, value) => (bin << 8) | Math.floor(value / COLOR_TOLERANCE),
    0,
  );
}

/** Print is the darkest or the lightest third. Where two backgrounds meet, it can outnumber each. */
function omitExtremeColors(colors: readonly Uint8Array[]): Uint8Array[] {
  const omittedCount = Math.floor(colors.length / 3);
  return colors
    .map((color) => ({ color, brightness: getSum([...color]) }))
    .sort((first, second) => first.brightness - second.brightness)
    .slice(omittedCount, colors.length - omittedCount)
    .map(({ color }) => color);
}

/** Returns the dominant `#rrggbb` colour in a thin ring around `rect`. Print that crosses the ring does not tint it. */
export function getPaperColor(
  document: PdfDocument,
  pageIndex: number,
  rect: Rect,
): string {
  const raster = rasterizeRegion(
    document,
    pageIndex,
    inflateRect(rect, RING_WIDTH),
  );
  const colors = raster ? readRingColors(raster, rect) : [];
  const dominantColor = findMostFrequent(
    omitExtremeColors(colors),
    getColorBin,
  )?.item;
  if (!dominantColor) return WHITE;
  const paperColors = colors.filter((color) =>
    color.every(
      (value, channel) =>
        Math.abs(value - (dominantColor[channel] ?? 0)) <= COLOR_TOLERANCE,
    ),
  );
  return formatHexColor(
    Array.from(dominantColor, (_, channel) =>
      getMedian(paperColors.map((color) => color[channel] ?? 0)),
    ),
  );
}
