/** A font, a size, a colour or a one-letter code, or else the text between codes. */
const TOKEN = /&("[^"]*"|\d+|K[\w+-]{6}|.)|[^&]+/gs;
const ESCAPED_CARRIAGE_RETURN = /_x000D_/gi;

type SectionCode = "L" | "C" | "R";

/**
 * Splits an Excel header or footer into its left, centre and right text.
 * `fields` has the values of codes such as `P`. Formatting codes are dropped.
 */
export function parseRunningText(
  notation: string,
  fields: Record<string, string>,
): Record<SectionCode, string> {
  const sections = { L: "", C: "", R: "" };
  let section: SectionCode = "C";
  for (const [token, code] of notation
    .replace(ESCAPED_CARRIAGE_RETURN, "")
    .matchAll(TOKEN)) {
    if (code === "L" || code === "C" || code === "R") section = code;
    else if (code === "&") sections[section] += code;
    else sections[section] += code ? (fields[code] ?? "") : token;
  }
  return sections;
}
