import type { ToolViews } from "../tools/ToolView";
import { EditorScreen } from "./screens/EditorScreen";

export const editorViews: ToolViews = {
  edit: { Workspace: EditorScreen },
  sign: { Workspace: EditorScreen },
  "fill-forms": { Workspace: EditorScreen },
};
