import { transposeRect } from "@sheaf/common/geometry/rects";
import type {
  PageText,
  TextLine,
  TextRange,
} from "@sheaf/common/text/PageText";
import { getLines, getWords } from "@sheaf/common/text/textBoxes";

/** The distance between the lines of one paragraph, in font sizes. */
const LINE_PITCH = { min: 0.6, max: 2.4 };

/** Returns `line` with a rectangle whose width runs along the baseline. */
export function alignLine(line: TextLine): TextLine {
  return line.angle % 180 === 90
    ? { ...line, rect: transposeRect(line.rect) }
    : line;
}

function isAdjacent(first: TextLine, second: TextLine): boolean {
  const pitch = Math.abs(second.rect.y - first.rect.y) / first.fontSize;
  return pitch > LINE_PITCH.min && pitch < LINE_PITCH.max;
}

function isInSameColumn(
  { rect: first }: TextLine,
  { rect: second }: TextLine,
): boolean {
  return first.x < second.x + second.w && second.x < first.x + first.w;
}

/** Returns whether two aligned lines follow each other in one column. */
export function isStacked(first: TextLine, second: TextLine): boolean {
  return isAdjacent(first, second) && isInSameColumn(first, second);
}

/** Returns false for a range whose lines are separate table cells. */
export function hasStackedLines(pageText: PageText, range: TextRange): boolean {
  const lines = getLines(pageText, range);
  // A line can include a neighboring cell at another height.
  const alignWord = (line: TextLine, index: number): TextLine =>
    alignLine({ ...line, ...getWords(pageText, line).at(index) });
  return lines.slice(1).every((line, index) => {
    const previous = lines[index]!;
    return (
      isAdjacent(alignWord(previous, -1), alignWord(line, 0)) &&
      isInSameColumn(alignLine(previous), alignLine(line))
    );
  });
}
