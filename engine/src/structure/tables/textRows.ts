import { getBounds, getRectCenter } from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import type { Phrase } from "../phrases";

/** Between the centres of two phrases, in font sizes. */
const MAX_ROW_SHIFT = 0.45;
/** An amount, a date or a code: digits, and no word. */
const NUMERIC_TEXT = /^(?=.*\d)\P{L}+$/u;
/** A currency code, or a debit or credit mark, beside an amount with cents. */
const LABELLED_AMOUNT =
  /^([A-Z]{1,3}\$? ?)?\P{L}*\d[.,]\d\d\)?( ?([A-Z]{2,3}|[CD]r))?$/u;

/** The phrases at one height, from left to right. */
export interface TextRow {
  phrases: Phrase[];
  rect: Rect;
}

export function isNumeric({ text }: { text: string }): boolean {
  return NUMERIC_TEXT.test(text) || LABELLED_AMOUNT.test(text);
}

export function groupTextRows(phrases: readonly Phrase[]): TextRow[] {
  const getY = ({ rect }: Phrase): number => getRectCenter(rect).y;
  const groups: [Phrase, ...Phrase[]][] = [];
  for (const phrase of [...phrases].sort(
    (first, second) => getY(first) - getY(second),
  )) {
    const group = groups.at(-1);
    const maxShift =
      MAX_ROW_SHIFT * Math.max(phrase.fontSize, group?.[0].fontSize ?? 0);
    if (group && getY(phrase) - getY(group[0]) <= maxShift) group.push(phrase);
    else groups.push([phrase]);
  }
  return groups.map((group) => ({
    phrases: group.sort((first, second) => first.rect.x - second.rect.x),
    rect: getBounds(group),
  }));
}

export function hasSeveralPhrases({ phrases }: TextRow): boolean {
  return phrases.length > 1;
}
