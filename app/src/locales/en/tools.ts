import type { ToolStringsById } from "../ToolStrings";
import { toPdfTools } from "./tools/toPdf";

export const tools: ToolStringsById = {
  ...toPdfTools,
};
