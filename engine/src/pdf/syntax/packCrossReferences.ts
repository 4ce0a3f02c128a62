import { getSum } from "@sheaf/common/math/getSum";
import { ENTRY_TYPES, type CrossReference } from "./crossReferences";

/** The /W entry: the bytes of a row's type, location and generation. */
export const CROSS_REFERENCE_WIDTHS = [1, 4, 2];
const ROW_BYTES = getSum(CROSS_REFERENCE_WIDTHS);

export const FREE_ENTRY: CrossReference = [ENTRY_TYPES.free, 0, 0xffff];

/** Returns the uncompressed data of a cross-reference stream. */
export function packCrossReferences(
  entries: readonly CrossReference[],
): Uint8Array {
  const view = new DataView(new ArrayBuffer(entries.length * ROW_BYTES));
  entries.forEach(([type, location, generation], index) => {
    const offset = index * ROW_BYTES;
    view.setUint8(offset, type);
    view.setUint32(offset + 1, location);
    view.setUint16(offset + 5, generation);
  });
  return new Uint8Array(view.buffer);
}
