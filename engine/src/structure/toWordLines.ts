import { groupConsecutive } from "@sheaf/common/collections/groupConsecutive";
import { containsCenter, getBounds } from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import type {
  StyledPageText,
  TextLine,
  TextRun,
} from "@sheaf/common/text/PageText";
import { RIGHT_TO_LEFT } from "../pdf/text/buildPageText";
import { getFontFamily } from "./fontFamilies";
import { getHorizontalGap, getVerticalGap } from "./intervals";
import type { SpanStyle, Word, WordLine } from "./PageContent";
import { sanitizeText } from "./sanitizeText";

/** The part of a word's box that lies above its baseline. */
export const ASCENT_RATIO = 0.8;
/** In font sizes. */
const MAX_LETTER_GAP = 0.3;
const MAX_TOUCHING_GAP = 0.1;
const MIN_SCRIPT_SHIFT = 0.1;
const MAX_SCRIPT_SIZE = 0.85;
const MAX_BOX_JITTER = 0.3;

export interface WebLink {
  rect: Rect;
  url: string;
}

/** Returns the y of the baseline in a level word's box. */
export function getBaseline({ y, h }: Rect): number {
  return y + ASCENT_RATIO * h;
}

function toSpanStyle(
  run: TextRun,
  mainRun: TextRun,
  line: TextLine,
): SpanStyle {
  const shift = (mainRun.origin.y - run.origin.y) / mainRun.fontSize;
  const isScript =
    line.angle === 0 &&
    run.fontSize <= MAX_SCRIPT_SIZE * mainRun.fontSize &&
    Math.abs(shift) >= MIN_SCRIPT_SHIFT;
  const script = shift > 0 ? "superscript" : "subscript";
  const { fontSize } = isScript ? mainRun : run;
  return {
    fontFamily: getFontFamily(run),
    fontSize: Math.max(1, Math.round(2 * fontSize) / 2),
    color: run.color,
    isBold: run.isBold,
    isItalic: run.isItalic,
    isUnderlined: false,
    isMonospace: run.isMonospace,
    script: isScript ? script : null,
    url: null,
  };
}

/** Splits at spaces, and at the gaps that separate cells in scripts without spaces. */
function splitRun(
  { text, characterRects }: StyledPageText,
  run: TextRun,
  style: SpanStyle,
): Word[] {
  const words: Word[] = [];
  let letters: { rect: Rect }[] = [];
  for (let offset = run.start; offset <= run.end; offset++) {
    const rect = offset < run.end ? characterRects[offset] : null;
    const last = letters[letters.length - 1];
    if (
      last &&
      (!rect ||
        getHorizontalGap(last.rect, rect) > MAX_LETTER_GAP * run.fontSize)
    ) {
      const start = offset - letters.length;
      words.push({
        text: sanitizeText(text.slice(start, offset)),
        style,
        rect: getBounds(letters),
        followsSpace: !characterRects[start - 1],
      });
      letters = [];
    }
    if (rect) letters.push({ rect });
  }
  return words;
}

/** Fonts declare very different heights, so a level word gets a box one font size tall. */
function normalizeHeight(
  { rect, style }: Word,
  firstRect: Rect,
  baseline: number,
): Rect {
  const shift = rect.y + rect.h / 2 - (firstRect.y + firstRect.h / 2);
  const isShifted = Math.abs(shift) > MAX_BOX_JITTER * style.fontSize;
  const y = baseline + (isShifted ? shift : 0) - ASCENT_RATIO * style.fontSize;
  return { x: rect.x, y, w: rect.w, h: style.fontSize };
}

function readLineWords(
  pageText: StyledPageText,
  line: TextLine,
  runs: readonly TextRun[],
): Word[] {
  const mainRun = runs.find(({ fontSize }) => fontSize === line.fontSize);
  return runs.flatMap((run) => {
    const style = toSpanStyle(run, mainRun ?? run, line);
    const words = splitRun(pageText, run, style);
    const firstRect = words[0]?.rect;
    const { origin } = style.script && mainRun ? mainRun : run;
    if (line.angle === 0 && firstRect)
      for (const word of words)
        word.rect = normalizeHeight(word, firstRect, origin.y);
    return words;
  });
}

function applyLinks(words: readonly Word[], links: readonly WebLink[]): void {
  for (const word of words) {
    const link = links.find(({ rect }) => containsCenter(rect, word.rect));
    if (link) word.style = { ...word.style, url: link.url };
  }
}

/** A line is cut where its logical order jumps over a long Latin word or number to the punctuation at its other end. */
function joinTouchingLines(lines: readonly WordLine[]): WordLine[] {
  return groupConsecutive(lines, (previous, { words, angle }) => {
    const [first, second] = [getBounds(previous.words), getBounds(words)];
    const tolerance = MAX_TOUCHING_GAP * words[0]!.style.fontSize;
    return (
      angle === 0 &&
      previous.angle === 0 &&
      getVerticalGap(first, second) < -second.h / 2 &&
      Math.abs(getHorizontalGap(first, second)) <= tolerance
    );
  }).map(([line, ...others]) => {
    for (const { words } of others) words[0]!.followsSpace = false;
    return { ...line, words: [line, ...others].flatMap(({ words }) => words) };
  });
}

export function toWordLines(
  pageText: StyledPageText,
  links: readonly WebLink[],
): WordLine[] {
  let runIndex = 0;
  const lines = pageText.lines.flatMap((line) => {
    const firstRunIndex = runIndex;
    while ((pageText.runs[runIndex]?.start ?? Infinity) < line.end) runIndex++;
    const runs = pageText.runs.slice(firstRunIndex, runIndex);
    const words = readLineWords(pageText, line, runs).filter(
      ({ text }) => text !== "",
    );
    applyLinks(words, links);
    const isRecognized = runs.every(({ isInvisible }) => isInvisible);
    return words.length > 0 ? [{ words, angle: line.angle, isRecognized }] : [];
  });
  return RIGHT_TO_LEFT.test(pageText.text) ? joinTouchingLines(lines) : lines;
}
