/** Returns the width within which each text of a row wraps, so that none overlaps another. */
export function getColumnWidths(
  [left = 0, center = 0, right = 0]: readonly number[],
  rowWidth: number,
  gap: number,
): number[] {
  if (center === 0) {
    const sharedWidth = rowWidth - (left > 0 && right > 0 ? gap : 0);
    const getWidthBeside = (other: number): number =>
      Math.max(sharedWidth / 2, sharedWidth - other);
    return [getWidthBeside(right), 0, getWidthBeside(left)];
  }
  if (left === 0 && right === 0) return [0, rowWidth, 0];
  const sharedWidth = rowWidth - 2 * gap;
  const sideWidth = Math.min(
    Math.max(left, right),
    Math.max(sharedWidth / 3, (sharedWidth - center) / 2),
  );
  return [sideWidth, sharedWidth - 2 * sideWidth, sideWidth];
}
