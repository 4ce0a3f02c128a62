import type { Size } from "@sheaf/common/geometry/types";
import { useState } from "react";
import { useStore } from "zustand";
import { getPageScale } from "./canvasLayout";
import { PageCanvasController } from "./PageCanvasController";

/** `pageSizes` is read once: give the component a new `key` for another document. */
export function usePageCanvas(
  pageSizes: readonly Size[],
): PageCanvasController {
  const [canvas] = useState(() => new PageCanvasController(pageSizes));
  return canvas;
}

export function useCurrentPageIndex(canvas: PageCanvasController): number {
  return useStore(canvas.store, (state) => state.currentPageIndex);
}

/** Returns the page's pixels per point when the canvas last came to rest. */
export function useSettledScale(
  canvas: PageCanvasController,
  pageIndex: number,
): number {
  return useStore(
    canvas.store,
    (state) =>
      getPageScale(state.layout, pageIndex) * state.settledViewport.zoom,
  );
}
