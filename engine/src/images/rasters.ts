import type { Raster } from "../messaging/Raster";
import { ALPHA_CHANNEL } from "./hasTransparency";

/** The rows from `top` up to, but without, `bottom`. */
interface Strip {
  top: number;
  bottom: number;
}

export function listStrips(height: number, stripHeight: number): Strip[] {
  return Array.from(
    { length: Math.ceil(height / stripHeight) },
    (_, index) => ({
      top: index * stripHeight,
      bottom: Math.min(height, (index + 1) * stripHeight),
    }),
  );
}

/** Returns a view of a strip's samples. */
export function getRows(
  { width, buffer }: Raster,
  { top, bottom }: Strip,
): Uint8ClampedArray<ArrayBuffer> {
  return new Uint8ClampedArray(
    buffer,
    top * width * 4,
    (bottom - top) * width * 4,
  );
}

export function copyRows(raster: Raster, strip: Strip): Raster {
  const { buffer } = getRows(raster, strip).slice();
  return { width: raster.width, height: strip.bottom - strip.top, buffer };
}

/** By the weights of ITU-R BT.601, which JPEG uses. */
export function getLuma(red: number, green: number, blue: number): number {
  return 0.299 * red + 0.587 * green + 0.114 * blue;
}

/** Composites `raster` on white, in place. */
export function flattenOnWhite(raster: Raster): Raster {
  const samples = new Uint8ClampedArray(raster.buffer);
  for (let offset = 0; offset < samples.length; offset += 4) {
    const alpha = samples[offset + ALPHA_CHANNEL]!;
    if (alpha === 255) continue;
    for (let index = offset; index < offset + ALPHA_CHANNEL; index++)
      samples[index] = 255 - ((255 - samples[index]!) * alpha) / 255;
    samples[offset + ALPHA_CHANNEL] = 255;
  }
  return raster;
}
