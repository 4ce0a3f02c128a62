import { toOriginRect } from "@sheaf/common/geometry/createRect";
import { getSum } from "@sheaf/common/math/getSum";
import { getTextAngle } from "../../../pdf/extraction/readPageContent";
import { TEXT_OBJECT } from "../../../pdf/pageObjects";
import type { PdfDocument } from "../../../pdf/PdfDocument";
import { renderPage } from "../../../pdf/rasterizePage";
import { isLevel } from "../../../structure/angles";
import type { FixedLayout, FixedText } from "../../../structure/DocumentModel";
import { BUNDLED_FAMILIES } from "../../../structure/fontFamilies";
import { joinWords } from "../../../structure/joinLines";
import type { PageContent, Span } from "../../../structure/PageContent";
import { splitPhrases, type Phrase } from "../../../structure/phrases";
import { layoutText } from "../../../text/layoutText";
import { loadFonts } from "../../../text/loadFonts";
import { encodePicture } from "./encodePicture";

/** About 200 dpi on A4. */
const BACKGROUND_PIXEL_COUNT = 4_000_000;

/** Returns null for a family whose widths no bundled font has. */
async function measureSpan({ text, style }: Span): Promise<number | null> {
  const fontFamily = BUNDLED_FAMILIES[style.fontFamily];
  if (!fontFamily) return null;
  const fonts = await loadFonts(
    { fontFamily, bold: style.isBold, italic: style.isItalic },
    text,
  );
  return layoutText(text, fonts, style).width;
}

async function toFixedText(phrase: Phrase): Promise<FixedText> {
  const spans = joinWords(phrase);
  const widths = await Promise.all(spans.map(measureSpan));
  const width = widths.every((value) => value !== null) ? getSum(widths) : 0;
  return {
    rect: phrase.rect,
    spans,
    widthScale: width > 0 ? phrase.rect.w / width : 1,
  };
}

/** Divides a page into its level text and a picture of everything else. */
export async function readFixedLayout(
  page: PageContent,
  document: PdfDocument,
): Promise<FixedLayout> {
  const raster = await renderPage(document, page.pageIndex, {
    pixelsPerPoint: Infinity,
    maxPixelCount: BACKGROUND_PIXEL_COUNT,
    isDrawn: (object) =>
      object.type !== TEXT_OBJECT ||
      !isLevel(getTextAngle(document, object) + page.rotation),
  });
  const phrases = splitPhrases({ ...page, curves: [], fills: [] });
  return {
    background: {
      rect: toOriginRect(page.size),
      text: phrases
        .filter(({ angle }) => angle !== 0)
        .map(({ text }) => text)
        .join(" "),
      encoded: await encodePicture(raster, "png"),
    },
    texts: await Promise.all(
      phrases.filter(({ angle }) => angle === 0).map(toFixedText),
    ),
  };
}
