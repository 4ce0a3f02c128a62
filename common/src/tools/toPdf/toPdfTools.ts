import type { ToolDefinition } from "../ToolDefinition";
import { cameraTool } from "./cameraTool";
import { excelToPdfTool, wordToPdfTool } from "./officeTools";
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
  wordToPdfTool,
  excelToPdfTool,
  ...photoTools,
  cameraTool,
  svgToPdfTool,
  textToPdfTool,
  htmlToPdfTool,
  markdownToPdfTool,
  csvToPdfTool,
  jsonToPdfTool,
];
