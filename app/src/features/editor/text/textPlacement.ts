import { intersectRects } from "@sheaf/common/geometry/rects";
import type { Point, Rect } from "@sheaf/common/geometry/types";
import { clamp } from "@sheaf/common/math/clamp";
import type {
  Comb,
  ReplaceableText,
  RuledLine,
} from "@sheaf/common/queries/editorQueries";
import {
  BASELINE_RATIO,
  FREE_SPACE_RATIOS,
  LINE_HEIGHT_RATIO,
} from "@sheaf/common/text/textStyle";
import type { PagePoint } from "../../../common/pageCanvas/canvasLayout";
import {
  createObject,
  withPayload,
  type EditorObject,
} from "../model/EditorObject";
import type { ToolStyles } from "../state/toolStyles";

type TextObject = EditorObject<"text">;
type Style = ToolStyles["text"];

// In font sizes.
const RULE_CLEARANCE = 0.18;
const RULE_INDENT = 0.25;
/** A tap further along a rule than this many font sizes writes there, not at its start. */
const MAX_JUMP_TO_RULE_START = 24;
const MAX_REPLACEMENT_OVERFLOW = 1;

const MIN_REPLACEMENT_SCALE = 0.7;

/** The part of a ruled line or box that is left for a text. */
export interface FitArea {
  rect: Rect;
  maxFontSize: number;
}

function createTextAt(
  pageIndex: number,
  { x, y }: Point,
  style: Style,
): TextObject {
  return createObject({
    type: "text",
    page: pageIndex + 1,
    rect: { x, y, w: style.fontSize, h: style.fontSize * LINE_HEIGHT_RATIO },
    payload: { ...style, text: "", hasAutoWidth: true },
  });
}

export function createFreeText(tap: PagePoint, style: Style): TextObject {
  const y = tap.y - (style.fontSize * LINE_HEIGHT_RATIO) / 2;
  return createTextAt(tap.pageIndex, { x: tap.x, y }, style);
}

/** Returns the top of a line of text that stands on a rule at `ruleY`. */
export function getLineTop(ruleY: number, fontSize: number): number {
  return ruleY - fontSize * (RULE_CLEARANCE + BASELINE_RATIO);
}

/** Starts at the left end of the rule, unless one of `occupiedRects` is in the way. */
export function createTextOnRule(
  tap: PagePoint,
  style: Style,
  rule: RuledLine,
  occupiedRects: readonly Rect[],
): TextObject {
  const { fontSize } = style;
  const y = getLineTop(rule.y, fontSize);
  const startX = rule.x + fontSize * RULE_INDENT;
  const tapX = clamp(
    tap.x - fontSize / 2,
    startX,
    rule.x + rule.width - fontSize,
  );
  const leadIn = { x: startX, y: y + fontSize / 2, w: tapX - startX, h: 1 };
  const startsAtTap =
    leadIn.w > fontSize * MAX_JUMP_TO_RULE_START ||
    occupiedRects.some((rect) => intersectRects(rect, leadIn));
  return createTextAt(
    tap.pageIndex,
    { x: startsAtTap ? tapX : startX, y },
    { ...style, align: "left" },
  );
}

/** Runs from the start of `object` to the end of `blankRect`. */
export function getFitArea(
  { rect: { x }, payload: { fontSize } }: TextObject,
  blankRect: Rect,
): FitArea {
  const w = blankRect.x + blankRect.w - x - (fontSize * RULE_INDENT) / 2;
  return {
    rect: { ...blankRect, x, w: Math.max(w, fontSize) },
    maxFontSize: fontSize,
  };
}

/** The font is monospaced, which lets the input space its letters to the cells. */
export function createTextInComb(
  pageIndex: number,
  style: Style,
  { rect, cellWidth, printedCellIndexes }: Comb,
): TextObject {
  const fontSize = Math.min(
    style.fontSize,
    Math.ceil(Math.min(rect.h, cellWidth)),
  );
  const h = fontSize * LINE_HEIGHT_RATIO;
  return createObject({
    type: "text",
    page: pageIndex + 1,
    rect: { ...rect, y: rect.y + (rect.h - h) / 2, h },
    payload: {
      ...style,
      text: "",
      fontFamily: "mono",
      fontSize,
      align: "left",
      cellWidth,
      printedCellIndexes,
    },
  });
}

/** A substitute font can be much wider than the printed one, which would run the line into its neighbours. */
function shrinkToPrintedWidth(line: ReplaceableText): ReplaceableText {
  const { rect, replacedRect, fontSize, align } = line;
  if (rect.w - replacedRect.w <= fontSize * MAX_REPLACEMENT_OVERFLOW)
    return line;
  const ratio = Math.max(MIN_REPLACEMENT_SCALE, replacedRect.w / rect.w);
  const fittedSize = Math.floor(fontSize * ratio * 10) / 10 || fontSize;
  const scale = fittedSize / fontSize;
  return {
    ...line,
    fontSize: fittedSize,
    rect: {
      x: rect.x + rect.w * (1 - scale) * FREE_SPACE_RATIOS[align],
      y: rect.y + (fontSize - fittedSize) * BASELINE_RATIO,
      w: rect.w * scale,
      h: rect.h * scale,
    },
  };
}

export function createReplacement(
  pageIndex: number,
  line: ReplaceableText,
): TextObject {
  const { rect, replacedRect, ...payload } = shrinkToPrintedWidth(line);
  const page = pageIndex + 1;
  return createObject({
    type: "text",
    page,
    rect,
    payload: {
      ...payload,
      hasAutoWidth: true,
      replacedArea: { page, rect: replacedRect },
    },
  });
}

/** A new font size keeps the first baseline, so that the text stays on its rule. */
export function restyleText(
  object: TextObject,
  changes: Partial<TextObject["payload"]>,
): TextObject {
  const { rect, payload } = object;
  const growth = (changes.fontSize ?? payload.fontSize) - payload.fontSize;
  const y = rect.y - growth * BASELINE_RATIO;
  const h = rect.h + growth * LINE_HEIGHT_RATIO;
  return withPayload<"text">({ ...object, rect: { ...rect, y, h } }, changes);
}

/** Leaves a space in each printed cell of a comb, so that the input shows every letter where it is saved. */
export function skipPrintedCells(
  text: string,
  printedCellIndexes: readonly number[],
): string {
  const cells: string[] = [];
  for (const character of text) {
    const isPrinted = printedCellIndexes.includes(cells.length);
    if (isPrinted) cells.push(" ");
    if (!isPrinted || !/[\s/.:()-]/.test(character)) cells.push(character);
  }
  return cells.join("");
}
