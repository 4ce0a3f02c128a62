import { createDataView, readAscii } from "../bytes/binary";
import { concatBytes } from "../bytes/concatBytes";
import { concatFileViews } from "../worker/fileParts";
import { findSamsungTrailer } from "./findSamsungTrailer";
import type { ExifOrientation } from "./orientation";

export const MARKER_PREFIX = 0xff;
export const START_OF_SCAN = 0xda;
export const END_OF_IMAGE = 0xd9;
export const QUANTIZATION_TABLE = 0xdb;
const FIRST_APPLICATION_MARKER = 0xe0;
const EXIF_MARKER = 0xe1;
/** Baseline, extended and progressive Huffman coding: what DCTDecode reads. */
export const HUFFMAN_FRAME_MARKERS = [0xc0, 0xc1, 0xc2];

const JFIF_SIGNATURE = "JFIF\0";
const EXIF_SIGNATURE = "Exif\0";
const ICC_SIGNATURE = "ICC_PROFILE\0";
const ADOBE_SIGNATURE = "Adobe";
/** The application segments that change how samples are interpreted. */
const COLOR_SIGNATURES = [
  JFIF_SIGNATURE,
  ICC_SIGNATURE,
  ADOBE_SIGNATURE,
] as const;
/** A comment or another application's segment can start with the same text. */
const SIGNATURE_MARKERS = {
  [JFIF_SIGNATURE]: FIRST_APPLICATION_MARKER,
  [EXIF_SIGNATURE]: EXIF_MARKER,
  [ICC_SIGNATURE]: 0xe2,
  [ADOBE_SIGNATURE]: 0xee,
};
/** In a JFIF payload: the thumbnail's width and height, then its pixels. */
const JFIF_THUMBNAIL_OFFSET = 12;

export interface JpegSegment {
  marker: number;
  /** From the marker on. A scan includes its entropy-coded data. */
  bytes: Uint8Array;
  payload: Uint8Array;
}

interface JpegColorInfo {
  componentCount: number;
  /** Adobe's encoders store CMYK samples inverted. */
  isInverted: boolean;
  iccProfile: Uint8Array;
}

/** Skips fill bytes, stuffed zeros and restart markers. Returns null if there is no other marker. */
function findNextMarker(bytes: Uint8Array, startOffset: number): number | null {
  let offset = bytes.indexOf(MARKER_PREFIX, startOffset);
  while (offset !== -1) {
    const code = bytes[offset + 1] ?? 0;
    const isRestart = code >= 0xd0 && code <= 0xd7;
    if (code !== 0 && code !== MARKER_PREFIX && !isRestart) return offset;
    offset = bytes.indexOf(MARKER_PREFIX, offset + 1);
  }
  return null;
}

/** Returns the segments between the SOI marker and the first EOI marker. Throws a RangeError if the file is truncated. */
export function readJpegSegments(bytes: Uint8Array): JpegSegment[] {
  const view = createDataView(bytes);
  const segments: JpegSegment[] = [];
  // In a Samsung panorama, the trailer follows the scan without an EOI marker.
  const trailerOffset = findSamsungTrailer(bytes);
  const imageBytes = bytes.subarray(0, trailerOffset ?? bytes.length);

  function findSegmentEnd(startOffset: number): number {
    const endOffset = findNextMarker(imageBytes, startOffset) ?? trailerOffset;
    if (endOffset === null)
      throw new RangeError("JPEG data ends before its EOI marker");
    return endOffset;
  }

  let offset = findSegmentEnd(2);
  while (offset !== trailerOffset && bytes[offset + 1] !== END_OF_IMAGE) {
    const marker = view.getUint8(offset + 1);
    const payloadEnd = offset + 2 + view.getUint16(offset + 2);
    const nextOffset = findSegmentEnd(payloadEnd);
    segments.push({
      marker,
      bytes: bytes.subarray(
        offset,
        marker === START_OF_SCAN ? nextOffset : payloadEnd,
      ),
      payload: bytes.subarray(offset + 4, payloadEnd),
    });
    offset = nextOffset;
  }
  return segments;
}

