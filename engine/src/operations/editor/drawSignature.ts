import type { PdfRef } from "@libpdf/core";
import type { EditOpOf } from "@sheaf/common/editor/EditOp";
import { getOutlineMatrix } from "@sheaf/common/signatures/getSignatureShape";
import { transformOperators } from "../../pdf/writing/operators";
import type { Drawing } from "./Drawing";

export function drawSignature(
  editOp: EditOpOf<"signature">,
  outlineRef: PdfRef,
): Drawing {
  return {
    operators: transformOperators(getOutlineMatrix(editOp), "/Outline Do\n"),
    bounds: editOp.rect,
    resources: { XObject: { Outline: outlineRef } },
  };
}
