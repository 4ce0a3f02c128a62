import { groupConsecutive } from "@sheaf/common/collections/groupConsecutive";
import { getBounds } from "@sheaf/common/geometry/rects";
import { getMedian } from "@sheaf/common/math/getMedian";
import { isSameRow } from "../readingOrder/PageLines";
import type { PageLayout } from "./analyzePage";
import type { Alignment, PageFrame, ParagraphFormat } from "./DocumentModel";
import {
  getLength,
  getMidpoint,
  getSpread,
  getXInterval,
  type Interval,
} from "./intervals";
import { isProse, type Phrase } from "./phrases";

/** In points. */
const EDGE_TOLERANCE = 3;
const MIN_CENTERED_INDENT = 12;
/** A wider margin, as a fraction of the page's width, is only the result of short lines. */
const MAX_MARGIN_FRACTION = 0.18;
const MIN_COLUMN_LINE_COUNT = 5;

export function measureFrame(
  { size, tables }: PageLayout,
  bodyLines: readonly Phrase[],
): PageFrame {
  const extents = [
    ...bodyLines.map(({ rect }) => getXInterval(rect)),
    ...tables.flatMap((table) =>
      table.borders === "grid" ? table.columns : table.textExtents,
    ),
  ];
  const start = Math.min(...extents.map((extent) => extent.start));
  const end = Math.max(...extents.map((extent) => extent.end));
  const maxMargin = MAX_MARGIN_FRACTION * size.width;
  const pageCenter = size.width / 2;
  const prose = bodyLines.filter(isProse).map(({ rect }) => getXInterval(rect));
  const leftMargin = Math.max(0, Math.min(start, maxMargin));
  return {
    start: leftMargin,
    end: Math.min(size.width, Math.max(end, size.width - leftMargin)),
    pageCenter,
    hasColumns:
      prose.filter((line) => line.end < pageCenter).length >=
        MIN_COLUMN_LINE_COUNT &&
      prose.filter((line) => line.start > pageCenter).length >=
        MIN_COLUMN_LINE_COUNT,
  };
}

function isFlush(positions: readonly number[]): boolean {
  return getSpread(positions) <= EDGE_TOLERANCE;
}

function getLineAlignment(line: Interval, frame: PageFrame): Alignment {
  const indent = line.start - frame.start;
  const isCentered = [getMidpoint(frame), frame.pageCenter].some((center) =>
    isFlush([center, getMidpoint(line)]),
  );
  if (isCentered && indent >= MIN_CENTERED_INDENT) return "center";
  return !frame.hasColumns &&
    isFlush([line.end, frame.end]) &&
    indent > getLength(frame) / 4
    ? "right"
    : "left";
}

function getAlignment(lines: readonly Interval[], frame: PageFrame): Alignment {
  if (lines.length === 1) return getLineAlignment(lines[0]!, frame);
  const starts = lines.map(({ start }) => start);
  const ends = lines.map(({ end }) => end);
  if (
    lines.length > 2 &&
    isFlush(starts.slice(1, -1)) &&
    isFlush(ends.slice(0, -1)) &&
    isFlush(starts.slice(1))
  )
    return "justify";
  if (isFlush(starts)) return "left";
  if (isFlush(lines.map(getMidpoint))) return "center";
  return isFlush(ends) &&
    !isFlush([frame.start, ...starts.slice(1)]) &&
    !frame.hasColumns
    ? "right"
    : "left";
}

function getTabStops(
  row: readonly Phrase[],
  frame: Interval,
): ParagraphFormat["tabStops"] {
  return row.slice(1).map(({ rect }) => {
    const { start, end } = getXInterval(rect);
    return frame.end - end <= MIN_CENTERED_INDENT
      ? { position: getLength(frame), alignment: "right" }
      : { position: Math.max(0, start - frame.start), alignment: "left" };
  });
}

/** `lines` are the part of a paragraph that lies in its first column. */
export function measureFormat(
  lines: readonly Phrase[],
  frame: PageFrame,
): ParagraphFormat {
  const rows = groupConsecutive(lines, isSameRow);
  const rects = rows.map(getBounds);
  const lineAlignment = getAlignment(rects.map(getXInterval), frame);
  // A line that a tab stop carries to the right margin is not right-aligned.
  const alignment =
    lineAlignment === "right" && rows.length < lines.length
      ? "left"
      : lineAlignment;
  const [firstX = 0, secondX = firstX] = rects.map(({ x }) => x);
  const startsAtLeft = alignment === "left" || alignment === "justify";
  const columnStart = frame.hasColumns
    ? Math.min(firstX, secondX)
    : frame.start;
  const pitches = rects.slice(1).map(({ y }, index) => y - rects[index]!.y);
  return {
    alignment,
    indent:
      startsAtLeft && secondX - columnStart > EDGE_TOLERANCE
        ? secondX - columnStart
        : 0,
    firstLineIndent:
      startsAtLeft && !isFlush([firstX, secondX]) ? firstX - secondX : 0,
    linePitch: pitches.length > 0 ? getMedian(pitches) : null,
    tabStops: getTabStops(rows.find((row) => row.length > 1) ?? [], {
      ...frame,
      start: columnStart,
    }),
  };
}
