import type { ObjectCipher } from "./encryption";
import { formatName, formatNumber, formatString } from "./formatTokens";
import {
  ByteString,
  Dictionary,
  toIndirectObject,
  type IndirectObject,
  type PdfValue,
} from "./values";

export interface FormatContext {
  formatReference(object: IndirectObject): string;
  cipher?: ObjectCipher;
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

/** Formats a value that has no references, without encrypting it. */
export function formatDirectValue(value: PdfValue): string {
  return formatValue(value, { formatReference: () => "null" });
}
