import { clamp } from "@sheaf/common/math/clamp";
import { getMedian } from "@sheaf/common/math/getMedian";
import {
  forEachRow,
  WHITE_LEVEL,
  type GrayImage,
} from "../grayscale/GrayImage";
import { warpImage } from "../grayscale/warpImage";

const TILES_PER_SIDE = 48;
const MIN_TILE_SIZE = 32;
const MIN_TEXT_CONTRAST = 60;
/** A tile darker than this fraction of the paper is a picture or a fill, not a shadow. */
const MIN_SHADOW_BRIGHTNESS = 0.4;

interface Tile {
  min: number;
  max: number;
  mean: number;
}

function measureTile(
  image: GrayImage,
  x: number,
  y: number,
  size: number,
): Tile {
  const tile = { min: WHITE_LEVEL, max: 0, total: 0, count: 0 };
  forEachRow(image, { x, y, w: size, h: size }, (start, end) => {
    for (let index = start; index < end; index += 2) {
      const value = image.pixels[index] ?? 0;
      if (value < tile.min) tile.min = value;
      if (value > tile.max) tile.max = value;
      tile.total += value;
      tile.count++;
    }
  });
  return { min: tile.min, max: tile.max, mean: tile.total / tile.count };
}

/** Where there is text, most of a tile is background. */
function isLightOnDark(tiles: readonly Tile[]): boolean {
  const textTiles = tiles.filter(
    ({ min, max }) => max - min >= MIN_TEXT_CONTRAST,
  );
  const darkTiles = textTiles.filter(
    ({ min, max, mean }) => mean - min < (max - min) / 3,
  );
  return darkTiles.length > textTiles.length / 2;
}

/**
 * Makes the background white in place. Tesseract uses one threshold for the
 * whole image, so a shadow or a tinted cell would hide its text.
 */
export function normalizeBackground(image: GrayImage): void {
  const { width, height, pixels } = image;
  const size = Math.max(
    MIN_TILE_SIZE,
    Math.ceil(Math.max(width, height) / TILES_PER_SIDE),
  );
  // A border of repeated tiles lets the interpolation reach the image's edges.
  const grid = {
    width: Math.ceil(width / size) + 2,
    height: Math.ceil(height / size) + 2,
  };
  const getOffset = (index: number, length: number): number =>
    clamp((index - 1) * size, 0, length - size);
  const tiles = Array.from({ length: grid.width * grid.height }, (_, index) =>
    measureTile(
      image,
      getOffset(index % grid.width, width),
      getOffset(Math.floor(index / grid.width), height),
      size,
    ),
  );

  const isInverted = isLightOnDark(tiles);
  const levels = tiles.map(({ min, max }) =>
    isInverted ? WHITE_LEVEL - min : max,
  );
  const minLevel = Math.max(1, MIN_SHADOW_BRIGHTNESS * getMedian(levels));
  const background = warpImage(
    {
      ...grid,
      pixels: Uint8Array.from(levels, (level) => Math.max(level, minLevel)),
    },
    [size, 0, 0, size, -size, -size],
    image,
  ).pixels;
  for (let index = 0; index < pixels.length; index++) {
    const value = isInverted
      ? WHITE_LEVEL - (pixels[index] ?? 0)
      : (pixels[index] ?? 0);
    pixels[index] = Math.min(
      WHITE_LEVEL,
      (value * WHITE_LEVEL) / (background[index] ?? WHITE_LEVEL),
    );
  }
}
