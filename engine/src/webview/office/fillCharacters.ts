import { multiplyMatrices } from "@sheaf/common/geometry/matrix";
import { containsPoint, getRectCenter } from "@sheaf/common/geometry/rects";
import type { XlsxTextRunInfo } from "@silurus/ooxml/xlsx";
import type {
  DrawingItem,
  TextItem,
} from "../../operations/toPdf/office/Drawing";
import { getTextItemBounds, measureText } from "./textItems";
import { CELL_PADDING } from "./wrapRotatedText";

/** INVISIBLE SEPARATOR, which has no width. */
const FILL_MARKER = "\u2063";
const FORMAT_TOKEN = /"[^"]*"|\[[^\]]*\]|[\\_*]./g;

/** In a number format, `* ` fills the cell with spaces. The library prints one. */
export function markFills(styleSheet: Document): void {
  for (const format of styleSheet.querySelectorAll("numFmt[formatCode]")) {
    const code = format.getAttribute("formatCode") ?? "";
    format.setAttribute(
      "formatCode",
      code.replace(FORMAT_TOKEN, (token) =>
        token === "* " ? `"${FILL_MARKER}"` : token,
      ),
    );
  }
}

function movePart(item: TextItem, text: string, x: number): TextItem {
  const part = {
    ...item,
    text,
    width: measureText(text, item.cssFont),
    matrix: multiplyMatrices([1, 0, 0, 1, x, 0], item.matrix),
  };
  return { ...part, bounds: getTextItemBounds(part) };
}

/** `left` and `right` are the edges of the cell's content, in canvas pixels. */
function spreadText(item: TextItem, left: number, right: number): TextItem[] {
  const [prefix = "", ...suffixParts] = item.text.split(FILL_MARKER);
  const { x, w } = item.bounds;
  const [scale] = item.matrix;
  const leftGap = Math.max(x - left, 0) / scale;
  const rightGap = Math.max(right - x - w, 0) / scale;
  // The smaller gap is an indent, unless the text is centred.
  const prefixX = leftGap < rightGap - 1 ? 0 : -leftGap;
  const suffixShift = rightGap < leftGap - 1 ? 0 : rightGap;
  const suffixX = measureText(prefix, item.cssFont) + suffixShift;
  return [
    movePart(item, prefix, prefixX),
    movePart(item, suffixParts.join(""), suffixX),
  ].filter(({ text }) => text.trim());
}

/** Moves the text on each side of a marked fill to its cell's edge. `ratio` is canvas pixels per CSS pixel. */
export function expandFills(
  items: readonly DrawingItem[],
  cellTexts: readonly XlsxTextRunInfo[],
  ratio: number,
): DrawingItem[] {
  return items.flatMap((item): DrawingItem[] => {
    if (item.kind !== "text" || !item.text.includes(FILL_MARKER)) return [item];
    const { x, y } = getRectCenter(item.bounds);
    const center = { x: x / ratio, y: y / ratio };
    const cell = cellTexts.find(
      ({ text, x, y, width: w, height: h }) =>
        text === item.text && containsPoint({ x, y, w, h }, center),
    );
    const isRotated = item.matrix[1] !== 0;
    // A chart's label can have a cell's format too.
    if (!cell || isRotated)
      return [{ ...item, text: item.text.replaceAll(FILL_MARKER, "") }];
    return spreadText(
      item,
      (cell.x + CELL_PADDING) * ratio,
      (cell.x + cell.width - CELL_PADDING) * ratio,
    );
  });
}
