import { clamp } from "@sheaf/common/math/clamp";
import { getSum } from "@sheaf/common/math/getSum";
import { splitByCapacity } from "../../operations/toPdf/splitByCapacity";

/** Widths include padding, and are in font sizes. */
export interface ColumnMeasure {
  /** Below this, ordinary words would break. */
  minWidth: number;
  /** At this width, no cell wraps. */
  naturalWidth: number;
}

export interface PlannedColumn {
  columnIndex: number;
  width: number;
}

/** Lets the widest columns wrap first, by lowering a common limit on width. */
function distributeWidth(
  columns: readonly ColumnMeasure[],
  availableWidth: number,
): number[] {
  for (let limit = availableWidth; ; limit--) {
    const widths = columns.map(({ minWidth, naturalWidth }) =>
      clamp(naturalWidth, minWidth, limit),
    );
    if (getSum(widths) <= availableWidth || limit <= 0) return widths;
  }
}

/** Returns the groups of columns that share a page. One group means that the table fits. */
export function planColumns(
  columns: readonly ColumnMeasure[],
  availableWidth: number,
): PlannedColumn[][] {
  const minWidths = columns.map(({ minWidth }) => minWidth);
  return splitByCapacity(minWidths, availableWidth).map(({ start, end }) =>
    distributeWidth(columns.slice(start, end), availableWidth).map(
      (width, offset) => ({ columnIndex: start + offset, width }),
    ),
  );
}
