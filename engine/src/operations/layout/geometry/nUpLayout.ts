import { chunkItems } from "@sheaf/common/collections/chunkItems";
import { fitInRect } from "@sheaf/common/geometry/fitInRect";
import { getDisplayedSize } from "@sheaf/common/geometry/pageTransform";
import {
  nUpTool,
  type NUpOptions,
} from "@sheaf/common/tools/layout/geometryTools";
import { formatOperator } from "../../../pdf/writing/operators";
import { flattenDocument } from "../flattenDocument";
import type { PageLayout } from "../PageLayout";
import { imposeSheets, type Sheet } from "./imposeSheets";
import { planSheet } from "./planSheet";

/** Half a point wide, in dark grey. */
const BORDER_STYLE = "0.5 w 0.3 G\n";

function formatBorders(placements: Sheet["placements"]): string {
  const outlines = placements.map(({ rect: { x, y, w, h } }) =>
    formatOperator([x, y, w, h], "re S"),
  );
  return BORDER_STYLE + outlines.join("");
}

export const nUpLayout: PageLayout<NUpOptions> = {
  tool: nUpTool,
  removesObjects: true,
  flattensAnnotations: true,
  async applyLayout({ pdf, pages, inputPageSizes, options }) {
    await flattenDocument(pdf);
    const { size, cells } = planSheet(inputPageSizes, options);
    const sheets = chunkItems(pages, cells.length).map((sheetPages): Sheet => {
      const placements = cells.flatMap((cell, index) => {
        const page = sheetPages[index];
        return page
          ? [{ page, rect: fitInRect(getDisplayedSize(page.geometry), cell) }]
          : [];
      });
      return {
        size,
        placements,
        overlayOperators: options.hasBorders ? formatBorders(placements) : "",
      };
    });
    imposeSheets(pdf, sheets);
  },
};
