import { getSum } from "@sheaf/common/math/getSum";
import type { ExcelOptions } from "@sheaf/common/tools/toPdf/officeTools";
import {
  fontResolver,
  XlsxSheetViewer,
  XlsxWorkbook,
  type Worksheet,
} from "@silurus/ooxml/xlsx";
import type { DrawnPage } from "../../operations/toPdf/office/Drawing";
import { addStyleVariants } from "../office/cellStyles";
import { createLoadOptionsFactory } from "../office/createLoadOptions";
import { drawRunningText } from "../office/drawRunningText";
import { drawSheetArea } from "../office/drawSheetArea";
import { findPrintedExtent } from "../office/findPrintedExtent";
import { normalizeNumbers } from "../office/normalizeNumbers";
import { startSession } from "../office/officeSession";
import {
  readPrintSettings,
  type PrintSettings,
} from "../office/readPrintSettings";
import {
  readRunningPictures,
  type RunningPicture,
} from "../office/readRunningPictures";
import { restyleCells } from "../office/restyleCells";
import { listPrintAreas } from "../office/sheetRanges";
import { SheetRenderer } from "../office/SheetRenderer";
import { findSheetPath, readSheetXml } from "../office/workbookParts";
import type { PageTask } from "../PageTask";

export {
  drawNextPage,
  rasterizeText,
  takeImage,
} from "../office/officeSession";

/** What Excel shows on screen and leaves off paper. */
const WITHOUT_SCREEN_AIDS: Partial<Worksheet> = {
  autoFilter: null,
  commentRefs: [],
};

/** A chart sheet's cells have no size, so no range of them would hold its chart. */
const CHART_SHEET_GRID: Partial<Worksheet> = {
  isChartSheet: false,
  defaultColWidth: 2,
  defaultRowHeight: 15,
};

const createLoadOptions = createLoadOptionsFactory(fontResolver, "xlsx.wasm");

/** A workbook that a program wrote, and no spreadsheet has saved, stores no results. */
function countUncalculatedFormulas({ rows }: Worksheet): number {
  return getSum(
    rows.map(
      ({ cells }) =>
        cells.filter(({ formula, value }) => formula && value.type === "empty")
          .length,
    ),
  );
}

interface WorkbookRequest {
  buffer: ArrayBuffer;
  fileName: string;
  locale: string;
  options: ExcelOptions;
}

function applyOptions(
  settings: PrintSettings,
  { pageSize, orientation }: ExcelOptions,
): PrintSettings {
  return {
    ...settings,
    paperName: pageSize === "auto" ? settings.paperName : pageSize,
    orientation: orientation === "auto" ? settings.orientation : orientation,
  };
}

async function* drawSheet(
  renderer: SheetRenderer,
  settings: PrintSettings,
  pictures: Map<string, RunningPicture>,
  { fileName, locale, options }: WorkbookRequest,
): AsyncGenerator<DrawnPage> {
  const { sheet } = renderer;
  const extent = await findPrintedExtent(renderer);
  if (!extent) return;
  const fields = {
    A: sheet.name,
    F: fileName,
    D: new Date().toLocaleDateString(locale),
    T: new Date().toLocaleTimeString(locale, { timeStyle: "short" }),
  };
  for (const area of listPrintAreas(sheet, extent)) {
    let pageIndex = 0;
    for await (const page of drawSheetArea(
      renderer,
      area,
      settings,
      options.scaling,
    )) {
      const counters = {
        P: String(pageIndex + settings.firstPageNumber),
        N: String(pageIndex + 1 + page.remainingPageCount),
      };
      const layers = await drawRunningText(
        renderer,
        settings,
        {
          pictures,
          fields: { ...fields, ...counters },
          pageIndex: pageIndex++,
        },
        page,
      );
      yield { ...page, layers };
    }
  }
}

export function openDocument(request: WorkbookRequest, task: PageTask): void {
  const { buffer, locale } = request;
  startSession(task, async function* drawPages(images) {
    const original = new Uint8Array(buffer);
    const { archive, styles } = addStyleVariants(original);
    const workbook = await XlsxWorkbook.load(
      archive.buffer,
      await createLoadOptions(task, locale),
    );
    // Only a viewer reports cell positions, which depend on fonts and automatic row heights.
    const viewer = XlsxSheetViewer.fromWorkbook(
      document.createElement("canvas"),
      workbook,
    );
    task.signal.addEventListener("abort", () => {
      viewer.destroy();
      workbook.destroy();
    });

    let uncalculatedFormulaCount = 0;
    for (let sheetIndex = 0; sheetIndex < workbook.sheetCount; sheetIndex++) {
      if (workbook.isHidden(sheetIndex)) continue;
      const sheet = Object.assign(
        await workbook.getWorksheet(sheetIndex),
        WITHOUT_SCREEN_AIDS,
      );
      if (sheet.parseError) throw new Error(sheet.parseError);
      if (sheet.isChartSheet) Object.assign(sheet, CHART_SHEET_GRID);
      uncalculatedFormulaCount += countUncalculatedFormulas(sheet);
      normalizeNumbers(sheet, workbook);
      const sheetPath = findSheetPath(original, sheetIndex);
      const sheetXml = readSheetXml(original, sheetPath);
      const settings = readPrintSettings(sheetXml);
      sheet.showGridlines = settings.printsGridlines;
      await viewer.goToSheet(sheetIndex);
      const renderer = new SheetRenderer(
        sheet,
        sheetIndex,
        workbook,
        viewer,
        images,
      );
      restyleCells(renderer, workbook, styles);
      yield* drawSheet(
        renderer,
        applyOptions(settings, request.options),
        await readRunningPictures(original, sheetPath, sheetXml),
        request,
      );
    }
    return { uncalculatedFormulaCount };
  });
}
