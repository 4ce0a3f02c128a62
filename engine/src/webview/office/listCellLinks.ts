import { transformRect, type Matrix } from "@sheaf/common/geometry/matrix";
import type { PageLink } from "../../operations/toPdf/office/Drawing";
import type { CellRange } from "./sheetRanges";
import type { SheetRenderer } from "./SheetRenderer";

/** Returns the web and mail links of the visible cells in `range`, which `matrix` maps to the page. */
export function listCellLinks(
  renderer: SheetRenderer,
  { top, bottom, left, right }: CellRange,
  matrix: Matrix,
): PageLink[] {
  const { hyperlinks = [], rightToLeft } = renderer.sheet;
  return hyperlinks.flatMap(({ row, col, url }) => {
    if (!url || row < top || row > bottom || col < left || col > right)
      return [];
    const merge = renderer.findMergedRange(row, col);
    const lastColumn = Math.min(merge.right, right);
    const lastRow = Math.min(merge.bottom, bottom);
    const w = renderer.measureColumns(col, lastColumn);
    const h = renderer.measureRows(row, lastRow);
    if (w * h === 0) return [];
    const x = rightToLeft
      ? renderer.measureColumns(lastColumn + 1, right)
      : renderer.measureColumns(left, col - 1);
    const y = renderer.measureRows(top, lastRow) - h;
    return [{ rect: transformRect({ x, y, w, h }, matrix), target: { url } }];
  });
}
