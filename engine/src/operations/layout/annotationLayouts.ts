import {
  flattenTool,
  removeAnnotationsTool,
  type AnnotationReport,
  type FlattenOptions,
  type RemoveAnnotationsOptions,
} from "@sheaf/common/tools/layout/annotationTools";
import { getSubtype } from "../../pdf/annotations/readAnnotations";
import { removeAnnotations } from "../../pdf/annotations/removeAnnotations";
import { flattenDocument } from "./flattenDocument";
import type { PageLayout } from "./PageLayout";

/** Every other subtype counts as a drawing. */
const OPTION_BY_SUBTYPE = new Map<string, keyof RemoveAnnotationsOptions>([
  ["Highlight", "removesHighlights"],
  ["Squiggly", "removesHighlights"],
  ["StrikeOut", "removesHighlights"],
  ["Underline", "removesHighlights"],
  ["Caret", "removesComments"],
  ["FileAttachment", "removesComments"],
  ["FreeText", "removesComments"],
  ["Popup", "removesComments"],
  ["Sound", "removesComments"],
  ["Text", "removesComments"],
  ["Link", "removesLinks"],
  ["Widget", "removesFields"],
]);

export const flattenLayout: PageLayout<FlattenOptions> = {
  tool: flattenTool,
  removesObjects: true,
  flattensAnnotations: true,
  applyLayout: async ({ pdf, options }): Promise<AnnotationReport> => ({
    annotationCount: await flattenDocument(pdf, options),
  }),
};

export const removeAnnotationsLayout: PageLayout<RemoveAnnotationsOptions> = {
  tool: removeAnnotationsTool,
  removesObjects: true,
  applyLayout: ({ pdf, options }): AnnotationReport => ({
    annotationCount: removeAnnotations(pdf, (annotation) => {
      const subtype = getSubtype(pdf, annotation);
      const followsParent = subtype === "Popup" && annotation.has("Parent");
      return (
        !followsParent &&
        options[OPTION_BY_SUBTYPE.get(subtype) ?? "removesDrawings"]
      );
    }),
  }),
};
