import type { Size } from "@sheaf/common/geometry/types";

function formatDimensions({ width, height }: Size): string {
  return `${width}\u00a0×\u00a0${height}`;
}

/** Returns "4000 × 3000 → 2000 × 1500", or one size if the two are equal. */
export function formatDimensionChange(source: Size, output: Size): string {
  return [...new Set([source, output].map(formatDimensions))].join(" → ");
}
