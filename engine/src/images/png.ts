import { createDataView, readAscii } from "../bytes/binary";
import { concatBytes } from "../bytes/concatBytes";

const SIGNATURE_BYTES = 8;
/** Length, type and CRC. */
const CHUNK_OVERHEAD_BYTES = 12;
/** The chunks that define pixels, transparency, colour, density and animation. */
const RENDERING_CHUNK_TYPE =
  /^(IHDR|PLTE|IDAT|IEND|tRNS|iCCP|sRGB|gAMA|cHRM|cICP|sBIT|pHYs|acTL|fcTL|fdAT)$/;

/** 1 / 2.2, in the units of a gAMA chunk. */
const SRGB_GAMMA = 45_455;
const GAMMA_TOLERANCE = 1000;

export interface ImageChunk {
  type: string;
  /** The whole chunk, with its header. */
  bytes: Uint8Array;
  payload: Uint8Array;
}

/** Returns the chunks up to IEND. Throws a RangeError if the file is truncated. */
export function readPngChunks(bytes: Uint8Array): ImageChunk[] {
  const view = createDataView(bytes);
  const chunks: ImageChunk[] = [];
  let offset = SIGNATURE_BYTES;
  while (chunks.at(-1)?.type !== "IEND") {
    const endOffset = offset + view.getUint32(offset) + CHUNK_OVERHEAD_BYTES;
    chunks.push({
      type: readAscii(bytes, offset + 4, 4),
      bytes: bytes.subarray(offset, endOffset),
      payload: bytes.subarray(offset + 8, endOffset - 4),
    });
    offset = endOffset;
  }
  return chunks;
}

export function findChunkPayload(
  chunks: readonly ImageChunk[],
  chunkType: string,
): Uint8Array | undefined {
  return chunks.find(({ type }) => type === chunkType)?.payload;
}

/** Whether the samples are not sRGB, and no ICC profile describes them. */
export function needsColorConversion(chunks: readonly ImageChunk[]): boolean {
  if (findChunkPayload(chunks, "iCCP") ?? findChunkPayload(chunks, "sRGB"))
    return false;
  if (findChunkPayload(chunks, "cICP")) return true;
  const gamma = findChunkPayload(chunks, "gAMA");
  return (
    gamma?.length === 4 &&
    Math.abs(createDataView(gamma).getUint32(0) - SRGB_GAMMA) > GAMMA_TOLERANCE
  );
}

export function findPngExif(bytes: Uint8Array): Uint8Array | undefined {
  return findChunkPayload(readPngChunks(bytes), "eXIf");
}

export function stripPngMetadata(bytes: Uint8Array): Uint8Array<ArrayBuffer> {
  return concatBytes([
    bytes.subarray(0, SIGNATURE_BYTES),
    ...readPngChunks(bytes)
      .filter(({ type }) => RENDERING_CHUNK_TYPE.test(type))
      .map((chunk) => chunk.bytes),
  ]);
}

export function isAnimatedPng(bytes: Uint8Array): boolean {
  return readPngChunks(bytes).some(({ type }) => type === "acTL");
}
