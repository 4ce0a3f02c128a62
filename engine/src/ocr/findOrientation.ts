import { toRadians } from "@sheaf/common/geometry/angles";
import {
  transformPoint,
  transformRect,
  type Matrix,
} from "@sheaf/common/geometry/matrix";
import {
  getRectCenter,
  getUnionRect,
  inflateRect,
} from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import type { OcrLanguage } from "@sheaf/common/text/ocrLanguages";
import type { GrayImage } from "../grayscale/GrayImage";
import { extractRegion } from "../grayscale/warpImage";
import type { Letters } from "./findLetters";
import { findLineAngle } from "./findLineAngle";
import {
  countReliableWords,
  getMeanConfidence,
  getRecognizedWords,
  type RecognizedWord,
} from "./Recognition";
import { runTesseract } from "./runTesseract";

/** Tesseract is most accurate with letters of these sizes, in pixels. */
const MIN_LETTER_SIZE = 20;
const MAX_LETTER_SIZE = 32;
const MAX_PIXEL_COUNT = 16_000_000;

/** About four lines of a column, in letter sizes. */
const SAMPLE_SIZE = { width: 60, height: 9 };
const UPRIGHT_CONFIDENCE = 72;

interface Orientation {
  /** Rotates and scales the image's text to upright and to the size that Tesseract prefers. */
  matrix: Matrix;
  sampleWords: RecognizedWord[];
}

function getUprightMatrix(
  image: GrayImage,
  letterSize: number,
  degrees: number,
): Matrix {
  const scale = Math.min(
    Math.max(1, MIN_LETTER_SIZE / letterSize),
    MAX_LETTER_SIZE / letterSize,
    Math.sqrt(MAX_PIXEL_COUNT / (image.width * image.height)),
  );
  const radians = toRadians(degrees);
  const [cos, sin] = [scale * Math.cos(radians), scale * Math.sin(radians)];
  return [cos, -sin, sin, cos, 0, 0];
}

/** Returns the bounds, after `matrix`, of the grid cell with the most letters. */
function findSampleRegion(
  { letters, letterSize }: Letters,
  matrix: Matrix,
): Rect {
  const unit = letterSize * Math.hypot(matrix[0], matrix[1]);
  const cells = new Map<string, Rect[]>();
  let fullestCell: Rect[] = [];
  for (const letter of letters) {
    const { x, y } = transformPoint(getRectCenter(letter), matrix);
    const key = `${Math.floor(x / unit / SAMPLE_SIZE.width)},${Math.floor(y / unit / SAMPLE_SIZE.height)}`;
    const cell = cells.get(key) ?? [];
    cells.set(key, cell);
    cell.push(transformRect(letter, matrix));
    if (cell.length > fullestCell.length) fullestCell = cell;
  }
  return inflateRect(getUnionRect(fullestCell), unit / 2);
}

/** Measures the skew, then reads a small sample at each quarter turn until one is legible. */
export async function findOrientation(
  image: GrayImage,
  letters: Letters,
  language: OcrLanguage,
): Promise<Orientation> {
  const lineAngle = findLineAngle(letters, image);
  const skew = lineAngle - 90 * Math.round(lineAngle / 90);
  let best: Orientation = {
    matrix: getUprightMatrix(image, letters.letterSize, skew),
    sampleWords: [],
  };
  for (const turn of [0, 180, 270, 90]) {
    const matrix = getUprightMatrix(
      image,
      letters.letterSize,
      lineAngle + turn,
    );
    const sample = extractRegion(
      image,
      matrix,
      findSampleRegion(letters, matrix),
    );
    const sampleWords = getRecognizedWords(
      await runTesseract(sample.image, language, "block"),
    );
    if (countReliableWords(sampleWords) <= countReliableWords(best.sampleWords))
      continue;
    best = { matrix, sampleWords };
    if (getMeanConfidence(sampleWords) >= UPRIGHT_CONFIDENCE) break;
  }
  return best;
}
