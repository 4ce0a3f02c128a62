import { getUnionRect } from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import { groupConsecutive } from "@sheaf/common/groupConsecutive";
import type {
  StyledPageText,
  TextBox,
  TextLine,
  TextRun,
} from "@sheaf/common/text/PageText";
import type { InkMask } from "./InkMask";

/** Underscores and dot leaders, which are written on rather than replaced. */
const FILL_IN_RULE = /_{2,}|\.{4,}|…{2,}/g;
/** In font sizes. Justified text stays below it. */
const MAX_WORD_GAP = 1;

/** A line of upright, visible text, or the part of one that is in a table cell. */
export interface TextCell extends TextBox {
  /** The run that styles most of its characters. */
  mainRun: TextRun;
}

interface Character {
  textIndex: number;
  rect: Rect;
}

function hasVerticalRule(mask: InkMask, gap: Rect): boolean {
  const { x, y } = mask.toPixel(gap);
  return Array.from({ length: mask.toPixelCount(gap.w) }).some(
    (_, offset) =>
      !mask.isInk(x + offset - 1, y) &&
      mask.measureInkRun(x + offset, y, 0, 1) >= mask.toPixelCount(gap.h),
  );
}

function isSameCell(
  mask: InkMask,
  line: TextLine,
  previous: Rect,
  rect: Rect,
): boolean {
  const x = Math.min(previous.x + previous.w, rect.x + rect.w);
  const gap = { ...rect, x, w: Math.max(previous.x, rect.x) - x };
  return gap.w <= MAX_WORD_GAP * line.fontSize && !hasVerticalRule(mask, gap);
}

function listCharacters(
  { characterRects }: StyledPageText,
  line: TextLine,
): Character[] {
  const text = line.text.replace(FILL_IN_RULE, (rule) =>
    " ".repeat(rule.length),
  );
  return text.split("").flatMap((character, offset) => {
    const textIndex = line.start + offset;
    const rect = characterRects[textIndex];
    return rect && character !== " " ? { textIndex, rect } : [];
  });
}

function createCell(
  pageText: StyledPageText,
  characters: readonly Character[],
): TextCell[] {
  const textIndexes = characters.map(({ textIndex }) => textIndex);
  const [start, end] = [Math.min(...textIndexes), Math.max(...textIndexes) + 1];
  const getOverlap = (run: TextRun): number =>
    Math.min(end, run.end) - Math.max(start, run.start);
  const mainRun = pageText.runs.reduce((best, run) =>
    getOverlap(run) > getOverlap(best) ? run : best,
  );
  if (mainRun.isInvisible) return [];
  const rect = getUnionRect(characters.map((character) => character.rect));
  return [{ start, end, text: pageText.text.slice(start, end), rect, mainRun }];
}

/** Splits the page's lines at wide gaps, at fill-in rules, and at the cell borders that `mask` shows. */
export function listTextCells(
  pageText: StyledPageText,
  mask: InkMask,
): TextCell[] {
  return pageText.lines
    .filter(({ angle }) => angle === 0)
    .flatMap((line) =>
      groupConsecutive(
        // In visual order, since logical neighbours are far apart where the direction changes.
        listCharacters(pageText, line).sort(
          (first, second) => first.rect.x - second.rect.x,
        ),
        (previous, character) =>
          isSameCell(mask, line, previous.rect, character.rect),
      ),
    )
    .flatMap((characters) => createCell(pageText, characters));
}
