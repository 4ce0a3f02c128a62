import {
  isDrawnOp,
  type DrawnOp,
  type EditOp,
  type EditOpOf,
} from "@sheaf/common/editor/EditOp";
import { repeatSignature } from "@sheaf/common/signatures/repeatSignature";
import { getPaperColor } from "../../detection/getPaperColor";
import type { PdfDocument } from "../../pdf/PdfDocument";

function repeatOnEveryPage(
  editOp: EditOpOf<"signature">,
  document: PdfDocument,
): DrawnOp[] {
  return Array.from({ length: document.pageCount }, (_, pageIndex) =>
    repeatSignature(editOp, pageIndex, (index) => document.getPageSize(index)),
  );
}

/** Returns the EditOps that draw, completed with what depends on the document. */
export function resolveDrawnOps(
  editOps: readonly EditOp[],
  document: PdfDocument,
): DrawnOp[] {
  return editOps.filter(isDrawnOp).flatMap((editOp): DrawnOp | DrawnOp[] => {
    switch (editOp.type) {
      case "signature":
        return editOp.payload.repeatsOnEveryPage
          ? repeatOnEveryPage(editOp, document)
          : editOp;
      case "whiteout": {
        const color =
          editOp.payload.color ??
          getPaperColor(document, editOp.page - 1, editOp.rect);
        return { ...editOp, payload: { color } };
      }
      default:
        return editOp;
    }
  });
}
