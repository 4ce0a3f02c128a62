import { groupConsecutive } from "@sheaf/common/collections/groupConsecutive";
import { transformRect } from "@sheaf/common/geometry/matrix";
import {
  getDisplayedSize,
  getPdfToDisplayMatrix,
  toDisplayedRect,
  type PdfBox,
} from "@sheaf/common/geometry/pageTransform";
import {
  containsCenter,
  getBounds,
  intersectRects,
} from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import { coversMostOfPage } from "../../structure/intervals";
import { isUnspacedScript } from "../../structure/phrases";
import { readColor } from "../objectStyles";
import { PATH_OBJECT, type PageObject } from "../pageObjects";
import { readDrawMode, readStrokeWidth } from "../pathObjects";
import { getTextStateReader } from "../text/getTextStateReader";
import type { Glyph } from "../text/readGlyphs";
import { INVISIBLE_RENDER_MODE, type TextPage } from "../text/TextPage";
import { getPaintedObjects } from "./getPaintedObjects";

/** Of 255. Two colours that differ no more in every channel look the same. */
export const MAX_CHANNEL_DIFFERENCE = 6;
/** In points. A thinner shape is a rule. */
const MIN_SURFACE_THICKNESS = 3;
const PAPER_CHANNELS = [255, 255, 255];
const COMBINING_MARK = /\p{M}/u;

/** A filled path, a wide stroke, an image, a shading or an annotation, in displayed points. */
interface Surface {
  rect: Rect;
  paintIndex: number;
  /** Red, green and blue; null for an image or a shading. */
  channels: number[] | null;
  /** A stroke may leave most of its bounds empty, so it counts only as a cover, not as a background. */
  isStroke?: boolean;
}

/** Text that the page may not show. */
export interface SuspectWord {
  glyphs: Glyph[];
  rect: Rect;
  /** Of the text objects that draw it. */
  paintIndexes: number[];
  /** The paint index of the lowest surface over it; Infinity if there is none. */
  firstCoverIndex: number;
  isTransparent: boolean;
  /** Whether it may stand for lettering that other objects draw, as an OCR layer does. */
  mayBeTranscript: boolean;
}

function listSurfacesFromTop(textPage: TextPage): Surface[] {
  const { runtime, geometry } = textPage;
  const { graphics, paintOrder } = getPaintedObjects(textPage);
  const toDisplay = getPdfToDisplayMatrix(geometry);
  const page = { runtime, pointer: textPage.page };

  function toSurfaces(object: PageObject): Surface[] {
    const { type, bounds, pointer } = object;
    if (Math.min(bounds.w, bounds.h) < MIN_SURFACE_THICKNESS) return [];
    const area = {
      rect: transformRect(bounds, toDisplay),
      paintIndex: paintOrder.get(pointer)!,
    };
    if (type !== PATH_OBJECT) return [{ ...area, channels: null }];
    if (readDrawMode(runtime, pointer).fillMode) {
      const color = readColor(runtime, pointer, "FPDFPageObj_GetFillColor");
      return [{ ...area, channels: color.slice(0, 3) }];
    }
    return readStrokeWidth(page, object) >= MIN_SURFACE_THICKNESS
      ? [{ ...area, channels: PAPER_CHANNELS, isStroke: true }]
      : [];
  }

  return graphics.flatMap(toSurfaces).reverse();
}

/** In a script without spaces each character is a word, or a covered name would count as part of its sentence. */
function continuesWord(previous: Glyph, glyph: Glyph): boolean {
  return (
    !glyph.followsSpace &&
    previous.fontSize === glyph.fontSize &&
    (!isUnspacedScript(previous.text + glyph.text) ||
      COMBINING_MARK.test(glyph.text))
  );
}

/** Returns the words that are transparent, lie under a later surface, or have their background's colour. */
export function findSuspectWords(
  textPage: TextPage,
  pageGlyphs: readonly Glyph[],
  annotationCovers: readonly PdfBox[],
): SuspectWord[] {
  const { geometry } = textPage;
  const { paintOrder } = getPaintedObjects(textPage);
  const pageSurfaces: Surface[] = [
    ...annotationCovers.map((box) => ({
      rect: toDisplayedRect(box, geometry),
      paintIndex: paintOrder.size,
      channels: PAPER_CHANNELS,
    })),
    ...listSurfacesFromTop(textPage),
  ];
  const pageSize = getDisplayedSize(geometry);
  const getState = getTextStateReader(textPage);
  const getPaintIndex = ({ characterIndex }: Glyph): number =>
    paintOrder.get(getState(characterIndex).object) ?? Infinity;

  function toSuspectWords(
    glyphs: [Glyph, ...Glyph[]],
    surface: Surface | undefined,
  ): SuspectWord[] {
    const { channels, renderMode } = getState(glyphs[0].characterIndex);
    const isTransparent =
      channels[3] === 0 || renderMode === INVISIBLE_RENDER_MODE;
    const background = surface ? surface.channels : PAPER_CHANNELS;
    const paintIndex = getPaintIndex(glyphs[0]);
    const isCovered = surface && surface.paintIndex > paintIndex;
    const matchesBackground = background?.every(
      (value, index) =>
        isTransparent ||
        Math.abs(value - channels[index]!) <= MAX_CHANNEL_DIFFERENCE,
    );
    if (!isCovered && !matchesBackground) return [];
    const rect = getBounds(glyphs);
    const covers = pageSurfaces.filter(
      (other) =>
        other.paintIndex > paintIndex && intersectRects(other.rect, rect),
    );
    const isUnderImage =
      covers.find(({ isStroke }) => !isStroke)?.channels === null;
    return [
      {
        glyphs,
        rect,
        paintIndexes: glyphs.map(getPaintIndex),
        firstCoverIndex: covers.at(-1)?.paintIndex ?? Infinity,
        isTransparent,
        mayBeTranscript: isTransparent || !background || isUnderImage,
      },
    ];
  }

  const words = groupConsecutive(pageGlyphs, continuesWord);
  return words.flatMap((word) => {
    const bounds = getBounds(word);
    const surface = pageSurfaces.find(
      ({ rect, paintIndex, isStroke }) =>
        intersectRects(rect, bounds) &&
        (!isStroke || paintIndex > getPaintIndex(word[0])) &&
        word.some((glyph) => containsCenter(rect, glyph.rect)),
    );
    if (!surface) return toSuspectWords(word, surface);
    const isScan =
      !surface.channels && coversMostOfPage(surface.rect, pageSize);
    if (isScan) return [];
    // PDFium interleaves covered text with the text that replaces it.
    const isCovered = (glyph: Glyph): boolean =>
      getPaintIndex(glyph) < surface.paintIndex;
    return groupConsecutive(
      word,
      (previous, glyph) => isCovered(previous) === isCovered(glyph),
    ).flatMap((glyphs) => toSuspectWords(glyphs, surface));
  });
}
