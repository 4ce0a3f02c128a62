import { groupConsecutive } from "@sheaf/common/collections/groupConsecutive";
import {
  mapVersions,
  VERSIONS,
  type Change,
  type PageArea,
  type Versions,
} from "@sheaf/common/compare/Comparison";
import {
  getBounds,
  getUnionRect,
  inflateRect,
  intersectRects,
} from "@sheaf/common/geometry/rects";
import { joinWords, type Word } from "./ComparedPage";
import {
  listGaps,
  matchSequences,
  sliceGap,
  type Gap,
  type Match,
} from "./matchSequences";

const MAX_QUOTED_WORD_COUNT = 50;
/** A rewritten passage shares words such as "of the" with the old one by chance. */
const MAX_CHANCE_MATCH_LENGTH = 2;
const MIN_PASSAGE_LENGTH = 3;
/** In line heights. */
const MAX_ROW_THICKNESS = 1.4;
/** A line can break inside a word at these. */
const BREAK_PUNCTUATION = / ?([-\u2010\u2013\u2014/]) ?/g;
const INNER_HYPHEN = /(?<=\p{L})[-\u2010](?=\p{L})/gu;

export function matchWords(words: Versions<readonly Word[]>): Match[] {
  return matchSequences(
    mapVersions((version) => words[version].map(({ text }) => text)),
  );
}

export function quoteWords(words: readonly Word[]): string {
  const text = joinWords(words.slice(0, MAX_QUOTED_WORD_COUNT));
  return words.length > MAX_QUOTED_WORD_COUNT ? `${text}…` : text;
}

function getGapLength({ original, revised }: Gap): number {
  return Math.max(original.end - original.start, revised.end - revised.start);
}

function mergeChanceMatches(gaps: readonly Gap[]): Gap[] {
  const groups = groupConsecutive(
    gaps,
    (previous, gap) =>
      gap.original.start - previous.original.end <= MAX_CHANCE_MATCH_LENGTH &&
      Math.min(getGapLength(previous), getGapLength(gap)) >= MIN_PASSAGE_LENGTH,
  );
  return groups.map(([first, ...others]) =>
    mapVersions((version) => ({
      start: first[version].start,
      end: (others.at(-1) ?? first)[version].end,
    })),
  );
}

function areAdjacentInRow(
  previous: PageArea,
  { pageIndex, rect }: PageArea,
): boolean {
  return (
    pageIndex === previous.pageIndex &&
    getUnionRect([previous.rect, rect]).h <= rect.h * MAX_ROW_THICKNESS &&
    intersectRects(previous.rect, inflateRect(rect, rect.h)) !== null
  );
}

function mergeAreas(words: readonly Word[]): PageArea[] {
  return groupConsecutive(
    words.flatMap(({ areas }) => areas),
    areAdjacentInRow,
  ).map((row) => ({
    pageIndex: row[0].pageIndex,
    rect: getBounds(row),
  }));
}

/** Whether the passages differ only as "well-known" and "and/or" do when a line ends inside them. */
function isRewrapped(words: Versions<readonly Word[]>): boolean {
  const texts = mapVersions((version) =>
    joinWords(words[version])
      .replace(BREAK_PUNCTUATION, "$1")
      .replace(INNER_HYPHEN, ""),
  );
  return (
    texts.original === texts.revised &&
    VERSIONS.some((version) => mergeAreas(words[version]).length > 1)
  );
}

function classifyChange({
  original,
  revised,
}: Versions<readonly Word[]>): Change["kind"] {
  if (original.length === 0) return "textAdded";
  return revised.length === 0 ? "textRemoved" : "textReplaced";
}

/** `defaultAnchors` locate a change in a file that has no words here. */
export function listWordChanges(
  words: Versions<readonly Word[]>,
  matches: readonly Match[],
  defaultAnchors: Versions<PageArea>,
): Change[] {
  const gaps = listGaps(matches, words).filter(
    (gap) => !isRewrapped(sliceGap(words, gap)),
  );
  return mergeChanceMatches(gaps).map((gap) => {
    const changedWords = sliceGap(words, gap);
    const sides = mapVersions((version) => {
      const { start } = gap[version];
      const anchorWord =
        changedWords[version][0] ??
        words[version][start - 1] ??
        words[version][start];
      return {
        text: quoteWords(changedWords[version]),
        areas: mergeAreas(changedWords[version]),
        anchor: anchorWord?.areas[0] ?? defaultAnchors[version],
      };
    });
    return { kind: classifyChange(changedWords), ...sides };
  });
}
