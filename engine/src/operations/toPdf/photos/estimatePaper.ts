import { getMedian } from "@sheaf/common/math/getMedian";
import { getSum } from "@sheaf/common/math/getSum";
import type { Raster } from "../../../messaging/Raster";

/** Cells along each side. One is a few lines of text high, so it always contains paper. */
export const GRID_SIZE = 64;
const SAMPLES_PER_CELL_SIDE = 8;
/** Below the brightest sample, which may be noise or glare. */
const PAPER_PERCENTILE = 0.85;
/** Dark areas narrower than twice this many cells are print, such as a logo, and not shadow. */
const PRINT_RADIUS = 7;
/** Anything darker than this fraction of the lit paper is a picture, and is not brightened further. */
const MIN_SHADOW_LEVEL = 0.5;

type Color = [red: number, green: number, blue: number];

interface PaperEstimate {
  /** The brightness of blank paper in each cell, row by row. */
  levels: number[];
  /** The paper's colour, with its largest channel at 1. */
  tint: Color;
}

function getBrightness(color: Color): number {
  return Math.max(color[0], color[1], color[2], 1);
}

function getPaperPercentile<Item>(ascendingItems: readonly Item[]): Item {
  return ascendingItems[Math.floor(ascendingItems.length * PAPER_PERCENTILE)]!;
}

function sampleCell(
  { buffer, width, height }: Raster,
  cellIndex: number,
): Color {
  const pixels = new Uint8Array(buffer);
  const samples: Color[] = [];
  const step = 1 / SAMPLES_PER_CELL_SIDE;
  for (let down = step / 2; down < 1; down += step) {
    const y = ((Math.floor(cellIndex / GRID_SIZE) + down) * height) / GRID_SIZE;
    for (let across = step / 2; across < 1; across += step) {
      const x = (((cellIndex % GRID_SIZE) + across) * width) / GRID_SIZE;
      const offset = (Math.floor(y) * width + Math.floor(x)) * 4;
      samples.push([pixels[offset]!, pixels[offset + 1]!, pixels[offset + 2]!]);
    }
  }
  return getPaperPercentile(
    samples.sort(
      (first, second) => getBrightness(first) - getBrightness(second),
    ),
  );
}

/** Applies `combine` over a square window, as two passes that each transpose the grid. */
function filterGrid(
  grid: number[],
  radius: number,
  combine: (window: number[]) => number,
): number[] {
  const filterRows = (cells: number[]): number[] =>
    cells.map((_, index) => {
      const rowStart = (index % GRID_SIZE) * GRID_SIZE;
      const column = Math.floor(index / GRID_SIZE);
      return combine(
        cells.slice(
          rowStart + Math.max(0, column - radius),
          rowStart + Math.min(GRID_SIZE, column + radius + 1),
        ),
      );
    });
  return filterRows(filterRows(grid));
}

/** Estimates how the page would look with nothing printed on it. */
export function estimatePaper(raster: Raster): PaperEstimate {
  const colors = Array.from({ length: GRID_SIZE ** 2 }, (_, cellIndex) =>
    sampleCell(raster, cellIndex),
  );
  const sampled = colors.map(getBrightness);
  const dilated = filterGrid(sampled, PRINT_RADIUS, (window) =>
    Math.max(...window),
  );
  const closed = filterGrid(dilated, PRINT_RADIUS, (window) =>
    Math.min(...window),
  );
  const smoothed = filterGrid(
    closed,
    1,
    (window) => getSum(window) / window.length,
  );
  const litLevel = getPaperPercentile(
    sampled.sort((first, second) => first - second),
  );
  const getTint = (channel: 0 | 1 | 2): number =>
    getMedian(
      colors.map((color) => Math.max(color[channel], 1) / getBrightness(color)),
    );
  return {
    levels: smoothed.map((level) =>
      Math.max(level, litLevel * MIN_SHADOW_LEVEL),
    ),
    tint: [getTint(0), getTint(1), getTint(2)],
  };
}
