import { createDataView, readAscii } from "../../bytes/binary";
import { readFontTables } from "../../text/fontTables";

/** Of numberOfHMetrics, in the hhea table. */
const METRIC_COUNT_OFFSET = 34;
const METRIC_BYTES = 4;
/** The ascender, descender and line gap, which a font states in two tables, and then the Windows ascent and descent. */
const LINE_METRICS = [
  { tag: "hhea", start: 4, end: 10 },
  { tag: "OS/2", start: 68, end: 78 },
];
const UNITS_PER_EM_OFFSET = 18;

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

/** Returns a copy of a TrueType font whose lines are as tall as those of `model`. */
export function copyLineMetrics(
  data: ArrayBuffer,
  model: ArrayBuffer,
): ArrayBuffer {
  const [font, modelFont] = [
    new Uint8Array(data.slice(0)),
    new Uint8Array(model),
  ];
  const scale =
    getTableView(font, "head").getUint16(UNITS_PER_EM_OFFSET) /
    getTableView(modelFont, "head").getUint16(UNITS_PER_EM_OFFSET);
  for (const { tag, start, end } of LINE_METRICS) {
    const [view, modelView] = [
      getTableView(font, tag),
      getTableView(modelFont, tag),
    ];
    for (
      let offset = start;
      offset < end;
      offset += Int16Array.BYTES_PER_ELEMENT
    )
      view.setInt16(offset, modelView.getInt16(offset) * scale);
  }
  return font.buffer;
}
