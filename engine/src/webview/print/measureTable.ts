import { FONT_STACKS } from "../../operations/toPdf/print/printStyles";
import { withCanvas } from "../canvasImages";
import type { ColumnMeasure } from "./planColumns";

/** In font sizes, on each side of a cell's text. */
export const CELL_PADDING = 0.5;
/** The padding, the border and a reserve for rounding, in font sizes. */
const CELL_OVERHEAD = 2 * CELL_PADDING + 0.35;
/** In font sizes. A longer word, such as a URL, is broken. */
const MAX_UNBROKEN_WIDTH = 14;
/** In font sizes. Wrapping a sentence more narrowly makes its row needlessly tall. */
const MIN_WRAPPED_WIDTH = 8;
const REFERENCE_FONT_SIZE = 100;
const NUMBER = /^[\s(+−-]*\p{Sc}?[\s-]?\d[\d\s.,']*[%\p{Sc}]?\)?$/u;

export interface TableColumn extends ColumnMeasure {
  /** By row: the width at which the cell is one line, or Infinity if it has a line break. */
  singleLineWidths: number[];
  isNumeric: boolean;
}

function measureColumn(
  cells: readonly string[],
  context: CanvasRenderingContext2D,
): TableColumn {
  const measureText = (text: string): number =>
    context.measureText(text).width / REFERENCE_FONT_SIZE + CELL_OVERHEAD;
  const measureWidest = (parts: string[]): number =>
    parts.reduce((widest, part) => Math.max(widest, measureText(part)), 0);

  let naturalWidth = 0;
  let wordWidth = 0;
  const singleLineWidths = cells.map((cell, rowIndex) => {
    if (rowIndex <= 1)
      context.font = `${rowIndex === 0 ? "bold" : ""} ${REFERENCE_FONT_SIZE}px ${FONT_STACKS.sans}`;
    const width = measureWidest(cell.split("\n"));
    naturalWidth = Math.max(naturalWidth, width);
    if (width > wordWidth && wordWidth < MAX_UNBROKEN_WIDTH) {
      const proseWidth =
        rowIndex === 0 ? 0 : Math.min(width, MIN_WRAPPED_WIDTH);
      wordWidth = Math.max(
        wordWidth,
        proseWidth,
        measureWidest(cell.split(/[ \n]/)),
      );
    }
    return /[\n\t]/.test(cell) ? Infinity : width;
  });
  return {
    naturalWidth,
    minWidth: Math.min(wordWidth, MAX_UNBROKEN_WIDTH),
    singleLineWidths,
    isNumeric: cells.slice(1).every((cell) => !cell || NUMBER.test(cell)),
  };
}

/** The first of `rows` is the header, which is bold. */
export function measureColumns(
  rows: readonly string[][],
): Promise<TableColumn[]> {
  const [header = []] = rows;
  return withCanvas({ width: 1, height: 1 }, (context) =>
    header.map((_, columnIndex) =>
      measureColumn(
        rows.map((row) => row[columnIndex] ?? ""),
        context,
      ),
    ),
  );
}

/** Lays out `markup` with the fonts that the print engine has too, and returns heights in pixels. */
export function measureHeights(
  markup: string,
  styles: string,
  selector: string,
): number[] {
  const host = document.createElement("div");
  const root = host.attachShadow({ mode: "open" });
  root.innerHTML = `<style>${styles}</style>${markup}`;
  document.body.append(host);
  const heights = [...root.querySelectorAll(selector)].map(
    (element) => element.getBoundingClientRect().height,
  );
  host.remove();
  return heights;
}
