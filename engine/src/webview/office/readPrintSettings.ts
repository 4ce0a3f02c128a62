import { POINTS_PER_INCH } from "@sheaf/common/geometry/lengthUnits";
import { clamp } from "@sheaf/common/math/clamp";
import type {
  PageOrientation,
  PaperName,
} from "@sheaf/common/geometry/paperSizes";
import { readBoolean, readNumber } from "./workbookParts";

/** In points. The largest margins leave room for cells on the smallest paper. */
const MARGIN = { default: 40, max: 180, minForRunningText: 24 };
/** In points, from the paper's edge to a header or footer. */
const DEFAULT_RUNNING_MARGIN = 21.6;
/** Excel's own range. */
export const ZOOM_LIMITS = { min: 0.1, max: 4 };
/** Excel omits the attribute for Letter. */
const DEFAULT_PAPER_CODE = 1;
const PAPER_NAMES_BY_CODE: Record<number, PaperName> = {
  1: "letter",
  3: "tabloid",
  5: "legal",
  8: "a3",
  9: "a4",
  11: "a5",
  17: "tabloid",
};

/** How the rows, or the columns, are divided into pages. */
export interface Pagination {
  /** Infinity unless the sheet is fitted to a number of pages in this direction. */
  maxPageCount: number;
  /** The row or column numbers that a manual page break follows, in ascending order. */
  breaks: number[];
}

/** In Excel's notation, such as `&CPage &P`. */
interface RunningText {
  header: string;
  footer: string;
}

/** A sheet's page setup, which the layout library does not read. */
export interface PrintSettings {
  paperName: PaperName;
  orientation: PageOrientation | "auto";
  /** In points. */
  margins: Record<
    "top" | "right" | "bottom" | "left" | "header" | "footer",
    number
  >;
  zoom: number;
  isCentered: Record<"horizontally" | "vertically", boolean>;
  printsGridlines: boolean;
  /** Null if the numbers continue from the previous sheet. */
  firstPageNumber: number | null;
  rows: Pagination;
  columns: Pagination;
  /** `even` and `first` are null unless those pages differ. */
  runningTexts: Record<"odd" | "even" | "first", RunningText | null>;
  scalesRunningText: boolean;
}

// Paths start at the root, because a custom view has elements of the same names.
function findElements(sheetXml: Document, path: string): Element[] {
  return [...sheetXml.querySelectorAll(`:root > ${path}`)];
}

function isChartSheet(sheetXml: Document): boolean {
  return sheetXml.documentElement.localName === "chartsheet";
}

function readPagination(
  sheetXml: Document,
  fitAttribute: "fitToWidth" | "fitToHeight",
  breaksElement: "colBreaks" | "rowBreaks",
): Pagination {
  if (isChartSheet(sheetXml)) return { maxPageCount: 1, breaks: [] };
  const [properties] = findElements(sheetXml, "sheetPr > pageSetUpPr");
  const [setup] = findElements(sheetXml, "pageSetup");
  const maxPageCount = readNumber(setup, fitAttribute, 1);
  // Excel ignores manual breaks in a direction that it fits.
  if (readBoolean(properties, "fitToPage") && maxPageCount > 0)
    return { maxPageCount, breaks: [] };
  const breaks = findElements(sheetXml, `${breaksElement} > brk`)
    .map((element) => readNumber(element, "id", 0))
    .sort((first, second) => first - second);
  return { maxPageCount: Infinity, breaks };
}

function readRunningText(sheetXml: Document, pageKind: string): RunningText {
  const [header = "", footer = ""] = ["Header", "Footer"].map(
    (band) =>
      findElements(sheetXml, `headerFooter > ${pageKind}${band}`)[0]
        ?.textContent,
  );
  return { header, footer };
}

export function readPrintSettings(sheetXml: Document): PrintSettings {
  const [setup] = findElements(sheetXml, "pageSetup");
  const [margins] = findElements(sheetXml, "pageMargins");
  const [printOptions] = findElements(sheetXml, "printOptions");
  const [headerFooter] = findElements(sheetXml, "headerFooter");
  const odd = readRunningText(sheetXml, "odd");
  const readMargin = (side: string, defaultMargin = MARGIN.default): number =>
    clamp(
      POINTS_PER_INCH *
        readNumber(margins, side, defaultMargin / POINTS_PER_INCH),
      0,
      MARGIN.max,
    );
  const rows = readPagination(sheetXml, "fitToHeight", "rowBreaks");
  const columns = readPagination(sheetXml, "fitToWidth", "colBreaks");
  const isFitted = Math.min(rows.maxPageCount, columns.maxPageCount) < Infinity;
  const zoom = isFitted ? 1 : readNumber(setup, "scale", 0) / 100 || 1;
  // Excel also writes "portrait" for a sheet that nobody has set up for printing.
  const isSetUp =
    isFitted || zoom !== 1 || rows.breaks.length + columns.breaks.length > 0;
  const defaultOrientation =
    isSetUp && !isChartSheet(sheetXml) ? "portrait" : "auto";
  return {
    paperName:
      (setup &&
        PAPER_NAMES_BY_CODE[
          readNumber(setup, "paperSize", DEFAULT_PAPER_CODE)
        ]) ??
      "a4",
    orientation:
      setup?.getAttribute("orientation") === "landscape"
        ? "landscape"
        : defaultOrientation,
    margins: {
      top: Math.max(
        readMargin("top"),
        odd.header ? MARGIN.minForRunningText : 0,
      ),
      right: readMargin("right"),
      bottom: Math.max(
        readMargin("bottom"),
        odd.footer ? MARGIN.minForRunningText : 0,
      ),
      left: readMargin("left"),
      header: readMargin("header", DEFAULT_RUNNING_MARGIN),
      footer: readMargin("footer", DEFAULT_RUNNING_MARGIN),
    },
    zoom: clamp(zoom, ZOOM_LIMITS.min, ZOOM_LIMITS.max),
    isCentered: {
      horizontally: readBoolean(printOptions, "horizontalCentered"),
      vertically: readBoolean(printOptions, "verticalCentered"),
    },
    printsGridlines: readBoolean(printOptions, "gridLines"),
    firstPageNumber: readBoolean(setup, "useFirstPageNumber")
      ? readNumber(setup, "firstPageNumber", 1)
      : null,
    rows,
    columns,
    runningTexts: {
      odd,
      even: readBoolean(headerFooter, "differentOddEven")
        ? readRunningText(sheetXml, "even")
        : null,
      first: readBoolean(headerFooter, "differentFirst")
        ? readRunningText(sheetXml, "first")
        : null,
    },
    scalesRunningText: readBoolean(headerFooter, "scaleWithDoc", true),
  };
}
