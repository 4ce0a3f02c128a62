import { multiplyMatrices, type Matrix } from "@sheaf/common/geometry/matrix";
import { getSum } from "@sheaf/common/math/getSum";
import type {
  DrawingLayer,
  DrawnPage,
  PageLink,
} from "../../operations/toPdf/office/Drawing";
import { POINTS_PER_PIXEL } from "../../operations/toPdf/print/printStyles";
import { listCellLinks } from "./listCellLinks";
import type { AreaPlan } from "./planPrintAreas";
import type { PrintSettings } from "./readPrintSettings";
import type { PageSpans, Span } from "./SheetAxis";
import type { ColumnSlicer, SheetRenderer } from "./SheetRenderer";

export interface SheetPage extends DrawnPage {
  /** 1 at actual size. */
  zoom: number;
}

function transformLayer(layer: DrawingLayer, matrix: Matrix): DrawingLayer {
  return { ...layer, matrix: multiplyMatrices(layer.matrix, matrix) };
}

function listSpans({ titles, body }: PageSpans): Span[] {
  return titles ? [titles, body] : [body];
}

/** Yields the pages of one print area. Each has up to four blocks: its title and body rows, by its title and body columns. */
export async function* drawSheetArea(
  renderer: SheetRenderer,
  { area, setup: { width, height, scale }, pages }: AreaPlan,
  { margins, isCentered }: PrintSettings,
): AsyncGenerator<SheetPage> {
  const { rightToLeft } = renderer.sheet;
  const measureWidth = (spans: Span[]): number =>
    scale * getSum(spans.map((span) => renderer.measureColumns(...span)));
  const measureHeight = (spans: Span[]): number =>
    scale * getSum(spans.map((span) => renderer.measureRows(...span)));
  // Title columns can lie before the area.
  const firstColumn = Math.min(
    area.left,
    pages.at(-1)?.columns.titles?.[0] ?? Infinity,
  );
  let slicers = new Map<Span, ColumnSlicer>();

  for (const [pageIndex, page] of pages.entries()) {
    const rowSpans = listSpans(page.rows);
    const columnSpans = listSpans(page.columns);
    if (rightToLeft) columnSpans.reverse();
    const freeWidth =
      width - margins.left - margins.right - measureWidth(columnSpans);
    const freeHeight =
      height - margins.top - margins.bottom - measureHeight(rowSpans);
    const startOffset = rightToLeft ? freeWidth : 0;
    const startX =
      margins.left + (isCentered.horizontally ? freeWidth / 2 : startOffset);
    let y = margins.top + (isCentered.vertically ? freeHeight / 2 : 0);
    const layers: DrawingLayer[] = [];
    const links: PageLink[] = [];
    const previousSlicers = slicers;
    slicers = new Map();

    for (const rowSpan of rowSpans) {
      const [top, bottom] = rowSpan;
      const sliceColumns =
        previousSlicers.get(rowSpan) ??
        (await renderer.recordRange({
          top,
          bottom,
          left: firstColumn,
          right: area.right,
        }));
      slicers.set(rowSpan, sliceColumns);
      let x = startX;
      for (const [left, right] of columnSpans) {
        const matrix: Matrix = [scale, 0, 0, scale, x, y];
        layers.push(transformLayer(sliceColumns(left, right), matrix));
        links.push(
          ...listCellLinks(renderer, { top, bottom, left, right }, matrix),
        );
        x += measureWidth([[left, right]]);
      }
      y += measureHeight([rowSpan]);
    }
    yield {
      width,
      height,
      layers,
      links,
      zoom: scale / POINTS_PER_PIXEL,
      remainingPageCount: pages.length - pageIndex - 1,
    };
  }
}
