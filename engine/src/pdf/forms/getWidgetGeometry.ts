import type { PageGeometry } from "@sheaf/common/geometry/pageTransform";
import type { AcroWidget } from "./AcroField";

/** A widget's /R turns its content as /Rotate turns a page, so the page transforms apply to it. */
export function getWidgetGeometry({ box, rotation }: AcroWidget): PageGeometry {
  return { cropBox: box, rotation, userUnit: 1 };
}
