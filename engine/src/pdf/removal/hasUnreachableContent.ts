import type { PDF } from "@libpdf/core";
import { transformRect } from "@sheaf/common/geometry/matrix";
import { intersectRects } from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import { isImage } from "../content/objectGraph";
import type { ResourceUse } from "../content/ResourceWalker";
import type { PdfDocument } from "../PdfDocument";
import type { PageRemoval } from "./ContentRemoval";
import { listLeafObjects } from "../pageObjects";

const UNIT_SQUARE: Rect = { x: 0, y: 0, w: 1, h: 1 };
/** A cell that repeats this often in a fill is a texture, not a picture. */
const MIN_TEXTURE_REPEAT_COUNT = 4;

function touchesAny(bounds: Rect, rects: readonly Rect[]): boolean {
  return rects.some((rect) => intersectRects(bounds, rect));
}

/** Returns the bounds of the objects under the rectangles that a tiling pattern fills. */
function findPatternFills(
  document: PdfDocument,
  { pageIndex, all }: PageRemoval,
): Rect[] {
  const { runtime } = document;
  return document.withPage(pageIndex, (pointer) =>
    listLeafObjects({ runtime, pointer }).flatMap((leaf) => {
      if (!touchesAny(leaf.bounds, all)) return [];
      const cell = runtime.fn.FPDFPageObj_GetRenderedFillPattern(
        document.pointer,
        leaf.pointer,
      );
      if (!cell) return [];
      runtime.fn.FPDFBitmap_Destroy(cell);
      return leaf.bounds;
    }),
  );
}

/**
 * Whether a picture or text under a rectangle is inside a tiling pattern or a
 * soft mask. PDFium hides such content, but leaves it whole in the file.
 */
export function hasUnreachableContent(
  document: PdfDocument,
  removal: PageRemoval,
  { pdf, uses }: { pdf: PDF; uses: readonly ResourceUse[] },
): boolean {
  let patternFills: Rect[] | undefined;
  return uses.some(({ resource, category, matrix, container }) => {
    if (!container || removal.all.length === 0) return false;
    const isText = category === "Font";
    if (!isText && !isImage(pdf, resource)) return false;
    const { kind, bounds } = container;
    if (kind === "softMask") {
      return touchesAny(
        isText ? bounds : transformRect(UNIT_SQUARE, matrix),
        removal.all,
      );
    }
    if (kind !== "pattern") return false;
    patternFills ??= findPatternFills(document, removal);
    return patternFills.some(
      ({ w, h }) => w * h < MIN_TEXTURE_REPEAT_COUNT * bounds.w * bounds.h,
    );
  });
}
