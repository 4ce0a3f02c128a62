import type { Point, Size } from "@sheaf/common/geometry/types";
import type { CornerPoints } from "scanic";

/** A phone's main camera (26 mm equivalent), as a fraction of the photo's diagonal. */
const FOCAL_LENGTH_RATIO = 0.6;

function getTriangleArea(first: Point, second: Point, third: Point): number {
  return (
    Math.abs(
      (second.x - first.x) * (third.y - first.y) -
        (second.y - first.y) * (third.x - first.x),
    ) / 2
  );
}

/** Returns the width-to-height ratio of a rectangle that a tilted camera has foreshortened. */
export function estimatePaperRatio(
  { topLeft, topRight, bottomRight, bottomLeft }: CornerPoints,
  photo: Size,
): number {
  const focalLength =
    FOCAL_LENGTH_RATIO * Math.hypot(photo.width, photo.height);
  // A corner's depth is proportional to the area of the triangle of the other three.
  const unprojectPoint = ({ x, y }: Point, depth: number): number[] =>
    [x - photo.width / 2, y - photo.height / 2, focalLength].map(
      (coordinate) => coordinate * depth,
    );
  const origin = unprojectPoint(
    topLeft,
    getTriangleArea(topRight, bottomRight, bottomLeft),
  );
  const measureSide = (corner: Point, opposite: Point): number =>
    Math.hypot(
      ...unprojectPoint(
        corner,
        getTriangleArea(topLeft, bottomRight, opposite),
      ).map((coordinate, axis) => coordinate - (origin[axis] ?? 0)),
    );
  return measureSide(topRight, bottomLeft) / measureSide(bottomLeft, topRight);
}
