import type { Point, Size } from "@sheaf/common/geometry/types";

/** The gap around and between pages at zoom 1, in pixels. */
export const PAGE_MARGIN = 12;

/** The parts of the canvas that floating bars or the keyboard cover, in pixels. */
export interface CanvasInsets {
  top: number;
  bottom: number;
}

/** One column of pages, each as wide as the canvas allows, in pixels at zoom 1. */
interface PageColumn {
  /** One entry per page, then the height of the column. */
  pageTops: number[];
  /** Pixels per point, by page. */
  pageScales: number[];
}

export interface CanvasLayout extends PageColumn, Size {
  insets: CanvasInsets;
}

/** In points from the top-left corner of a page. It can lie outside that page. */
export interface PagePoint extends Point {
  pageIndex: number;
}

export function layoutPages(
  pageSizes: readonly Size[],
  canvasWidth: number,
): PageColumn {
  const pageWidth = Math.max(1, canvasWidth - 2 * PAGE_MARGIN);
  const pageTops = [PAGE_MARGIN];
  let top = PAGE_MARGIN;
  for (const { width, height } of pageSizes) {
    top += (height * pageWidth) / width + PAGE_MARGIN;
    pageTops.push(top);
  }
  return {
    pageTops,
    pageScales: pageSizes.map(({ width }) => pageWidth / width),
  };
}

export function getPageTop(column: PageColumn, pageIndex: number): number {
  "worklet";
  return column.pageTops[pageIndex] ?? 0;
}

export function getPageScale(column: PageColumn, pageIndex: number): number {
  "worklet";
  return column.pageScales[pageIndex] ?? 1;
}

/** Returns the page nearest to `columnY`. */
export function findPageIndex(column: PageColumn, columnY: number): number {
  "worklet";
  let low = 0;
  let high = column.pageScales.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (getPageTop(column, middle) - PAGE_MARGIN / 2 <= columnY) low = middle;
    else high = middle - 1;
  }
  return low;
}

export function getPageSize(layout: CanvasLayout, pageIndex: number): Size {
  "worklet";
  const scale = getPageScale(layout, pageIndex);
  const pitch =
    getPageTop(layout, pageIndex + 1) - getPageTop(layout, pageIndex);
  return {
    width: (layout.width - 2 * PAGE_MARGIN) / scale,
    height: (pitch - PAGE_MARGIN) / scale,
  };
}
