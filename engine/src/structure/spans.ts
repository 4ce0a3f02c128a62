import { getContrastRatio } from "@sheaf/common/color/getContrastRatio";
import { BLACK, WHITE } from "@sheaf/common/color/namedColors";
import type { Cell } from "./DocumentModel";
import type { Span, SpanStyle } from "./PageContent";

const MIN_LEGIBLE_CONTRAST = 1.4;
const SUPERSCRIPT_DIGITS = "⁰¹²³⁴⁵⁶⁷⁸⁹";
const RIGHT_TO_LEFT_START = /^\P{L}*[\p{sc=Arabic}\p{sc=Hebrew}]/u;

function toPlainText({ text, style }: Span): string {
  return style.script === "superscript"
    ? text.replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS.charAt(Number(digit)))
    : text;
}

/** Raised digits stay raised, so that a footnote mark does not become part of a number. */
export function getText(spans: readonly Span[]): string {
  return spans.map(toPlainText).join("");
}

export function getCellText(cell: Cell | null): string {
  return cell ? getText(cell.spans) : "";
}

export function isRightToLeft(text: string): boolean {
  return RIGHT_TO_LEFT_START.test(text);
}

/** Returns the style of the longest span. `spans` must not be empty. */
export function getMainStyle(spans: readonly Span[]): SpanStyle {
  return spans.reduce((longest, span) =>
    span.text.length > longest.text.length ? span : longest,
  ).style;
}

/** Light text loses its dark background in a flowing document, and must stay visible. */
export function ensureLegibleColors(
  spans: readonly Span[],
  fillColor: string | null = null,
): Span[] {
  const isLegible = (color: string): boolean =>
    getContrastRatio(color, fillColor ?? WHITE) >= MIN_LEGIBLE_CONTRAST;
  return spans.map(({ text, style }) => ({
    text,
    style: { ...style, color: [style.color, BLACK].find(isLegible) ?? WHITE },
  }));
}

function isSameStyle(first: SpanStyle, second: SpanStyle): boolean {
  return (
    first === second ||
    (Object.keys(first) as (keyof SpanStyle)[]).every(
      (key) => first[key] === second[key],
    )
  );
}

/** Appends `span` after `separator`, and extends the last span if the style is the same. */
export function appendSpan(
  spans: Span[],
  separator: string,
  { text, style }: Span,
): void {
  const last = spans.at(-1);
  if (!last) spans.push({ text, style });
  else if (isSameStyle(last.style, style)) last.text += separator + text;
  else if (last.style.url || last.style.script || last.style.isUnderlined)
    spans.push({ text: separator + text, style });
  else {
    last.text += separator;
    spans.push({ text, style });
  }
}
