import { getFontAssetName, type FontStyle } from "@sheaf/common/text/textStyle";
import { listFallbackFonts, type FallbackFont } from "./fallbackFonts";
import { loadFont, type Font } from "./Font";

/** Characters that need no glyph: controls, joiners, variation selectors and spaces. */
export const INVISIBLE_CHARACTER =
  /[\p{Cc}\p{Default_Ignorable_Code_Point}\p{Z}]/u;

/** The fonts that write some text in one style. */
export interface FontSet {
  primaryFont: Font;
  /** Lacks the characters that no bundled font covers. */
  fontByCharacter: ReadonlyMap<string, Font>;
}

async function findFallbackFont(
  character: string,
  fallbacks: readonly FallbackFont[],
): Promise<Font | null> {
  if (INVISIBLE_CHARACTER.test(character)) return null;
  for (const { source, pattern } of fallbacks) {
    if (!pattern.test(character)) continue;
    const font = await loadFont(source);
    if (font.file.hasCharacter(character)) return font;
  }
  return null;
}

/** Loads only the fonts that `text` needs. The set can lay out any text made of its characters. */
export async function loadFonts(
  style: FontStyle,
  text: string,
): Promise<FontSet> {
  const primaryFont = await loadFont({ assetName: getFontAssetName(style) });
  const fallbacks = listFallbackFonts(style, text);
  const fontByCharacter = new Map<string, Font>();
  for (const character of new Set(text)) {
    const font = primaryFont.file.hasCharacter(character)
      ? primaryFont
      : await findFallbackFont(character, fallbacks);
    if (font) fontByCharacter.set(character, font);
  }
  return { primaryFont, fontByCharacter };
}
