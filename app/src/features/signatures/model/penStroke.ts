import { clamp } from "@sheaf/common/clamp";
import { getFreehandPath } from "@sheaf/common/editor/paths";
import type { Point } from "@sheaf/common/geometry/types";
import { getStroke, type StrokeOptions } from "perfect-freehand";

/** In pixels per millisecond: the speed at which the line is thinnest. */
const MAX_SPEED = 1.2;
const START_PRESSURE = 0.6;
/** The time in which the width follows a change of speed. Touch timestamps jitter. */
const PRESSURE_RESPONSE_MS = 50;

const PEN: StrokeOptions = {
  size: 3.4,
  thinning: 0.5,
  smoothing: 0.5,
  streamline: 0.3,
  simulatePressure: false,
  last: true,
};

export interface TouchSample extends Point {
  timeMs: number;
}

/** A pen leaves less ink the faster it moves. */
function addPressures(
  samples: readonly TouchSample[],
): (Point & { pressure: number })[] {
  let pressure = START_PRESSURE;
  return samples.map(({ x, y, timeMs }, index) => {
    const previous = samples[index - 1];
    if (previous) {
      const durationMs = Math.max(1, timeMs - previous.timeMs);
      const speed = Math.hypot(x - previous.x, y - previous.y) / durationMs;
      const response = 1 - Math.exp(-durationMs / PRESSURE_RESPONSE_MS);
      pressure += (clamp(1 - speed / MAX_SPEED, 0, 1) - pressure) * response;
    }
    return { x, y, pressure };
  });
}

/** Returns the outline of a stroke as SVG path data to fill. */
export function getStrokePath(samples: readonly TouchSample[]): string {
  const outline = getStroke(addPressures(samples), PEN);
  return `${getFreehandPath(outline.map(([x, y]) => ({ x, y })))}Z`;
}
