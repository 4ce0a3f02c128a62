import {
  getFontAssetName,
  type FontFamily,
  type TextStyle,
} from "@sheaf/common/text/textStyle";
import type { FontDemand, FontFaceDeclaration } from "@silurus/ooxml/docx";
import { memoizeAsync } from "../../memoizeAsync";
import type { AssetLoader } from "../AssetLoader";

/** The bundled fonts that have the same character widths, so lines break as they do in Office. */
const METRIC_COMPATIBLE_FAMILIES = new Map<string, FontFamily>([
  ["calibri", "carlito"],
  ["calibri light", "carlito"],
  ["carlito", "carlito"],
  ["cambria", "caladea"],
  ["caladea", "caladea"],
  ["arial", "sans"],
  ["helvetica", "sans"],
  ["liberation sans", "sans"],
  ["times new roman", "serif"],
  ["times", "serif"],
  ["liberation serif", "serif"],
  ["courier new", "mono"],
  ["courier", "mono"],
  ["liberation mono", "mono"],
  // Aptos has no free counterpart: these are the nearest in width.
  ["aptos", "sans"],
  ["aptos display", "sans"],
  ["aptos narrow", "carlito"],
]);
const GENERIC_FAMILIES = new Map<string, FontFamily>([
  ["serif", "serif"],
  ["monospace", "mono"],
]);
const CSS_FONT = /^(.*?)([\d.e+-]+)px (.*)$/;
const BOLD_WEIGHT = /bold|[6-9]00/;
const FACE_STYLES = [false, true].flatMap((bold) =>
  [false, true].map((italic) => ({ bold, italic })),
);

let loadFontFile: ((assetName: string) => Promise<ArrayBuffer>) | undefined;

/** Gives the layout engine the bundled fonts under the names that the document uses. */
export function resolveFontFaces(
  { authoredFamilies, fallbackFamilies }: FontDemand,
  assets: AssetLoader,
): Promise<FontFaceDeclaration[]> {
  const loadFile = (loadFontFile ??= memoizeAsync((assetName: string) =>
    assets.loadBytes(assetName),
  ));
  return Promise.all(
    [...authoredFamilies, ...fallbackFamilies].flatMap((family) => {
      const fontFamily = METRIC_COMPATIBLE_FAMILIES.get(family.toLowerCase());
      if (!fontFamily) return [];
      return FACE_STYLES.map(async ({ bold, italic }) => ({
        family,
        weight: bold ? "700" : "400",
        style: italic ? "italic" : "normal",
        data: await loadFile(getFontAssetName({ fontFamily, bold, italic })),
      }));
    }),
  );
}

/** Chooses the bundled font that writes text which a canvas measured with `cssFont`. */
export function parseCanvasFont(cssFont: string): TextStyle {
  const [, modifiers = "", fontSize, familyList = ""] =
    CSS_FONT.exec(cssFont) ?? [];
  const [fontFamily = "sans"] = familyList.split(",").flatMap((entry) => {
    const name = entry.replace(/["']/g, "").trim().toLowerCase();
    return (
      METRIC_COMPATIBLE_FAMILIES.get(name) ?? GENERIC_FAMILIES.get(name) ?? []
    );
  });
  return {
    fontFamily,
    fontSize: Number(fontSize),
    bold: BOLD_WEIGHT.test(modifiers),
    italic: /italic|oblique/.test(modifiers),
  };
}
