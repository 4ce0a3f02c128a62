import { AnnotationFlags, type PdfDict } from "@libpdf/core";
import { appendToGroup } from "@sheaf/common/collections/appendToGroup";
import type { DrawnOp } from "@sheaf/common/editor/EditOp";
import { toDisplayedRect } from "@sheaf/common/geometry/pageTransform";
import { intersectRects } from "@sheaf/common/geometry/rects";
import { AppearancePainter } from "../../../pdf/annotations/flattenAnnotations";
import { addFrameStamp } from "../../../pdf/annotations/frameStamps";
import {
  hasAnyFlag,
  isDisplayed,
} from "../../../pdf/annotations/readAnnotations";
import type { WidgetLocation } from "../../../pdf/forms/AcroField";
import { readFields } from "../../../pdf/forms/readFields";
import { findWidgets } from "../../../pdf/forms/readWidgets";
import type { ObjectModel, PageNode } from "../../../pdf/objects/ObjectModel";
import { readBox } from "../../../pdf/objects/readPageGeometry";
import { getPaintedRects } from "../planStages";
import { detachButtonFace, detachFrame } from "./detachFrame";

function isUnderAddition(
  pdf: ObjectModel,
  { dict, pageGeometry }: WidgetLocation,
  additions: readonly DrawnOp[],
): boolean {
  const box = readBox(pdf, dict.get("Rect"));
  if (!box || !isDisplayed(pdf, dict)) return false;
  const widgetRect = toDisplayedRect(box, pageGeometry);
  return additions.some((addition) =>
    getPaintedRects(addition).some((rect) => intersectRects(rect, widgetRect)),
  );
}

function flattenPageFrames(
  pdf: ObjectModel,
  page: PageNode,
  additions: readonly DrawnOp[],
): void {
  const locations = findWidgets(pdf, [page]).filter((location) =>
    isUnderAddition(pdf, location, additions),
  );
  if (locations.length === 0) return;
  const targetByDict = new Map(
    readFields(pdf, [page]).flatMap((field) =>
      field.widgets.map((widget) => [widget.dict, { field, widget }]),
    ),
  );
  const frames = locations.flatMap(({ dict }) => {
    const target = targetByDict.get(dict);
    // A push button has no value, and so no field.
    const frame = target
      ? detachFrame(pdf, target.field, target.widget)
      : detachButtonFace(pdf, dict);
    return frame ? [frame] : [];
  });
  const isPrinted = (frame: PdfDict): boolean =>
    hasAnyFlag(pdf, frame, AnnotationFlags.Print);
  new AppearancePainter(pdf).paintAnnotations(
    page.dict,
    frames.filter(isPrinted),
  );
  for (const frame of frames)
    if (!isPrinted(frame)) addFrameStamp(pdf, page.dict, frame);
}

/**
 * Readers draw widgets above the page and its other annotations, so an opaque one would hide an addition.
 * This moves the background and border of each widget under `additions` into its page, or into a
 * stamp if the widget does not print. The fields stay fillable.
 */
export function flattenWidgetFrames(
  pdf: ObjectModel,
  additions: readonly DrawnOp[],
): void {
  const additionsByPage = new Map<number, [DrawnOp, ...DrawnOp[]]>();
  for (const addition of additions)
    appendToGroup(additionsByPage, addition.page, addition);
  for (const [pageNumber, pageAdditions] of additionsByPage) {
    const page = pdf.getPage(pageNumber - 1);
    if (page) flattenPageFrames(pdf, page, pageAdditions);
  }
}
