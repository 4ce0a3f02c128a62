import { toDegrees } from "@sheaf/common/geometry/angles";
import type { Matrix } from "@sheaf/common/geometry/matrix";
import type { Point, Rect } from "@sheaf/common/geometry/types";
import { withAllocation } from "../runtime";
import { readCharacterTexts, type TextPage } from "./TextPage";

/** The layout of EPDF_PAGE_CHAR_GEOMETRY, in floats. It starts with the loose box. */
const RECORD_FLOAT_COUNT = 33;
const MATRIX_OFFSET = 24;
const FONT_SIZE_OFFSET = 32;

/** PDFium's replacement for a hyphen and the line break after it. */
const WRAP_HYPHEN = "\ufffe";
const WHITE_SPACE = /\s/;
const ALEF = /[\u0622\u0623\u0625\u0627]/;
const LAM = "\u0644";
const LIGATURE_END = /[a-z]/;
/** In font sizes. */
const MAX_KERNING = 0.08;

/** A character that is not white space, in displayed points. */
export interface Glyph {
  text: string;
  rect: Rect;
  /** Degrees clockwise. */
  angle: number;
  fontSize: number;
  followsSpace: boolean;
  /** PDFium's index. */
  characterIndex: number;
}

// One call for the page: a call per character costs more than parsing the page.
function readRecords({
  runtime,
  pointer,
  characterCount,
}: TextPage): Float32Array {
  const byteCount =
    characterCount * RECORD_FLOAT_COUNT * Float32Array.BYTES_PER_ELEMENT;
  return withAllocation(runtime, byteCount, (buffer) => {
    runtime.fn.EPDFText_GetPageGeometry(pointer, 0, characterCount, buffer);
    return new Float32Array(runtime.mem.readBytes(buffer, byteCount).buffer);
  });
}

/** Two decimals keep the JSON of a page small. */
function roundPoints(value: number): number {
  return Math.round(value * 100) / 100;
}

/** Applies `matrix`, without its translation, to the two floats at `offset`. */
function transformVector(
  records: Float32Array,
  offset: number,
  matrix: Matrix,
): Point {
  const x = records[offset] ?? 0;
  const y = records[offset + 1] ?? 0;
  return { x: matrix[0] * x + matrix[2] * y, y: matrix[1] * x + matrix[3] * y };
}

function decodeGeometry(
  records: Float32Array,
  characterIndex: number,
  matrix: Matrix,
): Pick<Glyph, "rect" | "angle" | "fontSize"> {
  const start = characterIndex * RECORD_FLOAT_COUNT;
  const corner = transformVector(records, start, matrix);
  const opposite = transformVector(records, start + 2, matrix);
  const baseline = transformVector(records, start + MATRIX_OFFSET, matrix);
  const up = transformVector(records, start + MATRIX_OFFSET + 2, matrix);
  const verticalScale =
    (up.x * baseline.y - up.y * baseline.x) /
    (Math.sqrt(baseline.x ** 2 + baseline.y ** 2) || 1);
  const fontSize = records[start + FONT_SIZE_OFFSET] ?? 0;
  return {
    rect: {
      x: roundPoints(Math.min(corner.x, opposite.x) + matrix[4]),
      y: roundPoints(Math.min(corner.y, opposite.y) + matrix[5]),
      w: roundPoints(Math.abs(opposite.x - corner.x)),
      h: roundPoints(Math.abs(opposite.y - corner.y)),
    },
    angle:
      Math.round(toDegrees(Math.atan2(baseline.y, baseline.x)) + 360) % 360,
    fontSize: roundPoints(Math.abs(fontSize * verticalScale)),
  };
}

/** PDFium reverses the lam-alef ligature's two letters along with the rest of an Arabic line. */
function restoreLamAlefOrder(glyphs: readonly Glyph[]): void {
  glyphs.forEach((glyph, index) => {
    const previous = glyph.text === LAM ? glyphs[index - 1] : undefined;
    if (previous?.rect.x === glyph.rect.x && ALEF.test(previous.text))
      [previous.text, glyph.text] = [glyph.text, previous.text];
  });
}

/** InDesign draws a space under a ligature, which would read "Offi ce". A ligature's letters share one box. */
function dropSpacesUnderLigatures(glyphs: readonly Glyph[]): void {
  glyphs.forEach((glyph, index) => {
    const previous = glyph.followsSpace ? glyphs[index - 1] : undefined;
    if (!previous || previous.rect.x !== glyphs[index - 2]?.rect.x) return;
    const { x, y, w } = previous.rect;
    const distance = Math.hypot(glyph.rect.x - x - w, glyph.rect.y - y);
    if (
      LIGATURE_END.test(previous.text) &&
      distance <= MAX_KERNING * glyph.fontSize
    )
      glyph.followsSpace = false;
  });
}

export function readGlyphs(textPage: TextPage, toDisplay: Matrix): Glyph[] {
  if (textPage.characterCount === 0) return [];
  const records = readRecords(textPage);
  const glyphs: Glyph[] = [];
  let followsSpace = false;
  readCharacterTexts(textPage).forEach((text, characterIndex) => {
    if (text === "") return;
    const isSpace = WHITE_SPACE.test(text);
    if (!isSpace) {
      const { rect, angle, fontSize } = decodeGeometry(
        records,
        characterIndex,
        toDisplay,
      );
      glyphs.push({
        text: text === WRAP_HYPHEN ? "-" : text,
        followsSpace,
        characterIndex,
        rect,
        angle,
        fontSize,
      });
    }
    followsSpace = isSpace;
  });
  restoreLamAlefOrder(glyphs);
  dropSpacesUnderLigatures(glyphs);
  return glyphs;
}
