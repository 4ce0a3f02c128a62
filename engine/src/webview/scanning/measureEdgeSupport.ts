import type { Point } from "@sheaf/common/geometry/types";
import { clamp } from "@sheaf/common/math/clamp";
import { getSum } from "@sheaf/common/math/getSum";
import type { Quadrilateral } from "@sheaf/common/toPdf/ScanPage";

const SAMPLES_PER_SIDE = 32;
/** How far inside and outside the outline to look, as a fraction of the photo. */
const SAMPLE_DISTANCE = 0.02;
/** Summed over red, green and blue. */
const MIN_COLOR_DIFFERENCE = 45;

function readColor(
  { data, width, height }: ImageData,
  { x, y }: Point,
): number[] {
  const column = clamp(Math.floor(x * width), 0, width - 1);
  const row = clamp(Math.floor(y * height), 0, height - 1);
  const offset = (row * width + column) * 4;
  return [...data.subarray(offset, offset + 3)];
}

function countEdgeSamples(photo: ImageData, start: Point, end: Point): number {
  const [deltaX, deltaY] = [end.x - start.x, end.y - start.y];
  const normalScale = SAMPLE_DISTANCE / Math.hypot(deltaX, deltaY);
  let edgeCount = 0;
  for (let index = 0; index < SAMPLES_PER_SIDE; index++) {
    const fraction = (index + 0.5) / SAMPLES_PER_SIDE;
    const readBeside = (offset: number): number[] =>
      readColor(photo, {
        x: start.x + deltaX * fraction - deltaY * offset,
        y: start.y + deltaY * fraction + deltaX * offset,
      });
    const outside = readBeside(-normalScale);
    const differences = readBeside(normalScale).map((value, channel) =>
      Math.abs(value - (outside[channel] ?? 0)),
    );
    if (getSum(differences) >= MIN_COLOR_DIFFERENCE) edgeCount++;
  }
  return edgeCount;
}

/** Returns the fraction of the outline, from 0 to 1, that has different colours on its two sides. */
export function measureEdgeSupport(
  photo: ImageData,
  corners: Quadrilateral,
): number {
  const counts = corners.map((end, index) =>
    countEdgeSamples(photo, corners.at(index - 1)!, end),
  );
  return getSum(counts) / (corners.length * SAMPLES_PER_SIDE);
}
