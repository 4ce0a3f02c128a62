import { toToolError } from "@sheaf/common/errors/ToolError";
import type { InputInfo } from "@sheaf/common/model/files";
import {
  isImageError,
  type BatchReport,
} from "@sheaf/common/tools/images/imageToolDefaults";
import type { ToolDefinition } from "@sheaf/common/tools/ToolDefinition";
import { loadImage, type EncodedImage } from "../../images/loadImage";
import type { Raster } from "../../messaging/Raster";
import { bindOperation, type WorkerFunctions } from "../../worker/bindings";
import type { OperationContext } from "../../worker/OperationContext";
import {
  encodeImageFile,
  getOutputFormat,
  type ImageFile,
  type OutputFormat,
} from "./imageFiles";

export interface ImageRequest<Options> {
  input: InputInfo;
  image: EncodedImage;
  options: Options;
  context: OperationContext;
}

/** Writes one output per picture. A bad picture is reported, and fails the Job only if all are bad. */
export function bindImageTool<Options>(
  tool: ToolDefinition<Options>,
  createFile: (request: ImageRequest<Options>) => Promise<ImageFile>,
): WorkerFunctions {
  return bindOperation(tool, async (inputs, options, context) => {
    const report: BatchReport = { inputBytes: 0, failures: [] };
    for (const [inputIndex, input] of inputs.entries()) {
      context.reportProgress(inputIndex, inputs.length);
      try {
        const image = await loadImage(input, context);
        const { bytes, extension } = await createFile({
          input,
          image,
          options,
          context,
        });
        await context.writeOutput(bytes, { extension, inputIndex });
        report.inputBytes += input.sizeBytes;
      } catch (thrown) {
        const error = toToolError(thrown);
        report.failures.push({
          fileName: input.name,
          code: error.code,
          details: error.details,
        });
        if (!isImageError(error) || report.failures.length === inputs.length)
          throw thrown;
      }
    }
    return report;
  });
}

/** For a tool that changes pixels. `format` defaults to that of each picture. */
export function bindRasterTool<Options>(
  tool: ToolDefinition<Options>,
  createRaster: (request: ImageRequest<Options>) => Promise<Raster>,
  format?: OutputFormat,
): WorkerFunctions {
  return bindImageTool(tool, async (request) =>
    encodeImageFile(
      await createRaster(request),
      format ?? getOutputFormat(request.image),
      request.context,
    ),
  );
}
