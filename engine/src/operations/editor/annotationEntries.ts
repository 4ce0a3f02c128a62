import {
  PdfArray,
  PdfDict,
  PdfName,
  PdfNumber,
  PdfString,
  type PdfObject,
} from "@libpdf/core";
import { parseHexColor } from "@sheaf/common/color/parseHexColor";
import type { EditOpOf, DrawnOp } from "@sheaf/common/editor/EditOp";
import { getPathPolylines } from "@sheaf/common/editor/parsePath";
import { getHighlightRects, getShape } from "@sheaf/common/editor/shapes";
import { transformPoint } from "@sheaf/common/geometry/matrix";
import {
  getDisplayToPdfMatrix,
  type PageGeometry,
} from "@sheaf/common/geometry/pageTransform";
import { getRectCorners } from "@sheaf/common/geometry/rects";
import type { Point } from "@sheaf/common/geometry/types";
import { createNumberArray } from "../../pdf/objects/readObjects";
import { isMarkup } from "./planStages";

const MARKUP_SUBTYPES = {
  highlight: "Highlight",
  underline: "Underline",
  strikeout: "StrikeOut",
};

type Entries = Record<string, PdfObject>;

function createPointArray(
  points: readonly Point[],
  geometry: PageGeometry,
): PdfArray {
  const matrix = getDisplayToPdfMatrix(geometry);
  return createNumberArray(
    points
      .map((point) => transformPoint(point, matrix))
      .flatMap(({ x, y }) => [x, y]),
  );
}

/** Readers expect Acrobat's corner order, which differs from the specification's. */
function getTextMarkupEntries(
  editOp: EditOpOf<"highlight">,
  geometry: PageGeometry,
): Entries {
  const corners = getHighlightRects(editOp).flatMap((rect) => {
    const [topLeft, topRight, bottomRight, bottomLeft] = getRectCorners(rect);
    return [topLeft, topRight, bottomLeft, bottomRight];
  });
  return {
    Subtype: PdfName.of(MARKUP_SUBTYPES[editOp.payload.style]),
    QuadPoints: createPointArray(corners, geometry),
  };
}

function getMarkupEntries(
  editOp: EditOpOf<"highlight" | "ink">,
  geometry: PageGeometry,
): Entries {
  const { path, color, strokeWidth, isMultiplied } = getShape(editOp);
  const styleEntries = {
    C: createNumberArray(parseHexColor(color)),
    ...(isMultiplied && { BM: PdfName.of("Multiply") }),
  };
  if (editOp.type === "highlight" && strokeWidth === null)
    return { ...styleEntries, ...getTextMarkupEntries(editOp, geometry) };
  return {
    ...styleEntries,
    Subtype: PdfName.of("Ink"),
    InkList: new PdfArray(
      getPathPolylines(path).map((points) =>
        createPointArray(points, geometry),
      ),
    ),
    BS: PdfDict.of({
      W: PdfNumber.of(editOp.payload.strokeWidth / geometry.userUnit),
    }),
  };
}

/** Returns what describes `editOp` to readers that list, edit or redraw annotations. */
export function getAnnotationEntries(
  editOp: DrawnOp,
  geometry: PageGeometry,
): Entries {
  if (isMarkup(editOp)) return getMarkupEntries(editOp, geometry);
  return {
    Subtype: PdfName.of("Stamp"),
    ...(editOp.type === "text" && {
      Contents: PdfString.fromString(editOp.payload.text),
    }),
  };
}
