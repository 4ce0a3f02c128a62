import { concatBytes } from "../bytes/concatBytes";
import type { Raster } from "../messaging/Raster";
import { encodeMozjpeg } from "./encodeMozjpeg";
import {
  END_OF_IMAGE,
  HUFFMAN_FRAME_MARKERS,
  MARKER_PREFIX,
  QUANTIZATION_TABLE,
  readJpegSegments,
  START_OF_SCAN,
  type JpegSegment,
} from "./jpeg";

const CHANNELS = [0, 1, 2, 3];
const START_OF_IMAGE = 0xd8;
const HUFFMAN_TABLE = 0xc4;
/** A frame header's precision, height and width. */
const FRAME_SIZE_BYTES = 5;
const NO_SUBSAMPLING = 0x11;
const SCAN_COMPONENT_OFFSET = 5;

function extractChannel(raster: Raster, channel: number): Raster {
  const pixels = new Uint32Array(raster.buffer).map(
    (pixel) => ((pixel >>> (8 * channel)) & 0xff) * 0x010101,
  );
  return { ...raster, buffer: pixels.buffer };
}

function createFrameHeader({ marker, payload }: JpegSegment): Uint8Array {
  const fields = [
    ...payload.subarray(0, FRAME_SIZE_BYTES),
    CHANNELS.length,
    ...CHANNELS.flatMap((channel) => [channel + 1, NO_SUBSAMPLING, 0]),
  ];
  return Uint8Array.of(MARKER_PREFIX, marker, 0, fields.length + 2, ...fields);
}

/** Returns what a segment of one channel's grey JPEG contributes to the combined file. */
function convertSegment(segment: JpegSegment, channel: number): Uint8Array[] {
  const { marker, bytes } = segment;
  if (marker === START_OF_SCAN) bytes[SCAN_COMPONENT_OFFSET] = channel + 1;
  if (marker === START_OF_SCAN || marker === HUFFMAN_TABLE) return [bytes];
  if (channel > 0) return [];
  if (marker === QUANTIZATION_TABLE) return [bytes];
  return HUFFMAN_FRAME_MARKERS.includes(marker)
    ? [createFrameHeader(segment)]
    : [];
}

/**
 * Encodes all four channels with no colour transform. The encoder takes only
 * RGB, so each channel is encoded as grey and becomes its own scans of one file.
 */
export async function encodeCmykJpeg(
  raster: Raster,
  quality: number,
): Promise<Uint8Array> {
  const parts: Uint8Array[] = [Uint8Array.of(MARKER_PREFIX, START_OF_IMAGE)];
  for (const channel of CHANNELS) {
    const file = await encodeMozjpeg(extractChannel(raster, channel), {
      quality,
      isGray: true,
    });
    for (const segment of readJpegSegments(file))
      parts.push(...convertSegment(segment, channel));
  }
  return concatBytes([...parts, Uint8Array.of(MARKER_PREFIX, END_OF_IMAGE)]);
}
