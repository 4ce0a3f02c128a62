import type { Point, Rect, Size } from "../geometry/types";

export const TOP_POSITIONS = ["topLeft", "topCenter", "topRight"] as const;
export const BOTTOM_POSITIONS = [
  "bottomLeft",
  "bottomCenter",
  "bottomRight",
] as const;
export const EDGE_POSITIONS = [...TOP_POSITIONS, ...BOTTOM_POSITIONS] as const;
export const STAMP_POSITIONS = [
  ...TOP_POSITIONS,
  "center",
  ...BOTTOM_POSITIONS,
] as const;

export type EdgePosition = (typeof EDGE_POSITIONS)[number];
export type StampPosition = (typeof STAMP_POSITIONS)[number];

/** The fraction of the free space that lies to the left of and above a stamp. */
export const POSITION_ANCHORS: Record<StampPosition, Point> = {
  topLeft: { x: 0, y: 0 },
  topCenter: { x: 0.5, y: 0 },
  topRight: { x: 1, y: 0 },
  center: { x: 0.5, y: 0.5 },
  bottomLeft: { x: 0, y: 1 },
  bottomCenter: { x: 0.5, y: 1 },
  bottomRight: { x: 1, y: 1 },
};

export function alignInRect(
  { width, height }: Size,
  bounds: Rect,
  position: StampPosition,
): Rect {
  const anchor = POSITION_ANCHORS[position];
  return {
    x: bounds.x + (bounds.w - width) * anchor.x,
    y: bounds.y + (bounds.h - height) * anchor.y,
    w: width,
    h: height,
  };
}
