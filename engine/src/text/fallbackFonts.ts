import {
  getFontAssetName,
  isSignatureFont,
  type FontStyle,
} from "@sheaf/common/text/textStyle";
import type { FontSource } from "./Font";

const ANY_CHARACTER = /./su;
const KANA = /[\p{sc=Hiragana}\p{sc=Katakana}]/u;
const CJK_OR_SYMBOL =
  /[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{sc=Bopomofo}\p{sc=Common}\p{sc=Latin}]/u;

export interface FallbackFont {
  source: FontSource;
  /** The characters for which the font is worth loading. */
  pattern: RegExp;
}

/** Returns the fonts to try, in order, for a character that the style's own font lacks. */
export function listFallbackFonts(
  style: FontStyle,
  text: string,
): FallbackFont[] {
  const { bold = false, italic = false } = style;
  const createFamilyFallback = (
    fontFamily: FontStyle["fontFamily"],
  ): FallbackFont => ({
    source: { assetName: getFontAssetName({ fontFamily, bold, italic }) },
    pattern: ANY_CHARACTER,
  });
  const createTwoWeightFallback = (
    name: string,
    pattern: RegExp,
  ): FallbackFont => ({
    source: {
      assetName: `${name}${bold ? "Bold" : ""}.ttf`,
      synthesizesItalic: italic,
    },
    pattern,
  });
  const createFallback = (name: string, pattern: RegExp): FallbackFont => ({
    source: {
      assetName: `${name}.ttf`,
      synthesizesBold: bold,
      synthesizesItalic: italic,
    },
    pattern,
  });
  return [
    // Caveat is the handwriting font with the most alphabets.
    ...(isSignatureFont(style.fontFamily)
      ? [createFamilyFallback("caveat")]
      : []),
    ...(style.fontFamily === "caladea" ? [createFamilyFallback("serif")] : []),
    createFamilyFallback("sans"),
    createTwoWeightFallback("arabic", /\p{scx=Arabic}/u),
    createTwoWeightFallback("devanagari", /\p{scx=Devanagari}/u),
    createTwoWeightFallback("thai", /[\p{scx=Thai}฿]/u),
    createFallback("korean", /\p{sc=Hangul}/u),
    createFallback(
      "extendedLatin",
      /[\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}\p{sc=Common}\p{sc=Inherited}]/u,
    ),
    createFallback("symbols", /[\p{S}\p{P}\p{No}]/u),
    createFallback("emoji", /[\p{Emoji}\p{Emoji_Component}]/u),
    // Japanese draws many Han characters differently from Chinese.
    ...(KANA.test(text) ? [createFallback("japanese", CJK_OR_SYMBOL)] : []),
    createFallback("chinese", CJK_OR_SYMBOL),
    createFallback("japanese", /\p{sc=Han}/u),
    createFallback("korean", /\p{sc=Han}/u),
  ];
}
