import { groupConsecutive } from "@sheaf/common/collections/groupConsecutive";
import {
  getUnionRect,
  inflateRect,
  intersectRects,
} from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import { MAX_CANVAS_PIXELS } from "@sheaf/common/limits";
import { getMedian } from "@sheaf/common/math/getMedian";
import { BYTES_PER_PIXEL } from "../../messaging/Raster";
import { getChild, getChildren } from "../../pdf/content/objectGraph";
import { findResources } from "../../pdf/objects/readObjects";
import { rasterizePage } from "../../pdf/rasterizePage";
import { listPixelRows } from "../../pdf/removal/listPixelRows";
import { readStyledPageText } from "../../pdf/text/readPageText";
import type { Mark } from "./findMarks";
import type { RedactionSource } from "./RedactionSource";

const PIXELS_PER_POINT = 3;
const STEP = 1 / PIXELS_PER_POINT;
const MIN_INK_CONTRAST = 56;
const GREEN_CHANNEL = 1;
/** In line heights: the blank distance that ends a word or a line, and the largest extension. */
const ALONG_LINE = { minGap: 0.14, maxDistance: 0.6 };
const ACROSS_LINE = { minGap: 0.02, maxDistance: 0.35 };

type LevelReader = (area: Rect) => number[];

function extendRect(rect: Rect, readLevels: LevelReader): Rect {
  const { x, y, w, h } = rect;
  const isVertical = h > w;
  const lineHeight = isVertical ? w : h;
  const paperLevel = getMedian(readLevels(rect));
  const isInk = (level: number): boolean =>
    Math.abs(level - paperLevel) > MIN_INK_CONTRAST;

  function measureInk(
    { minGap, maxDistance }: typeof ALONG_LINE,
    getStrip: (offset: number) => Rect,
  ): number {
    // The gap can begin inside the rectangle.
    let distance = -minGap * lineHeight;
    for (
      let offset = distance;
      offset < maxDistance * lineHeight;
      offset += STEP
    ) {
      if (readLevels(getStrip(offset)).some(isInk)) distance = offset + STEP;
      else if (offset + STEP - distance >= minGap * lineHeight) break;
    }
    return Math.max(0, distance);
  }

  const [horizontal, vertical] = isVertical
    ? [ACROSS_LINE, ALONG_LINE]
    : [ALONG_LINE, ACROSS_LINE];
  const column = { y, w: STEP, h };
  const row = { x, w, h: STEP };
  const left = measureInk(horizontal, (offset) => ({
    ...column,
    x: x - offset - STEP,
  }));
  const right = measureInk(horizontal, (offset) => ({
    ...column,
    x: x + w + offset,
  }));
  const top = measureInk(vertical, (offset) => ({
    ...row,
    y: y - offset - STEP,
  }));
  const bottom = measureInk(vertical, (offset) => ({
    ...row,
    y: y + h + offset,
  }));
  return { x: x - left, y: y - top, w: left + w + right, h: top + h + bottom };
}

function extendPageMarks(
  { pdf, document }: RedactionSource,
  pageIndex: number,
  marks: Mark[],
): Mark[] {
  const resources = findResources(pdf, pdf.getPage(pageIndex)!.dict);
  if (getChildren(pdf, getChild(pdf, resources, "XObject")).length === 0)
    return marks;
  document.trimMemory();
  const ocrRuns = readStyledPageText(document, pageIndex).runs.filter(
    ({ isInvisible }) => isInvisible,
  );
  const ocrRects = marks
    .flatMap(({ rects }) => rects)
    .filter((rect) => ocrRuns.some((run) => intersectRects(run.rect, rect)));
  if (ocrRects.length === 0) return marks;

  const region = getUnionRect(
    ocrRects.map((rect) => inflateRect(rect, Math.min(rect.w, rect.h))),
  );
  const raster = rasterizePage(document, pageIndex, {
    region,
    pixelsPerPoint: PIXELS_PER_POINT,
    maxPixelCount: MAX_CANVAS_PIXELS,
  });
  const readLevels: LevelReader = (area) =>
    listPixelRows(raster, region, area).flatMap((row) => [
      ...row.filter((_, offset) => offset % BYTES_PER_PIXEL === GREEN_CHANNEL),
    ]);
  return marks.map((mark) => ({
    ...mark,
    rects: mark.rects.map((rect) =>
      ocrRects.includes(rect) ? extendRect(rect, readLevels) : rect,
    ),
  }));
}

/** A scanner's OCR layer can lie beside its picture. This extends the matches in one over the ink that crosses their edges. */
export function extendOverInk(
  source: RedactionSource,
  marks: readonly Mark[],
): Mark[] {
  return groupConsecutive(
    marks,
    (previous, { pageIndex }) => previous.pageIndex === pageIndex,
  ).flatMap((group) => extendPageMarks(source, group[0].pageIndex, group));
}
