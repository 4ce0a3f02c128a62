import { groupConsecutive } from "@sheaf/common/collections/groupConsecutive";
import { getBounds } from "@sheaf/common/geometry/rects";
import { getRowDistance, isSameRow } from "../readingOrder/PageLines";
import type {
  Block,
  Heading,
  ListItem,
  ListMarker,
  PageFrame,
  ParagraphFormat,
  PlainBlock,
  TextBlock,
} from "./DocumentModel";
import { joinCodeLines, joinLines, type Vocabulary } from "./joinLines";
import { parseListMarker } from "./listMarkers";
import { measureFormat } from "./measureFormat";
import {
  isBold,
  isCode,
  MIN_HEADING_SIZE_RATIO,
  type Paragraph,
} from "./paragraphs";
import { createPhrase } from "./phrases";
import { getMainStyle, getText, isRightToLeft } from "./spans";

/** As a bullet, its dash would lose the sign. */
const NEGATIVE_AMOUNT_START = /^[-–] (\p{Sc} ?\d|\d+[.,]\d|\d+ ?[%\p{Sc}])/u;
const MIN_BOLD_HEADING_SIZE_RATIO = 0.9;
const MAX_HEADING_LENGTH = 160;
const MAX_HEADING_LINE_COUNT = 3;
const MAX_HEADING_LEVEL = 6;
const MAX_LIST_LEVEL = 6;
/** In points. */
const MIN_NESTING_INDENT = 8;
const MAX_NESTING_INDENT = 72;

export interface DocumentTraits {
  bodyFontSize: number;
  vocabulary: Vocabulary;
}

export function toPlainBlock(
  kind: PlainBlock["kind"],
  paragraph: Paragraph,
  frame: PageFrame,
  { vocabulary }: DocumentTraits,
): PlainBlock {
  const [firstColumn = paragraph] = groupConsecutive(
    paragraph,
    (previous, line) =>
      isSameRow(previous, line) ||
      (previous.pageIndex === line.pageIndex &&
        getRowDistance(previous, line) > 0),
  );
  return {
    kind,
    rect: getBounds(firstColumn),
    spans:
      kind === "code"
        ? joinCodeLines(paragraph)
        : joinLines(paragraph, vocabulary),
    format: measureFormat(
      kind === "code" ? [paragraph[0]] : firstColumn,
      frame,
    ),
  };
}

function isHeading(
  paragraph: Paragraph,
  text: string,
  bodyFontSize: number,
): boolean {
  const sizeRatio =
    Math.min(...paragraph.map(({ fontSize }) => fontSize)) / bodyFontSize;
  return (
    (sizeRatio >= MIN_HEADING_SIZE_RATIO ||
      (sizeRatio >= MIN_BOLD_HEADING_SIZE_RATIO && paragraph.every(isBold))) &&
    paragraph.length <= MAX_HEADING_LINE_COUNT &&
    text.length <= MAX_HEADING_LENGTH &&
    /\p{L}{2}/u.test(text) &&
    !/[.,;]$|\t/.test(text)
  );
}

/** Levels are provisional until `assignLevels` has seen the whole document. */
export function toTextBlock(
  paragraph: Paragraph,
  frame: PageFrame,
  traits: DocumentTraits,
  previousMarker?: ListMarker,
): TextBlock {
  if (paragraph.length > 1 && paragraph.every(isCode))
    return toPlainBlock("code", paragraph, frame, traits);
  const block = toPlainBlock("paragraph", paragraph, frame, traits);
  const [firstLine, ...otherLines] = paragraph;
  const [firstWord, ...otherWords] = firstLine.words;
  const marker =
    firstWord &&
    otherWords.length > 0 &&
    !NEGATIVE_AMOUNT_START.test(firstLine.text)
      ? parseListMarker(firstWord.text, previousMarker)
      : null;
  if (
    marker?.format !== "bullet" &&
    isHeading(paragraph, getText(block.spans), traits.bodyFontSize)
  )
    return { ...block, kind: "heading", level: 1 };
  if (!marker) return block;
  const content = createPhrase(otherWords, firstLine);
  const spans = joinLines([content, ...otherLines], traits.vocabulary);
  const format: ParagraphFormat = {
    ...block.format,
    alignment: block.format.alignment === "justify" ? "justify" : "left",
    indent: content.rect.x - frame.start,
    firstLineIndent: firstLine.rect.x - content.rect.x,
  };
  return { ...block, kind: "listItem", level: 1, marker, spans, format };
}

/** A larger heading is on a higher level. */
function assignHeadingLevels(headings: readonly Heading[]): void {
  const getSize = ({ spans }: Heading): number =>
    Math.round(getMainStyle(spans).fontSize);
  const sizes = [...new Set(headings.map(getSize))].sort(
    (first, second) => second - first,
  );
  for (const heading of headings)
    heading.level = Math.min(
      sizes.indexOf(getSize(heading)) + 1,
      MAX_HEADING_LEVEL,
    );
}

/** An item is nested in the nearest one before it that is indented less. */
function assignListLevels(items: readonly ListItem[]): void {
  let indents: number[] = [];
  for (const item of items) {
    const { x, w } = item.rect;
    const indent = isRightToLeft(getText(item.spans)) ? -(x + w) : x;
    const isInNextColumn =
      indent - (indents.at(-1) ?? indent) > MAX_NESTING_INDENT;
    indents = [
      ...indents.filter(
        (outer) => !isInNextColumn && indent - outer >= MIN_NESTING_INDENT,
      ),
      indent,
    ];
    item.level = Math.min(indents.length, MAX_LIST_LEVEL);
  }
}

export function assignLevels(blocks: readonly Block[]): void {
  assignHeadingLevels(blocks.filter((block) => block.kind === "heading"));
  for (const run of groupConsecutive(
    blocks,
    (previous, block) => previous.kind === block.kind,
  ))
    assignListLevels(run.filter((block) => block.kind === "listItem"));
}
