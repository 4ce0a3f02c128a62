import { groupConsecutive } from "@sheaf/common/collections/groupConsecutive";
import { getBounds } from "@sheaf/common/geometry/rects";
import { isSameRow } from "../../readingOrder/PageLines";
import { getLength, getXInterval, getYInterval } from "../intervals";
import type { PageGraphics } from "../PageContent";
import { isMarkerOf, isProse, mergePhrases, type Phrase } from "../phrases";
import { getCellEdges, isInDiagram } from "./findAlignedTable";
import type { TextColumn } from "./findColumns";
import { findRuledRecords, isHeader } from "./findRuledRecords";
import { createGrid, hasPageColumn } from "./Grid";
import {
  resemblesArticle,
  splitAtGutters,
  splitProseRecords,
} from "./proseColumns";
import type { Rule } from "./rules";
import { groupTextRows } from "./textRows";
import { toTable, type FoundTable } from "./toTable";

const MIN_ROW_COUNT = 3;
/** A column with fewer lines of prose holds values, and `findAlignedTable` finds its table. */
const MIN_PROSE_FRACTION = 0.2;
/** The fraction of a table's records that may resemble an article by chance. */
const MAX_ARTICLE_FRACTION = 0.4;
const MIN_EQUAL_WIDTH_RATIO = 0.8;

function isProseColumn({ phrases }: TextColumn): boolean {
  const lines = groupTextRows(phrases);
  const proseLines = lines.filter((line) => line.phrases.some(isProse));
  return proseLines.length >= MIN_PROSE_FRACTION * lines.length;
}

/** Equal columns without a header are an article if a single record resembles one. */
function isArticle(
  records: readonly Phrase[][],
  columns: readonly TextColumn[],
  hasHeader: boolean,
): boolean {
  const widths = columns.map(getLength);
  const hasEqualWidths =
    Math.min(...widths) >= MIN_EQUAL_WIDTH_RATIO * Math.max(...widths);
  const maxCount =
    hasEqualWidths && !hasHeader ? 0 : MAX_ARTICLE_FRACTION * records.length;
  return (
    records.filter((record) => resemblesArticle(record, columns)).length >
    maxCount
  );
}

function toProseTable(
  ruledRecords: Phrase[][],
  { curves, fills }: PageGraphics,
): FoundTable | null {
  const phrases = ruledRecords.flat();
  const columns = splitAtGutters(phrases);
  if (columns.length < 2 || !columns.every(isProseColumn)) return null;

  const header = ruledRecords.slice(0, 1).filter(isHeader);
  const hasHeader = header.length > 0;
  const body =
    hasHeader && ruledRecords.length === 2
      ? splitProseRecords(ruledRecords[1]!, columns)
      : ruledRecords.slice(header.length);
  const bounds = getBounds(phrases);
  // A running footer between rules is no evidence of a table.
  const proseRecords = body.filter((record) => !isHeader(record));
  if (
    header.length + proseRecords.length < MIN_ROW_COUNT ||
    isArticle(proseRecords, columns, hasHeader) ||
    isInDiagram(bounds, curves)
  )
    return null;

  const records = [...header, ...body];
  const xEdges = getCellEdges(columns, getXInterval(bounds));
  const yEdges = getCellEdges(
    records.map(getBounds).map(getYInterval),
    getYInterval(bounds),
  );
  const grid = createGrid(xEdges, yEdges, phrases);
  return hasPageColumn(grid)
    ? null
    : toTable(grid, xEdges, "horizontal", fills);
}

/** Returns the tables of only prose whose rows the rules of `stack` separate. */
export function findProseTables(
  stack: readonly Rule[],
  pagePhrases: readonly Phrase[],
  graphics: PageGraphics,
): FoundTable[] {
  const lines = groupConsecutive(
    pagePhrases.filter(({ angle }) => angle === 0),
    (marker, item) => isSameRow(marker, item) && isMarkerOf(marker, item),
  ).map(mergePhrases);
  const tables: FoundTable[] = [];
  for (const records of findRuledRecords(stack, lines)) {
    // A record between two tables can adjoin both.
    const usedPhrases = tables.at(-1)?.phrases ?? [];
    const found = toProseTable(
      records.filter(
        (record) => !record.some((phrase) => usedPhrases.includes(phrase)),
      ),
      graphics,
    );
    if (found) tables.push(found);
  }
  return tables;
}
