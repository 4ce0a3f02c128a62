import { strFromU8 } from "fflate";

export function readAscii(
  bytes: Uint8Array,
  offset: number,
  length: number,
): string {
  return strFromU8(bytes.subarray(offset, offset + length), true);
}

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}
