import { invertMatrix, type Matrix } from "@sheaf/common/geometry/matrix";
import type { Rect, Size } from "@sheaf/common/geometry/types";
import { createWhiteImage, type GrayImage } from "./GrayImage";

/** Resamples bilinearly. `matrix` maps the image's pixels to the result's. */
export function warpImage(
  image: GrayImage,
  matrix: Matrix,
  size: Size,
): GrayImage {
  const { width, height, pixels } = image;
  const [a, b, c, d, e, f] = invertMatrix(matrix);
  const result = createWhiteImage(size);
  for (let y = 0; y < size.height; y++) {
    for (let x = 0; x < size.width; x++) {
      const sourceX = a * (x + 0.5) + c * (y + 0.5) + e - 0.5;
      const sourceY = b * (x + 0.5) + d * (y + 0.5) + f - 0.5;
      if (sourceX < 0 || sourceX >= width - 1) continue;
      if (sourceY < 0 || sourceY >= height - 1) continue;
      const left = sourceX | 0;
      const top = sourceY | 0;
      const weight = sourceX - left;
      const index = top * width + left;
      const upper =
        (pixels[index] ?? 0) * (1 - weight) + (pixels[index + 1] ?? 0) * weight;
      const lower =
        (pixels[index + width] ?? 0) * (1 - weight) +
        (pixels[index + width + 1] ?? 0) * weight;
      result.pixels[y * size.width + x] =
        upper + (lower - upper) * (sourceY - top) + 0.5;
    }
  }
  return result;
}

/** Returns the part `region` of the image transformed by `matrix`, and the matrix into that part. */
export function extractRegion(
  image: GrayImage,
  [a, b, c, d]: Matrix,
  region: Rect,
): { image: GrayImage; matrix: Matrix } {
  const matrix: Matrix = [
    a,
    b,
    c,
    d,
    -Math.round(region.x),
    -Math.round(region.y),
  ];
  const size = { width: Math.ceil(region.w), height: Math.ceil(region.h) };
  const isIdentity =
    matrix.join() === "1,0,0,1,0,0" &&
    size.width === image.width &&
    size.height === image.height;
  return { image: isIdentity ? image : warpImage(image, matrix, size), matrix };
}
