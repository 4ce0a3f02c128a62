import { RIGHT_TO_LEFT } from "../text/buildPageText";
import type { Cluster } from "./readClusters";

/** A null is a space. */
export type Token = Cluster | null;

/** One letter for each bidirectional class, so that a regular expression can find the runs of a phrase. */
const CLASS_CODES: [RegExp, string][] = [
  [/\p{Nd}/u, "D"],
  [/[-.,:/\u066b\u066c]/, "S"],
  [/[%\u066a]/, "T"],
  [/\P{L}/u, "N"],
  [RIGHT_TO_LEFT, "R"],
];
const LEFT_TO_RIGHT_RUN = /L([^R]*[LD])?|D+(SD+)*T?/g;
const RIGHT_TO_LEFT_RUN = /R([^L]*R)?/g;
/** How "1.", "1)" and "-2.50" are displayed in a right-to-left paragraph. */
const REVERSED_NUMBER = /^[.()]\p{Nd}$|^[\p{Nd}.,]+[-+]$/u;
const BRACKET_PAIRS = ["()", "[]", "{}", "«»"];

const codesByText = new Map<string, string>();

/** Returns D for a digit, S and T for a number's separator and terminator, L or R for a letter, and otherwise N. */
export function getClassCode(token: Token | undefined): string {
  if (!token) return "N";
  const { text } = token.glyphs[0];
  if (!codesByText.has(text))
    codesByText.set(
      text,
      CLASS_CODES.find(([pattern]) => pattern.test(text))?.[1] ?? "L",
    );
  return codesByText.get(text)!;
}

function replaceRuns(
  tokens: readonly Token[],
  pattern: RegExp,
  reorder: (run: Token[]) => Token[],
): Token[] {
  const result = [...tokens];
  const codes = tokens.map(getClassCode).join("");
  for (const { 0: match, index } of codes.matchAll(pattern)) {
    const run = tokens.slice(index, index + match.length);
    result.splice(index, run.length, ...reorder(run));
  }
  return result;
}

function readFromRight(tokens: readonly Token[]): Token[] {
  return replaceRuns(tokens, LEFT_TO_RIGHT_RUN, (run) =>
    run.reverse(),
  ).reverse();
}

/** Producers and PDFium may each mirror a bracket, so its neighbors decide: it opens towards a word. */
function orientBrackets(tokens: readonly Token[]): void {
  const getAttraction = (token: Token | undefined): number =>
    token ? 1 + Number("LRD".includes(getClassCode(token))) : 0;
  let isOpen = false;
  tokens.forEach((token, index) => {
    const glyph = token?.glyphs[0];
    const pair =
      glyph && BRACKET_PAIRS.find((text) => text.includes(glyph.text));
    if (!pair) return;
    const balance =
      getAttraction(tokens[index + 1]) - getAttraction(tokens[index - 1]);
    isOpen = balance === 0 ? !isOpen : balance > 0;
    glyph.text = pair.charAt(isOpen ? 0 : 1);
  });
}

/** Returns the tokens of a phrase in logical order, given them from left to right. It modifies brackets. */
export function toLogicalOrder(
  tokens: readonly Token[],
  isPageRightToLeft: boolean,
): readonly Token[] {
  const codes = tokens.map(getClassCode);
  const getText = (): string =>
    tokens.map((token) => token?.glyphs[0].text ?? " ").join("");
  if (
    !codes.includes("R") &&
    !(isPageRightToLeft && REVERSED_NUMBER.test(getText()))
  )
    return tokens;
  const ordered =
    isPageRightToLeft || !codes.includes("L")
      ? readFromRight(tokens)
      : replaceRuns(tokens, RIGHT_TO_LEFT_RUN, readFromRight);
  orientBrackets(ordered);
  return ordered;
}
