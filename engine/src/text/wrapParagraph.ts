import { getSum } from "@sheaf/common/math/getSum";
import { LineBreaker } from "linebreak";
import type { Cluster } from "./Font";
import type { ShapedParagraph } from "./shapeParagraph";

const THAI_PHRASE = /\p{sc=Thai}+/gu;

export function getTotalAdvance(clusters: readonly Cluster[]): number {
  return getSum(clusters.map(({ advance }) => advance));
}

/** Returns the indexes before which a line may break. Thai has no spaces, so it needs a dictionary. */
function findBreakIndexes(text: string): Set<number> {
  const breakIndexes = new Set(
    Array.from(new LineBreaker(text), ({ position }) => position),
  );
  for (const phrase of text.matchAll(THAI_PHRASE)) {
    const [, ...laterWords] = new Intl.Segmenter("th", {
      granularity: "word",
    }).segment(phrase[0]);
    for (const word of laterWords) breakIndexes.add(phrase.index + word.index);
  }
  return breakIndexes;
}

function isSpace(cluster: Cluster | undefined): boolean {
  return cluster?.glyph.text === " ";
}

/** Fills each line greedily up to `maxAdvance` font units. A longer word breaks between clusters. */
export function wrapParagraph(
  { text, clusters }: ShapedParagraph,
  maxAdvance: number,
): Cluster[][] {
  if (getTotalAdvance(clusters) <= maxAdvance) return [clusters];
  const breakIndexes = findBreakIndexes(text);
  let line: Cluster[] = [];
  const lines = [line];
  let lineAdvance = 0;
  let wordStart = 0;
  for (const cluster of clusters) {
    if (breakIndexes.has(cluster.textIndex)) wordStart = line.length;
    while (
      line.length > 0 &&
      !isSpace(cluster) &&
      lineAdvance + cluster.advance > maxAdvance
    ) {
      line = wordStart > 0 ? line.splice(wordStart) : [];
      lines.push(line);
      lineAdvance = getTotalAdvance(line);
      wordStart = 0;
    }
    line.push(cluster);
    lineAdvance += cluster.advance;
  }
  for (const wrappedLine of lines) {
    while (isSpace(wrappedLine.at(-1))) wrappedLine.pop();
  }
  return lines;
}
