/** Returns `#rrggbb` for red, green and blue from 0 to 255. */
export function formatHexColor(channels: readonly number[]): string {
  return `#${channels.map((value) => value.toString(16).padStart(2, "0")).join("")}`;
}
