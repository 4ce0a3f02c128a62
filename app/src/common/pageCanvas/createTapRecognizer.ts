import type { Point } from "@sheaf/common/geometry/types";

const DOUBLE_TAP_INTERVAL_MS = 260;
const DOUBLE_TAP_SLOP = 32;

interface TapCallbacks {
  isImmediate(point: Point): boolean;
  onSingleTap(point: Point): void;
  onDoubleTap(point: Point): void;
}

/** Returns a function that takes every tap, and tells single taps from double taps. */
export function createTapRecognizer(
  callbacks: TapCallbacks,
): (point: Point) => void {
  let pendingTap: Point | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function takePendingTap(): Point | null {
    const tap = pendingTap;
    pendingTap = null;
    clearTimeout(timer);
    return tap;
  }

  return (point) => {
    const previous = takePendingTap();
    if (previous) {
      const distance = Math.hypot(point.x - previous.x, point.y - previous.y);
      if (distance <= DOUBLE_TAP_SLOP) return callbacks.onDoubleTap(point);
      callbacks.onSingleTap(previous);
    }
    if (callbacks.isImmediate(point)) return callbacks.onSingleTap(point);
    pendingTap = point;
    timer = setTimeout(() => {
      takePendingTap();
      callbacks.onSingleTap(point);
    }, DOUBLE_TAP_INTERVAL_MS);
  };
}
