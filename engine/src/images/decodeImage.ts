import { toOriginRect } from "@sheaf/common/geometry/createRect";
import type { Rect, Size } from "@sheaf/common/geometry/types";
import { MAX_CANVAS_PIXELS } from "@sheaf/common/limits";
import type { Raster } from "../messaging/Raster";
import type * as imageDecoderModule from "../webview/modules/imageDecoder";
import { createPageModuleClient } from "../worker/remoteClients";
import type { TaskContext } from "../worker/TaskContext";
import type { EncodedImage } from "./loadImage";

const callImageDecoder =
  createPageModuleClient<typeof imageDecoderModule>("imageDecoder");

interface DecodeOptions {
  /** In upright pixels. Defaults to the whole picture. */
  region?: Rect;
  /** The exact size of the result, instead of the limits below. */
  size?: Size;
  maxSidePixels?: number;
  /** Defaults to MAX_CANVAS_PIXELS, the largest Raster that encodeCanvasJpeg takes. */
  maxPixelCount?: number;
}

function getBoundedSize(
  { w, h }: Rect,
  {
    maxSidePixels = Infinity,
    maxPixelCount = MAX_CANVAS_PIXELS,
  }: DecodeOptions,
): Size {
  const areaScale = Math.sqrt(maxPixelCount / (w * h));
  const sideScale = Math.min(1, maxSidePixels / Math.max(w, h));
  const boundLength = (length: number): number =>
    Math.max(
      1,
      Math.min(Math.round(length * sideScale), Math.floor(length * areaScale)),
    );
  return { width: boundLength(w), height: boundLength(h) };
}

/** Decodes to upright 8-bit sRGB with alpha, reduced to fit the limits. */
export function decodeImage(
  image: EncodedImage,
  options: DecodeOptions,
  context: TaskContext,
): Promise<Raster> {
  const { region = toOriginRect(image) } = options;
  return callImageDecoder(
    "decodeRegion",
    { image, region, size: options.size ?? getBoundedSize(region, options) },
    context,
  );
}
