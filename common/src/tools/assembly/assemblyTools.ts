import type { ToolDefinition } from "../ToolDefinition";
import { addPagesTool } from "./addPagesTool";
import { mergeTool } from "./mergeTool";
import {
  extractPagesTool,
  organizeTool,
  removePagesTool,
  reversePagesTool,
  rotateTool,
} from "./pageTools";
import { splitTool } from "./splitTool";

export const assemblyTools: ToolDefinition[] = [
  mergeTool,
  splitTool,
  organizeTool,
  extractPagesTool,
  removePagesTool,
  addPagesTool,
  rotateTool,
  reversePagesTool,
];
