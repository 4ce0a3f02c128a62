import type { ToolId } from "@sheaf/common/tools/toolIds";
import { useAppNavigation } from "../../../app/navigation/routes";
import { openTool } from "../../tools/services/openTool";
import type { Viewer } from "../services/Viewer";

/** Returns a function that opens another tool on the Viewer's file and page. */
export function useOpenTool({
  file,
  canvas,
}: Viewer): (toolId: ToolId) => void {
  const navigation = useAppNavigation();
  return (toolId) =>
    openTool(navigation, {
      toolId,
      sources: [file],
      pageIndex: canvas.store.getState().currentPageIndex,
    });
}
