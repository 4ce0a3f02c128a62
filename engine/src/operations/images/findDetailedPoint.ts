import type { Point } from "@sheaf/common/geometry/types";
import type { Raster } from "../../messaging/Raster";

const GREEN_CHANNEL = 1;

/** Returns the point with the strongest edge along both axes, in fractions of `raster`. */
export function findDetailedPoint({ width, height, buffer }: Raster): Point {
  const samples = new Uint8Array(buffer);
  const getGreen = (x: number, y: number): number =>
    samples[4 * (y * width + x) + GREEN_CHANNEL]!;
  let point = { x: 0.5, y: 0.5 };
  let maxStrength = 0;
  for (let y = 1; y < height - 1; y++) {
    for (let x = 1; x < width - 1; x++) {
      const strength = Math.abs(
        (getGreen(x + 1, y) - getGreen(x - 1, y)) *
          (getGreen(x, y + 1) - getGreen(x, y - 1)),
      );
      if (strength <= maxStrength) continue;
      maxStrength = strength;
      point = { x: (x + 0.5) / width, y: (y + 0.5) / height };
    }
  }
  return point;
}
