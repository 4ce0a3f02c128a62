import type { Rect } from "@sheaf/common/geometry/types";
import { WHITE_LEVEL, type GrayImage } from "../grayscale/GrayImage";

/** How far from the darkest ink towards white a pixel still counts as ink. */
const INK_RANGE = 0.62;
const MAX_INK_LEVEL = 215;

/** A horizontal run of ink, and a node of the union-find forest. A root holds its tree's bounds. */
interface Run {
  start: number;
  end: number;
  parent: Run | null;
  left: number;
  top: number;
  right: number;
  bottom: number;
}

function getInkThreshold({ pixels }: GrayImage): number {
  let darkest = WHITE_LEVEL;
  for (let index = 0; index < pixels.length; index++)
    darkest = Math.min(darkest, pixels[index] ?? WHITE_LEVEL);
  return Math.min(MAX_INK_LEVEL, darkest + INK_RANGE * (WHITE_LEVEL - darkest));
}

function findRuns(
  { width, pixels }: GrayImage,
  y: number,
  threshold: number,
): Run[] {
  const runs: Run[] = [];
  for (let x = 0; x < width; x++) {
    const start = x;
    while (x < width && (pixels[y * width + x] ?? WHITE_LEVEL) < threshold) x++;
    if (x > start)
      runs.push({
        start,
        end: x,
        parent: null,
        left: start,
        top: y,
        right: x,
        bottom: y + 1,
      });
  }
  return runs;
}

function findRoot(run: Run): Run {
  let root = run;
  while (root.parent) root = root.parent;
  if (root !== run) run.parent = root;
  return root;
}

function mergeRuns(upper: Run, lower: Run): void {
  const [root, child] = [findRoot(upper), findRoot(lower)];
  if (root === child) return;
  child.parent = root;
  root.left = Math.min(root.left, child.left);
  root.top = Math.min(root.top, child.top);
  root.right = Math.max(root.right, child.right);
  root.bottom = Math.max(root.bottom, child.bottom);
}

/** Returns the bounds of each 8-connected area of ink. */
export function findComponents(image: GrayImage): Rect[] {
  const threshold = getInkThreshold(image);
  const firstRuns: Run[] = [];
  let upperRuns: Run[] = [];
  for (let y = 0; y < image.height; y++) {
    const runs = findRuns(image, y, threshold);
    let firstIndex = 0;
    for (const run of runs) {
      while ((upperRuns[firstIndex]?.end ?? Infinity) < run.start) firstIndex++;
      for (let index = firstIndex; ; index++) {
        const upper = upperRuns[index];
        if (!upper || upper.start > run.end) break;
        mergeRuns(upper, run);
      }
      if (!run.parent) firstRuns.push(run);
    }
    upperRuns = runs;
  }
  return firstRuns
    .filter(({ parent }) => !parent)
    .map(({ left, top, right, bottom }) => ({
      x: left,
      y: top,
      w: right - left,
      h: bottom - top,
    }));
}
