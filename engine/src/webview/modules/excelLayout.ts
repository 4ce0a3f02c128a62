import { getSum } from "@sheaf/common/getSum";
import type { ExcelOptions } from "@sheaf/common/tools/toPdf/officeTools";
import {
  fontResolver,
  XlsxSheetViewer,
  XlsxWorkbook,
  type Worksheet,
} from "@silurus/ooxml/xlsx";
import { createLoadOptionsFactory } from "../office/createLoadOptions";
import { drawSheetArea } from "../office/drawSheetArea";
import { findPrintedExtent } from "../office/findPrintedExtent";
import { startSession } from "../office/officeSession";
import { listPrintAreas } from "../office/sheetRanges";
import { SheetRenderer } from "../office/SheetRenderer";
import type { PageTask } from "../PageTask";

export {
  drawNextPage,
  rasterizeText,
  takeImage,
} from "../office/officeSession";

/** What Excel shows on screen and leaves off paper. */
const WITHOUT_SCREEN_AIDS: Partial<Worksheet> = {
  showGridlines: false,
  autoFilter: null,
  commentRefs: [],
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

export function openDocument(
  {
    buffer,
    locale,
    options,
  }: { buffer: ArrayBuffer; locale: string; options: ExcelOptions },
  task: PageTask,
): void {
  startSession(task, async function* drawPages(images) {
    const workbook = await XlsxWorkbook.load(
      buffer,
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
      uncalculatedFormulaCount += countUncalculatedFormulas(sheet);
      await viewer.goToSheet(sheetIndex);
      const renderer = new SheetRenderer(
        sheet,
        sheetIndex,
        workbook,
        viewer,
        images,
      );
      const extent = await findPrintedExtent(renderer);
      for (const area of extent ? listPrintAreas(sheet, extent) : [])
        yield* drawSheetArea(renderer, area, options);
    }
    return { uncalculatedFormulaCount };
  });
}
