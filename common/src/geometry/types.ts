export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/**
 * On a page, in points from the top-left corner of the page as displayed:
 * after its crop box, rotation and UserUnit.
 */
export interface Rect {
  x: number;
  y: number;
  w: number;
  h: number;
}
