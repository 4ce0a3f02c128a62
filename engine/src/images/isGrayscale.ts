import { BYTES_PER_PIXEL, type Raster } from "../messaging/Raster";

/** Whether red and blue are within `tolerance` of green in every pixel. */
export function isGrayscale({ buffer }: Raster, tolerance: number): boolean {
  const samples = new Uint8Array(buffer);
  for (let offset = 0; offset < samples.length; offset += BYTES_PER_PIXEL) {
    const green = samples[offset + 1]!;
    if (
      Math.abs(samples[offset]! - green) > tolerance ||
      Math.abs(samples[offset + 2]! - green) > tolerance
    )
      return false;
  }
  return true;
}
