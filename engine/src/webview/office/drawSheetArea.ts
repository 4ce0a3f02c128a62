import { multiplyMatrices, type Matrix } from "@sheaf/common/geometry/matrix";
import type { ExcelOptions } from "@sheaf/common/tools/toPdf/officeTools";
import type {
  DrawingLayer,
  DrawnPage,
} from "../../operations/toPdf/office/Drawing";
import { POINTS_PER_PIXEL } from "../../operations/toPdf/print/printStyles";
import { listCellLinks } from "./listCellLinks";
import { planSheetPages } from "./planSheetPages";
import type { PrintSettings } from "./readPrintSettings";
import type { CellRange } from "./sheetRanges";
import type { SheetRenderer } from "./SheetRenderer";

export interface SheetPage extends DrawnPage {
  /** 1 at actual size. */
  zoom: number;
}

function transformLayer(layer: DrawingLayer, matrix: Matrix): DrawingLayer {
  return { ...layer, matrix: multiplyMatrices(layer.matrix, matrix) };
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
      const x =
        margins.left + (isCentered.horizontally ? freeWidth / 2 : startOffset);
      const repeatsTitles =
        sliceTitles && titleRange && top > titleRange.bottom;
      const titleHeight = repeatsTitles
        ? renderer.measureRows(titleRange.top, titleRange.bottom)
        : 0;
      const freeHeight =
        height -
        margins.top -
        margins.bottom -
        (titleHeight + renderer.measureRows(top, bottom)) * scale;
      const y = margins.top + (isCentered.vertically ? freeHeight / 2 : 0);
      const titleMatrix: Matrix = [scale, 0, 0, scale, x, y];
      const bodyMatrix: Matrix = [
        scale,
        0,
        0,
        scale,
        x,
        y + titleHeight * scale,
      ];
      const layers = [
        ...(repeatsTitles
          ? [transformLayer(sliceTitles(left, right), titleMatrix)]
          : []),
        transformLayer(body, bodyMatrix),
      ];
      const links = listCellLinks(
        renderer,
        { top, bottom, left, right },
        bodyMatrix,
      );
      yield { width, height, layers, links, zoom, remainingPageCount };
    }
  }
}
