import type { Raster } from "../messaging/Raster";
import { ALPHA_CHANNEL } from "./hasTransparency";

const MAX_SAMPLE_COUNT = 100_000;
/** Unlike a fixed stride, its multiples cannot line up with a column. */
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;
const CHANNEL_SHIFTS = [0, 8, 16, 24];
/** A canvas decodes every fully transparent pixel to this. */
const TRANSPARENT = 0;
const ALPHA_SHIFT = 8 * ALPHA_CHANNEL;

export interface IndexedImage {
  width: number;
  height: number;
  /** The red, green, blue and alpha of each colour. */
  palette: number[][];
  /** One palette index per pixel. */
  indexes: Uint8Array;
}

/** A box of colour space. It is a palette colour until it is split. */
interface ColorBox {
  colors: Uint32Array;
  means: number[];
  /** The channel with the largest squared error, and that error. */
  widestChannel: number;
  error: number;
  paletteIndex: number;
  split: {
    shift: number;
    threshold: number;
    low: ColorBox;
    high: ColorBox;
  } | null;
}

function createBox(colors: Uint32Array): ColorBox {
  const channels = CHANNEL_SHIFTS.map((shift) => {
    let [sum, squareSum] = [0, 0];
    for (let index = 0; index < colors.length; index++) {
      const value = (colors[index]! >>> shift) & 0xff;
      sum += value;
      squareSum += value * value;
    }
    const mean = sum / colors.length;
    return { mean, error: squareSum - sum * mean };
  });
  const errors = channels.map(({ error }) => error);
  const error = Math.max(...errors);
  const means = channels.map(({ mean }) => mean);
  return {
    colors,
    means,
    error,
    widestChannel: errors.indexOf(error),
    paletteIndex: 0,
    split: null,
  };
}

/** Returns the boxes up to and above `threshold`, or `box` if one would be empty. */
function splitBox(box: ColorBox, shift: number, threshold: number): ColorBox[] {
  const { colors } = box;
  let lowCount = 0;
  for (let index = 0; index < colors.length; index++) {
    const color = colors[index]!;
    if (((color >>> shift) & 0xff) > threshold) continue;
    colors[index] = colors[lowCount]!;
    colors[lowCount++] = color;
  }
  if (lowCount === 0 || lowCount === colors.length) return [box];
  const low = createBox(colors.subarray(0, lowCount));
  const high = createBox(colors.subarray(lowCount));
  box.split = { shift, threshold, low, high };
  return [low, high];
}

function splitIntoPalette(root: ColorBox, maxColorCount: number): ColorBox[] {
  // Fully transparent and fully opaque pixels must not be averaged with others.
  const boxes = splitBox(root, ALPHA_SHIFT, 0).flatMap((box) =>
    splitBox(box, ALPHA_SHIFT, 254),
  );
  while (boxes.length < maxColorCount) {
    const worst = boxes.reduce((first, second) =>
      second.error > first.error ? second : first,
    );
    if (worst.error === 0) break;
    const { widestChannel, means } = worst;
    const halves = splitBox(
      worst,
      8 * widestChannel,
      Math.floor(means[widestChannel]!),
    );
    boxes.splice(boxes.indexOf(worst), 1, ...halves);
  }
  return boxes;
}

/** Returns one pixel from each occupied cell of a grid over colour space, with 16 levels per channel. */
function listDistinctColors(pixels: Uint32Array): number[] {
  const isOccupied = new Uint8Array(0x10000);
  const colors: number[] = [];
  for (let index = 0; index < pixels.length; index++) {
    const color = pixels[index]!;
    const cell = (color & 0xf0f0) | ((color >>> 20) & 0x0f0f);
    if (isOccupied[cell]) continue;
    isOccupied[cell] = 1;
    colors.push(color);
  }
  return colors;
}

function samplePixels(pixels: Uint32Array): Uint32Array {
  if (pixels.length <= MAX_SAMPLE_COUNT) return pixels.slice();
  // A small mark can fall between the samples, and would take the colour of its background.
  const distinctColors = listDistinctColors(pixels);
  const samples = new Uint32Array(MAX_SAMPLE_COUNT + distinctColors.length).map(
    (_, index) =>
      pixels[Math.floor(((index * GOLDEN_RATIO) % 1) * pixels.length)]!,
  );
  samples.set(distinctColors, MAX_SAMPLE_COUNT);
  // However few pixels are fully transparent, they need a palette entry.
  if (pixels.includes(TRANSPARENT)) samples[0] = TRANSPARENT;
  return samples;
}

function findPaletteIndex(root: ColorBox, color: number): number {
  let box = root;
  while (box.split) {
    const { shift, threshold, low, high } = box.split;
    box = ((color >>> shift) & 0xff) > threshold ? high : low;
  }
  return box.paletteIndex;
}

/** Reduces a picture to at most `maxColorCount` colours, by splitting the box with the largest error at its mean. */
export function quantizeRaster(
  { width, height, buffer }: Raster,
  maxColorCount: number,
): IndexedImage {
  const pixels = new Uint32Array(buffer);
  const root = createBox(samplePixels(pixels));
  const boxes = splitIntoPalette(root, maxColorCount);
  boxes.forEach((box, index) => (box.paletteIndex = index));
  const indexes = new Uint8Array(pixels.length);
  for (let index = 0; index < pixels.length; index++)
    indexes[index] = findPaletteIndex(root, pixels[index]!);
  return {
    width,
    height,
    indexes,
    palette: boxes.map(({ means }) => means.map(Math.round)),
  };
}
