import { groupConsecutive } from "@sheaf/common/collections/groupConsecutive";
import { multiplyMatrices } from "@sheaf/common/geometry/matrix";
import {
  containsPoint,
  getRectCenter,
  getUnionRect,
} from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import type {
  DrawingItem,
  TextItem,
} from "../../operations/toPdf/office/Drawing";
import { getTextItemBounds, measureText } from "./textItems";

/** In font sizes. */
const LINE_HEIGHT = 1.15;
const MIDDLE_TO_BASELINE = 0.35;
/** In CSS pixels. */
export const CELL_PADDING = 3;
const MIN_SHRINK = 0.6;
const SHRINK_STEP = 0.05;

function isQuarterTurned(item: DrawingItem): item is TextItem {
  return item.kind === "text" && Math.abs(item.matrix[0]) < 0.01;
}

function wrapLines(text: string, cssFont: string, maxWidth: number): string[] {
  return text
    .trim()
    .split("\n")
    .flatMap((paragraph) => {
      const lines: string[] = [];
      for (const word of paragraph.trim().split(/ +/)) {
        const extended = `${lines.at(-1)} ${word}`;
        if (lines.length > 0 && measureText(extended, cssFont) <= maxWidth)
          lines.splice(-1, 1, extended);
        else lines.push(word);
      }
      return lines;
    });
}

function layoutCell(text: string, template: TextItem, cell: Rect): TextItem[] {
  const { cssFont, style, matrix } = template;
  const [, b, c] = matrix;
  const length = cell.h / Math.abs(b) - 2 * CELL_PADDING;
  const maxLineCount = cell.w / Math.abs(c) / (LINE_HEIGHT * style.fontSize);
  let shrink = 1;
  let lines = wrapLines(text, cssFont, length);
  while (lines.length * shrink > maxLineCount && shrink > MIN_SHRINK) {
    shrink -= SHRINK_STEP;
    lines = wrapLines(text, cssFont, length / shrink);
  }

  const center = getRectCenter(cell);
  return lines.map((line, lineIndex) => {
    const lineOffset = (lineIndex - (lines.length - 1) / 2) * LINE_HEIGHT;
    const baseline =
      (lineOffset + MIDDLE_TO_BASELINE) * style.fontSize * shrink;
    const item = {
      ...template,
      text: line,
      width: measureText(line, cssFont),
      matrix: multiplyMatrices(
        [shrink, 0, 0, shrink, -length / 2, baseline],
        [0, b, c, 0, center.x, center.y],
      ),
    };
    return { ...item, bounds: getTextItemBounds(item) };
  });
}

/** The renderer draws a rotated cell as one centred line, whose ends the cell cuts off. Excel wraps it. */
export function wrapRotatedText(items: readonly DrawingItem[]): DrawingItem[] {
  return groupConsecutive(
    items,
    (previous, item) =>
      isQuarterTurned(previous) &&
      isQuarterTurned(item) &&
      previous.clip === item.clip,
  ).flatMap((group) => {
    const [first] = group;
    if (!isQuarterTurned(first) || !first.clip) return group;
    const cell = first.clip.bounds;
    const line = getUnionRect(group.map(({ bounds }) => bounds));
    const text = group
      .filter(isQuarterTurned)
      .map((run) => run.text)
      .join("");
    // The labels of a chart share one clip too, but are not a line through its centre.
    const isCellText =
      line.w < 2 * first.bounds.w && containsPoint(line, getRectCenter(cell));
    return isCellText && (line.h > cell.h || text.includes("\n"))
      ? layoutCell(text, first, cell)
      : group;
  });
}
