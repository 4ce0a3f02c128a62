import { transformRect } from "@sheaf/common/geometry/matrix";
import { intersectRects } from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import type { OpenPage, PageObject } from "../pageObjects";
import { readClipRects } from "../pathObjects";

/** A longer clipping path is lettering or a map outline, and costly to read. */
const MAX_CLIP_SEGMENT_COUNT = 40;

function listClipRects(page: OpenPage, object: PageObject | null): Rect[] {
  if (!object) return [];
  const ownRects = readClipRects(
    page.runtime,
    object.pointer,
    MAX_CLIP_SEGMENT_COUNT,
  ).map((rect) => transformRect(rect, object.parentMatrix));
  return [...listClipRects(page, object.parent), ...ownRects];
}

/** Returns the part of an object's bounds that its clipping paths leave, in the page's PDF space. */
export function readClippedBounds(
  page: OpenPage,
  object: PageObject,
): Rect | null {
  return listClipRects(page, object).reduce<Rect | null>(
    (bounds, clip) => bounds && intersectRects(bounds, clip),
    object.bounds,
  );
}
