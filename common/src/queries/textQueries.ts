import type { Rect } from "../geometry/types";
import type { PageText, StyledPageText } from "../text/PageText";
import { defineQuery } from "./QueryDefinition";

export interface SearchMatch {
  pageIndex: number;
  rects: Rect[];
  /** The match as the page spells it, and the words around it. */
  snippet: { before: string; text: string; after: string };
}

export interface SearchParams {
  searchTerm: string;
  startPageIndex: number;
  /** Exclusive. Defaults to the page count. */
  endPageIndex?: number;
}

/** The matches on as many pages as fit in one time slice. */
export interface SearchBatch {
  matches: SearchMatch[];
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

export const getStyledPageTextQuery = defineQuery<
  { pageIndex: number },
  StyledPageText
>("getStyledPageText");

export const searchTextQuery = defineQuery<SearchParams, SearchBatch>(
  "searchText",
);
