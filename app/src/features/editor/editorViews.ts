import { RasterizedPagesWarning } from "../redact/components/PagesWarning";
import type { ToolView, ToolViews } from "../tools/ToolView";
import { EditorScreen } from "./screens/EditorScreen";

const editorView: ToolView = {
  Workspace: EditorScreen,
  ResultDetails: RasterizedPagesWarning,
};

export const editorViews: ToolViews = {
  edit: editorView,
  sign: editorView,
  "fill-forms": editorView,
};
