import { BYTES_PER_PIXEL, type Raster } from "../../messaging/Raster";

const WHITE = 255;
const MIDTONE = { min: 32, max: 224 };
const BLOCK_SIDE = 32;
/** The edges of dense text make about a quarter of a block grey. */
const MIN_MIDTONE_FRACTION = 0.5;
/** About a square centimetre at 200 dpi. */
const MIN_HALFTONE_BLOCK_COUNT = 6;

/** Whether resampling a bilevel image has blended the dots of a photo or a shading into grey. */
export function hasHalftone({ buffer, width, height }: Raster): boolean {
  const samples = new Uint8Array(buffer);
  const columnCount = Math.ceil(width / BLOCK_SIDE);
  const midtoneCounts = new Uint16Array(
    columnCount * Math.ceil(height / BLOCK_SIDE),
  );
  for (let y = 0; y < height; y++) {
    const rowStart = Math.floor(y / BLOCK_SIDE) * columnCount;
    for (let x = 0; x < width; x++) {
      const sample = samples[(y * width + x) * BYTES_PER_PIXEL]!;
      if (sample > MIDTONE.min && sample < MIDTONE.max)
        midtoneCounts[rowStart + Math.floor(x / BLOCK_SIDE)]!++;
    }
  }
  const halftoneBlocks = midtoneCounts.filter(
    (count) => count > MIN_MIDTONE_FRACTION * BLOCK_SIDE ** 2,
  );
  return halftoneBlocks.length >= MIN_HALFTONE_BLOCK_COUNT;
}

/** Returns one byte per pixel, 1 for black, by Sierra Lite error diffusion. */
export function ditherRaster({ buffer, width, height }: Raster): Uint8Array {
  const samples = new Uint8Array(buffer);
  const bits = new Uint8Array(width * height);
  // Entries before `x` belong to the next row, and the rest to this one.
  const errors = new Float32Array(width);
  for (let index = 0; index < bits.length; index++) {
    const x = index % width;
    const value = samples[index * BYTES_PER_PIXEL]! + errors[x]!;
    const isBlack = value < WHITE / 2;
    const error = isBlack ? value : value - WHITE;
    bits[index] = Number(isBlack);
    errors[x] = error / 4;
    if (x > 0) errors[x - 1]! += error / 4;
    if (x < width - 1) errors[x + 1]! += error / 2;
  }
  return bits;
}
