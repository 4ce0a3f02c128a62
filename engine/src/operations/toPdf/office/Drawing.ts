import type { Matrix } from "@sheaf/common/geometry/matrix";
import type { Rect, Size } from "@sheaf/common/geometry/types";
import type { TextStyle } from "@sheaf/common/text/textStyle";

export interface Clip {
  /** PDF operators that set the clip. */
  operators: string;
  bounds: Rect;
  isRectangular: boolean;
}

/** Coordinates are canvas pixels, with y down. */
interface ItemBase {
  bounds: Rect;
  clip: Clip | null;
  opacity: number;
}

interface PathItem extends ItemBase {
  kind: "path";
  /** PDF operators that set the colour and paint the path. */
  operators: string;
  isWhite: boolean;
}

export interface TextItem extends ItemBase {
  kind: "text";
  text: string;
  style: TextStyle;
  cssFont: string;
  /** Red, green and blue, from 0 to 1. Null for invisible text over a picture of it. */
  color: number[] | null;
  direction: "ltr" | "rtl";
  letterSpacing: number;
  /** The advance that the layout reserved, before `matrix`. */
  width: number;
  /** Its origin is the left end of the baseline. */
  matrix: Matrix;
}

export interface ImageItem extends ItemBase {
  kind: "image";
  /** The same for each use of one picture, such as a logo in a header. */
  imageId: number;
  /** Maps the unit square, with y down. */
  matrix: Matrix;
}

/** One painting call on a canvas. */
export type DrawingItem = PathItem | TextItem | ImageItem;

/** Items from bottom to top, of which `matrix` maps `crop` to page points with y down. */
export interface DrawingLayer {
  items: DrawingItem[];
  crop: Rect;
  matrix: Matrix;
}

/** `rect` is in page points. */
export interface PageLink {
  rect: Rect;
  target: { url: string } | { pageIndex: number };
}

export interface DrawnPage extends Size {
  layers: DrawingLayer[];
  links: PageLink[];
  /** For progress: how many more pages are known to follow. */
  remainingPageCount: number;
}
