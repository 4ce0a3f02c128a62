import { groupConsecutive } from "@sheaf/common/collections/groupConsecutive";
import { getBounds } from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import type {
  StyledPageText,
  TextBox,
  TextLine,
  TextRun,
} from "@sheaf/common/text/PageText";
import { MAX_BASELINE_SHIFT } from "../pdf/text/readRuns";
import type { InkMask } from "./InkMask";

/** Underscores and dot leaders, which are written on rather than replaced. */
const FILL_IN_RULE = /_{2,}|\.{4,}|…{2,}/g;
/** In font sizes. Justified text stays below it. */
const MAX_WORD_GAP = 1;
/** Spaces, and glyphs with no Unicode value, such as a symbol font's bullet, which cannot be written again. */
const SKIPPED_CHARACTER = /[ \p{Co}\p{Cc}\ufffd]/u;
const ONLY_DOTS = /^[. ]+$/;

/** A line of upright, visible text, or the part of one that has its own table cell, colour, weight, slant or baseline. */
export interface TextCell extends TextBox {
  /** The run that styles most of its characters. */
  mainRun: TextRun;
  /** The bounds of the cell and of the differently styled ones that adjoin it, which share this object. */
  phraseRect: Rect;
}

interface Character {
  textIndex: number;
  rect: Rect;
  run: TextRun;
}

function hasVerticalRule(mask: InkMask, gap: Rect): boolean {
  const { x, y } = mask.toPixel(gap);
  return Array.from({ length: mask.toPixelCount(gap.w) }).some(
    (_, offset) =>
      !mask.isInk(x + offset - 1, y) &&
      mask.measureInkRun(x + offset, y, 0, 1) >= mask.toPixelCount(gap.h),
  );
}

function isSamePhrase(
  mask: InkMask,
  previous: Character,
  { rect, run }: Character,
): boolean {
  const x = previous.rect.x + previous.rect.w;
  const gap = { ...rect, x, w: rect.x - x };
  const fontSize = Math.max(previous.run.fontSize, run.fontSize);
  return gap.w <= MAX_WORD_GAP * fontSize && !hasVerticalRule(mask, gap);
}

function isSameStyle(
  { run: first }: Character,
  { run: second }: Character,
): boolean {
  return (
    first.color === second.color &&
    first.isBold === second.isBold &&
    first.isItalic === second.isItalic &&
    Math.abs(first.origin.y - second.origin.y) <=
      MAX_BASELINE_SHIFT * first.fontSize
  );
}

/** Returns visual order, since logical neighbors are far apart where the direction changes. */
function listCharacters(
  { characterRects, runs }: StyledPageText,
  line: TextLine,
): Character[] {
  const text = line.text.replace(FILL_IN_RULE, (rule) =>
    " ".repeat(rule.length),
  );
  const lineRuns = runs.filter(
    ({ start, isInvisible }) =>
      start >= line.start && start < line.end && !isInvisible,
  );
  const characters = text.split("").flatMap((character, offset) => {
    const textIndex = line.start + offset;
    const rect = characterRects[textIndex];
    const run = lineRuns.find(
      ({ start, end }) => textIndex >= start && textIndex < end,
    );
    return rect && run && !SKIPPED_CHARACTER.test(character)
      ? { textIndex, rect, run }
      : [];
  });
  return characters.sort((first, second) => first.rect.x - second.rect.x);
}

function createCell(
  pageText: StyledPageText,
  characters: readonly Character[],
  phraseRect: Rect,
): TextCell {
  const textIndexes = characters.map(({ textIndex }) => textIndex);
  const [start, end] = [Math.min(...textIndexes), Math.max(...textIndexes) + 1];
  return {
    start,
    end,
    text: pageText.text.slice(start, end),
    rect: getBounds(characters),
    phraseRect,
    mainRun: characters
      .map(({ run }) => run)
      .reduce((longest, run) =>
        run.text.length > longest.text.length ? run : longest,
      ),
  };
}

/** Splits the page's lines at wide gaps, fill-in rules, style changes and the cell borders that `mask` shows. */
export function listTextCells(
  pageText: StyledPageText,
  mask: InkMask,
): TextCell[] {
  return pageText.lines
    .filter(({ angle }) => angle === 0)
    .flatMap((line) =>
      groupConsecutive(listCharacters(pageText, line), (previous, character) =>
        isSamePhrase(mask, previous, character),
      ),
    )
    .flatMap((phrase) => {
      const phraseRect = getBounds(phrase);
      return groupConsecutive(phrase, isSameStyle).map((characters) =>
        createCell(pageText, characters, phraseRect),
      );
    })
    .filter(({ text }) => !ONLY_DOTS.test(text));
}
