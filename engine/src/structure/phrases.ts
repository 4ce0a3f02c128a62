import { groupConsecutive } from "@sheaf/common/collections/groupConsecutive";
import { getBounds, getRectCenter } from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import { UNSPACED_SCRIPTS } from "@sheaf/common/text/characterClasses";
import { isProseWidth, type Line } from "../readingOrder/PageLines";
import { isLevel } from "./angles";
import { getHorizontalGap } from "./intervals";
import { BULLET, parseListMarker } from "./listMarkers";
import type { PageContent, Word } from "./PageContent";
import { getMainStyle } from "./spans";

/** In font sizes. A monospaced space is 0.6. */
const MAX_WORD_GAP = 0.75;
const MAX_RECOGNIZED_WORD_GAP = 1.3;
const MAX_LEADER_GAP = 2.5;
const MAX_MARKER_GAP = 3;
const DRAWN_BULLET_SIZES = { min: 0.15, max: 0.55 };
const MIN_PROSE_WORD_COUNT = 5;
const FULL_WIDTH_PUNCTUATION = String.raw`\u3000-\u303f\uff00-\uff60`;
const UNSPACED_SCRIPT = new RegExp(
  `[${UNSPACED_SCRIPTS}${FULL_WIDTH_PUNCTUATION}]`,
  "u",
);

/** Words of one line that no wide gap or ruling separates. */
export interface Phrase extends Line {
  words: Word[];
}

export function createPhrase(
  words: Word[],
  { pageIndex, angle }: Pick<Line, "pageIndex" | "angle">,
): Phrase {
  let text = "";
  for (const word of words)
    text += word.followsSpace && text !== "" ? ` ${word.text}` : word.text;
  const { fontSize } = getMainStyle(words);
  return {
    words,
    text,
    start: 0,
    end: text.length,
    rect: getBounds(words),
    angle,
    fontSize,
    pageIndex,
  };
}

export function isUnspacedScript(text: string): boolean {
  return UNSPACED_SCRIPT.test(text);
}

export function isProse(phrase: Phrase): boolean {
  return (
    isProseWidth(phrase) &&
    (phrase.words.length >= MIN_PROSE_WORD_COUNT ||
      isUnspacedScript(phrase.text))
  );
}

export function startsInLowerCase({ text }: Phrase): boolean {
  return /^\p{Ll}/u.test(text);
}

function isDivided(left: Word, right: Word, rulings: readonly Rect[]): boolean {
  const tolerance = left.style.fontSize / 10;
  return rulings.some(
    ({ x, w }) =>
      x + w >= left.rect.x + left.rect.w - tolerance &&
      x <= right.rect.x + tolerance,
  );
}

/** Splits by position and keeps the logical order, which differs in right-to-left text. */
function splitWords(
  words: Word[],
  maxGap: number,
  verticalRulings: readonly Rect[],
): Word[][] {
  const { y } = getRectCenter(getBounds(words));
  const rulings = verticalRulings.filter(
    (ruling) => ruling.y < y && y < ruling.y + ruling.h,
  );
  const groups = groupConsecutive(
    [...words].sort((first, second) => first.rect.x - second.rect.x),
    (left, right) =>
      getHorizontalGap(left.rect, right.rect) <=
        (right.text === "." ? MAX_LEADER_GAP : maxGap) * left.style.fontSize &&
      !isDivided(left, right, rulings),
  );
  if (groups.length === 1) return [words];
  const compareOrder = (first: Word, second: Word): number =>
    words.indexOf(first) - words.indexOf(second);
  return groups
    .map((group) => group.sort(compareOrder))
    .sort(([first], [second]) => compareOrder(first, second));
}

/** Browsers draw a bullet as a small shape before the line. */
function findDrawnBullet(
  { rect, style }: Word,
  shapes: readonly Rect[],
): Word | undefined {
  const shape = shapes.find(
    ({ x, y, w, h }) =>
      y > rect.y &&
      y + h < rect.y + rect.h &&
      Math.min(w, h) >= DRAWN_BULLET_SIZES.min * rect.h &&
      Math.max(w, h) <= DRAWN_BULLET_SIZES.max * rect.h &&
      x + w < rect.x &&
      rect.x - x <= (MAX_MARKER_GAP / 2) * rect.h,
  );
  return (
    shape && {
      text: BULLET,
      style,
      rect: { ...rect, x: shape.x, w: shape.w },
      followsSpace: true,
    }
  );
}

/** Word sets its other bullets as letters: "o" in Courier, and anything in Wingdings. */
function isLetterBullet(
  { text, style }: Word,
  next: Word | undefined,
): boolean {
  if (text.length > 1 || next?.style.fontFamily === style.fontFamily)
    return false;
  return (
    style.fontFamily === "Wingdings" || (text === "o" && style.isMonospace)
  );
}

function normalizeBullet(words: Word[], shapes: readonly Rect[]): Word[] {
  const [first, second] = words;
  if (!first) return words;
  if (isLetterBullet(first, second))
    return [{ ...first, text: BULLET }, ...words.slice(1)];
  const bullet = findDrawnBullet(first, shapes);
  return bullet ? [bullet, ...words] : words;
}

/** Returns the page's phrases in content order. A nearly level one has an angle of 0. */
export function splitPhrases({
  lines,
  rulings,
  curves,
  fills,
  pageIndex,
}: PageContent): Phrase[] {
  const verticalRulings = rulings.filter(({ w, h }) => h > w);
  const shapes = [...curves, ...fills.map(({ rect }) => rect)];
  return lines.flatMap(({ words, angle, isRecognized }) => {
    if (!isLevel(angle)) return [createPhrase(words, { pageIndex, angle })];
    const maxGap = isRecognized ? MAX_RECOGNIZED_WORD_GAP : MAX_WORD_GAP;
    return splitWords(
      normalizeBullet(words, shapes),
      maxGap,
      verticalRulings,
    ).map((group) => createPhrase(group, { pageIndex, angle: 0 }));
  });
}

export function mergePhrases(phrases: [Phrase, ...Phrase[]]): Phrase {
  return phrases.length === 1
    ? phrases[0]
    : createPhrase(
        phrases.flatMap(({ words }) => words),
        phrases[0],
      );
}

export function isMarkerOf(marker: Phrase, item: Phrase): boolean {
  return (
    parseListMarker(marker.text) !== null &&
    getHorizontalGap(marker.rect, item.rect) <= MAX_MARKER_GAP * item.fontSize
  );
}
