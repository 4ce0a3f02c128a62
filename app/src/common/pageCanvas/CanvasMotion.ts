import type { Point } from "@sheaf/common/geometry/types";
import {
  cancelAnimation,
  Easing,
  makeMutable,
  ReduceMotion,
  withDecay,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import type { CanvasLayout, PagePoint } from "./canvasLayout";
import {
  clampViewport,
  getPagePlacement,
  getScrollRanges,
  locatePoint,
  MIN_ZOOM,
  type PagePlacement,
  type Viewport,
} from "./viewport";

const TRANSITION_MS = 250;
const MOMENTUM_DECELERATION = 0.999;
const MIN_FLING_SPEED = 80;

/** The canvas's state on the UI thread. Worklets can capture it. */
export interface CanvasMotion {
  layout: SharedValue<CanvasLayout>;
  scrollX: SharedValue<number>;
  scrollY: SharedValue<number>;
  zoom: SharedValue<number>;
  hasMomentum: SharedValue<boolean>;
}

export function createCanvasMotion(layout: CanvasLayout): CanvasMotion {
  return {
    layout: makeMutable(layout),
    scrollX: makeMutable(0),
    scrollY: makeMutable(0),
    zoom: makeMutable(MIN_ZOOM),
    hasMomentum: makeMutable(false),
  };
}

export function getViewport(motion: CanvasMotion): Viewport {
  "worklet";
  return {
    scrollX: motion.scrollX.get(),
    scrollY: motion.scrollY.get(),
    zoom: motion.zoom.get(),
  };
}

export function getLivePlacement(
  motion: CanvasMotion,
  pageIndex: number,
): PagePlacement {
  "worklet";
  return getPagePlacement(motion.layout.get(), getViewport(motion), pageIndex);
}

export function locateLivePoint(motion: CanvasMotion, point: Point): PagePoint {
  "worklet";
  return locatePoint(motion.layout.get(), getViewport(motion), point);
}

export function setViewport(motion: CanvasMotion, viewport: Viewport): void {
  "worklet";
  motion.scrollX.set(viewport.scrollX);
  motion.scrollY.set(viewport.scrollY);
  motion.zoom.set(viewport.zoom);
}

export function animateViewport(
  motion: CanvasMotion,
  viewport: Viewport,
): void {
  "worklet";
  // One timing curve for all three values keeps the zoom's focus fixed.
  const timing = { duration: TRANSITION_MS, easing: Easing.out(Easing.cubic) };
  motion.scrollX.set(withTiming(viewport.scrollX, timing));
  motion.scrollY.set(withTiming(viewport.scrollY, timing));
  motion.zoom.set(withTiming(viewport.zoom, timing));
}

export function scrollBy(motion: CanvasMotion, distance: Point): void {
  "worklet";
  const { scrollX, scrollY, zoom } = getViewport(motion);
  setViewport(
    motion,
    clampViewport(motion.layout.get(), {
      scrollX: scrollX + distance.x,
      scrollY: scrollY + distance.y,
      zoom,
    }),
  );
}

/** `velocity` is the finger's, in pixels per second. */
export function startMomentum(motion: CanvasMotion, velocity: Point): void {
  "worklet";
  if (Math.hypot(velocity.x, velocity.y) < MIN_FLING_SPEED) return;
  const ranges = getScrollRanges(motion.layout.get(), motion.zoom.get());
  const decay = {
    deceleration: MOMENTUM_DECELERATION,
    reduceMotion: ReduceMotion.Never,
  };
  motion.hasMomentum.set(true);
  motion.scrollX.set(
    withDecay({ ...decay, velocity: -velocity.x, clamp: ranges.x }),
  );
  motion.scrollY.set(
    withDecay({ ...decay, velocity: -velocity.y, clamp: ranges.y }, () =>
      motion.hasMomentum.set(false),
    ),
  );
}

/** Returns whether the pages were still moving. */
export function stopMomentum(motion: CanvasMotion): boolean {
  "worklet";
  if (!motion.hasMomentum.get()) return false;
  motion.hasMomentum.set(false);
  cancelAnimation(motion.scrollX);
  cancelAnimation(motion.scrollY);
  return true;
}
