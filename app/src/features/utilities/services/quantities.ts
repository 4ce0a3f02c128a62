import { parseDecimal } from "../../../common/formatting/parseDecimal";

/** Captures the first separator, the further groups, and a fraction after the other separator. */
const GROUPED_NUMBER =
  /^-?[1-9]\d{0,2}([.,])\d{3}((?:\1\d{3})*)((?!\1)[.,]\d*)?$/;
const SCIENTIFIC_NUMBER = /^-?\d+([.,]\d+)?e[+-]?\d{1,2}$/i;
const SIGNIFICANT_DIGITS = 10;
const PLAIN_NOTATION_RANGE = { min: 1e-6, max: 1e15 };

/**
 * Parses a typed or pasted number. A separator groups thousands only where it
 * does so in `locale` ("1,500" in English); anywhere else it is the decimal mark.
 */
export function parseQuantity(text: string, locale: string): number {
  const compact = text.replace(/\s/g, "").replace("−", "-");
  if (SCIENTIFIC_NUMBER.test(compact)) return Number(compact.replace(",", "."));
  const usesDecimalComma = (0.5).toLocaleString(locale).includes(",");
  const [, separator, moreGroups, fraction] =
    GROUPED_NUMBER.exec(compact) ?? [];
  const isGrouped =
    separator &&
    (moreGroups || fraction || separator === (usesDecimalComma ? "." : ","));
  return parseDecimal(isGrouped ? compact.replaceAll(separator, "") : compact);
}

export function formatQuantity(value: number, locale: string): string {
  const magnitude = Math.abs(value);
  if (magnitude === 0) return "0";
  if (
    magnitude < PLAIN_NOTATION_RANGE.min ||
    magnitude >= PLAIN_NOTATION_RANGE.max
  ) {
    const [mantissa, exponent] = value
      .toExponential(SIGNIFICANT_DIGITS - 1)
      .split("e");
    return `${formatQuantity(Number(mantissa), locale)}e${exponent}`;
  }
  const integerDigitCount = Math.floor(Math.log10(magnitude)) + 1;
  return value.toLocaleString(locale, {
    maximumFractionDigits: Math.max(SIGNIFICANT_DIGITS - integerDigitCount, 0),
  });
}
