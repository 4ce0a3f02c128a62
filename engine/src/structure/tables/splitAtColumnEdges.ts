import { groupConsecutive } from "@sheaf/common/collections/groupConsecutive";
import { MONOSPACE_ADVANCE } from "@sheaf/common/text/textStyle";
import { getXInterval, type Interval } from "../intervals";
import { parseListMarker } from "../listMarkers";
import type { Word } from "../PageContent";
import { createPhrase } from "../phrases";
import { findColumns } from "./findColumns";
import type { TextRow } from "./textRows";

/** In font sizes. A proportional space is about 0.3. */
const MIN_CELL_GAP = 0.38;
const EDGE_TOLERANCE = 0.1;
const MIN_ALIGNED_CELL_COUNT = 3;
const MIN_MONOSPACE_ROW_COUNT = 4;
const DATE_OR_AMOUNT = /\d[-/.,]\d\d\P{L}*$/u;

/** Returns the x of each single space after a fixed-pitch date or amount at which every row is blank. */
function findMonospaceGutters(rows: readonly TextRow[]): number[] {
  if (rows.length < MIN_MONOSPACE_ROW_COUNT) return [];
  const words = rows.flatMap(({ phrases }) =>
    phrases.flatMap((phrase) => phrase.words),
  );
  return words
    .filter(({ text, style }) => style.isMonospace && DATE_OR_AMOUNT.test(text))
    .map(
      ({ rect, style }) =>
        rect.x + rect.w + (MONOSPACE_ADVANCE * style.fontSize) / 2,
    )
    .filter((x) =>
      words.every(({ rect }) => x < rect.x || x > rect.x + rect.w),
    );
}

/** Narrow padding joins two cells into one phrase. This splits it where a wide space meets the edge of a column or of several other cells. */
export function splitAtColumnEdges(rows: readonly TextRow[]): TextRow[] {
  const columns = findColumns(rows);
  const extents = rows.flatMap(({ phrases }) =>
    phrases.map(({ rect }) => getXInterval(rect)),
  );
  const gutterXs = findMonospaceGutters(rows);

  function isInOneCell(left: Word, right: Word): boolean {
    const { fontSize, isMonospace } = left.style;
    const leftEnd = left.rect.x + left.rect.w;
    if (isMonospace)
      return !gutterXs.some((x) => leftEnd < x && x < right.rect.x);
    const isLeader = left.text === "." || right.text === ".";
    if (isLeader || right.rect.x - leftEnd < MIN_CELL_GAP * fontSize)
      return true;
    const isAtEdge = ({ start, end }: Interval): boolean =>
      Math.min(Math.abs(start - right.rect.x), Math.abs(end - leftEnd)) <=
      EDGE_TOLERANCE * fontSize;
    const isAlignedWithCells =
      !parseListMarker(left.text) &&
      extents.filter(isAtEdge).length >= MIN_ALIGNED_CELL_COUNT;
    return !columns.some(isAtEdge) && !isAlignedWithCells;
  }

  return rows.map((row) => ({
    ...row,
    phrases: row.phrases.flatMap((phrase) => {
      const groups = groupConsecutive(phrase.words, isInOneCell);
      return groups.length > 1
        ? groups.map((words) => createPhrase(words, phrase))
        : phrase;
    }),
  }));
}
