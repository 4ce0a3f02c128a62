import { groupConsecutive } from "@sheaf/common/collections/groupConsecutive";
import { getMedian } from "@sheaf/common/math/getMedian";
import { mayEndBlock, mayEndParagraph } from "./finalPunctuation";
import {
  getRowDistance,
  isProseWidth,
  isSameRow,
  isWrappedText,
  type Line,
} from "./PageLines";
import { isNextInColumn } from "./sortInReadingOrder";

const LOWER_CASE_START = /^\p{Ll}/u;
const LIST_MARKER =
  /^([•◦▪‣∙●■\ue000-\uf8ff]|([-–*]|\(?(\d{1,2}|[a-z])[.)]|\(([A-Z]|[ivx]{2,4})\))\s)/u;
const ADDRESS_OR_LABEL = /^[!-~]+( [!-~]+)?$/;

/** A larger distance between two lines, relative to their column's, separates paragraphs. */
const MAX_PITCH_RATIO = 1.35;
const MAX_SIZE_DIFFERENCE = 0.06;
/** The line sizes of an OCR layer are estimates. */
const MAX_ESTIMATED_SIZE_DIFFERENCE = 0.25;
/** A first-line indent and the ragged edge of a column, in font sizes. */
const WIDTH_TOLERANCE = 2.5;
const EDGE_TOLERANCE = 0.2;
const MAX_WORD_LENGTH = 12;
const MAX_CAPTION_LINE_COUNT = 2;
/** Footnotes, captions and the labels of a figure can interrupt a paragraph. */
const MAX_INTERRUPTION_COUNT = 60;

type Paragraph = [Line, ...Line[]];

function getSizeDifference(first: Line, second: Line): number {
  return Math.abs(first.fontSize / second.fontSize - 1);
}

/** Whether the next line's first word would not have fitted on `line`. */
function isFull(line: Line, previous: Line, next: Line): boolean {
  const [nextWord = ""] = next.text.split(" ", 1);
  const wordWidth =
    (next.rect.w * Math.min(nextWord.length, MAX_WORD_LENGTH)) /
    next.text.length;
  const isAlignedWithNext =
    next !== line && Math.abs(next.rect.x - line.rect.x) < line.fontSize / 2;
  const hangingIndent = isAlignedWithNext
    ? Math.max(0, line.rect.x - previous.rect.x)
    : 0;
  const columnWidth = Math.max(previous.rect.w - hangingIndent, next.rect.w);
  return (
    line.rect.w + wordWidth + WIDTH_TOLERANCE * line.fontSize >= columnWidth
  );
}

/** Returns the lines that end only because their column does. */
function findWrappedLines(lines: readonly Line[]): Set<Line> {
  const wrappedLines = groupConsecutive(lines, isNextInColumn).flatMap(
    (column) => {
      const pitches = column.map((line, index) =>
        getRowDistance(line, column[index + 1] ?? line),
      );
      const maxPitch = MAX_PITCH_RATIO * getMedian(pitches);
      const right = getMedian(column.map(({ rect }) => rect.x + rect.w));
      const isProseColumn = isWrappedText(column);
      return column.filter((line, index) => {
        const next = column[index + 1] ?? line;
        const precedesFootnote = next.fontSize < line.fontSize;
        const endsParagraph =
          getRowDistance(line, next) > maxPitch && !precedesFootnote;
        const isProseLine =
          isProseWidth(line) && !ADDRESS_OR_LABEL.test(line.text);
        const isFlush =
          Math.abs(line.rect.x + line.rect.w - right) <=
          EDGE_TOLERANCE * line.fontSize;
        const mayWrap =
          isProseLine ||
          (isProseColumn &&
            (isFlush || (next !== line && !mayEndParagraph(line.text))));
        return (
          !endsParagraph &&
          mayWrap &&
          isFull(line, column[index - 1] ?? line, next)
        );
      });
    },
  );
  return new Set(wrappedLines);
}

/** Whether the dash that starts `line` is punctuation in a sentence, not a list marker. */
function startsWithParenthesisDash(previous: Line, line: Line): boolean {
  return (
    line.text.startsWith("– ") &&
    LOWER_CASE_START.test(previous.text) &&
    !mayEndBlock(previous.text) &&
    Math.abs(line.rect.x - previous.rect.x) <= EDGE_TOLERANCE * line.fontSize
  );
}

function continuesParagraph(
  previous: Line,
  line: Line,
  isWrapped: boolean,
): boolean {
  if (isSameRow(previous, line)) return true;
  if (!isNextInColumn(previous, line)) return false;
  if (LIST_MARKER.test(line.text))
    return isWrapped && startsWithParenthesisDash(previous, line);
  const sizeDifference = getSizeDifference(previous, line);
  return LOWER_CASE_START.test(line.text) && !mayEndParagraph(previous.text)
    ? sizeDifference <= MAX_ESTIMATED_SIZE_DIFFERENCE
    : isWrapped && sizeDifference <= MAX_SIZE_DIFFERENCE;
}

/** Whether a paragraph starts in a later column or on the next page. */
function isPastBreak(lastLine: Line, [line]: Paragraph): boolean {
  if (LIST_MARKER.test(line.text)) return false;
  return line.pageIndex === lastLine.pageIndex
    ? getRowDistance(lastLine, line) < 0
    : line.pageIndex === lastLine.pageIndex + 1;
}

/** Returns the index of the paragraph in which the sentence of `lastLine` goes on, or -1. */
function findContinuation(
  lastLine: Line,
  isOnlyLine: boolean,
  following: readonly Paragraph[],
): number {
  const candidates = following
    .slice(0, MAX_INTERRUPTION_COUNT)
    .filter(
      ([line]) => getSizeDifference(lastLine, line) <= MAX_SIZE_DIFFERENCE,
    );
  const nextBody = candidates.find(
    (paragraph) =>
      LOWER_CASE_START.test(paragraph[0].text) ||
      paragraph.length > MAX_CAPTION_LINE_COUNT,
  );
  if (
    nextBody &&
    LOWER_CASE_START.test(nextBody[0].text) &&
    isPastBreak(lastLine, nextBody)
  )
    return following.indexOf(nextBody);
  const [next] = candidates;
  // A single line with other text after it is a title, which needs no full stop.
  if (isOnlyLine && next !== following[0]) return -1;
  return next && isPastBreak(lastLine, next) && isProseWidth(next[0])
    ? following.indexOf(next)
    : -1;
}

/** Groups lines that are in reading order. A paragraph runs on across columns and pages. */
export function groupParagraphs(lines: readonly Line[]): Line[][] {
  const wrappedLines = findWrappedLines(lines);
  const remaining = groupConsecutive(lines, (previous, line) =>
    continuesParagraph(previous, line, wrappedLines.has(previous)),
  );
  const paragraphs: Line[][] = [];
  while (remaining.length > 0) {
    const lastLine = paragraphs.at(-1)?.at(-1);
    const isOpen =
      lastLine && wrappedLines.has(lastLine) && !mayEndParagraph(lastLine.text);
    const index = isOpen
      ? findContinuation(lastLine, paragraphs.at(-1)?.length === 1, remaining)
      : -1;
    if (index < 0) paragraphs.push([]);
    paragraphs.at(-1)?.push(...remaining.splice(Math.max(0, index), 1).flat());
  }
  return paragraphs;
}
