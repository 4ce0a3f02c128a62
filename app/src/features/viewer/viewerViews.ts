import type { ToolViews } from "../tools/ToolView";
import { OcrResultDetails } from "./components/OcrResultDetails";
import { ViewerScreen } from "./screens/ViewerScreen";

export const viewerViews: ToolViews = {
  view: { Workspace: ViewerScreen },
  listen: { Workspace: ViewerScreen },
  ocr: { ResultDetails: OcrResultDetails },
};
