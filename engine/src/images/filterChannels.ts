import type { Raster } from "../messaging/Raster";

const PNG_FILTER_UP = 2;
const BITS_PER_CHANNEL = 8;

/** `differences` starts as zeros, so an unchanged pixel, which is most of a page, needs no write. */
function subtractRow(
  row: Int32Array,
  rowAbove: Int32Array,
  channels: readonly number[],
  differences: Uint8Array,
): void {
  for (let x = 0; x < row.length; x++) {
    const pixel = row[x]!;
    const pixelAbove = rowAbove[x]!;
    if (pixel === pixelAbove) continue;
    for (let index = 0; index < channels.length; index++) {
      const shift = channels[index]! * BITS_PER_CHANNEL;
      differences[x * channels.length + index] =
        (pixel >> shift) - (pixelAbove >> shift);
    }
  }
}

/** Extracts `channels` as rows of differences from the row above. */
export function filterChannels(
  { buffer, width, height }: Raster,
  channels: readonly number[],
): Uint8Array<ArrayBuffer> {
  const pixels = new Int32Array(buffer);
  const rowBytes = 1 + width * channels.length;
  const rows = new Uint8Array(rowBytes * height);
  let rowAbove: Int32Array = new Int32Array(width);
  for (let y = 0; y < height; y++) {
    const row = pixels.subarray(y * width, (y + 1) * width);
    rows[y * rowBytes] = PNG_FILTER_UP;
    subtractRow(row, rowAbove, channels, rows.subarray(y * rowBytes + 1));
    rowAbove = row;
  }
  return rows;
}
