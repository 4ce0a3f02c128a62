import {
  HeadingLevel,
  Paragraph,
  type IParagraphOptions,
  type Table as WordTable,
} from "docx";
import type {
  Block,
  Picture,
  TextBlock,
} from "../../../structure/DocumentModel";
import { getLength, type Interval } from "../../../structure/intervals";
import { ensureLegibleColors } from "../../../structure/spans";
import { toTwips } from "../units";
import { createPicture } from "./createPicture";
import { createRuns } from "./createRuns";
import { createSpacer } from "./createSpacer";
import { createTable, getShading } from "./createTable";
import type { ListNumbering } from "./ListNumbering";
import { getParagraphProperties } from "./paragraphProperties";
import type { PlannedPage } from "./planSections";

/** In points. */
const PICTURE_LINE_SLACK = 8;
/** An indented line keeps this much room, so that a wider substitute font does not wrap it. */
const LINE_WIDTH_RATIO = 1.15;
const HEADING_STYLES = [
  HeadingLevel.HEADING_1,
  HeadingLevel.HEADING_2,
  HeadingLevel.HEADING_3,
  HeadingLevel.HEADING_4,
  HeadingLevel.HEADING_5,
  HeadingLevel.HEADING_6,
];

/** Where blocks are written: between a page's margins, or in one cell of a band. */
export interface Container extends Interval {
  page: PlannedPage;
  numbering: ListNumbering;
}

function describePicture(
  picture: Picture,
  gap: number,
  container: Container,
): IParagraphOptions {
  const { x, w, h } = picture.rect;
  const maxHeight = Math.max(
    1,
    container.page.textArea.h - gap - PICTURE_LINE_SLACK,
  );
  const scale = Math.min(1, getLength(container) / w, maxHeight / h);
  const indent = Math.max(
    0,
    Math.min(x, container.end - scale * w) - container.start,
  );
  return {
    children: createPicture(picture, scale),
    indent: { left: toTwips(indent) },
    spacing: { before: toTwips(gap) },
  };
}

/** A block's format is measured from the page's margins. */
function fitFormat(
  { format, rect, kind }: TextBlock,
  container: Container,
): TextBlock["format"] {
  const { frame, textArea } = container.page;
  const offset = container.start - frame.start;
  const losesCenter =
    format.alignment === "center" &&
    format.linePitch === null &&
    getLength(container) < textArea.w - 1;
  const indent = losesCenter
    ? rect.x - container.start
    : format.indent - offset;
  const maxIndent =
    format.linePitch === null && kind !== "listItem"
      ? getLength(container) - LINE_WIDTH_RATIO * rect.w
      : Infinity;
  return {
    ...format,
    alignment: losesCenter ? "left" : format.alignment,
    indent: Math.max(0, -format.firstLineIndent, Math.min(indent, maxIndent)),
    tabStops: format.tabStops.map((stop) => ({
      ...stop,
      position: Math.max(0, stop.position - offset),
    })),
  };
}

/** Shading spans a paragraph's full width, so it cannot stand for a badge or a button. */
export function getPanelColor(
  { panel }: TextBlock,
  container: Container,
): string | undefined {
  return panel &&
    !container.page.backdrop &&
    panel.rect.w >= getLength(container) / 2
    ? panel.color
    : undefined;
}

function describeText(
  block: TextBlock,
  gap: number,
  container: Container,
): IParagraphOptions {
  const panelColor = getPanelColor(block, container);
  const options = {
    ...getParagraphProperties(
      { ...block, format: fitFormat(block, container) },
      gap,
    ),
    shading: getShading(panelColor),
    children: createRuns(
      container.page.backdrop
        ? block.spans
        : ensureLegibleColors(block.spans, panelColor),
    ),
  };
  if (block.kind === "heading")
    return {
      ...options,
      heading: HEADING_STYLES[block.level - 1],
      outlineLevel: block.level - 1,
      keepNext: true,
    };
  if (block.kind !== "listItem") return options;
  return {
    ...options,
    indent: container.page.frame.hasColumns ? undefined : options.indent,
    numbering: container.numbering.addItem(block),
  };
}

/** `gap` is the blank space over the block, in points. */
export function createBlock(
  block: Block,
  gap: number,
  container: Container,
): (Paragraph | WordTable)[] {
  if (block.kind === "table")
    return [
      createSpacer(gap),
      createTable(block, block.rect.x - container.start, getLength(container)),
    ];
  return [
    new Paragraph(
      block.kind === "picture"
        ? describePicture(block, gap, container)
        : describeText(block, gap, container),
    ),
  ];
}
