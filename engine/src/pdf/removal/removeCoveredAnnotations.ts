import type { PdfDict } from "@libpdf/core";
import { isControlCovered } from "@sheaf/common/forms/whiteoutCoverage";
import { toBoxRect } from "@sheaf/common/geometry/pageTransform";
import { intersectRects } from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import { AppearancePainter } from "../annotations/flattenAnnotations";
import { isFrameStamp } from "../annotations/frameStamps";
import {
  getSubtype,
  isFlattenable,
  readAnnotations,
} from "../annotations/readAnnotations";
import { removeAnnotations } from "../annotations/removeAnnotations";
import type { ObjectModel } from "../objects/ObjectModel";
import { readBox } from "../objects/readPageGeometry";
import type { PageRemoval } from "./ContentRemoval";
import { isOutside } from "./eraseOutside";

function isCovered(
  pdf: ObjectModel,
  annotation: PdfDict,
  bounds: Rect,
  rect: Rect,
): boolean {
  const isControl =
    ["Widget", "Link"].includes(getSubtype(pdf, annotation)) ||
    isFrameStamp(pdf, annotation);
  return isControl
    ? isControlCovered(bounds, rect)
    : intersectRects(bounds, rect) !== null;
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
      if (!box || getSubtype(pdf, annotation) === "Popup") continue;
      const bounds = toBoxRect(box);
      if (outside.some((rect) => isOutside(bounds, rect))) {
        selected.add(annotation);
      } else if (all.some((rect) => isCovered(pdf, annotation, bounds, rect))) {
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
