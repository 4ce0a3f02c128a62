import type { ImageEncoding } from "@sheaf/common/images/imageTypes";
import { concatBytes } from "../../bytes/concatBytes";
import { encodeMozjpeg } from "../../images/encodeMozjpeg";
import { encodeIndexedPng } from "../../images/encodePng";
import { quantizeRaster } from "../../images/quantizeRaster";
import type { Raster } from "../../messaging/Raster";
import type { TaskContext } from "../../worker/TaskContext";
import { encodeWebp, type OutputFormat } from "./imageFiles";

const MAX_PALETTE_COLOR_COUNT = 256;
/** Above the size up to which MozJPEG is progressive, so that a sample is coded as its picture is. */
const SAMPLE_PIXEL_COUNT = 1_050_000;
/** The height of a JPEG or WEBP macroblock. */
const BAND_HEIGHT = 16;

export type SizeEstimator = (
  quality: number,
  context: TaskContext,
) => Promise<number>;

/** For PNG, `quality` sets the number of colours. */
export function compressRaster(
  raster: Raster,
  { format, quality }: ImageEncoding,
  context: TaskContext,
): Promise<Uint8Array> {
  switch (format) {
    case "jpg":
      return encodeMozjpeg(raster, { quality: Math.round(quality * 100) });
    case "png":
      return encodeIndexedPng(
        quantizeRaster(raster, Math.round(quality * MAX_PALETTE_COLOR_COUNT)),
      );
    case "webp":
      return encodeWebp(raster, context, quality);
  }
}

/** Returns evenly spaced bands of `raster`. A reduced copy would compress differently. */
function sampleBands(raster: Raster): Raster {
  const { width, height } = raster;
  const totalCount = Math.floor(height / BAND_HEIGHT);
  const sampledCount = Math.ceil(SAMPLE_PIXEL_COUNT / (width * BAND_HEIGHT));
  if (sampledCount >= totalCount) return raster;
  const bandBytes = width * BAND_HEIGHT * 4;
  const bands = Array.from({ length: sampledCount }, (_, index) => {
    const bandIndex = Math.floor(((index + 0.5) * totalCount) / sampledCount);
    return new Uint8Array(raster.buffer, bandIndex * bandBytes, bandBytes);
  });
  return {
    width,
    height: sampledCount * BAND_HEIGHT,
    buffer: concatBytes(bands).buffer,
  };
}

/** The estimator keeps only a sample of `raster`. */
export function createSizeEstimator(
  raster: Raster,
  format: OutputFormat,
): SizeEstimator {
  const sample = sampleBands(raster);
  const factor = raster.height / sample.height;
  return async (quality, context) =>
    factor *
    (await compressRaster(sample, { format, quality }, context)).length;
}
