import { getPaperSize } from "@sheaf/common/geometry/paperSizes";
import type { Size } from "@sheaf/common/geometry/types";
import type { ExcelOptions } from "@sheaf/common/tools/toPdf/officeTools";
import { POINTS_PER_PIXEL } from "../../operations/toPdf/print/printStyles";
import { listDrawingRanges } from "./listDrawingRanges";
import { ZOOM_LIMITS, type PrintSettings } from "./readPrintSettings";
import { SheetAxis, type PageSpans, type Span } from "./SheetAxis";
import {
  findContentRange,
  findTitleColumns,
  findTitleRows,
  type CellRange,
} from "./sheetRanges";
import type { SheetRenderer } from "./SheetRenderer";

/** A sheet that needs more shrinking than this on a portrait page gets a landscape one. */
const MIN_PORTRAIT_ZOOM = 0.8;
/** Below this, 11-point text is under 5 points, so the columns continue on further pages. */
const MIN_FITTED_ZOOM = 0.45;
const PAGINATED_ZOOM = 0.7;
/** Larger titles are not repeated. */
const MAX_TITLE_RATIO = { width: 0.6, height: 0.3 };
/** One step towards the page count that a sheet is fitted to. */
const SHRINK_RATIO = 0.98;

interface PageSetup extends Size {
  /** Points per CSS pixel. */
  scale: number;
}

export interface SheetPlan {
  area: CellRange;
  setup: PageSetup;
  rowSpans: PageSpans[];
  columnSpans: PageSpans[];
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
  const createColumnAxis = (titles: Span | null): SheetAxis =>
    new SheetAxis(
      [area.left, area.right],
      (left, right) => renderer.measureColumns(left, right),
      settings.columns.breaks,
      blocks.map(({ left, right }) => [left, right]),
      titles,
    );
  const chooseSetup = (axis: SheetAxis): PageSetup =>
    choosePageSetup(axis.getMaxSectionSize(), settings, scaling);

  const titleColumns = findTitleColumns(sheet);
  const untitledSetup = chooseSetup(createColumnAxis(null));
  const repeatsColumns =
    titleColumns &&
    titleColumns[1] < area.right &&
    renderer.measureColumns(...titleColumns) * untitledSetup.scale <=
      getContentSize(untitledSetup, settings).width * MAX_TITLE_RATIO.width;
  const columns = createColumnAxis(repeatsColumns ? titleColumns : null);
  const setup = chooseSetup(columns);
  const content = getContentSize(setup, settings);

  const titleRows = findTitleRows(sheet, area);
  const repeatsRows =
    titleRows &&
    titleRows[1] < area.bottom &&
    renderer.measureRows(...titleRows) * setup.scale <=
      content.height * MAX_TITLE_RATIO.height;
  const rows = new SheetAxis(
    [area.top, area.bottom],
    (top, bottom) => renderer.measureRows(top, bottom),
    settings.rows.breaks,
    blocks.map(({ top, bottom }) => [top, bottom]),
    repeatsRows ? titleRows : null,
  );
  const lastContentRow = findContentRange(sheet, drawingRanges)?.bottom ?? 0;

  const planAtScale = (scale: number): SheetPlan => ({
    area,
    setup: { ...setup, scale },
    rowSpans: rows
      .splitIntoPages(content.height / scale)
      .filter(({ body: [top] }) => top <= lastContentRow),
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
      content.height / rows.getMaxItemSize(),
    ),
  );
  while (needsShrinking(plan))
    plan = planAtScale(plan.setup.scale * SHRINK_RATIO);
  return plan;
}
