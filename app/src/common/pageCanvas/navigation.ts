import type { Rect } from "@sheaf/common/geometry/types";
import { clamp } from "@sheaf/common/math/clamp";
import { getPageTop, PAGE_MARGIN, type CanvasLayout } from "./canvasLayout";
import {
  clampViewport,
  findPageAt,
  getPagePlacement,
  getScrollRanges,
  toCanvasRect,
  zoomAround,
  type Viewport,
} from "./viewport";

/** The least distance between a revealed rectangle and an edge, in pixels. */
export const REVEAL_MARGIN = 20;
const READING_LINE_FRACTION = 0.4;

/**
 * Returns the page under the reading line. The line moves to the edge at both
 * ends of the document, so that every page can be current.
 */
export function getCurrentPageIndex(
  layout: CanvasLayout,
  viewport: Viewport,
): number {
  const { top, bottom } = layout.insets;
  const clearHeight = layout.height - top - bottom;
  const [minScrollY, maxScrollY] = getScrollRanges(layout, viewport.zoom).y;
  const offset = Math.min(
    viewport.scrollY - minScrollY,
    Math.max(
      clearHeight * READING_LINE_FRACTION,
      clearHeight - (maxScrollY - viewport.scrollY),
    ),
  );
  return findPageAt(layout, viewport, top + offset);
}

export function getViewportAtPage(
  layout: CanvasLayout,
  viewport: Viewport,
  pageIndex: number,
): Viewport {
  const pageTop = getPageTop(layout, pageIndex) * viewport.zoom;
  return clampViewport(layout, {
    ...viewport,
    scrollY: pageTop - PAGE_MARGIN - layout.insets.top,
  });
}

/** Returns how far to scroll along one axis: a hidden span is centred, and one too long shows its start. */
function getRevealDistance(
  start: number,
  length: number,
  clearStart: number,
  clearEnd: number,
): number {
  const [min, max] = [clearStart + REVEAL_MARGIN, clearEnd - REVEAL_MARGIN];
  if (start >= min && start + length <= max) return 0;
  return start - clamp((min + max - length) / 2, min, max);
}

export function getViewportRevealing(
  layout: CanvasLayout,
  viewport: Viewport,
  target: { pageIndex: number; rect: Rect; zoom: number },
): Viewport {
  const locateTarget = (candidate: Viewport): Rect =>
    toCanvasRect(
      getPagePlacement(layout, candidate, target.pageIndex),
      target.rect,
    );
  const { insets, width, height } = layout;
  const zoomed = zoomAround(
    layout,
    viewport,
    locateTarget(viewport),
    target.zoom,
  );
  const { x, y, w, h } = locateTarget(zoomed);
  return clampViewport(layout, {
    scrollX: zoomed.scrollX + getRevealDistance(x, w, 0, width),
    scrollY:
      zoomed.scrollY +
      getRevealDistance(y, h, insets.top, height - insets.bottom),
    zoom: zoomed.zoom,
  });
}

/** Keeps the same content at the top when the canvas changes width. */
export function convertViewport(
  source: CanvasLayout,
  target: CanvasLayout,
  viewport: Viewport,
): Viewport {
  const pageIndex = findPageAt(source, viewport, 0);
  const before = getPagePlacement(source, viewport, pageIndex);
  const after = getPagePlacement(target, viewport, pageIndex);
  const ratio = after.scale / before.scale;
  return clampViewport(target, {
    scrollX: viewport.scrollX * ratio,
    scrollY: viewport.scrollY + after.y - before.y * ratio,
    zoom: viewport.zoom,
  });
}
