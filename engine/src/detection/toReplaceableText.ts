import type { Size } from "@sheaf/common/geometry/types";
import type { ReplaceableText } from "@sheaf/common/queries/editorQueries";
import type { TextRun } from "@sheaf/common/text/PageText";
import {
  BASELINE_RATIO,
  FREE_SPACE_RATIOS,
  TEXT_ALIGNMENTS,
  type FontFamily,
  type TextAlignment,
  type TextStyle,
} from "@sheaf/common/text/textStyle";
import { layoutText } from "../text/layoutText";
import { loadFonts } from "../text/loadFonts";
import type { TextCell } from "./textCells";

/** Kerning alone changes a width by this share, so the commoner family wins within it. */
const MIN_WIDTH_GAIN = 0.03;
// Lengths are in points.
const EDGE_TOLERANCE = 0.75;
const MAX_COLUMN_DISTANCE = 150;
const AMOUNT_OR_RIGHT_TO_LEFT =
  /^[-(]?\p{Sc}?[\d\s.,]*\d[.,]\d+\s?[\p{Sc}%)]?$|^\P{L}*[\p{sc=Arabic}\p{sc=Hebrew}]/u;

function listSimilarFamilies({ isMonospace, isSerif }: TextRun): FontFamily[] {
  if (isMonospace) return ["mono"];
  return isSerif ? ["serif", "caladea"] : ["sans", "carlito"];
}

/** Of the families like the original, returns the one in which the text is nearest to its printed width. */
async function fitFontFamily(
  { text, rect, mainRun }: TextCell,
  style: Omit<TextStyle, "fontFamily">,
): Promise<Size & { fontFamily: FontFamily }> {
  const candidates = await Promise.all(
    listSimilarFamilies(mainRun).map(async (fontFamily) => ({
      fontFamily,
      ...layoutText(
        text,
        await loadFonts({ ...style, fontFamily }, text),
        style,
      ),
    })),
  );
  const getWidthError = ({ width }: Size): number =>
    Math.abs(width / rect.w - 1);
  return candidates.reduce((best, other) =>
    getWidthError(other) + MIN_WIDTH_GAIN < getWidthError(best) ? other : best,
  );
}

/** Returns the edge that `cell` shares with most of its column. The content decides a tie. */
function inferAlignment(
  cell: TextCell,
  cells: readonly TextCell[],
): TextAlignment {
  const column = cells.filter(
    ({ rect }) => Math.abs(rect.y - cell.rect.y) <= MAX_COLUMN_DISTANCE,
  );
  const countAlignedCells = (align: TextAlignment): number => {
    const getEdge = ({ rect }: TextCell): number =>
      rect.x + rect.w * FREE_SPACE_RATIOS[align];
    return column.filter(
      (other) => Math.abs(getEdge(other) - getEdge(cell)) <= EDGE_TOLERANCE,
    ).length;
  };
  return TEXT_ALIGNMENTS.reduce(
    (best, align) =>
      countAlignedCells(align) > countAlignedCells(best) ? align : best,
    AMOUNT_OR_RIGHT_TO_LEFT.test(cell.text) ? "right" : "left",
  );
}

/** Describes a text box that reproduces `cell`, one of the page's `cells`, on its own baseline. */
export async function toReplaceableText(
  cell: TextCell,
  cells: readonly TextCell[],
): Promise<ReplaceableText> {
  const { text, mainRun, rect } = cell;
  const style = {
    fontSize: Number(mainRun.fontSize.toFixed(2)),
    bold: mainRun.isBold,
    italic: mainRun.isItalic,
    align: inferAlignment(cell, cells),
  };
  const { fontFamily, width, height } = await fitFontFamily(cell, style);
  return {
    ...style,
    fontFamily,
    text,
    color: mainRun.color,
    replacedRect: rect,
    rect: {
      x: rect.x + (rect.w - width) * FREE_SPACE_RATIOS[style.align],
      y: mainRun.origin.y - BASELINE_RATIO * style.fontSize,
      w: width,
      h: height,
    },
  };
}
