import type { Ptr } from "@embedpdf/engine-runtime";
import { memoizeAsync } from "../memoization/memoizeAsync";
import { loadAsset } from "../worker/assets";
import { mapRawAnnotations } from "./annotations/pdfiumAnnotations";
import { readFontName } from "./objectStyles";
import { listTextPointers, type OpenPage } from "./pageObjects";
import type { PdfDocument } from "./PdfDocument";
import { readUtf16 } from "./readOutputs";
import { getPdfRuntime, withAllocation } from "./runtime";
import { INVISIBLE_RENDER_MODE, readCharacterTexts } from "./text/TextPage";

/** PDFium's own substitutes cover these fonts, and Latin-1 in any other. */
const STANDARD_FONT_NAME = /^(Helvetica|Times|Courier|Symbol|ZapfDingbats)\b/;
const BEYOND_LATIN_1 = /[^\0-\xff]/;
const INFERRED_WEIGHT = 0;
const INFERRED_SLANT = -1;

const SUBSTITUTE_PATTERNS: Record<string, RegExp> = {
  "sans.ttf":
    /(?![\0-\xff])[\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}\p{sc=Hebrew}]/u,
  "arabic.ttf": /\p{sc=Arabic}/u,
  "devanagari.ttf": /\p{sc=Devanagari}/u,
  "thai.ttf": /\p{sc=Thai}/u,
  "japanese.ttf": /[\p{sc=Hiragana}\p{sc=Katakana}]/u,
  "chinese.ttf": /\p{sc=Han}/u,
  "korean.ttf": /\p{sc=Hangul}/u,
};

const registeredAssetNames = new Set<string>();

/** Makes PDFium draw the glyphs that a PDF's fonts lack with a bundled font. */
const registerSubstituteFont = memoizeAsync(async (assetName: string) => {
  const [runtime, bytes] = await Promise.all([
    getPdfRuntime(),
    loadAsset(assetName),
  ]);
  const fontId = withAllocation(runtime, bytes.length, (data) => {
    runtime.mem.writeBytes(data, bytes);
    return runtime.fn.EPDFFont_RegisterMemFont(
      "",
      INFERRED_WEIGHT,
      INFERRED_SLANT,
      data,
      bytes.length,
    );
  });
  const priority = Object.keys(SUBSTITUTE_PATTERNS).indexOf(assetName);
  runtime.fn.EPDFFont_AddFallbackFont(fontId, priority);
  registeredAssetNames.add(assetName);
});

function isSubstitutedFont({ runtime }: OpenPage, font: Ptr): boolean {
  const { fn } = runtime;
  const fontName = readFontName(runtime, font);
  return (
    fn.FPDFFont_GetIsEmbedded(font) === 0 && !STANDARD_FONT_NAME.test(fontName)
  );
}

function findSubstitutedObjects(page: OpenPage): Set<Ptr> {
  const { fn } = page.runtime;
  const objects = listTextPointers(page);
  const objectFonts = objects.map((object) => fn.FPDFTextObj_GetFont(object));
  const fonts = [...new Set(objectFonts)].filter((font) =>
    isSubstitutedFont(page, font),
  );
  return new Set(
    objects.filter(
      (object, index) =>
        fonts.some((font) => font === objectFonts[index]) &&
        fn.FPDFTextObj_GetTextRenderMode(object) !== INVISIBLE_RENDER_MODE,
    ),
  );
}

/** Returns the visible characters beyond Latin-1 whose font is not embedded. */
export function readSubstitutedText(page: OpenPage): string {
  const objects = findSubstitutedObjects(page);
  if (objects.size === 0) return "";
  const { runtime } = page;
  const pointer = runtime.fn.FPDFText_LoadPage(page.pointer);
  const characterCount = runtime.fn.FPDFText_CountChars(pointer);
  const characters = readCharacterTexts({
    runtime,
    pointer,
    characterCount,
  }).filter(
    (text, index) =>
      BEYOND_LATIN_1.test(text) &&
      objects.has(runtime.fn.FPDFText_GetTextObject(pointer, index)),
  );
  runtime.fn.FPDFText_ClosePage(pointer);
  return characters.join("");
}

/** Forms seldom embed the font of their fields. */
export function readFieldValues(
  document: PdfDocument,
  pageIndex: number,
): string {
  const { runtime } = document;
  return mapRawAnnotations(document, pageIndex, (annotation) =>
    readUtf16(runtime, (buffer, byteCount) =>
      runtime.fn.FPDFAnnot_GetStringValue(annotation, "V", buffer, byteCount),
    ),
  ).join("");
}

/** Registers the fonts for `text`, and resolves with whether any was new. A CJK font is too large to load up front. */
export async function loadSubstituteFonts(text: string): Promise<boolean> {
  const missingFonts = Object.entries(SUBSTITUTE_PATTERNS).filter(
    ([assetName, pattern]) =>
      !registeredAssetNames.has(assetName) && pattern.test(text),
  );
  await Promise.all(
    missingFonts.map(([assetName]) => registerSubstituteFont(assetName)),
  );
  return missingFonts.length > 0;
}
