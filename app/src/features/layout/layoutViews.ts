import { t } from "i18next";
import { CompareResult } from "../compare/components/CompareResult";
import { CompareScreen } from "../compare/screens/CompareScreen";
import { RasterizedPagesWarning } from "../redact/components/PagesWarning";
import type { ToolViews } from "../tools/ToolView";
import { AnnotationResult } from "./components/AnnotationResult";
import { MetadataForm } from "./components/MetadataForm";
import { CropScreen } from "./screens/CropScreen";
import { HeaderFooterScreen } from "./screens/HeaderFooterScreen";
import { LayoutScreen } from "./screens/LayoutScreen";
import { PageNumbersScreen } from "./screens/PageNumbersScreen";
import { ResizeScreen } from "./screens/ResizeScreen";
import { WatermarkScreen } from "./screens/WatermarkScreen";

export const layoutViews: ToolViews = {
  crop: { Workspace: CropScreen, ResultDetails: RasterizedPagesWarning },
  resize: { Workspace: ResizeScreen },
  "page-numbers": { Workspace: PageNumbersScreen },
  "header-footer": { Workspace: HeaderFooterScreen },
  watermark: {
    Workspace: WatermarkScreen,
    getInitialOptions: () => ({
      text: t("layout.watermarkTexts.confidential"),
    }),
  },
  "n-up": { Workspace: LayoutScreen },
  compare: { Workspace: CompareScreen, ResultDetails: CompareResult },
  flatten: { Workspace: LayoutScreen, ResultDetails: AnnotationResult },
  "remove-annotations": {
    Workspace: LayoutScreen,
    ResultDetails: AnnotationResult,
  },
  "edit-metadata": { Form: MetadataForm },
};
