import type { FontFamily, TextStyle } from "@sheaf/common/text/textStyle";

/** The bundled fonts that have the same character widths, so lines break as they do in Office. */
const METRIC_COMPATIBLE_FAMILIES = new Map<string, FontFamily>([
  ["calibri", "carlito"],
  ["calibri light", "carlito"],
  ["carlito", "carlito"],
  ["cambria", "caladea"],
  ["caladea", "caladea"],
  ["arial", "sans"],
  ["helvetica", "sans"],
  ["liberation sans", "sans"],
  ["times new roman", "serif"],
  ["times", "serif"],
  ["liberation serif", "serif"],
  ["courier new", "mono"],
  ["courier", "mono"],
  ["liberation mono", "mono"],
]);
/** The nearest bundled font of a common one, whose kind a file does not always state. */
const SIMILAR_FAMILIES = new Map<string, FontFamily>([
  ["aptos", "sans"],
  ["aptos display", "sans"],
  ["aptos narrow", "carlito"],
  ["baskerville old face", "serif"],
  ["book antiqua", "serif"],
  ["bookman old style", "serif"],
  ["century", "serif"],
  ["century schoolbook", "serif"],
  ["constantia", "serif"],
  ["garamond", "serif"],
  ["georgia", "serif"],
  ["palatino linotype", "serif"],
  ["consolas", "mono"],
  ["lucida console", "mono"],
]);
const GENERIC_FAMILIES = new Map<string, FontFamily>([
  ["serif", "serif"],
  ["monospace", "mono"],
]);
const CSS_FONT = /^(.*?)([\d.e+-]+)px (.*)$/;
const BOLD_WEIGHT = /bold|[6-9]00/;

export function hasExactWidths(fontName: string): boolean {
  return METRIC_COMPATIBLE_FAMILIES.has(fontName.toLowerCase());
}

export function findBundledFamily(fontName: string): FontFamily | undefined {
  const name = fontName.toLowerCase();
  return METRIC_COMPATIBLE_FAMILIES.get(name) ?? SIMILAR_FAMILIES.get(name);
}

/** Chooses the bundled font that writes text which a canvas measured with `cssFont`. */
export function parseCanvasFont(cssFont: string): TextStyle {
  const [, modifiers = "", fontSize, familyList = ""] =
    CSS_FONT.exec(cssFont) ?? [];
  const [fontFamily = "sans"] = familyList.split(",").flatMap((entry) => {
    const name = entry.replace(/["']/g, "").trim().toLowerCase();
    return findBundledFamily(name) ?? GENERIC_FAMILIES.get(name) ?? [];
  });
  return {
    fontFamily,
    fontSize: Number(fontSize),
    bold: BOLD_WEIGHT.test(modifiers),
    italic: /italic|oblique/.test(modifiers),
  };
}
