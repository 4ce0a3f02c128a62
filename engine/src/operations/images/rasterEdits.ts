import type { InputInfo } from "@sheaf/common/model/files";
import type { OptionValues } from "@sheaf/common/model/job";
import {
  adjustImageTool,
  imageFiltersTool,
} from "@sheaf/common/tools/images/colorTools";
import { rotateImageTool } from "@sheaf/common/tools/images/framingTools";
import {
  textOnImageTool,
  watermarkImageTool,
} from "@sheaf/common/tools/images/markTools";
import type { ToolDefinition } from "@sheaf/common/tools/ToolDefinition";
import type { Raster } from "../../messaging/Raster";
import type { WorkerFunctions } from "../../worker/bindings";
import type { TaskContext } from "../../worker/TaskContext";
import { bindRasterTool } from "./bindImageTool";
import { FILTER_GRADES } from "./color/filterGrades";
import { gradeRaster } from "./color/gradeRaster";
import { decodeAtFullSize } from "./imageFiles";
import { paintCaptions } from "./marks/captions";
import { paintWatermark } from "./marks/watermark";
import { rotateRaster } from "./rotateRaster";

/** An edit that a preview applies to a small copy of a picture, and a Job to all its pixels. */
interface RasterEdit<Options = OptionValues> {
  tool: ToolDefinition<Options>;
  /** May overwrite or detach `raster`. */
  applyEdit(
    raster: Raster,
    request: {
      options: Options;
      attachments: readonly InputInfo[];
      context: TaskContext;
    },
  ): Raster | Promise<Raster>;
}

function defineEdit<Options>(
  tool: ToolDefinition<Options>,
  applyEdit: RasterEdit<Options>["applyEdit"],
): RasterEdit<Options> {
  return { tool, applyEdit };
}

export const RASTER_EDITS: RasterEdit[] = [
  defineEdit(rotateImageTool, (raster, { options }) =>
    rotateRaster(raster, options),
  ),
  defineEdit(adjustImageTool, (raster, { options }) =>
    gradeRaster(raster, options),
  ),
  defineEdit(imageFiltersTool, (raster, { options }) =>
    gradeRaster(raster, FILTER_GRADES[options.filter], options.intensity),
  ),
  defineEdit(textOnImageTool, (raster, { options, context }) =>
    paintCaptions(raster, options.captions, context),
  ),
  defineEdit(watermarkImageTool, paintWatermark),
];

export function bindRasterEdit({
  tool,
  applyEdit,
}: RasterEdit): WorkerFunctions {
  return bindRasterTool(tool, async ({ image, options, context }) =>
    applyEdit(await decodeAtFullSize(image, context), {
      options,
      context,
      attachments: context.attachments,
    }),
  );
}
