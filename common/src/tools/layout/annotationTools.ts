import * as z from "zod";
import type { OptionField } from "../OptionField";
import { defineTool, type ToolDefinition } from "../ToolDefinition";
import type { ToolId } from "../toolIds";
import { LAYOUT_WORKER, requireOption } from "./layoutOptions";

/** The Job report of both tools. */
export const annotationReportSchema = z.object({ annotationCount: z.int() });

export type AnnotationReport = z.infer<typeof annotationReportSchema>;

/** Defines a tool whose options are switches, at least one of which must be on. */
function defineSwitchTool<Options extends Record<string, boolean>>(
  id: ToolId,
  optionsSchema: z.ZodType<Options>,
): ToolDefinition<Options> {
  const optionNames = Object.keys(optionsSchema.parse({}));
  return defineTool({
    id,
    workerName: LAYOUT_WORKER,
    optionsSchema,
    fields: optionNames.map((name): OptionField<Options> => ({
      name,
      kind: "switch",
    })),
    findIssues: (options) =>
      requireOption(
        Object.values(options).includes(true),
        optionNames[optionNames.length - 1] ?? "",
        "NO_OPTION_SELECTED",
      ),
  });
}

const flattenSchema = z.object({
  flattensFields: z.boolean().default(true),
  flattensAnnotations: z.boolean().default(true),
});

export type FlattenOptions = z.infer<typeof flattenSchema>;

export const flattenTool = defineSwitchTool("flatten", flattenSchema);

const removeAnnotationsSchema = z.object({
  removesHighlights: z.boolean().default(true),
  removesComments: z.boolean().default(true),
  removesDrawings: z.boolean().default(true),
  removesLinks: z.boolean().default(false),
  removesFields: z.boolean().default(false),
});

export type RemoveAnnotationsOptions = z.infer<typeof removeAnnotationsSchema>;

export const removeAnnotationsTool = defineSwitchTool(
  "remove-annotations",
  removeAnnotationsSchema,
);
