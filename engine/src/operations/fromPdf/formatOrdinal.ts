/** Pads with zeros, so that file names sort in order. */
export function formatOrdinal(index: number, count: number): string {
  return String(index + 1).padStart(String(count).length, "0");
}
