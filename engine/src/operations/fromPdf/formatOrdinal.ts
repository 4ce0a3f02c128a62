/** Pads with zeros, so that file names sort in order. A single file needs no number. */
export function formatOrdinal(index: number, count: number): string {
  if (count === 1) return "";
  return String(index + 1).padStart(String(count).length, "0");
}
