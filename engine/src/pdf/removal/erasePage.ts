import { IDENTITY_MATRIX } from "@sheaf/common/geometry/createMatrix";
import type { Rect } from "@sheaf/common/geometry/types";
import type { PdfDocument } from "../PdfDocument";
import { readPageGeometry } from "../readPageGeometry";
import { readGlyphs } from "../text/readGlyphs";
import { withTextPage } from "../text/TextPage";
import type { PageRemoval } from "./ContentRemoval";
import { eraseOutside } from "./eraseOutside";
import { eraseRects } from "./eraseRects";
import { eraseDiagonalText, eraseText } from "./eraseText";

function readGlyphRects(document: PdfDocument, pageIndex: number): Rect[] {
  return withTextPage(document, pageIndex, (textPage) =>
    readGlyphs(textPage, IDENTITY_MATRIX).map(({ rect }) => rect),
  );
}

/** Rewrites a page's content without what `removal` selects. Returns false if PDFium fails. */
export function erasePage(
  document: PdfDocument,
  { pageIndex, all, text, diagonalText, outside }: PageRemoval,
): boolean {
  const { runtime } = document;
  const glyphRects =
    outside.length > 0 ? readGlyphRects(document, pageIndex) : [];
  return document.withPage(pageIndex, (pointer) => {
    const page = { runtime, pointer };
    return (
      outside.every((box) => eraseOutside(page, box, glyphRects)) &&
      text.every((rect) =>
        eraseText(page, readPageGeometry(document, pageIndex, pointer), rect),
      ) &&
      diagonalText.every((rect) => eraseDiagonalText(page, rect)) &&
      (all.length === 0 || eraseRects(page, all)) &&
      runtime.fn.FPDFPage_GenerateContent(pointer)
    );
  });
}
