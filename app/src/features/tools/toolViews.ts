import { editorViews } from "../editor/editorViews";
import { privacyViews } from "../privacy/privacyViews";
import { toPdfViews } from "../toPdf/toPdfViews";
import { viewerViews } from "../viewer/viewerViews";
import { pageToolViews } from "../pages/pageToolViews";
import { utilityViews } from "../utilities/utilityViews";
import type { ToolViews } from "./ToolView";
import { layoutViews } from "../layout/layoutViews";
import { fromPdfViews } from "../fromPdf/fromPdfViews";
import { imageViews } from "../images/imageViews";

export const TOOL_VIEWS: ToolViews = {
  ...pageToolViews,
  ...editorViews,
  ...layoutViews,
  ...privacyViews,
  ...toPdfViews,
  ...fromPdfViews,
  ...viewerViews,
  ...imageViews,
  ...utilityViews,
};
