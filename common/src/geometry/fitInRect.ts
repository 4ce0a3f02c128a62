import type { Rect, Size } from "./types";

/** Returns the largest rectangle with the proportions of `size`, centred in `bounds`. */
export function fitInRect({ width, height }: Size, bounds: Rect): Rect {
  "worklet";
  const scale = Math.min(bounds.w / width, bounds.h / height);
  const w = width * scale;
  const h = height * scale;
  return {
    x: bounds.x + (bounds.w - w) / 2,
    y: bounds.y + (bounds.h - h) / 2,
    w,
    h,
  };
}
