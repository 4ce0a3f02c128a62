export const TOKEN_NAMES = ["page", "total", "date", "file"] as const;
export const NUMERAL_STYLES = ["decimal", "lowerRoman", "upperRoman"] as const;

export type TokenName = (typeof TOKEN_NAMES)[number];
type NumeralStyle = (typeof NUMERAL_STYLES)[number];

const TOKEN = new RegExp(`\\{(${TOKEN_NAMES.join("|")})\\}`, "g");
const MAX_ROMAN_NUMBER = 3999;
const ROMAN_SYMBOLS = Object.entries({
  M: 1000,
  CM: 900,
  D: 500,
  CD: 400,
  C: 100,
  XC: 90,
  L: 50,
  XL: 40,
  X: 10,
  IX: 9,
  V: 5,
  IV: 4,
  I: 1,
});

export function toToken(name: TokenName): string {
  return `{${name}}`;
}

/** Replaces tokens such as `{page}` in one pass, so a value is never read as a token. */
export function fillTemplate(
  template: string,
  values: Partial<Record<TokenName, string>>,
): string {
  return template.replace(
    TOKEN,
    (token, name: TokenName) => values[name] ?? token,
  );
}

/** A number that Roman numerals cannot express stays decimal. */
export function formatNumeral(value: number, style: NumeralStyle): string {
  if (style === "decimal" || value < 1 || value > MAX_ROMAN_NUMBER)
    return String(value);
  let [numeral, remainder] = ["", value];
  for (const [symbol, symbolValue] of ROMAN_SYMBOLS) {
    numeral += symbol.repeat(Math.floor(remainder / symbolValue));
    remainder %= symbolValue;
  }
  return style === "lowerRoman" ? numeral.toLowerCase() : numeral;
}
