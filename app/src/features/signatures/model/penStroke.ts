import { getFreehandPath } from "@sheaf/common/editor/paths";
import type { Point } from "@sheaf/common/geometry/types";
import { clamp } from "@sheaf/common/math/clamp";
import { getStroke, type StrokeOptions } from "perfect-freehand";

/** In pixels per second: the speed at which the line is thinnest. */
const MAX_SPEED = 1200;
const START_PRESSURE = 0.5;
/** How much of a change in speed one sample applies to the width. */
const PRESSURE_RESPONSE = 0.25;

const PEN: StrokeOptions = {
  size: 3.4,
  thinning: 0.5,
  smoothing: 0.5,
  streamline: 0.3,
  simulatePressure: false,
  last: true,
};

export interface TouchSample extends Point {
  /** In pixels per second. */
  speed: number;
}

/** A pen leaves less ink the faster it moves. */
function addPressures(
  samples: readonly TouchSample[],
): (Point & { pressure: number })[] {
  let pressure = START_PRESSURE;
  return samples.map(({ x, y, speed }) => {
    const steadyPressure = clamp(1 - speed / MAX_SPEED, 0, 1);
    pressure += (steadyPressure - pressure) * PRESSURE_RESPONSE;
    return { x, y, pressure };
  });
}

/** Returns the outline of a stroke as SVG path data to fill. */
export function getStrokePath(samples: readonly TouchSample[]): string {
  const outline = getStroke(addPressures(samples), PEN);
  return `${getFreehandPath(outline.map(([x, y]) => ({ x, y })))}Z`;
}
