import {
  mapVersions,
  type Change,
  type Comparison,
  type Versions,
} from "@sheaf/common/compare/Comparison";
import type { Match } from "./matchSequences";

export function listIndexes({
  start,
  end,
}: {
  start: number;
  end: number;
}): number[] {
  return Array.from({ length: end - start }, (_, offset) => start + offset);
}

function listPagePairs(
  matches: readonly Match[],
  pageCounts: Versions<number>,
): Comparison["pagePairs"] {
  const sortedMatches = [...matches].sort(
    (first, second) => first.original - second.original,
  );
  const pairs = [...sortedMatches, pageCounts].flatMap((match, index) => {
    const skipped = mapVersions((version) =>
      listIndexes({
        start: (sortedMatches[index - 1]?.[version] ?? -1) + 1,
        end: match[version],
      }),
    );
    return [
      ...skipped.original.map((original) => ({ original, revised: null })),
      ...skipped.revised.map((revised) => ({ original: null, revised })),
      match,
    ];
  });
  return pairs.slice(0, -1);
}

/** Adds the unpaired pages to `matches`, and sorts `changes` by page. */
export function orderComparison(
  matches: readonly Match[],
  pages: Versions<readonly unknown[]>,
  changes: Change[],
): Comparison {
  const pagePairs = listPagePairs(
    matches,
    mapVersions((version) => pages[version].length),
  );
  const pairIndexes = mapVersions(
    (version) =>
      new Map(pagePairs.map((pair, index) => [pair[version], index])),
  );
  function getPairIndex(change: Change): number {
    const version = change.revised.areas.length > 0 ? "revised" : "original";
    return pairIndexes[version].get(change[version].anchor.pageIndex) ?? 0;
  }
  return {
    pagePairs,
    changes: changes.sort(
      (first, second) => getPairIndex(first) - getPairIndex(second),
    ),
  };
}
