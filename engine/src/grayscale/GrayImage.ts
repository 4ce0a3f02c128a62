import type { Rect, Size } from "@sheaf/common/geometry/types";
import { clamp } from "@sheaf/common/math/clamp";
import type { Raster } from "../messaging/Raster";

export const WHITE_LEVEL = 255;

/** One byte per pixel, row by row. */
export interface GrayImage extends Size {
  pixels: Uint8Array;
}

export function createWhiteImage({ width, height }: Size): GrayImage {
  return {
    width,
    height,
    pixels: new Uint8Array(width * height).fill(WHITE_LEVEL),
  };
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
    pixels[index] = WHITE_LEVEL - ((WHITE_LEVEL - luma) * (abgr >>> 24)) / 255;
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

/** Returns `image` with `margin` copies of each edge around it. */
export function padImage(image: GrayImage, margin: number): GrayImage {
  const width = image.width + 2 * margin;
  const height = image.height + 2 * margin;
  const pixels = new Uint8Array(width * height);
  for (let y = 0; y < height; y++) {
    const row = clamp(y - margin, 0, image.height - 1);
    for (let x = 0; x < width; x++) {
      const column = clamp(x - margin, 0, image.width - 1);
      pixels[y * width + x] = image.pixels[row * image.width + column]!;
    }
  }
  return { width, height, pixels };
}
