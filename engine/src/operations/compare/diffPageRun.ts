import {
  mapVersions,
  VERSIONS,
  type Change,
  type PageArea,
  type Version,
  type Versions,
} from "@sheaf/common/compare/Comparison";
import { alignPages } from "./alignPages";
import type { ComparedPage, Word } from "./ComparedPage";
import { listWordChanges, matchWords, quoteWords } from "./diffWords";
import type { Match } from "./matchSequences";

/** A page without a counterpart is new if less of its text than this came from other pages. */
const MIN_REFLOWED_FRACTION = 0.3;

/** Consecutive pages of both files that lie between two unchanged pages. */
interface PageRun {
  pages: Versions<ComparedPage[]>;
  /** Returns the top of the page at `offset` in the run, which may be just past its end. */
  getAnchor(version: Version, offset: number): PageArea;
  /** Compares two pages that have no text. */
  getImageSimilarity(pages: Versions<ComparedPage>): number;
}

interface RunDiff {
  pairs: Versions<ComparedPage>[];
  changes: Change[];
}

/** Footnotes come last, since a page break would put them into another sentence. */
function listBodyWords(
  pages: Versions<readonly ComparedPage[]>,
): Versions<Word[]> {
  return mapVersions((version) => [
    ...pages[version].flatMap((page) =>
      page.bodyWords.slice(0, page.footnoteOffset),
    ),
    ...pages[version].flatMap((page) =>
      page.bodyWords.slice(page.footnoteOffset),
    ),
  ]);
}

/** Counts the matched words of each page, under `original 3`, and of each pair, under `3 4`. */
function countSharedWords(
  words: Versions<Word[]>,
  matches: readonly Match[],
): Map<string, number> {
  const counts = new Map<string, number>();
  for (const match of matches) {
    const { original, revised } = mapVersions(
      (version) => words[version][match[version]]?.areas[0].pageIndex,
    );
    for (const key of [
      `original ${original}`,
      `revised ${revised}`,
      `${original} ${revised}`,
    ])
      counts.set(key, (counts.get(key) ?? 0) + 1);
  }
  return counts;
}

function createPageChange(
  run: PageRun,
  version: Version,
  offset: number,
  matches: readonly Match[],
): Change {
  const { pageIndex, rect, bodyWords } = run.pages[version][offset]!;
  const precedingMatch = matches
    .filter((match) => match[version] < offset)
    .at(-1);
  const sides = mapVersions((side) =>
    side === version
      ? {
          text: quoteWords(bodyWords),
          areas: [{ pageIndex, rect }],
          anchor: run.getAnchor(side, offset),
        }
      : {
          text: "",
          areas: [],
          anchor: run.getAnchor(side, (precedingMatch?.[side] ?? -1) + 1),
        },
  );
  return {
    kind: version === "original" ? "pageRemoved" : "pageAdded",
    ...sides,
  };
}

/** Compares the text of a run as one flow, so that words which only moved to another page are not changes. */
export function diffPageRun(run: PageRun): RunDiff {
  const { pages } = run;
  const words = listBodyWords(pages);
  const wordMatches = matchWords(words);
  const sharedCounts = countSharedWords(words, wordMatches);
  const getPair = (match: Match): Versions<ComparedPage> =>
    mapVersions((version) => pages[version][match[version]]!);

  const pageMatches = alignPages(
    mapVersions((version) => pages[version].length),
    (match) => {
      const pair = getPair(match);
      const wordCount = Math.max(
        pair.original.bodyWords.length,
        pair.revised.bodyWords.length,
      );
      if (wordCount === 0) return run.getImageSimilarity(pair);
      return (
        (sharedCounts.get(
          `${pair.original.pageIndex} ${pair.revised.pageIndex}`,
        ) ?? 0) / wordCount
      );
    },
  );

  const pageChanges: Change[] = [];
  const flowingPages = mapVersions((): ComparedPage[] => []);
  for (const version of VERSIONS) {
    const pairedOffsets = new Set(pageMatches.map((match) => match[version]));
    for (const [offset, page] of pages[version].entries()) {
      const sharedCount = sharedCounts.get(`${version} ${page.pageIndex}`) ?? 0;
      if (
        pairedOffsets.has(offset) ||
        sharedCount > page.bodyWords.length * MIN_REFLOWED_FRACTION
      )
        flowingPages[version].push(page);
      else
        pageChanges.push(createPageChange(run, version, offset, pageMatches));
    }
  }

  const flowingWords = listBodyWords(flowingPages);
  const wordChanges = listWordChanges(
    flowingWords,
    pageChanges.length > 0 ? matchWords(flowingWords) : wordMatches,
    mapVersions((version) => run.getAnchor(version, 0)),
  );
  return {
    pairs: pageMatches.map(getPair),
    changes: [...pageChanges, ...wordChanges],
  };
}
