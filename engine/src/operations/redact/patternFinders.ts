import { getSum } from "@sheaf/common/math/getSum";
import type { TextFinder } from "@sheaf/common/text/findText";
import type { TextRange } from "@sheaf/common/text/PageText";
import type { SensitivePattern } from "@sheaf/common/tools/privacy/redactTool";
import { findWrappedEmails } from "./findWrappedEmails";
import { hasStackedLines } from "./stackedLines";

/** A full stop at a line's end usually ends a sentence, so the text before it must be a value by itself. */
const PART_BEFORE_WRAP = /(?<=^|[\n<(]|: )(?:\p{Ll}[\p{Ll}\d]{0,30}\.){1,3}\n/u;
// Each pattern starts only at the start of a run, which keeps its time linear.
const LOCAL_PART =
  /(?<![\p{L}\p{N}_%+])[\p{L}\p{N}_%+](?:[\p{L}\p{N}._%+'-]|[_+-]\n|\n(?=[._]\p{L})){0,63}/u;
const EMAILS = [
  /@\n?(?:(?:[\p{L}\p{N}]|-\n?){1,63}\.){1,8}\p{L}{2,24}/u,
  // A narrow table cell wraps a domain at any character.
  /\n?@[\p{L}\p{N}-]{1,63}(?:\n[\p{L}\p{N}-]{0,63})?(?:(?:\.[\p{L}\p{N}-]{1,63}){0,7}\.\p{L}{2,24}|\.\p{L}?\n\p{Ll}{1,24})/u,
].map(
  (domain) =>
    new RegExp(
      `(?:${PART_BEFORE_WRAP.source})?${LOCAL_PART.source}${domain.source}`,
      "gu",
    ),
);
/** The lookahead lets candidates overlap, since a four-digit number can precede a card. A row of years is none. */
const CARD =
  /(?<!\d|\d\.)(?=(?<candidate>\d{13,19}|\d{4}[\s-]\d{6}[\s-]\d{4,5}|(?!19|20)\d{4}(?:[\s-]\d{4}){3})(?!\d))/g;
/** A narrow table cell wraps a card number at any character. */
const WRAPPED_CARDS = [
  /\d{1,15}\n\d{1,15}/,
  /\d{1,8}\n\d{6,14}\n\d{1,8}/,
  /(?:\d\n?){4}(?:[\s-](?:\n?\d){4}\n??){3}/,
  /(?:\d\n?){4}[\s-](?:\n?\d){6}\n?[\s-](?:\n?\d){5}/,
].map(
  ({ source }) =>
    new RegExp(
      String.raw`(?<!\d|\d[.,])(?=(?<candidate>${source})(?!\d|[.,]\d))`,
      "g",
    ),
);
const PHONE =
  /(?<![\p{L}\d$€£#]|\d[.,/-])(?:\+ ?\d{1,3}[ .-]?)?(?:\(\+?\d{1,5}\)[ .-]?)?\d+(?:(?:[ .\u00a0\u2010-\u2013]|-\n?)\d{2,})*(?![\p{L}\d%]|[,/:]\d)/gu;
/** These shapes are distinct enough to be found beside other numbers and across lines. */
const NORTH_AMERICAN_PHONE =
  /(?<![\p{L}\d]|\d[.-])(?:\+1[\s.-]?|1[.-])?(?:\(\d{3}\)\s?\d{3}(?:\s|\s?[.\u2010-\u2013-]\s?)|\d{3}(\s?[.\u2010-\u2013-])\s?\d{3}\1\s?)\d{4}(?!\d|[.-]\d)/gu;
const INTERNATIONAL_PHONE =
  /\+\d{1,3} (?:\d\s?){7}\d(?:[ -]?\d){0,4}(?!\d|[.,]\d)/g;
const SLASHED_PHONE = /(?<![\d.,/-])0\d{2,4} ?\/ ?\d(?: ?\d){5,7}(?![\d/])/g;

/** American Express, then Mastercard, JCB, Visa, Discover and UnionPay. */
const ISSUED_CARD = /^(?:3[47]\d{13}|(?:2[2-7]|35|4\d|5[1-5]|6\d)\d{14})$/;
const MAX_CARD_LINE_COUNT = 4;
const INTERNATIONAL_PREFIX = /^(\(?\+|00)/;
const LOCAL_NUMBER = /^\d{3}-\d{4}$/;
const INTERNATIONAL_DIGIT_COUNTS = { min: 8, max: 15 };
const NATIONAL_DIGIT_COUNTS = { min: 9, max: 12 };
const NOT_PHONE_FORMATS = [
  /^\d{4}[.-]\d\d[.-]\d\d\b|^\d\d?[.-]\d\d[.-]\d{4}\b/, // A date
  /^(?:(?:19|20)\d\d(?:\D|$))+$/, // Years
  /^\d{1,3}(?:\.\d{1,3}){3}$/, // An IP address
  /(?:^|[^.\d])\d+\.\d+(?:$|[^.\d])/, // A decimal number
  /[ .]000$/, // A round amount
];

function getDigits(text: string): number[] {
  return [...text.replace(/\D/g, "")].map(Number);
}

function passesLuhnCheck(text: string): boolean {
  const weightedDigits = getDigits(text)
    .reverse()
    .map((digit, index) => (index % 2 === 1 ? 2 * digit : digit));
  const checksum = getSum(getDigits(weightedDigits.join("")));
  return checksum > 0 && checksum % 10 === 0;
}

/** Adjacent table cells also read as lines of digits, and one in ten passes the Luhn check. */
function isWrappedCard(text: string): boolean {
  return (
    text.split("\n").length <= MAX_CARD_LINE_COUNT &&
    ISSUED_CARD.test(getDigits(text).join("")) &&
    passesLuhnCheck(text)
  );
}

function hasDigitCount(
  text: string,
  { min, max }: { min: number; max: number },
): boolean {
  const { length } = getDigits(text);
  return length >= min && length <= max;
}

function isPhoneNumber(text: string): boolean {
  if (INTERNATIONAL_PREFIX.test(text))
    return hasDigitCount(text, INTERNATIONAL_DIGIT_COUNTS);
  if (LOCAL_NUMBER.test(text)) return true;
  return (
    hasDigitCount(text, NATIONAL_DIGIT_COUNTS) &&
    !NOT_PHONE_FORMATS.some((format) => format.test(text))
  );
}

function createFinder(
  pattern: RegExp,
  isValid: (text: string) => boolean = () => true,
): TextFinder {
  return (text) =>
    [...text.matchAll(pattern)].flatMap(({ index, 0: consumed, groups }) => {
      const match = groups?.candidate ?? consumed;
      return isValid(match) ? { start: index, end: index + match.length } : [];
    });
}

function createWrappedCardFinder(pattern: RegExp): TextFinder {
  const findRanges = createFinder(pattern, isWrappedCard);
  return (text, getPageText) =>
    findRanges(text).filter(
      (range) => !getPageText || hasStackedLines(getPageText(), range),
    );
}

/** Returns a finder that merges the overlapping matches of `finders`. It skips a text without `prefilter`. */
function combineFinders(
  prefilter: RegExp,
  ...finders: TextFinder[]
): TextFinder {
  return (text, getPageText) => {
    if (!prefilter.test(text)) return [];
    const ranges = finders
      .flatMap((findRanges) => findRanges(text, getPageText))
      .sort((first, second) => first.start - second.start);
    const mergedRanges: TextRange[] = [];
    for (const range of ranges) {
      const previous = mergedRanges.at(-1);
      if (previous && range.start < previous.end)
        previous.end = Math.max(previous.end, range.end);
      else mergedRanges.push(range);
    }
    return mergedRanges;
  };
}

export const PATTERN_FINDERS: Record<SensitivePattern, TextFinder> = {
  email: combineFinders(
    /@/,
    ...EMAILS.map((pattern) => createFinder(pattern)),
    (_, getPageText) => (getPageText ? findWrappedEmails(getPageText()) : []),
  ),
  phone: combineFinders(
    /\d(?:\D{0,4}\d){6}/,
    createFinder(PHONE, isPhoneNumber),
    ...[NORTH_AMERICAN_PHONE, INTERNATIONAL_PHONE, SLASHED_PHONE].map(
      (pattern) => createFinder(pattern),
    ),
  ),
  card: combineFinders(
    /\d(?:[\s-]{0,3}\d){12}/,
    createFinder(CARD, passesLuhnCheck),
    ...WRAPPED_CARDS.map(createWrappedCardFinder),
  ),
};
