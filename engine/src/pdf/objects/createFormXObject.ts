import { PdfName, PdfStream, type PdfObject } from "@libpdf/core";
import type { PdfBox } from "@sheaf/common/geometry/pageTransform";
import { strToU8 } from "fflate";
import { createNumberArray } from "./readObjects";

/** Returns a form XObject. `content` is clipped to `box`. */
export function createFormXObject(
  content: string | Uint8Array,
  box: PdfBox,
  entries: Record<string, PdfObject>,
): PdfStream {
  return PdfStream.fromDict(
    {
      Type: PdfName.XObject,
      Subtype: PdfName.of("Form"),
      BBox: createNumberArray(box),
      ...entries,
    },
    typeof content === "string" ? strToU8(content, true) : content,
  );
}
