import { getFontAssetName } from "@sheaf/common/text/textStyle";
import type { FontFaceDeclaration } from "@silurus/ooxml/docx";
import { memoize } from "../../memoization/memoize";
import { memoizeAsync } from "../../memoization/memoizeAsync";
import { DINGBAT_FAMILY } from "../../operations/toPdf/office/dingbatFonts";
import type { AssetLoader } from "../AssetLoader";
import { findBundledFamily } from "./fontSubstitution";
import { condenseFont, copyLineMetrics } from "./measuringFonts";
import { measureText } from "./textItems";

const FACE_STYLES = [false, true].flatMap((bold) =>
  [false, true].map((italic) => ({ bold, italic })),
);

/** The width of "W" in a 1000-pixel font. */
const REFERENCE_WIDTHS = {
  Arial: 944,
  "Times New Roman": 944,
  "Courier New": 600,
};

const NARROW_FAMILY = /\b(narrow|condensed|cond)\b/i;
/** Arial Narrow has exactly this fraction of Arial's widths. */
const NARROW_WIDTH_RATIO = 0.82;

const getFontFileLoader = memoize((assets: AssetLoader) =>
  memoizeAsync((assetName: string) => assets.loadBytes(assetName)),
);

type LoadedFace = FontFaceDeclaration & { data: ArrayBuffer };

/** The later face has priority, as in the text writer. The symbols' own lines are half as tall again as Wingdings'. */
async function loadDingbatFaces(assets: AssetLoader): Promise<LoadedFace[]> {
  const loadFontFile = getFontFileLoader(assets);
  const sans = await loadFontFile(getFontAssetName({ fontFamily: "sans" }));
  const symbols = copyLineMetrics(await loadFontFile("symbols.ttf"), sans);
  return [
    { family: DINGBAT_FAMILY, data: symbols, unicodeRange: "U+2100-1FFFF" },
    { family: DINGBAT_FAMILY, data: sans, unicodeRange: "U+0-FFFF" },
  ];
}

async function loadFamily(
  family: string,
  assets: AssetLoader,
): Promise<LoadedFace[]> {
  if (family === DINGBAT_FAMILY) return loadDingbatFaces(assets);
  const loadFontFile = getFontFileLoader(assets);
  const compatibleFamily = findBundledFamily(family);
  if (!compatibleFamily && !NARROW_FAMILY.test(family)) return [];
  const fontFamily = compatibleFamily ?? "sans";
  return Promise.all(
    FACE_STYLES.map(async ({ bold, italic }) => {
      const data = await loadFontFile(
        getFontAssetName({ fontFamily, bold, italic }),
      );
      return {
        family,
        weight: bold ? "700" : "400",
        style: italic ? "italic" : "normal",
        data: compatibleFamily ? data : condenseFont(data, NARROW_WIDTH_RATIO),
      };
    }),
  );
}

/** Returns the bundled faces that stand for `families`, under those names. */
export async function loadFontFaces(
  families: readonly string[],
  assets: AssetLoader,
): Promise<LoadedFace[]> {
  const faces = await Promise.all(
    families.map((family) => loadFamily(family, assets)),
  );
  return faces.flat();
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
