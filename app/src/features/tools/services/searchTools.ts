import { getSum } from "@sheaf/common/math/getSum";
import { foldText } from "@sheaf/common/text/foldText";
import type { ToolStrings } from "../../../locales/ToolStrings";

const FIELD_WEIGHTS = [
  ["shortName", 4],
  ["name", 4],
  ["keywords", 2],
  ["hint", 1],
] as const;
const PHRASE_WEIGHT = 3;
const STOP_WORDS = new Set(
  "a an the my i to of from into in and how want file files un una el la los las mi mis de del en y como quiero archivo archivos".split(
    " ",
  ),
);

function splitWords(text: string): string[] {
  return foldText(text)
    .split(/[\s,.;:!?¿¡()"“”/&-]+/)
    .filter(Boolean);
}

function hasWordStartingWith(text: string, prefix: string): boolean {
  return ` ${splitWords(text).join(" ")}`.includes(` ${prefix}`);
}

/** Returns the weight of the best field that has a word starting with `term`. */
function scoreTerm(term: string, strings: ToolStrings): number {
  for (const [field, weight] of FIELD_WEIGHTS)
    if (hasWordStartingWith(strings[field], term)) return weight;
  return 0;
}

/** Drops the final "s" of a word of four or more letters. */
function toSingular(word: string): string {
  return word.replace(/(...)s$/, "$1");
}

function scoreTool(queryWords: string[], strings: ToolStrings): number {
  const significantWords = queryWords.filter((word) => !STOP_WORDS.has(word));
  const terms = significantWords.length > 0 ? significantWords : queryWords;
  const termScores = terms.map((term) => scoreTerm(toSingular(term), strings));
  if (termScores.includes(0)) return 0;
  const phraseScore = scoreTerm(queryWords.join(" "), strings);
  return getSum(termScores) + PHRASE_WEIGHT * phraseScore;
}

/** Returns the tools whose name, intents or hint match every word of `query`, best first. */
export function searchTools<Tool>(
  query: string,
  tools: readonly Tool[],
  getStrings: (tool: Tool) => ToolStrings,
): Tool[] {
  const queryWords = splitWords(query);
  return tools
    .map((tool) => ({ tool, score: scoreTool(queryWords, getStrings(tool)) }))
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score)
    .map(({ tool }) => tool);
}
