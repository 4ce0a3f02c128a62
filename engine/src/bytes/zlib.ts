import { MEGABYTE } from "@sheaf/common/limits";
import { inflateSync, zlibSync } from "fflate";

const ZLIB_HEADER_BYTES = 2;

// Without an output buffer, fflate spends a third of its time growing its own.
const scratchBuffer = new Uint8Array(MEGABYTE);

/** Accepts the missing and wrong checksums that PDF viewers accept. */
export function inflateBytes(bytes: Uint8Array): Uint8Array {
  const deflated = bytes.subarray(ZLIB_HEADER_BYTES);
  const inflated = inflateSync(deflated, { out: scratchBuffer });
  const isTruncated = inflated.length >= scratchBuffer.length;
  return isTruncated ? inflateSync(deflated) : inflated.slice();
}

/** For PDF syntax, which is so repetitive that a longer search gains little. */
export function deflateQuickly(bytes: Uint8Array): Uint8Array {
  return zlibSync(bytes, { level: 1, mem: 1 });
}
