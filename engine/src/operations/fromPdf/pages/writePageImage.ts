import type { OperationOutput } from "@sheaf/common/bridge/protocol";
import { POINTS_PER_INCH } from "@sheaf/common/geometry/lengthUnits";
import { MAX_CANVAS_PIXELS } from "@sheaf/common/limits";
import type { PageImageFormat } from "@sheaf/common/tools/fromPdf/fromPdfTools";
import { MAX_WEBP_SIDE_PIXELS, WEBP_QUALITY } from "../../../images/webp";
import type { PdfDocument } from "../../../pdf/PdfDocument";
import { renderPage } from "../../../pdf/rasterizePage";
import type { TaskContext } from "../../../worker/TaskContext";
import { formatOrdinal } from "../formatOrdinal";
import { encodePicture } from "./encodePicture";

export async function writePageImage(
  document: PdfDocument,
  pageIndex: number,
  context: TaskContext,
  { format, dpi }: { format: PageImageFormat; dpi: number },
): Promise<OperationOutput> {
  document.trimMemory();
  const { width, height } = document.getPageSize(pageIndex);
  const raster = await renderPage(document, pageIndex, {
    pixelsPerPoint: Math.min(
      dpi / POINTS_PER_INCH,
      MAX_WEBP_SIDE_PIXELS / Math.max(width, height),
    ),
    maxPixelCount: MAX_CANVAS_PIXELS,
  });
  const { bytes, extension } = await encodePicture(
    raster,
    format === "jpg" ? "jpg" : "png",
  );
  let file = await context.writeFile(bytes, extension);
  // WebKit cannot encode WEBP.
  if (format === "webp")
    file = await context.callHost("convertImage", {
      file,
      format,
      quality: WEBP_QUALITY,
    });
  return {
    file,
    extension: format,
    label: formatOrdinal(pageIndex, document.pageCount),
  };
}
