import { groupConsecutive } from "@sheaf/common/collections/groupConsecutive";
import { endsSentence } from "../../readingOrder/finalPunctuation";
import {
  getGap,
  getLength,
  getVerticalGap,
  getXInterval,
  type Interval,
} from "../intervals";
import { isUnspacedScript, type Phrase } from "../phrases";
import { extendColumn, type TextColumn } from "./findColumns";
import { groupTextRows, type TextRow } from "./textRows";

/** In line heights. Cell padding or paragraph spacing adds at least this to the gap between two lines. */
const MIN_EXTRA_SPACING = 0.2;
const CAPITAL_START = /^\p{Lu}/u;

/** Returns the columns between the gutters that no phrase crosses, from left to right. */
export function splitAtGutters(phrases: readonly Phrase[]): TextColumn[] {
  const columns: TextColumn[] = [];
  for (const phrase of [...phrases].sort(
    (left, right) => left.rect.x - right.rect.x,
  )) {
    const [last, column] = [
      columns.at(-1),
      { ...getXInterval(phrase.rect), phrases: [phrase] },
    ];
    if (last && getGap(last, column) < phrase.fontSize / 2)
      extendColumn(last, column);
    else columns.push(column);
  }
  return columns;
}

function listLines(phrases: readonly Phrase[], column: Interval): TextRow[] {
  return groupTextRows(
    phrases.filter(({ rect }) => getGap(column, getXInterval(rect)) < 0),
  );
}

/** Whether `line` ends inside a sentence, because the first word of `next` does not fit in `column`. */
function wrapsOnto(line: TextRow, next: TextRow, column: Interval): boolean {
  const { text, rect, style } = next.phrases[0]!.words[0]!;
  const wordWidth = isUnspacedScript(text) ? style.fontSize : rect.w;
  return (
    !endsSentence(line.phrases.at(-1)!.text) &&
    line.rect.w + style.fontSize / 2 + wordWidth > getLength(column)
  );
}

/** Returns the lines that have more space above them than the closest two have between them. */
function findSpacedLines(lines: readonly TextRow[]): TextRow[] {
  const gaps = lines
    .slice(1)
    .map(({ rect }, index) => getVerticalGap(lines[index]!.rect, rect));
  const minGap = Math.min(...gaps);
  return lines
    .slice(1)
    .filter(
      ({ rect }, index) => gaps[index]! >= minGap + MIN_EXTRA_SPACING * rect.h,
    );
}

/** Whether a sentence runs from the bottom of one column to the top of the next, or every column has several paragraphs. */
export function resemblesArticle(
  phrases: readonly Phrase[],
  columns: readonly Interval[],
): boolean {
  const cells = columns.map((column) => listLines(phrases, column));
  const dividesSentence = cells.slice(1).some((nextLines, index) => {
    const [lines, [next]] = [cells[index]!, nextLines];
    return (
      next !== undefined &&
      lines.length > 1 &&
      !CAPITAL_START.test(next.phrases[0]!.text) &&
      wrapsOnto(lines.at(-1)!, next, columns[index]!)
    );
  });
  return (
    dividesSentence || cells.every((lines) => findSpacedLines(lines).length > 0)
  );
}

/** Splits the body of a table that has no rules between its records, at each line where every column starts anew. */
export function splitProseRecords(
  phrases: readonly Phrase[],
  columns: readonly Interval[],
): Phrase[][] {
  const rows = groupTextRows(phrases);
  const spacedRows = findSpacedLines(rows);
  const hasWrappedCells = phrases.some(({ text }) => !CAPITAL_START.test(text));

  function startsCell(above: TextRow, row: TextRow, column: Interval): boolean {
    const [[previous], [line]] = [
      listLines(above.phrases, column),
      listLines(row.phrases, column),
    ];
    if (!line) return false;
    if (spacedRows.length > 0) return spacedRows.includes(row);
    const isWrapped =
      hasWrappedCells && previous && wrapsOnto(previous, line, column);
    return !isWrapped;
  }

  return groupConsecutive(
    rows,
    (above, row) => !columns.every((column) => startsCell(above, row, column)),
  ).map((record) => record.flatMap((row) => row.phrases));
}
