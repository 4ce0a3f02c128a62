import { isAcceptedType, MIME_TYPES } from "@sheaf/common/mimeTypes";
import { TOOLS } from "@sheaf/common/tools/catalog";
import type { ToolDefinition } from "@sheaf/common/tools/ToolDefinition";

export function findToolsForType(mimeType: string): ToolDefinition[] {
  const needsNoConversion =
    mimeType === MIME_TYPES.pdf || mimeType === MIME_TYPES.zip;
  return TOOLS.filter(
    (tool) =>
      tool.maxInputs > 0 &&
      tool.id !== "view" &&
      isAcceptedType(mimeType, tool.inputTypes) &&
      !(needsNoConversion && tool.category === "convertToPdf"),
  );
}
