import type { ToolStringsById } from "../ToolStrings";

export const tools: ToolStringsById = {};
