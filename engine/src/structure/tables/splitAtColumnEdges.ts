import { groupConsecutive } from "@sheaf/common/collections/groupConsecutive";
import type { Word } from "../PageContent";
import { createPhrase } from "../phrases";
import { findColumns } from "./findColumns";
import type { TextRow } from "./textRows";

/** In font sizes. A proportional space is about 0.3. */
const MIN_CELL_GAP = 0.45;
const EDGE_TOLERANCE = 0.1;

/** Narrow padding joins two cells into one phrase. This splits it where a wide space meets the edge of a column. */
export function splitAtColumnEdges(rows: readonly TextRow[]): TextRow[] {
  const columns = findColumns(rows);

  function isInOneCell(left: Word, right: Word): boolean {
    const { fontSize, isMonospace } = left.style;
    const leftEnd = left.rect.x + left.rect.w;
    const isLeader = left.text === "." || right.text === ".";
    if (
      isMonospace ||
      isLeader ||
      right.rect.x - leftEnd < MIN_CELL_GAP * fontSize
    )
      return true;
    return columns.every(
      ({ start, end }) =>
        Math.min(Math.abs(start - right.rect.x), Math.abs(end - leftEnd)) >
        EDGE_TOLERANCE * fontSize,
    );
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
