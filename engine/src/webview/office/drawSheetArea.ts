import { multiplyMatrices } from "@sheaf/common/geometry/matrix";
import type { ExcelOptions } from "@sheaf/common/tools/toPdf/officeTools";
import type {
  DrawingLayer,
  DrawnPage,
} from "../../operations/toPdf/office/Drawing";
import { POINTS_PER_PIXEL } from "../../operations/toPdf/print/printStyles";
import { planSheetPages } from "./planSheetPages";
import type { PrintSettings } from "./readPrintSettings";
import type { CellRange } from "./sheetRanges";
import type { SheetRenderer } from "./SheetRenderer";

export interface SheetPage extends DrawnPage {
  /** 1 at actual size. */
  zoom: number;
}

/** Yields the pages of one print area, across and then down. A page with no text or picture is left out. */
export async function* drawSheetArea(
  renderer: SheetRenderer,
  area: CellRange,
  settings: PrintSettings,
  scaling: ExcelOptions["scaling"],
): AsyncGenerator<SheetPage> {
  const { setup, titleRange, rowSpans, columnSpans } = planSheetPages(
    renderer,
    area,
    settings,
    scaling,
  );
  const { width, height, scale } = setup;
  const zoom = scale / POINTS_PER_PIXEL;
  const { margins, isCentered } = settings;
  const sliceTitles =
    titleRange && rowSpans.length > 1
      ? await renderer.recordRange(titleRange)
      : null;
  let remainingPageCount = rowSpans.length * columnSpans.length;

  for (const [top, bottom] of rowSpans) {
    const sliceRows = await renderer.recordRange({ ...area, top, bottom });
    for (const [left, right] of columnSpans) {
      remainingPageCount--;
      const body = sliceRows(left, right);
      if (body.items.every(({ kind }) => kind === "path")) continue;
      const freeWidth =
        width -
        margins.left -
        margins.right -
        renderer.measureColumns(left, right) * scale;
      const startOffset = renderer.sheet.rightToLeft ? freeWidth : 0;
      const x = margins.left + (isCentered ? freeWidth / 2 : startOffset);
      const placeLayer = (
        layer: DrawingLayer,
        offset: number,
      ): DrawingLayer => ({
        ...layer,
        matrix: multiplyMatrices(layer.matrix, [
          scale,
          0,
          0,
          scale,
          x,
          margins.top + offset * scale,
        ]),
      });
      const layers =
        sliceTitles && titleRange && top > titleRange.bottom
          ? [
              placeLayer(sliceTitles(left, right), 0),
              placeLayer(
                body,
                renderer.measureRows(titleRange.top, titleRange.bottom),
              ),
            ]
          : [placeLayer(body, 0)];
      yield { width, height, layers, links: [], zoom, remainingPageCount };
    }
  }
}
