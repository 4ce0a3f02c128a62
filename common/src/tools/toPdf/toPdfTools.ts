import type { ToolDefinition } from "../ToolDefinition";
import { cameraTool } from "./cameraTool";
import { photoTools } from "./photoTools";
import {
  csvToPdfTool,
  htmlToPdfTool,
  jsonToPdfTool,
  markdownToPdfTool,
  svgToPdfTool,
  textToPdfTool,
} from "./printTools";

export const toPdfTools: ToolDefinition[] = [
  ...photoTools,
  cameraTool,
  svgToPdfTool,
  textToPdfTool,
  htmlToPdfTool,
  markdownToPdfTool,
  csvToPdfTool,
  jsonToPdfTool,
];
