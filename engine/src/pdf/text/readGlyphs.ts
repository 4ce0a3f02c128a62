import type { Matrix } from "@sheaf/common/geometry/matrix";
import type { Rect } from "@sheaf/common/geometry/types";
import { withAllocation } from "../runtime";
import { readCharacterTexts, WRAP_HYPHEN, type TextPage } from "./TextPage";

/** The layout of EPDF_PAGE_CHAR_GEOMETRY, in floats. It starts with the loose box. */
const RECORD_FLOAT_COUNT = 33;
const MATRIX_OFFSET = 24;
const FONT_SIZE_OFFSET = 32;

const WHITE_SPACE = /\s/;
const ALEF = /[\u0622\u0623\u0625\u0627]/;
const LAM = "\u0644";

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

function decodeGeometry(
  records: Float32Array,
  characterIndex: number,
  [a, b, c, d, e, f]: Matrix,
): Pick<Glyph, "rect" | "angle" | "fontSize"> {
  const getFloat = (offset: number): number =>
    records[characterIndex * RECORD_FLOAT_COUNT + offset] ?? 0;
  const getVectorX = (offset: number): number =>
    a * getFloat(offset) + c * getFloat(offset + 1);
  const getVectorY = (offset: number): number =>
    b * getFloat(offset) + d * getFloat(offset + 1);

  const radians = Math.atan2(
    getVectorY(MATRIX_OFFSET),
    getVectorX(MATRIX_OFFSET),
  );
  const verticalScale =
    getVectorX(MATRIX_OFFSET + 2) * Math.sin(radians) -
    getVectorY(MATRIX_OFFSET + 2) * Math.cos(radians);
  return {
    rect: {
      x: roundPoints(Math.min(getVectorX(0), getVectorX(2)) + e),
      y: roundPoints(Math.min(getVectorY(0), getVectorY(2)) + f),
      w: roundPoints(Math.abs(getVectorX(2) - getVectorX(0))),
      h: roundPoints(Math.abs(getVectorY(2) - getVectorY(0))),
    },
    angle: Math.round((radians * 180) / Math.PI + 360) % 360,
    fontSize: roundPoints(Math.abs(getFloat(FONT_SIZE_OFFSET) * verticalScale)),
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

export function readGlyphs(textPage: TextPage, toDisplay: Matrix): Glyph[] {
  if (textPage.characterCount === 0) return [];
  const records = readRecords(textPage);
  const glyphs: Glyph[] = [];
  let followsSpace = false;
  readCharacterTexts(textPage).forEach((text, characterIndex) => {
    if (text === "") return;
    const isSpace = WHITE_SPACE.test(text);
    if (!isSpace) {
      glyphs.push({
        text: text === WRAP_HYPHEN ? "-" : text,
        followsSpace,
        characterIndex,
        ...decodeGeometry(records, characterIndex, toDisplay),
      });
    }
    followsSpace = isSpace;
  });
  restoreLamAlefOrder(glyphs);
  return glyphs;
}
