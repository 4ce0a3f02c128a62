import type { Point, Rect } from "@sheaf/common/geometry/types";
import { clamp } from "@sheaf/common/math/clamp";
import {
  findPageIndex,
  getPageScale,
  getPageTop,
  PAGE_MARGIN,
  type CanvasLayout,
  type PagePoint,
} from "./canvasLayout";

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 8;

/** A canvas point is its column point times `zoom`, minus the scroll offset. */
export interface Viewport {
  scrollX: number;
  scrollY: number;
  zoom: number;
}

/** A page's top-left corner on the canvas, and its pixels per point. */
export interface PagePlacement extends Point {
  scale: number;
}

type Range = [min: number, max: number];

export function getScrollRanges(
  layout: CanvasLayout,
  zoom: number,
): { x: Range; y: Range } {
  "worklet";
  const { insets, width, height } = layout;
  const columnHeight = getPageTop(layout, layout.pageScales.length) * zoom;
  return {
    x: [0, width * (zoom - 1)],
    y: [
      -insets.top,
      Math.max(-insets.top, columnHeight + insets.bottom - height),
    ],
  };
}

export function clampViewport(
  layout: CanvasLayout,
  { scrollX, scrollY, zoom }: Viewport,
): Viewport {
  "worklet";
  const { x, y } = getScrollRanges(layout, zoom);
  return {
    scrollX: clamp(scrollX, x[0], x[1]),
    scrollY: clamp(scrollY, y[0], y[1]),
    zoom,
  };
}

/** Keeps the content under `focus` in place. */
export function zoomAround(
  layout: CanvasLayout,
  viewport: Viewport,
  focus: Point,
  requestedZoom: number,
): Viewport {
  "worklet";
  const zoom = clamp(requestedZoom, MIN_ZOOM, MAX_ZOOM);
  const ratio = zoom / viewport.zoom;
  return clampViewport(layout, {
    scrollX: viewport.scrollX * ratio + focus.x * (ratio - 1),
    scrollY: viewport.scrollY * ratio + focus.y * (ratio - 1),
    zoom,
  });
}

export function getPagePlacement(
  layout: CanvasLayout,
  { scrollX, scrollY, zoom }: Viewport,
  pageIndex: number,
): PagePlacement {
  "worklet";
  return {
    x: PAGE_MARGIN * zoom - scrollX,
    y: getPageTop(layout, pageIndex) * zoom - scrollY,
    scale: getPageScale(layout, pageIndex) * zoom,
  };
}

export function toCanvasPoint(placement: PagePlacement, point: Point): Point {
  "worklet";
  return {
    x: placement.x + point.x * placement.scale,
    y: placement.y + point.y * placement.scale,
  };
}

export function toCanvasRect(placement: PagePlacement, rect: Rect): Rect {
  "worklet";
  const { x, y } = toCanvasPoint(placement, rect);
  return { x, y, w: rect.w * placement.scale, h: rect.h * placement.scale };
}

export function toPagePoint(placement: PagePlacement, point: Point): Point {
  "worklet";
  return {
    x: (point.x - placement.x) / placement.scale,
    y: (point.y - placement.y) / placement.scale,
  };
}

export function findPageAt(
  layout: CanvasLayout,
  viewport: Viewport,
  canvasY: number,
): number {
  "worklet";
  return findPageIndex(layout, (viewport.scrollY + canvasY) / viewport.zoom);
}

/** Expresses a canvas point relative to the nearest page. */
export function locatePoint(
  layout: CanvasLayout,
  viewport: Viewport,
  point: Point,
): PagePoint {
  "worklet";
  const pageIndex = findPageAt(layout, viewport, point.y);
  const placement = getPagePlacement(layout, viewport, pageIndex);
  const { x, y } = toPagePoint(placement, point);
  return { pageIndex, x, y };
}
