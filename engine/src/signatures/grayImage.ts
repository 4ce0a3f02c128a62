import type { Size } from "@sheaf/common/geometry/types";
import type { Raster } from "../messaging/Raster";

const WHITE = 255;

/** One brightness per pixel, row by row. */
export interface GrayImage extends Size {
  values: Uint8Array;
}

type Kernel = (before: number, center: number, after: number) => number;

/** Returns the luma of `raster` on white, with `margin` copies of each edge around it. */
export function createGrayImage(raster: Raster, margin: number): GrayImage {
  const pixels = new Uint8Array(raster.buffer);
  const width = raster.width + 2 * margin;
  const height = raster.height + 2 * margin;
  const values = new Uint8Array(width * height);
  for (let y = 0; y < height; y++) {
    const row = Math.min(Math.max(y - margin, 0), raster.height - 1);
    for (let x = 0; x < width; x++) {
      const column = Math.min(Math.max(x - margin, 0), raster.width - 1);
      const offset = (row * raster.width + column) * 4;
      const luma =
        0.299 * pixels[offset]! +
        0.587 * pixels[offset + 1]! +
        0.114 * pixels[offset + 2]!;
      values[y * width + x] =
        WHITE - ((WHITE - luma) * pixels[offset + 3]!) / WHITE;
    }
  }
  return { width, height, values };
}

/** Applies `kernel` along rows and then columns, to pixels `distance` apart. */
function applyKernel(
  { width, height, values }: GrayImage,
  distance: number,
  kernel: Kernel,
): GrayImage {
  const rows = new Uint8Array(values.length);
  for (let start = 0; start < values.length; start += width) {
    for (let x = 0; x < width; x++) {
      rows[start + x] = kernel(
        values[start + Math.max(x - distance, 0)]!,
        values[start + x]!,
        values[start + Math.min(x + distance, width - 1)]!,
      );
    }
  }
  const columns = new Uint8Array(values.length);
  for (let y = 0; y < height; y++) {
    const above = Math.max(y - distance, 0) * width;
    const below = Math.min(y + distance, height - 1) * width;
    for (let x = 0; x < width; x++) {
      const index = y * width + x;
      columns[index] = kernel(rows[above + x]!, rows[index]!, rows[below + x]!);
    }
  }
  return { width, height, values: columns };
}

/** Each pass triples the window, so the cost is logarithmic in `radius`. */
function applyExtremum(
  image: GrayImage,
  radius: number,
  extremum: Kernel,
): GrayImage {
  let result = image;
  for (let reach = 0; reach < radius; reach = 3 * reach + 1) {
    const distance = Math.min(2 * reach + 1, radius - reach);
    result = applyKernel(result, distance, extremum);
  }
  return result;
}

export function blurImage(image: GrayImage): GrayImage {
  return applyKernel(
    image,
    1,
    (before, center, after) => (before + 2 * center + after + 2) >> 2,
  );
}

/** Morphological closing: removes dark features narrower than `2 * radius`, and keeps wider ones' edges. */
export function closeImage(image: GrayImage, radius: number): GrayImage {
  return applyExtremum(
    applyExtremum(image, radius, Math.max),
    radius,
    Math.min,
  );
}
