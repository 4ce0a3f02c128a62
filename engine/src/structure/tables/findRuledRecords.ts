import { getBounds } from "@sheaf/common/geometry/rects";
import { getTypicalValue } from "../../readingOrder/PageLines";
import {
  getGap,
  getXInterval,
  getYInterval,
  type Interval,
} from "../intervals";
import { isBold, MIN_HEADING_SIZE_RATIO } from "../paragraphs";
import { isProse, type Phrase } from "../phrases";
import { splitAtGutters } from "./proseColumns";
import { splitIntoBands, type RuledBand } from "./ruledBands";
import { SNAP_DISTANCE, type Rule } from "./rules";
import { isWrapDistance } from "./splitRecords";
import { groupTextRows, type TextRow } from "./textRows";

/** Between a rule and the text of its row, in font sizes. */
const MAX_PADDING = 2;

export function isHeader(record: readonly Phrase[]): boolean {
  return record.every(isBold) || !record.some(isProse);
}

function getPadding({ start, end, phrases }: RuledBand): number {
  const { y, h } = getBounds(phrases);
  return Math.max(y - start, end - y - h);
}

function isWithinRule(phrases: readonly Phrase[], rule: Interval): boolean {
  const { start, end } = getXInterval(getBounds(phrases));
  return start >= rule.start - SNAP_DISTANCE && end <= rule.end + SNAP_DISTANCE;
}

function isRow(band: RuledBand, rule: Interval): boolean {
  const fontSize = getTypicalValue(band.phrases, "fontSize");
  // A single phrase is a title or a caption between two tables.
  return (
    band.phrases.length > 1 &&
    isWithinRule(band.phrases, rule) &&
    getPadding(band) <= MAX_PADDING * fontSize &&
    band.phrases.every(
      (phrase) => phrase.fontSize < MIN_HEADING_SIZE_RATIO * fontSize,
    )
  );
}

/** Whether `phrases` leave every gutter between the columns of `others` open. */
function sharesColumns(
  phrases: readonly Phrase[],
  others: readonly Phrase[],
): boolean {
  return (
    splitAtGutters([...others, ...phrases]).length >=
    Math.max(2, splitAtGutters(others).length)
  );
}

/** Returns the record at `ruleY` of a table that has no outer rule. `rows` are ordered away from the table. */
function findOuterRecord(
  rows: readonly TextRow[],
  ruleY: number,
  run: readonly RuledBand[],
): Phrase[] {
  const innerPhrases = run.flatMap(({ phrases }) => phrases);
  const maxPadding = Math.max(...run.map(getPadding)) + SNAP_DISTANCE;
  const record: Phrase[] = [];
  for (const [index, row] of rows.entries()) {
    const isAdjacent =
      index > 0
        ? isWrapDistance(rows[index - 1]!, row)
        : getGap(getYInterval(row.rect), { start: ruleY, end: ruleY }) <=
          maxPadding;
    if (!isAdjacent || !sharesColumns(row.phrases, innerPhrases)) break;
    record.push(...row.phrases);
  }
  const [cells, columns] = [
    splitAtGutters(record),
    splitAtGutters(innerPhrases),
  ];
  const isAligned = cells.every((cell) =>
    columns.some(({ start }) => Math.abs(start - cell.start) <= SNAP_DISTANCE),
  );
  return cells.length === columns.length && (isAligned || isHeader(record))
    ? record
    : [];
}

/** Returns the records of each table that the rules of `stack` may divide into rows. */
export function findRuledRecords(
  stack: readonly Rule[],
  phrases: readonly Phrase[],
): Phrase[][][] {
  const bands = splitIntoBands(stack, phrases);
  const runs: RuledBand[][] = [];
  for (const band of bands.filter((other) => isRow(other, stack[0]!))) {
    const run = runs.at(-1) ?? [];
    const continuesRun =
      run.at(-1)?.end === band.start &&
      sharesColumns(
        band.phrases,
        run.flatMap((other) => other.phrases),
      );
    if (continuesRun) run.push(band);
    else runs.push([band]);
  }
  return runs.map((run) => {
    const [first, last] = [run[0]!, run.at(-1)!];
    const rowsAbove = groupTextRows(bands[bands.indexOf(first) - 1]!.phrases);
    const rowsBelow = groupTextRows(bands[bands.indexOf(last) + 1]!.phrases);
    return [
      findOuterRecord(rowsAbove.reverse(), first.start, run),
      ...run.map((band) => band.phrases),
      findOuterRecord(rowsBelow, last.end, run),
    ].filter((record) => record.length > 0);
  });
}
