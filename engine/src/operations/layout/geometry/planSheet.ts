import { findMostFrequent } from "@sheaf/common/collections/findMostFrequent";
import { fitInRect } from "@sheaf/common/geometry/fitInRect";
import { getPaperSize } from "@sheaf/common/geometry/paperSizes";
import type { Rect, Size } from "@sheaf/common/geometry/types";
import type { NUpOptions } from "@sheaf/common/tools/layout/geometryTools";

/** Keeps room for the pages on a sheet as small as a label. */
const MAX_MARGIN_FRACTION = 0.12;

interface SheetPlan {
  size: Size;
  /** In page order, in displayed points. */
  cells: Rect[];
}

function findCommonSize(sizes: readonly Size[]): Size {
  const mostFrequent = findMostFrequent(
    sizes,
    ({ width, height }) => `${Math.round(width)}x${Math.round(height)}`,
  );
  return mostFrequent?.item ?? getPaperSize("a4");
}

function listSheetSizes(
  { width, height }: Size,
  orientation: NUpOptions["orientation"],
): Size[] {
  const portrait = {
    width: Math.min(width, height),
    height: Math.max(width, height),
  };
  const landscape = { width: portrait.height, height: portrait.width };
  return {
    auto: [portrait, landscape],
    portrait: [portrait],
    landscape: [landscape],
  }[orientation];
}

function divideSheet(
  size: Size,
  columnCount: number,
  options: NUpOptions,
): Rect[] {
  const { pagesPerSheet, pageOrder } = options;
  const rowCount = pagesPerSheet / columnCount;
  const margin = Math.min(
    options.margin,
    Math.min(size.width, size.height) * MAX_MARGIN_FRACTION,
  );
  const gap = margin / 2;
  const stepX = (size.width - 2 * margin + gap) / columnCount;
  const stepY = (size.height - 2 * margin + gap) / rowCount;
  return Array.from({ length: pagesPerSheet }, (_, index) => {
    const [row, column] =
      pageOrder === "columns"
        ? [index % rowCount, Math.floor(index / rowCount)]
        : [Math.floor(index / columnCount), index % columnCount];
    const columnFromLeft =
      pageOrder === "rightToLeft" ? columnCount - 1 - column : column;
    return {
      x: margin + columnFromLeft * stepX,
      y: margin + row * stepY,
      w: stepX - gap,
      h: stepY - gap,
    };
  });
}

/** Returns the orientation and grid in which the most common page is largest. */
export function planSheet(
  pageSizes: readonly Size[],
  options: NUpOptions,
): SheetPlan {
  const { pagesPerSheet, paperSize, orientation } = options;
  const pageSize = findCommonSize(pageSizes);
  const paper = paperSize === "original" ? pageSize : getPaperSize(paperSize);
  const shortCount = Math.floor(Math.sqrt(pagesPerSheet));
  const plans = listSheetSizes(paper, orientation).flatMap((size) =>
    [shortCount, pagesPerSheet / shortCount].map((columnCount) => ({
      size,
      cells: divideSheet(size, columnCount, options),
    })),
  );
  const getPageWidth = ({ cells: [cell] }: SheetPlan): number =>
    cell ? fitInRect(pageSize, cell).w : 0;
  return plans.reduce((best, plan) =>
    getPageWidth(plan) > getPageWidth(best) ? plan : best,
  );
}
