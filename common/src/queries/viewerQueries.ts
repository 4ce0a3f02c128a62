import type { Rect } from "../geometry/types";
import { defineQuery } from "./QueryDefinition";

export interface Destination {
  pageIndex: number;
  /** In displayed points from the top of the page. */
  y: number;
}

export interface Bookmark {
  title: string;
  /** 0 at the top level. */
  depth: number;
  destination: Destination | null;
}

export type PageLink = { rect: Rect } & (
  { destination: Destination } | { url: string }
);

/** The part of a sentence that lies on one page. */
export interface SentencePart {
  pageIndex: number;
  /** Its offset in the sentence's text. */
  start: number;
  rects: Rect[];
}

export interface Sentence {
  text: string;
  parts: SentencePart[];
}

export interface SpeechPage {
  /** The sentences that start on the page, in reading order. */
  sentences: Sentence[];
  /** An ISO 639-1 code, or null if there is too little text to tell. */
  language: string | null;
  isScanned: boolean;
}

/** Returns the outline in document order. */
export const getBookmarksQuery = defineQuery<null, Bookmark[]>("getBookmarks");

export const getPageLinksQuery = defineQuery<{ pageIndex: number }, PageLink[]>(
  "getPageLinks",
);

export const getSpeechPageQuery = defineQuery<
  { pageIndex: number },
  SpeechPage
>("getSpeechPage");