function hasSignature(
  segment: JpegSegment,
  signature: keyof typeof SIGNATURE_MARKERS,
): boolean {
  return (
    segment.marker === SIGNATURE_MARKERS[signature] &&
    readAscii(segment.payload, 0, signature.length) === signature
  );
}

export function findJpegExif(bytes: Uint8Array): Uint8Array | undefined {
  return readJpegSegments(bytes)
    .find((segment) => hasSignature(segment, EXIF_SIGNATURE))
    ?.payload.subarray(EXIF_SIGNATURE.length + 1);
}

function stripJfifThumbnail(segment: JpegSegment): Uint8Array {
  const { marker, payload, bytes } = segment;
  const emptyLength = JFIF_THUMBNAIL_OFFSET + 2;
  if (!hasSignature(segment, JFIF_SIGNATURE) || payload.length <= emptyLength)
    return bytes;
  const header = payload.subarray(0, JFIF_THUMBNAIL_OFFSET);
  return Uint8Array.of(
    MARKER_PREFIX,
    marker,
    0,
    emptyLength + 2,
    ...header,
    0,
    0,
  );
}

/**
 * Drops EXIF, XMP, IPTC, comments and thumbnails without re-encoding. Data after EOI
 * is dropped too: phones append previews and videos that carry their own location.
 */
export function stripJpegMetadata(
  bytes: Uint8Array,
  { keepsProfile = true } = {},
): Uint8Array<ArrayBuffer> {
  const signatures = COLOR_SIGNATURES.filter(
    (signature) => keepsProfile || signature !== ICC_SIGNATURE,
  );
  const keptSegments = readJpegSegments(bytes).filter(
    (segment) =>
      segment.marker < FIRST_APPLICATION_MARKER ||
      signatures.some((signature) => hasSignature(segment, signature)),
  );
  return concatFileViews([
    bytes.subarray(0, 2),
    ...keptSegments.map(stripJfifThumbnail),
    Uint8Array.of(MARKER_PREFIX, END_OF_IMAGE),
  ]);
}

/** Adds an EXIF segment with only an orientation to a JPEG that has no such segment. */
export function insertJpegOrientation(
  bytes: Uint8Array,
  orientation: ExifOrientation,
): Uint8Array {
  const tiffHeader = [0x4d, 0x4d, 0, 42, 0, 0, 0, 8];
  const entryCount = [0, 1];
  // Tag 0x0112, of type SHORT and count 1.
  const entry = [0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0];
  const nextDirectoryOffset = [0, 0, 0, 0];
  const payload = [
    ...new TextEncoder().encode(`${EXIF_SIGNATURE}\0`),
    ...tiffHeader,
    ...entryCount,
    ...entry,
    ...nextDirectoryOffset,
  ];
  // A JFIF segment must stay the first.
  const offset =
    bytes[3] === FIRST_APPLICATION_MARKER
      ? 4 + createDataView(bytes).getUint16(4)
      : 2;
  return concatBytes([
    bytes.subarray(0, offset),
    Uint8Array.of(
      MARKER_PREFIX,
      EXIF_MARKER,
      0,
      payload.length + 2,
      ...payload,
    ),
    bytes.subarray(offset),
  ]);
}

/** Returns null for a JPEG that PDF readers cannot decode. */
export function readJpegColorInfo(bytes: Uint8Array): JpegColorInfo | null {
  const segments = readJpegSegments(bytes);
  const frame = segments.find(({ marker }) =>
    HUFFMAN_FRAME_MARKERS.includes(marker),
  );
  const bitsPerSample = frame?.payload[0];
  const componentCount = frame?.payload[5];
  if (bitsPerSample !== 8 || !componentCount) return null;
  return {
    componentCount,
    isInverted:
      componentCount === 4 &&
      segments.some((segment) => hasSignature(segment, ADOBE_SIGNATURE)),
    iccProfile: concatBytes(
      segments
        .filter((segment) => hasSignature(segment, ICC_SIGNATURE))
        .map(({ payload }) => payload.subarray(ICC_SIGNATURE.length + 2)),
    ),
  };
}
