import {
  PdfDict,
  PdfName,
  type PDF,
  type PdfObject,
  type PdfRef,
} from "@libpdf/core";
import type { Matrix } from "@sheaf/common/geometry/matrix";
import type { Rect } from "@sheaf/common/geometry/types";
import { strToU8 } from "fflate";
import { createNumberArray } from "../../pdf/objects/readObjects";

/** The graphics of one EditOp, in displayed page points. */
export interface Drawing {
  operators: string;
  /** Clips the drawing. */
  bounds: Rect;
  /** By category, such as `Font`, and then by name. */
  resources: Record<string, Record<string, PdfObject>>;
}

export function createFormXObject(
  pdf: PDF,
  { operators, bounds, resources }: Drawing,
  matrix?: Matrix,
): PdfRef {
  const { x, y, w, h } = bounds;
  return pdf.createStream(
    {
      Type: PdfName.XObject,
      Subtype: PdfName.of("Form"),
      BBox: createNumberArray([x, y, x + w, y + h]),
      ...(matrix && { Matrix: createNumberArray(matrix) }),
      Resources: new PdfDict(
        Object.entries(resources).map(([category, entries]) => [
          category,
          PdfDict.of(entries),
        ]),
      ),
    },
    strToU8(operators),
  );
}
