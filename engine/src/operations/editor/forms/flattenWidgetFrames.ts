import { PdfDict, type PdfRef, type PdfStream } from "@libpdf/core";
import { appendToGroup } from "@sheaf/common/collections/appendToGroup";
import type { DrawnOp } from "@sheaf/common/editor/EditOp";
import { isEmptyValue } from "@sheaf/common/forms/fieldValues";
import { isToggleField } from "@sheaf/common/forms/FormField";
import { toDisplayedRect } from "@sheaf/common/geometry/pageTransform";
import { intersectRects } from "@sheaf/common/geometry/rects";
import { AppearancePainter } from "../../../pdf/annotations/flattenAnnotations";
import {
  findAppearance,
  isDisplayed,
} from "../../../pdf/annotations/readAnnotations";
import type {
  AcroField,
  AcroWidget,
  WidgetLocation,
} from "../../../pdf/forms/AcroField";
import { readFields } from "../../../pdf/forms/readFields";
import { findWidgets } from "../../../pdf/forms/readWidgets";
import type { ObjectModel, PageNode } from "../../../pdf/objects/ObjectModel";
import { getResolver } from "../../../pdf/objects/readObjects";
import { readBox } from "../../../pdf/objects/readPageGeometry";
import { getPaintedRects } from "../planStages";
import { createAppearance } from "./createAppearance";
import { drawToggle } from "./drawToggle";
import { readOperators, rewriteAppearance } from "./rewriteAppearance";

/** An appearance draws its background and border before its value. */
const FRAME_OPERATORS = /^[^]*?(?=\/Tx\s+BMC|\bBT\b)/;
const PATH_PAINTING_OPERATOR = /\s(?:[fFbB]\*?|[sS])(?=\s)/g;

function setAppearance(widget: PdfDict, normal: PdfRef): void {
  widget.set("AP", PdfDict.of({ N: normal }));
}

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

/** Leaves `widget` blank, and returns a copy that has its appearance. */
function detachAppearance(pdf: ObjectModel, widget: PdfDict): PdfDict | null {
  const appearance = findAppearance(pdf, widget);
  if (!appearance) return null;
  const copy = new PdfDict(widget);
  setAppearance(widget, rewriteAppearance(pdf, appearance.stream, ""));
  // Widgets can share one /MK.
  const characteristics = new PdfDict(widget.getDict("MK", getResolver(pdf)));
  for (const key of ["BG", "BC"]) characteristics.delete(key);
  widget.set("MK", characteristics);
  return copy;
}

/** Restores the value without redrawing it, because a script may have formatted it. */
function restoreValue(
  pdf: ObjectModel,
  widget: PdfDict,
  appearance: PdfStream,
): void {
  const operators = readOperators(pdf, appearance).replace(
    FRAME_OPERATORS,
    (frame) => frame.replace(PATH_PAINTING_OPERATOR, " n"),
  );
  setAppearance(widget, rewriteAppearance(pdf, appearance, operators));
}

/** Leaves `widget` with only its value, and returns a copy that has its background and border. */
function detachFrame(
  pdf: ObjectModel,
  field: AcroField,
  widget: AcroWidget,
): PdfDict | null {
  const { dict, style } = widget;
  const appearance = findAppearance(pdf, dict);
  const isBlank =
    !isToggleField(field) && field.kind !== "list" && isEmptyValue(field.value);
  if (isBlank && appearance) return detachAppearance(pdf, dict);
  if (style.backgroundColor === null) return null;

  setAppearance(dict, createAppearance(pdf, field, widget, ""));
  const frame = detachAppearance(pdf, dict);
  dict.delete("AP");
  if (isToggleField(field))
    drawToggle(pdf, field, {
      ...widget,
      style: { ...style, backgroundColor: null, borderColor: null },
    });
  else if (appearance) restoreValue(pdf, dict, appearance.stream);
  return frame;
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
      : detachAppearance(pdf, dict);
    return frame ? [frame] : [];
  });
  new AppearancePainter(pdf).paintAnnotations(page.dict, frames);
}

/**
 * Readers draw widgets above the page and its other annotations, so an opaque one would hide an addition.
 * This moves the background and border of each widget under `additions` into its page. The fields stay fillable.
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
