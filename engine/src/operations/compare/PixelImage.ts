import type { Size } from "@sheaf/common/geometry/types";
import type { Raster } from "../../messaging/Raster";

const WHITE_PIXEL = 0xffffff;

export const CHANNEL_MAX = 255;

/** One integer per pixel, with red in the lowest byte. */
export interface PixelImage extends Size {
  pixels: Int32Array;
}

export function toPixelImage({ width, height, buffer }: Raster): PixelImage {
  return { width, height, pixels: new Int32Array(buffer) };
}

/** Everything outside the image is white. */
export function getPixel(
  { pixels, width }: PixelImage,
  x: number,
  y: number,
): number {
  const index = y * width + x;
  return x >= 0 && x < width && index >= 0 && index < pixels.length
    ? pixels[index]!
    : WHITE_PIXEL;
}
