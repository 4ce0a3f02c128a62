/** "unknown" reads like ".", except that a number such as "1.234" stays text. */
export type DecimalMark = "." | "," | "unknown";

export interface ParsedNumber {
  value: number;
  /** An Excel number format that shows the value as it was printed. */
  format: string;
}

/** Excel rounds longer numbers, which would corrupt a card or account number. */
const MAX_DIGIT_COUNT = 15;
/** Japanese accounts mark a loss with a triangle, and some ledgers put the minus last. */
const AMOUNT =
  /^(?<sign>[-−–△▲]?) ?(?<prefix>[A-Z]{0,2}\p{Sc}|[A-Z]{3} )? ?(?<open>\(?)(?<innerPrefix>\p{Sc}?)(?<innerSign>[-−]?)(?<digits>[\d.,'’ ]*\d)(?<lastSign>-?)(?<innerClose>\)?)(?<suffix> ?[%\p{Sc}]| [A-Z]{3})?(?<close>\)?)$/u;
const CURRENCY_CODE = /[A-Z]{3}/;
const CURRENCY_SIGN = /\p{Sc}/u;
const AMBIGUOUS_DIGITS = /^[1-9]\d{0,2}\.\d{3}$/;
const DIGITS = {
  ".": /^(0?|[1-9]\d*|[1-9]\d{0,2}(?:[,'’]\d{3})+|[1-9]\d?(?:,\d\d)+,\d{3}|[1-9]\d{0,2}(?: \d{3}|(?: \d{3})+(?=\.)))(?:\.(\d+))?$/,
  ",": /^(0|[1-9]\d*|[1-9]\d{0,2}(?:\.\d{3})+|[1-9]\d{0,2}(?: \d{3}|(?: \d{3})+(?=,)))(?:,(\d+))?$/,
};

/** Returns null for text, and for codes such as "007" or "+34 600", which a number would alter. */
export function parseNumber(
  text: string,
  decimalMark: DecimalMark,
): ParsedNumber | null {
  // A plus sign starts a telephone number, unless a fraction or a percent sign follows.
  const unsigned = text.replace(/^\+(?=[\d,.]*(%|[.,]\d\d?$))/, "");
  const {
    sign,
    prefix,
    open,
    innerPrefix,
    innerSign,
    digits = "",
    lastSign,
    suffix = "",
    innerClose,
    close,
  } = AMOUNT.exec(unsigned)?.groups ?? {};
  const [match, whole = "", fraction = ""] =
    DIGITS[decimalMark === "," ? "," : "."].exec(digits) ?? [];
  const wholeDigits = whole.replace(/\D/g, "");
  if (
    !match ||
    Boolean(open) !== Boolean(innerClose || close) ||
    (decimalMark === "unknown" && AMBIGUOUS_DIGITS.test(digits)) ||
    // Without cents, "ISO 9001" is a name.
    (CURRENCY_CODE.test(text) && fraction.length !== 2) ||
    wholeDigits.length + fraction.length > MAX_DIGIT_COUNT
  )
    return null;

  const isPercent = suffix.endsWith("%");
  const isNegative = Boolean(sign || innerSign || lastSign || open);
  const quoteLiteral = (literal: string | undefined): string =>
    literal ? `"${literal}"` : "";
  const format = [
    quoteLiteral(prefix || innerPrefix),
    wholeDigits === whole ? "0" : "#,##0",
    fraction && `.${"0".repeat(fraction.length)}`,
    isPercent ? "%" : quoteLiteral(suffix),
  ].join("");
  // An exponent scales a percentage exactly, which dividing by 100 would not.
  const magnitude = Number(`${wholeDigits}.${fraction}0e${isPercent ? -2 : 0}`);
  return {
    value: isNegative ? -magnitude : magnitude,
    format: open ? `${format};(${format})` : format,
  };
}

/** "1.234" is ambiguous, so the texts that parse only one way decide for the whole document. */
export function detectDecimalMark(texts: readonly string[]): DecimalMark {
  const countNumbers = (decimalMark: DecimalMark): number =>
    texts.filter((text) => /[.,]/.test(text) && parseNumber(text, decimalMark))
      .length;
  const commaLead = countNumbers(",") - countNumbers(".");
  if (commaLead !== 0) return commaLead > 0 ? "," : ".";
  // A price has no three decimals, so the separator in "$ 45.000" groups thousands.
  const price = texts.find(
    (text) =>
      CURRENCY_SIGN.test(text) &&
      /[.,]\d{3}/.test(text) &&
      parseNumber(text, "."),
  );
  if (!price) return "unknown";
  return price.includes(",") ? "." : ",";
}
