import { PdfDict, type PdfObject, type PdfRef } from "@libpdf/core";
import type { Matrix } from "@sheaf/common/geometry/matrix";
import { toRectBox } from "@sheaf/common/geometry/pageTransform";
import type { Rect } from "@sheaf/common/geometry/types";
import { createFormXObject } from "../../pdf/objects/createFormXObject";
import type { ObjectModel } from "../../pdf/objects/ObjectModel";
import { createNumberArray } from "../../pdf/objects/readObjects";

/** The graphics of one EditOp, in displayed page points. */
export interface Drawing {
  operators: string;
  /** Clips the drawing. */
  bounds: Rect;
  /** By category, such as `Font`, and then by name. */
  resources: Record<string, Record<string, PdfObject>>;
}

/** Adds `drawing` to `pdf` as a form XObject. */
export function registerDrawing(
  pdf: ObjectModel,
  { operators, bounds, resources }: Drawing,
  matrix?: Matrix,
): PdfRef {
  const form = createFormXObject(operators, toRectBox(bounds), {
    ...(matrix && { Matrix: createNumberArray(matrix) }),
    Resources: new PdfDict(
      Object.entries(resources).map(([category, entries]) => [
        category,
        PdfDict.of(entries),
      ]),
    ),
  });
  return pdf.register(form);
}
