import { groupConsecutive } from "@sheaf/common/collections/groupConsecutive";
import { getBounds } from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import { clamp } from "@sheaf/common/math/clamp";
import { getMedian } from "@sheaf/common/math/getMedian";
import { Paragraph, Tab, TextRun, type Table } from "docx";
import { cutAtGaps } from "../../../structure/bands";
import type { FixedLayout, FixedText } from "../../../structure/DocumentModel";
import {
  getSpread,
  getXInterval,
  toIntervals,
  type Interval,
} from "../../../structure/intervals";
import { ASCENT_RATIO, getBaseline } from "../../../structure/toWordLines";
import { toTwips } from "../units";
import { createLayoutTable } from "./createLayoutTable";
import { createBackdrop } from "./createPicture";
import { createRuns } from "./createRuns";
import { createSpacer, MIN_SPACER_HEIGHT } from "./createSpacer";

/** In points. Texts whose baselines differ no more share a line. */
const MAX_BASELINE_SPREAD = 2;
/** Of a text's height: the part that another line must not overlap. */
const CAP_HEIGHT_RATIO = 0.7;
/** In percent. A wider text has spaced letters, not wide ones. */
const CHARACTER_SCALES = { min: 40, max: 110 };

/** Word's elements for some texts, and the y at which they end. */
interface Stack {
  elements: (Paragraph | Table)[];
  bottom: number;
}

function getCapitalInterval(rect: Rect): Interval {
  const end = getBaseline(rect);
  return { start: end - CAP_HEIGHT_RATIO * rect.h, end };
}

function cutTexts(
  texts: readonly FixedText[],
  getInterval: (rect: Rect) => Interval,
): FixedText[][] {
  return cutAtGaps(
    texts.map((text) => [text]),
    getInterval,
  );
}

/** Word puts the baseline of a line with an exact height at `ASCENT_RATIO` of it. */
function createLine(
  texts: readonly FixedText[],
  top: number,
  { start }: Interval,
): Stack {
  const sorted = [...texts].sort((left, right) => left.rect.x - right.rect.x);
  const ascent = getMedian(texts.map(({ rect }) => getBaseline(rect))) - top;
  const height = clamp(
    ascent / ASCENT_RATIO,
    MIN_SPACER_HEIGHT,
    Math.max(...texts.map(({ rect }) => rect.h)),
  );
  const gap = Math.max(0, ascent - ASCENT_RATIO * height);
  const [indent, ...tabPositions] = sorted.map(({ rect }) =>
    toTwips(rect.x - start),
  );
  const paragraph = new Paragraph({
    spacing: { before: toTwips(gap), line: toTwips(height), lineRule: "exact" },
    indent: { left: indent },
    tabStops: tabPositions.map((position) => ({ type: "left", position })),
    children: sorted.flatMap(({ spans, widthScale }, index) => [
      ...(index > 0 ? [new TextRun({ children: [new Tab()] })] : []),
      ...createRuns(spans, {
        scale: clamp(
          Math.floor(100 * widthScale),
          CHARACTER_SCALES.min,
          CHARACTER_SCALES.max,
        ),
      }),
    ]),
  });
  return { elements: [paragraph], bottom: top + gap + height };
}

/** Gives each column of lines a cell, so that it keeps its own line pitch. */
function createColumns(
  columns: readonly FixedText[][],
  top: number,
  extent: Interval,
): Stack {
  const { y, h } = getBounds(columns.flat());
  const cellTop = top + MIN_SPACER_HEIGHT;
  const startXs = columns.slice(1).map((column) => getBounds(column).x);
  const cells = toIntervals([extent.start, ...startXs, extent.end]).map(
    (cell, index) => ({
      ...cell,
      children: stackTexts(columns[index]!, cellTop, cell).elements,
    }),
  );
  const height = Math.max(MIN_SPACER_HEIGHT, y + h - cellTop);
  return {
    elements: [createSpacer(0), createLayoutTable(cells, height)],
    bottom: cellTop + height,
  };
}

/** Divides texts that no horizontal or vertical gap separates by their baselines. */
function splitLines(texts: readonly FixedText[]): FixedText[][] {
  const getY = ({ rect }: FixedText): number => getBaseline(rect);
  return groupConsecutive(
    [...texts].sort((above, below) => getY(above) - getY(below)),
    (above, below) => getY(below) - getY(above) <= MAX_BASELINE_SPREAD,
  );
}

function stackTexts(
  texts: readonly FixedText[],
  top: number,
  extent: Interval,
): Stack {
  const stack: Stack = { elements: [], bottom: top };
  function appendPart({ elements, bottom }: Stack): void {
    stack.elements.push(...elements);
    stack.bottom = bottom;
  }
  for (const band of cutTexts(texts, getCapitalInterval)) {
    const columns = cutTexts(band, getXInterval);
    const spread = getSpread(band.map(({ rect }) => getBaseline(rect)));
    if (spread > MAX_BASELINE_SPREAD && columns.length > 1)
      appendPart(createColumns(columns, stack.bottom, extent));
    else
      for (const line of splitLines(band))
        appendPart(createLine(line, stack.bottom, extent));
  }
  return stack;
}

/** Writes a page as lines with tab stops, in their printed positions over a picture of its graphics. */
export function createFixedBody(
  { background, texts }: FixedLayout,
  textArea: Rect,
): (Paragraph | Table)[] {
  return [
    createSpacer(0, { children: createBackdrop(background) }),
    ...stackTexts(texts, textArea.y + MIN_SPACER_HEIGHT, getXInterval(textArea))
      .elements,
  ];
}
