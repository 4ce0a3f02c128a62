import type { Point, Rect } from "../geometry/types";

/** UTF-16 offsets into `PageText.text`. `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

export interface TextBox extends TextRange {
  text: string;
  rect: Rect;
}

/** Text on one baseline. A wide gap, as between table cells, also ends a line. */
export interface TextLine extends TextBox {
  /** The baseline's direction on the displayed page, in whole degrees clockwise from 0 to 359. */
  angle: number;
  /** The median size of its characters, in displayed points. */
  fontSize: number;
}

export interface PageText {
  /** The lines in content order, joined by "\n". */
  text: string;
  /** One per UTF-16 unit of `text`, as tall as its font; null for white space. */
  characterRects: (Rect | null)[];
  lines: TextLine[];
}

export interface TextStyle {
  /** The PostScript name without a subset prefix. */
  fontName: string;
  isBold: boolean;
  isItalic: boolean;
  isSerif: boolean;
  isMonospace: boolean;
  /** `#rrggbb` */
  color: string;
  /** True for an OCR layer. */
  isInvisible: boolean;
}

/** A part of one line with a single style. */
export interface TextRun extends TextBox, TextStyle {
  /** In displayed points. */
  fontSize: number;
  /** Where the baseline of its first character starts. */
  origin: Point;
}

export interface StyledPageText extends PageText {
  runs: TextRun[];
}
