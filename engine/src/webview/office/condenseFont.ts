import { createDataView, readAscii } from "../../bytes/binary";

const TABLE_COUNT_OFFSET = 4;
const HEADER_BYTES = 12;
const RECORD_BYTES = 16;
const RECORD_POSITION_OFFSET = 8;
/** Of numberOfHMetrics, in the hhea table. */
const METRIC_COUNT_OFFSET = 34;
const METRIC_BYTES = 4;

function findTablePosition(font: Uint8Array, tag: string): number {
  const view = createDataView(font);
  for (let index = 0; index < view.getUint16(TABLE_COUNT_OFFSET); index++) {
    const offset = HEADER_BYTES + index * RECORD_BYTES;
    if (readAscii(font, offset, tag.length) === tag)
      return view.getUint32(offset + RECORD_POSITION_OFFSET);
  }
  throw new Error(`font has no ${tag} table`);
}

/** Returns a copy of a TrueType font for measuring: its advances are scaled, and its outlines are not. */
export function condenseFont(
  data: ArrayBuffer,
  widthRatio: number,
): ArrayBuffer {
  const font = new Uint8Array(data.slice(0));
  const view = createDataView(font);
  const start = findTablePosition(font, "hmtx");
  const metricCount = view.getUint16(
    findTablePosition(font, "hhea") + METRIC_COUNT_OFFSET,
  );
  for (let index = 0; index < metricCount; index++) {
    const offset = start + index * METRIC_BYTES;
    view.setUint16(offset, Math.round(view.getUint16(offset) * widthRatio));
  }
  return font.buffer;
}
