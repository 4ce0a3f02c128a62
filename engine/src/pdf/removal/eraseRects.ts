import { intersectRects } from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import {
  getObjectMatrix,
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

/** Returns the largest part of `rect` beside the line of `textRun`, if that keeps most of it. */
function trimRect(page: OpenPage, rect: Rect, textRun: PageObject): Rect {
  const obstacle = textRun.bounds;
  if (!intersectRects(rect, obstacle)) return rect;
  const right = obstacle.x + obstacle.w;
  const top = obstacle.y + obstacle.h;
  const parts = [
    { ...rect, h: obstacle.y - rect.y },
    { ...rect, y: top, h: rect.y + rect.h - top },
    { ...rect, w: obstacle.x - rect.x },
    { ...rect, x: right, w: rect.x + rect.w - right },
  ];
  const [a, b] = getObjectMatrix(page, textRun);
  const isHorizontal = Math.abs(a) >= Math.abs(b);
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

function applyPlans(page: OpenPage, plans: ErasePlan[]): boolean {
  const rects = plans.map(({ rect }) => rect);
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
      ? plans.map((plan) =>
          plan.neighbors.reduce(
            (rect, neighbor) => trimRect(page, rect, neighbor),
            plan.rect,
          ),
        )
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

/** One pass cannot both erase a text run and exclude it. Returns the plans that agree with each other, and the rectangles of the rest. */
function splitPlans(plans: readonly ErasePlan[]): {
  compatiblePlans: ErasePlan[];
  deferredRects: Rect[];
} {
  const compatiblePlans: ErasePlan[] = [];
  const deferredRects: Rect[] = [];
  const targets = new Set<PageObject>();
  const neighbors = new Set<PageObject>();
  for (const plan of plans) {
    if (
      plan.targets.some((leaf) => neighbors.has(leaf)) ||
      plan.neighbors.some((leaf) => targets.has(leaf))
    ) {
      deferredRects.push(plan.rect);
      continue;
    }
    compatiblePlans.push(plan);
    for (const leaf of plan.targets) targets.add(leaf);
    for (const leaf of plan.neighbors) neighbors.add(leaf);
  }
  return { compatiblePlans, deferredRects };
}

/**
 * Removes everything under `rects`. PDFium deletes a glyph that a rectangle
 * merely touches, so the descenders of the line above and a watermark's
 * letters are excluded. Returns false if PDFium fails.
 */
export function eraseRects(page: OpenPage, rects: readonly Rect[]): boolean {
  const leaves = listLeafObjects(page);
  const { compatiblePlans, deferredRects } = splitPlans(
    rects.map((rect) => planErase(page, leaves, rect)),
  );
  return (
    applyPlans(page, compatiblePlans) &&
    (deferredRects.length === 0 || eraseRects(page, deferredRects))
  );
}
