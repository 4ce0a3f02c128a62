import type { ToolDefinition } from "../ToolDefinition";
import { flattenTool, removeAnnotationsTool } from "./annotationTools";
import { compareTool } from "./compareTool";
import { editMetadataTool } from "./editMetadataTool";
import { cropTool, nUpTool, resizeTool } from "./geometryTools";
import { headerFooterTool, pageNumbersTool, watermarkTool } from "./stampTools";

export const layoutTools: ToolDefinition[] = [
  cropTool,
  resizeTool,
  pageNumbersTool,
  headerFooterTool,
  watermarkTool,
  nUpTool,
  compareTool,
  flattenTool,
  removeAnnotationsTool,
  editMetadataTool,
];
