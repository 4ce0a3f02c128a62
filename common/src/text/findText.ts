import { LETTER_OR_DIGIT } from "./characterClasses";
import { foldText, getSourceOffsets } from "./foldText";
import type { PageText, TextRange } from "./PageText";

/** Thai, kana and Han wrap at any character, with no hyphen, and readers infer spaces inside their words. */
const UNSPACED_SCRIPT = /[\u0e00-\u0e7f\u3000-\u30ff\u3400-\u9fff]/;

/** Shorter terms often form by chance from adjacent words, or from a table's digits. */
const MIN_REGROUPED_LENGTH = 8;
const MIN_SPELLED_LENGTH = 4;

/** `getPageText` returns the positions of `text`, for which it may parse the page. */
export type TextFinder = (
  text: string,
  getPageText?: () => PageText,
) => TextRange[];

function escapeRegExp(text: string): string {
  return text.replace(/[\\^$.*+?()[\]{}|]/g, "\\$&");
}

/** Returns the pattern of a line break that may follow `character` inside a word. */
function getWrapPattern(character: string): string {
  if (UNSPACED_SCRIPT.test(character)) return "\\s?";
  return LETTER_OR_DIGIT.test(character) ? "(?:-\\n)?" : "\\n?";
}

function createWordPattern(word: string): string {
  return Array.from(word)
    .map(
      (character, index, { length }) =>
        escapeRegExp(character) +
        (index < length - 1 ? getWrapPattern(character) : ""),
    )
    .join("");
}

/**
 * Returns the patterns of a term whose white space differs: a number in groups,
 * a word that wraps in a narrow cell, or a form with one letter per box.
 */
function createRespacedPatterns(words: readonly string[]): string[] {
  const characters = Array.from(words.join(""), escapeRegExp);
  if (characters.length < MIN_SPELLED_LENGTH) return [];
  const separator = characters.length < MIN_REGROUPED_LENGTH ? "\\s" : "\\s*";
  const { source } = LETTER_OR_DIGIT;
  // A leading lookbehind would be evaluated at every offset of the text.
  characters[0] += `(?<!${source}.)`;
  return [`${characters.join(separator)}(?!${source})`];
}

/**
 * Returns a function that finds every occurrence of `searchTerm` in a text,
 * ignoring case, accents, ligatures, line breaks and hyphenation.
 */
export function createTextFinder(searchTerm: string): TextFinder {
  const words = foldText(searchTerm).split(/\s+/).filter(Boolean);
  if (words.length === 0) return () => [];
  const pattern = new RegExp(
    [
      words
        .map(createWordPattern)
        .join(UNSPACED_SCRIPT.test(searchTerm) ? "\\s*" : "\\s+"),
      ...createRespacedPatterns(words),
    ].join("|"),
    "gu",
  );

  return (text) => {
    const matches = [...foldText(text).matchAll(pattern)];
    if (matches.length === 0) return [];
    const sourceOffsets = getSourceOffsets(text);
    const getOffset = (index: number): number =>
      sourceOffsets[index] ?? text.length;
    return matches.map(({ index, 0: { length } }) => {
      // A match that ends inside a ligature covers all of it.
      let endIndex = index + length;
      while (getOffset(endIndex) === getOffset(endIndex - 1)) endIndex++;
      return { start: getOffset(index), end: getOffset(endIndex) };
    });
  };
}
