import { editorViews } from "../editor/editorViews";
import type { ToolViews } from "./ToolView";

export const TOOL_VIEWS: ToolViews = {
  ...editorViews,
};
