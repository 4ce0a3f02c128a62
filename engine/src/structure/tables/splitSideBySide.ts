import { groupConsecutive } from "@sheaf/common/collections/groupConsecutive";
import { isWrappedText } from "../../readingOrder/PageLines";
import { parseListMarker } from "../listMarkers";
import type { Phrase } from "../phrases";
import { getBaseline } from "../toWordLines";
import { splitAtGutters } from "./proseColumns";
import { groupTextRows, hasSeveralPhrases, isNumeric } from "./textRows";

/** In font sizes. */
const BASELINE_TOLERANCE = 0.1;
const MIN_LINE_COUNT = 3;
const MAX_NUMBER_FRACTION = 0.1;
const MIN_BULLET_COUNT = 2;
/** One side is drawn without interruption. Browsers draw the other side's floats before it. */
const MAX_RUN_COUNT = 3;

type Sides = [Phrase[], Phrase[]];

function hasBullets(phrases: readonly Phrase[]): boolean {
  const items = phrases.filter(
    (phrase) =>
      !isNumeric(phrase) &&
      !/^[-–*]/.test(phrase.text) &&
      parseListMarker(phrase.words[0]!.text)?.format === "bullet",
  );
  return items.length >= MIN_BULLET_COUNT;
}

/** Whether most lines have a label and then a number. */
function hasOwnLabels(side: readonly Phrase[]): boolean {
  const rows = groupTextRows(side);
  const records = rows.filter(
    (row) =>
      hasSeveralPhrases(row) &&
      !isNumeric(row.phrases[0]!) &&
      isNumeric(row.phrases.at(-1)!),
  );
  return records.length > rows.length / 2;
}

function haveUnrelatedLines(sides: Sides): boolean {
  const [shorter, longer] = sides
    .map(groupTextRows)
    .sort((first, second) => first.length - second.length);
  const alignedRows = shorter!.filter(({ rect }) =>
    longer!.some(
      (other) =>
        Math.abs(getBaseline(other.rect) - getBaseline(rect)) <=
        BASELINE_TOLERANCE * rect.h,
    ),
  );
  return (
    shorter!.length >= MIN_LINE_COUNT &&
    alignedRows.length < shorter!.length / 2
  );
}

/** A table can be drawn column by column too, so order alone is no evidence. */
function areIndependent(sides: Sides): boolean {
  if (sides.some((side) => side.every(isNumeric))) return false;
  const phrases = sides.flat();
  const hasFewNumbers =
    phrases.filter(isNumeric).length <= MAX_NUMBER_FRACTION * phrases.length;
  return (
    sides.some(hasBullets) ||
    sides.every(hasOwnLabels) ||
    haveUnrelatedLines(sides) ||
    (sides.some(isWrappedText) && hasFewNumbers)
  );
}

/** Returns the two sides of a gutter that separates a sidebar, lists, prose or two tables. `phrases` are in content order. */
export function splitSideBySide(phrases: readonly Phrase[]): Sides | undefined {
  return splitAtGutters(phrases)
    .slice(1)
    .flatMap(({ start }): Sides[] => {
      const isLeft = ({ rect }: Phrase): boolean => rect.x < start;
      const runs = groupConsecutive(
        phrases,
        (previous, phrase) => isLeft(previous) === isLeft(phrase),
      );
      return runs.length <= MAX_RUN_COUNT
        ? [
            [
              phrases.filter(isLeft),
              phrases.filter((phrase) => !isLeft(phrase)),
            ],
          ]
        : [];
    })
    .find(areIndependent);
}
