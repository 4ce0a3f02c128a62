import type { Table } from "../DocumentModel";
import { getHorizontalGap } from "../intervals";
import type { PageGraphics, Word } from "../PageContent";
import type { Phrase } from "../phrases";
import { findAlignedTable } from "./findAlignedTable";
import { findProseTables } from "./findProseTables";
import { findRowRuns } from "./findRowRuns";
import { findRuledTable } from "./findRuledTable";
import { findRuleStacks } from "./ruledBands";
import { findLattices, toRules } from "./rules";
import { splitSideBySide } from "./splitSideBySide";
import { isNumeric } from "./textRows";
import type { FoundTable } from "./toTable";

/** Two addresses side by side are written one after the other, and a table row by row. */
function isSideBySideText(
  { table, phrases }: FoundTable,
  pagePhrases: readonly Phrase[],
): boolean {
  if (
    table.borders !== "none" ||
    phrases.filter(isNumeric).length > phrases.length / 4
  )
    return false;
  const members = new Set(phrases);
  const ordered = pagePhrases.filter((phrase) => members.has(phrase));
  const columnChangeCount = ordered.filter(
    ({ rect }, index) =>
      getHorizontalGap(ordered[index - 1]?.rect ?? rect, rect) > 0,
  ).length;
  return (
    ordered.length === phrases.length &&
    columnChangeCount < Math.min(table.columns.length, 3)
  );
}

function collectWords({ phrases }: FoundTable): Set<Word> {
  return new Set(phrases.flatMap(({ words }) => words));
}

/** Finds grids, then prose between horizontal rules, then aligned columns, and returns the phrases that are in none. */
export function findTables(
  pagePhrases: readonly Phrase[],
  graphics: PageGraphics,
): { tables: Table[]; phrases: Phrase[] } {
  const rules = toRules(graphics.rulings);
  const tables: Table[] = [];
  let phrases = [...pagePhrases];

  function addTable(found: FoundTable): void {
    const words = collectWords(found);
    phrases = phrases.filter((phrase) => !words.has(phrase.words[0]!));
    tables.push(found.table);
  }

  function addAlignedTables(candidates: readonly Phrase[]): void {
    for (const rows of findRowRuns(candidates)) {
      const found = findAlignedTable(rows, rules.horizontal, graphics);
      if (!found || isSideBySideText(found, candidates)) continue;
      const words = collectWords(found);
      const sides = splitSideBySide(
        candidates.filter((phrase) => words.has(phrase.words[0]!)),
      );
      if (sides) sides.forEach(addAlignedTables);
      else addTable(found);
    }
  }

  for (const lattice of findLattices(rules)) {
    const found = findRuledTable(lattice, phrases, graphics.fills);
    if (found) addTable(found);
  }
  for (const stack of findRuleStacks(rules.horizontal))
    findProseTables(stack, phrases, graphics).forEach(addTable);
  addAlignedTables(phrases.filter(({ angle }) => angle === 0));
  return { tables, phrases };
}
