import {
  getPdfToDisplayMatrix,
  toDisplayedRect,
} from "@sheaf/common/geometry/pageTransform";
import {
  containsPoint,
  getRectCenter,
  getUnionRect,
} from "@sheaf/common/geometry/rects";
import type { PageText, StyledPageText } from "@sheaf/common/text/PageText";
import { hasGarbledText } from "../extraction/hasGarbledText";
import { orderShapedText } from "../extraction/orderShapedText";
import type { PdfDocument } from "../PdfDocument";
import { buildPageText, RIGHT_TO_LEFT } from "./buildPageText";
import { hasLargePicture, isScannedPage } from "./isScannedPage";
import { orderTurnedGlyphs } from "./orderTurnedGlyphs";
import { readGlyphs, type Glyph } from "./readGlyphs";
import { readRuns } from "./readRuns";
import { withReadableTextPage, withTextPage, type TextPage } from "./TextPage";

export interface PageTextOptions {
  /** Whether text outside the crop box, which no reader displays, is included. */
  includesCroppedText?: boolean;
  /** Whether a page of text with a large picture, or without a character map, counts as scanned. */
  detectsUnsearchableText?: boolean;
}

export function readPageGlyphs(
  textPage: TextPage,
  { includesCroppedText }: PageTextOptions = {},
): Glyph[] {
  const { geometry } = textPage;
  const glyphs = orderTurnedGlyphs(
    textPage,
    readGlyphs(textPage, getPdfToDisplayMatrix(geometry)),
  );
  const pageRect = toDisplayedRect(geometry.cropBox, geometry);
  return includesCroppedText
    ? glyphs
    : glyphs.filter(({ rect }) => containsPoint(pageRect, getRectCenter(rect)));
}

/** PDFium misorders an address or a number in a right-to-left line. Each glyph's box still covers its ink. */
function readLogicalGlyphs(
  textPage: TextPage,
  options?: PageTextOptions,
): Glyph[] {
  const glyphs = readPageGlyphs(textPage, options);
  if (!glyphs.some(({ text }) => RIGHT_TO_LEFT.test(text))) return glyphs;
  const inkRects = new Map(
    glyphs.map(({ characterIndex, rect }) => [characterIndex, rect]),
  );
  return orderShapedText(textPage, glyphs).map((glyph) => ({
    ...glyph,
    rect: getUnionRect([glyph.rect, inkRects.get(glyph.characterIndex)!]),
  }));
}

export function readPageText(
  document: PdfDocument,
  pageIndex: number,
  options?: PageTextOptions,
): PageText {
  return withTextPage(
    document,
    pageIndex,
    (textPage) => buildPageText(readLogicalGlyphs(textPage, options)).pageText,
  );
}

/** Reads glyphs for a pass over a whole document. A damaged page has no text. */
export function readPageContents(
  document: PdfDocument,
  pageIndex: number,
  options?: PageTextOptions,
): { glyphs: Glyph[]; isScanned: boolean } {
  const { glyphs = [], isScanned = false } =
    withReadableTextPage(document, pageIndex, (textPage) => ({
      glyphs: readLogicalGlyphs(textPage, options),
      isScanned:
        isScannedPage(textPage) ||
        (options?.detectsUnsearchableText &&
          (hasLargePicture(textPage) || hasGarbledText(textPage))),
    })) ?? {};
  return { glyphs, isScanned };
}

export function readStyledText(
  textPage: TextPage,
  glyphs = readLogicalGlyphs(textPage),
): StyledPageText {
  const { pageText, glyphsByLine } = buildPageText(glyphs);
  return { ...pageText, runs: readRuns(textPage, pageText.text, glyphsByLine) };
}

/** Like `readPageText`, with the font, size and colour of each run. */
export function readStyledPageText(
  document: PdfDocument,
  pageIndex: number,
): StyledPageText {
  return withTextPage(document, pageIndex, readStyledText);
}
