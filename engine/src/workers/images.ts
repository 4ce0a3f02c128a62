import { compressImageTool } from "@sheaf/common/tools/images/compressImageTool";
import {
  circleCropTool,
  cropImageTool,
} from "@sheaf/common/tools/images/framingTools";
import {
  imageToJpgTool,
  imageToPngTool,
  imageToTextTool,
  imageToWebpTool,
  removeImageMetadataTool,
} from "@sheaf/common/tools/images/imageTools";
import {
  resizeImageTool,
  upscaleImageTool,
} from "@sheaf/common/tools/images/scalingTools";
import {
  bindImageTool,
  bindRasterTool,
} from "../operations/images/bindImageTool";
import { compressImage } from "../operations/images/compressImage";
import { convertImage } from "../operations/images/convertImage";
import { cropCircle, cropImage } from "../operations/images/cropImage";
import { getStrippedFile } from "../operations/images/imageFiles";
import { bindRasterEdit, RASTER_EDITS } from "../operations/images/rasterEdits";
import { recognizeImage } from "../operations/images/recognizeImage";
import { resizeImage, upscaleImage } from "../operations/images/scaleImage";
import { imageMeasurements } from "../queries/imageMeasurements";
import { imagePreviews } from "../queries/imagePreviews";
import { bindOperation } from "../worker/bindings";
import { serveWorker } from "../worker/serveWorker";

serveWorker(
  Object.assign(
    { ...imagePreviews, ...imageMeasurements },
    ...RASTER_EDITS.map(bindRasterEdit),
    bindRasterTool(resizeImageTool, resizeImage),
    bindRasterTool(upscaleImageTool, upscaleImage),
    bindRasterTool(cropImageTool, cropImage),
    bindRasterTool(circleCropTool, cropCircle, "png"),
    bindImageTool(compressImageTool, compressImage),
    bindImageTool(imageToJpgTool, (request) => convertImage(request, "jpg")),
    bindImageTool(imageToPngTool, (request) => convertImage(request, "png")),
    bindImageTool(imageToWebpTool, (request) => convertImage(request, "webp")),
    bindImageTool(removeImageMetadataTool, ({ image, context }) =>
      getStrippedFile(image, context),
    ),
    bindOperation(imageToTextTool, recognizeImage),
  ),
);
