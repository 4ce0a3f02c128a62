import * as z from "zod";
import { defineTool } from "../ToolDefinition";
import { compressTool } from "./compressTool";
import { hiddenDataTool } from "./hiddenDataTool";
import { protectTool, unlockTool } from "./passwordTools";
import { redactTool } from "./redactTool";
import { repairTool } from "./repairTool";

export const webOptimizeTool = defineTool({
  id: "web-optimize",
  workerName: "privacy",
  optionsSchema: z.object({}),
});

export const privacyTools = [
  compressTool,
  redactTool,
  hiddenDataTool,
  protectTool,
  unlockTool,
  repairTool,
  webOptimizeTool,
];
