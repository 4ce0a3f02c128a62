import type {
  PageText,
  TextLine,
  TextRange,
} from "@sheaf/common/text/PageText";
import { getWords } from "@sheaf/common/text/textBoxes";
import { MAX_SKIPPED_LINE_COUNT } from "../findAcrossPages";
import { alignLine, isStacked } from "../stackedLines";

/** The most lines that are searched on each side of an `@`. */
const MAX_PART_COUNT = 12;
const ADDRESS =
  /(?<![\p{L}\p{N}])[\p{L}\p{N}][\p{L}\p{N}._%+'\n-]{0,80}@[\p{L}\p{N}.\n-]*\p{L}/u;
const COMPLETE_DOMAIN = /@.+\.\p{L}{2,}\P{L}?$/u;
const COMMON_ENDING = /\.(?:com|org|net|edu|gov)\P{L}?$/iu;
const COUNTRY_ENDING = /\.\p{L}{3}\.\p{Ll}{0,2}$/u;
/** A web site or another address, as a letterhead lists them. */
const OTHER_CONTACT = /^www\.|[@/]/i;
const INNER_DOT = /\.\p{L}/u;
const CAPITALIZED_WORD = /^\p{Lu}\p{L}*\p{Ll}\P{L}?$/u;

interface Word extends TextLine {
  endsLine: boolean;
  isNearPageEnd: boolean;
}

function listWords(pageText: PageText): Word[] {
  return pageText.lines.flatMap((line, lineIndex, { length }) =>
    getWords(pageText, line).map((word) => ({
      ...alignLine({ ...line, ...word }),
      endsLine: word.end === line.end,
      isNearPageEnd: length - lineIndex <= MAX_SKIPPED_LINE_COUNT,
    })),
  );
}

/** A word breaks at a hyphen, or within one character of the width that its other `parts` have. */
function canWrapAfter(
  { text, rect, fontSize }: Word,
  parts: readonly Word[],
): boolean {
  return (
    text.endsWith("-") || parts.every((part) => part.rect.w < rect.w + fontSize)
  );
}

function joinParts(parts: readonly Word[], separator = ""): string {
  return parts.map(({ text }) => text).join(separator);
}

function continuesAddress(word: Word, parts: readonly Word[]): boolean {
  const address = joinParts(parts);
  const isProse =
    CAPITALIZED_WORD.test(word.text) ||
    !(word.endsLine || INNER_DOT.test(word.text));
  const isSeparateText = COMMON_ENDING.test(address)
    ? !COUNTRY_ENDING.test(address + word.text)
    : COMPLETE_DOMAIN.test(address) && isProse;
  const last = parts.at(-1)!;
  return (
    isStacked(last, word) &&
    canWrapAfter(last, [...parts, word]) &&
    !OTHER_CONTACT.test(word.text) &&
    !isSeparateText
  );
}

function precedesAddress(word: Word, parts: readonly Word[]): boolean {
  const first = parts[0]!;
  // A name or a number above an unwrapped address can be as wide as it.
  const isSeparateText =
    parts.length === 1 &&
    !first.text.startsWith("@") &&
    (CAPITALIZED_WORD.test(word.text) || !/\p{L}/u.test(word.text));
  return (
    isStacked(word, first) &&
    canWrapAfter(word, parts) &&
    !OTHER_CONTACT.test(word.text) &&
    !COMMON_ENDING.test(word.text) &&
    !isSeparateText
  );
}

function listAddressParts(words: readonly Word[], index: number): Word[] {
  const parts = [words[index]!];
  for (const word of words.slice(index + 1, index + MAX_PART_COUNT)) {
    if (!continuesAddress(word, parts)) break;
    parts.push(word);
  }
  for (const word of words
    .slice(Math.max(0, index - MAX_PART_COUNT), index)
    .reverse()) {
    if (!precedesAddress(word, parts)) break;
    parts.unshift(word);
  }
  return parts;
}

/** Returns the email addresses that a narrow cell wraps between any two characters. */
export function findWrappedEmails(pageText: PageText): TextRange[] {
  return listWords(pageText).flatMap((word, index, words) => {
    if (!word.text.includes("@")) return [];
    const parts = listAddressParts(words, index);
    const match = ADDRESS.exec(joinParts(parts, "\n"));
    if (!match) return [];
    // The domain of a page's last row can end on the next page.
    if (
      !COMPLETE_DOMAIN.test(match[0].replaceAll("\n", "")) &&
      !parts.at(-1)!.isNearPageEnd
    )
      return [];
    const start = parts[0]!.start + match.index;
    return { start, end: start + match[0].length };
  });
}
