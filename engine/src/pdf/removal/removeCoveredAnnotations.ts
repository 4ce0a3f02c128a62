import type { PdfDict } from "@libpdf/core";
import { toBoxRect } from "@sheaf/common/geometry/pageTransform";
import type { Rect } from "@sheaf/common/geometry/types";
import { AppearancePainter } from "../annotations/flattenAnnotations";
import {
  getSubtype,
  isFlattenable,
  readAnnotations,
} from "../annotations/readAnnotations";
import { removeAnnotations } from "../annotations/removeAnnotations";
import type { ObjectModel } from "../objects/ObjectModel";
import { readBox } from "../objects/readPageGeometry";
import type { PageRemoval } from "./ContentRemoval";
import { getAreaCoverage } from "./coverage";
import { isOutside } from "./eraseOutside";

/** A field or a link with a smaller overlap is kept. */
const MIN_CONTROL_OVERLAP = 0.5;

function getOverlap(first: Rect, second: Rect): number {
  return Math.max(
    getAreaCoverage(first, second),
    getAreaCoverage(second, first),
  );
}

function isCovered(subtype: string, bounds: Rect, rect: Rect): boolean {
  const overlap = getOverlap(bounds, rect);
  const isControl = subtype === "Widget" || subtype === "Link";
  return isControl ? overlap >= MIN_CONTROL_OVERLAP : overlap > 0;
}

/**
 * Removes the annotations that `removals` select. A covered one is drawn into
 * the page first, so that its uncovered part stays. Returns whether there were any.
 */
export function removeCoveredAnnotations(
  pdf: ObjectModel,
  removals: readonly PageRemoval[],
): boolean {
  const painter = new AppearancePainter(pdf);
  const selected = new Set<PdfDict>();
  for (const { pageIndex, all, outside } of removals) {
    const page = pdf.getPage(pageIndex)!.dict;
    const painted: PdfDict[] = [];
    for (const annotation of readAnnotations(pdf, page)) {
      const box = readBox(pdf, annotation.get("Rect"));
      const subtype = getSubtype(pdf, annotation);
      if (!box || subtype === "Popup") continue;
      const bounds = toBoxRect(box);
      if (outside.some((rect) => isOutside(bounds, rect))) {
        selected.add(annotation);
      } else if (all.some((rect) => isCovered(subtype, bounds, rect))) {
        selected.add(annotation);
        if (isFlattenable(pdf, annotation)) painted.push(annotation);
      }
    }
    painter.paintAnnotations(page, painted);
  }
  return (
    selected.size > 0 &&
    removeAnnotations(pdf, (annotation) => selected.has(annotation)) > 0
  );
}
