import { toRadians } from "@sheaf/common/geometry/angles";
import { getRectCenter } from "@sheaf/common/geometry/rects";
import type { Point, Size } from "@sheaf/common/geometry/types";
import type { Letters } from "./findLetters";

const MAX_SKEW_DEGREES = 30;
const STEP_DEGREES = 0.2;
const MAX_POINT_COUNT = 3000;
/** A straight page is not resampled, so it wins unless a skew is clearly sharper. */
const STRAIGHT_BONUS = 1.15;

/** Projects `points` across the direction `degrees`. Text lines in that direction give sharp peaks. */
function measureSharpness(
  points: readonly Point[],
  degrees: number,
  binSize: number,
  radius: number,
): number {
  const radians = toRadians(degrees);
  const [cos, sin] = [Math.cos(radians), Math.sin(radians)];
  const bins = new Float32Array(Math.ceil((2 * radius) / binSize) + 4);
  for (const { x, y } of points) {
    const position = (y * cos - x * sin + radius) / binSize;
    const index = Math.floor(position);
    bins[index] = (bins[index] ?? 0) + 1 - (position - index);
    bins[index + 1] = (bins[index + 1] ?? 0) + position - index;
  }
  return bins.reduce(
    (total, count, index) => total + (count - (bins[index + 2] ?? 0)) ** 2,
    0,
  );
}

/** Returns the direction of the text lines in degrees clockwise, give or take a half turn. */
export function findLineAngle(
  { letters, letterSize }: Letters,
  { width, height }: Size,
): number {
  const stride = Math.ceil(letters.length / MAX_POINT_COUNT);
  const points = letters
    .filter((_, index) => index % stride === 0)
    .map(getRectCenter);
  const radius = Math.hypot(width, height);
  const stepCount = Math.round(MAX_SKEW_DEGREES / STEP_DEGREES);
  let best = { degrees: 0, sharpness: 0 };
  for (const axis of [0, 90]) {
    for (let step = -stepCount; step <= stepCount; step++) {
      const degrees = axis + step * STEP_DEGREES;
      const sharpness =
        measureSharpness(points, degrees, letterSize / 2, radius) *
        (step === 0 ? STRAIGHT_BONUS : 1);
      if (sharpness > best.sharpness) best = { degrees, sharpness };
    }
  }
  return best.degrees;
}
