import type { ExcelOptions } from "@sheaf/common/tools/toPdf/officeTools";
import { findPrintedExtent } from "./findPrintedExtent";
import { planSheetPages, type SheetPlan } from "./planSheetPages";
import type { PrintSettings } from "./readPrintSettings";
import type { PageSpans } from "./SheetAxis";
import { listPrintAreas } from "./sheetRanges";
import type { ColumnSlicer, SheetRenderer } from "./SheetRenderer";

export interface AreaPlan extends Pick<SheetPlan, "area" | "setup"> {
  /** Across and then down. */
  pages: Record<"rows" | "columns", PageSpans>[];
}

/** Only a page without a value is recorded, to look for a drawing or overflowing text. */
async function removeBlankPages(
  renderer: SheetRenderer,
  { area, setup, rowSpans, columnSpans }: SheetPlan,
): Promise<AreaPlan> {
  const pages: AreaPlan["pages"] = [];
  for (const rows of rowSpans) {
    const [top, bottom] = rows.body;
    const filledColumns = renderer.listFilledColumns(top, bottom);
    let sliceColumns: ColumnSlicer | undefined;
    for (const columns of columnSpans) {
      const [left, right] = columns.body;
      if (!filledColumns.some((column) => column >= left && column <= right)) {
        sliceColumns ??= await renderer.recordRange({ ...area, top, bottom });
        const { items } = sliceColumns(left, right);
        if (items.every(({ kind }) => kind === "path")) continue;
      }
      pages.push({ rows, columns });
    }
  }
  return { area, setup, pages };
}

/** A page with no text or picture is left out. */
export async function planPrintAreas(
  renderer: SheetRenderer,
  settings: PrintSettings,
  scaling: ExcelOptions["scaling"],
): Promise<AreaPlan[]> {
  const extent = await findPrintedExtent(renderer);
  const plans: AreaPlan[] = [];
  for (const area of extent ? listPrintAreas(renderer.sheet, extent) : []) {
    const plan = planSheetPages(renderer, area, settings, scaling);
    plans.push(await removeBlankPages(renderer, plan));
  }
  return plans;
}
