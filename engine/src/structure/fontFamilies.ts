import type { TextStyle } from "@sheaf/common/text/PageText";
import type { FontFamily } from "@sheaf/common/text/textStyle";

export const SANS_FAMILY = "Arial";
const SERIF_FAMILY = "Times New Roman";
const MONOSPACE_FAMILY = "Courier New";

/** The bundled font with the same widths as each substitute family. */
export const BUNDLED_FAMILIES: Partial<Record<string, FontFamily>> = {
  [SANS_FAMILY]: "sans",
  [SERIF_FAMILY]: "serif",
  [MONOSPACE_FAMILY]: "mono",
};

/** Families that office suites have, or substitute at the same widths. Longer names come first. */
const OFFICE_FAMILIES = [
  "Aptos",
  "Arial Black",
  "Arial Narrow",
  "Book Antiqua",
  "Calibri",
  "Cambria",
  "Candara",
  "Century Gothic",
  "Comic Sans MS",
  "Consolas",
  "Garamond",
  "Georgia",
  "Impact",
  "Malgun Gothic",
  "Microsoft YaHei",
  "MS Gothic",
  "MS Mincho",
  "Palatino Linotype",
  "Segoe UI",
  "SimHei",
  "SimSun",
  "Tahoma",
  "Trebuchet MS",
  "Verdana",
  "Wingdings",
].map((family) => ({ family, prefix: family.replaceAll(" ", "") }));

/** Returns a family that the reader of an Office file is likely to have. */
export function getFontFamily({
  fontName,
  isMonospace,
  isSerif,
}: TextStyle): string {
  const name = fontName.replace(/[ -]/g, "");
  const match = OFFICE_FAMILIES.find(({ prefix }) => name.startsWith(prefix));
  if (match) return match.family;
  if (isMonospace) return MONOSPACE_FAMILY;
  return isSerif ? SERIF_FAMILY : SANS_FAMILY;
}
