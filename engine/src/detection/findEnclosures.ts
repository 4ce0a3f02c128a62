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

/** Flood-fills the paper at `startIndex` run by run, and returns its extent. Ink starts as `visited`. */
function fillPaper(
  mask: InkMask,
  startIndex: number,
  visited: Uint8Array,
): Enclosure {
  const { width, height } = mask;
  let [left, top, right, bottom] = [width, height, 0, 0];
  let pixelCount = 0;
  const stack = [startIndex];
  const pushRuns = (firstIndex: number, length: number): void => {
    for (let index = firstIndex; index < firstIndex + length; index++) {
      if (!visited[index] && (index === firstIndex || visited[index - 1]))
        stack.push(index);
    }
  };
  for (let index = stack.pop(); index !== undefined; index = stack.pop()) {
    if (visited[index]) continue;
    const x = index % width;
    const y = (index - x) / width;
    const rowIndex = index - x;
    let [start, end] = [x, x];
    while (start > 0 && !visited[rowIndex + start - 1]) start--;
    while (end < width && !visited[rowIndex + end]) end++;
    visited.fill(1, rowIndex + start, rowIndex + end);
    pixelCount += end - start;
    left = Math.min(left, start);
    top = Math.min(top, y);
    right = Math.max(right, end);
    bottom = Math.max(bottom, y + 1);
    if (y > 0) pushRuns(rowIndex - width + start, end - start);
    if (y < height - 1) pushRuns(rowIndex + width + start, end - start);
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
  const visited = mask.toFlags();
  const areas: Enclosure[] = [];
  for (
    let index = visited.indexOf(0);
    index >= 0;
    index = visited.indexOf(0, index)
  )
    areas.push(fillPaper(mask, index, visited));
  return areas.filter(
    ({ rect, pixelRect: { x, y, w, h } }) =>
      x > 0 &&
      y > 0 &&
      x + w < width &&
      y + h < height &&
      Math.min(rect.w, rect.h) >= MIN_SIDE,
  );
}
