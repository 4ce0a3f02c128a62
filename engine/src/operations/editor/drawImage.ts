import { PdfDict, PdfNumber, type PdfRef } from "@libpdf/core";
import type { EditOpOf } from "@sheaf/common/editor/EditOp";
import { getRotationMatrix } from "@sheaf/common/geometry/createMatrix";
import { UNIT_SQUARE } from "@sheaf/common/geometry/createRect";
import {
  multiplyMatrices,
  transformRect,
  type Matrix,
} from "@sheaf/common/geometry/matrix";
import { getRectCenter } from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import { transformOperators } from "../../pdf/writing/operators";
import type { Drawing } from "./Drawing";

/** Maps an image's unit square, whose y axis points up, to displayed points. */
function getImageMatrix({ rect, payload }: EditOpOf<"image">): Matrix {
  return multiplyMatrices(
    [rect.w, 0, 0, -rect.h, rect.x, rect.y + rect.h],
    getRotationMatrix(payload.rotation, getRectCenter(rect)),
  );
}

export function getImageBounds(editOp: EditOpOf<"image">): Rect {
  return transformRect(UNIT_SQUARE, getImageMatrix(editOp));
}

export function drawImage(
  editOp: EditOpOf<"image">,
  imageRef: PdfRef,
): Drawing {
  return {
    operators: transformOperators(
      getImageMatrix(editOp),
      "/Opacity gs /Image Do\n",
    ),
    bounds: getImageBounds(editOp),
    resources: {
      ExtGState: {
        Opacity: PdfDict.of({ ca: PdfNumber.of(editOp.payload.opacity) }),
      },
      XObject: { Image: imageRef },
    },
  };
}
