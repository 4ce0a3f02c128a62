import { getRectCenter } from "@sheaf/common/geometry/rects";
import {
  getRowDistance,
  getTypicalValue,
  isSameRow,
  type Line,
  type PageLines,
} from "./PageLines";

/** The fraction of a page's height, at its top and bottom, that can hold running text. */
const MARGIN_FRACTION = 0.14;
/** A repeated line that is this much larger than the body is a slide's title. */
const MAX_SIZE_RATIO = 1.35;
const MAX_BODY_FONT_SIZE = 12;
/** In font sizes. */
const MAX_POSITION_SHIFT = 1.5;
const MIN_BODY_DISTANCE = 1.8;

/** "7", "– vii –", "Page 7 of 12" */
const PAGE_NUMBER =
  /^[\p{P}\s]*((page|p[aá]g(ina)?|seite|p)\.?\s*)?(\d{1,4}|(?=[ivx])x{0,3}(ix|iv|v?i{0,3}))(\s*(\/|of|de|von|sur)\s*\d+)?[\p{P}\s]*$/iu;

export function isInMargin(
  { rect }: Pick<Line, "rect">,
  { bounds }: Pick<PageLines, "bounds">,
): boolean {
  const position = (getRectCenter(rect).y - bounds.y) / bounds.h;
  return position < MARGIN_FRACTION || position > 1 - MARGIN_FRACTION;
}

function isRepeated(line: Line, nearbyLines: readonly Line[]): boolean {
  const getPattern = ({ text }: Line): string => text.replace(/[\d\s]/g, "");
  return nearbyLines.some(
    (other) =>
      Math.abs(getRowDistance(line, other)) <= MAX_POSITION_SHIFT &&
      getPattern(other) === getPattern(line),
  );
}

/** Whether a clear gap separates `line` from `others`, which all lie on one side of it. */
function isSeparatedByGap(line: Line, others: readonly Line[]): boolean {
  const distances = others
    .filter((other) => !isSameRow(line, other))
    .map((other) => getRowDistance(line, other));
  return (
    distances.every((distance) => distance > MIN_BODY_DISTANCE) ||
    distances.every((distance) => distance < -MIN_BODY_DISTANCE)
  );
}

/**
 * Finds headers, footers and page numbers: margin lines that nearby pages
 * repeat, the page number with the section title beside it, and a scanner's stamp.
 */
export function findRunningText(
  page: PageLines,
  nearbyPages: readonly PageLines[],
): Line[] {
  const { lines } = page;
  const maxFontSize = Math.max(
    MAX_BODY_FONT_SIZE,
    MAX_SIZE_RATIO * getTypicalValue(lines, "fontSize"),
  );
  const nearbyLines = nearbyPages.flatMap((nearbyPage) => nearbyPage.lines);
  const pageNumbers = lines.filter(
    (line) =>
      line.fontSize <= maxFontSize &&
      PAGE_NUMBER.test(line.text) &&
      isSeparatedByGap(line, lines),
  );
  const candidates = lines.filter(
    (line) =>
      line.fontSize <= maxFontSize &&
      isInMargin(line, page) &&
      (page.isScanned ||
        isRepeated(line, nearbyLines) ||
        pageNumbers.some((number) => isSameRow(line, number))),
  );
  const body = lines.filter((line) => !candidates.includes(line));
  const isRunningText = (line: Line): boolean =>
    candidates.includes(line) && isSeparatedByGap(line, body);
  const isIsolatedPageNumber = (line: Line): boolean =>
    pageNumbers.includes(line) &&
    lines.every((other) => other === line || !isSameRow(line, other));
  return lines.filter(
    (line) => isRunningText(line) || isIsolatedPageNumber(line),
  );
}

/** A page that has only running text keeps it. */
export function omitRunningText(
  page: PageLines,
  nearbyPages: readonly PageLines[],
): Line[] {
  const runningLines = findRunningText(page, nearbyPages);
  const spokenLines = page.lines.filter((line) => !runningLines.includes(line));
  return spokenLines.length > 0 || page.isScanned ? spokenLines : page.lines;
}
