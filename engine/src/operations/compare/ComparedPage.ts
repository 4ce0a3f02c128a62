import type { PageArea } from "@sheaf/common/compare/Comparison";
import { toOriginRect } from "@sheaf/common/geometry/createRect";
import type { Rect } from "@sheaf/common/geometry/types";
import { UNSPACED_SCRIPTS } from "@sheaf/common/text/characterClasses";
import type { PageText, TextLine } from "@sheaf/common/text/PageText";
import { getWords } from "@sheaf/common/text/textBoxes";
import type { PdfDocument } from "../../pdf/PdfDocument";
import { readPageText } from "../../pdf/text/readPageText";

/** Scripts that are written without spaces are compared character by character. */
const WORD = new RegExp(
  `[${UNSPACED_SCRIPTS}]|[^\\s${UNSPACED_SCRIPTS}]+`,
  "gu",
);

export interface Word {
  text: string;
  /** The white space that precedes it in running text. */
  separator: "" | " ";
  /** Two for a word that is hyphenated across lines. */
  areas: [PageArea, ...PageArea[]];
}

export interface Line {
  text: string;
  rect: Rect;
  fontSize: number;
  words: Word[];
}

/** `rect` is the whole page. */
export interface ParsedPage extends PageArea {
  lines: Line[];
}

export interface ComparedPage extends ParsedPage {
  /** The text that can flow to another page. */
  bodyWords: Word[];
  /** The index in `bodyWords` at which the footnotes start, or its length. */
  footnoteOffset: number;
  /** The running header and footer. */
  marginWords: Word[];
}

function readLine(pageText: PageText, line: TextLine, pageIndex: number): Line {
  const words = [...line.text.matchAll(WORD)].flatMap(({ index, 0: text }) => {
    const start = line.start + index;
    return getWords(pageText, { start, end: start + text.length }).map(
      ({ rect }): Word => ({
        text: text.normalize("NFKC"),
        separator: line.text[index - 1]?.trim() ? "" : " ",
        areas: [{ pageIndex, rect }],
      }),
    );
  });
  return { text: line.text, rect: line.rect, fontSize: line.fontSize, words };
}

export function parsePage(
  document: PdfDocument,
  pageIndex: number,
): ParsedPage {
  const pageText = readPageText(document, pageIndex);
  return {
    pageIndex,
    rect: toOriginRect(document.getPageSize(pageIndex)),
    lines: pageText.lines.map((line) => readLine(pageText, line, pageIndex)),
  };
}

export function joinWords(words: readonly Word[]): string {
  return words
    .map(({ separator, text }) => separator + text)
    .join("")
    .trim();
}
