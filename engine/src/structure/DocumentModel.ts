import type { Rect, Size } from "@sheaf/common/geometry/types";
import type { Interval } from "./intervals";
import type { Fill, Span } from "./PageContent";

export type Alignment = "left" | "center" | "right" | "justify";

export interface ListMarker {
  /** As printed: "•", "3.", "(b)". */
  text: string;
  format: "bullet" | "decimal" | "lowerLetter" | "lowerRoman";
  /** The item's position in its list, from 1. */
  ordinal: number;
}

/** Distances are in points. */
export interface ParagraphFormat {
  alignment: Alignment;
  indent: number;
  firstLineIndent: number;
  /** Between baselines; null for a single line. */
  linePitch: number | null;
  /** One for each tab character, measured from the left margin. */
  tabStops: { position: number; alignment: "left" | "right" }[];
}

interface BlockBase {
  /** On the page where the block starts. */
  rect: Rect;
}

interface TextBlockBase extends BlockBase {
  spans: Span[];
  format: ParagraphFormat;
  /** The coloured panel that it is printed on. */
  panel?: Fill;
}

export interface PlainBlock extends TextBlockBase {
  /** An aside is text at an angle, such as a watermark or a note along the margin. */
  kind: "paragraph" | "code" | "aside" | "header" | "footer";
}

export interface Heading extends TextBlockBase {
  kind: "heading";
  /** From 1. */
  level: number;
}

export interface ListItem extends TextBlockBase {
  kind: "listItem";
  /** From 1. */
  level: number;
  marker: ListMarker;
}

export type TextBlock = PlainBlock | Heading | ListItem;

export interface Cell {
  /** With "\n" at each printed line break. */
  spans: Span[];
  columnSpan: number;
  rowSpan: number;
  alignment: Exclude<Alignment, "justify">;
  fillColor: string | null;
}

/** One entry per column: null where another cell's span covers it. */
export type TableRow = (Cell | null)[];

export interface Table extends BlockBase {
  kind: "table";
  columns: Interval[];
  /** The part of each column that its text occupies. */
  textExtents: Interval[];
  rows: TableRow[];
  minRowHeight: number;
  borders: "grid" | "horizontal" | "none";
}

export interface EncodedPicture {
  bytes: Uint8Array;
  extension: "jpg" | "png";
}

export interface Picture extends BlockBase {
  kind: "picture";
  /** The labels of a diagram, which are drawn in it. Empty for a photo. */
  text: string;
  /** The resolution of its sharpest image; null for vector art. */
  pixelsPerPoint: number | null;
  /** Equal for a logo or background that several pages repeat. */
  fingerprint: string;
  /** Present if the conversion asked for pictures. */
  encoded?: EncodedPicture;
}

export type PictureContent = Pick<Picture, "rect" | "text" | "encoded">;

export type Block = TextBlock | Table | Picture;

/** The horizontal extent between the margins of a page. */
export interface PageFrame extends Interval {
  pageCenter: number;
  /** Columns become one, so positions within the frame mean nothing. */
  hasColumns: boolean;
}

/** One line's words, in their printed position. */
export interface FixedText {
  rect: Rect;
  spans: Span[];
  /** The printed width, relative to that in the substitute font. */
  widthScale: number;
}

export interface FixedLayout {
  /** Everything but `texts`. */
  background: PictureContent;
  texts: FixedText[];
}

export interface ModelPage {
  pageIndex: number;
  size: Size;
  frame: PageFrame;
  /** The vertical extent of the body as printed; null for a blank page. */
  bodyExtent: Interval | null;
  /** Whether it opens with the rest of a table. */
  continuesTable: boolean;
  /** In reading order. A paragraph or table that runs on belongs to its first page. */
  blocks: Block[];
  /** Replaces `blocks` on a form or a poster, if the conversion asked for it. */
  fixedLayout?: FixedLayout;
}

export function isTextBlock(block: Block): block is TextBlock {
  return block.kind !== "table" && block.kind !== "picture";
}

export function isRunningText({ kind }: Block): boolean {
  return kind === "header" || kind === "footer";
}

export function getBodyBlocks({ blocks }: ModelPage): Block[] {
  return blocks.filter((block) => !isRunningText(block));
}
