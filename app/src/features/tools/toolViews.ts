import type { ToolViews } from "./ToolView";

export const TOOL_VIEWS: ToolViews = {};
