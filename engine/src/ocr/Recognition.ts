import {
  transformPoint,
  transformRect,
  type Matrix,
} from "@sheaf/common/geometry/matrix";
import type { Point, Rect } from "@sheaf/common/geometry/types";

const RELIABLE_CONFIDENCE = 72;
const THREE_LETTERS = /[\p{L}\p{N}]{3}/u;

export interface RecognizedWord {
  text: string;
  /** From 0 to 100. */
  confidence: number;
  /** The bounds of its ink. */
  rect: Rect;
  /** From its first to its last letter, so it also gives the text's direction. */
  baseline: [Point, Point];
}

export interface RecognizedLine {
  words: RecognizedWord[];
  /** From the top of the ascenders to the bottom of the descenders. */
  height: number;
}

export interface RecognizedParagraph {
  lines: RecognizedLine[];
}

export interface Recognition {
  /** In reading order. */
  paragraphs: RecognizedParagraph[];
  /** Whether confidence is low, or text is visible where no word was read. */
  isDoubtful: boolean;
}

export function getRecognizedWords(
  paragraphs: readonly RecognizedParagraph[],
): RecognizedWord[] {
  return paragraphs.flatMap(({ lines }) => lines.flatMap(({ words }) => words));
}

/** Returns the mean confidence per character, or 0 for no words. */
export function getMeanConfidence(words: readonly RecognizedWord[]): number {
  let [total, characterCount] = [0, 0];
  for (const { text, confidence } of words) {
    total += confidence * text.length;
    characterCount += text.length;
  }
  return total / Math.max(1, characterCount);
}

/** Counts the words that noise or upside-down text would hardly produce. */
export function countReliableWords(words: readonly RecognizedWord[]): number {
  return words.filter(
    ({ text, confidence }) =>
      confidence >= RELIABLE_CONFIDENCE && THREE_LETTERS.test(text),
  ).length;
}

export function filterLines(
  paragraphs: readonly RecognizedParagraph[],
  isKept: (line: RecognizedLine) => boolean,
): RecognizedParagraph[] {
  return paragraphs
    .map(({ lines }) => ({ lines: lines.filter(isKept) }))
    .filter(({ lines }) => lines.length > 0);
}

/** `matrix` may rotate, translate and scale uniformly. */
export function transformParagraphs(
  paragraphs: readonly RecognizedParagraph[],
  matrix: Matrix,
): RecognizedParagraph[] {
  const transformWord = (word: RecognizedWord): RecognizedWord => ({
    ...word,
    rect: transformRect(word.rect, matrix),
    baseline: [
      transformPoint(word.baseline[0], matrix),
      transformPoint(word.baseline[1], matrix),
    ],
  });
  return paragraphs.map(({ lines }) => ({
    lines: lines.map(({ words, height }) => ({
      words: words.map(transformWord),
      height: height * Math.hypot(matrix[0], matrix[1]),
    })),
  }));
}
