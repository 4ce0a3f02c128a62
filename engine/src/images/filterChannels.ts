import { BYTES_PER_PIXEL, type Raster } from "../messaging/Raster";

const PNG_FILTER_UP = 2;

/** Extracts `channels` as rows of differences from the row above. */
export function filterChannels(
  { buffer, width, height }: Raster,
  channels: readonly number[],
): Uint8Array<ArrayBuffer> {
  const channelCount = channels.length;
  const rowBytes = 1 + width * channelCount;
  const rows = new Uint8Array(rowBytes * height);
  let rowAbove = new Uint8Array(width * BYTES_PER_PIXEL);
  for (let y = 0; y < height; y++) {
    const row = new Uint8Array(
      buffer,
      y * width * BYTES_PER_PIXEL,
      width * BYTES_PER_PIXEL,
    );
    rows[y * rowBytes] = PNG_FILTER_UP;
    for (const [channelIndex, channel] of channels.entries()) {
      let target = y * rowBytes + 1 + channelIndex;
      for (
        let source = channel;
        source < row.length;
        source += BYTES_PER_PIXEL
      ) {
        rows[target] = row[source]! - rowAbove[source]!;
        target += channelCount;
      }
    }
    rowAbove = row;
  }
  return rows;
}
