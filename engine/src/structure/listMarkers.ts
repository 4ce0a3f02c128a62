import type { ListMarker } from "./DocumentModel";

export const BULLET = "•";
/** Word's bullets are private-use characters of Symbol and Wingdings. */
const BULLET_MARKER = /^[-–*•◦▪▫‣∙·●○■◆♦►▶➢➤\ue000-\uf8ff]$/;
const ORDINAL_MARKER = /^\(?([1-9]\d?|[a-z]|[ivx]{2,4})[.)]$/;
const ROMAN_NUMERALS = "i ii iii iv v vi vii viii ix x xi xii".split(" ");
const LETTERS = "abcdefghijklmnopqrstuvwxyz";

/** `previous` tells the letter "i" from the numeral. */
export function parseListMarker(
  text: string,
  previous?: ListMarker,
): ListMarker | null {
  if (BULLET_MARKER.test(text))
    return { text: BULLET, format: "bullet", ordinal: 1 };
  const counter = ORDINAL_MARKER.exec(text)?.[1];
  if (!counter) return null;
  if (Number(counter) > 0)
    return { text, format: "decimal", ordinal: Number(counter) };
  const letterOrdinal = LETTERS.indexOf(counter) + 1;
  const romanOrdinal = ROMAN_NUMERALS.indexOf(counter) + 1;
  const continuesLetters =
    previous?.format === "lowerLetter" &&
    previous.ordinal === letterOrdinal - 1;
  if (romanOrdinal > 0 && !continuesLetters)
    return { text, format: "lowerRoman", ordinal: romanOrdinal };
  return letterOrdinal > 0
    ? { text, format: "lowerLetter", ordinal: letterOrdinal }
    : null;
}

/** Whether `marker` belongs to the same list as the marker before it on its level. */
export function continuesList(
  previous: ListMarker,
  marker: ListMarker,
): boolean {
  return (
    previous.format === marker.format &&
    (marker.format === "bullet" || marker.ordinal === previous.ordinal + 1)
  );
}
