export function toTwips(points: number): number {
  return Math.round(points * 20);
}

export function toHalfPoints(points: number): number {
  return Math.round(points * 2);
}

/** The docx library sizes pictures in pixels at 96 dpi. */
export function toPixels(points: number): number {
  return (points * 96) / 72;
}
