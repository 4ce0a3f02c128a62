import { useMemo } from "react";
import type { Drawing } from "../gestures/createDrawingHandler";
import { useWordsByPage } from "../hooks/useWordsByPage";
import { useEditor, useEditorState } from "../state/Editor";
import { useToolStylesStore } from "../state/toolStyles";
import { createEraserDrawing } from "./eraser";
import { createHighlightDrawing } from "./highlightTool";
import { createPenDrawing } from "./penTool";
import { createWhiteoutDrawing } from "./whiteoutTool";

/** Returns what one finger draws with the active tool, if it draws. */
export function useDrawing(): Drawing | undefined {
  const editor = useEditor();
  const toolId = useEditorState((state) => state.activeToolId);
  const isErasing = useEditorState((state) => state.isErasing);
  const styles = useToolStylesStore();
  const wordsByPage = useWordsByPage(toolId === "highlight");

  return useMemo(() => {
    switch (toolId) {
      case "pen":
        return isErasing
          ? createEraserDrawing(editor)
          : createPenDrawing(editor, styles.ink);
      case "highlight":
        return createHighlightDrawing(editor, styles.highlight, wordsByPage);
      case "whiteout":
        return createWhiteoutDrawing(editor, styles.whiteout);
      default:
        return undefined;
    }
  }, [editor, toolId, isErasing, styles, wordsByPage]);
}
