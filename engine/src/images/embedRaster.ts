import type { PdfObject, PdfRef } from "@libpdf/core";
import type { Raster } from "../messaging/Raster";
import { ALPHA_CHANNEL, hasTransparency } from "./hasTransparency";
import {
  createColorSpace,
  createFlateEntries,
  registerImageStream,
  type ObjectRegistry,
} from "./imageStreams";

const PNG_FILTER_UP = 2;

/** Compresses with the web view's native zlib. */
export async function deflateBytes(
  bytes: Uint8Array<ArrayBuffer>,
): Promise<Uint8Array> {
  const { readable, writable } = new CompressionStream("deflate");
  const writer = writable.getWriter();
  const [compressed] = await Promise.all([
    new Response(readable).arrayBuffer(),
    writer.write(bytes),
    writer.close(),
  ]);
  return new Uint8Array(compressed);
}

/** Extracts `channels` as rows of differences from the row above. */
export function filterChannels(
  { buffer, width, height }: Raster,
  channels: readonly number[],
): Uint8Array<ArrayBuffer> {
  const channelCount = channels.length;
  const rowBytes = 1 + width * channelCount;
  const rows = new Uint8Array(rowBytes * height);
  let rowAbove = new Uint8Array(width * 4);
  for (let y = 0; y < height; y++) {
    const row = new Uint8Array(buffer, y * width * 4, width * 4);
    rows[y * rowBytes] = PNG_FILTER_UP;
    for (const [channelIndex, channel] of channels.entries()) {
      let target = y * rowBytes + 1 + channelIndex;
      for (let source = channel; source < row.length; source += 4) {
        rows[target] = row[source]! - rowAbove[source]!;
        target += channelCount;
      }
    }
    rowAbove = row;
  }
  return rows;
}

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
