import type { Size } from "@sheaf/common/geometry/types";
import { padImage, toGrayImage, type GrayImage } from "../grayscale/GrayImage";
import { blurImage, closeImage } from "../grayscale/kernels";
import type { Raster } from "../messaging/Raster";

/** Half the widest pen stroke, as a fraction of the photo's longer side. */
const MAX_STROKE_RADIUS = 0.02;
const MIN_STROKE_RADIUS_PIXELS = 6;

/** A background darker than this fraction of the brightest is a desk, whose grain is not ink. */
const MIN_PAPER_BRIGHTNESS = 0.3;

/** Strokes touch less of the picture's edge than this, and a strip of desk more. */
const MAX_INKED_EDGE_RATIO = 0.18;

/** Per pixel, the fraction of the surrounding paper's light that it absorbs. */
export interface InkMap extends Size {
  densities: Float32Array;
}

/**
 * Brightens the darkest part of a margin that repeats the picture's edge, so that
 * a stroke that touches the edge of a tight crop does not extend into it.
 */
function clearMargin(image: GrayImage, margin: number): GrayImage {
  const { width, height, pixels } = image;
  const isInMargin = (index: number): boolean => {
    const [x, y] = [index % width, Math.floor(index / width)];
    return Math.min(x, y, width - 1 - x, height - 1 - y) < margin;
  };
  const marginValues = pixels.filter((_, index) => isInMargin(index)).sort();
  const minValue =
    marginValues[Math.floor(marginValues.length * MAX_INKED_EDGE_RATIO)]!;
  return {
    ...image,
    pixels: pixels.map((value, index) =>
      value < minValue && isInMargin(index) ? minValue : value,
    ),
  };
}

/** Divides each pixel by the paper behind it, which cancels shadows and tints. */
export function measureInk(raster: Raster): InkMap {
  const { width, height } = raster;
  const radius = Math.max(
    MIN_STROKE_RADIUS_PIXELS,
    Math.round(Math.max(width, height) * MAX_STROKE_RADIUS),
  );
  // The margin makes a strip of desk along an edge too wide to be a stroke.
  const margin = radius + 1;
  const paddedImage = padImage(toGrayImage(raster), margin);
  const photo = blurImage(clearMargin(paddedImage, margin));
  const paper = closeImage(photo, radius).pixels;
  const minPaperValue =
    MIN_PAPER_BRIGHTNESS * paper.reduce((max, value) => Math.max(max, value));

  const densities = new Float32Array(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const index = (y + margin) * photo.width + x + margin;
      if (paper[index]! > minPaperValue)
        densities[y * width + x] = 1 - photo.pixels[index]! / paper[index]!;
    }
  }
  return { width, height, densities };
}
