import { WHITE } from "@sheaf/common/color/namedColors";
import { inflateRect } from "@sheaf/common/geometry/rects";
import type { PdfDocument } from "../../pdf/PdfDocument";
import { measureSeamWidth } from "../../pdf/removal/measureSeamWidth";
import type { Addition } from "./planStages";

/** Enlarges each tinted white-out, which would otherwise get a white outline from its own removal. */
export function coverSeams(
  source: PdfDocument,
  additions: Addition[],
): Addition[] {
  return additions.map((addition) => {
    const { editOp } = addition;
    if (editOp.type !== "whiteout" || editOp.payload.color === WHITE)
      return addition;
    const seamWidth = measureSeamWidth(source, editOp.page - 1, editOp.rect);
    return {
      ...addition,
      editOp: { ...editOp, rect: inflateRect(editOp.rect, seamWidth) },
    };
  });
}
