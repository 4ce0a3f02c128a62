import type { GrayImage } from "./GrayImage";

type Kernel = (before: number, center: number, after: number) => number;

/** Applies `kernel` along rows and then columns, to pixels `distance` apart. */
function applyKernel(
  { width, height, pixels }: GrayImage,
  distance: number,
  kernel: Kernel,
): GrayImage {
  const rows = new Uint8Array(pixels.length);
  for (let start = 0; start < pixels.length; start += width) {
    for (let x = 0; x < width; x++) {
      rows[start + x] = kernel(
        pixels[start + Math.max(x - distance, 0)]!,
        pixels[start + x]!,
        pixels[start + Math.min(x + distance, width - 1)]!,
      );
    }
  }
  const columns = new Uint8Array(pixels.length);
  for (let y = 0; y < height; y++) {
    const above = Math.max(y - distance, 0) * width;
    const below = Math.min(y + distance, height - 1) * width;
    for (let x = 0; x < width; x++) {
      const index = y * width + x;
      columns[index] = kernel(rows[above + x]!, rows[index]!, rows[below + x]!);
    }
  }
  return { width, height, pixels: columns };
}

/** Each pass triples the window, so the cost is logarithmic in `radius`. */
function applyExtremum(
  image: GrayImage,
  radius: number,
  extremum: Kernel,
): GrayImage {
  let result = image;
  for (let reach = 0; reach < radius; reach = 3 * reach + 1) {
    const distance = Math.min(2 * reach + 1, radius - reach);
    result = applyKernel(result, distance, extremum);
  }
  return result;
}

export function blurImage(image: GrayImage): GrayImage {
  return applyKernel(
    image,
    1,
    (before, center, after) => (before + 2 * center + after + 2) >> 2,
  );
}

/** Morphological closing: removes dark features narrower than `2 * radius`, and keeps wider ones' edges. */
export function closeImage(image: GrayImage, radius: number): GrayImage {
  return applyExtremum(
    applyExtremum(image, radius, Math.max),
    radius,
    Math.min,
  );
}
