/** `end` is exclusive. */
interface IndexRange {
  start: number;
  end: number;
}

/**
 * Splits rows or columns into consecutive ranges whose `sizes` fit `capacity`.
 * A range ends early where that avoids a break that `canBreakBefore` refuses.
 */
export function splitByCapacity(
  sizes: readonly number[],
  capacity: number,
  canBreakBefore: (index: number) => boolean = () => true,
): IndexRange[] {
  const ranges: IndexRange[] = [];
  for (let start = 0; start < sizes.length;) {
    let fittingEnd = start + 1;
    let usedSize = sizes[start] ?? 0;
    while ((usedSize += sizes[fittingEnd] ?? Infinity) <= capacity)
      fittingEnd++;

    let end = fittingEnd;
    while (end > start && end < sizes.length && !canBreakBefore(end)) end--;
    if (end === start) end = fittingEnd;
    ranges.push({ start, end });
    start = end;
  }
  return ranges;
}
