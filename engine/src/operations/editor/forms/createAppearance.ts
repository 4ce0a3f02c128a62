import type { PdfRef } from "@libpdf/core";
import type { Shape } from "@sheaf/common/editor/shapes";
import { getFrameShapes } from "@sheaf/common/forms/widgetShapes";
import {
  getDisplayToPdfMatrix,
  toDisplayedRect,
} from "@sheaf/common/geometry/pageTransform";
import type { Rect } from "@sheaf/common/geometry/types";
import type { AcroField, AcroWidget } from "../../../pdf/forms/AcroField";
import { getWidgetGeometry } from "../../../pdf/forms/getWidgetGeometry";
import type { ObjectModel } from "../../../pdf/objects/ObjectModel";
import { transformOperators } from "../../../pdf/writing/operators";
import { registerDrawing, type Drawing } from "../Drawing";
import { formatPaintedPath } from "../drawShape";

/** Returns the widget's bounds in the space that its value is drawn in: upright, with y down. */
export function getUprightRect(widget: AcroWidget): Rect {
  return toDisplayedRect(widget.box, getWidgetGeometry(widget));
}

export function formatShapes(shapes: Shape[]): string {
  return shapes.map(formatPaintedPath).join("");
}

/** Returns an appearance stream with the widget's background and border, and `valueOperators` over them. */
export function createAppearance(
  pdf: ObjectModel,
  field: AcroField,
  widget: AcroWidget,
  valueOperators: string,
  resources: Drawing["resources"] = {},
): PdfRef {
  const [left, bottom, right, top] = widget.box;
  const bounds = { x: 0, y: 0, w: right - left, h: top - bottom };
  const matrix = getDisplayToPdfMatrix({
    ...getWidgetGeometry(widget),
    cropBox: [0, 0, bounds.w, bounds.h],
  });
  const frameShapes = getFrameShapes(
    field,
    widget.style,
    getUprightRect(widget),
  );
  const frame = transformOperators(matrix, formatShapes(frameShapes));
  // The next editor of the field replaces only the part that is marked /Tx.
  const value = `/Tx BMC\n${transformOperators(matrix, valueOperators)}EMC\n`;
  return registerDrawing(pdf, {
    operators: frame + value,
    bounds,
    resources,
  });
}
