import { groupConsecutive } from "@sheaf/common/collections/groupConsecutive";
import { containsCenter } from "@sheaf/common/geometry/rects";
import type { Size } from "@sheaf/common/geometry/types";
import { isSameRow } from "../readingOrder/PageLines";
import type { FixedLayout, Picture, Table } from "./DocumentModel";
import { findOverlays } from "./findOverlays";
import { findPictures } from "./findPictures";
import { coversMostOfPage, getHorizontalGap } from "./intervals";
import { joinStretchedLines } from "./joinStretchedLines";
import { markUnderlines } from "./markUnderlines";
import type { Fill, PageContent } from "./PageContent";
import {
  isMarkerOf,
  isProse,
  mergePhrases,
  splitPhrases,
  type Phrase,
} from "./phrases";
import { straightenPage, unifyRecognizedStyles } from "./recognizedLines";
import { findTables } from "./tables/findTables";

/** The widest space of a justified line, in font sizes. */
const MAX_STRETCHED_SPACE = 2.5;

export interface PageLayout {
  pageIndex: number;
  size: Size;
  /** The text outside tables and drawings, in content order. */
  phrases: Phrase[];
  /** Level stamps and watermarks. */
  overlays: Phrase[];
  tables: Table[];
  pictures: Picture[];
  /** The font size of every word on the page. */
  wordSizes: number[];
  /** The fills under `phrases`, from the top. */
  panels: Fill[];
  fixedLayout?: FixedLayout;
}

function continuesLine(left: Phrase, right: Phrase): boolean {
  if (left.angle !== 0 || right.angle !== 0 || !isSameRow(left, right))
    return false;
  const gap = getHorizontalGap(left.rect, right.rect) / right.fontSize;
  const isGutter =
    isProse(left) && isProse(right) && gap > MAX_STRETCHED_SPACE / 2;
  return isMarkerOf(left, right) || (gap <= MAX_STRETCHED_SPACE && !isGutter);
}

/** Divides one page into tables, pictures and other text. */
export function analyzePage(content: PageContent): PageLayout {
  const straightened = straightenPage(content);
  const page = {
    ...straightened,
    lines: unifyRecognizedStyles(straightened.lines),
  };
  const pagePhrases = joinStretchedLines(splitPhrases(page));
  const firstPass = findTables(pagePhrases, page);
  // OCR only estimates sizes and boxes.
  const overlays = page.lines.some(({ isRecognized }) => isRecognized)
    ? []
    : findOverlays(pagePhrases, firstPass.tables);
  const { tables, phrases: untabulated } =
    overlays.length === 0
      ? firstPass
      : findTables(
          pagePhrases.filter((phrase) => !overlays.includes(phrase)),
          page,
        );
  const { pictures, phrases } = findPictures(content, untabulated, tables);
  const lines = groupConsecutive(phrases, continuesLine).map(mergePhrases);
  for (const line of lines) markUnderlines(line, page.rulings);
  return {
    pageIndex: page.pageIndex,
    size: page.size,
    phrases: lines,
    overlays,
    tables,
    pictures,
    panels: page.fills
      .filter(
        ({ rect }) =>
          !coversMostOfPage(rect, page.size) &&
          lines.some((line) => containsCenter(rect, line.rect)),
      )
      .reverse(),
    wordSizes: page.lines.flatMap(({ words }) =>
      words.map(({ style }) => style.fontSize),
    ),
  };
}
