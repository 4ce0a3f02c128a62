import type { Size } from "@sheaf/common/geometry/types";
import { buf as computeCrc } from "crc-32";
import { strToU8 } from "fflate";
import { concatBytes } from "../bytes/concatBytes";
import { deflateBytes } from "../bytes/deflateBytes";
import { toUint32Bytes } from "../bytes/toUint32Bytes";
import type { Raster } from "../messaging/Raster";
import { filterChannels } from "./filterChannels";
import { ALPHA_CHANNEL, hasTransparency } from "./hasTransparency";
import { isGrayscale } from "./isGrayscale";
import type { IndexedImage } from "./quantizeRaster";

const SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 13, 10, 26, 10);
const BIT_DEPTH = 8;
const INDEXED_COLOR_TYPE = 3;
const GRAY = { colorType: 0, channels: [0] };
const RGB = { colorType: 2, channels: [0, 1, 2] };
const RGBA = { colorType: 6, channels: [0, 1, 2, ALPHA_CHANNEL] };

function createChunk(type: string, ...payload: Uint8Array[]): Uint8Array[] {
  const content = concatBytes([strToU8(type), ...payload]);
  return [
    toUint32Bytes(content.length - type.length),
    content,
    toUint32Bytes(computeCrc(content)),
  ];
}

async function writePng(
  { width, height }: Size,
  colorType: number,
  filteredRows: Uint8Array<ArrayBuffer>,
  paletteChunks: Uint8Array[] = [],
): Promise<Uint8Array> {
  return concatBytes([
    SIGNATURE,
    ...createChunk(
      "IHDR",
      toUint32Bytes(width),
      toUint32Bytes(height),
      Uint8Array.of(BIT_DEPTH, colorType, 0, 0, 0),
    ),
    ...paletteChunks,
    ...createChunk("IDAT", await deflateBytes(filteredRows)),
    ...createChunk("IEND"),
  ]);
}

/** Unlike a canvas, this runs in a worker, takes any size and does not premultiply alpha. */
export function encodePng(raster: Raster): Promise<Uint8Array> {
  const opaqueFormat = isGrayscale(raster, 0) ? GRAY : RGB;
  const { colorType, channels } = hasTransparency(raster) ? RGBA : opaqueFormat;
  return writePng(raster, colorType, filterChannels(raster, channels));
}

export function encodeIndexedPng(image: IndexedImage): Promise<Uint8Array> {
  const { width, height, indexes, palette } = image;
  // Each row starts with filter type 0, since differences of indexes do not compress.
  const rows = new Uint8Array((width + 1) * height);
  for (let y = 0; y < height; y++)
    rows.set(indexes.subarray(y * width, (y + 1) * width), y * (width + 1) + 1);
  const colors = palette.flatMap((color) => color.slice(0, ALPHA_CHANNEL));
  const alphas = palette.flatMap((color) => color.slice(ALPHA_CHANNEL));
  return writePng(image, INDEXED_COLOR_TYPE, rows, [
    ...createChunk("PLTE", Uint8Array.from(colors)),
    ...createChunk("tRNS", Uint8Array.from(alphas)),
  ]);
}
