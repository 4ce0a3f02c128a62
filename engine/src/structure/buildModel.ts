import { groupConsecutive } from "@sheaf/common/collections/groupConsecutive";
import { WHITE } from "@sheaf/common/color/namedColors";
import { toOriginRect } from "@sheaf/common/geometry/createRect";
import {
  containsRect,
  getBounds,
  getRectCenter,
  inflateRect,
} from "@sheaf/common/geometry/rects";
import { getMedian } from "@sheaf/common/math/getMedian";
import { findRunningText, isInMargin } from "../readingOrder/omitRunningText";
import {
  hasHorizontalOverlap,
  isSameRow,
  type PageLines,
} from "../readingOrder/PageLines";
import { sortInReadingOrder } from "../readingOrder/sortInReadingOrder";
import type { PageLayout } from "./analyzePage";
import { splitBands } from "./bands";
import {
  isTextBlock,
  type Block,
  type ListMarker,
  type ModelPage,
  type PageFrame,
} from "./DocumentModel";
import { getVerticalGap, getYInterval } from "./intervals";
import { collectVocabulary } from "./joinLines";
import { measureFrame } from "./measureFormat";
import type { Fill } from "./PageContent";
import { findParagraphs } from "./paragraphs";
import { isProse, startsInLowerCase, type Phrase } from "./phrases";
import { joinContinuedTables } from "./tables/joinTables";
import { groupTextRows } from "./tables/textRows";
import {
  assignLevels,
  toPlainBlock,
  toTextBlock,
  type DocumentTraits,
} from "./toTextBlock";

/** Facing pages have different headers, so a header repeats up to two pages away. */
const NEARBY_PAGE_OFFSETS = [-2, -1, 1, 2];
/** In points. */
const EDGE_TOLERANCE = 2;
/** In the heading's heights. */
const MAX_TITLE_DISTANCE = 2;

interface PageDraft {
  layout: PageLayout;
  frame: PageFrame;
  /** In reading order. */
  bodyLines: Phrase[];
  blocks: Block[];
}

function toPageLines({ size, phrases }: PageLayout): PageLines {
  return {
    bounds: toOriginRect(size),
    lines: phrases.filter(({ angle }) => angle === 0),
    isScanned: false,
  };
}

function createDrafts(layouts: readonly PageLayout[]): PageDraft[] {
  const pages = layouts.map(toPageLines);
  return layouts.map((layout, index) => {
    const page = pages[index]!;
    const nearbyPages = NEARBY_PAGE_OFFSETS.flatMap(
      (offset) => pages[index + offset] ?? [],
    );
    // A row that a table leaves on the next page can look like a header with a page number.
    const previousTables = layouts[index - 1]?.tables ?? [];
    const runningLines = findRunningText(page, nearbyPages).filter(
      (line) =>
        isInMargin(line, page) &&
        previousTables.every(
          ({ rect }) => getVerticalGap(rect, line.rect) > -line.rect.h / 2,
        ),
    );
    const bodyLines = sortInReadingOrder(
      page.lines.filter((line) => !runningLines.includes(line)),
    ) as Phrase[];
    return {
      layout,
      frame: measureFrame(layout, bodyLines),
      bodyLines,
      blocks: [],
    };
  });
}

function addTextBlocks(
  drafts: readonly PageDraft[],
  lines: readonly Phrase[],
  traits: DocumentTraits,
): void {
  const draftsByIndex = new Map(
    drafts.map((draft) => [draft.layout.pageIndex, draft]),
  );
  const getDraft = ({ pageIndex }: Phrase): PageDraft =>
    draftsByIndex.get(pageIndex)!;
  let lastMarker: ListMarker | undefined;
  for (const paragraph of findParagraphs(
    lines,
    traits.bodyFontSize,
    (line) => getDraft(line).frame,
  )) {
    const { frame, blocks } = getDraft(paragraph[0]);
    const block = toTextBlock(paragraph, frame, traits, lastMarker);
    if (block.kind === "listItem") lastMarker = block.marker;
    blocks.push(block);
  }
}

function isTitleOf({ kind, rect }: Block, figure: Block): boolean {
  const gap = figure.rect.y - getRectCenter(rect).y;
  return (
    kind === "heading" &&
    hasHorizontalOverlap(rect, figure.rect) &&
    gap > 0 &&
    gap <= MAX_TITLE_DISTANCE * rect.h
  );
}

