import { groupConsecutive } from "@sheaf/common/collections/groupConsecutive";
import { getBounds } from "@sheaf/common/geometry/rects";
import { getHorizontalGap, getVerticalGap } from "../intervals";
import { BULLET } from "../listMarkers";
import {
  isMarkerOf,
  isProse,
  mergePhrases,
  startsInLowerCase,
  type Phrase,
} from "../phrases";
import { splitFlows } from "./splitFlows";
import { isWrapDistance } from "./splitRecords";
import {
  groupTextRows,
  hasSeveralPhrases,
  isNumeric,
  type TextRow,
} from "./textRows";

/** Blank space between two rows of a table, in line heights. */
const MAX_ROW_GAP = 3.5;
const MIN_TITLE_SIZE_RATIO = 1.3;
const MAX_SINGLE_PHRASE_ROW_COUNT = 6;
/** In points. */
const MAX_WRAP_INDENT = 2;
const CURRENCY_SIGN = /^\p{Sc}$/u;

/** A list marker or a currency sign is no column of its own. */
function attachPrefixes(row: TextRow): TextRow {
  const groups = groupConsecutive(row.phrases, (prefix, phrase) =>
    isNumeric(phrase)
      ? CURRENCY_SIGN.test(prefix.text)
      : (prefix === row.phrases[0] || prefix.text === BULLET) &&
        isMarkerOf(prefix, phrase),
  );
  return { ...row, phrases: groups.map(mergePhrases) };
}

function countSpanningPhrases(row: TextRow, reference: TextRow): number {
  return row.phrases.filter(
    ({ rect }) =>
      reference.phrases.filter(
        (other) => getHorizontalGap(rect, other.rect) < 0,
      ).length > 1,
  ).length;
}

function isLeftAligned(phrase: Phrase, row: TextRow): boolean {
  return Math.abs(phrase.rect.x - row.rect.x) <= MAX_WRAP_INDENT;
}

/** Whether `row` starts with a word that did not fit on the last line of `run`, in a column of running text. */
function isWrappedProse(run: readonly TextRow[], row: TextRow): boolean {
  const [last, { words }] = [run.at(-1), row.phrases[0]!];
  const isAligned = (phrase: Phrase): boolean => isLeftAligned(phrase, row);
  const above = last?.phrases.find(isAligned);
  if (!last || !above || !isWrapDistance(last, row)) return false;
  const column = run.flatMap(({ phrases }) => phrases.filter(isAligned));
  return (
    column.some((line) => isProse(line) && startsInLowerCase(line)) &&
    above.rect.w + above.fontSize + words[0]!.rect.w > getBounds(column).w
  );
}

/** Returns the last row with several phrases, unless more lines follow it than its cells explain. */
function findLastRecord(run: readonly TextRow[]): TextRow | undefined {
  const rows = run.slice(run.map(hasSeveralPhrases).lastIndexOf(true));
  const [record, ...lines] = rows;
  const isTallCell = (): boolean =>
    lines.every(
      (line, index) =>
        isWrapDistance(rows[index]!, line) &&
        rows[index]!.phrases.some((above) => isLeftAligned(above, line)),
    );
  return lines.length <= MAX_SINGLE_PHRASE_ROW_COUNT || isTallCell()
    ? record
    : undefined;
}

/** Whether a large heading, and then another number of cells, start a new table. */
function startsNextTable(
  reference: TextRow,
  last: TextRow,
  row: TextRow,
): boolean {
  const fontSize = Math.max(
    ...reference.phrases.map((phrase) => phrase.fontSize),
  );
  return (
    last !== reference &&
    last.phrases[0]!.fontSize >= MIN_TITLE_SIZE_RATIO * fontSize &&
    row.phrases.length !== reference.phrases.length
  );
}

function continuesRun(run: readonly TextRow[], row: TextRow): boolean {
  const [last, reference] = [run.at(-1), findLastRecord(run)];
  if (!last || !reference) return false;
  if (
    getVerticalGap(last.rect, row.rect) >
    (MAX_ROW_GAP * (last.rect.h + row.rect.h)) / 2
  )
    return false;
  if (!hasSeveralPhrases(row))
    return countSpanningPhrases(row, reference) === 0;
  if (startsNextTable(reference, last, row)) return false;
  // A title over several columns stands close to them; further away it belongs to other text.
  return (
    getVerticalGap(last.rect, row.rect) <= (MAX_ROW_GAP / 2) * row.rect.h ||
    countSpanningPhrases(row, reference) +
      countSpanningPhrases(reference, row) ===
      0
  );
}

/** Drops the lines after the last record, except those that its cells wrap onto. */
function trimRun(run: readonly TextRow[]): TextRow[] {
  let endIndex = run.map(hasSeveralPhrases).lastIndexOf(true) + 1;
  const firstCell = run[endIndex - 1]!.phrases[0]!;
  const isWrapped = (row: TextRow): boolean =>
    isWrapDistance(run[endIndex - 1]!, row) &&
    (getHorizontalGap(firstCell.rect, row.rect) > 0 ||
      startsInLowerCase(row.phrases[0]!) ||
      isWrappedProse(run.slice(0, endIndex), row) ||
      row.rect.h < firstCell.rect.h);
  while (endIndex < run.length && isWrapped(run[endIndex]!)) endIndex++;
  return run.slice(0, endIndex);
}

/** Returns the stretches of lines that wide gaps divide, each of which may be a table. */
export function findRowRuns(phrases: readonly Phrase[]): TextRow[][] {
  return splitFlows(phrases).flatMap((flow) => {
    const runs: TextRow[][] = [];
    let run: TextRow[] = [];
    for (const row of groupTextRows(flow).map(attachPrefixes)) {
      if (continuesRun(run, row)) run.push(row);
      else if (hasSeveralPhrases(row)) runs.push((run = [row]));
      else run = [];
    }
    return runs.map(trimRun);
  });
}
