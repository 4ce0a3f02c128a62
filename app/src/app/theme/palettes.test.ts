import { getContrastRatio } from "@sheaf/common/color/getContrastRatio";
import { DARK_PALETTE, LIGHT_PALETTE } from "./palettes";

const TEXT_BACKGROUNDS = {
  text: ["background", "surface", "tint", "warningContainer", "errorContainer"],
  textSecondary: ["background", "surface", "tint", "canvas"],
  primary: ["background", "surface", "tint", "primaryContainer"],
  onPrimary: ["primary"],
  onError: ["error"],
  success: ["successContainer"],
  warning: ["warningContainer"],
  error: ["background", "surface", "errorContainer"],
};

test.each([
  ["light", LIGHT_PALETTE],
  ["dark", DARK_PALETTE],
])(
  "every %s text colour has a contrast of 4.5 on its backgrounds",
  (_name, palette) => {
    const failingPairs = Object.entries(TEXT_BACKGROUNDS)
      .flatMap(([foreground, backgrounds]) =>
        backgrounds.map((background) => [foreground, background]),
      )
      .filter(
        ([foreground, background]) =>
          getContrastRatio(palette[foreground], palette[background]) < 4.5,
      );

    expect(failingPairs).toEqual([]);
  },
);
