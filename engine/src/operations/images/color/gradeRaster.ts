import {
  MAX_ADJUSTMENT,
  type Adjustments,
} from "@sheaf/common/tools/images/colorTools";
import { getLuma } from "../../../images/rasters";
import type { Raster } from "../../../messaging/Raster";
import { sharpenRaster } from "./sharpenRaster";

/** Each amount is at most MAX_ADJUSTMENT, and 0 changes nothing. */
export interface ColorGrade extends Partial<Adjustments> {
  /** Lifts the blacks. */
  fade?: number;
  /** Darkens the corners. */
  vignette?: number;
}

/** The change of a channel's brightness at full warmth. */
const WARMTH_WEIGHTS = { red: 0.35, green: 0.05, blue: -0.4 };
const MAX_BLACK_LEVEL = 0.2;

/** Amounts are from -1 to 1. Brightness and contrast leave black and white fixed, so nothing clips. */
function createToneCurve(
  brightness: number,
  contrast: number,
  fade: number,
): Uint8ClampedArray {
  const slope = 2 ** contrast;
  const blackLevel = fade * MAX_BLACK_LEVEL;
  return new Uint8ClampedArray(256).map((_, level) => {
    const brightened = (level / 255) ** (2 ** -brightness);
    const contrasted =
      brightened ** slope / (brightened ** slope + (1 - brightened) ** slope);
    return 255 * (blackLevel + (1 - blackLevel) * contrasted);
  });
}

function scaleSaturation(samples: Uint8ClampedArray, factor: number): void {
  for (let offset = 0; offset < samples.length; offset += 4) {
    const red = samples[offset]!;
    const green = samples[offset + 1]!;
    const blue = samples[offset + 2]!;
    const gray = getLuma(red, green, blue) * (1 - factor);
    samples[offset] = gray + red * factor;
    samples[offset + 1] = gray + green * factor;
    samples[offset + 2] = gray + blue * factor;
  }
}

function applyToneCurve(
  samples: Uint8Array,
  channel: number,
  curve: Uint8ClampedArray,
): void {
  for (let offset = channel; offset < samples.length; offset += 4)
    samples[offset] = curve[samples[offset]!]!;
}

function applyVignette(
  { width, height, buffer }: Raster,
  amount: number,
): void {
  const samples = new Uint8ClampedArray(buffer);
  for (let y = 0, offset = 0; y < height; y++) {
    const dy = (y + 0.5) / height - 0.5;
    for (let x = 0; x < width; x++, offset += 4) {
      const dx = (x + 0.5) / width - 0.5;
      const squaredDistance = 2 * (dx * dx + dy * dy);
      const gain = 1 - amount * squaredDistance * squaredDistance;
      samples[offset]! *= gain;
      samples[offset + 1]! *= gain;
      samples[offset + 2]! *= gain;
    }
  }
}

/** Applies `intensity` times `grade` in place. The result looks the same at every resolution. */
export function gradeRaster(
  raster: Raster,
  grade: ColorGrade,
  intensity = 1,
): Raster {
  const getAmount = (name: keyof ColorGrade): number =>
    ((grade[name] ?? 0) * intensity) / MAX_ADJUSTMENT;
  // Before the curves, so that warmth can tint a grey picture.
  if (grade.saturation)
    scaleSaturation(
      new Uint8ClampedArray(raster.buffer),
      1 + getAmount("saturation"),
    );
  Object.values(WARMTH_WEIGHTS).forEach((weight, channel) => {
    const brightness = getAmount("brightness") + weight * getAmount("warmth");
    applyToneCurve(
      new Uint8Array(raster.buffer),
      channel,
      createToneCurve(brightness, getAmount("contrast"), getAmount("fade")),
    );
  });
  if (grade.vignette) applyVignette(raster, getAmount("vignette"));
  if (grade.sharpness) sharpenRaster(raster, getAmount("sharpness"));
  return raster;
}
