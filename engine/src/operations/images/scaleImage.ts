import { ToolError } from "@sheaf/common/errors/ToolError";
import type { Size } from "@sheaf/common/geometry/types";
import {
  findEnlargementIssue,
  getResizedSize,
  scalePixelSize,
  type ResizeImageOptions,
} from "@sheaf/common/tools/images/scalingTools";
import { Pica, type ResizeBufferOptions } from "pica/pica_main";
import { decodeImage } from "../../images/decodeImage";
import type { EncodedImage } from "../../images/loadImage";
import { copyRows, getRows, listStrips } from "../../images/rasters";
import type { Raster } from "../../messaging/Raster";
import type { TaskContext } from "../../worker/TaskContext";
import type { ImageRequest } from "./bindImageTool";
import { decodeAtFullSize } from "./imageFiles";

/** A canvas needs less time and memory than the resampler, but WebKit's aliases below this scale. */
const MIN_CANVAS_SCALE = 0.5;
/** pica stores pixel offsets as signed 16-bit integers. */
const MAX_RESAMPLER_SIDE = 32_767;
const STRIP_HEIGHT = 256;
/** Covers the reach of the Lanczos and sharpening kernels, so that strips leave no seam. */
const OVERLAP_ROW_COUNT = 8;
const SHARPENING = { unsharpAmount: 60, unsharpThreshold: 1 };

const resampler = new Pica({ features: ["js", "wasm"] });

export async function resampleRaster(
  { width, height, buffer }: Raster,
  size: Size,
  sharpening?: Partial<ResizeBufferOptions>,
): Promise<Raster> {
  const dest = new Uint8Array(size.width * size.height * 4);
  await resampler.resizeBuffer({
    ...sharpening,
    filter: "lanczos3",
    src: new Uint8Array(buffer),
    width,
    height,
    dest,
    toWidth: size.width,
    toHeight: size.height,
  });
  return { ...size, buffer: dest.buffer };
}

/** The canvas does the first halving, so the resampler's heap holds a quarter of the pixels. */
export async function decodeAtScale(
  image: EncodedImage,
  scale: number,
  context: TaskContext,
): Promise<Raster> {
  const size = scalePixelSize(image, scale);
  const canvasSize = scalePixelSize(image, MIN_CANVAS_SCALE);
  if (scale >= MIN_CANVAS_SCALE || canvasSize.height > MAX_RESAMPLER_SIDE)
    return decodeImage(image, { size }, context);
  return resampleRaster(
    await decodeImage(image, { size: canvasSize }, context),
    size,
  );
}

/** Works in strips, since the resampler needs several times the size of its output. */
export async function upscaleRaster(
  raster: Raster,
  factor: number,
): Promise<Raster> {
  const size = scalePixelSize(raster, factor);
  const samples = new Uint8ClampedArray(size.width * size.height * 4);
  for (const strip of listStrips(raster.height, STRIP_HEIGHT)) {
    const top = Math.max(0, strip.top - OVERLAP_ROW_COUNT);
    const bottom = Math.min(raster.height, strip.bottom + OVERLAP_ROW_COUNT);
    const source = copyRows(raster, { top, bottom });
    const enlarged = await resampleRaster(
      source,
      scalePixelSize(source, factor),
      { ...SHARPENING, unsharpRadius: factor / 2 },
    );
    samples.set(
      getRows(enlarged, {
        top: (strip.top - top) * factor,
        bottom: (strip.bottom - top) * factor,
      }),
      strip.top * factor * size.width * 4,
    );
  }
  return { ...size, buffer: samples.buffer };
}

function assertCanEnlarge(source: Size, output: Size): void {
  const issue = findEnlargementIssue(source, output);
  if (issue) throw new ToolError(issue.code, issue.message, issue.details);
}

export async function upscaleImage({
  image,
  options: { factor },
  context,
}: ImageRequest<{ factor: number }>): Promise<Raster> {
  assertCanEnlarge(image, scalePixelSize(image, factor));
  return upscaleRaster(await decodeAtFullSize(image, context), factor);
}

export async function resizeImage({
  image,
  options,
  context,
}: ImageRequest<ResizeImageOptions>): Promise<Raster> {
  const size = getResizedSize(image, options);
  assertCanEnlarge(image, size);
  const scale = Math.min(size.width / image.width, size.height / image.height);
  if (scale >= MIN_CANVAS_SCALE || image.height > MAX_RESAMPLER_SIDE)
    return decodeImage(image, { size }, context);
  return resampleRaster(await decodeAtFullSize(image, context), size);
}
