import { groupConsecutive } from "@sheaf/common/collections/groupConsecutive";
import { getBounds } from "@sheaf/common/geometry/rects";
import { mayEndBlock } from "../readingOrder/finalPunctuation";
import { groupParagraphs } from "../readingOrder/groupParagraphs";
import {
  getRowDistance,
  isSameRow,
  isWrappedText,
} from "../readingOrder/PageLines";
import { isNextInColumn } from "../readingOrder/sortInReadingOrder";
import type { PageFrame } from "./DocumentModel";
import { getHorizontalGap, getLength } from "./intervals";
import { parseListMarker } from "./listMarkers";
import { measureFormat } from "./measureFormat";
import { isUnspacedScript, type Phrase } from "./phrases";
import { isRightToLeft } from "./spans";

/** In font sizes. */
const MIN_FIRST_LINE_INDENT = 0.7;
const RAGGED_EDGE_WIDTH = 4;
const MAX_HEADING_PITCH = 1.5;
const MAX_CODE_PITCH = 3;
export const MIN_HEADING_SIZE_RATIO = 1.15;
const MAX_UNWRAPPED_WIDTH_FRACTION = 0.85;
const CAPITAL_START = /^[\p{Lu}\d]/u;
const LEADER = /(\. ?){3}/;
const NUMBERED_CLAUSE = /^\d\d?(\.\d\d?)+\.? ["“]?\p{Lu}/u;
const FOOTNOTE_START = /^\d\d? ["“]?\p{Lu}/u;

export type Paragraph = [Phrase, ...Phrase[]];

export function isBold({ words }: Phrase): boolean {
  return words.every(({ style }) => style.isBold || style.script);
}

/** East Asian fonts declare a fixed pitch too. */
export function isCode({ words, text }: Phrase): boolean {
  return (
    words.every(({ style }) => style.isMonospace) && !isUnspacedScript(text)
  );
}

function startsWithMarker({ words: [first, second], text }: Phrase): boolean {
  return (
    first !== undefined &&
    second !== undefined &&
    (parseListMarker(first.text) !== null || NUMBERED_CLAUSE.test(text))
  );
}

function startsBold({ words }: Phrase): boolean {
  return words[0]?.style.isBold ?? false;
}

/** Whether a bold title ends, or a title or a run-in label starts. */
function isWeightChange(previous: Phrase, line: Phrase): boolean {
  if (!CAPITAL_START.test(line.text)) return false;
  return isBold(previous)
    ? !startsBold(line)
    : startsBold(line) && mayEndBlock(previous.text);
}

function isIndented(previous: Phrase, line: Phrase): boolean {
  return (
    line.rect.x - previous.rect.x >= MIN_FIRST_LINE_INDENT * line.fontSize &&
    !startsWithMarker(previous) &&
    !isRightToLeft(line.text)
  );
}

function endsBeforeMargin(
  previous: Phrase,
  line: Phrase,
  isInProse: boolean,
): boolean {
  const freeWidth =
    line.rect.w - previous.rect.w - (line.words[0]?.rect.w ?? 0);
  const areSingleWords =
    !isInProse &&
    previous.words.length + line.words.length === 2 &&
    !isUnspacedScript(previous.text) &&
    !previous.text.endsWith("-");
  return areSingleWords || freeWidth > RAGGED_EDGE_WIDTH * line.fontSize;
}

/** Speech can run on across these breaks, but a document cannot. */
function isVisibleBreak(
  previous: Phrase,
  line: Phrase,
  bodyFontSize: number,
  isInProse: boolean,
): boolean {
  if (isSameRow(previous, line)) return false;
  if (
    previous.pageIndex !== line.pageIndex &&
    line.fontSize >= MIN_HEADING_SIZE_RATIO * bodyFontSize &&
    CAPITAL_START.test(line.text)
  )
    return true;
  if (isWeightChange(previous, line) || (isCode(previous) && isCode(line)))
    return true;
  const opensParagraph =
    mayEndBlock(previous.text) &&
    (startsWithMarker(line) ||
      FOOTNOTE_START.test(line.text) ||
      isIndented(previous, line));
  return (
    isNextInColumn(previous, line) &&
    (opensParagraph || endsBeforeMargin(previous, line, isInProse))
  );
}

/** The lines of a form or an index end flush too, but after leaders. */
function isJustifiedProse(lines: readonly Phrase[], frame: PageFrame): boolean {
  return (
    !lines.some(({ text }) => LEADER.test(text)) &&
    measureFormat(lines, frame).alignment === "justify"
  );
}

/** The lines of an address or a poem start with capitals and stop well before the margin. */
function isSetLineByLine(lines: readonly Phrase[], frame: PageFrame): boolean {
  return (
    !frame.hasColumns &&
    getBounds(lines).w < MAX_UNWRAPPED_WIDTH_FRACTION * getLength(frame) &&
    lines.slice(1).every(({ text }) => CAPITAL_START.test(text)) &&
    !lines.some(startsWithMarker) &&
    !isJustifiedProse(lines, frame)
  );
}

/** Whether two paragraphs are the lines of one title or one listing. */
function isOneBlock(
  above: Paragraph,
  below: Paragraph,
  bodyFontSize: number,
): boolean {
  const [previous, line] = [above.at(-1) ?? above[0], below[0]];
  const pitch = getRowDistance(previous, line);
  if (above.every(isCode) && below.every(isCode))
    return (
      previous.pageIndex === line.pageIndex &&
      pitch > 0 &&
      pitch <= MAX_CODE_PITCH &&
      getHorizontalGap(previous.rect, line.rect) <=
        RAGGED_EDGE_WIDTH * line.fontSize
    );
  return (
    isNextInColumn(previous, line) &&
    pitch <= MAX_HEADING_PITCH &&
    line.fontSize === previous.fontSize &&
    line.fontSize >= MIN_HEADING_SIZE_RATIO * bodyFontSize &&
    isBold(line) === isBold(previous) &&
    !startsWithMarker(line)
  );
}

/** Groups lines that are in reading order. A paragraph runs on across columns and pages. */
export function findParagraphs(
  lines: readonly Phrase[],
  bodyFontSize: number,
  getFrame: (line: Phrase) => PageFrame,
): Paragraph[] {
  const paragraphs = (groupParagraphs(lines) as Paragraph[]).flatMap(
    (paragraph) => {
      if (isSetLineByLine(paragraph, getFrame(paragraph[0])))
        return groupConsecutive(paragraph, isSameRow);
      const isProse = isWrappedText(paragraph);
      return groupConsecutive(
        paragraph,
        (previous, line) =>
          !isVisibleBreak(previous, line, bodyFontSize, isProse),
      );
    },
  );
  // What looked like the rest of a paragraph, and was split off again, returns to its position.
  const indexes = new Map(lines.map((line, index) => [line, index]));
  paragraphs.sort(
    ([first], [second]) => indexes.get(first)! - indexes.get(second)!,
  );
  return groupConsecutive(paragraphs, (above, below) =>
    isOneBlock(above, below, bodyFontSize),
  ).map((group) => group.flat() as Paragraph);
}
