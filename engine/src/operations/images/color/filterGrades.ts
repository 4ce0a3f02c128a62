import type { FilterName } from "@sheaf/common/tools/images/colorTools";
import type { ColorGrade } from "./gradeRaster";

export const FILTER_GRADES: Record<FilterName, ColorGrade> = {
  vivid: { saturation: 40, contrast: 22 },
  bright: { brightness: 42, contrast: 8, saturation: 14 },
  warm: { warmth: 55, saturation: 10, brightness: 6 },
  cool: { warmth: -55, saturation: -6, contrast: 8 },
  dramatic: { contrast: 60, brightness: -22, saturation: -22, vignette: 45 },
  faded: { fade: 70, saturation: -32, brightness: 8 },
  vintage: {
    fade: 45,
    warmth: 55,
    saturation: -38,
    contrast: 16,
    vignette: 50,
  },
  sepia: { saturation: -100, warmth: 90, fade: 15 },
  mono: { saturation: -100, contrast: 8 },
  noir: { saturation: -100, contrast: 85, brightness: -24, vignette: 55 },
};
