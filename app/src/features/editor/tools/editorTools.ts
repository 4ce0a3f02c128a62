import { signTool } from "../../signatures/signTool";
import type { EditorState } from "../state/editorStore";
import { checkTool } from "./checkTool";
import type { EditorTool } from "./EditorTool";
import { highlightTool } from "./highlightTool";
import { imageTool } from "./imageTool";
import { penTool } from "./penTool";
import { textTool } from "./textTool";
import { whiteoutTool } from "./whiteoutTool";

export const EDITOR_TOOLS: readonly EditorTool[] = [
  textTool,
  imageTool,
  penTool,
  highlightTool,
  whiteoutTool,
  checkTool,
  signTool,
];

export function getActiveTool({
  activeToolId,
}: EditorState): EditorTool | undefined {
  return EDITOR_TOOLS.find(({ id }) => id === activeToolId);
}
