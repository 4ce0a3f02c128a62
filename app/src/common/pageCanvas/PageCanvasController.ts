import type { Point, Rect, Size } from "@sheaf/common/geometry/types";
import { shallow } from "zustand/shallow";
import { createStore } from "zustand/vanilla";
import {
  getPageScale,
  layoutPages,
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
  ...layoutPages([], 0),
  width: 0,
  height: 0,
  insets: { top: 0, bottom: 0 },
};

type Move = (layout: CanvasLayout, viewport: Viewport) => Viewport;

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
  private initialMove: Move = clampViewport;
  /** Where a running transition ends, which is where the next move starts from. */
  private destination: Viewport | null = null;

  constructor(readonly pageSizes: readonly Size[]) {}

  get layout(): CanvasLayout {
    return this.store.getState().layout;
  }

  get zoom(): number {
    return (this.destination ?? this.viewport).zoom;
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
    this.moveTo((layout, viewport) =>
      getViewportAtPage(layout, viewport, pageIndex),
    );
  }

  /** Scrolls `rect` clear of the insets, unless it already is. `zoom` defaults to the current zoom. */
  revealRect(pageIndex: number, rect: Rect, zoom = this.zoom): void {
    const target = { pageIndex, rect, zoom };
    this.pinPage(pageIndex);
    this.moveTo((layout, viewport) =>
      getViewportRevealing(layout, viewport, target),
    );
  }

  toggleZoom(focus: Point): void {
    const zoom = this.zoom > ZOOMED_IN_THRESHOLD ? MIN_ZOOM : DOUBLE_TAP_ZOOM;
    this.moveTo((layout, viewport) =>
      zoomAround(layout, viewport, focus, zoom),
    );
  }

  /** Called by PageCanvas. */
  setBounds(size: Size, insets: CanvasInsets): void {
    const previous = this.layout;
    const keepsWidth = size.width === previous.width;
    const column = keepsWidth
      ? previous
      : layoutPages(this.pageSizes, size.width);
    const layout = { ...column, ...size, insets };
    this.store.setState({ layout });
    this.motion.layout.set(layout);

    if (previous === EMPTY_LAYOUT) {
      const top = getViewportAtPage(layout, this.viewport, 0);
      this.jumpTo(this.initialMove(layout, top));
    } else if (keepsWidth) {
      this.trackViewport(this.viewport);
      this.moveTo(clampViewport);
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
    if (shallow(viewport, this.destination)) this.destination = null;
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
  readonly startUserScroll = (): void => {
    this.destination = null;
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
    this.destination = null;
    setViewport(this.motion, viewport);
    this.trackViewport(viewport);
    this.settleViewport();
  }

  private moveTo(move: Move): void {
    if (this.layout === EMPTY_LAYOUT) {
      this.initialMove = move;
      return;
    }
    const origin = this.destination ?? this.viewport;
    const target = move(this.layout, origin);
    if (shallow(target, origin)) return;
    const distance = Math.abs(
      target.scrollY / target.zoom - origin.scrollY / origin.zoom,
    );
    if (distance > this.layout.height * MAX_ANIMATED_HEIGHTS) {
      this.jumpTo(target);
    } else {
      this.destination = target;
      animateViewport(this.motion, target);
    }
  }
}
