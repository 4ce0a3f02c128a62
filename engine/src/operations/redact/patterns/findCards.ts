import { getSum } from "@sheaf/common/math/getSum";
import type { TextFinder } from "@sheaf/common/text/findText";
import { combineFinders, createFinder, getDigits } from "./finders";
import { hasStackedLines } from "../stackedLines";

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
/** American Express, then Mastercard, JCB, Visa, Discover and UnionPay. */
const ISSUED_CARD = /^(?:3[47]\d{13}|(?:2[2-7]|35|4\d|5[1-5]|6\d)\d{14})$/;
const MAX_CARD_LINE_COUNT = 4;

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

function createWrappedCardFinder(pattern: RegExp): TextFinder {
  const findRanges = createFinder(pattern, isWrappedCard);
  return (text, getPageText) =>
    findRanges(text).filter(
      (range) => !getPageText || hasStackedLines(getPageText(), range),
    );
}

export const findCards = combineFinders(
  /\d(?:[\s-]{0,3}\d){12}/,
  createFinder(CARD, passesLuhnCheck),
  ...WRAPPED_CARDS.map(createWrappedCardFinder),
);
