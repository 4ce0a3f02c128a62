const REGULAR = { "": "400Regular" };
const UPRIGHT = { ...REGULAR, Bold: "700Bold" };
const ALL_STYLES = {
  ...UPRIGHT,
  Italic: "400Regular_Italic",
  BoldItalic: "700Bold_Italic",
};

type FontPackage = [
  assetName: string,
  packageName: string,
  fileName: string,
  styles: Record<string, string>,
];

const FONT_PACKAGES: FontPackage[] = [
  ["sans", "arimo", "Arimo", ALL_STYLES],
  ["serif", "tinos", "Tinos", ALL_STYLES],
  ["mono", "cousine", "Cousine", ALL_STYLES],
  ["carlito", "carlito", "Carlito", ALL_STYLES],
  ["caladea", "caladea", "Caladea", ALL_STYLES],
  ["dancingScript", "dancing-script", "DancingScript", REGULAR],
  ["greatVibes", "great-vibes", "GreatVibes", REGULAR],
  ["caveat", "caveat", "Caveat", REGULAR],
  ["arabic", "noto-sans-arabic", "NotoSansArabic", UPRIGHT],
  ["devanagari", "noto-sans-devanagari", "NotoSansDevanagari", UPRIGHT],
  ["thai", "noto-sans-thai", "NotoSansThai", UPRIGHT],
  ["chinese", "noto-sans-sc", "NotoSansSC", REGULAR],
  ["japanese", "noto-sans-jp", "NotoSansJP", REGULAR],
  ["korean", "noto-sans-kr", "NotoSansKR", REGULAR],
  ["extendedLatin", "noto-sans", "NotoSans", REGULAR],
  ["symbols", "noto-sans-symbols-2", "NotoSansSymbols2", REGULAR],
  ["emoji", "noto-emoji", "NotoEmoji", REGULAR],
];

/** Asset name, such as `sansBold.ttf`, to path in node_modules. */
export const FONT_ASSETS: Record<string, string> = Object.fromEntries(
  FONT_PACKAGES.flatMap(([assetName, packageName, fileName, styles]) =>
    Object.entries(styles).map(([suffix, style]) => [
      `${assetName}${suffix}.ttf`,
      `@expo-google-fonts/${packageName}/${style}/${fileName}_${style}.ttf`,
    ]),
  ),
);
