import { BLACK } from "@sheaf/common/color/namedColors";
import { getDirectionDegrees } from "@sheaf/common/geometry/angles";
import { getRotationMatrix } from "@sheaf/common/geometry/createMatrix";
import { createCenteredRect } from "@sheaf/common/geometry/createRect";
import {
  multiplyMatrices,
  transformPoint,
  transformRect,
} from "@sheaf/common/geometry/matrix";
import { getRectCenter } from "@sheaf/common/geometry/rects";
import { getMedian } from "@sheaf/common/math/getMedian";
import type { RecognizedLine, RecognizedParagraph } from "../ocr/Recognition";
import { getLevelRect, getMainAngle } from "./angles";
import { SANS_FAMILY } from "./fontFamilies";
import { BULLET } from "./listMarkers";
import type { PageContent, SpanStyle, WordLine } from "./PageContent";
import { sanitizeText } from "./sanitizeText";
import { ASCENT_RATIO } from "./toWordLines";

/** Estimated sizes within this ratio of the usual size are taken to equal it. */
const MAX_ESTIMATE_RATIO = 1.35;
/** What Tesseract reads a bullet as. No line of prose starts with one of these alone. */
const MISREAD_BULLET = /^[¢®°]$/;

function isSimilarSize(first: number, second: number): boolean {
  return Math.max(first / second, second / first) <= MAX_ESTIMATE_RATIO;
}

function createPlainStyle(fontSize: number): SpanStyle {
  return {
    fontFamily: SANS_FAMILY,
    fontSize: Math.max(1, Math.round(fontSize)),
    color: BLACK,
    isBold: false,
    isItalic: false,
    isUnderlined: false,
    isMonospace: false,
    script: null,
    url: null,
  };
}

function toWordLine({ words, height }: RecognizedLine): WordLine[] {
  const [first, last] = [words[0]?.baseline[0], words.at(-1)?.baseline[1]];
  if (!first || !last) return [];
  const angle = getDirectionDegrees(first, last);
  const style = createPlainStyle(height);
  const placedWords = words.map(({ text, baseline: [start, end] }, index) => {
    const level = {
      x: start.x,
      y: start.y - ASCENT_RATIO * height,
      w: Math.hypot(end.x - start.x, end.y - start.y),
      h: height,
    };
    const rect = transformRect(level, getRotationMatrix(angle, start));
    const isBullet = index === 0 && MISREAD_BULLET.test(text);
    return {
      text: isBullet ? BULLET : sanitizeText(text),
      style,
      rect,
      followsSpace: true,
    };
  });
  return [{ words: placedWords, angle, isRecognized: true }];
}

export function toRecognizedLines(
  paragraphs: readonly RecognizedParagraph[],
): WordLine[] {
  return paragraphs.flatMap(({ lines }) => {
    const height = getMedian(lines.map((line) => line.height));
    return lines.flatMap((line) =>
      toWordLine(
        isSimilarSize(line.height, height) ? { ...line, height } : line,
      ),
    );
  });
}

/** OCR estimates a size for every word or line, and knows no font or colour. */
export function unifyRecognizedStyles(lines: readonly WordLine[]): WordLine[] {
  const listSizes = ({ words }: WordLine): number[] =>
    words.map(({ style }) => style.fontSize);
  const medianSize = getMedian(
    lines.filter((line) => line.isRecognized).flatMap(listSizes),
  );
  return lines.map((line) => {
    if (!line.isRecognized) return line;
    const size = getMedian(listSizes(line));
    const isMedianSize = isSimilarSize(size, medianSize);
    const style = createPlainStyle(isMedianSize ? medianSize : size);
    return { ...line, words: line.words.map((word) => ({ ...word, style })) };
  });
}

/** Turns the words of a skewed or sideways scan so that they form level rows. */
export function straightenPage(page: PageContent): PageContent {
  const angle = getMainAngle(
    page.lines.filter(({ isRecognized }) => isRecognized),
  );
  if (angle === 0) return page;
  const { width, height } = page.size;
  const size =
    Math.round(angle / 90) % 2 === 0
      ? page.size
      : { width: height, height: width };
  const matrix = multiplyMatrices(
    getRotationMatrix(-angle, { x: width / 2, y: height / 2 }),
    [1, 0, 0, 1, (size.width - width) / 2, (size.height - height) / 2],
  );
  const lines = page.lines.map((line) => ({
    ...line,
    angle: line.angle - angle,
    words: line.words.map((word) => {
      const center = transformPoint(getRectCenter(word.rect), matrix);
      const { w, h } = getLevelRect(word.rect, line.angle, word.style.fontSize);
      return { ...word, rect: createCenteredRect(center, w, h) };
    }),
  }));
  return { ...page, size, lines };
}
