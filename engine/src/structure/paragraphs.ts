import { groupConsecutive } from "@sheaf/common/groupConsecutive";
import { groupParagraphs } from "../speech/groupParagraphs";
import { getRowDistance, isSameRow } from "../speech/PageLines";
import { isNextInColumn } from "../speech/sortInReadingOrder";
import { parseListMarker } from "./listMarkers";
import { isUnspacedScript, type Phrase } from "./phrases";
import { isRightToLeft } from "./spans";

/** In font sizes. */
const MIN_FIRST_LINE_INDENT = 0.7;
const RAGGED_EDGE_WIDTH = 4;
const MAX_HEADING_PITCH = 1.5;
const MAX_CODE_PITCH = 3;
export const MIN_HEADING_SIZE_RATIO = 1.15;
const SENTENCE_END = /[.!?:;。]["'”’)\]\d]*$/;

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

function startsWithMarker({ words: [first, second] }: Phrase): boolean {
  return (
    first !== undefined &&
    second !== undefined &&
    parseListMarker(first.text) !== null
  );
}

/** Speech can run on across these breaks, but a document cannot. */
function isVisibleBreak(previous: Phrase, line: Phrase): boolean {
  if (isSameRow(previous, line)) return false;
  const endsSentence = SENTENCE_END.test(previous.text);
  if (
    isBold(previous) !== isBold(line) &&
    /^[\p{Lu}\d]/u.test(line.text) &&
    (isBold(line) ? endsSentence : !line.words[0]?.style.isBold)
  )
    return true;
  if (!isNextInColumn(previous, line)) return false;
  if (endsSentence && startsWithMarker(line)) return true;
  const isIndented =
    line.rect.x - previous.rect.x >= MIN_FIRST_LINE_INDENT * line.fontSize &&
    !startsWithMarker(previous) &&
    !isRightToLeft(line.text);
  const freeWidth =
    line.rect.w - previous.rect.w - (line.words[0]?.rect.w ?? 0);
  const isLoneWord =
    previous.words.length === 1 &&
    !isUnspacedScript(previous.text) &&
    !previous.text.endsWith("-");
  return (
    (endsSentence && isIndented) ||
    freeWidth > RAGGED_EDGE_WIDTH * line.fontSize ||
    (isLoneWord && line.words.length === 1)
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
      pitch <= MAX_CODE_PITCH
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
): Paragraph[] {
  const paragraphs = (groupParagraphs(lines) as Phrase[][]).flatMap(
    (paragraph) =>
      groupConsecutive(
        paragraph,
        (previous, line) => !isVisibleBreak(previous, line),
      ),
  );
  return groupConsecutive(paragraphs, (above, below) =>
    isOneBlock(above, below, bodyFontSize),
  ).map((group) => group.flat() as Paragraph);
}
