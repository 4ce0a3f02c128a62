import { isGrayscale } from "../../images/isGrayscale";
import { OPAQUE_WHITE, type Raster } from "../../messaging/Raster";

const MAX_GRAY_CHANNEL_SPREAD = 3;
const MID_GRAY = 128;
/** Moves the threshold towards the paper, so that thin strokes survive downsampling. */
const INK_BIAS = 16;

export function isBlank({ buffer }: Raster): boolean {
  return new Uint32Array(buffer).every((pixel) => pixel === OPAQUE_WHITE);
}

export function isGray(raster: Raster): boolean {
  return isGrayscale(raster, MAX_GRAY_CHANNEL_SPREAD);
}

/** Returns one byte per pixel: 1 for black. The ink is whichever colour is rarer. */
export function binarizeRaster({ buffer }: Raster): Uint8Array {
  const samples = new Uint8Array(buffer);
  const bits = new Uint8Array(samples.length / 4);
  let total = 0;
  for (let index = 0; index < bits.length; index++)
    total += samples[4 * index]!;
  const isPaperWhite = total > MID_GRAY * bits.length;
  const threshold = MID_GRAY + (isPaperWhite ? INK_BIAS : -INK_BIAS);
  for (let index = 0; index < bits.length; index++)
    bits[index] = samples[4 * index]! < threshold ? 1 : 0;
  return bits;
}