function isTableBeside({ kind, rect }: Block, figure: Block): boolean {
  return (
    kind === "table" &&
    rect.x > figure.rect.x &&
    Math.abs(rect.y - figure.rect.y) <= EDGE_TOLERANCE
  );
}

/** Puts a table or picture after its heading, before a table to its right, before the first block under it, or else after the last one over it. */
function insertByPosition(
  blocks: Block[],
  inserted: Block,
  { hasColumns }: PageFrame,
): void {
  const isBelow = ({ rect }: Block): boolean =>
    getRectCenter(rect).y > inserted.rect.y;
  const isInColumn = ({ rect }: Block): boolean =>
    hasHorizontalOverlap(rect, inserted.rect);
  const lastInColumnIndex = blocks.map(isInColumn).lastIndexOf(true);
  const titleIndex = blocks.findIndex((block) => isTitleOf(block, inserted));
  const [index = blocks.length] = [
    titleIndex >= 0 ? titleIndex + 1 : -1,
    hasColumns
      ? -1
      : blocks.findIndex((block) => isTableBeside(block, inserted)),
    blocks.findIndex((block) => isBelow(block) && isInColumn(block)),
    lastInColumnIndex >= 0 ? lastInColumnIndex + 1 : blocks.findIndex(isBelow),
  ].filter((candidate) => candidate >= 0);
  blocks.splice(index, 0, inserted);
}

function findPanel({ rect }: Block, { panels }: PageLayout): Fill | undefined {
  const panel = panels.find((fill) =>
    containsRect(inflateRect(fill.rect, EDGE_TOLERANCE), rect),
  );
  return panel?.color === WHITE ? undefined : panel;
}

function completePage(
  { layout, frame, bodyLines, blocks }: PageDraft,
  traits: DocumentTraits,
): ModelPage {
  const { pageIndex, size, phrases, overlays, tables, pictures } = layout;
  for (const block of blocks.filter(isTextBlock))
    block.panel = findPanel(block, layout);
  const figures = [...tables, ...pictures].sort(
    (first, second) =>
      second.rect.y - first.rect.y || second.rect.x - first.rect.x,
  );
  for (const figure of figures) insertByPosition(blocks, figure, frame);

  const body = new Set(bodyLines);
  const runningLines = groupTextRows(
    phrases.filter((phrase) => phrase.angle === 0 && !body.has(phrase)),
  ).flatMap((row) => row.phrases);
  const runningBlocks = groupConsecutive(runningLines, isSameRow).map((row) =>
    toPlainBlock(
      row[0].rect.y < size.height / 2 ? "header" : "footer",
      row,
      { ...frame, hasColumns: false },
      traits,
    ),
  );
  const asideBlocks = [
    ...phrases.filter(({ angle }) => angle !== 0),
    ...overlays,
  ].map((phrase) => toPlainBlock("aside", [phrase], frame, traits));
  return {
    pageIndex,
    size,
    frame,
    bodyExtent:
      body.size + figures.length > 0
        ? getYInterval(getBounds([...bodyLines, ...figures]))
        : null,
    continuesTable: false,
    fixedLayout: layout.fixedLayout,
    blocks: [
      ...runningBlocks.filter(({ kind }) => kind === "header"),
      ...(frame.hasColumns ? blocks : splitBands(blocks).flat()),
      ...asideBlocks,
      ...runningBlocks.filter(({ kind }) => kind === "footer"),
    ],
  };
}

/** Tables are often set smaller than the prose around them. */
function measureBodyFontSize(
  layouts: readonly PageLayout[],
  lines: readonly Phrase[],
): number {
  const wrappedLines = lines.filter(
    (line) => isProse(line) && startsInLowerCase(line),
  );
  return Math.max(
    getMedian(layouts.flatMap(({ wordSizes }) => wordSizes)),
    getMedian(wrappedLines.map(({ fontSize }) => fontSize)),
  );
}

/** Builds the structured model of a document from the layouts of its pages. */
export function buildModel(layouts: readonly PageLayout[]): ModelPage[] {
  const drafts = createDrafts(layouts);
  const lines = drafts.flatMap(({ bodyLines }) => bodyLines);
  const traits = {
    bodyFontSize: measureBodyFontSize(layouts, lines),
    vocabulary: collectVocabulary(lines),
  };
  addTextBlocks(drafts, lines, traits);
  assignLevels(drafts.flatMap(({ blocks }) => blocks));
  const pages = drafts.map((draft) => completePage(draft, traits));
  joinContinuedTables(pages);
  return pages;
}
