import type { Raster } from "../messaging/Raster";

export const ALPHA_CHANNEL = 3;
const OPAQUE = 255;

export function hasTransparency({ buffer }: Raster): boolean {
  const pixels = new Uint8Array(buffer);
  for (let offset = ALPHA_CHANNEL; offset < pixels.length; offset += 4)
    if (pixels[offset] !== OPAQUE) return true;
  return false;
}
