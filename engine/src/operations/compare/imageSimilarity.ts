import { mapVersions, type Versions } from "@sheaf/common/compare/Comparison";
import type { Point } from "@sheaf/common/geometry/types";
import type { PdfDocument } from "../../pdf/PdfDocument";
import { rasterizePage } from "../../pdf/rasterizePage";
import { CHANNEL_MAX, toPixelImage, type PixelImage } from "./PixelImage";

const SIGNATURE_SIDE = 48;
const SIGNATURE_RASTER = { pixelsPerPoint: 1, maxPixelCount: 60_000 };
/** Any two pages of text correlate, so only a near-perfect correlation counts. */
const CORRELATION_EXPONENT = 8;
/** How far a sheet can be displaced on a scanner, as a fraction of its size. */
const MAX_SHIFT_FRACTION = 0.03;

/** Returns the mean brightness of each cell of a grid, centred and scaled to unit length. */
function sampleGrid(
  { width, height, pixels }: PixelImage,
  columnCount: number,
  rowCount: number,
): Float64Array {
  const sums = new Float64Array(columnCount * rowCount);
  const counts = new Float64Array(sums.length);
  for (let y = 0; y < height; y++) {
    const rowStart = Math.floor((y * rowCount) / height) * columnCount;
    for (let x = 0; x < width; x++) {
      const cell = rowStart + Math.floor((x * columnCount) / width);
      sums[cell]! += pixels[y * width + x]! & CHANNEL_MAX;
      counts[cell]!++;
    }
  }
  const levels = sums.map((sum, cell) => sum / (counts[cell] || 1));
  const mean = levels.reduce((sum, level) => sum + level) / levels.length;
  const norm = Math.sqrt(
    levels.reduce((sum, level) => sum + (level - mean) ** 2, 0),
  );
  return levels.map((level) => (level - mean) / (norm || 1));
}

function correlateSamples(
  { original, revised }: Versions<Float64Array>,
  shift: number,
): number {
  let sum = 0;
  const end = Math.min(original.length, revised.length - shift);
  for (let index = Math.max(0, -shift); index < end; index++)
    sum += original[index]! * revised[index + shift]!;
  return sum;
}

function findBestShift(profiles: Versions<Float64Array>): number {
  const maxShift = Math.round(profiles.original.length * MAX_SHIFT_FRACTION);
  let best = { shift: 0, correlation: correlateSamples(profiles, 0) };
  for (let shift = -maxShift; shift <= maxShift; shift++) {
    const correlation = correlateSamples(profiles, shift);
    if (correlation > best.correlation) best = { shift, correlation };
  }
  return best.shift;
}

/** Returns how far the revised scan lies from the original, from their row and column profiles. */
export function estimateShift(images: Versions<PixelImage>): Point {
  return {
    x: findBestShift(
      mapVersions((version) =>
        sampleGrid(images[version], images[version].width, 1),
      ),
    ),
    y: findBestShift(
      mapVersions((version) =>
        sampleGrid(images[version], 1, images[version].height),
      ),
    ),
  };
}

export function readImageSignature(
  document: PdfDocument,
  pageIndex: number,
): Float64Array {
  return sampleGrid(
    toPixelImage(rasterizePage(document, pageIndex, SIGNATURE_RASTER)),
    SIGNATURE_SIDE,
    SIGNATURE_SIDE,
  );
}

/** Returns a similarity from 0 to 1. */
export function compareSignatures(signatures: Versions<Float64Array>): number {
  return Math.max(0, correlateSamples(signatures, 0)) ** CORRELATION_EXPONENT;
}
