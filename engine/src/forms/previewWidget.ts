import { transformPath } from "@sheaf/common/editor/transformPath";
import { getMaxFontSize } from "@sheaf/common/forms/fieldTextMetrics";
import type { FormField } from "@sheaf/common/forms/FormField";
import {
  multiplyMatrices,
  transformPoint,
} from "@sheaf/common/geometry/matrix";
import {
  getDisplayedSize,
  getDisplayToPdfMatrix,
  getPdfToDisplayMatrix,
} from "@sheaf/common/geometry/pageTransform";
import type { Point } from "@sheaf/common/geometry/types";
import type { WidgetPreview } from "@sheaf/common/queries/formQueries";
import type { AcroWidget } from "../pdf/forms/AcroField";
import { getWidgetGeometry } from "../pdf/forms/getWidgetGeometry";
import { getTextPath } from "../text/textOutline";
import { layoutFieldValue, type PlacedText } from "./layoutFieldValue";

function getTextEnd(text: PlacedText | undefined): Point {
  const line = text?.layout.lines.at(-1);
  if (!text || !line) return { x: 0, y: 0 };
  return { x: text.x + line.x + line.width, y: text.y + line.baselineY };
}

/** Draws `field.value` from the layout that its appearance stream gets. */
export async function previewWidget(
  field: FormField,
  widget: AcroWidget,
): Promise<WidgetPreview> {
  const { style, pageGeometry } = widget;
  const geometry = getWidgetGeometry(widget);
  const size = getDisplayedSize(geometry);
  const { texts, shapes } = await layoutFieldValue(field, style, size);
  const textShapes = texts.map(({ layout, x, y }) => ({
    path: transformPath(getTextPath(layout), [1, 0, 0, 1, x, y]),
    color: style.color,
    strokeWidth: null,
  }));
  const matrix = multiplyMatrices(
    getDisplayToPdfMatrix(geometry),
    getPdfToDisplayMatrix(pageGeometry),
  );
  const fontSize =
    texts[0]?.layout.fontSize ?? getMaxFontSize(field, style, size.height);
  return {
    pageIndex: widget.pageIndex,
    annotationIndex: widget.annotationIndex,
    textEnd: transformPoint(getTextEnd(texts.at(-1)), matrix),
    shapes: [...shapes, ...textShapes].map((shape) => ({
      ...shape,
      path: transformPath(shape.path, matrix),
    })),
    fontSize: fontSize * pageGeometry.userUnit,
    missingCharacters: texts.flatMap(({ layout }) => layout.missingCharacters),
  };
}
