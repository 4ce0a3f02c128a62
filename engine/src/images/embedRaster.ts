import type { PdfObject, PdfRef } from "@libpdf/core";
import { deflateBytes } from "../bytes/deflateBytes";
import type { Raster } from "../messaging/Raster";
import { filterChannels } from "./filterChannels";
import { ALPHA_CHANNEL, hasTransparency } from "./hasTransparency";
import {
  createColorSpace,
  createFlateEntries,
  registerImageStream,
  type ObjectRegistry,
} from "./imageStreams";

/** Stores pixels losslessly as an image XObject, with a soft mask if they need one. */
export async function embedRaster(
  registry: ObjectRegistry,
  raster: Raster,
): Promise<PdfRef> {
  async function registerChannels(
    channels: readonly number[],
    extraEntries: Record<string, PdfObject> = {},
  ): Promise<PdfRef> {
    const entries = {
      ...createFlateEntries(raster.width, channels.length, 8),
      ColorSpace: createColorSpace(registry, channels.length),
      ...extraEntries,
    };
    const data = await deflateBytes(filterChannels(raster, channels));
    return registerImageStream(registry, raster, entries, data);
  }

  return registerChannels(
    [0, 1, 2],
    hasTransparency(raster)
      ? { SMask: await registerChannels([ALPHA_CHANNEL]) }
      : {},
  );
}
