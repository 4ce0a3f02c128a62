import type { Line } from "./ComparedPage";

/** The marker at the end of a word, as in "rent.12" or "rent*,". */
const REFERENCE = /\p{L}\p{P}*?(\d{1,3}|[*†‡]+)\p{P}*$/u;
const LEADING_MARKER = /^(?:\d+|[*†‡]+)/;
const MAX_FONT_SIZE_RATIO = 0.95;

/** Returns the smaller lines that end a page, from the first that starts with a marker which the text above has. */
export function findFootnoteLines(lines: readonly Line[]): Line[] {
  const fontSizeByMarker = new Map<string | undefined, number>();
  for (const [index, { text, fontSize, words }] of lines.entries()) {
    const referenceSize = fontSizeByMarker.get(LEADING_MARKER.exec(text)?.[0]);
    if (referenceSize) {
      const lastLines = lines.slice(index);
      if (
        lastLines.every(
          (line) => line.fontSize < referenceSize * MAX_FONT_SIZE_RATIO,
        )
      )
        return lastLines;
    }
    for (const word of words) {
      const marker = REFERENCE.exec(word.text)?.[1];
      if (marker) fontSizeByMarker.set(marker, fontSize);
    }
  }
  return [];
}
