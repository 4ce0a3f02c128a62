import { groupConsecutive } from "@sheaf/common/collections/groupConsecutive";
import { getBounds, getRectCenter } from "@sheaf/common/geometry/rects";
import { getHorizontalGap } from "../../structure/intervals";
import { RIGHT_TO_LEFT } from "../text/buildPageText";
import type { Glyph } from "../text/readGlyphs";
import type { TextPage } from "../text/TextPage";
import { readClusters, type Cluster } from "./readClusters";
import { getClassCode, toLogicalOrder, type Token } from "./toLogicalOrder";

/** Hebrew, Arabic, the scripts of India, Thai and Lao. */
const SHAPED_SCRIPT = /[\u0590-\u0eff\ufb1d-\ufefc]/;
/** A combining mark, or the zero-width non-joiner of Persian. */
const MARK = /\p{Mn}|\u200c/u;
/** Of right-to-left to other letters. Such text often quotes long Latin names. */
const MIN_RIGHT_TO_LEFT_RATIO = 0.5;
/** In font sizes. */
const MAX_BASELINE_SHIFT = 0.6;
const MARK_OVERHANG = 0.05;
const MIN_SPACE_WIDTH = 0.15;
/** /ActualText has no advance width, and the ink of a narrow digit ends far from the next one. */
const MIN_SPACE_WIDTH_IN_NUMBER = 0.3;
const MIN_GUTTER_WIDTH = 0.75;

function isMark({ glyphs }: Cluster): boolean {
  return glyphs.every(({ text }) => MARK.test(text));
}

function isOnSameRow(previous: Cluster, cluster: Cluster): boolean {
  const [[first], [second]] = [previous.glyphs, cluster.glyphs];
  return (
    first.angle === 0 &&
    second.angle === 0 &&
    Math.abs(getRectCenter(previous.rect).y - getRectCenter(cluster.rect).y) <=
      MAX_BASELINE_SHIFT * Math.max(first.fontSize, second.fontSize)
  );
}

/** Returns the nearest of `letters`. From left to right, a mark never precedes its letter. */
function findBase(
  mark: Cluster,
  letters: readonly Cluster[],
): Cluster | undefined {
  const x =
    getRectCenter(mark.rect).x + MARK_OVERHANG * mark.glyphs[0].fontSize;
  const index = letters.filter(({ originX }) => originX <= x).length;
  const [left, right] = [letters[index - 1], letters[index]];
  if (!left || !right) return left ?? right;
  const isRightNearer = right.originX - x < x - left.rect.x - left.rect.w;
  return isRightNearer && getClassCode(right) === "R" ? right : left;
}

/** Moves each separate mark into the cluster of its letter, and returns the clusters from left to right. */
function attachMarks(row: readonly Cluster[]): Cluster[] {
  const bases = row
    .filter((cluster) => !isMark(cluster))
    .sort((first, second) => first.originX - second.originX);
  const rightToLeftLetters = bases.filter((base) => getClassCode(base) === "R");
  if (bases.length === 0) return [...row];
  for (const mark of row.filter(isMark)) {
    const base = findBase(
      mark,
      rightToLeftLetters.length > 0 && RIGHT_TO_LEFT.test(mark.glyphs[0].text)
        ? rightToLeftLetters
        : bases,
    )!;
    const { x, w } = getBounds(
      getClassCode(base) === "R" ? [base] : [base, mark],
    );
    base.rect = { ...base.rect, x, w };
    for (const glyph of mark.glyphs)
      base.glyphs.push({ ...glyph, rect: base.rect, followsSpace: false });
  }
  return bases;
}

function getGap(left: Cluster, right: Cluster): number {
  return getHorizontalGap(left.rect, right.rect) / right.glyphs[0].fontSize;
}

function isSpaced(
  left: Cluster,
  right: Cluster,
  spaceXs: readonly number[],
): boolean {
  const isNumber =
    left.hasActualText && getClassCode(left) + getClassCode(right) === "DD";
  return (
    getGap(left, right) >=
      (isNumber ? MIN_SPACE_WIDTH_IN_NUMBER : MIN_SPACE_WIDTH) ||
    spaceXs.some((x) => left.originX < x && x < right.originX)
  );
}

function toTokens(
  phrase: readonly Cluster[],
  spaceXs: readonly number[],
): Token[] {
  return phrase.flatMap((cluster, index) =>
    index > 0 && isSpaced(phrase[index - 1]!, cluster, spaceXs)
      ? [null, cluster]
      : [cluster],
  );
}

/** A right-to-left letter after a Latin one starts a word, however close they are. */
function toGlyphs(tokens: readonly Token[]): Glyph[] {
  return tokens.flatMap((token, index) => {
    const previous = tokens[index - 1];
    if (token)
      token.glyphs[0].followsSpace =
        !previous || getClassCode(previous) + getClassCode(token) === "LR";
    return token?.glyphs ?? [];
  });
}

function needsOrdering(cluster: Cluster): boolean {
  const { text } = cluster.glyphs[0];
  return (
    RIGHT_TO_LEFT.test(text) ||
    (SHAPED_SCRIPT.test(text) && (cluster.hasActualText || isMark(cluster)))
  );
}

/**
 * PDFium takes a raised dot or vowel for a new line, and a letter's side bearing for a space, and it
 * misorders mixed directions. This orders and spaces such rows by position. It modifies `glyphs`.
 */
export function orderShapedText(textPage: TextPage, glyphs: Glyph[]): Glyph[] {
  if (!glyphs.some(({ text }) => SHAPED_SCRIPT.test(text))) return glyphs;
  const clusters = readClusters(textPage, glyphs);
  const codes = clusters.map(getClassCode);
  const countCodes = (code: string): number =>
    codes.filter((other) => other === code).length;
  const isPageRightToLeft =
    countCodes("R") > MIN_RIGHT_TO_LEFT_RATIO * countCodes("L");
  return groupConsecutive(clusters, isOnSameRow).flatMap((row) => {
    if (row[0].glyphs[0].angle !== 0 || !row.some(needsOrdering))
      return row.flatMap((cluster) => cluster.glyphs);
    const spaceXs = row.flatMap(({ spaceX }) => spaceX ?? []);
    const phrases = groupConsecutive(
      attachMarks(row),
      (left, right) => getGap(left, right) < MIN_GUTTER_WIDTH,
    );
    if (isPageRightToLeft) phrases.reverse();
    return phrases.flatMap((phrase) =>
      toGlyphs(toLogicalOrder(toTokens(phrase, spaceXs), isPageRightToLeft)),
    );
  });
}
