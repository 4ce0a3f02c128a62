import { appendToGroup } from "@sheaf/common/collections/appendToGroup";
import { createCenteredRect } from "@sheaf/common/geometry/createRect";
import { getRectCenter } from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import { readColor } from "../objectStyles";
import { TEXT_OBJECT } from "../pageObjects";
import { getTextStateReader, type TextState } from "../text/getTextStateReader";
import type { Glyph } from "../text/readGlyphs";
import type { TextPage } from "../text/TextPage";
import {
  findUnchangedGlyphs,
  getRegion,
  rasterizeWithoutOtherText,
  type Rasterizer,
} from "./findHiddenGlyphs";
import type { SuspectWord } from "./findSuspectWords";

const STROKING_RENDER_MODES = [1, 2, 5, 6];
/** In points. The box of a combining mark has no width. */
const MIN_SAMPLE_WIDTH = 0.5;

/** A cover can be smaller than a glyph's box, which includes the font's ascent and descent. */
function getSampleRect({ rect }: Glyph): Rect {
  const width = Math.max(rect.w / 2, MIN_SAMPLE_WIDTH);
  return createCenteredRect(getRectCenter(rect), width, rect.h / 3);
}

/** A backdrop in the ink's colour replaces the text and all that is painted before it. */
function findGlyphsUnchangedByInk(
  words: readonly SuspectWord[],
  rasterize: Rasterizer,
  readInkChannels: (glyph: Glyph) => number[],
): Glyph[] {
  const getBackdropChannels = ({ glyphs }: SuspectWord): number[] =>
    readInkChannels(glyphs[0]!).slice(0, 3);
  const groups = new Map<string, SuspectWord[]>();
  for (const word of words) {
    const key = [word.firstCoverIndex, ...getBackdropChannels(word)].join();
    appendToGroup(groups, key, word);
  }
  return [...groups.values()].flatMap((group) => {
    const word = group[0]!;
    const withInk = rasterize(getRegion(group), {
      backdropChannels: getBackdropChannels(word),
      isDrawn: ({ type }, paintIndex) =>
        type !== TEXT_OBJECT && paintIndex >= word.firstCoverIndex,
    });
    const withoutInk = rasterizeWithoutOtherText(group, rasterize);
    return findUnchangedGlyphs(group, [withInk, withoutInk], getSampleRect);
  });
}

/** Returns the glyphs where solid ink would change no pixel. It needs no font that can draw them. */
export function findGlyphsWithoutSimulatedInk(
  words: readonly SuspectWord[],
  rasterize: Rasterizer,
  textPage: TextPage,
): Glyph[] {
  const getState = ({ characterIndex }: Glyph): TextState =>
    getTextStateReader(textPage)(characterIndex);
  const isStroked = (glyph: Glyph): boolean =>
    STROKING_RENDER_MODES.includes(getState(glyph).renderMode);
  const hiddenFills = findGlyphsUnchangedByInk(
    words,
    rasterize,
    (glyph) => getState(glyph).channels,
  );
  const hiddenStrokes = findGlyphsUnchangedByInk(
    words.filter(({ glyphs }) => glyphs.some(isStroked)),
    rasterize,
    (glyph) =>
      readColor(
        textPage.runtime,
        getState(glyph).object,
        "FPDFPageObj_GetStrokeColor",
      ),
  );
  return hiddenFills.filter(
    (glyph) => !isStroked(glyph) || hiddenStrokes.includes(glyph),
  );
}
