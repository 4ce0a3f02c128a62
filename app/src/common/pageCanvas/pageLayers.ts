import { toOriginRect } from "@sheaf/common/geometry/createRect";
import { intersectRects } from "@sheaf/common/geometry/rects";
import type { Rect, Size } from "@sheaf/common/geometry/types";
import { getPageScale, type CanvasLayout } from "./canvasLayout";
import { getPagePlacement, toPagePoint, type Viewport } from "./viewport";

/** The base layer looks sharp up to this magnification. */
const MAX_BASE_MAGNIFICATION = 1.05;

/**
 * A `region` of a page, drawn in a view of whole pixels that never exceeds the
 * canvas: on Android an Svg is a bitmap, which crashes when it is large.
 */
export interface PageLayer extends Size {
  pageIndex: number;
  region: Rect;
}

/** `scale`, in pixels per point, is reduced until the layer fits in `maxSize`. */
export function createLayer(
  pageIndex: number,
  region: Rect,
  scale: number,
  maxSize: Size,
): PageLayer {
  const fittedScale = Math.min(
    scale,
    maxSize.width / region.w,
    maxSize.height / region.h,
  );
  return {
    pageIndex,
    region,
    width: Math.max(1, Math.round(region.w * fittedScale)),
    height: Math.max(1, Math.round(region.h * fittedScale)),
  };
}

/** Returns the whole page, which shows wherever the detail layer does not. */
export function getBaseLayer(
  layout: CanvasLayout,
  pageIndex: number,
  pageSize: Size,
): PageLayer {
  const scale = getPageScale(layout, pageIndex);
  return createLayer(pageIndex, toOriginRect(pageSize), scale, layout);
}

/** Returns the visible part of a magnified page, or null if it needs none. */
export function getDetailLayer(
  layout: CanvasLayout,
  viewport: Viewport,
  base: PageLayer,
): PageLayer | null {
  const placement = getPagePlacement(layout, viewport, base.pageIndex);
  const { scale } = placement;
  if (scale * base.region.w <= base.width * MAX_BASE_MAGNIFICATION) return null;
  const region = intersectRects(base.region, {
    ...toPagePoint(placement, { x: 0, y: 0 }),
    w: layout.width / scale,
    h: layout.height / scale,
  });
  return region && createLayer(base.pageIndex, region, scale, layout);
}

/** Converts `rect` from page points to the pixels of `layer`. */
export function toLayerRect(layer: PageLayer, rect: Rect): Rect {
  const { region } = layer;
  const [scaleX, scaleY] = [layer.width / region.w, layer.height / region.h];
  return {
    x: (rect.x - region.x) * scaleX,
    y: (rect.y - region.y) * scaleY,
    w: rect.w * scaleX,
    h: rect.h * scaleY,
  };
}
