import { getBounds } from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import { getLevelRect, isSlanted } from "../../../structure/angles";
import { joinWords } from "../../../structure/joinLines";
import type { PageContent, Span } from "../../../structure/PageContent";
import { splitPhrases, type Phrase } from "../../../structure/phrases";
import { unifyRecognizedStyles } from "../../../structure/recognizedLines";
import { isRightToLeft } from "../../../structure/spans";
import { ASCENT_RATIO, getBaseline } from "../../../structure/toWordLines";

/** In font sizes. */
const LINE_PITCHES = { min: 0.9, single: 1.2, max: 1.8 };
const POSITION_TOLERANCE = 0.15;

export interface TextBox {
  /** Before it is turned about its centre by `angle`. */
  rect: Rect;
  angle: number;
  linePitch: number;
  isRightToLeft: boolean;
  lines: Span[][];
}

type Stack = [Phrase, ...Phrase[]];

function getStartX({ rect, text }: Phrase): number {
  return isRightToLeft(text) ? rect.x + rect.w : rect.x;
}

function getLineBaseline({ words }: Phrase): number {
  return getBaseline(words[0]!.rect);
}

function getLinePitch(stack: Stack): number | null {
  return stack.length > 1
    ? (getLineBaseline(stack.at(-1)!) - getLineBaseline(stack[0])) /
        (stack.length - 1)
    : null;
}

function continuesStack(stack: Stack, line: Phrase): boolean {
  const last = stack.at(-1)!;
  const { fontSize } = line;
  const pitch = getLineBaseline(line) - getLineBaseline(last);
  const offsets = [
    getStartX(line) - getStartX(stack[0]),
    pitch - (getLinePitch(stack) ?? pitch),
  ];
  return (
    line.angle === 0 &&
    last.angle === 0 &&
    fontSize === last.fontSize &&
    pitch >= LINE_PITCHES.min * fontSize &&
    pitch <= LINE_PITCHES.max * fontSize &&
    offsets.every((offset) => Math.abs(offset) <= POSITION_TOLERANCE * fontSize)
  );
}

function toTextBox(stack: Stack): TextBox {
  const [{ angle, fontSize, text }] = stack;
  const linePitch = getLinePitch(stack) ?? LINE_PITCHES.single * fontSize;
  const bounds = getBounds(stack);
  const lines = stack.map(joinWords);
  const rect =
    angle === 0
      ? {
          ...bounds,
          y: getLineBaseline(stack[0]) - ASCENT_RATIO * linePitch,
          h: stack.length * linePitch,
        }
      : getLevelRect(bounds, angle, linePitch);
  return { rect, angle, linePitch, lines, isRightToLeft: isRightToLeft(text) };
}

/** Makes one box of each run of evenly spaced lines. Slanted text, such as a watermark, stays in the background. */
export function findTextBoxes(page: PageContent): TextBox[] {
  const lines = unifyRecognizedStyles(page.lines).filter(
    ({ angle, isRecognized }) => isRecognized || !isSlanted(angle),
  );
  const stacks: Stack[] = [];
  for (const phrase of splitPhrases({
    ...page,
    lines,
    curves: [],
    fills: [],
  })) {
    const stack = stacks.at(-1);
    if (stack && continuesStack(stack, phrase)) stack.push(phrase);
    else stacks.push([phrase]);
  }
  return stacks.map(toTextBox);
}
