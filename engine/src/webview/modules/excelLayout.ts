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
import { drawRunningText, printsPageCount } from "../office/drawRunningText";
import { drawSheetArea } from "../office/drawSheetArea";
import type { ImageStore } from "../office/ImageStore";
import { insertCellPictures } from "../office/insertCellPictures";
import { listCellPicturePaths } from "../office/listCellPicturePaths";
import { normalizeNumbers } from "../office/normalizeNumbers";
import { startSession } from "../office/officeSession";
import { planPrintAreas, type AreaPlan } from "../office/planPrintAreas";
import {
  readPrintSettings,
  type PrintSettings,
} from "../office/readPrintSettings";
import {
  readRunningPictures,
  type RunningPicture,
} from "../office/readRunningPictures";
import { restyleCells } from "../office/restyleCells";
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

interface PlannedSheet {
  renderer: SheetRenderer;
  settings: PrintSettings;
  areas: AreaPlan[];
  readPictures: () => Promise<Map<string, RunningPicture>>;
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

function countPages({ areas }: PlannedSheet): number {
  return getSum(areas.map(({ pages }) => pages.length));
}

async function* drawSheet(
  { renderer, settings, areas, readPictures }: PlannedSheet,
  firstPageNumber: number,
  pageCount: number,
  { fileName, locale }: WorkbookRequest,
): AsyncGenerator<DrawnPage> {
  const pictures = await readPictures();
  const fields = {
    A: renderer.sheet.name,
    F: fileName,
    D: new Date().toLocaleDateString(locale),
    T: new Date().toLocaleTimeString(locale, { timeStyle: "short" }),
    N: String(pageCount),
  };
  let pageNumber = firstPageNumber;
  for (const area of areas) {
    for await (const page of drawSheetArea(renderer, area, settings)) {
      const layers = await drawRunningText(
        renderer,
        settings,
        {
          pictures,
          fields: { ...fields, P: String(pageNumber) },
          pageNumber,
          isFirstPage: pageNumber === firstPageNumber,
        },
        page,
      );
      yield { ...page, layers };
      pageNumber++;
    }
  }
}

/** Returns a function for each visible sheet. A plan holds until the next call, since the sheets share one viewer. */
async function createSheetPlanners(
  { buffer, locale, options }: WorkbookRequest,
  images: ImageStore,
  task: PageTask,
): Promise<(() => Promise<PlannedSheet>)[]> {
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
  const picturePaths = listCellPicturePaths(original);

  // The library may return a sheet that an earlier call changed, so each step must be idempotent.
  async function planSheet(sheetIndex: number): Promise<PlannedSheet> {
    const sheet = Object.assign(
      await workbook.getWorksheet(sheetIndex),
      WITHOUT_SCREEN_AIDS,
    );
    if (sheet.parseError) throw new Error(sheet.parseError);
    if (sheet.isChartSheet) Object.assign(sheet, CHART_SHEET_GRID);
    normalizeNumbers(sheet, workbook);
    const sheetPath = findSheetPath(original, sheetIndex);
    const sheetXml = readSheetXml(original, sheetPath);
    const settings = applyOptions(readPrintSettings(sheetXml), options);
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
    await insertCellPictures(renderer, original, sheetPath, picturePaths);
    return {
      renderer,
      settings,
      areas: await planPrintAreas(renderer, settings, options.scaling),
      readPictures: () => readRunningPictures(original, sheetPath, sheetXml),
    };
  }

  return [...workbook.sheetNames.keys()]
    .filter((sheetIndex) => !workbook.isHidden(sheetIndex))
    .map((sheetIndex) => () => planSheet(sheetIndex));
}

export function openDocument(request: WorkbookRequest, task: PageTask): void {
  startSession(task, async function* drawPages(images) {
    const planners = await createSheetPlanners(request, images, task);
    const pageCounts: number[] = [];
    let pageNumber = 1;
    let uncalculatedFormulaCount = 0;
    for (const [index, planSheet] of planners.entries()) {
      let plan = await planSheet();
      pageCounts[index] = countPages(plan);
      if (
        printsPageCount(plan.settings) &&
        pageCounts.length < planners.length
      ) {
        for (const planLaterSheet of planners.slice(index + 1))
          pageCounts.push(countPages(await planLaterSheet()));
        plan = await planSheet();
      }
      uncalculatedFormulaCount += countUncalculatedFormulas(
        plan.renderer.sheet,
      );
      if (countPages(plan) === 0) continue;
      pageNumber = plan.settings.firstPageNumber ?? pageNumber;
      yield* drawSheet(plan, pageNumber, getSum(pageCounts), request);
      pageNumber += countPages(plan);
    }
    return { uncalculatedFormulaCount };
  });
}
