const DECIMAL = /^-?(\d+\.?\d*|\.\d+)$/;

/** Parses a number typed with a decimal point or comma. Any other text gives NaN. */
export function parseDecimal(text: string): number {
  const normalized = text.trim().replace(",", ".");
  return DECIMAL.test(normalized) ? Number(normalized) : NaN;
}
