import { invertMatrix, type Matrix } from "@sheaf/common/geometry/matrix";
import type { Rect, Size } from "@sheaf/common/geometry/types";
import type { Raster } from "../messaging/Raster";

export const WHITE = 255;

/** One byte per pixel, row by row. */
export interface GrayImage extends Size {
  pixels: Uint8Array;
}

export function createWhiteImage({ width, height }: Size): GrayImage {
  return { width, height, pixels: new Uint8Array(width * height).fill(WHITE) };
}

/** Converts to luma, composited on white. */
export function toGrayImage({ width, height, buffer }: Raster): GrayImage {
  const source = new Uint32Array(buffer);
  const pixels = new Uint8Array(width * height);
  for (let index = 0; index < pixels.length; index++) {
    const abgr = source[index] ?? 0;
    const luma =
      (77 * (abgr & 255) +
        150 * ((abgr >> 8) & 255) +
        29 * ((abgr >> 16) & 255)) >>
      8;
    pixels[index] = WHITE - ((WHITE - luma) * (abgr >>> 24)) / 255;
  }
  return { width, height, pixels };
}

/** Calls `action` with the pixel offsets of each row of `rect`, clipped to the image. */
export function forEachRow(
  { width, height }: Size,
  rect: Rect,
  action: (start: number, end: number) => void,
): void {
  const left = Math.max(0, Math.floor(rect.x));
  const right = Math.min(width, Math.ceil(rect.x + rect.w));
  const bottom = Math.min(height, rect.y + rect.h);
  for (let y = Math.max(0, Math.floor(rect.y)); y < bottom && left < right; y++)
    action(y * width + left, y * width + right);
}

/** Resamples bilinearly. `matrix` maps the image's pixels to the result's. */
export function warpImage(
  image: GrayImage,
  matrix: Matrix,
  size: Size,
): GrayImage {
  const { width, height, pixels } = image;
  const [a, b, c, d, e, f] = invertMatrix(matrix);
  const result = createWhiteImage(size);
  for (let y = 0; y < size.height; y++) {
    for (let x = 0; x < size.width; x++) {
      const sourceX = a * (x + 0.5) + c * (y + 0.5) + e - 0.5;
      const sourceY = b * (x + 0.5) + d * (y + 0.5) + f - 0.5;
      if (sourceX < 0 || sourceX >= width - 1) continue;
      if (sourceY < 0 || sourceY >= height - 1) continue;
      const left = sourceX | 0;
      const top = sourceY | 0;
      const weight = sourceX - left;
      const index = top * width + left;
      const upper =
        (pixels[index] ?? 0) * (1 - weight) + (pixels[index + 1] ?? 0) * weight;
      const lower =
        (pixels[index + width] ?? 0) * (1 - weight) +
        (pixels[index + width + 1] ?? 0) * weight;
      result.pixels[y * size.width + x] =
        upper + (lower - upper) * (sourceY - top) + 0.5;
    }
  }
  return result;
}

/** Returns the part `region` of the image transformed by `matrix`, and the matrix into that part. */
export function extractRegion(
  image: GrayImage,
  [a, b, c, d]: Matrix,
  region: Rect,
): { image: GrayImage; matrix: Matrix } {
  const matrix: Matrix = [
    a,
    b,
    c,
    d,
    -Math.round(region.x),
    -Math.round(region.y),
  ];
  const size = { width: Math.ceil(region.w), height: Math.ceil(region.h) };
  const isIdentity =
    matrix.join() === "1,0,0,1,0,0" &&
    size.width === image.width &&
    size.height === image.height;
  return { image: isIdentity ? image : warpImage(image, matrix, size), matrix };
}
