import { createDataView } from "../bytes/binary";

export const HEADER_BYTES = 12;
export const RECORD_BYTES = 16;
export const TABLE_COUNT_OFFSET = 4;
export const RECORD_OFFSETS = { position: 8, length: 12 };

export interface FontTable {
  record: Uint8Array;
  /** A view of the font. */
  data: Uint8Array;
}

export function readFontTables(font: Uint8Array): FontTable[] {
  const view = createDataView(font);
  const length = view.getUint16(TABLE_COUNT_OFFSET);
  return Array.from({ length }, (_, index) => {
    const offset = HEADER_BYTES + index * RECORD_BYTES;
    const start = view.getUint32(offset + RECORD_OFFSETS.position);
    const end = start + view.getUint32(offset + RECORD_OFFSETS.length);
    return {
      record: font.slice(offset, offset + RECORD_BYTES),
      data: font.subarray(start, end),
    };
  });
}
