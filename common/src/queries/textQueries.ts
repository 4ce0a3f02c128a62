import type { Rect } from "../geometry/types";
import type { PageText, TextRange } from "../text/PageText";
import { defineQuery } from "./QueryDefinition";

export interface TextMatch {
  pageIndex: number;
  range: TextRange;
  /** The match as the page spells it, and the words around it. */
  snippet: { before: string; text: string; after: string };
}

export interface SearchMatch extends TextMatch {
  rects: Rect[];
  /** Whether each of its lines is diagonal. Absent for a match that OCR found. */
  isDiagonal?: boolean;
}

export interface SearchParams {
  searchTerm: string;
  startPageIndex: number;
  /** Exclusive. Defaults to the page count. */
  endPageIndex?: number;
}

/** The matches on as many pages as fit in one time slice. */
export interface SearchBatch<Match = SearchMatch> {
  matches: Match[];
  /** Pages of this batch that need OCR to be searched. */
  scannedPageIndexes: number[];
  /** Whether any page of this batch has text. */
  hasText: boolean;
  /** Where to continue; equal to `endPageIndex` after the last page. */
  nextPageIndex: number;
}

export const getPageTextQuery = defineQuery<{ pageIndex: number }, PageText>(
  "getPageText",
);

export const searchTextQuery = defineQuery<
  SearchParams,
  SearchBatch<TextMatch>
>("searchText");

/** Speeds up a search from `startPageIndex` by reading other pages in parallel, for as long as it runs. */
export const indexTextQuery = defineQuery<{ startPageIndex: number }, void>(
  "indexText",
);

/** Returns the rectangles of each range of a page's text. */
export const getRangeRectsQuery = defineQuery<
  { pageIndex: number; ranges: TextRange[] },
  Rect[][]
>("getRangeRects");
