import { groupConsecutive } from "@sheaf/common/collections/groupConsecutive";
import { containsCenter, getBounds } from "@sheaf/common/geometry/rects";
import type { Rect, Size } from "@sheaf/common/geometry/types";
import { clamp } from "@sheaf/common/math/clamp";
import { getMedian } from "@sheaf/common/math/getMedian";
import {
  getBodyBlocks,
  type FixedLayout,
  type ModelPage,
  type Picture,
} from "../../../structure/DocumentModel";
import { coversMostOfPage } from "../../../structure/intervals";
import { getMainStyle } from "../../../structure/spans";
import { MIN_SPACER_HEIGHT } from "./createSpacer";
import {
  isSameRunningText,
  readRunningText,
  type RunningText,
} from "./runningText";
import { splitByColumnCount, type PagePart } from "./textColumns";

/** A page that ends above this fraction of its height was ended on purpose. */
const MIN_FULL_PAGE_FRACTION = 0.75;
/** In points. */
const VERTICAL_MARGINS = { min: 14, max: 108 };
const SIZE_TOLERANCE = 12;
const MIN_CHAPTER_TITLE_SIZE = 20;
/** Room for substituted fonts, which run a little wider and taller. */
const SLACK = { width: 2, height: 24 };

/** A page, or one part of a page whose column count changes. */
export interface PlannedPage extends ModelPage, PagePart {
  startsNewPage: boolean;
  runningText: RunningText;
  /** The area within the margins. */
  textArea: Rect;
  /** A picture with the text on it, as on a cover. */
  backdrop: Picture | undefined;
}

export type Section = [PlannedPage, ...PlannedPage[]];

function isSameSize(first: Size, second: Size): boolean {
  return (
    Math.abs(first.width - second.width) +
      Math.abs(first.height - second.height) <=
    SIZE_TOLERANCE
  );
}

function measureTextArea(pages: [ModelPage, ...ModelPage[]]): Rect {
  const { width, height } = pages[0].size;
  const extents = pages.flatMap(({ bodyExtent }) => bodyExtent ?? []);
  const maxMargin = Math.min(VERTICAL_MARGINS.max, height / 6);
  const toMargin = (distance: number): number =>
    clamp(distance, Math.min(VERTICAL_MARGINS.min, maxMargin), maxMargin);
  // A slide cannot flow on, so the fullest one must fit.
  const chooseEdge = (edges: number[]): number =>
    width > height && edges.length > 0 ? Math.max(...edges) : getMedian(edges);
  const left = -chooseEdge(pages.map(({ frame }) => -frame.start));
  const right = Math.min(
    width,
    chooseEdge(pages.map(({ frame }) => frame.end)) + SLACK.width,
  );
  const top = toMargin(-chooseEdge(extents.map(({ start }) => -start)));
  const bottom = Math.min(
    top,
    toMargin(
      height - Math.max(...extents.map(({ end }) => end)) - SLACK.height,
    ),
  );
  return { x: left, y: top, w: right - left, h: height - top - bottom };
}

/** Leaves room to the right of and under the text, so that nothing wraps or starts a page. */
function measureFixedArea({ texts }: FixedLayout, size: Size): Rect {
  const { x, y } = getBounds(texts);
  const [left, top] = [Math.max(0, x), Math.max(0, y - MIN_SPACER_HEIGHT)];
  return { x: left, y: top, w: size.width - left, h: size.height - top };
}

/** Running text flows on. A slide, or a page that is left short, ends in a page break. */
function endsWithBreak({ size, bodyExtent }: ModelPage): boolean {
  return (
    size.width > size.height ||
    (bodyExtent?.end ?? 0) < MIN_FULL_PAGE_FRACTION * size.height
  );
}

function findBackdrop({ blocks, size }: ModelPage): Picture | undefined {
  return blocks
    .filter((block) => block.kind === "picture")
    .find(
      ({ rect }) =>
        coversMostOfPage(rect, size) &&
        blocks.some(
          (other) =>
            other.kind !== "picture" && containsCenter(rect, other.rect),
        ),
    );
}

function startsChapter(page: ModelPage): boolean {
  const [first] = getBodyBlocks(page);
  return (
    first?.kind === "heading" &&
    getMainStyle(first.spans).fontSize >= MIN_CHAPTER_TITLE_SIZE
  );
}

function needsPageBreak(previous: ModelPage, page: ModelPage): boolean {
  return (
    !page.continuesTable &&
    (endsWithBreak(previous) ||
      startsChapter(page) ||
      [previous, page].some(findBackdrop))
  );
}

function isSameSection(previous: PlannedPage, page: PlannedPage): boolean {
  return (
    previous.columnCount === page.columnCount &&
    isSameRunningText(previous.runningText, page.runningText)
  );
}

/** Word balances the columns where a section ends, which in the middle of a page breaks the reading order. */
function interruptsColumns(
  previous: PlannedPage | undefined,
  page: PlannedPage,
): boolean {
  return (
    page.columnCount > 1 &&
    previous?.columnCount === page.columnCount &&
    !page.startsNewPage &&
    !isSameSection(previous, page)
  );
}

/** Keeps one column if the header changes from page to page. That of a title page may differ. */
function planColumns(pages: PlannedPage[]): PlannedPage[] {
  const parts = pages.flatMap((page) =>
    page.backdrop
      ? page
      : splitByColumnCount(page).map((part, index) => ({
          ...page,
          ...part,
          startsNewPage: page.startsNewPage && index === 0,
        })),
  );
  const interruptions = parts.filter((part, index) =>
    interruptsColumns(parts[index - 1], part),
  );
  return interruptions.length > 1 ? pages : parts;
}

/** Starts a section wherever the paper, the column count, the header or the footer changes. A fixed page has its own. */
export function planSections(pages: readonly ModelPage[]): Section[] {
  return groupConsecutive(
    pages,
    (previous, page) =>
      isSameSize(previous.size, page.size) &&
      !previous.fixedLayout &&
      !page.fixedLayout,
  ).flatMap((run) => {
    const [{ fixedLayout, size }] = run;
    const textArea = fixedLayout
      ? measureFixedArea(fixedLayout, size)
      : measureTextArea(run);
    const plannedPages = run.map((page, index): PlannedPage => {
      const previous = run[index - 1];
      const startsNewPage = !previous || needsPageBreak(previous, page);
      return {
        ...page,
        startsNewPage,
        textArea,
        columnCount: 1,
        backdrop: findBackdrop(page),
        runningText: readRunningText(run, index),
      };
    });
    return groupConsecutive(planColumns(plannedPages), isSameSection);
  });
}
