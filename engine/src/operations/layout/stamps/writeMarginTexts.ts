import { toOriginRect } from "@sheaf/common/geometry/createRect";
import { getDisplayedSize } from "@sheaf/common/geometry/pageTransform";
import { inflateRect } from "@sheaf/common/geometry/rects";
import type { Rect, Size } from "@sheaf/common/geometry/types";
import {
  alignInRect,
  BOTTOM_POSITIONS,
  TOP_POSITIONS,
  type EdgePosition,
} from "@sheaf/common/layout/positions";
import { TEXT_ALIGNMENTS } from "@sheaf/common/text/textStyle";
import type { MarginTextOptions } from "@sheaf/common/tools/layout/layoutOptions";
import {
  formatFillColor,
  transformOperators,
} from "../../../pdf/writing/operators";
import { PdfTextWriter } from "../../../pdf/writing/PdfTextWriter";
import {
  assertNoMissingCharacters,
  layoutText,
  type TextLayout,
} from "../../../text/layoutText";
import { loadFonts, type FontSet } from "../../../text/loadFonts";
import { getSelectedPages, type LayoutRequest } from "../PageLayout";
import { getColumnWidths } from "./getColumnWidths";
import { StampWriter, type Stamp } from "./StampWriter";

/** Keeps the text on pages as small as a label. */
const MAX_MARGIN_FRACTION = 0.2;
const COLUMN_GAP_FRACTION = 0.03;
const ROWS = [
  { artifactType: "Header", positions: TOP_POSITIONS },
  { artifactType: "Footer", positions: BOTTOM_POSITIONS },
] as const;

type MarginTexts = Partial<Record<EdgePosition, string>>;

function getTextBounds({ width, height }: Size, margin: number): Rect {
  const maxMargin = Math.min(width, height) * MAX_MARGIN_FRACTION;
  return inflateRect(
    toOriginRect({ width, height }),
    -Math.min(margin, maxMargin),
  );
}

/** Lays out a left, a centre and a right text. Each result's `width` is that of its box. */
function layoutRow(
  texts: readonly string[],
  fonts: FontSet,
  fontSize: number,
  rowWidth: number,
): TextLayout[] {
  const layouts = texts.map((text, column) =>
    layoutText(text, fonts, { fontSize, align: TEXT_ALIGNMENTS[column] }),
  );
  layouts.forEach(assertNoMissingCharacters);
  const columnWidths = getColumnWidths(
    layouts.map(({ width }) => width),
    rowWidth,
    rowWidth * COLUMN_GAP_FRACTION,
  );
  return layouts.map((layout, column) => {
    const boxWidth = columnWidths[column] ?? rowWidth;
    if (layout.width <= boxWidth) return layout;
    const options = { fontSize, boxWidth, align: TEXT_ALIGNMENTS[column] };
    return {
      ...layoutText(texts[column] ?? "", fonts, options),
      width: boxWidth,
    };
  });
}

/** Writes the texts that `getTexts` returns for each selected page, with one font subset for all. */
export async function writeMarginTexts(
  request: LayoutRequest<MarginTextOptions>,
  getTexts: (pageIndex: number) => MarginTexts,
): Promise<void> {
  const { pdf, options } = request;
  const pages = getSelectedPages(request).map((page) => ({
    page,
    texts: getTexts(page.pageIndex),
  }));
  const fonts = await loadFonts(
    options,
    pages.flatMap(({ texts }) => Object.values(texts)).join(""),
  );
  const textWriter = new PdfTextWriter(pdf);
  const stampWriter = new StampWriter(request);
  await stampWriter.preparePages(pages.map(({ page }) => page));
  // Most rows repeat on every page, and shaping is the main cost.
  const operatorsByRow = new Map<string, string>();

  function writeRow(
    positions: readonly EdgePosition[],
    texts: readonly string[],
    bounds: Rect,
  ): string {
    const layouts = layoutRow(texts, fonts, options.fontSize, bounds.w);
    const columns = positions.map((position, column) => {
      const layout = layouts[column];
      if (!layout?.width) return "";
      const { x, y } = alignInRect(layout, bounds, position);
      return transformOperators(
        [1, 0, 0, 1, x, y],
        textWriter.writeText(layout),
      );
    });
    return formatFillColor(options.color) + columns.join("");
  }

  for (const { page, texts } of pages) {
    const bounds = getTextBounds(
      getDisplayedSize(page.geometry),
      options.margin,
    );
    const stamps = ROWS.flatMap(({ artifactType, positions }): Stamp[] => {
      const rowTexts = positions.map(
        (position) => texts[position]?.trim() ?? "",
      );
      if (!rowTexts.some(Boolean)) return [];
      const key = JSON.stringify([artifactType, rowTexts, bounds]);
      const operators =
        operatorsByRow.get(key) ?? writeRow(positions, rowTexts, bounds);
      operatorsByRow.set(key, operators);
      return [{ artifactType, operators }];
    });
    stampWriter.writeStamps(page, stamps, [["Font", textWriter.fontResources]]);
  }
  textWriter.embedFonts();
}
