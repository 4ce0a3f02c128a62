import type { RotateImageOptions } from "@sheaf/common/tools/images/framingTools";
import type { Raster } from "../../messaging/Raster";

/** A quarter turn reads down columns. This many of their rows stay in the CPU cache. */
const BAND_WIDTH = 128;

export function rotateRaster(
  raster: Raster,
  { degrees, flipsHorizontally, flipsVertically }: RotateImageOptions,
): Raster {
  let { width, height } = raster;
  // How far the source index moves per output column and row.
  let [columnStep, rowStep] = [1, width];
  for (let angle = 0; angle < degrees; angle += 90) {
    [width, height] = [height, width];
    [columnStep, rowStep] = [-rowStep, columnStep];
  }
  if (flipsHorizontally) columnStep = -columnStep;
  if (flipsVertically) rowStep = -rowStep;
  const origin =
    Math.max(0, -columnStep) * (width - 1) +
    Math.max(0, -rowStep) * (height - 1);

  const source = new Uint32Array(raster.buffer);
  const pixels = new Uint32Array(source.length);
  for (let left = 0; left < width; left += BAND_WIDTH) {
    const right = Math.min(width, left + BAND_WIDTH);
    for (let y = 0; y < height; y++) {
      for (let x = left; x < right; x++)
        pixels[y * width + x] = source[origin + x * columnStep + y * rowStep]!;
    }
  }
  return { width, height, buffer: pixels.buffer };
}
