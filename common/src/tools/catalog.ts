import { ToolError } from "../errors/ToolError";
import { assemblyTools } from "./assembly/assemblyTools";
import { editorTools } from "./editor/editorTools";
import { privacyTools } from "./privacy/privacyTools";
import { readingTools } from "./reading/readingTools";
import type { ToolDefinition } from "./ToolDefinition";
import { TOOL_IDS } from "./toolIds";
import { toPdfTools } from "./toPdf/toPdfTools";
import { layoutTools } from "./layout/layoutTools";
import { utilityTools } from "./utilities/utilityTools";
import { fromPdfTools } from "./fromPdf/fromPdfTools";
import { imageTools } from "./images/imageTools";

const definitions: ToolDefinition[] = [
  ...utilityTools,
  ...assemblyTools,
  ...editorTools,
  ...layoutTools,
  ...privacyTools,
  ...readingTools,
  ...toPdfTools,
  ...fromPdfTools,
  ...imageTools,
];

/** Every tool, in display order. */
export const TOOLS: readonly ToolDefinition[] = definitions.sort(
  (first, second) => TOOL_IDS.indexOf(first.id) - TOOL_IDS.indexOf(second.id),
);

export function getTool(toolId: string): ToolDefinition {
  const tool = TOOLS.find(({ id }) => id === toolId);
  if (!tool)
    throw new ToolError("UNKNOWN_TOOL", `no tool has toolId "${toolId}"`);
  return tool;
}
