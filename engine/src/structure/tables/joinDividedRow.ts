import { endsSentence } from "../../readingOrder/finalPunctuation";
import type { Cell, TableRow } from "../DocumentModel";
import { appendSpan, getCellText, getMainStyle } from "../spans";
import { isNumeric } from "./textRows";

const LOWER_CASE_START = /^\p{Ll}+(?!\p{L})/u;
/** A shorter text is a name or a value, which does not wrap. */
const MIN_WRAPPED_WORD_COUNT = 3;
const MAX_SAMPLE_ROW_COUNT = 50;

/** The texts of one column: before the page break, after it, and in the other records. */
interface ColumnTexts {
  head: string;
  tail: string;
  others: string[];
}

function canContinueCell(head: Cell | null, tail: Cell | null): boolean {
  if (!tail || tail.spans.length === 0) return (tail?.rowSpan ?? 1) === 1;
  return (
    head !== null &&
    head.spans.length > 0 &&
    head.columnSpan === tail.columnSpan &&
    tail.rowSpan === 1 &&
    !isNumeric({ text: getCellText(head) }) &&
    getMainStyle(head.spans).isBold === getMainStyle(tail.spans).isBold
  );
}

function lacksRequiredValue({ head, tail, others }: ColumnTexts): boolean {
  return tail === "" && ![head, ...others].includes("");
}

/** Whether the break lies inside a sentence, judged by how the column's other cells start and end. */
function dividesSentence({ head, tail, others }: ColumnTexts): boolean {
  const texts = others.filter(Boolean);
  const startsInSentence =
    LOWER_CASE_START.test(tail) &&
    ![head, ...texts].some((text) => LOWER_CASE_START.test(text));
  const endsInSentence =
    !endsSentence(head) && [tail, ...texts].every(endsSentence);
  return startsInSentence || endsInSentence;
}

function isDividedRecord(columns: readonly ColumnTexts[]): boolean {
  // A row that has only a label may be the title of a section.
  if (columns.some(lacksRequiredValue))
    return lacksRequiredValue(columns[0]!) || columns.some(dividesSentence);
  return columns
    .filter(({ tail }) => tail !== "")
    .every(
      (column) =>
        dividesSentence(column) &&
        column.head.split(/\s/).length >= MIN_WRAPPED_WORD_COUNT,
    );
}

/**
 * Appends the cells of `nextRows[0]` to the last of `rows` if a page break divided
 * one record between them. Returns whether it did.
 */
export function joinDividedRow(
  rows: readonly TableRow[],
  nextRows: readonly TableRow[],
): boolean {
  const [headRow, tailRow] = [rows.at(-1), nextRows[0]];
  // The first row is the header, and the last may be divided too.
  const otherRows = [
    ...rows.slice(1, -1).slice(-MAX_SAMPLE_ROW_COUNT),
    ...nextRows.slice(1, -1),
  ];
  if (!headRow || !tailRow?.some(getCellText) || otherRows.length === 0)
    return false;
  const isDivided =
    tailRow.every((tail, index) =>
      canContinueCell(headRow[index] ?? null, tail),
    ) &&
    isDividedRecord(
      tailRow.map((tail, index) => ({
        head: getCellText(headRow[index] ?? null),
        tail: getCellText(tail),
        others: otherRows.map((row) => getCellText(row[index] ?? null)),
      })),
    );
  if (!isDivided) return false;
  tailRow.forEach((tail, columnIndex) =>
    tail?.spans.forEach((span, index) =>
      appendSpan(headRow[columnIndex]!.spans, index === 0 ? "\n" : "", span),
    ),
  );
  return true;
}
