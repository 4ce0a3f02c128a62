import {
  getFontAssetName,
  type FontFamily,
  type TextStyle,
} from "@sheaf/common/text/textStyle";
import type { FontFaceDeclaration } from "@silurus/ooxml/docx";
import { memoize } from "../../memoization/memoize";
import { memoizeAsync } from "../../memoization/memoizeAsync";
import type { AssetLoader } from "../AssetLoader";
import { measureText } from "./textItems";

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

/** The width of "W" in a 1000-pixel font. */
const REFERENCE_WIDTHS = {
  Arial: 944,
  "Times New Roman": 944,
  "Courier New": 600,
};

const getFontFileLoader = memoize((assets: AssetLoader) =>
  memoizeAsync((assetName: string) => assets.loadBytes(assetName)),
);

type LoadedFace = FontFaceDeclaration & { data: ArrayBuffer };

/** Returns the bundled faces that stand for `families`, under those names. */
export function loadFontFaces(
  families: readonly string[],
  assets: AssetLoader,
): Promise<LoadedFace[]> {
  const loadFontFile = getFontFileLoader(assets);
  return Promise.all(
    families.flatMap((family) => {
      const fontFamily = METRIC_COMPATIBLE_FAMILIES.get(family.toLowerCase());
      if (!fontFamily) return [];
      return FACE_STYLES.map(async ({ bold, italic }) => ({
        family,
        weight: bold ? "700" : "400",
        style: italic ? "italic" : "normal",
        data: await loadFontFile(
          getFontAssetName({ fontFamily, bold, italic }),
        ),
      }));
    }),
  );
}

/** Android answers these names with fonts of other widths, which the layout library takes for the real ones. */
export async function overrideAliasedFonts(assets: AssetLoader): Promise<void> {
  const families = Object.entries(REFERENCE_WIDTHS)
    .filter(
      ([family, width]) =>
        Math.round(measureText("W", `1000px "${family}"`)) !== width,
    )
    .map(([family]) => family);
  for (const { family, data, ...descriptors } of await loadFontFaces(
    families,
    assets,
  ))
    document.fonts.add(await new FontFace(family, data, descriptors).load());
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
