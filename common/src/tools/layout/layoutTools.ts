import type { ToolDefinition } from "../ToolDefinition";
import { flattenTool, removeAnnotationsTool } from "./annotationTools";
import { editMetadataTool } from "./editMetadataTool";
import { nUpTool, resizeTool } from "./geometryTools";
import { headerFooterTool, pageNumbersTool, watermarkTool } from "./stampTools";

export const layoutTools: ToolDefinition[] = [
  resizeTool,
  pageNumbersTool,
  headerFooterTool,
  watermarkTool,
  nUpTool,
  flattenTool,
  removeAnnotationsTool,
  editMetadataTool,
];
