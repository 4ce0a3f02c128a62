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

function getLuminance(color) {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map((hex) => ((parseInt(hex, 16) / 255 + 0.055) / 1.055) ** 2.4);
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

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
