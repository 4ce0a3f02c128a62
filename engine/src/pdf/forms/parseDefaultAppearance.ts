const FONT_OPERATOR = /\/(\S+)\s+([\d.]+)\s+Tf/g;
const COLOR_OPERATOR = /((?:\s[\d.]+){1,4}) (?:g|rg|k)\b/g;

interface DefaultAppearance {
  /** The font's name in the form's resources. */
  alias: string;
  /** 0 for a size that fits the field. */
  fontSize: number;
  /** Gray, RGB or CMYK. */
  components: number[];
}

/** Parses a field's /DA string, in which the last operator of a kind applies. */
export function parseDefaultAppearance(source: string): DefaultAppearance {
  const operators = ` ${source}`.replace(/\s+/g, " ");
  const [, alias = "", fontSize] =
    [...operators.matchAll(FONT_OPERATOR)].at(-1) ?? [];
  const [, color = ""] = [...operators.matchAll(COLOR_OPERATOR)].at(-1) ?? [];
  return {
    alias,
    fontSize: Number(fontSize) || 0,
    components: color.trim().split(" ").map(Number),
  };
}
