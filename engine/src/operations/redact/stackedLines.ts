import { transposeRect } from "@sheaf/common/geometry/rects";
import type {
  PageText,
  TextLine,
  TextRange,
} from "@sheaf/common/text/PageText";
import { getLines } from "@sheaf/common/text/textBoxes";

/** The distance between the lines of one paragraph, in font sizes. */
const LINE_PITCH = { min: 0.6, max: 2.4 };

/** Returns `line` with a rectangle whose width runs along the baseline. */
export function alignLine(line: TextLine): TextLine {
  return line.angle % 180 === 90
    ? { ...line, rect: transposeRect(line.rect) }
    : line;
}

/** Returns whether two aligned lines are adjacent in one column. */
export function isStacked(
  { rect: first, fontSize }: TextLine,
  { rect: second }: TextLine,
): boolean {
  const pitch = Math.abs(second.y - first.y) / fontSize;
  return (
    pitch > LINE_PITCH.min &&
    pitch < LINE_PITCH.max &&
    first.x < second.x + second.w &&
    second.x < first.x + first.w
  );
}

/** Returns false for a range whose lines are separate table cells. */
export function hasStackedLines(pageText: PageText, range: TextRange): boolean {
  const lines = getLines(pageText, range).map(alignLine);
  return lines.slice(1).every((line, index) => isStacked(lines[index]!, line));
}
