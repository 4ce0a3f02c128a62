import {
  containsPoint,
  getBounds,
  getRectCenter,
  inflateRect,
} from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import type { OcrLanguage } from "@sheaf/common/text/ocrLanguages";
import {
  createWhiteImage,
  forEachRow,
  type GrayImage,
} from "../grayscale/GrayImage";
import type { Letters } from "./findLetters";
import {
  countReliableWords,
  filterLines,
  getMeanConfidence,
  getRecognizedWords,
  type RecognizedLine,
  type RecognizedParagraph,
} from "./Recognition";
import { runTesseract } from "./runTesseract";

/** A line below this confidence is read again, and a recovered one is discarded. */
const MIN_LINE_CONFIDENCE = 60;
/** A line below this confidence is a picture that was read as text. */
const NOISE_CONFIDENCE = 35;
/** In letter sizes. A larger shape is a rule or a picture. */
const MAX_COMPONENT_HEIGHT = 5;
const MAX_COMPONENT_WIDTH = 8;
const MIN_TEXT_HEIGHT = 0.7;
const ANTIALIASING_PIXELS = 2;

/** Returns the rectangles whose centre is in no recognized word. */
export function findUnreadRects(
  rects: readonly Rect[],
  paragraphs: readonly RecognizedParagraph[],
): Rect[] {
  const wordRects = getRecognizedWords(paragraphs).map(({ rect }) => rect);
  return rects.filter((rect) => {
    const center = getRectCenter(rect);
    return !wordRects.some((wordRect) => containsPoint(wordRect, center));
  });
}

function isNoise({ words }: RecognizedLine): boolean {
  return (
    getMeanConfidence(words) < NOISE_CONFIDENCE ||
    !words.some(({ text }) => /[\p{L}\p{N}]/u.test(text))
  );
}

function isConfident(line: RecognizedLine): boolean {
  return (
    countReliableWords(line.words) > 0 ||
    (getMeanConfidence(line.words) >= MIN_LINE_CONFIDENCE && !isNoise(line))
  );
}

function isolateRects(image: GrayImage, rects: readonly Rect[]): GrayImage {
  const result = createWhiteImage(image);
  for (const rect of rects) {
    forEachRow(image, inflateRect(rect, ANTIALIASING_PIXELS), (start, end) =>
      result.pixels.set(image.pixels.subarray(start, end), start),
    );
  }
  return result;
}

function getParagraphRect(paragraph: RecognizedParagraph): Rect {
  return getBounds(getRecognizedWords([paragraph]));
}

/** Inserts each of `additions` after the nearest paragraph that starts above it in its column. */
function mergeInReadingOrder(
  paragraphs: readonly RecognizedParagraph[],
  additions: readonly RecognizedParagraph[],
): RecognizedParagraph[] {
  const merged = paragraphs.map((paragraph) => ({
    paragraph,
    rect: getParagraphRect(paragraph),
  }));
  for (const paragraph of additions) {
    const rect = getParagraphRect(paragraph);
    const precedes = merged.map(
      ({ rect: other }) =>
        other.y < rect.y + rect.h / 2 && other.x < rect.x + rect.w,
    );
    merged.splice(precedes.lastIndexOf(true) + 1, 0, { paragraph, rect });
  }
  return merged.map(({ paragraph }) => paragraph);
}

/**
 * Tesseract's layout analysis drops table cells and text beside pictures.
 * This reads them from a copy of the image without its rules, pictures and recognized words.
 */
export async function recoverMissedText(
  image: GrayImage,
  { components, letterSize }: Letters,
  paragraphs: readonly RecognizedParagraph[],
  language: OcrLanguage,
): Promise<RecognizedParagraph[]> {
  const unread = findUnreadRects(
    components,
    filterLines(paragraphs, isConfident),
  ).filter(
    ({ w, h }) =>
      h <= MAX_COMPONENT_HEIGHT * letterSize &&
      w <= MAX_COMPONENT_WIDTH * letterSize,
  );
  const recovered = unread.some(({ h }) => h >= MIN_TEXT_HEIGHT * letterSize)
    ? filterLines(
        await runTesseract(isolateRects(image, unread), language, "scattered"),
        isConfident,
      )
    : [];
  const kept = filterLines(paragraphs, (line) => {
    if (isConfident(line)) return true;
    const wordRects = line.words.map(({ rect }) => rect);
    const isReplaced =
      findUnreadRects(wordRects, recovered).length < wordRects.length;
    return !isNoise(line) && !isReplaced;
  });
  return mergeInReadingOrder(kept, recovered);
}
