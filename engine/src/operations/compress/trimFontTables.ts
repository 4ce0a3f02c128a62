import { createDataView, readAscii } from "../../bytes/binary";
import { concatBytes } from "../../bytes/concatBytes";
import {
  HEADER_BYTES,
  readFontTables,
  RECORD_BYTES,
  RECORD_OFFSETS,
  TABLE_COUNT_OFFSET,
} from "../../text/fontTables";

const SFNT_SIGNATURES = ["\0\x01\0\0", "true", "OTTO"];
/** A PDF places every glyph itself, so no reader uses layout tables or device metrics. */
const UNUSED_TAGS =
  "BASE DSIG GDEF GPOS GSUB JSTF LTSH PCLT VDMX hdmx kern".split(" ");
const TABLE_ALIGNMENT = 4;

function createHeader(font: Uint8Array, tableCount: number): Uint8Array {
  const header = font.slice(0, HEADER_BYTES);
  const entrySelector = Math.floor(Math.log2(tableCount));
  const searchRange = RECORD_BYTES * 2 ** entrySelector;
  const rangeShift = RECORD_BYTES * tableCount - searchRange;
  [tableCount, searchRange, entrySelector, rangeShift].forEach((value, index) =>
    createDataView(header).setUint16(TABLE_COUNT_OFFSET + 2 * index, value),
  );
  return header;
}

/** Returns a TrueType or OpenType font without its unused tables. Other data is returned as it is. */
export function trimFontTables(font: Uint8Array): Uint8Array {
  if (!SFNT_SIGNATURES.includes(readAscii(font, 0, 4))) return font;
  const tables = readFontTables(font).filter(
    ({ record }) => !UNUSED_TAGS.includes(readAscii(record, 0, 4)),
  );
  let position = HEADER_BYTES + tables.length * RECORD_BYTES;
  const bodies = tables.flatMap(({ record, data }) => {
    createDataView(record).setUint32(RECORD_OFFSETS.position, position);
    const padding = new Uint8Array(-data.length & (TABLE_ALIGNMENT - 1));
    position += data.length + padding.length;
    return [data, padding];
  });
  return concatBytes([
    createHeader(font, tables.length),
    ...tables.map(({ record }) => record),
    ...bodies,
  ]);
}
