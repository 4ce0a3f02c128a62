import { editorViews } from "../editor/editorViews";
import { toPdfViews } from "../toPdf/toPdfViews";
import { viewerViews } from "../viewer/viewerViews";
import type { ToolViews } from "./ToolView";

export const TOOL_VIEWS: ToolViews = {
  ...editorViews,
  ...toPdfViews,
  ...viewerViews,
};
