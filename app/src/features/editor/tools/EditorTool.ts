import type { ComponentType } from "react";
import type { IconName } from "../../../common/components/Icon";
import type { PagePoint } from "../../../common/pageCanvas/canvasLayout";
import type { Editor } from "../state/Editor";
import type { EditorToolId } from "../state/editorStore";

/** A button of the tool bar. Its name and hint are the strings `editor.tools.<id>`. */
export interface EditorTool {
  id: EditorToolId;
  icon: IconName;
  /** Floats above the tool bar while the tool is active and no object is selected. */
  Bar: ComponentType;
  /** Takes a tap that hit no added object. */
  onTap?(editor: Editor, tap: PagePoint): Promise<void> | void;
}
