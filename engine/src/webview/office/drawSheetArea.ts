import { multiplyMatrices } from "@sheaf/common/geometry/matrix";
import type { ExcelOptions } from "@sheaf/common/tools/toPdf/officeTools";
import type {
  DrawingLayer,
  DrawnPage,
} from "../../operations/toPdf/office/Drawing";
import { PAGE_MARGIN, planSheetPages } from "./planSheetPages";
import type { CellRange } from "./sheetRanges";
import type { SheetRenderer } from "./SheetRenderer";

/** Yields the pages of one print area, across and then down. A page with no text or picture is left out. */
export async function* drawSheetArea(
  renderer: SheetRenderer,
  area: CellRange,
  options: ExcelOptions,
): AsyncGenerator<DrawnPage> {
  const { setup, titleRange, rowSpans, columnSpans } = planSheetPages(
    renderer,
    area,
    options,
  );
  const { width, height, scale } = setup;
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
      const x = renderer.sheet.rightToLeft
        ? width - PAGE_MARGIN - renderer.measureColumns(left, right) * scale
        : PAGE_MARGIN;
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
          PAGE_MARGIN + offset * scale,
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
      yield { width, height, layers, links: [], remainingPageCount };
    }
  }
}
