import { getBoundingRect } from "@sheaf/common/geometry/rects";
import { UNITS_PER_EM } from "./FontFile";
import type { Contour } from "./OutlineReader";

// Tables are built as arrays of 16-bit words, in the field order of the OpenType specification.
type Words = number[];

const WORD_BYTES = 2;
const VERSION_1: Words = [1, 0];
const HEAD_MAGIC_NUMBER = 0x5f0f3cf5;
const LONG_LOCA_FORMAT = 1;
/** searchRange, entrySelector and rangeShift of a directory with six tables. */
const DIRECTORY_SEARCH_FIELDS: Words = [64, 2, 32];
const DIRECTORY_HEADER_BYTES = 12;
const TABLE_RECORD_BYTES = 16;

/** In font units. */
export interface TrueTypeGlyph {
  width: number;
  contours: Contour[];
}

export interface VerticalMetrics {
  ascent: number;
  /** Negative. */
  descent: number;
}

function encodeUint32(value: number): Words {
  return [value >>> 16, value & 0xffff];
}

function createZeros(count: number): Words {
  return Array<number>(count).fill(0);
}

/** `bytes` must have an even length. */
function packBytes(bytes: readonly number[]): Words {
  return bytes.flatMap((byte, index) =>
    index % 2 ? [] : (byte << 8) | (bytes[index + 1] ?? 0),
  );
}

/** Returns `[xMin, yMin, xMax, yMax]`. */
export function getOutlineBox(
  glyphs: readonly TrueTypeGlyph[],
): [number, number, number, number] {
  const points = glyphs.flatMap(({ contours }) => contours.flat());
  if (points.length === 0) return [0, 0, 0, 0];
  const { x, y, w, h } = getBoundingRect(points);
  return [x, y, x + w, y + h];
}

function encodeGlyph(glyph: TrueTypeGlyph): Words {
  const points = glyph.contours.flat();
  const [firstPoint] = points;
  if (!firstPoint) return [];
  // Flags take one byte a point, so repeating a point keeps the coordinates word-aligned.
  const paddingCount = points.length % 2;
  if (paddingCount) points.unshift(firstPoint);
  let endIndex = paddingCount - 1;
  const instructionLength = 0;
  return [
    glyph.contours.length,
    ...getOutlineBox([glyph]),
    ...glyph.contours.map((contour) => (endIndex += contour.length)),
    instructionLength,
    ...packBytes(points.map(({ isOnCurve }) => Number(isOnCurve))),
    ...points.map(({ x }, index) => x - (points[index - 1]?.x ?? 0)),
    ...points.map(({ y }, index) => y - (points[index - 1]?.y ?? 0)),
  ];
}

/** Returns the tables in tag order. */
function createTables(
  glyphs: readonly TrueTypeGlyph[],
  { ascent, descent }: VerticalMetrics,
): Record<string, Words> {
  const getMaximum = (getValue: (glyph: TrueTypeGlyph) => number): number =>
    glyphs.reduce((maximum, glyph) => Math.max(maximum, getValue(glyph)), 0);
  const maxWidth = getMaximum(({ width }) => width);
  const maxPointCount = getMaximum(
    ({ contours }) => contours.flat().length + 1,
  );
  const maxContourCount = getMaximum(({ contours }) => contours.length);
  const [flags, caretSlopeRise, maxZoneCount] = [0, 1, 1];
  const encodedGlyphs = glyphs.map(encodeGlyph);
  let glyphOffset = 0;
  const endOffsets = encodedGlyphs.map(
    (words) => (glyphOffset += words.length * WORD_BYTES),
  );
  // prettier-ignore
  return {
    glyf: encodedGlyphs.flat(),
    head: [VERSION_1, createZeros(4), encodeUint32(HEAD_MAGIC_NUMBER), flags, UNITS_PER_EM,
      createZeros(8), getOutlineBox(glyphs), createZeros(3), LONG_LOCA_FORMAT, 0].flat(),
    hhea: [VERSION_1, ascent, descent, 0, maxWidth, createZeros(3), caretSlopeRise,
      createZeros(7), glyphs.length].flat(),
    hmtx: glyphs.flatMap((glyph) => [glyph.width, getOutlineBox([glyph])[0]]),
    loca: [0, ...endOffsets].flatMap(encodeUint32),
    maxp: [VERSION_1, glyphs.length, maxPointCount, maxContourCount, createZeros(2),
      maxZoneCount, createZeros(8)].flat(),
  };
}

function getChecksum(words: Words): number {
  return words.reduce(
    (sum, word, index) =>
      (sum + (index % 2 ? word & 0xffff : word << 16)) >>> 0,
    0,
  );
}

/** Returns an unhinted font with the six tables that a PDF CIDFontType2 needs. Glyph ids are indexes into `glyphs`. */
export function encodeTrueType(
  glyphs: readonly TrueTypeGlyph[],
  metrics: VerticalMetrics,
): Uint8Array {
  const tables = Object.entries(createTables(glyphs, metrics));
  const directory = [...VERSION_1, tables.length, ...DIRECTORY_SEARCH_FIELDS];
  let byteCount = DIRECTORY_HEADER_BYTES + tables.length * TABLE_RECORD_BYTES;
  const body = tables.flatMap(([tag, words]) => {
    directory.push(
      ...packBytes([...tag].map((character) => character.charCodeAt(0))),
      ...[getChecksum(words), byteCount, words.length * WORD_BYTES].flatMap(
        encodeUint32,
      ),
    );
    const alignedWords = words.concat(createZeros(words.length % 2));
    byteCount += alignedWords.length * WORD_BYTES;
    return alignedWords;
  });
  const view = new DataView(new ArrayBuffer(byteCount));
  directory
    .concat(body)
    .forEach((word, index) => view.setUint16(index * WORD_BYTES, word));
  return new Uint8Array(view.buffer);
}
