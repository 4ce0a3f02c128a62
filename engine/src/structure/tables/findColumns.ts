import { getGap, getLength, getXInterval, type Interval } from "../intervals";
import type { Phrase } from "../phrases";
import { isNumeric, type TextRow } from "./textRows";

export interface TextColumn extends Interval {
  phrases: Phrase[];
}

export function extendColumn(
  column: TextColumn,
  { start, end, phrases }: TextColumn,
): void {
  column.start = Math.min(column.start, start);
  column.end = Math.max(column.end, end);
  column.phrases.push(...phrases);
}

/** A left-aligned title does not overlap the right-aligned numbers under it. */
function attachIsolatedTitles(
  columns: TextColumn[],
  rows: readonly TextRow[],
): TextColumn[] {
  const attachedColumns = new Set<TextColumn>();
  columns.forEach((column, index) => {
    const [title, ...others] = column.phrases;
    if (!title || others.length > 0 || isNumeric(title)) return;
    const titleRow = rows.find(({ phrases }) => phrases.includes(title));
    const [untitled] = [columns[index + 1], columns[index - 1]]
      .filter((neighbor) => neighbor !== undefined)
      .filter(
        (neighbor) =>
          !attachedColumns.has(neighbor) &&
          !neighbor.phrases.some((phrase) =>
            titleRow?.phrases.includes(phrase),
          ),
      )
      .sort((first, second) => getGap(first, column) - getGap(second, column));
    if (!untitled) return;
    extendColumn(untitled, column);
    attachedColumns.add(column);
  });
  return columns.filter((column) => !attachedColumns.has(column));
}

/** Finds columns from left to right. The fullest rows define them, and a phrase over several belongs to none. */
export function findColumns(rows: readonly TextRow[]): TextColumn[] {
  const columns: TextColumn[] = [];
  const fullestRows = [...rows].sort(
    (first, second) => second.phrases.length - first.phrases.length,
  );
  for (const phrase of fullestRows.flatMap(({ phrases }) => phrases)) {
    const candidate = { ...getXInterval(phrase.rect), phrases: [phrase] };
    const [column, secondColumn] = columns.filter(
      (other) => getGap(other, candidate) < 0,
    );
    if (!column) columns.push(candidate);
    else if (!secondColumn) extendColumn(column, candidate);
  }
  columns.sort((first, second) => first.start - second.start);
  return attachIsolatedTitles(
    columns.filter((column) => getLength(column) > 0),
    rows,
  );
}
