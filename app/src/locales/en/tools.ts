import type { ToolStringsById } from "../ToolStrings";
import { assemblyTools } from "./tools/assembly";
import { toPdfTools } from "./tools/toPdf";

export const tools: ToolStringsById = {
  ...assemblyTools,
  ...toPdfTools,
};
