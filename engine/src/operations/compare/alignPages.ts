import type { Versions } from "@sheaf/common/compare/Comparison";
import type { Match } from "./matchSequences";

/** How far an alignment may leave the diagonal, beyond the difference in page count. */
const MAX_DRIFT = 25;
/** Pairs two unrelated pages instead of reporting one removed and one added. */
const PAIRING_BONUS = 0.001;

interface Alignment {
  score: number;
  lastMatch?: Match;
  previous?: Alignment;
}

const EMPTY_ALIGNMENT: Alignment = { score: 0 };

/** Returns the ordered pairs with the highest total similarity. `getSimilarity` is from 0 to 1. */
export function alignPages(
  pageCounts: Versions<number>,
  getSimilarity: (match: Match) => number,
): Match[] {
  const countDifference = pageCounts.revised - pageCounts.original;
  let previousRow = new Map<number, Alignment>();
  let best = EMPTY_ALIGNMENT;
  for (let original = 0; original < pageCounts.original; original++) {
    const row = new Map<number, Alignment>();
    const first = Math.max(
      0,
      original + Math.min(countDifference, 0) - MAX_DRIFT,
    );
    const end = Math.min(
      pageCounts.revised,
      original + Math.max(countDifference, 0) + MAX_DRIFT,
    );
    for (let revised = first; revised < end; revised++) {
      const lastMatch = { original, revised };
      const previous = previousRow.get(revised - 1) ?? EMPTY_ALIGNMENT;
      best = {
        score: previous.score + PAIRING_BONUS + getSimilarity(lastMatch),
        lastMatch,
        previous,
      };
      for (const candidate of [previousRow.get(revised), row.get(revised - 1)])
        if (candidate && candidate.score >= best.score) best = candidate;
      row.set(revised, best);
    }
    previousRow = row;
  }

  const matches: Match[] = [];
  for (
    let step: Alignment | undefined = best;
    step?.lastMatch;
    step = step.previous
  )
    matches.push(step.lastMatch);
  return matches.reverse();
}
