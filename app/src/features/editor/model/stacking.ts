import type { EditOp } from "@sheaf/common/editor/EditOp";
import { inflateRect, intersectRects } from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import type { EditorObject } from "./EditorObject";
import { getObjectBounds } from "./objectGeometry";

export function isMultiplied(editOp: EditOp): boolean {
  return editOp.type === "highlight" && editOp.payload.style === "highlight";
}

function getPaintedBounds(editOp: EditOp): Rect {
  const { payload } = editOp;
  const isStroke = "points" in payload && payload.points.length > 0;
  return inflateRect(
    getObjectBounds(editOp),
    isStroke ? payload.strokeWidth / 2 : 0,
  );
}

/** Returns the lowest level at which `object` shows above something at `level`. Odd levels are multiplied. */
function getLevelAbove(level: number, object: EditorObject): number {
  if ((level % 2 === 1) === isMultiplied(object)) return level;
  const mustCover =
    isMultiplied(object) ||
    object.type === "whiteout" ||
    object.type === "image";
  // Text and marks show through a highlight anyway.
  return mustCover ? level + 1 : level - 1;
}

/**
 * Sorts a page's objects into groups from bottom to top, each blended as a whole.
 * A group costs a bitmap on Android, so there are as few as the overlaps allow.
 */
export function groupByStackingLevel(
  objects: readonly EditorObject[],
): EditorObject[][] {
  const groups: EditorObject[][] = [[]];
  const raised: { bounds: Rect; level: number }[] = [];
  for (const object of objects) {
    const bounds = getPaintedBounds(object);
    const levelsBelow = raised
      .filter((other) => intersectRects(other.bounds, bounds))
      .map((other) => other.level);
    const level = getLevelAbove(Math.max(0, ...levelsBelow), object);
    (groups[level] ??= []).push(object);
    if (level > 0) raised.push({ bounds, level });
  }
  return groups;
}
