import { toDisplayedRect } from "@sheaf/common/geometry/pageTransform";
import { getBounds, inflateRect } from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import { BYTES_PER_PIXEL, type Raster } from "../../messaging/Raster";
import { TEXT_OBJECT } from "../pageObjects";
import type { PdfDocument } from "../PdfDocument";
import { rasterizePage } from "../rasterizePage";
import { readOutputs } from "../readOutputs";
import { listPixelRows } from "../removal/listPixelRows";
import type { Glyph } from "../text/readGlyphs";
import type { TextPage } from "../text/TextPage";
import {
  findSuspectWords,
  MAX_CHANNEL_DIFFERENCE,
  type SuspectWord,
} from "./findSuspectWords";
import { listAnnotationCovers } from "./listAnnotationCovers";

const RASTER_OPTIONS = {
  pixelsPerPoint: 2,
  maxPixelCount: 4_000_000,
};
/** PDFium's built-in fonts draw these without a substitute font. */
const BUILT_IN_CHARACTER = /^[!-ÿ€‘’“”–—•…]$/;

/** Whether `rows` has pixels, and each of its bytes is close to the expected one. */
function matchesPixels(
  rows: readonly Uint8Array[],
  getExpectedByte: (rowIndex: number, offset: number) => number,
): boolean {
  return (
    rows.length > 0 &&
    rows.every((row, rowIndex) =>
      row.every(
        (value, offset) =>
          Math.abs(value - getExpectedByte(rowIndex, offset)) <=
          MAX_CHANNEL_DIFFERENCE,
      ),
    )
  );
}

function hasEmbeddedFont(
  { runtime: { fn }, pointer }: TextPage,
  { characterIndex }: Glyph,
): boolean {
  const object = fn.FPDFText_GetTextObject(pointer, characterIndex);
  return fn.FPDFFont_GetIsEmbedded(fn.FPDFTextObj_GetFont(object)) === 1;
}

function readInkRect(
  { runtime, pointer, geometry }: TextPage,
  { characterIndex }: Glyph,
): Rect {
  const [left = 0, right = 0, bottom = 0, top = 0] = readOutputs(
    runtime,
    "f64",
    4,
    (getPointer) =>
      runtime.fn.FPDFText_GetCharBox(
        pointer,
        characterIndex,
        getPointer(0),
        getPointer(1),
        getPointer(2),
        getPointer(3),
      ),
  );
  return toDisplayedRect([left, bottom, right, top], geometry);
}

/** Renders `region` with all graphics, and with the text objects that `isTextDrawn` selects. */
type Rasterizer = (
  region: Rect,
  isTextDrawn: (paintIndex: number) => boolean,
) => Raster;

function collectPaintIndexes(words: readonly SuspectWord[]): Set<number> {
  return new Set(words.flatMap(({ paintIndexes }) => paintIndexes));
}

/** Returns the glyphs of the words whose area has one colour when no other text is drawn. */
function findGlyphsOnBlankAreas(
  words: readonly SuspectWord[],
  rasterize: Rasterizer,
): Glyph[] {
  if (words.length === 0) return [];
  const region = inflateRect(getBounds(words), 1);
  const paintIndexes = collectPaintIndexes(words);
  const raster = rasterize(region, (paintIndex) =>
    paintIndexes.has(paintIndex),
  );
  return words.flatMap(({ glyphs, rect }) => {
    const rows = listPixelRows(raster, region, rect);
    const isBlank = matchesPixels(
      rows,
      (_, offset) => rows[0]![offset % BYTES_PER_PIXEL]!,
    );
    return isBlank ? glyphs : [];
  });
}

/** Returns the glyphs whose pixels are the same with and without `words`. */
function findGlyphsWithoutInk(
  words: readonly SuspectWord[],
  rasterize: Rasterizer,
  textPage: TextPage,
): Glyph[] {
  if (words.length === 0) return [];
  const region = inflateRect(getBounds(words), 1);
  const paintIndexes = collectPaintIndexes(words);
  const withWords = rasterize(region, () => true);
  const withoutWords = rasterize(
    region,
    (paintIndex) => !paintIndexes.has(paintIndex),
  );
  return words.flatMap(({ glyphs }) => {
    const hiddenGlyphs = glyphs.filter((glyph) => {
      const rect = readInkRect(textPage, glyph);
      const backgroundRows = listPixelRows(withoutWords, region, rect);
      return matchesPixels(
        listPixelRows(withWords, region, rect),
        (rowIndex, offset) => backgroundRows[rowIndex]![offset]!,
      );
    });
    // A word that an icon or a field covers only at one end stays whole.
    return hiddenGlyphs.length >= glyphs.length / 2 ? hiddenGlyphs : [];
  });
}

/** Drops the glyphs that the page does not show: covered, transparent on a blank area, or in their background's colour. */
export function omitHiddenGlyphs(
  document: PdfDocument,
  pageIndex: number,
  textPage: TextPage,
  glyphs: Glyph[],
): Glyph[] {
  const covers = listAnnotationCovers(document, pageIndex);
  const words = findSuspectWords(textPage, glyphs, covers).filter((word) =>
    word.glyphs.every(
      (glyph) =>
        BUILT_IN_CHARACTER.test(glyph.text) || hasEmbeddedFont(textPage, glyph),
    ),
  );
  if (words.length === 0) return glyphs;
  const rasterize: Rasterizer = (region, isTextDrawn) =>
    rasterizePage(document, pageIndex, {
      ...RASTER_OPTIONS,
      region,
      includesAnnotations: covers.length > 0,
      isDrawn: ({ type }, paintIndex) =>
        type !== TEXT_OBJECT || isTextDrawn(paintIndex),
    });
  const hiddenGlyphs = [
    ...findGlyphsOnBlankAreas(
      words.filter((word) => word.mayBeTranscript),
      rasterize,
    ),
    ...findGlyphsWithoutInk(
      words.filter((word) => !word.mayBeTranscript),
      rasterize,
      textPage,
    ),
  ];
  const hiddenIndexes = new Set(
    hiddenGlyphs.map(({ characterIndex }) => characterIndex),
  );

  const visibleGlyphs: Glyph[] = [];
  let followsSpace = false;
  for (const glyph of glyphs) {
    followsSpace ||= glyph.followsSpace;
    if (hiddenIndexes.has(glyph.characterIndex)) continue;
    visibleGlyphs.push({ ...glyph, followsSpace });
    followsSpace = false;
  }
  return visibleGlyphs;
}
