import { getPaperSize } from "@sheaf/common/geometry/paperSizes";
import type { Size } from "@sheaf/common/geometry/types";
import type { ExcelOptions } from "@sheaf/common/tools/toPdf/officeTools";
import { POINTS_PER_PIXEL } from "../../operations/toPdf/print/printStyles";
import { splitByCapacity } from "../../operations/toPdf/splitByCapacity";
import {
  findContentRange,
  findTitleRows,
  listDrawingRanges,
  type CellRange,
} from "./sheetRanges";
import type { SheetRenderer } from "./SheetRenderer";

export const PAGE_MARGIN = 40;
/** A sheet that needs more shrinking than this on a portrait page gets a landscape one. */
const MIN_PORTRAIT_ZOOM = 0.8;
/** Below this, 11-point text is under 5 points, so the columns continue on further pages. */
const MIN_FITTED_ZOOM = 0.45;
const PAGINATED_ZOOM = 0.7;
const MAX_TITLE_HEIGHT_RATIO = 0.3;

/** Inclusive row or column numbers. */
type Span = [first: number, last: number];

interface PageSetup extends Size {
  /** Points per CSS pixel. */
  scale: number;
}

interface SheetPlan {
  setup: PageSetup;
  /** Repeated above the rows of later pages. */
  titleRange: CellRange | null;
  rowSpans: Span[];
  columnSpans: Span[];
}

function choosePageSetup(
  sheetWidth: number,
  { pageSize, orientation, scaling }: ExcelOptions,
): PageSetup {
  const getFittedZoom = ({ width }: Size): number =>
    Math.min(
      1,
      (width - 2 * PAGE_MARGIN - 1) / (sheetWidth * POINTS_PER_PIXEL),
    );
  const fitsPortrait =
    getFittedZoom(getPaperSize(pageSize)) >=
    (scaling === "fitWidth" ? MIN_PORTRAIT_ZOOM : 1);
  const automatic = fitsPortrait ? "portrait" : "landscape";
  const paper = getPaperSize(
    pageSize,
    orientation === "auto" ? automatic : orientation,
  );
  const fittedZoom = getFittedZoom(paper);
  const zoom = fittedZoom < MIN_FITTED_ZOOM ? PAGINATED_ZOOM : fittedZoom;
  return {
    ...paper,
    scale: POINTS_PER_PIXEL * (scaling === "fitWidth" ? zoom : 1),
  };
}

function measureEach(
  [first, last]: Span,
  measure: (number: number) => number,
): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) =>
    measure(first + index),
  );
}

/** Splits the rows or columns from `first` on, avoiding a break inside any of `unbreakableSpans`. */
function splitSpan(
  first: number,
  sizes: readonly number[],
  capacity: number,
  unbreakableSpans: readonly Span[],
): Span[] {
  const isInsideSpan = new Uint8Array(sizes.length);
  for (const [start, end] of unbreakableSpans)
    isInsideSpan.fill(
      1,
      Math.max(0, start + 1 - first),
      Math.max(0, end + 1 - first),
    );
  return splitByCapacity(sizes, capacity, (index) => !isInsideSpan[index]).map(
    ({ start, end }) => [first + start, first + end - 1],
  );
}

export function planSheetPages(
  renderer: SheetRenderer,
  area: CellRange,
  options: ExcelOptions,
): SheetPlan {
  const { sheet } = renderer;
  const widths = measureEach([area.left, area.right], (column) =>
    renderer.measureColumns(column, column),
  );
  const heights = measureEach([area.top, area.bottom], (row) =>
    renderer.measureRows(row, row),
  );
  const setup = choosePageSetup(
    renderer.measureColumns(area.left, area.right),
    options,
  );
  const contentWidth = setup.width - 2 * PAGE_MARGIN;
  const contentHeight = setup.height - 2 * PAGE_MARGIN;

  const titleRows = findTitleRows(sheet);
  const fullTitleHeight = titleRows
    ? renderer.measureRows(titleRows.top, titleRows.bottom)
    : Infinity;
  const repeatsTitles =
    fullTitleHeight * setup.scale <= contentHeight * MAX_TITLE_HEIGHT_RATIO;
  const titleHeight = repeatsTitles ? fullTitleHeight : 0;

  // A single row or column cannot be split, so the largest must fit.
  for (const width of widths)
    setup.scale = Math.min(setup.scale, contentWidth / width);
  for (const height of heights)
    setup.scale = Math.min(setup.scale, contentHeight / (height + titleHeight));

  const lastContentRow = findContentRange(sheet)?.bottom ?? 0;
  const blocks = [...sheet.mergeCells, ...listDrawingRanges(sheet)];
  return {
    setup,
    titleRange: repeatsTitles ? { ...area, ...titleRows } : null,
    rowSpans: splitSpan(
      area.top,
      heights,
      contentHeight / setup.scale - titleHeight,
      blocks.map(({ top, bottom }) => [top, bottom]),
    ).filter(([top]) => top <= lastContentRow),
    columnSpans: splitSpan(
      area.left,
      widths,
      contentWidth / setup.scale,
      blocks.map(({ left, right }) => [left, right]),
    ),
  };
}
