import type { Rect } from "@sheaf/common/geometry/types";

/**
 * - `all`: the glyphs, pixels, paths, annotations and fields under the rectangle.
 * - `text`: the glyphs of the lines in the rectangle; the background stays.
 * - `diagonalText`: like `text`, for diagonal lines only.
 * - `outside`: the glyphs, objects and annotations wholly outside the rectangle.
 */
type RemovalScope = "all" | "text" | "diagonalText" | "outside";

export interface ContentRemoval {
  pageIndex: number;
  /** In displayed points. */
  rect: Rect;
  scope: RemovalScope;
}

/** One page's rectangles by scope, in PDF space. */
export interface PageRemoval extends Record<RemovalScope, Rect[]> {
  pageIndex: number;
}

export function createPageRemoval(
  pageIndex: number,
  rectsByScope: Partial<Record<RemovalScope, Rect[]>> = {},
): PageRemoval {
  return {
    pageIndex,
    all: [],
    text: [],
    diagonalText: [],
    outside: [],
    ...rectsByScope,
  };
}
