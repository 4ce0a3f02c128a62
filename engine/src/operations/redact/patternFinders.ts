import type { TextFinder } from "@sheaf/common/text/findText";
import type { SensitivePattern } from "@sheaf/common/tools/privacy/redactTool";

// Each pattern starts only at the start of a run, which keeps its time linear.
const EMAIL =
  /(?<![\p{L}\p{N}_%+])[\p{L}\p{N}_%+](?:[\p{L}\p{N}._%+'-]|-\n){0,63}@\n?(?:(?:[\p{L}\p{N}]|-\n?){1,63}\.){1,8}\p{L}{2,24}/gu;
const CARD =
  /(?<![\d.,])(?:\d{13,19}|\d{4}[\s-]\d{6}[\s-]\d{4,5}|\d{4}(?:[\s-]\d{4}){3})(?!\d)/g;
const PHONE =
  /(?<![\p{L}\d$€£#]|\d[.,/-])(?:\+ ?\d{1,3}[ .-]?)?(?:\(\+?\d{1,5}\)[ .-]?)?\d+(?:(?:[ .\u00a0\u2010-\u2013]|-\n?)\d{2,})*(?![\p{L}\d%]|[,/:]\d)/gu;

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
  const sum = getDigits(text)
    .reverse()
    .map((digit, index) => digit * (1 + (index % 2)))
    .reduce((total, value) => total + (value > 9 ? value - 9 : value), 0);
  return sum > 0 && sum % 10 === 0;
}

function isPhoneNumber(text: string): boolean {
  const digitCount = getDigits(text).length;
  if (/^(\(?\+|00)/.test(text)) return digitCount >= 8 && digitCount <= 15;
  if (/^\d{3}-\d{4}$/.test(text)) return true;
  return (
    digitCount >= 9 &&
    digitCount <= 12 &&
    !NOT_PHONE_FORMATS.some((format) => format.test(text))
  );
}

function createFinder(
  pattern: RegExp,
  isValid: (text: string) => boolean = () => true,
): TextFinder {
  return (text) =>
    [...text.matchAll(pattern)]
      .filter(([match]) => isValid(match))
      .map(({ index, 0: { length } }) => ({
        start: index,
        end: index + length,
      }));
}

export const PATTERN_FINDERS: Record<SensitivePattern, TextFinder> = {
  email: createFinder(EMAIL),
  phone: createFinder(PHONE, isPhoneNumber),
  card: createFinder(CARD, passesLuhnCheck),
};
