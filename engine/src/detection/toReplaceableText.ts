import type { ReplaceableText } from "@sheaf/common/queries/editorQueries";
import type { TextRun } from "@sheaf/common/text/PageText";
import {
  BASELINE_RATIO,
  TEXT_ALIGNMENTS,
  type FontFamily,
  type TextAlignment,
} from "@sheaf/common/text/textStyle";
import { FREE_SPACE_RATIOS, layoutText } from "../text/layoutText";
import { loadFonts } from "../text/loadFonts";
import type { TextCell } from "./textCells";

// Lengths are in points.
const EDGE_TOLERANCE = 0.75;
const MAX_COLUMN_DISTANCE = 150;
const AMOUNT_OR_RIGHT_TO_LEFT =
  /^[-(]?\p{Sc}?[\d\s.,]*\d[.,]\d+\s?[\p{Sc}%)]?$|^\P{L}*[\p{sc=Arabic}\p{sc=Hebrew}]/u;

function getClosestFamily({
  fontName,
  isMonospace,
  isSerif,
}: TextRun): FontFamily {
  if (/calibri|carlito/i.test(fontName)) return "carlito";
  if (/cambria|caladea/i.test(fontName)) return "caladea";
  if (isMonospace) return "mono";
  return isSerif ? "serif" : "sans";
}

/** Returns the edge that `cell` shares with most of its column. The content decides a tie. */
function inferAlignment(
  cell: TextCell,
  cells: readonly TextCell[],
): TextAlignment {
  const column = cells.filter(
    ({ rect }) => Math.abs(rect.y - cell.rect.y) <= MAX_COLUMN_DISTANCE,
  );
  const countAligned = (align: TextAlignment): number => {
    const getEdge = ({ rect }: TextCell): number =>
      rect.x + rect.w * FREE_SPACE_RATIOS[align];
    return column.filter(
      (other) => Math.abs(getEdge(other) - getEdge(cell)) <= EDGE_TOLERANCE,
    ).length;
  };
  return TEXT_ALIGNMENTS.reduce(
    (best, align) => (countAligned(align) > countAligned(best) ? align : best),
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
    fontFamily: getClosestFamily(mainRun),
    fontSize: Number(mainRun.fontSize.toFixed(2)),
    bold: mainRun.isBold,
    italic: mainRun.isItalic,
    align: inferAlignment(cell, cells),
  };
  const { width, height } = layoutText(
    text,
    await loadFonts(style, text),
    style,
  );
  return {
    ...style,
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
