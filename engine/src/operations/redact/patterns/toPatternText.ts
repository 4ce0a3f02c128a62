import { UNSPACED_SCRIPTS } from "@sheaf/common/text/characterClasses";

/** The zeros of Arabic, Persian, Devanagari, Bengali and Thai. */
const DIGIT_ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50];
const FULL_WIDTH_CHARACTER = /[\uff01-\uff5e]/g;
/** These touch a value with no space between. */
const ADJOINING_LETTER = new RegExp(
  String.raw`[${UNSPACED_SCRIPTS}\p{sc=Hangul}ー]`,
  "gu",
);

function toAsciiDigit(digit: string): string {
  const code = digit.charCodeAt(0);
  const zero = DIGIT_ZEROS.find((start) => code >= start && code < start + 10);
  return zero ? String(code - zero) : digit;
}

/** Returns `text` with the same offsets, in the characters that the patterns expect. */
export function toPatternText(text: string): string {
  const spacedText = text.replaceAll("\t", " ");
  if (!/[^\0-\u065f]/.test(text)) return spacedText;
  return spacedText
    .replace(FULL_WIDTH_CHARACTER, (character) => character.normalize("NFKC"))
    .replace(/(?![0-9])\p{Nd}/gu, toAsciiDigit)
    .replace(ADJOINING_LETTER, ({ length }) => "|".repeat(length));
}
