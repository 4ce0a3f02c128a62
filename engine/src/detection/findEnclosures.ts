import type { Rect } from "@sheaf/common/geometry/types";
import type { InkMask } from "./InkMask";

const MIN_SIDE = 3.5;

/** An area of paper with ink all around it, such as the inside of a box. */
export interface Enclosure {
  /** In page points. */
  rect: Rect;
  pixelRect: Rect;
  /** The fraction of its bounding rectangle that it fills: 1 for a box, 0.79 for a circle. */
  fillRatio: number;
}

/** Flood-fills the paper at `startIndex`, and returns its extent. */
function fillPaper(
  mask: InkMask,
  startIndex: number,
  visited: Uint8Array,
): Enclosure {
  const { width, height } = mask;
  let [left, top, right, bottom] = [width, height, 0, 0];
  let pixelCount = 0;
  const stack = [startIndex];
  for (let index = stack.pop(); index !== undefined; index = stack.pop()) {
    const x = index % width;
    const y = (index - x) / width;
    if (visited[index] || mask.isInk(x, y)) continue;
    visited[index] = 1;
    pixelCount++;
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x + 1);
    bottom = Math.max(bottom, y + 1);
    if (y > 0) stack.push(index - width);
    if (y < height - 1) stack.push(index + width);
    if (x > 0) stack.push(index - 1);
    if (x < width - 1) stack.push(index + 1);
  }
  const pixelRect = { x: left, y: top, w: right - left, h: bottom - top };
  return {
    pixelRect,
    rect: mask.toPageRect(pixelRect),
    fillRatio: pixelCount / (pixelRect.w * pixelRect.h),
  };
}

export function findEnclosures(mask: InkMask): Enclosure[] {
  const { width, height } = mask;
  const visited = new Uint8Array(width * height);
  const areas: Enclosure[] = [];
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const index = y * width + x;
      if (!visited[index] && !mask.isInk(x, y))
        areas.push(fillPaper(mask, index, visited));
    }
  }
  return areas.filter(
    ({ rect, pixelRect: { x, y, w, h } }) =>
      x > 0 &&
      y > 0 &&
      x + w < width &&
      y + h < height &&
      Math.min(rect.w, rect.h) >= MIN_SIDE,
  );
}
