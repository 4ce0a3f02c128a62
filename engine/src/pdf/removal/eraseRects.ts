import { intersectRects } from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import {
  getRootPointer,
  listLeafObjects,
  TEXT_OBJECT,
  type OpenPage,
  type PageObject,
} from "../pageObjects";
import { INVISIBLE_RENDER_MODE } from "../text/TextPage";
import { getLineCoverage } from "./coverage";
import { cutThinStroke } from "./cutThinStroke";
import { redactRects } from "./redactRects";
import { tileSlantedImages } from "./tileSlantedImages";

/** A line covered less than this stays readable, so it is a neighbor and not a target. */
const MIN_LINE_COVERAGE = 0.3;

interface ErasePlan {
  rect: Rect;
  targets: PageObject[];
  neighbors: PageObject[];
}

function planErase(
  page: OpenPage,
  leaves: PageObject[],
  rect: Rect,
): ErasePlan {
  const plan: ErasePlan = { rect, targets: [], neighbors: [] };
  for (const leaf of leaves) {
    if (!intersectRects(leaf.bounds, rect)) continue;
    const isNeighbor =
      leaf.type === TEXT_OBJECT &&
      page.runtime.fn.FPDFTextObj_GetTextRenderMode(leaf.pointer) !==
        INVISIBLE_RENDER_MODE &&
      getLineCoverage(page, leaf, rect) < MIN_LINE_COVERAGE;
    (isNeighbor ? plan.neighbors : plan.targets).push(leaf);
  }
  return plan;
}

/** Returns the largest part of `rect` beside `obstacle`, if that keeps most of it. */
function trimRect(rect: Rect, { bounds: obstacle }: PageObject): Rect {
  if (!intersectRects(rect, obstacle)) return rect;
  const right = obstacle.x + obstacle.w;
  const top = obstacle.y + obstacle.h;
  const parts = [
    { ...rect, h: obstacle.y - rect.y },
    { ...rect, y: top, h: rect.y + rect.h - top },
    { ...rect, w: obstacle.x - rect.x },
    { ...rect, x: right, w: rect.x + rect.w - right },
  ];
  const isHorizontal = obstacle.w >= obstacle.h;
  return (
    (isHorizontal ? parts.slice(0, 2) : parts.slice(2)).find(
      ({ w, h }) => w * h > (rect.w * rect.h) / 2,
    ) ?? rect
  );
}

/** Redacts every top-level object but those that draw `excludedLeaves`. */
function redactExcept(
  page: OpenPage,
  rects: readonly Rect[],
  excludedLeaves: PageObject[],
): boolean {
  const setIsActive = (isActive: boolean): void =>
    excludedLeaves.forEach((leaf) =>
      page.runtime.fn.FPDFPageObj_SetIsActive(getRootPointer(leaf), isActive),
    );
  setIsActive(false);
  const isRedacted = redactRects(page, rects);
  setIsActive(true);
  return isRedacted;
}

/**
 * Removes everything under `rects`. PDFium deletes a glyph that a rectangle
 * merely touches, so the descenders of the line above and a watermark's
 * letters are excluded. Returns false if PDFium fails.
 */
export function eraseRects(page: OpenPage, rects: readonly Rect[]): boolean {
  const leaves = listLeafObjects(page);
  const plans = rects.map((rect) => planErase(page, leaves, rect));
  const neighbors = plans.flatMap((plan) => plan.neighbors);
  const targets = [...new Set(plans.flatMap((plan) => plan.targets))];
  for (const target of targets) cutThinStroke(page, target, rects);
  const targetRoots = new Set(targets.map(getRootPointer));
  const independentNeighbors = neighbors.filter(
    (leaf) => !targetRoots.has(getRootPointer(leaf)),
  );
  const slanted = tileSlantedImages(page, plans);
  const slantedRoots = slanted.images.map(getRootPointer);
  const isIndependent = (leaf: PageObject): boolean =>
    !slantedRoots.includes(getRootPointer(leaf));
  const trimmedRects =
    independentNeighbors.length < neighbors.length
      ? plans.map((plan) => plan.neighbors.reduce(trimRect, plan.rect))
      : [];
  return (
    redactExcept(page, slanted.tiles, neighbors.filter(isIndependent)) &&
    redactExcept(page, rects, [...neighbors, ...slanted.images]) &&
    redactExcept(page, trimmedRects, [
      ...independentNeighbors,
      ...slanted.images,
    ])
  );
}
