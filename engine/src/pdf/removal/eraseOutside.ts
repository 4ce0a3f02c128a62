import { groupConsecutive } from "@sheaf/common/collections/groupConsecutive";
import { createCenteredRect } from "@sheaf/common/geometry/createRect";
import {
  getRectCenter,
  getUnionRect,
  inflateRect,
  intersectRects,
} from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import { listLeafObjects, TEXT_OBJECT, type OpenPage } from "../pageObjects";
import { deleteGlyphs, deleteObjects } from "./isolateObjects";

/** Gives a hairline or a blank glyph an area. */
export const MIN_EXTENT = 0.01;
const GLYPH_CORE_SCALE = 0.6;
const ALIGNMENT_TOLERANCE = 0.1;
/** Of two adjacent glyphs together, in glyph sizes. */
const MAX_PAIR_EXTENT = 3;

export function isOutside(bounds: Rect, box: Rect): boolean {
  return !intersectRects(inflateRect(bounds, MIN_EXTENT), box);
}

/** Returns the part of a glyph's box that meets its outline but not those of its neighbors. */
function getGlyphCore(rect: Rect): Rect {
  const [w, h] = [rect.w * GLYPH_CORE_SCALE, rect.h * GLYPH_CORE_SCALE];
  return inflateRect(createCenteredRect(getRectCenter(rect), w, h), MIN_EXTENT);
}

/** Adjacent glyphs of a line share one rectangle. */
function coverOutsideGlyphs(glyphRects: readonly Rect[], box: Rect): Rect[] {
  return groupConsecutive(
    glyphRects.filter((rect) => isOutside(rect, box)),
    (previous, rect) => {
      const union = getUnionRect([previous, rect]);
      const isAligned =
        Math.min(union.h - rect.h, union.w - rect.w) < ALIGNMENT_TOLERANCE;
      const isAdjacent =
        Math.max(union.w, union.h) < MAX_PAIR_EXTENT * Math.max(rect.w, rect.h);
      return isAligned && isAdjacent && isOutside(union, box);
    },
  ).map((rects) => getUnionRect(rects.map(getGlyphCore)));
}

/** Removes the objects and glyphs that lie wholly outside `box`. Returns false if PDFium fails. */
export function eraseOutside(
  page: OpenPage,
  box: Rect,
  glyphRects: readonly Rect[],
): boolean {
  const leaves = listLeafObjects(page);
  const probes = coverOutsideGlyphs(glyphRects, box);
  const crossingRuns = leaves.filter(
    ({ type, bounds }) =>
      type === TEXT_OBJECT &&
      !isOutside(bounds, box) &&
      probes.some((probe) => intersectRects(probe, bounds)),
  );
  return (
    deleteObjects(
      page,
      leaves.filter(({ bounds }) => isOutside(bounds, box)),
    ) &&
    deleteGlyphs(
      page,
      crossingRuns,
      probes.filter((probe) =>
        crossingRuns.some(({ bounds }) => intersectRects(probe, bounds)),
      ),
    )
  );
}
