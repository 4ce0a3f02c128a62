import { groupConsecutive } from "@sheaf/common/collections/groupConsecutive";
import { getDirectionDegrees, toRadians } from "@sheaf/common/geometry/angles";
import {
  invertMatrix,
  transformPoint,
  type Matrix,
} from "@sheaf/common/geometry/matrix";
import type { RecognizedLine } from "../../ocr/Recognition";

const FONT_SIZE_PER_LINE_HEIGHT = 1.1;
const MAX_STEPPED_SKEW_DEGREES = 8;
/** In font sizes. */
const BASELINE_STEP = 0.1;

export interface SegmentWord {
  text: string;
  width: number;
  /** To the start of the next word. */
  advance: number;
}

/** Words on one straight baseline, which `matrix` places on the displayed page. */
export interface TextSegment {
  matrix: Matrix;
  fontSize: number;
  words: SegmentWord[];
}

/**
 * Poppler splits a word on a slanted baseline, so a skewed line is written in level steps.
 * PDFium would reverse the steps of an upside-down line, so that one stays slanted.
 */
function getWritingDegrees(lineDegrees: number): number {
  const axis = 90 * Math.round(lineDegrees / 90);
  const isStepped =
    Math.abs(lineDegrees - axis) <= MAX_STEPPED_SKEW_DEGREES &&
    Math.abs(axis) !== 180;
  return isStepped ? axis : lineDegrees;
}

export function toTextSegments({
  words,
  height,
}: RecognizedLine): TextSegment[] {
  if (!words[0]) return [];
  const [origin, end] = words[0].baseline;
  const lineDegrees = getDirectionDegrees(origin, end);
  const radians = toRadians(getWritingDegrees(lineDegrees));
  const [cos, sin] = [Math.cos(radians), Math.sin(radians)];
  const lineMatrix: Matrix = [cos, sin, -sin, cos, origin.x, origin.y];
  const toLineSpace = invertMatrix(lineMatrix);
  const fontSize = Math.max(1, height * FONT_SIZE_PER_LINE_HEIGHT);
  const stepHeight = BASELINE_STEP * fontSize;

  const placedWords = words.map(({ text, baseline }) => {
    const left = transformPoint(baseline[0], toLineSpace);
    const right = transformPoint(baseline[1], toLineSpace);
    const y = Math.round((left.y + right.y) / 2 / stepHeight) * stepHeight;
    return { text, x: left.x, y, width: right.x - left.x };
  });
  return groupConsecutive(
    placedWords,
    (previous, word) => previous.y === word.y,
  ).map((step) => {
    const { x, y } = transformPoint(step[0], lineMatrix);
    return {
      matrix: [cos, sin, -sin, cos, x, y],
      fontSize,
      words: step.map(({ text, x: start, width }, index) => ({
        text,
        width,
        advance: (step[index + 1]?.x ?? start + width) - start,
      })),
    };
  });
}
