import { getBounds, getDistanceToRect } from "@sheaf/common/geometry/rects";
import type { WordLine } from "./PageContent";

/** A label on the answer's own row wins over one above it, unless it is this many times further away. */
const SAME_ROW_PREFERENCE = 10;

/** The values of a form are drawn last. This puts each after its label: the nearest line to its left or above it. */
export function insertAddedLines(
  printedLines: readonly WordLine[],
  addedLines: readonly WordLine[],
): WordLine[] {
  const placedLines = printedLines.map((line) => ({
    line,
    rect: getBounds(line.words),
  }));
  for (const line of addedLines) {
    const rect = getBounds(line.words);
    const start = { x: rect.x, y: rect.y + rect.h / 2 };
    const distances = placedLines.map(({ rect: label }) => {
      const isOnRow = start.y <= label.y + label.h;
      if (label.y > start.y || (isOnRow && label.x > start.x)) return Infinity;
      return (
        getDistanceToRect(start, label) * (isOnRow ? 1 : SAME_ROW_PREFERENCE)
      );
    });
    placedLines.splice(distances.lastIndexOf(Math.min(...distances)) + 1, 0, {
      line,
      rect,
    });
  }
  return placedLines.map(({ line }) => line);
}
