import {
  OCR_LANGUAGES,
  type OcrLanguage,
} from "@sheaf/common/text/ocrLanguages";
import { francAll } from "franc-min";
import type { RecognizedWord } from "./Recognition";

// Names, headings and table cells say little about the language.
const LOWER_CASE_WORD = /^\p{Ll}{2}/u;
const MIN_LOWER_CASE_FRACTION = 0.25;
/** A language that scores this close to the best one is kept. */
const MIN_KEPT_SCORE = 0.92;

/** Returns the bundled language of `words`, or `current` unless another is clearly likelier. */
export function detectOcrLanguage(
  words: readonly RecognizedWord[],
  current: OcrLanguage,
): OcrLanguage {
  const texts = words.map(({ text }) => text);
  const lowerCaseCount = texts.filter((text) =>
    LOWER_CASE_WORD.test(text),
  ).length;
  if (lowerCaseCount < MIN_LOWER_CASE_FRACTION * texts.length) return current;
  const scores = new Map(
    francAll(texts.join(" "), { only: [...OCR_LANGUAGES] }),
  );
  if ((scores.get(current) ?? 1) >= MIN_KEPT_SCORE) return current;
  return (
    OCR_LANGUAGES.find((language) => scores.get(language) === 1) ?? current
  );
}
