import { WHITE } from "@sheaf/common/color/namedColors";
import {
  containsCenter,
  containsRect,
  getBoundingRect,
  inflateRect,
  intersectRects,
} from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import type { PageLayout } from "./analyzePage";
import { clusterByDistance } from "./clusterByDistance";
import { getHorizontalGap, getLength, getVerticalGap } from "./intervals";
import type { Fill, PageContent, Word } from "./PageContent";
import { isProse } from "./phrases";
import {
  findLattices,
  SNAP_DISTANCE,
  toRules,
  type Rule,
  type Rules,
} from "./tables/rules";

const MIN_BLANK_COUNT = 5;
/** A page with more is running text that asks for a few entries, as a contract does. */
const MAX_WORDS_PER_BLANK = 60;
/** In points. */
const MIN_BOX_SIDE = 6;
const MAX_BOX_HEIGHT = 40;
const BORDER_WIDTH = 1;
const WRITING_HEIGHT = 8;
const MIN_WRITING_LINE_LENGTH = 30;
const MAX_LABEL_GAP = 20;
const MIN_POSTER_SHAPE_COUNT = 100;
const MIN_POSTER_LABEL_COUNT = 60;
const MAX_POSTER_PROSE_FRACTION = 0.1;

function hasBlankSize({ w, h }: Rect): boolean {
  return Math.min(w, h) >= MIN_BOX_SIDE && h <= MAX_BOX_HEIGHT;
}

/** Returns the bounds of each low box, or row of boxes. */
function listBoxes(rules: Rules): Rect[] {
  return findLattices(rules)
    .filter(({ vertical }) => vertical.length > 1)
    .map(({ vertical }) =>
      getBoundingRect(
        vertical.flatMap(({ position: x, start, end }) => [
          { x, y: start },
          { x, y: end },
        ]),
      ),
    )
    .filter(hasBlankSize);
}

/** Returns the low white boxes that a tinted form leaves to write in. */
function listWhiteBoxes(fills: readonly Fill[]): Rect[] {
  const tints = fills.filter(
    ({ color, rect }) => color !== WHITE && rect.h > MAX_BOX_HEIGHT,
  );
  const whiteFills = fills.filter(
    ({ color, rect }) =>
      color === WHITE && tints.some((tint) => containsCenter(tint.rect, rect)),
  );
  // The white cells of a table touch one another.
  return clusterByDistance(whiteFills, BORDER_WIDTH)
    .map(({ rect }) => rect)
    .filter(hasBlankSize);
}

/** Returns the area over each rule that starts after a label. */
function listWritingLines(
  rules: readonly Rule[],
  words: readonly Word[],
): Rect[] {
  return rules
    .map((rule) => ({
      x: rule.start,
      y: rule.position - WRITING_HEIGHT,
      w: getLength(rule),
      h: WRITING_HEIGHT,
    }))
    .filter(
      (area) =>
        area.w >= MIN_WRITING_LINE_LENGTH &&
        words.some(
          ({ rect }) =>
            rect.x < area.x &&
            getVerticalGap(rect, area) < 0 &&
            getHorizontalGap(rect, area) <= MAX_LABEL_GAP,
        ),
    );
}

function countPrintedBlanks(
  { rulings, fills, curves }: PageContent,
  { tables, pictures }: PageLayout,
  words: readonly Word[],
): number {
  const figureRects = [...tables, ...pictures].map(({ rect }) =>
    inflateRect(rect, SNAP_DISTANCE),
  );
  const rules = toRules(
    rulings.filter(
      (ruling) => !figureRects.some((rect) => containsCenter(rect, ruling)),
    ),
  );
  // A box around a drawing is an icon.
  const shapes = [...curves, ...rulings];
  return [
    ...listBoxes(rules),
    ...listWhiteBoxes(fills),
    ...listWritingLines(rules.horizontal, words),
  ]
    .map((area) => inflateRect(area, -BORDER_WIDTH))
    .filter(
      (area) =>
        !words.some(({ rect }) => intersectRects(area, rect)) &&
        !shapes.some((shape) => containsRect(area, shape)),
    ).length;
}

function isForm(page: PageContent, layout: PageLayout): boolean {
  const words = page.lines.flatMap((line) => line.words);
  const blankCount = Math.max(
    page.fieldCount,
    countPrintedBlanks(page, layout, words),
  );
  return (
    blankCount >= MIN_BLANK_COUNT &&
    words.length <= MAX_WORDS_PER_BLANK * blankCount
  );
}

function isPoster(
  { curves, fills }: PageContent,
  { phrases, tables }: PageLayout,
): boolean {
  const shapeCount = curves.length + (tables.length > 0 ? 0 : fills.length);
  return (
    shapeCount >= MIN_POSTER_SHAPE_COUNT &&
    phrases.length >= MIN_POSTER_LABEL_COUNT &&
    phrases.filter(isProse).length <= MAX_POSTER_PROSE_FRACTION * phrases.length
  );
}

/** Whether a page's text labels its graphics, as on a form or a poster, and loses its meaning if it flows. */
export function needsFixedLayout(
  page: PageContent,
  layout: PageLayout,
): boolean {
  return (
    page.lines.some(({ angle }) => angle === 0) &&
    page.lines.every(({ isRecognized }) => !isRecognized) &&
    (isForm(page, layout) || isPoster(page, layout))
  );
}
