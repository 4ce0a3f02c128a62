import { getBounds } from "@sheaf/common/geometry/rects";
import { MONOSPACE_ADVANCE } from "@sheaf/common/text/textStyle";
import { getRowDistance, isSameRow } from "../readingOrder/PageLines";
import type { Span } from "./PageContent";
import { isUnspacedScript, startsInLowerCase, type Phrase } from "./phrases";
import { appendSpan } from "./spans";

const HYPHENATED_END = /(\p{L}+)[-‐]$/u;
const LOWER_CASE_START = /^\p{Ll}+/u;
const ATTACHED_END = /\S[-‐–—\u05be/]$/;
const VOCABULARY_WORD = /\p{L}+(-\p{L}+)?/gu;
/** Of the wrapped lines, compounds end at most this fraction, and hyphenation more. */
const MAX_COMPOUND_FRACTION = 0.05;
const MIN_SAMPLE_LINE_COUNT = 20;
/** In font sizes. */
const MIN_BLANK_LINE_PITCH = 1.9;

/** How a document spells. */
export interface Vocabulary {
  /** The words that it spells within a line, in lower case. */
  words: ReadonlySet<string>;
  /** Whether it may divide words at the end of a line, as browsers and word processors by default do not. */
  mayHyphenate: boolean;
}

export function collectVocabulary(lines: readonly Phrase[]): Vocabulary {
  const text = lines
    .map((line, index) => {
      const isCut = (other: Phrase | undefined): boolean =>
        other?.text.endsWith("-") ?? false;
      const start = isCut(lines[index - 1]) ? line.text.indexOf(" ") : 0;
      return line.text.slice(
        start,
        isCut(line) ? line.text.lastIndexOf(" ") + 1 : undefined,
      );
    })
    .join(" ");
  const words = new Set(text.toLowerCase().match(VOCABULARY_WORD));
  const cutWords = lines.slice(1).flatMap((line, index) => {
    const parts = findCutWord(lines[index]!, line);
    return parts ? [parts.join("")] : [];
  });
  const wrappedCount = lines.filter(startsInLowerCase).length;
  return {
    words,
    mayHyphenate:
      wrappedCount < MIN_SAMPLE_LINE_COUNT ||
      cutWords.length > MAX_COMPOUND_FRACTION * wrappedCount ||
      cutWords.some((word) => words.has(word)),
  };
}

/** Returns the parts before and after a hyphen at the end of `previous`, in lower case. */
function findCutWord(previous: Phrase, line: Phrase): [string, string] | null {
  const head = HYPHENATED_END.exec(previous.words.at(-1)?.text ?? "")?.[1];
  const tail = head && LOWER_CASE_START.exec(line.text)?.[0];
  return head && tail ? [head.toLowerCase(), tail] : null;
}

/** Tells "docu-ment" from "well-known" by how the document spells them elsewhere. */
function endsWithWrapHyphen(
  previous: Phrase,
  line: Phrase,
  { words, mayHyphenate }: Vocabulary,
): boolean {
  const parts = mayHyphenate && findCutWord(previous, line);
  if (!parts) return false;
  const isCompound =
    words.has(parts.join("-")) ||
    parts.every((part) => part.length > 3 && words.has(part));
  return words.has(parts.join("")) || !isCompound;
}

function getSeparator(previous: Phrase, line: Phrase): string {
  if (isSameRow(previous, line)) return "\t";
  const isAttached =
    ATTACHED_END.test(previous.text.slice(-2)) ||
    (isUnspacedScript(previous.text.slice(-1)) &&
      isUnspacedScript(line.text.charAt(0)));
  return isAttached ? "" : " ";
}

export function appendPhrase(
  spans: Span[],
  separator: string,
  { words }: Pick<Phrase, "words">,
): void {
  words.forEach((word, index) => {
    const space = word.followsSpace ? " " : "";
    appendSpan(spans, index === 0 ? separator : space, word);
  });
}

export function joinWords(phrase: Phrase): Span[] {
  const spans: Span[] = [];
  appendPhrase(spans, "", phrase);
  return spans;
}

/** Returns a paragraph as flowing text, with a tab for each wide gap in a line. */
export function joinLines(
  lines: readonly Phrase[],
  vocabulary: Vocabulary,
): Span[] {
  const spans: Span[] = [];
  lines.forEach((line, index) => {
    const [previous, lastSpan] = [lines[index - 1], spans.at(-1)];
    if (previous && lastSpan && endsWithWrapHyphen(previous, line, vocabulary))
      lastSpan.text = lastSpan.text.slice(0, -1);
    appendPhrase(spans, previous ? getSeparator(previous, line) : "", line);
  });
  return spans;
}

/** Returns a listing with its line breaks and indentation. */
export function joinCodeLines(lines: readonly Phrase[]): Span[] {
  const left = getBounds(lines).x;
  const spans: Span[] = [];
  lines.forEach((line, index) => {
    const previous = lines[index - 1] ?? line;
    const createPadding = (startX: number): string =>
      " ".repeat(
        Math.max(
          0,
          Math.round(
            (line.rect.x - startX) / (MONOSPACE_ADVANCE * line.fontSize),
          ),
        ),
      );
    const lineBreak =
      getRowDistance(previous, line) >= MIN_BLANK_LINE_PITCH ? "\n\n" : "\n";
    appendPhrase(
      spans,
      isSameRow(previous, line)
        ? createPadding(previous.rect.x + previous.rect.w) || " "
        : lineBreak + createPadding(left),
      line,
    );
  });
  return spans;
}
