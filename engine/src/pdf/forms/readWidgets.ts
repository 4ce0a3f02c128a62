import { PdfDict } from "@libpdf/core";
import type { FieldKind } from "@sheaf/common/forms/FormField";
import {
  normalizeRotation,
  toDisplayedRect,
} from "@sheaf/common/geometry/pageTransform";
import { intersectRects } from "@sheaf/common/geometry/rects";
import { getSubtype, isDisplayed } from "../annotations/readAnnotations";
import type { ObjectModel, PageNode } from "../objects/ObjectModel";
import {
  findInherited,
  getResolver,
  readArray,
  readObjectText,
  resolveObject,
} from "../objects/readObjects";
import { readBox, readPageGeometry } from "../objects/readPageGeometry";
import { OFF_STATE, type AcroWidget, type WidgetLocation } from "./AcroField";
import { readWidgetStyle } from "./readWidgetStyle";

export const DEFAULT_ON_STATE = "Yes";

/** Searches the pages and not /Fields, which macOS Preview leaves empty. */
export function findWidgets(
  pdf: ObjectModel,
  pages: readonly PageNode[],
): WidgetLocation[] {
  return pages.flatMap(({ dict: page, index: pageIndex }) => {
    const annotations = page.getArray("Annots", getResolver(pdf));
    if (!annotations) return [];
    const pageGeometry = readPageGeometry(pdf, page);
    return annotations.toArray().flatMap((item, annotationIndex) => {
      const dict = resolveObject(pdf, item);
      return dict instanceof PdfDict && getSubtype(pdf, dict) === "Widget"
        ? { dict, pageIndex, annotationIndex, pageGeometry }
        : [];
    });
  });
}

/** Returns the normal appearances of a check box or radio button, by state. */
export function findAppearanceStates(
  pdf: ObjectModel,
  widget: PdfDict,
): PdfDict | undefined {
  const resolver = getResolver(pdf);
  const normal = widget.getDict("AP", resolver)?.get("N", resolver);
  return normal?.type === "dict" ? (normal as PdfDict) : undefined;
}

function readOnState(
  pdf: ObjectModel,
  widget: PdfDict,
  isSingleCheckBox: boolean,
): string | undefined {
  const states = [...(findAppearanceStates(pdf, widget)?.keys() ?? [])];
  const value = isSingleCheckBox ? findInherited(pdf, widget, "V") : undefined;
  return [...states, widget.get("AS"), value]
    .map((state) => readObjectText(pdf, state))
    .find((state) => state !== OFF_STATE && state !== "");
}

/** With /Opt, states are indexes of export values. A repeated value cannot identify its button. */
function getExportValue(onState: string, exportValues: string[]): string {
  const areDistinct = new Set(exportValues).size === exportValues.length;
  return (areDistinct && exportValues[Number(onState)]) || onState;
}

/** Reads the widgets of one field. */
export function readWidgets(
  pdf: ObjectModel,
  locations: WidgetLocation[],
  kind: FieldKind,
): AcroWidget[] {
  const resolver = getResolver(pdf);
  return locations.map((location, widgetIndex) => {
    const { dict, pageGeometry } = location;
    const box = readBox(pdf, dict.get("Rect")) ?? [0, 0, 0, 0];
    const rect = toDisplayedRect(box, pageGeometry);
    const pageRect = toDisplayedRect(pageGeometry.cropBox, pageGeometry);
    const degrees = dict.getDict("MK", resolver)?.getNumber("R", resolver);
    const rotation = normalizeRotation(degrees?.value ?? 0);
    const onState =
      readOnState(pdf, dict, kind === "checkBox" && locations.length === 1) ??
      (kind === "radioGroup" ? String(widgetIndex) : DEFAULT_ON_STATE);
    const exportValues = readArray(pdf, findInherited(pdf, dict, "Opt")).map(
      (option) => readObjectText(pdf, option),
    );
    return {
      ...location,
      box,
      rect,
      rotation,
      textAngle: normalizeRotation(pageGeometry.rotation - rotation),
      isVisible:
        isDisplayed(pdf, dict) && intersectRects(rect, pageRect) !== null,
      onState,
      exportValue: getExportValue(onState, exportValues),
      style: readWidgetStyle(pdf, dict, kind),
    };
  });
}
