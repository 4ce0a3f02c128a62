import type { FileHandle } from "@sheaf/common/bridge/protocol";
import { MAX_CANVAS_PIXELS } from "@sheaf/common/limits";
import { parsePageSelection } from "@sheaf/common/pages/pageRanges";
import type {
  PageImageFormat,
  PageImageOptions,
} from "@sheaf/common/tools/fromPdf/fromPdfTools";
import { mapConcurrently } from "../../mapConcurrently";
import type { Raster } from "../../messaging/Raster";
import { assertHasContent } from "../../pdf/extraction/readPageContent";
import { getDisplayDocument } from "../../pdf/getDisplayDocument";
import { renderPage } from "../../pdf/rasterizePage";
import type { OperationInputs } from "../../worker/bindings";
import type { OperationContext } from "../../worker/OperationContext";
import type { TaskContext } from "../../worker/TaskContext";
import { encodePicture } from "./encodePicture";
import { formatOrdinal } from "./formatOrdinal";

const POINTS_PER_INCH = 72;
/** The limit of WEBP. */
const MAX_SIDE_PIXELS = 16_383;
const WEBP_QUALITY = 0.85;
/** One page renders while others are encoded and written. */
const PENDING_PAGE_COUNT = 3;

async function writePageImage(
  raster: Raster,
  format: PageImageFormat,
  context: TaskContext,
): Promise<FileHandle> {
  const { bytes, extension } = await encodePicture(
    raster,
    format === "jpg" ? "jpg" : "png",
    context,
  );
  const file = await context.writeFile(bytes, extension);
  return format === "webp"
    ? context.callHost("convertImage", { file, format, quality: WEBP_QUALITY })
    : file;
}

export async function convertToImages(
  format: PageImageFormat,
  [input]: OperationInputs,
  { dpi, pageRanges }: PageImageOptions,
  context: OperationContext,
): Promise<void> {
  const document = await getDisplayDocument(input, context);
  assertHasContent(document);
  const pageIndexes = parsePageSelection(pageRanges, document.pageCount);
  let completedCount = 0;
  const outputs = await mapConcurrently(
    pageIndexes,
    PENDING_PAGE_COUNT,
    async (pageIndex) => {
      const { width, height } = document.getPageSize(pageIndex);
      const raster = await renderPage(
        await getDisplayDocument(input, context),
        pageIndex,
        {
          pixelsPerPoint: Math.min(
            dpi / POINTS_PER_INCH,
            MAX_SIDE_PIXELS / Math.max(width, height),
          ),
          maxPixelCount: MAX_CANVAS_PIXELS,
        },
      );
      const file = await writePageImage(raster, format, context);
      context.reportProgress(++completedCount, pageIndexes.length);
      return { file, label: formatOrdinal(pageIndex, document.pageCount) };
    },
  );
  for (const { file, label } of outputs)
    context.addOutput(file, { extension: format, label });
}
