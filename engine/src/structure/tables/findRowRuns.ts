import { groupConsecutive } from "@sheaf/common/collections/groupConsecutive";
import { getSum } from "@sheaf/common/math/getSum";
import { getRowDistance } from "../../readingOrder/PageLines";
import { isNextInColumn } from "../../readingOrder/sortInReadingOrder";
import { getHorizontalGap, getVerticalGap } from "../intervals";
import { isMarkerOf, isProse, mergePhrases, type Phrase } from "../phrases";
import { isWrapDistance } from "./splitRecords";
import {
  groupTextRows,
  hasSeveralPhrases,
  isNumeric,
  type TextRow,
} from "./textRows";

/** Content that jumps this many font sizes up the page starts another column. */
const MIN_COLUMN_JUMP = 10;
const MIN_PROSE_FRACTION = 0.3;
/** Blank space between two rows of a table, in line heights. */
const MAX_ROW_GAP = 3.5;
const MAX_SINGLE_PHRASE_ROW_COUNT = 6;
const CURRENCY_SIGN = /^\p{Sc}$/u;

function isMostlyProse(phrases: readonly Phrase[]): boolean {
  const countCharacters = (items: readonly Phrase[]): number =>
    getSum(items.map(({ text }) => text.length));
  const stacked = phrases.filter(
    (phrase, index) =>
      isProse(phrase) && isNextInColumn(phrase, phrases[index + 1] ?? phrase),
  );
  return (
    countCharacters(stacked) >= MIN_PROSE_FRACTION * countCharacters(phrases)
  );
}

/** Separates a page's columns of prose, so that a row never reaches across them. */
function splitFlows(phrases: readonly Phrase[]): Phrase[][] {
  const flows = groupConsecutive(
    phrases,
    (previous, phrase) => getRowDistance(phrase, previous) < MIN_COLUMN_JUMP,
  );
  return [
    ...flows.filter(isMostlyProse),
    flows.filter((flow) => !isMostlyProse(flow)).flat(),
  ];
}

/** A list marker or a currency sign is no column of its own. */
function attachPrefixes(row: TextRow): TextRow {
  const groups = groupConsecutive(row.phrases, (prefix, phrase) =>
    isNumeric(phrase)
      ? CURRENCY_SIGN.test(prefix.text)
      : prefix === row.phrases[0] && isMarkerOf(prefix, phrase),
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

function continuesRun(run: readonly TextRow[], row: TextRow): boolean {
  const last = run.at(-1);
  const reference = run
    .slice(-MAX_SINGLE_PHRASE_ROW_COUNT - 1)
    .filter(hasSeveralPhrases)
    .at(-1);
  if (!last || !reference) return false;
  if (
    getVerticalGap(last.rect, row.rect) >
    (MAX_ROW_GAP * (last.rect.h + row.rect.h)) / 2
  )
    return false;
  if (!hasSeveralPhrases(row))
    return countSpanningPhrases(row, reference) === 0;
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
      /^\p{Ll}/u.test(row.phrases[0]!.text) ||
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
