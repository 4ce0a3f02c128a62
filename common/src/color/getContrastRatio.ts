import { getSum } from "../math/getSum";
import { parseHexColor } from "./parseHexColor";

/** WCAG's minimum for text. QR scanners need about as much. */
export const MIN_CONTRAST_RATIO = 4.5;

const CHANNEL_WEIGHTS = [0.2126, 0.7152, 0.0722];

function linearizeChannel(channel: number): number {
  return channel <= 0.04045
    ? channel / 12.92
    : ((channel + 0.055) / 1.055) ** 2.4;
}

function getRelativeLuminance(color: string): number {
  return getSum(
    parseHexColor(color).map(
      (channel, index) => CHANNEL_WEIGHTS[index]! * linearizeChannel(channel),
    ),
  );
}

/** Returns the WCAG contrast ratio, from 1 to 21, of two `#rrggbb` colours. */
export function getContrastRatio(
  firstColor: string,
  secondColor: string,
): number {
  const luminances = [firstColor, secondColor].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
