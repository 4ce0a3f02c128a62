import { createDataView, readAscii } from "../bytes/binary";
import { concatBytes } from "../bytes/concatBytes";
import { findChunkPayload, type ImageChunk } from "./png";

export const MAX_WEBP_SIDE_PIXELS = 16_383;
export const WEBP_QUALITY = 0.85;

const FILE_HEADER_BYTES = 12;
const CHUNK_HEADER_BYTES = 8;
/** The chunks that define pixels, transparency, colour and animation. */
const RENDERING_CHUNK_TYPE = /^(VP8[ LX]|ALPH|ICCP|ANIM|ANMF)$/;
/** The bits of VP8X's first byte that announce EXIF and XMP. */
const METADATA_FLAGS = 0b1100;
const EXIF_PREFIX = "Exif\0\0";

function readWebpChunks(bytes: Uint8Array): ImageChunk[] {
  const view = createDataView(bytes);
  const fileEnd = CHUNK_HEADER_BYTES + view.getUint32(4, true);
  if (fileEnd > bytes.length)
    throw new RangeError(`WEBP has ${bytes.length} bytes, expected ${fileEnd}`);
  const chunks: ImageChunk[] = [];
  for (let offset = FILE_HEADER_BYTES; offset < fileEnd;) {
    const payloadOffset = offset + CHUNK_HEADER_BYTES;
    const payloadEnd = payloadOffset + view.getUint32(offset + 4, true);
    const paddedEnd = payloadEnd + (payloadEnd % 2);
    chunks.push({
      type: readAscii(bytes, offset, 4),
      bytes: bytes.subarray(offset, paddedEnd),
      payload: bytes.subarray(payloadOffset, payloadEnd),
    });
    offset = paddedEnd;
  }
  return chunks;
}

export function findWebpExif(bytes: Uint8Array): Uint8Array | undefined {
  const exif = findChunkPayload(readWebpChunks(bytes), "EXIF");
  const hasPrefix =
    exif && readAscii(exif, 0, EXIF_PREFIX.length) === EXIF_PREFIX;
  return hasPrefix ? exif.subarray(EXIF_PREFIX.length) : exif;
}

export function stripWebpMetadata(bytes: Uint8Array): Uint8Array<ArrayBuffer> {
  const chunks = readWebpChunks(bytes).filter(({ type }) =>
    RENDERING_CHUNK_TYPE.test(type),
  );
  const stripped = concatBytes([
    bytes.subarray(0, FILE_HEADER_BYTES),
    ...chunks.map((chunk) => chunk.bytes),
  ]);
  const view = createDataView(stripped);
  view.setUint32(4, stripped.length - CHUNK_HEADER_BYTES, true);
  if (chunks[0]?.type === "VP8X") {
    const flagsOffset = FILE_HEADER_BYTES + CHUNK_HEADER_BYTES;
    view.setUint8(flagsOffset, view.getUint8(flagsOffset) & ~METADATA_FLAGS);
  }
  return stripped;
}

export function isOpaqueLossyWebp(bytes: Uint8Array): boolean {
  const types = readWebpChunks(bytes).map(({ type }) => type);
  return types.includes("VP8 ") && !types.includes("ALPH");
}

export function isAnimatedWebp(bytes: Uint8Array): boolean {
  return readWebpChunks(bytes).some(({ type }) => type === "ANIM");
}
