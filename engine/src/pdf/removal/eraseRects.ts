import { intersectRects } from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import { INVISIBLE_RENDER_MODE } from "../text/TextPage";
import {
  getRootPointer,
  listLeafObjects,
  TEXT_OBJECT,
  type OpenPage,
  type PageObject,
} from "../pageObjects";
import { tileSlantedImages } from "./tileSlantedImages";
import { redactRects } from "./redactRects";
import { getLineCoverage } from "./coverage";
import { cutThinStroke } from "./cutThinStroke";

/** A line covered less than this stays readable, so it is a neighbour and not a target. */
const MIN_LINE_COVERAGE = 0.3;

interface ErasePlan {
  rect: Rect;
  targets: PageObject[];
  neighbours: PageObject[];
}

function planErase(
  page: OpenPage,
  leaves: PageObject[],
  rect: Rect,
): ErasePlan {
  const plan: ErasePlan = { rect, targets: [], neighbours: [] };
  for (const leaf of leaves) {
    if (!intersectRects(leaf.bounds, rect)) continue;
    const isNeighbour =
      leaf.type === TEXT_OBJECT &&
      page.runtime.fn.FPDFTextObj_GetTextRenderMode(leaf.pointer) !==
        INVISIBLE_RENDER_MODE &&
      getLineCoverage(page, leaf, rect) < MIN_LINE_COVERAGE;
    (isNeighbour ? plan.neighbours : plan.targets).push(leaf);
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
 * letters are kept out of its reach. Returns false if PDFium fails.
 */
export function eraseRects(page: OpenPage, rects: readonly Rect[]): boolean {
  const leaves = listLeafObjects(page);
  const plans = rects.map((rect) => planErase(page, leaves, rect));
  const neighbours = plans.flatMap((plan) => plan.neighbours);
  const targets = [...new Set(plans.flatMap((plan) => plan.targets))];
  for (const target of targets) cutThinStroke(page, target, rects);
  const targetRoots = new Set(targets.map(getRootPointer));
  const bystanders = neighbours.filter(
    (leaf) => !targetRoots.has(getRootPointer(leaf)),
  );
  const slanted = tileSlantedImages(page, plans);
  const slantedRoots = slanted.images.map(getRootPointer);
  const isIndependent = (leaf: PageObject): boolean =>
    !slantedRoots.includes(getRootPointer(leaf));
  const trimmedRects =
    bystanders.length < neighbours.length
      ? plans.map((plan) => plan.neighbours.reduce(trimRect, plan.rect))
      : [];
  return (
    redactExcept(page, slanted.tiles, neighbours.filter(isIndependent)) &&
    redactExcept(page, rects, [...neighbours, ...slanted.images]) &&
    redactExcept(page, trimmedRects, [...bystanders, ...slanted.images])
  );
}
