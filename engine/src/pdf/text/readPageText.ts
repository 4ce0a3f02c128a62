import {
  getPdfToDisplayMatrix,
  toDisplayedRect,
} from "@sheaf/common/geometry/pageTransform";
import { containsPoint, getRectCenter } from "@sheaf/common/geometry/rects";
import type { PageText, StyledPageText } from "@sheaf/common/text/PageText";
import type { PdfDocument } from "../PdfDocument";
import { buildPageText } from "./buildPageText";
import { readGlyphs, type Glyph } from "./readGlyphs";
import { readRuns } from "./readRuns";
import { withTextPage, type TextPage } from "./TextPage";

export interface PageTextOptions {
  /** Whether text outside the crop box, which no reader displays, is included. */
  includesCroppedText?: boolean;
}

export function readPageGlyphs(
  textPage: TextPage,
  { includesCroppedText }: PageTextOptions = {},
): Glyph[] {
  const { geometry } = textPage;
  const glyphs = readGlyphs(textPage, getPdfToDisplayMatrix(geometry));
  const pageRect = toDisplayedRect(geometry.cropBox, geometry);
  return includesCroppedText
    ? glyphs
    : glyphs.filter(({ rect }) => containsPoint(pageRect, getRectCenter(rect)));
}

export function readPageText(
  document: PdfDocument,
  pageIndex: number,
  options?: PageTextOptions,
): PageText {
  return withTextPage(
    document,
    pageIndex,
    (textPage) => buildPageText(readPageGlyphs(textPage, options)).pageText,
  );
}

/** Like `readPageText`, with the font, size and colour of each run. */
export function readStyledPageText(
  document: PdfDocument,
  pageIndex: number,
): StyledPageText {
  return withTextPage(document, pageIndex, (textPage) => {
    const { pageText, glyphsByLine } = buildPageText(readPageGlyphs(textPage));
    return {
      ...pageText,
      runs: readRuns(textPage, pageText.text, glyphsByLine),
    };
  });
}
