import { ALPHA_CHANNEL } from "../../../images/hasTransparency";
import { getLuma } from "../../../images/rasters";
import type { Raster } from "../../../messaging/Raster";

/** The width of the blur as a fraction of the longer side: 3 pixels in a preview. */
const KERNEL_FRACTION = 1 / 360;
const MAX_SHARPENING_GAIN = 2;

function readLumaPlane(samples: Uint8ClampedArray): Uint8Array {
  const plane = new Uint8Array(samples.length / 4);
  for (let index = 0; index < plane.length; index++)
    plane[index] =
      getLuma(
        samples[4 * index]!,
        samples[4 * index + 1]!,
        samples[4 * index + 2]!,
      ) + 0.5;
  return plane;
}

/**
 * An unsharp mask on luma, in place. `amount` is from -1, which blurs, to 1.
 * Running sums make its time independent of the radius, and weighting them by
 * alpha keeps transparent pixels from causing a halo.
 */
export function sharpenRaster(
  { width, height, buffer }: Raster,
  amount: number,
): void {
  const gain = amount > 0 ? amount * MAX_SHARPENING_GAIN : amount;
  const radius = Math.max(
    1,
    Math.floor((Math.max(width, height) * KERNEL_FRACTION) / 2),
  );
  const samples = new Uint8ClampedArray(buffer);
  const lumas = readLumaPlane(samples);
  const columnLumas = new Int32Array(width);
  const columnAlphas = new Int32Array(width);

  function accumulateRow(y: number, sign: number): void {
    if (y < 0 || y >= height) return;
    for (let x = 0, index = y * width; x < width; x++, index++) {
      const alpha = samples[4 * index + ALPHA_CHANNEL]!;
      columnLumas[x]! += sign * alpha * lumas[index]!;
      columnAlphas[x]! += sign * alpha;
    }
  }

  function sharpenRow(y: number): void {
    let lumaSum = 0;
    let alphaSum = 0;
    for (let x = -radius; x < width; x++) {
      if (x + radius < width) {
        lumaSum += columnLumas[x + radius]!;
        alphaSum += columnAlphas[x + radius]!;
      }
      if (x > radius) {
        lumaSum -= columnLumas[x - radius - 1]!;
        alphaSum -= columnAlphas[x - radius - 1]!;
      }
      if (x < 0 || alphaSum === 0) continue;
      const index = y * width + x;
      const change = gain * (lumas[index]! - lumaSum / alphaSum);
      samples[4 * index]! += change;
      samples[4 * index + 1]! += change;
      samples[4 * index + 2]! += change;
    }
  }

  for (let y = -radius; y < height; y++) {
    accumulateRow(y + radius, 1);
    accumulateRow(y - radius - 1, -1);
    if (y >= 0) sharpenRow(y);
  }
}
