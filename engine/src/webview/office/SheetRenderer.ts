import { getUnionRect, inflateRect } from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import type {
  Worksheet,
  XlsxSheetViewer,
  XlsxTextRunInfo,
  XlsxWorkbook,
} from "@silurus/ooxml/xlsx";
import type { DrawingLayer } from "../../operations/toPdf/office/Drawing";
import { expandFills } from "./fillCharacters";
import type { ImageStore } from "./ImageStore";
import { PIXEL_RATIO, recordCanvas } from "./recordCanvas";
import { hasValue, type CellRange } from "./sheetRanges";
import { cropItems } from "./textItems";
import { wrapRotatedText } from "./wrapRotatedText";

/** The row numbers and column letters that the renderer always draws, in CSS pixels. */
const HEADER_SIZE = { width: 50, height: 22 };
/** A border is centred on its cell's edge, so part of it lies outside. */
export const BORDER_BLEED = 1.5;

type CellLocator = Pick<XlsxSheetViewer, "getCellViewportRect">;

/** Returns the given columns of a recorded range, mapped to CSS pixels from their top-left corner. */
export type ColumnSlicer = (left: number, right: number) => DrawingLayer;

/** Measures and records ranges of one worksheet. Sizes are in CSS pixels. */
export class SheetRenderer {
  private readonly columnRects = new Map<number, Rect>();
  private readonly mergedRanges: Map<string, CellRange>;

  constructor(
    readonly sheet: Worksheet,
    private readonly sheetIndex: number,
    private readonly workbook: XlsxWorkbook,
    private readonly locator: CellLocator,
    readonly images: ImageStore,
  ) {
    this.mergedRanges = new Map(
      sheet.mergeCells.map((range) => [`${range.top} ${range.left}`, range]),
    );
  }

  /** Returns the merged range that starts at a cell, or else the cell itself. */
  findMergedRange(row: number, col: number): CellRange {
    return (
      this.mergedRanges.get(`${row} ${col}`) ?? {
        top: row,
        bottom: row,
        left: col,
        right: col,
      }
    );
  }

  measureColumns(left: number, right: number): number {
    return right < left
      ? 0
      : getUnionRect([this.locateColumn(left), this.locateColumn(right)]).w;
  }

  measureRows(top: number, bottom: number): number {
    return getUnionRect([this.locateCell(top, 1), this.locateCell(bottom, 1)])
      .h;
  }

  /** Returns the columns in which the rows from `top` to `bottom` show a value. */
  listFilledColumns(top: number, bottom: number): number[] {
    const columns = new Set<number>();
    for (const { index, cells } of this.sheet.rows) {
      if (index < top || index > bottom || this.measureRows(index, index) === 0)
        continue;
      for (const cell of cells)
        if (
          !columns.has(cell.col) &&
          hasValue(cell) &&
          this.workbook.cellText(this.sheet, cell).trim()
        )
          columns.add(cell.col);
    }
    return [...columns].filter(
      (column) => this.measureColumns(column, column) > 0,
    );
  }

  /** Records whole rows at once, so that text which overflows its cell continues across a page break. */
  async recordRange(range: CellRange): Promise<ColumnSlicer> {
    const rangeWidth = this.measureColumns(range.left, range.right);
    const rangeHeight = this.measureRows(range.top, range.bottom);
    const width = HEADER_SIZE.width + rangeWidth + 4 * BORDER_BLEED;
    const viewport = {
      row: range.top,
      col: range.left,
      rows: range.bottom - range.top + 1,
      cols: range.right - range.left + 1,
    };
    const cellTexts: XlsxTextRunInfo[] = [];
    const recording = await recordCanvas(this.images, (canvas) =>
      this.workbook.renderViewport(canvas, this.sheetIndex, viewport, {
        width,
        height: HEADER_SIZE.height + rangeHeight + 4 * BORDER_BLEED,
        // Separates the cells from the headers, so that a crop can hold all of one and none of the other.
        scrollOffsetX: -2 * BORDER_BLEED,
        scrollOffsetY: -2 * BORDER_BLEED,
        dpr: PIXEL_RATIO,
        onTextRun: (cellText) => cellTexts.push(cellText),
      }),
    );
    const ratio = recording.canvasWidth / width;
    const items = wrapRotatedText(
      expandFills(recording.items, cellTexts, ratio),
    );

    return (left, right) => {
      const sliceWidth = this.measureColumns(left, right);
      const start =
        HEADER_SIZE.width +
        2 * BORDER_BLEED +
        this.measureColumns(range.left, left - 1);
      const x = this.sheet.rightToLeft ? width - start - sliceWidth : start;
      const y = HEADER_SIZE.height + 2 * BORDER_BLEED;
      const crop = inflateRect(
        {
          x: x * ratio,
          y: y * ratio,
          w: sliceWidth * ratio,
          h: rangeHeight * ratio,
        },
        BORDER_BLEED * ratio,
      );
      return {
        items: cropItems(items, crop),
        crop,
        matrix: [1 / ratio, 0, 0, 1 / ratio, -x, -y],
      };
    };
  }

  private locateColumn(col: number): Rect {
    const rect = this.columnRects.get(col) ?? this.locateCell(1, col);
    this.columnRects.set(col, rect);
    return rect;
  }

  private locateCell(row: number, col: number): Rect {
    const rect = this.locator.getCellViewportRect({ row, col });
    if (!rect) throw new Error(`row ${row}, column ${col} has no position`);
    return { x: rect.x, y: rect.y, w: rect.width, h: rect.height };
  }
}
