import { buf as computeCrc } from "crc-32";
import { strToU8 } from "fflate";
import { concatBytes } from "../bytes/concatBytes";
import type { Raster } from "../messaging/Raster";
import { deflateBytes, filterChannels } from "./embedRaster";
import { ALPHA_CHANNEL, hasTransparency } from "./hasTransparency";

const SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 13, 10, 26, 10);
const BIT_DEPTH = 8;
const GRAY = { colorType: 0, channels: [0] };
const RGB = { colorType: 2, channels: [0, 1, 2] };
const RGBA = { colorType: 6, channels: [0, 1, 2, ALPHA_CHANNEL] };

function encodeUint32(value: number): Uint8Array {
  return Uint8Array.of(value >>> 24, value >>> 16, value >>> 8, value);
}

function createChunk(type: string, ...payload: Uint8Array[]): Uint8Array[] {
  const content = concatBytes([strToU8(type), ...payload]);
  return [
    encodeUint32(content.length - type.length),
    content,
    encodeUint32(computeCrc(content)),
  ];
}

function hasColor({ buffer }: Raster): boolean {
  const samples = new Uint8Array(buffer);
  for (let offset = 0; offset < samples.length; offset += 4) {
    const green = samples[offset + 1];
    if (samples[offset] !== green || samples[offset + 2] !== green) return true;
  }
  return false;
}

/** Unlike a canvas, this runs in a worker, takes any size and does not premultiply alpha. */
export async function encodePng(raster: Raster): Promise<Uint8Array> {
  const opaqueFormat = hasColor(raster) ? RGB : GRAY;
  const { colorType, channels } = hasTransparency(raster) ? RGBA : opaqueFormat;
  return concatBytes([
    SIGNATURE,
    ...createChunk(
      "IHDR",
      encodeUint32(raster.width),
      encodeUint32(raster.height),
      Uint8Array.of(BIT_DEPTH, colorType, 0, 0, 0),
    ),
    ...createChunk(
      "IDAT",
      await deflateBytes(filterChannels(raster, channels)),
    ),
    ...createChunk("IEND"),
  ]);
}
