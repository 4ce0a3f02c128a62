import type { ObjectCipher } from "./encryption";
import { formatName, formatString } from "./formatTokens";
import {
  ByteString,
  Dictionary,
  toIndirectObject,
  type IndirectObject,
  type PdfValue,
} from "./values";

// PDF has no exponent notation, which String uses outside this range.
const MIN_PLAIN_MAGNITUDE = 1e-6;
const MAX_PLAIN_MAGNITUDE = Number.MAX_SAFE_INTEGER;
const MAX_FRACTION_DIGITS = 20;

export interface FormatContext {
  formatReference(object: IndirectObject): string;
  cipher?: ObjectCipher;
}

function formatNumber(value: number): string {
  const magnitude = Math.abs(value);
  if (magnitude > MAX_PLAIN_MAGNITUDE) return `${BigInt(value)}.0`;
  return magnitude > 0 && magnitude < MIN_PLAIN_MAGNITUDE
    ? value.toFixed(MAX_FRACTION_DIGITS)
    : String(value);
}

function formatDictionary(
  dictionary: Dictionary,
  context: FormatContext,
): string {
  let text = "<<";
  dictionary.forEach((value, key) => {
    const valueText = formatValue(value, context);
    if (valueText !== "null") text += `${formatName(key)} ${valueText}`;
  });
  return `${text}>>`;
}

/** Returns the PDF syntax of `value`, with one character per byte. */
export function formatValue(value: PdfValue, context: FormatContext): string {
  if (typeof value === "number") return formatNumber(value);
  if (typeof value === "string") return formatName(value);
  if (typeof value === "boolean" || value === null) return String(value);
  if (Array.isArray(value))
    return `[${value.map((item) => formatValue(item, context)).join(" ")}]`;
  if (value instanceof Dictionary) return formatDictionary(value, context);
  if (value instanceof ByteString) {
    const binary =
      context.cipher?.transformString(value.binary) ?? value.binary;
    return formatString(binary);
  }
  return context.formatReference(toIndirectObject(value));
}
