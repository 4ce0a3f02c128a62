/** Returns the red, green and blue of `#rrggbb`, each from 0 to 1. */
export function parseHexColor(color: string): number[] {
  return [1, 3, 5].map(
    (index) => parseInt(color.slice(index, index + 2), 16) / 255,
  );
}
