import { getPaperSize } from "@sheaf/common/geometry/paperSizes";
import type { Size } from "@sheaf/common/geometry/types";
import type { ExcelOptions } from "@sheaf/common/tools/toPdf/officeTools";
import { POINTS_PER_PIXEL } from "../../operations/toPdf/print/printStyles";
import { listDrawingRanges } from "./listDrawingRanges";
import { ZOOM_LIMITS, type PrintSettings } from "./readPrintSettings";
import { SheetAxis, type Span } from "./SheetAxis";
import { findContentRange, findTitleRows, type CellRange } from "./sheetRanges";
import type { SheetRenderer } from "./SheetRenderer";

/** A sheet that needs more shrinking than this on a portrait page gets a landscape one. */
const MIN_PORTRAIT_ZOOM = 0.8;
/** Below this, 11-point text is under 5 points, so the columns continue on further pages. */
const MIN_FITTED_ZOOM = 0.45;
const PAGINATED_ZOOM = 0.7;
const MAX_TITLE_HEIGHT_RATIO = 0.3;
/** One step towards the page count that a sheet is fitted to. */
const SHRINK_RATIO = 0.98;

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

function getContentSize(
  { width, height }: Size,
  { margins }: PrintSettings,
): Size {
  return {
    width: width - margins.left - margins.right,
    height: height - margins.top - margins.bottom,
  };
}

/** `sheetWidth` is that of the widest run of columns between manual breaks. */
function choosePageSetup(
  sheetWidth: number,
  settings: PrintSettings,
  scaling: ExcelOptions["scaling"],
): PageSetup {
  const { paperName, orientation } = settings;
  const getFittedZoom = (paper: Size): number =>
    (getContentSize(paper, settings).width - 1) /
    (sheetWidth * POINTS_PER_PIXEL);
  const fitsPortrait =
    getFittedZoom(getPaperSize(paperName)) >=
    (scaling === "fitWidth" ? MIN_PORTRAIT_ZOOM : 1);
  const automatic = fitsPortrait ? "portrait" : "landscape";
  const paper = getPaperSize(
    paperName,
    orientation === "auto" ? automatic : orientation,
  );
  const fittedZoom = getFittedZoom(paper);
  const zoom = Math.min(
    settings.zoom,
    fittedZoom < MIN_FITTED_ZOOM ? PAGINATED_ZOOM : fittedZoom,
  );
  return {
    ...paper,
    scale: POINTS_PER_PIXEL * (scaling === "fitWidth" ? zoom : 1),
  };
}

export function planSheetPages(
  renderer: SheetRenderer,
  area: CellRange,
  settings: PrintSettings,
  scaling: ExcelOptions["scaling"],
): SheetPlan {
  const { sheet } = renderer;
  const drawingRanges = listDrawingRanges(renderer);
  const blocks = [...sheet.mergeCells, ...drawingRanges];
  const columns = new SheetAxis(
    [area.left, area.right],
    (column) => renderer.measureColumns(column, column),
    settings.columns.breaks,
    blocks.map(({ left, right }) => [left, right]),
  );
  const rows = new SheetAxis(
    [area.top, area.bottom],
    (row) => renderer.measureRows(row, row),
    settings.rows.breaks,
    blocks.map(({ top, bottom }) => [top, bottom]),
  );
  const setup = choosePageSetup(columns.getMaxSectionSize(), settings, scaling);
  const content = getContentSize(setup, settings);

  const titleRows = findTitleRows(sheet, area);
  const fullTitleHeight = titleRows
    ? renderer.measureRows(titleRows.top, titleRows.bottom)
    : Infinity;
  const isOnePageTall =
    scaling === "fitWidth" && settings.rows.maxPageCount === 1;
  const repeatsTitles =
    !isOnePageTall &&
    fullTitleHeight * setup.scale <= content.height * MAX_TITLE_HEIGHT_RATIO;
  const titleHeight = repeatsTitles ? fullTitleHeight : 0;
  const lastContentRow = findContentRange(sheet, drawingRanges)?.bottom ?? 0;

  const planAtScale = (scale: number): SheetPlan => ({
    setup: { ...setup, scale },
    titleRange: repeatsTitles ? { ...area, ...titleRows } : null,
    rowSpans: rows
      .splitIntoPages(content.height / scale - titleHeight)
      .filter(([top]) => top <= lastContentRow),
    columnSpans: columns.splitIntoPages(content.width / scale),
  });
  const needsShrinking = (plan: SheetPlan): boolean =>
    scaling === "fitWidth" &&
    plan.setup.scale > POINTS_PER_PIXEL * ZOOM_LIMITS.min &&
    (plan.rowSpans.length > settings.rows.maxPageCount ||
      plan.columnSpans.length > settings.columns.maxPageCount);

  // A single row or column cannot be split, so the largest must fit.
  let plan = planAtScale(
    Math.min(
      setup.scale,
      content.width / columns.getMaxItemSize(),
      content.height / (rows.getMaxItemSize() + titleHeight),
    ),
  );
  while (needsShrinking(plan))
    plan = planAtScale(plan.setup.scale * SHRINK_RATIO);
  return plan;
}
