import { toOriginRect } from "@sheaf/common/geometry/createRect";
import { invertMatrix, transformRect } from "@sheaf/common/geometry/matrix";
import type { Rect } from "@sheaf/common/geometry/types";
import type {
  OcrLanguage,
  OcrLanguageChoice,
} from "@sheaf/common/text/ocrLanguages";
import { toGrayImage } from "../grayscale/GrayImage";
import { extractRegion } from "../grayscale/warpImage";
import type { Raster } from "../messaging/Raster";
import { detectOcrLanguage } from "./detectOcrLanguage";
import { findLetters } from "./findLetters";
import { findOrientation } from "./findOrientation";
import { normalizeBackground } from "./normalizeBackground";
import {
  getMeanConfidence,
  getRecognizedWords,
  transformParagraphs,
  type Recognition,
  type RecognizedParagraph,
  type RecognizedWord,
} from "./Recognition";
import { findUnreadRects, recoverMissedText } from "./recoverMissedText";
import { runTesseract } from "./runTesseract";

const MIN_PAGE_CONFIDENCE = 80;
/** The fraction of a page's letters that may lie outside every recognized word. */
const MAX_UNREAD_FRACTION = 0.05;

interface RecognitionRequest {
  raster: Raster;
  language: OcrLanguageChoice;
}

function isDoubtful(
  paragraphs: readonly RecognizedParagraph[],
  letters: readonly Rect[],
): boolean {
  return (
    getMeanConfidence(getRecognizedWords(paragraphs)) < MIN_PAGE_CONFIDENCE ||
    findUnreadRects(letters, paragraphs).length >
      MAX_UNREAD_FRACTION * letters.length
  );
}

/** Runs in a pool worker; other code calls `recognizeRaster`. */
export async function recognizeText({
  raster,
  language: choice,
}: RecognitionRequest): Promise<Recognition> {
  const source = toGrayImage(raster);
  normalizeBackground(source);
  const sourceLetters = findLetters(source);
  if (sourceLetters.letters.length === 0)
    return { paragraphs: [], isDoubtful: false };

  let language: OcrLanguage = choice === "auto" ? "eng" : choice;
  const detectLanguage = (words: readonly RecognizedWord[]): OcrLanguage =>
    choice === "auto" ? detectOcrLanguage(words, language) : choice;

  const orientation = await findOrientation(source, sourceLetters, language);
  const bounds = transformRect(toOriginRect(source), orientation.matrix);
  const { image, matrix } = extractRegion(source, orientation.matrix, bounds);
  language = detectLanguage(orientation.sampleWords);

  let paragraphs = await runTesseract(image, language, "columns");
  const pageLanguage = detectLanguage(getRecognizedWords(paragraphs));
  if (pageLanguage !== language)
    paragraphs = await runTesseract(image, pageLanguage, "columns");

  const letters = image === source ? sourceLetters : findLetters(image);
  paragraphs = await recoverMissedText(
    image,
    letters,
    paragraphs,
    pageLanguage,
  );
  return {
    paragraphs: transformParagraphs(paragraphs, invertMatrix(matrix)),
    isDoubtful: isDoubtful(paragraphs, letters.letters),
  };
}
