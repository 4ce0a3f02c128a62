import { mapVersions, type Versions } from "@sheaf/common/compare/Comparison";
import { diffArrays } from "diff";

/** Myers' algorithm is quadratic in the number of edits, so longer differences are divided first. */
const MAX_EDIT_LENGTH = 600;
const ANCHOR_LENGTH = 3;

/** The indexes of two equal items. */
export type Match = Versions<number>;

/** `end` is exclusive. */
export type Gap = Versions<{ start: number; end: number }>;

type Sequences = Versions<readonly string[]>;

/** Returns the unmatched ranges around and between `matches`. */
export function listGaps(
  matches: readonly Match[],
  sequences: Versions<readonly unknown[]>,
): Gap[] {
  const ends = [
    ...matches,
    mapVersions((version) => sequences[version].length),
  ];
  const getStart = (index: number, version: keyof Match): number =>
    (matches[index - 1]?.[version] ?? -1) + 1;
  return ends.flatMap((end, index) =>
    end.original > getStart(index, "original") ||
    end.revised > getStart(index, "revised")
      ? [
          mapVersions((version) => ({
            start: getStart(index, version),
            end: end[version],
          })),
        ]
      : [],
  );
}

export function sliceGap<Item>(
  sequences: Versions<readonly Item[]>,
  gap: Gap,
): Versions<Item[]> {
  return mapVersions((version) =>
    sequences[version].slice(gap[version].start, gap[version].end),
  );
}

function findExactMatches({ original, revised }: Sequences): Match[] | null {
  const parts = diffArrays([...original], [...revised], {
    maxEditLength: MAX_EDIT_LENGTH,
  });
  if (!parts) return null;
  const matches: Match[] = [];
  let [originalIndex, revisedIndex] = [0, 0];
  for (const { added, removed, count } of parts) {
    for (let offset = 0; !added && !removed && offset < count; offset++)
      matches.push({
        original: originalIndex + offset,
        revised: revisedIndex + offset,
      });
    if (!added) originalIndex += count;
    if (!removed) revisedIndex += count;
  }
  return matches;
}

/** Maps each run of ANCHOR_LENGTH items to its index, or to null if it repeats. */
function indexRuns(items: readonly string[]): Map<string, number | null> {
  const indexByRun = new Map<string, number | null>();
  for (let index = 0; index + ANCHOR_LENGTH <= items.length; index++) {
    const run = items.slice(index, index + ANCHOR_LENGTH).join("\0");
    indexByRun.set(run, indexByRun.has(run) ? null : index);
  }
  return indexByRun;
}

/** Returns the longest subsequence in which the revised indexes increase too. */
function keepOrderedMatches(candidates: readonly Match[]): Match[] {
  interface Chain {
    match: Match;
    previous?: Chain;
  }
  const bestChainByLength: Chain[] = [];
  for (const match of candidates) {
    let [low, high] = [0, bestChainByLength.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (bestChainByLength[middle]!.match.revised < match.revised)
        low = middle + 1;
      else high = middle;
    }
    bestChainByLength[low] = { match, previous: bestChainByLength[low - 1] };
  }
  const matches: Match[] = [];
  for (let chain = bestChainByLength.at(-1); chain; chain = chain.previous)
    matches.push(chain.match);
  return matches.reverse();
}

/** Matches the runs that occur once in each sequence, as patience diff does with lines. */
function findAnchors(sequences: Sequences): Match[] {
  const revisedRuns = indexRuns(sequences.revised);
  const candidates = [...indexRuns(sequences.original)].flatMap(
    ([run, original]) => {
      const revised = revisedRuns.get(run) ?? null;
      return original === null || revised === null
        ? []
        : [{ original, revised }];
    },
  );
  return keepOrderedMatches(candidates);
}

/** Matches the common prefix and the common suffix. */
function matchEnds({ original, revised }: Sequences): Match[] {
  const sharedLength = Math.min(original.length, revised.length);
  const prefix: Match[] = [];
  for (
    let index = 0;
    index < sharedLength && original[index] === revised[index];
    index++
  )
    prefix.push({ original: index, revised: index });
  const suffix: Match[] = [];
  for (
    let count = 1;
    count <= sharedLength - prefix.length &&
    original.at(-count) === revised.at(-count);
    count++
  )
    suffix.push({
      original: original.length - count,
      revised: revised.length - count,
    });
  return [...prefix, ...suffix.reverse()];
}

/** Returns a common subsequence: the longest one, unless the sequences differ widely. */
export function matchSequences(sequences: Sequences): Match[] {
  if (sequences.original.length === 0 || sequences.revised.length === 0)
    return [];
  const exactMatches = findExactMatches(sequences);
  if (exactMatches) return exactMatches;
  const anchors = findAnchors(sequences);
  if (anchors.length === 0) return matchEnds(sequences);
  const gapMatches = listGaps(anchors, sequences).flatMap((gap) =>
    matchSequences(sliceGap(sequences, gap)).map((match) =>
      mapVersions((version) => gap[version].start + match[version]),
    ),
  );
  return [...anchors, ...gapMatches].sort(
    (first, second) => first.original - second.original,
  );
}
