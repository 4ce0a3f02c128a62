import type { Size } from "@sheaf/common/geometry/types";
import { concatBytes } from "../bytes/concatBytes";
import { toUint32Bytes } from "../bytes/toUint32Bytes";
import { ArithmeticEncoder } from "./ArithmeticEncoder";

const PAGE_INFORMATION_SEGMENT = 48;
const GENERIC_REGION_SEGMENT = 38;
const CONTEXT_COUNT = 2 ** 16;
/** The standard positions of template 0's four adaptive pixels, which decoders optimize for. */
const ADAPTIVE_PIXEL_OFFSETS = [3, -1, -3, -1, 2, -2, -2, -2];

function createSegment(
  segmentNumber: number,
  type: number,
  data: Uint8Array,
): Uint8Array {
  const [referredSegmentCount, pageNumber] = [0, 1];
  const header = [
    ...toUint32Bytes(segmentNumber),
    type,
    referredSegmentCount,
    pageNumber,
    ...toUint32Bytes(data.length),
  ];
  return concatBytes([Uint8Array.from(header), data]);
}

/** Predicts each pixel from 5 pixels two rows up, 7 one row up and 4 to its left. */
function encodePixels(bits: Uint8Array, { width, height }: Size): Uint8Array {
  const encoder = new ArithmeticEncoder(CONTEXT_COUNT);
  const createRow = (): Uint8Array => new Uint8Array(width + 3);
  let [farRow, nearRow, row] = [createRow(), createRow(), createRow()];
  for (let y = 0; y < height; y++) {
    [farRow, nearRow, row] = [nearRow, row, farRow];
    row.set(bits.subarray(y * width, (y + 1) * width));
    let far = (farRow[0]! << 1) | farRow[1]!;
    let near = (nearRow[0]! << 2) | (nearRow[1]! << 1) | nearRow[2]!;
    let left = 0;
    for (let x = 0; x < width; x++) {
      far = ((far << 1) | farRow[x + 2]!) & 0b11111;
      near = ((near << 1) | nearRow[x + 3]!) & 0b1111111;
      encoder.encodeBit((far << 11) | (near << 4) | left, row[x]!);
      left = ((left << 1) | row[x]!) & 0b1111;
    }
  }
  return encoder.finish();
}

/**
 * Encodes `bits`, one byte per pixel with 1 for black, for the JBIG2Decode
 * filter. A generic region is lossless: unlike symbol coding, it never swaps characters.
 */
export function encodeJbig2(bits: Uint8Array, size: Size): Uint8Array {
  // The two zeros are the page's unknown resolution, or the region's origin.
  const extent = [size.width, size.height, 0, 0].flatMap((value) => [
    ...toUint32Bytes(value),
  ]);
  const [pageFlags, striping] = [0, [0, 0]];
  const [combinationOperator, templateFlags] = [0, 0];
  const regionHeader = [
    ...extent,
    combinationOperator,
    templateFlags,
    ...ADAPTIVE_PIXEL_OFFSETS,
  ];
  return concatBytes([
    createSegment(
      0,
      PAGE_INFORMATION_SEGMENT,
      Uint8Array.from([...extent, pageFlags, ...striping]),
    ),
    createSegment(
      1,
      GENERIC_REGION_SEGMENT,
      concatBytes([Uint8Array.from(regionHeader), encodePixels(bits, size)]),
    ),
  ]);
}
