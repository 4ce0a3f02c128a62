import type { ReactElement } from "react";
import { TextControls } from "../controls/TextControls";
import { useToolStyle } from "../controls/useToolStyle";
import { handleTextTap } from "../text/handleTextTap";
import type { EditorTool } from "./EditorTool";

function TextBar(): ReactElement {
  return <TextControls {...useToolStyle("text")} />;
}

export const textTool: EditorTool = {
  id: "text",
  icon: "format-text",
  Bar: TextBar,
  onTap: handleTextTap,
};
