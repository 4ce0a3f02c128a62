import { toDisplayedRect } from "@sheaf/common/geometry/pageTransform";
import { getBounds, inflateRect } from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import { BYTES_PER_PIXEL, type Raster } from "../../messaging/Raster";
import { TEXT_OBJECT } from "../pageObjects";
import type { RasterizeOptions } from "../rasterizePage";
import { readOutputs } from "../readOutputs";
import { listPixelRows } from "../removal/listPixelRows";
import type { Glyph } from "../text/readGlyphs";
import type { TextPage } from "../text/TextPage";
import { MAX_CHANNEL_DIFFERENCE, type SuspectWord } from "./findSuspectWords";

/** Renders a region of the page that the words are on. */
export type Rasterizer = (
  region: Rect,
  options?: Pick<RasterizeOptions, "isDrawn" | "backdropChannels">,
) => Raster;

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

function collectPaintIndexes(words: readonly SuspectWord[]): Set<number> {
  return new Set(words.flatMap(({ paintIndexes }) => paintIndexes));
}

export function getRegion(words: readonly SuspectWord[]): Rect {
  return inflateRect(getBounds(words), 1);
}

export function rasterizeWithoutOtherText(
  words: readonly SuspectWord[],
  rasterize: Rasterizer,
): Raster {
  const paintIndexes = collectPaintIndexes(words);
  return rasterize(getRegion(words), {
    isDrawn: ({ type }, paintIndex) =>
      type !== TEXT_OBJECT || paintIndexes.has(paintIndex),
  });
}

/** Returns the glyphs whose pixels are the same in two rasters of the region of `words`. */
export function findUnchangedGlyphs(
  words: readonly SuspectWord[],
  [first, second]: [Raster, Raster],
  getRect: (glyph: Glyph) => Rect,
): Glyph[] {
  const region = getRegion(words);
  return words.flatMap(({ glyphs }) => {
    const unchangedGlyphs = glyphs.filter((glyph) => {
      const rect = getRect(glyph);
      const expectedRows = listPixelRows(second, region, rect);
      return matchesPixels(
        listPixelRows(first, region, rect),
        (rowIndex, offset) => expectedRows[rowIndex]![offset]!,
      );
    });
    // A word that an icon or a field covers only at one end stays whole.
    return unchangedGlyphs.length >= glyphs.length / 2 ? unchangedGlyphs : [];
  });
}

/** Returns the words whose area has one colour when no other text is drawn. */
export function findWordsOnBlankAreas(
  words: readonly SuspectWord[],
  rasterize: Rasterizer,
): SuspectWord[] {
  if (words.length === 0) return [];
  const region = getRegion(words);
  const raster = rasterizeWithoutOtherText(words, rasterize);
  return words.filter(({ rect }) => {
    const rows = listPixelRows(raster, region, rect);
    return matchesPixels(
      rows,
      (_, offset) => rows[0]![offset % BYTES_PER_PIXEL]!,
    );
  });
}

/** Returns the glyphs whose pixels are the same with and without `words`. */
export function findGlyphsWithoutInk(
  words: readonly SuspectWord[],
  rasterize: Rasterizer,
  textPage: TextPage,
): Glyph[] {
  if (words.length === 0) return [];
  const region = getRegion(words);
  const paintIndexes = collectPaintIndexes(words);
  const withWords = rasterize(region);
  const withoutWords = rasterize(region, {
    isDrawn: (_, paintIndex) => !paintIndexes.has(paintIndex),
  });
  return findUnchangedGlyphs(words, [withWords, withoutWords], (glyph) =>
    readInkRect(textPage, glyph),
  );
}
