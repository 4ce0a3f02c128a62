import { normalizeAngle } from "@sheaf/common/geometry/angles";
import { getRotationMatrix } from "@sheaf/common/geometry/createMatrix";
import { createCenteredRect } from "@sheaf/common/geometry/createRect";
import { getRectCenter } from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import { getMedian } from "@sheaf/common/math/getMedian";
import type { WordLine } from "./PageContent";

const MAX_SKEW_DEGREES = 5;
const QUARTER_TURNS = [0, 90, 180, 270];

export function isLevel(degrees: number): boolean {
  return Math.abs(normalizeAngle(degrees)) <= MAX_SKEW_DEGREES;
}

export function isSlanted(degrees: number): boolean {
  return !QUARTER_TURNS.some((turn) => isLevel(degrees - turn));
}

/** Returns the direction of most words, in degrees clockwise. */
export function getMainAngle(lines: readonly WordLine[]): number {
  const angles = lines.flatMap(({ words, angle }) => words.map(() => angle));
  const { turn, skews } = QUARTER_TURNS.map((turn) => ({
    turn,
    skews: angles
      .map((angle) => normalizeAngle(angle - turn))
      .filter((skew) => Math.abs(skew) <= 45),
  })).reduce((largest, group) =>
    group.skews.length > largest.skews.length ? group : largest,
  );
  return turn + getMedian(skews);
}

/** Returns the box of turned text before it was turned about its centre. `bounds` encloses it afterwards. */
export function getLevelRect(
  bounds: Rect,
  degrees: number,
  height: number,
): Rect {
  const [cos, sin] = getRotationMatrix(degrees, bounds).map(Math.abs) as [
    number,
    number,
  ];
  const width =
    cos > sin
      ? (bounds.w - height * sin) / cos
      : (bounds.h - height * cos) / sin;
  return createCenteredRect(getRectCenter(bounds), width, height);
}
