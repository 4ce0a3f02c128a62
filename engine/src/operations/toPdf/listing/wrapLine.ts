const TAB_COLUMN_COUNT = 8;

function expandTabs(text: string): string {
  return text
    .split("\t")
    .reduce(
      (line, part) =>
        line +
        " ".repeat(TAB_COLUMN_COUNT - (line.length % TAB_COLUMN_COUNT)) +
        part,
    );
}

/**
 * Breaks fixed-pitch text after spaces, or inside a word that is longer than a row.
 * Rows after the first are `hangingIndent` columns shorter. Spaces may overhang a row.
 */
export function wrapLine(
  line: string,
  columnCount: number,
  hangingIndent: number,
): string[] {
  const text = expandTabs(line).trimEnd();
  const rows: string[] = [];
  let [start, limit] = [0, columnCount];
  while (text.length > limit) {
    const spaceOffset = text.slice(start, limit + 1).lastIndexOf(" ");
    const hasWord = text.slice(start, start + spaceOffset + 1).trim() !== "";
    let end = hasWord ? start + spaceOffset : limit;
    while (text[end] === " ") end++;
    rows.push(text.slice(start, end));
    [start, limit] = [end, end + columnCount - hangingIndent];
  }
  return [...rows, text.slice(start)];
}
