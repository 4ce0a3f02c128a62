import { getBounds } from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import type { Paragraph, Table } from "docx";
import { hasSidebar, splitBands, splitColumns } from "../../../structure/bands";
import {
  getBodyBlocks,
  isTextBlock,
  type Block,
} from "../../../structure/DocumentModel";
import { toIntervals } from "../../../structure/intervals";
import { createBlock, getPanelColor, type Container } from "./createBlock";
import { createFixedBody } from "./createFixedBody";
import { createLayoutTable } from "./createLayoutTable";
import { createBackdrop, createWrappedPicture } from "./createPicture";
import { createSpacer } from "./createSpacer";
import { findPictureAnchors } from "./findPictureAnchors";
import type { ListNumbering } from "./ListNumbering";
import type { PlannedPage } from "./planSections";
import { getColumnWidth } from "./textColumns";

/** In points. `afterBreak` applies at the top of a column, where the PDF shows no gap. */
const GAPS = { afterBreak: 8, max: 96 };
/** A taller band, as a fraction of the page, is running text in columns, which must be free to flow. */
const MAX_BAND_HEIGHT_FRACTION = 0.3;

function measureGap(
  above: Rect | undefined,
  { y }: Rect,
  page: PlannedPage,
): number {
  if (!above)
    return page.startsNewPage
      ? Math.max(0, y - page.textArea.y)
      : GAPS.afterBreak;
  if (y < above.y) return GAPS.afterBreak;
  return Math.min(
    Math.max(0, y - above.y - above.h),
    page.backdrop ? Infinity : GAPS.max,
  );
}

function createStack(
  blocks: readonly Block[],
  above: Rect | undefined,
  container: Container,
): (Paragraph | Table)[] {
  const anchors = [...findPictureAnchors(blocks, container.page.frame)];
  const inlineBlocks = blocks.filter((block) =>
    anchors.every(([picture]) => picture !== block),
  );
  return inlineBlocks.flatMap((block, index) => {
    const gap = measureGap(
      inlineBlocks[index - 1]?.rect ?? above,
      block.rect,
      container.page,
    );
    const children = anchors
      .filter(([, anchor]) => anchor === block)
      .flatMap(([picture]) =>
        createWrappedPicture(picture, {
          x: picture.rect.x - container.start,
          y: picture.rect.y - block.rect.y + gap,
        }),
      );
    return [
      ...(children.length > 0
        ? [createSpacer(0, { children, keepNext: true })]
        : []),
      ...createBlock(block, gap, container),
    ];
  });
}

/** Keeps blocks side by side, as two addresses are, in a table without borders. */
function createSideBySide(
  columns: readonly Block[][],
  top: number,
  container: Container,
): Table {
  const rects = columns.map(getBounds);
  const gapCenters = rects
    .slice(1)
    .map(({ x }, index) => (rects[index]!.x + rects[index]!.w + x) / 2);
  const cells = toIntervals([container.start, ...gapCenters, container.end]);
  return createLayoutTable(
    cells.map((cell, index) => {
      const [blocks, cellContainer] = [
        columns[index]!,
        { ...container, ...cell },
      ];
      const [color, ...otherColors] = new Set(
        blocks
          .filter(isTextBlock)
          .map((block) => getPanelColor(block, cellContainer)),
      );
      return {
        ...cell,
        children: createStack(
          blocks,
          { x: 0, y: top, w: 0, h: 0 },
          cellContainer,
        ),
        fillColor: otherColors.length === 0 ? color : undefined,
      };
    }),
  );
}

function createBand(
  band: readonly Block[],
  above: Rect | undefined,
  container: Container,
): (Paragraph | Table)[] {
  const [columns, bounds] = [splitColumns(band), getBounds(band)];
  const isLowBand =
    bounds.h <= MAX_BAND_HEIGHT_FRACTION * container.page.size.height &&
    band.every(({ kind }) => kind !== "table");
  const isSideBySide =
    columns.length > 1 &&
    container.page.columnCount === 1 &&
    (isLowBand || hasSidebar(band));
  return isSideBySide
    ? [
        createSpacer(measureGap(above, bounds, container.page)),
        createSideBySide(columns, bounds.y, container),
      ]
    : createStack(band, above, container);
}

/** A gap that two columns of text happen to share must not interleave them. */
function splitBandsInOrder(blocks: Block[]): Block[][] {
  const bands = splitBands(blocks);
  return bands.flat().every((block, index) => block === blocks[index])
    ? bands
    : [blocks];
}

export function createPageBody(
  page: PlannedPage,
  hasPageBreak: boolean,
  numbering: ListNumbering,
): (Paragraph | Table)[] {
  const { frame, textArea, backdrop, columnCount, fixedLayout } = page;
  if (fixedLayout) return createFixedBody(fixedLayout, textArea);
  const container = {
    page,
    numbering,
    start: frame.start,
    end: frame.start + getColumnWidth(textArea.w, columnCount),
  };
  const blocks = getBodyBlocks(page).filter(
    (block) => block !== backdrop && block.kind !== "aside",
  );
  const bands = splitBandsInOrder(blocks);
  const bandRects = bands.map(getBounds);
  const opening = createSpacer(0, {
    pageBreakBefore: hasPageBreak,
    children: backdrop && createBackdrop(backdrop),
  });
  return [
    ...(hasPageBreak || backdrop ? [opening] : []),
    ...bands.flatMap((band, index) =>
      createBand(band, bandRects[index - 1], container),
    ),
    ...page.blocks
      .filter(({ kind }) => kind === "aside")
      .flatMap((aside) => createBlock(aside, 0, container)),
  ];
}
