const DEFAULT_MAX_LENGTH = 40;

/**
 * Replaces the middle of a long name with an ellipsis, which keeps its suffix and extension.
 * `ellipsizeMode` cannot do this inside a sentence, nor on Android for several lines.
 */
export function abbreviateFileName(
  fileName: string,
  maxLength = DEFAULT_MAX_LENGTH,
): string {
  const characters = [...fileName];
  if (characters.length <= maxLength) return fileName;
  const sideLength = Math.floor((maxLength - 1) / 2);
  const start = characters.slice(0, sideLength).join("");
  const end = characters.slice(-sideLength).join("");
  return `${start.trimEnd()}…${end.trimStart()}`;
}
