import {
  getDirectionDegrees,
  normalizeAngle,
} from "@sheaf/common/geometry/angles";
import { POINTS_PER_INCH } from "@sheaf/common/geometry/lengthUnits";
import { containsCenter } from "@sheaf/common/geometry/rects";
import type { OcrLanguageChoice } from "@sheaf/common/text/ocrLanguages";
import type { PageText } from "@sheaf/common/text/PageText";
import { mapConcurrently } from "../concurrency/mapConcurrently";
import { getConcurrentPageCount } from "../messaging/poolSize";
import { TEXT_OBJECT } from "../pdf/pageObjects";
import type { PdfDocument } from "../pdf/PdfDocument";
import { rasterizePage } from "../pdf/rasterizePage";
import { readPageText } from "../pdf/text/readPageText";
import type { OperationContext } from "../worker/OperationContext";
import type { TaskContext } from "../worker/TaskContext";
import {
  filterLines,
  transformParagraphs,
  type Recognition,
  type RecognizedParagraph,
} from "./Recognition";
import { recognizeRaster } from "./recognizeRaster";

const PIXELS_PER_POINT = 300 / POINTS_PER_INCH;
/** A small page, such as a receipt, often holds a picture of a higher resolution. */
const MIN_LONG_SIDE_PIXELS = 2000;
/** A4 and Letter at 300 dpi. */
const MAX_PIXEL_COUNT = 9_000_000;
const MAX_LAYER_SIZE_RATIO = 2;
const MAX_LAYER_TURN_DEGREES = 10;

interface PageRecognition extends Recognition {
  pageIndex: number;
}

/** Some scanners hide their own text layer under the picture. A watermark is larger than the words that it crosses, or at another angle. */
function omitExistingWords(
  paragraphs: readonly RecognizedParagraph[],
  pageText: PageText,
): RecognizedParagraph[] {
  return filterLines(paragraphs, ({ words, height }) => {
    const direction = words[0] ? getDirectionDegrees(...words[0].baseline) : 0;
    const lines = pageText.lines.filter(
      ({ fontSize, angle }) =>
        fontSize < MAX_LAYER_SIZE_RATIO * height &&
        Math.abs(normalizeAngle(angle - direction)) <= MAX_LAYER_TURN_DEGREES,
    );
    const existingWords = words.filter((word) =>
      lines.some(({ rect }) => containsCenter(rect, word.rect)),
    );
    return existingWords.length <= words.length / 2;
  });
}

/** With `replacesText`, the page's own text is recognized too. */
export async function recognizePage(
  document: PdfDocument,
  pageIndex: number,
  language: OcrLanguageChoice,
  context: TaskContext,
  { replacesText = false, includesAnnotations = false } = {},
): Promise<Recognition> {
  document.trimMemory();
  const { width, height } = document.getPageSize(pageIndex);
  const raster = rasterizePage(document, pageIndex, {
    pixelsPerPoint: Math.max(
      PIXELS_PER_POINT,
      MIN_LONG_SIDE_PIXELS / Math.max(width, height),
    ),
    maxPixelCount: MAX_PIXEL_COUNT,
    includesAnnotations,
    isDrawn: ({ type }) => replacesText || type !== TEXT_OBJECT,
  });
  const scale = width / raster.width;
  const { paragraphs, isDoubtful } = await recognizeRaster(
    raster,
    language,
    context,
  );
  const scaledParagraphs = transformParagraphs(paragraphs, [
    scale,
    0,
    0,
    scale,
    0,
    0,
  ]);
  return {
    paragraphs: replacesText
      ? scaledParagraphs
      : omitExistingWords(scaledParagraphs, readPageText(document, pageIndex)),
    isDoubtful,
  };
}

/**
 * Reads the words that pages show only as pictures, in parallel, and reports
 * progress. Positions are in displayed points.
 */
export function recognizePages(
  document: PdfDocument,
  pageIndexes: readonly number[],
  language: OcrLanguageChoice,
  context: OperationContext,
): Promise<PageRecognition[]> {
  let completedCount = 0;
  context.reportProgress(completedCount, pageIndexes.length);
  const maxPendingCount = getConcurrentPageCount(document.source.bytes.length);
  return mapConcurrently(pageIndexes, maxPendingCount, async (pageIndex) => {
    const recognition = await recognizePage(
      document,
      pageIndex,
      language,
      context,
    );
    context.reportProgress(++completedCount, pageIndexes.length);
    return { ...recognition, pageIndex };
  });
}
