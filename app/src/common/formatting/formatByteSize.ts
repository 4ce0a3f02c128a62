import { KILOBYTE } from "@sheaf/common/limits";

const UNITS = ["B", "KB", "MB", "GB"];
const FIRST_FRACTIONAL_UNIT_INDEX = UNITS.indexOf("MB");

export function formatByteSize(byteCount: number, locale: string): string {
  let amount = byteCount;
  let unitIndex = 0;
  while (Math.round(amount) >= KILOBYTE && unitIndex < UNITS.length - 1) {
    amount /= KILOBYTE;
    unitIndex++;
  }
  const hasFraction =
    unitIndex >= FIRST_FRACTIONAL_UNIT_INDEX ? amount < 100 : amount < 10;
  return `${amount.toLocaleString(locale, { maximumFractionDigits: hasFraction ? 1 : 0 })}\u00a0${UNITS[unitIndex]}`;
}
