import type { Point, Rect, Size } from "../geometry/types";
import type { CombOptions, TextStyle } from "../text/textStyle";
import type { PreviewImage, RenderPageParams } from "./documentQueries";
import { defineQuery } from "./QueryDefinition";

export interface LayoutTextParams extends TextStyle, CombOptions {
  text: string;
  /** Lines wrap and align within this width. Without it, only line feeds break. */
  boxWidth?: number;
}

/** `width` is that of the longest line: a box of that width wraps the same way. */
export interface TextPreview extends Size {
  /** The glyph outlines as SVG path data to fill, in points from the box's top-left corner. */
  path: string;
  /** The characters that no bundled font has. Saving them fails. */
  missingCharacters: string[];
}

export interface TapParams {
  pageIndex: number;
  point: Point;
}

/** A printed rule, a run of underscores or the bottom of an empty box. `y` is its top edge. */
export interface RuledLine extends Point {
  width: number;
}

/** A line of the page's own text, as the `rect` and payload of a text EditOp that replaces it. */
export interface ReplaceableText extends Required<TextStyle> {
  text: string;
  color: string;
  rect: Rect;
  replacedRect: Rect;
}

/** A row of printed boxes that take one character each. */
export interface Comb {
  rect: Rect;
  cellWidth: number;
  printedCellIndexes: number[];
}

/** A place that a flat form leaves for an answer. */
export type Blank =
  | ({ kind: "comb" } & Comb)
  | { kind: "ruledLine"; line: RuledLine; rect: Rect };

export type TextTarget =
  | Blank
  | { kind: "checkBox"; rect: Rect }
  | { kind: "existingText"; line: ReplaceableText };

/** A highlight, underline, strike-through or pen stroke of the input file. */
export interface MarkupAnnotation {
  annotationIndex: number;
  kind: "highlight" | "ink";
  rect: Rect;
  /** The marked text areas of a highlight. */
  lineRects: Rect[];
  /** The polylines of an ink annotation. */
  strokes: Point[][];
}

export interface RenderEditedPageParams extends RenderPageParams {
  deletedAnnotationIndexes: number[];
  replacedRects: Rect[];
}

/** Ignores the content of its file. */
export const layoutTextQuery = defineQuery<LayoutTextParams, TextPreview>(
  "layoutText",
);

/** Returns what a tap of the Text tool hits, or null for blank paper. */
export const findTextTargetQuery = defineQuery<TapParams, TextTarget | null>(
  "findTextTarget",
);

/** Returns the combs, empty boxes and ruled lines of a page, in reading order. */
export const listBlanksQuery = defineQuery<{ pageIndex: number }, Blank[]>(
  "listBlanks",
);

/** Returns the printed check box on or near a tap. */
export const findCheckBoxQuery = defineQuery<TapParams, Rect | null>(
  "findCheckBox",
);

/** Returns the `#rrggbb` colour of the paper around `rect`. */
export const getPaperColorQuery = defineQuery<
  { pageIndex: number; rect: Rect },
  string
>("getPaperColor");

export const listMarkupAnnotationsQuery = defineQuery<
  { pageIndex: number },
  MarkupAnnotation[]
>("listMarkupAnnotations");

/** Renders a page without its deleted annotations and its replaced text. */
export const renderEditedPageQuery = defineQuery<
  RenderEditedPageParams,
  PreviewImage
>("renderEditedPage");
