import { PdfDict, PdfNumber } from "@libpdf/core";
import {
  VERSIONS,
  type Version,
  type Versions,
} from "@sheaf/common/compare/Comparison";
import { getRectToRectMatrix } from "@sheaf/common/geometry/createMatrix";
import { toOriginRect } from "@sheaf/common/geometry/createRect";
import { fitInRect } from "@sheaf/common/geometry/fitInRect";
import { transformRect } from "@sheaf/common/geometry/matrix";
import { getDisplayedSize } from "@sheaf/common/geometry/pageTransform";
import type { Rect } from "@sheaf/common/geometry/types";
import {
  formatFillColor,
  formatOperator,
  formatStrokeColor,
} from "../../../pdf/writing/operators";
import type { PdfTextWriter } from "../../../pdf/writing/PdfTextWriter";
import type { Sheet } from "../../layout/geometry/imposeSheets";
import type { LayoutPage } from "../../layout/PageLayout";
import { REPORT_COLORS, SHEET_SIZE, typesetParagraph } from "./reportStyle";

const MARGIN = 24;
const CAPTION_HEIGHT = 20;
const HIGHLIGHT_OPACITY = 0.22;

/** One half of a sheet. It has no page opposite an added or a removed one. */
interface SheetHalf {
  caption: string;
  page?: LayoutPage;
  /** In the page's displayed points. */
  highlights: Rect[];
}

export function createHighlightStates(): PdfDict {
  return PdfDict.of({
    Highlight: PdfDict.of({ ca: PdfNumber.of(HIGHLIGHT_OPACITY) }),
  });
}

function getHalfRect(version: Version): Rect {
  const w = (SHEET_SIZE.width - 3 * MARGIN) / 2;
  const y = MARGIN + CAPTION_HEIGHT;
  return {
    x: MARGIN + VERSIONS.indexOf(version) * (w + MARGIN),
    y,
    w,
    h: SHEET_SIZE.height - y - MARGIN,
  };
}

function drawRects(
  rects: readonly Rect[],
  color: string,
  paintOperator: "S" | "B",
): string {
  const paths = rects.map(({ x, y, w, h }) =>
    formatOperator([x, y, w, h], `re ${paintOperator}`),
  );
  const colors = formatFillColor(color) + formatStrokeColor(color);
  return `q /Highlight gs 0.4 w ${colors}${paths.join("")}Q\n`;
}

export async function createPairSheet(
  halves: Versions<SheetHalf>,
  writer: PdfTextWriter,
): Promise<Sheet> {
  const sheet: Sheet = {
    size: SHEET_SIZE,
    placements: [],
    overlayOperators: "",
  };
  for (const version of VERSIONS) {
    const { caption, page, highlights } = halves[version];
    const color = REPORT_COLORS[version];
    let rect = getHalfRect(version);
    const label = await typesetParagraph(
      writer,
      { text: caption, fontSize: 10, bold: true, color },
      rect.w,
    );
    if (page) {
      const pageSize = getDisplayedSize(page.geometry);
      rect = fitInRect(pageSize, rect);
      const matrix = getRectToRectMatrix(toOriginRect(pageSize), rect);
      sheet.placements.push({ page, rect });
      sheet.overlayOperators +=
        drawRects([rect], REPORT_COLORS.outline, "S") +
        drawRects(
          highlights.map((highlight) => transformRect(highlight, matrix)),
          color,
          "B",
        );
    }
    sheet.overlayOperators += label.drawAt({
      x: rect.x,
      y: rect.y - CAPTION_HEIGHT,
    });
  }
  return sheet;
}
