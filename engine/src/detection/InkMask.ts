import type { Point, Rect } from "@sheaf/common/geometry/types";
import { toGrayImage, type GrayImage } from "../grayscale/GrayImage";
import type { RegionRaster } from "./rasterizeRegion";

/** The share of pixels that are no brighter than the paper. */
const PAPER_QUANTILE = 0.6;
const INK_CONTRAST = 50;
const FAINT_CONTRAST = 10;

function getQuantile({ pixels }: GrayImage, quantile: number): number {
  const histogram = new Uint32Array(256);
  for (const value of pixels) histogram[value]!++;
  let remainingCount = quantile * pixels.length;
  return histogram.findIndex((count) => (remainingCount -= count) <= 0);
}

/** Which pixels of a page region are printed. Vector, glyph and scanned marks look alike here. */
export class InkMask {
  readonly width: number;
  readonly height: number;
  private readonly pixelsPerPoint: number;

  constructor(
    private readonly image: GrayImage,
    private readonly region: Rect,
    private readonly threshold: number,
  ) {
    this.width = image.width;
    this.height = image.height;
    this.pixelsPerPoint = image.width / region.w;
  }

  /** False outside the region. */
  isInk(x: number, y: number): boolean {
    return (
      x >= 0 &&
      x < this.width &&
      (this.image.pixels[y * this.width + x] ?? Infinity) < this.threshold
    );
  }

  /** Returns one byte per pixel, which is 1 for ink. */
  toFlags(): Uint8Array {
    const {
      image: { pixels },
      threshold,
    } = this;
    const flags = new Uint8Array(pixels.length);
    for (let index = 0; index < flags.length; index++)
      if (pixels[index]! < threshold) flags[index] = 1;
    return flags;
  }

  /** Whether column `x` has ink from row `top` up to, but not including, row `bottom`. */
  hasInkInColumn(x: number, top: number, bottom: number): boolean {
    for (let y = top; y < bottom; y++) if (this.isInk(x, y)) return true;
    return false;
  }

  /** `rect` is in page points. */
  hasInk(rect: Rect): boolean {
    const { x, y } = this.toPixel(rect);
    return Array.from({ length: this.toPixelCount(rect.w) }).some((_, offset) =>
      this.hasInkInColumn(x + offset, y, y + this.toPixelCount(rect.h)),
    );
  }

  /** Counts the consecutive ink pixels from `x`, `y` in one direction. */
  measureInkRun(x: number, y: number, stepX: number, stepY: number): number {
    let length = 0;
    while (this.isInk(x + length * stepX, y + length * stepY)) length++;
    return length;
  }

  toPixelCount(pointCount: number): number {
    return Math.round(pointCount * this.pixelsPerPoint);
  }

  toPixel({ x, y }: Point): Point {
    return {
      x: this.toPixelCount(x - this.region.x),
      y: this.toPixelCount(y - this.region.y),
    };
  }

  toPageRect({ x, y, w, h }: Rect): Rect {
    const scale = 1 / this.pixelsPerPoint;
    return {
      x: this.region.x + x * scale,
      y: this.region.y + y * scale,
      w: w * scale,
      h: h * scale,
    };
  }
}

export interface InkMasks {
  /** What is clearly darker than the paper. */
  dark: InkMask;
  /** All but the brightest colour, which finds pale outlines and white boxes on a tint. */
  faint: InkMask;
}

export function createInkMasks(raster: RegionRaster): InkMasks {
  const image = toGrayImage(raster);
  return {
    dark: new InkMask(
      image,
      raster.region,
      getQuantile(image, PAPER_QUANTILE) - INK_CONTRAST,
    ),
    faint: new InkMask(
      image,
      raster.region,
      getQuantile(image, 1) - FAINT_CONTRAST,
    ),
  };
}
