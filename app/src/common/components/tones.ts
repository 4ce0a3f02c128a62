import type { ColorName } from "../../app/theme/palettes";
import type { IconName } from "./Icon";

export const TONES = {
  info: {
    background: "tint",
    foreground: "primary",
    icon: "information-outline",
  },
  success: {
    background: "successContainer",
    foreground: "success",
    icon: "check-circle-outline",
  },
  warning: {
    background: "warningContainer",
    foreground: "warning",
    icon: "alert-outline",
  },
  error: {
    background: "errorContainer",
    foreground: "error",
    icon: "alert-circle-outline",
  },
} satisfies Record<
  string,
  { background: ColorName; foreground: ColorName; icon: IconName }
>;

export type Tone = keyof typeof TONES;
