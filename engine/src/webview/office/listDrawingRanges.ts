import type { ChartAnchor, ImageAnchor } from "@silurus/ooxml/xlsx";
import type { CellRange } from "./sheetRanges";
import type { SheetRenderer } from "./SheetRenderer";

export const EMUS_PER_PIXEL = 9525;
/** Ends the search on a sheet whose remaining rows or columns are all hidden. */
const MAX_SPANNED_CELL_COUNT = 1000;

type Anchor = Omit<ChartAnchor, "chart"> &
  Pick<ImageAnchor, "anchorExtCx" | "anchorExtCy">;

/** Returns the number of the row or column that lies `offsetEmus` past the start of `first`. */
function findLastNumber(
  first: number,
  offsetEmus: number,
  measureSpan: (first: number, last: number) => number,
): number {
  let last = first;
  while (
    last < first + MAX_SPANNED_CELL_COUNT &&
    measureSpan(first, last) < Math.floor(offsetEmus / EMUS_PER_PIXEL)
  )
    last++;
  return last;
}

function getAnchorRange(renderer: SheetRenderer, anchor: Anchor): CellRange {
  const { fromRow, fromCol, anchorExtCx, anchorExtCy } = anchor;
  // Google Sheets and openpyxl store a first cell and a size, and no last cell.
  const { toRow, toRowOff, toCol, toColOff } =
    anchorExtCx && anchorExtCy
      ? {
          toRow: fromRow,
          toRowOff: anchor.fromRowOff + anchorExtCy,
          toCol: fromCol,
          toColOff: anchor.fromColOff + anchorExtCx,
        }
      : anchor;
  return {
    top: fromRow + 1,
    left: fromCol + 1,
    bottom: findLastNumber(toRow + 1, toRowOff, (top, bottom) =>
      renderer.measureRows(top, bottom),
    ),
    right: findLastNumber(toCol + 1, toColOff, (left, right) =>
      renderer.measureColumns(left, right),
    ),
  };
}

/** Returns the cells that each picture, chart and shape lies over. */
export function listDrawingRanges(renderer: SheetRenderer): CellRange[] {
  const { images, charts, shapeGroups = [] } = renderer.sheet;
  return [...images, ...charts, ...shapeGroups].map((anchor) =>
    getAnchorRange(renderer, anchor),
  );
}
