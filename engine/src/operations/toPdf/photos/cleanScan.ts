import { clamp } from "@sheaf/common/math/clamp";
import type { ScanFilter } from "@sheaf/common/toPdf/ScanPage";
import { getLuma } from "../../../images/rasters";
import type { Raster } from "../../../messaging/Raster";
import { estimatePaper, GRID_SIZE } from "./estimatePaper";

/** The fractions of the paper's brightness that become black and white. */
const TONE_RANGES = {
  clean: { black: 0.2, white: 0.9 },
  gray: { black: 0.2, white: 0.9 },
  // A narrow ramp in place of a threshold keeps the edges of letters smooth.
  blackWhite: { black: 0.55, white: 0.85 },
};
/** The lighting changes too slowly to need computing at every pixel. */
const GAIN_STEP_PIXELS = 4;

/** Interpolates between cell centres. `fraction` is the position along the page, from 0 to 1. */
function interpolateCells(
  levels: readonly number[],
  fraction: number,
  firstIndex: number,
  stride: number,
): number {
  const position = clamp(fraction * GRID_SIZE - 0.5, 0, GRID_SIZE - 1);
  const before = levels[firstIndex + Math.floor(position) * stride]!;
  const after = levels[firstIndex + Math.ceil(position) * stride]!;
  return before + (after - before) * (position - Math.floor(position));
}

/** Divides each pixel by the paper's local colour, in place, which removes shadows and colour casts. */
export function cleanScan(
  raster: Raster,
  filter: Exclude<ScanFilter, "none">,
): void {
  const { width, height } = raster;
  const { levels, tint } = estimatePaper(raster);
  const [redTint, greenTint, blueTint] = tint;
  const { black, white } = TONE_RANGES[filter];
  const slope = 255 / (white - black);
  const intercept = -black * slope;
  const keepsColor = filter === "clean";
  const pixels = new Uint8ClampedArray(raster.buffer);

  for (let y = 0; y < height; y++) {
    const rowLevels = Array.from({ length: GRID_SIZE }, (_, column) =>
      interpolateCells(levels, y / height, column, GRID_SIZE),
    );
    let gain = 0;
    for (let x = 0, offset = y * width * 4; x < width; x++, offset += 4) {
      if (x % GAIN_STEP_PIXELS === 0)
        gain = slope / interpolateCells(rowLevels, x / width, 0, 1);
      const red = (pixels[offset]! / redTint) * gain + intercept;
      const green = (pixels[offset + 1]! / greenTint) * gain + intercept;
      const blue = (pixels[offset + 2]! / blueTint) * gain + intercept;
      const luma = getLuma(red, green, blue);
      pixels[offset] = keepsColor ? red : luma;
      pixels[offset + 1] = keepsColor ? green : luma;
      pixels[offset + 2] = keepsColor ? blue : luma;
    }
  }
}
