import { LETTER_OR_DIGIT } from "@sheaf/common/text/characterClasses";
import type { Cluster } from "./Font";

/**
 * Centres each cluster in a cell of a comb, in font units. The text skips a
 * printed cell, and a separator typed there is dropped so that it is not doubled.
 */
export function spreadOverCells(
  clusters: readonly Cluster[],
  cellWidth: number,
  printedCellIndexes: readonly number[],
): { x: number; width: number; clusters: Cluster[] } {
  let cellIndex = 0;
  const cells = clusters.flatMap((cluster) => {
    const { text, width } = cluster.glyph;
    while (printedCellIndexes.includes(cellIndex)) {
      cellIndex++;
      if (!LETTER_OR_DIGIT.test(text)) return [];
    }
    return { cluster, x: cellIndex++ * cellWidth + (cellWidth - width) / 2 };
  });
  return {
    x: cells[0]?.x ?? 0,
    width: cellIndex * cellWidth,
    clusters: cells.map(({ cluster, x }, index) => ({
      ...cluster,
      advance: (cells[index + 1]?.x ?? x + cluster.glyph.width) - x,
    })),
  };
}
