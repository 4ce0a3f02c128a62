import type { Point, Rect, Size } from "@sheaf/common/geometry/types";
import { createStore } from "zustand/vanilla";
import {
  getPageScale,
  layOutPages,
  type CanvasInsets,
  type CanvasLayout,
  type PagePoint,
} from "./canvasLayout";
import {
  animateViewport,
  createCanvasMotion,
  setViewport,
} from "./CanvasMotion";
import {
  convertViewport,
  getCurrentPageIndex,
  getViewportAtPage,
  getViewportRevealing,
} from "./navigation";
import {
  clampViewport,
  findPageAt,
  getPagePlacement,
  locatePoint,
  MIN_ZOOM,
  zoomAround,
  type PagePlacement,
  type Viewport,
} from "./viewport";

/** How long the viewport must rest before pages are redrawn for it. */
const SETTLE_DELAY_MS = 100;
const DOUBLE_TAP_ZOOM = 2.5;
/** A double tap above this zoom returns to the full width. */
const ZOOMED_IN_THRESHOLD = 1.2;
/** Pages within this many canvas heights of the visible area are mounted. */
const OVERSCAN_HEIGHTS = 0.75;
/** A longer jump is not animated, since it would render every page between. */
const MAX_ANIMATED_HEIGHTS = 3;

const EMPTY_LAYOUT: CanvasLayout = {
  ...layOutPages([], 0),
  width: 0,
  height: 0,
  insets: { top: 0, bottom: 0 },
};

export interface PageCanvasState {
  layout: CanvasLayout;
  currentPageIndex: number;
  firstMountedIndex: number;
  lastMountedIndex: number;
  /** The viewport at which scrolling and zooming last came to rest. */
  settledViewport: Viewport;
  isSettled: boolean;
}

/** Reads and moves a PageCanvas from the JavaScript thread. */
export class PageCanvasController {
  readonly motion = createCanvasMotion(EMPTY_LAYOUT);
  private viewport: Viewport = { scrollX: 0, scrollY: 0, zoom: MIN_ZOOM };
  readonly store = createStore<PageCanvasState>(() => ({
    layout: EMPTY_LAYOUT,
    currentPageIndex: 0,
    firstMountedIndex: 0,
    lastMountedIndex: -1,
    settledViewport: this.viewport,
    isSettled: true,
  }));
  private settleTimer: ReturnType<typeof setTimeout> | undefined;
  /** A page that was scrolled to stays current, however short it is, until the user scrolls. */
  private pinnedPageIndex: number | null = null;
  /** A move that was requested before the first layout. */
  private getInitialViewport: (() => Viewport) | null = null;

  constructor(readonly pageSizes: readonly Size[]) {}

  get layout(): CanvasLayout {
    return this.store.getState().layout;
  }

  get zoom(): number {
    return this.viewport.zoom;
  }

  getPageSize(pageIndex: number): Size {
    const size = this.pageSizes[pageIndex];
    if (!size) throw new RangeError(`pageIndex ${pageIndex} is out of range`);
    return size;
  }

  getPlacement(pageIndex: number): PagePlacement {
    return getPagePlacement(this.layout, this.viewport, pageIndex);
  }

  /** Returns the zoom at which one point of the page covers `scale` pixels. */
  getZoomForScale(pageIndex: number, scale: number): number {
    return scale / getPageScale(this.layout, pageIndex);
  }

  locatePoint(canvasPoint: Point): PagePoint {
    return locatePoint(this.layout, this.viewport, canvasPoint);
  }

  /** Returns the point in the middle of the area that the insets leave clear. */
  locateCenter(): PagePoint {
    const { width, height, insets } = this.layout;
    const y = (insets.top + height - insets.bottom) / 2;
    return this.locatePoint({ x: width / 2, y });
  }

  scrollToPage(pageIndex: number): void {
    this.pinPage(pageIndex);
    this.moveTo(() => getViewportAtPage(this.layout, this.viewport, pageIndex));
  }

  /** Scrolls `rect` clear of the insets, unless it already is. `zoom` defaults to the current zoom. */
  revealRect(pageIndex: number, rect: Rect, zoom = this.zoom): void {
    const target = { pageIndex, rect, zoom };
    this.pinPage(pageIndex);
    this.moveTo(() => getViewportRevealing(this.layout, this.viewport, target));
  }

  toggleZoom(focus: Point): void {
    const zoom = this.zoom > ZOOMED_IN_THRESHOLD ? MIN_ZOOM : DOUBLE_TAP_ZOOM;
    this.moveTo(() => zoomAround(this.layout, this.viewport, focus, zoom));
  }

  /** Called by PageCanvas. */
  setBounds(size: Size, insets: CanvasInsets): void {
    const previous = this.layout;
    const keepsWidth = size.width === previous.width;
    const column = keepsWidth
      ? previous
      : layOutPages(this.pageSizes, size.width);
    const layout = { ...column, ...size, insets };
    this.store.setState({ layout });
    this.motion.layout.set(layout);

    if (previous === EMPTY_LAYOUT) {
      this.viewport = getViewportAtPage(layout, this.viewport, 0);
      this.jumpTo(this.getInitialViewport?.() ?? this.viewport);
    } else if (keepsWidth) {
      this.trackViewport(this.viewport);
      this.moveTo(() => clampViewport(layout, this.viewport));
    } else {
      this.jumpTo(convertViewport(previous, layout, this.viewport));
    }
  }

  /** Called by PageCanvas on every frame in which the viewport changes. */
  readonly trackViewport = (viewport: Viewport): void => {
    const { layout } = this;
    if (layout === EMPTY_LAYOUT) return;
    const overscan = layout.height * OVERSCAN_HEIGHTS;
    this.viewport = viewport;
    this.store.setState({
      currentPageIndex:
        this.pinnedPageIndex ?? getCurrentPageIndex(layout, viewport),
      firstMountedIndex: findPageAt(layout, viewport, -overscan),
      lastMountedIndex: findPageAt(layout, viewport, layout.height + overscan),
      isSettled: false,
    });
    clearTimeout(this.settleTimer);
    this.settleTimer = setTimeout(() => this.settleViewport(), SETTLE_DELAY_MS);
  };

  /** Called by PageCanvas when a finger starts to scroll. */
  readonly unpinPage = (): void => {
    this.pinnedPageIndex = null;
  };

  private pinPage(pageIndex: number): void {
    this.pinnedPageIndex = pageIndex;
    this.store.setState({ currentPageIndex: pageIndex });
  }

  private settleViewport(): void {
    clearTimeout(this.settleTimer);
    this.store.setState({ settledViewport: this.viewport, isSettled: true });
  }

  private jumpTo(viewport: Viewport): void {
    setViewport(this.motion, viewport);
    this.trackViewport(viewport);
    this.settleViewport();
  }

  private moveTo(getTarget: () => Viewport): void {
    if (this.layout === EMPTY_LAYOUT) {
      this.getInitialViewport = getTarget;
      return;
    }
    const { scrollX, scrollY, zoom } = this.viewport;
    const target = getTarget();
    const isUnchanged =
      target.scrollX === scrollX &&
      target.scrollY === scrollY &&
      target.zoom === zoom;
    if (isUnchanged) return;
    const distance = Math.abs(target.scrollY / target.zoom - scrollY / zoom);
    if (distance > this.layout.height * MAX_ANIMATED_HEIGHTS) {
      this.jumpTo(target);
      return;
    }
    this.trackViewport(this.viewport);
    animateViewport(this.motion, target);
  }
}
