import type { Size } from "@sheaf/common/geometry/types";
import type { ReplaceableText } from "@sheaf/common/queries/editorQueries";
import type { TextRun } from "@sheaf/common/text/PageText";
import {
  BASELINE_RATIO,
  FREE_SPACE_RATIOS,
  type FontFamily,
  type TextStyle,
} from "@sheaf/common/text/textStyle";
import { layoutText } from "../text/layoutText";
import { loadFonts, type FontSet } from "../text/loadFonts";
import { inferAlignment } from "./inferAlignment";
import type { TextCell } from "./textCells";

/** Kerning alone changes a width by this share, so the commoner family wins within it. */
const MIN_WIDTH_GAIN = 0.03;

function listSimilarFamilies({ isMonospace, isSerif }: TextRun): FontFamily[] {
  if (isMonospace) return ["mono"];
  return isSerif ? ["serif", "caladea"] : ["sans", "carlito"];
}

/** Keeps the families that have most of the cell's characters, since a sans-serif font supplies the others. */
async function loadSimilarFamilies(
  { text, mainRun }: TextCell,
  style: Omit<TextStyle, "fontFamily">,
): Promise<{ fontFamily: FontFamily; fonts: FontSet }[]> {
  const families = await Promise.all(
    listSimilarFamilies(mainRun).map(async (fontFamily) => ({
      fontFamily,
      fonts: await loadFonts({ ...style, fontFamily }, text),
    })),
  );
  const countOwnCharacters = ({
    primaryFont,
    fontByCharacter,
  }: FontSet): number =>
    [...fontByCharacter.values()].filter((font) => font === primaryFont).length;
  const maxCount = Math.max(
    ...families.map(({ fonts }) => countOwnCharacters(fonts)),
  );
  return families.filter(({ fonts }) => countOwnCharacters(fonts) === maxCount);
}

/** Of the families like the original, returns the one in which the text is nearest to its printed width. */
async function fitFontFamily(
  cell: TextCell,
  style: Omit<TextStyle, "fontFamily">,
): Promise<Size & { fontFamily: FontFamily }> {
  const { text, rect } = cell;
  const candidates = (await loadSimilarFamilies(cell, style)).map(
    ({ fontFamily, fonts }) => ({
      fontFamily,
      ...layoutText(text, fonts, style),
    }),
  );
  const getWidthError = ({ width }: Size): number =>
    Math.abs(width / rect.w - 1);
  return candidates.reduce((best, other) =>
    getWidthError(other) + MIN_WIDTH_GAIN < getWidthError(best) ? other : best,
  );
}

/** Describes a text box that reproduces `cell`, one of the page's `cells`, on its own baseline. */
export async function toReplaceableText(
  cell: TextCell,
  cells: readonly TextCell[],
  pageWidth: number,
): Promise<ReplaceableText> {
  const { text, mainRun, rect } = cell;
  const style = {
    fontSize: Number(mainRun.fontSize.toFixed(2)),
    bold: mainRun.isBold,
    italic: mainRun.isItalic,
    align: inferAlignment(cell, cells, pageWidth),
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
