import type { Ptr } from "@embedpdf/engine-runtime";
import type { TextPage } from "./TextPage";

/** Returns a function from an object to its innermost mark, if that has /ActualText. */
export function createMarkReader({
  runtime: { fn },
}: TextPage): (object: Ptr) => Ptr | null {
  const results = new Map<Ptr, boolean>();
  return (object) => {
    const count = fn.FPDFPageObj_CountMarks(object);
    if (count <= 0) return null;
    const mark = fn.FPDFPageObj_GetMark(object, count - 1);
    const hasActualText =
      results.get(mark) ??
      Boolean(fn.FPDFPageObjMark_GetParamValueType(mark, "ActualText"));
    results.set(mark, hasActualText);
    return hasActualText ? mark : null;
  };
}
