import type { Point } from "@sheaf/common/geometry/types";

/**
 * Takes one-finger touches from the canvas; two fingers still scroll and zoom.
 * Every method is a worklet, and every point is in canvas pixels.
 */
export interface TouchHandler {
  /** Returns whether the handler takes this touch. */
  onStart(point: Point): boolean;
  onMove(point: Point): void;
  /** Returns whether the touch had an effect, in which case it is not also a tap. */
  onEnd(): boolean;
  /** A second finger landed, or the system took the touch. */
  onCancel(): void;
}
