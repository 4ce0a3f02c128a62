import { colorKit } from "reanimated-color-picker";

const HUE_NAMES = [
  { maxHue: 15, name: "red" },
  { maxHue: 42, name: "orange" },
  { maxHue: 70, name: "yellow" },
  { maxHue: 175, name: "green" },
  { maxHue: 250, name: "blue" },
  { maxHue: 290, name: "purple" },
  { maxHue: 340, name: "pink" },
] as const;

type BasicColorName =
  (typeof HUE_NAMES)[number]["name"] | "black" | "grey" | "white";

/** Returns the basic colour term that a screen reader speaks for `color`. */
export function getColorName(color: string): BasicColorName {
  const { h: hue, s: saturation, l: lightness } = colorKit.HSL(color).object();
  if (lightness < 16) return "black";
  if (lightness > 95) return "white";
  if (saturation < 22) return "grey";
  return HUE_NAMES.find(({ maxHue }) => hue < maxHue)?.name ?? "red";
}
