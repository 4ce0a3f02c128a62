import { normalizeAngle } from "@sheaf/common/geometry/angles";
import { getRotationMatrix } from "@sheaf/common/geometry/createMatrix";
import { toOriginRect } from "@sheaf/common/geometry/createRect";
import { transformRect } from "@sheaf/common/geometry/matrix";
import { getRectCenter } from "@sheaf/common/geometry/rects";
import type { Rect, Size } from "@sheaf/common/geometry/types";
import { getSum } from "@sheaf/common/math/getSum";
import type { PageText, TextLine } from "@sheaf/common/text/PageText";

const MAX_ANGLE_DIFFERENCE = 10;
/** A line of running text is at least this wide, in font sizes. */
const MIN_PROSE_WIDTH = 10;
const MIN_WRAPPED_LINE_COUNT = 3;
/** A lower-case letter that is no list marker. */
const CONTINUED_SENTENCE = /^\p{Ll}(?![.)])/u;

/** A line whose `rect` is turned so that its text is upright. */
export interface Line extends TextLine {
  pageIndex: number;
}

export interface PageLines {
  /** The page, turned like its lines. */
  bounds: Rect;
  lines: Line[];
  isScanned: boolean;
}

/** Returns the median of a line property, weighted by the number of characters. */
export function getTypicalValue(
  lines: readonly TextLine[],
  key: "angle" | "fontSize",
): number {
  const halfCount = getSum(lines.map(({ text }) => text.length)) / 2;
  const sortedLines = [...lines].sort(
    (first, second) => first[key] - second[key],
  );
  let characterCount = 0;
  for (const line of sortedLines) {
    characterCount += line.text.length;
    if (characterCount > halfCount) return line[key];
  }
  return 0;
}

/** Keeps the lines in the page's main direction, which excludes watermarks and margin stamps. */
export function toPageLines(
  pageIndex: number,
  { lines }: PageText,
  pageSize: Size,
): Omit<PageLines, "isScanned"> {
  const angle = getTypicalValue(lines, "angle");
  const matrix = getRotationMatrix(-angle, { x: 0, y: 0 });
  const hasMainAngle = (line: TextLine): boolean =>
    Math.abs(normalizeAngle(line.angle - angle)) <= MAX_ANGLE_DIFFERENCE;
  return {
    bounds: transformRect(toOriginRect(pageSize), matrix),
    lines: lines.filter(hasMainAngle).map((line) => ({
      ...line,
      pageIndex,
      rect: transformRect(line.rect, matrix),
    })),
  };
}

/** Returns how far `second` lies below `first`, in font sizes. */
export function getRowDistance(first: Line, second: Line): number {
  return (
    (getRectCenter(second.rect).y - getRectCenter(first.rect).y) /
    Math.max(first.fontSize, second.fontSize)
  );
}

export function isSameRow(first: Line, second: Line): boolean {
  return (
    first.pageIndex === second.pageIndex &&
    Math.abs(getRowDistance(first, second)) < 0.5
  );
}

export function hasHorizontalOverlap(first: Rect, second: Rect): boolean {
  return first.x < second.x + second.w && second.x < first.x + first.w;
}

export function isProseWidth({ rect, fontSize }: Line): boolean {
  return rect.w >= MIN_PROSE_WIDTH * fontSize;
}

/** Whether most of `lines` start inside a sentence, which identifies prose however narrow its column is. */
export function isWrappedText(lines: readonly Line[]): boolean {
  const continuedLines = lines.filter(({ text }) =>
    CONTINUED_SENTENCE.test(text),
  );
  const phraseCount = continuedLines.filter(({ text }) =>
    / \S*\p{L}/u.test(text),
  ).length;
  return (
    continuedLines.length >= lines.length / 2 &&
    phraseCount >= Math.max(MIN_WRAPPED_LINE_COUNT, lines.length / 4)
  );
}
