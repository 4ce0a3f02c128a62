import { captionSchema } from "@sheaf/common/images/captions";
import type { ToolViews } from "../tools/ToolView";
import {
  CompressImageResult,
  ImageTextResult,
  MetadataResult,
  SkippedPictures,
} from "./components/ImageResults";
import { AdjustScreen } from "./screens/AdjustScreen";
import { CompressImageScreen } from "./screens/CompressImageScreen";
import { ConvertScreen } from "./screens/ConvertScreen";
import { CropImageScreen } from "./screens/CropImageScreen";
import { FiltersScreen } from "./screens/FiltersScreen";
import { ImageToTextScreen } from "./screens/ImageToTextScreen";
import { MetadataScreen } from "./screens/MetadataScreen";
import { ResizeImageScreen } from "./screens/ResizeImageScreen";
import { RotateImageScreen } from "./screens/RotateImageScreen";
import { TextOnImageScreen } from "./screens/TextOnImageScreen";
import { UpscaleScreen } from "./screens/UpscaleScreen";
import { WatermarkImageScreen } from "./screens/WatermarkImageScreen";
import { t } from "i18next";

const CONVERSION_VIEW = {
  Workspace: ConvertScreen,
  ResultDetails: SkippedPictures,
};

export const imageViews: ToolViews = {
  "compress-image": {
    Workspace: CompressImageScreen,
    ResultDetails: CompressImageResult,
  },
  "resize-image": {
    Workspace: ResizeImageScreen,
    ResultDetails: SkippedPictures,
  },
  "crop-image": { Workspace: CropImageScreen },
  "circle-crop": { Workspace: CropImageScreen },
  "rotate-image": { Workspace: RotateImageScreen },
  "upscale-image": { Workspace: UpscaleScreen },
  "image-filters": { Workspace: FiltersScreen },
  "adjust-image": { Workspace: AdjustScreen },
  "text-on-image": {
    Workspace: TextOnImageScreen,
    getInitialOptions: () => ({
      captions: [captionSchema.parse({ text: t("images.text.initial") })],
    }),
  },
  "watermark-image": {
    Workspace: WatermarkImageScreen,
    getInitialOptions: () => ({ text: t("images.watermark.initial") }),
  },
  "image-to-jpg": CONVERSION_VIEW,
  "image-to-png": CONVERSION_VIEW,
  "image-to-webp": CONVERSION_VIEW,
  "remove-image-metadata": {
    Workspace: MetadataScreen,
    ResultDetails: MetadataResult,
  },
  "image-to-text": {
    Workspace: ImageToTextScreen,
    ResultDetails: ImageTextResult,
  },
};
