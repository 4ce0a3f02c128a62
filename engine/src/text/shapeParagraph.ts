import createBidi, { type EmbeddingLevels } from "bidi-js";
import type { Cluster, Font } from "./Font";
import type { FontSet } from "./loadFonts";

const RIGHT_TO_LEFT_CHARACTER =
  /[\p{scx=Arabic}\p{scx=Hebrew}\p{Bidi_Control}]/u;
const COMBINING_MARK = /\p{M}/u;
const WORD_SEPARATOR = /[ \p{P}]/u;
const JOINER = /\p{Default_Ignorable_Code_Point}/u;

const bidi = createBidi();

export type TextDirection = "ltr" | "rtl" | "auto";

export interface ShapedParagraph {
  text: string;
  /** In logical order. */
  clusters: Cluster[];
  /** Null if all of the text runs from left to right. */
  embedding: EmbeddingLevels | null;
}

interface Run {
  font: Font;
  bidiLevel: number;
  startIndex: number;
}

/**
 * A mark or a joiner is only shaped with the letter before it if they share a font.
 * So must the words of a right-to-left phrase: pdf.js reorders text only within one font.
 */
function selectFont(
  character: string,
  fonts: FontSet,
  run: Run | undefined,
): Font {
  const font = fonts.fontByCharacter.get(character) ?? fonts.primaryFont;
  if (!run || font === run.font) return font;
  const isAttached =
    COMBINING_MARK.test(character) ||
    (run.bidiLevel % 2 === 1 && WORD_SEPARATOR.test(character));
  return JOINER.test(character) ||
    (isAttached && run.font.file.hasCharacter(character))
    ? run.font
    : font;
}

function splitRuns(
  text: string,
  fonts: FontSet,
  embedding: EmbeddingLevels | null,
): Run[] {
  const runs: Run[] = [];
  let startIndex = 0;
  for (const character of text) {
    const run = runs.at(-1);
    const font = selectFont(character, fonts, run);
    const bidiLevel = embedding?.levels[startIndex] ?? 0;
    if (run?.font !== font || run.bidiLevel !== bidiLevel)
      runs.push({ font, bidiLevel, startIndex });
    startIndex += character.length;
  }
  return runs;
}

export function shapeParagraph(
  text: string,
  fonts: FontSet,
  direction: TextDirection,
): ShapedParagraph {
  const isBidirectional =
    direction === "rtl" || RIGHT_TO_LEFT_CHARACTER.test(text);
  const embedding = isBidirectional
    ? bidi.getEmbeddingLevels(text, direction)
    : null;
  const clusters = splitRuns(text, fonts, embedding).flatMap(
    ({ font, bidiLevel, startIndex }, index, runs) =>
      font.shapeRun(
        text.slice(startIndex, runs[index + 1]?.startIndex),
        startIndex,
        bidiLevel % 2 === 1,
      ),
  );
  return { text, clusters, embedding };
}

/** Returns the clusters of one line of `paragraph` from left to right. */
export function reorderLine(
  { text, embedding }: ShapedParagraph,
  clusters: Cluster[],
): Cluster[] {
  const [first, last] = [clusters[0], clusters.at(-1)];
  if (!embedding || !first || !last) return clusters;
  const endIndex = last.textIndex + last.glyph.text.length;
  const clusterByIndex = new Map(
    clusters.map((cluster) => [cluster.textIndex, cluster]),
  );
  return bidi
    .getReorderedIndices(text, embedding, first.textIndex, endIndex - 1)
    .slice(first.textIndex, endIndex)
    .flatMap((textIndex) => clusterByIndex.get(textIndex) ?? []);
}
