/** A font, a size, a colour or a one-letter code, or else a line break or the text between codes. */
const TOKEN = /&("[^"]*"|\d+|K[\w+-]{6}|.)|\n|[^&\n]+/gs;
const ESCAPED_CARRIAGE_RETURN = /_x000D_/gi;
const RGB_COLOR = /^K[\da-f]{6}$/i;
const MAX_FONT_SIZE = 409;

type SectionCode = "L" | "C" | "R";

export interface RunStyle {
  fontName: string;
  /** In points. */
  fontSize: number;
  bold: boolean;
  italic: boolean;
  underline: boolean;
  color: string;
}

export interface Run extends RunStyle {
  text: string;
  isPicture: boolean;
}

function applyCode(style: RunStyle, code: string): RunStyle {
  if (code === "B") return { ...style, bold: !style.bold };
  if (code === "I") return { ...style, italic: !style.italic };
  if (code === "U" || code === "E")
    return { ...style, underline: !style.underline };
  if (Number(code) > 0)
    return { ...style, fontSize: Math.min(Number(code), MAX_FONT_SIZE) };
  if (code.startsWith("K"))
    return {
      ...style,
      color: RGB_COLOR.test(code) ? `#${code.slice(1)}` : "black",
    };
  if (!code.startsWith('"')) return style;
  const [fontName = "-", face = ""] = code.slice(1, -1).split(",");
  return {
    ...style,
    fontName: fontName === "-" ? style.fontName : fontName,
    bold: /bold|negrita/i.test(face),
    italic: /italic|cursiva/i.test(face),
  };
}

/**
 * Splits an Excel header or footer into the lines of its left, centre and right section.
 * `fields` has the values of codes such as `P`.
 */
export function parseRunningText(
  notation: string,
  fields: Record<string, string>,
  defaultStyle: RunStyle,
): Record<SectionCode, Run[][]> {
  const sections: Record<SectionCode, Run[][]> = { L: [[]], C: [[]], R: [[]] };
  let lines = sections.C;
  let style = defaultStyle;
  const addRun = (text: string, isPicture = false): unknown =>
    lines.at(-1)?.push({ ...style, text, isPicture });
  for (const [token, code] of notation
    .replace(ESCAPED_CARRIAGE_RETURN, "")
    .matchAll(TOKEN)) {
    if (token === "\n") {
      // Gives an empty line its height.
      addRun("");
      lines.push([]);
    } else if (!code) addRun(token);
    else if (code === "L" || code === "C" || code === "R")
      [lines, style] = [sections[code], defaultStyle];
    else if (code === "G") addRun("", true);
    else if (code === "&" || code in fields) addRun(fields[code] ?? code);
    else style = applyCode(style, code);
  }
  return sections;
}
