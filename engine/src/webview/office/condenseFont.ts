import { createDataView, readAscii } from "../../bytes/binary";
import { readFontTables } from "../../text/fontTables";

/** Of numberOfHMetrics, in the hhea table. */
const METRIC_COUNT_OFFSET = 34;
const METRIC_BYTES = 4;

function getTableView(font: Uint8Array, tag: string): DataView {
  const table = readFontTables(font).find(
    ({ record }) => readAscii(record, 0, tag.length) === tag,
  );
  if (!table) throw new Error(`font has no ${tag} table`);
  return createDataView(table.data);
}

/** Returns a copy of a TrueType font for measuring: its advances are scaled, and its outlines are not. */
export function condenseFont(
  data: ArrayBuffer,
  widthRatio: number,
): ArrayBuffer {
  const font = new Uint8Array(data.slice(0));
  const view = getTableView(font, "hmtx");
  const metricCount = getTableView(font, "hhea").getUint16(METRIC_COUNT_OFFSET);
  for (let index = 0; index < metricCount; index++) {
    const offset = index * METRIC_BYTES;
    view.setUint16(offset, Math.round(view.getUint16(offset) * widthRatio));
  }
  return font.buffer;
}
