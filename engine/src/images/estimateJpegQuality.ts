import { getSum } from "@sheaf/common/math/getSum";
import { QUANTIZATION_TABLE, readJpegSegments } from "./jpeg";

/** The sum of the standard luminance table, which libjpeg uses at quality 50. */
const STANDARD_TABLE_SUM = 3688;
const TABLE_LENGTH = 64;

/** Returns the libjpeg quality, from 0 to 100, that quantizes as coarsely as the file's first table. */
export function estimateJpegQuality(bytes: Uint8Array): number {
  const segment = readJpegSegments(bytes).find(
    ({ marker }) => marker === QUANTIZATION_TABLE,
  );
  const table = segment?.payload.subarray(1, 1 + TABLE_LENGTH) ?? [];
  const scale = getSum([...table]) / STANDARD_TABLE_SUM;
  return Math.round(scale <= 1 ? 100 - 50 * scale : 50 / scale);
}
