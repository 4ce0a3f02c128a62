import type { Rect, Size } from "@sheaf/common/geometry/types";

export interface SpanStyle {
  fontFamily: string;
  fontSize: number;
  /** `#rrggbb` */
  color: string;
  isBold: boolean;
  isItalic: boolean;
  isUnderlined: boolean;
  isMonospace: boolean;
  script: "superscript" | "subscript" | null;
  /** An http, https, mailto or tel address. */
  url: string | null;
}

export interface Span {
  text: string;
  style: SpanStyle;
}

/** Adjacent characters of one style, without white space. */
export interface Word extends Span {
  rect: Rect;
  followsSpace: boolean;
}

export interface WordLine {
  words: Word[];
  /** The baseline's direction, in degrees clockwise. */
  angle: number;
  /** Whether the words were read from a picture, here or by a scanner. */
  isRecognized: boolean;
}

export interface Fill {
  rect: Rect;
  color: string;
}

export interface PlacedImage {
  rect: Rect;
  pixelsPerPoint: number;
  /** Of its encoded data. */
  hash: string;
}

export interface PageGraphics {
  /** Horizontal and vertical lines. */
  rulings: Rect[];
  fills: Fill[];
  /** The bounds of shapes with curved or slanted edges. */
  curves: Rect[];
  images: PlacedImage[];
}

/** What a page draws, in displayed points and in content order. */
export interface PageContent extends PageGraphics {
  pageIndex: number;
  size: Size;
  /** In degrees clockwise. */
  rotation: number;
  fieldCount: number;
  lines: WordLine[];
}
