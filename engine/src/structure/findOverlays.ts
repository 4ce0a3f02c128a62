import { containsCenter, intersectRects } from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import { getMedian } from "@sheaf/common/math/getMedian";
import type { Table } from "./DocumentModel";
import type { Phrase } from "./phrases";
import { getMainStyle } from "./spans";

/** Relative to the median font size of the page. */
const MIN_SIZE_RATIO = 1.15;
/** The part of a word's box that every letter fills, in box heights from its top. */
const LETTER_BAND = { top: 0.3, height: 0.5 };
const WORD = /[\p{L}\d]{2}/u;

function getLetterBand({ x, y, w, h }: Rect): Rect {
  return { x, y: y + LETTER_BAND.top * h, w, h: LETTER_BAND.height * h };
}

function getColor({ words }: Phrase): string {
  return getMainStyle(words).color;
}

function overprintsText(phrase: Phrase, phrases: readonly Phrase[]): boolean {
  const bands = phrase.words.map(({ rect }) => getLetterBand(rect));
  return phrases.some(
    ({ words, fontSize, rect: bounds }) =>
      intersectRects(bounds, phrase.rect) &&
      MIN_SIZE_RATIO * fontSize <= phrase.fontSize &&
      words.some(
        ({ text, rect }) =>
          bands.some((band) => intersectRects(band, getLetterBand(rect))) &&
          WORD.test(text),
      ),
  );
}

/** Whether a phrase in a table is drawn before or after all its text, in a colour of its own. */
function isForeignToTable(
  phrase: Phrase,
  bodyPhrases: readonly Phrase[],
  phrases: readonly Phrase[],
  { rect }: Table,
): boolean {
  if (!containsCenter(rect, phrase.rect)) return false;
  const members = bodyPhrases.filter((other) =>
    containsCenter(rect, other.rect),
  );
  const earlierPhrases = new Set(phrases.slice(0, phrases.indexOf(phrase)));
  const isUnderTop = members.some(
    (other) => other.rect.y + other.rect.h < phrase.rect.y,
  );
  const isOverBottom = members.some(
    (other) => other.rect.y > phrase.rect.y + phrase.rect.h,
  );
  return (
    members.every((other) => getColor(other) !== getColor(phrase)) &&
    ((isUnderTop && !members.some((other) => earlierPhrases.has(other))) ||
      (isOverBottom && members.every((other) => earlierPhrases.has(other))))
  );
}

/** Finds level stamps and watermarks: large text across smaller text, or across a table. `pagePhrases` is in content order. */
export function findOverlays(
  pagePhrases: readonly Phrase[],
  tables: readonly Table[],
): Phrase[] {
  const phrases = pagePhrases.filter(({ angle }) => angle === 0);
  const minFontSize =
    MIN_SIZE_RATIO * getMedian(phrases.map(({ fontSize }) => fontSize));
  const bodyPhrases = phrases.filter(({ fontSize }) => fontSize < minFontSize);
  return phrases.filter(
    (phrase) =>
      phrase.fontSize >= minFontSize &&
      WORD.test(phrase.text) &&
      (overprintsText(phrase, phrases) ||
        tables.some((table) =>
          isForeignToTable(phrase, bodyPhrases, phrases, table),
        )),
  );
}
