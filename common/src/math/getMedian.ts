/** Returns the upper median, or 0 for no values. */
export function getMedian(values: readonly number[]): number {
  return new Float64Array(values).sort()[Math.floor(values.length / 2)] ?? 0;
}
