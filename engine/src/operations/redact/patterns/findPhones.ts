import type { TextFinder } from "@sheaf/common/text/findText";
import type { TextRange } from "@sheaf/common/text/PageText";
import { combineFinders, createFinder, getDigits } from "./finders";
import { hasStackedLines } from "../stackedLines";

const PHONE =
  /(?<![\p{L}\d$€£#]|\d[.,/-])(?:\+ ?\d{1,3}[ .-]?)?(?:\(\+?\d{1,5}\)[ .-]?)?\d+(?:(?:[ .\u00a0\u2010-\u2013]|-\n?)\d{2,})*(?![\p{L}\d%]|[,/:]\d)/gu;
/** These shapes are distinct enough to be found beside other numbers and across lines. */
const NORTH_AMERICAN_PHONE =
  /(?<![\p{L}\d]|\d[.-])(?:\+1[\s.-]?|1[.-])?(?:\(\d{3}\)\s?\d{3}(?:\s|\s?[.\u2010-\u2013-]\s?)|\d{3}(\s?[.\u2010-\u2013-])\s?\d{3}\1\s?)\d{4}(?!\d|[.-]\d)/gu;
const INTERNATIONAL_PHONE =
  /\+\d{1,3} (?:\d\s?){7}\d(?:[ -]?\d){0,4}(?!\d|[.,]\d)/g;
const SLASHED_PHONE = /(?<![\d.,/-])0\d{2,4} ?\/ ?\d(?: ?\d){5,7}(?![\d/])/g;
/** Any other start could be a column of numbers. */
const WRAPPED_PHONE_START =
  /(?<![\p{L}\d$€£#]|\d[.,/-])(?=\(?\+\d|\(\d|0\d|\d{3} \d)/u;
const PHONE_LINE = /[\d(+-](?:[\d()-]| (?=[\d(])){0,18}/;
const WRAPPED_PHONES = [1, 2, 3, 4].map(
  (breakCount) =>
    new RegExp(
      String.raw`${WRAPPED_PHONE_START.source}(?=(?<candidate>(?:${PHONE_LINE.source}\n){${breakCount}}${PHONE_LINE.source})(?<=\d)(?![\p{L}\d%]|[ .,/:-]\d))`,
      "gu",
    ),
);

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

/** A number that starts the line after a complete phone number is often a street number. */
function createWrappedPhoneFinder(pattern: RegExp): TextFinder {
  const findRanges = createFinder(pattern, (text) =>
    isPhoneNumber(text.replaceAll("\n", " ")),
  );
  const endsPhone = (text: string, { start, end }: TextRange): boolean =>
    text[end] !== " " ||
    getDigits(text.slice(start, text.lastIndexOf("\n", end))).length <
      NATIONAL_DIGIT_COUNTS.min;
  return (text, getPageText) =>
    getPageText
      ? findRanges(text).filter(
          (range) =>
            endsPhone(text, range) && hasStackedLines(getPageText(), range),
        )
      : [];
}

export const findPhones = combineFinders(
  /\d(?:\D{0,4}\d){6}/,
  createFinder(PHONE, isPhoneNumber),
  ...[NORTH_AMERICAN_PHONE, INTERNATIONAL_PHONE, SLASHED_PHONE].map((pattern) =>
    createFinder(pattern),
  ),
  ...WRAPPED_PHONES.map(createWrappedPhoneFinder),
);
