import { toDegrees } from "@sheaf/common/geometry/angles";
import type { Matrix } from "@sheaf/common/geometry/matrix";
import type { Point, Rect } from "@sheaf/common/geometry/types";
import { withAllocation } from "../runtime";
import { repairGlyphs } from "./repairGlyphs";
import { readCharacterTexts, type TextPage } from "./TextPage";

/** The layout of EPDF_PAGE_CHAR_GEOMETRY, in floats. It starts with the loose box. */
const RECORD_FLOAT_COUNT = 33;
const MATRIX_OFFSET = 24;
const FONT_SIZE_OFFSET = 32;

/** PDFium's replacement for a hyphen and the line break after it. */
const WRAP_HYPHEN = "\ufffe";
const WHITE_SPACE = /\s/;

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

export function readGlyphs(textPage: TextPage, toDisplay: Matrix): Glyph[] {
  if (textPage.characterCount === 0) return [];
  const records = readRecords(textPage);
  const glyphs: Glyph[] = [];
  let followsSpace = false;
  const texts = readCharacterTexts(textPage);
  texts.forEach((text, characterIndex) => {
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
  return repairGlyphs(textPage, glyphs, texts);
}
