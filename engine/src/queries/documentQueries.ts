import { MAX_PAGE_IMAGE_PIXELS } from "@sheaf/common/limits";
import {
  detectMimeTypeQuery,
  getPageSizesQuery,
  getPdfSummaryQuery,
  renderPageQuery,
  type PreviewImage,
  type RenderPageParams,
} from "@sheaf/common/queries/documentQueries";
import { getDisplayDocument } from "../pdf/getDisplayDocument";
import { getOpenDocument, type PdfDocument } from "../pdf/PdfDocument";
import { renderPage } from "../pdf/rasterizePage";
import { bindQuery, type WorkerFunctions } from "../worker/bindings";
import { callRasterModule } from "../worker/remoteClients";
import type { TaskContext } from "../worker/TaskContext";
import { detectMimeType } from "./detectMimeType";
import { getPdfSummary } from "./getPdfSummary";

export async function writePagePreview(
  document: PdfDocument,
  { pageIndex, pixelWidth, region }: RenderPageParams,
  context: TaskContext,
): Promise<PreviewImage> {
  const raster = await renderPage(document, pageIndex, {
    region,
    pixelsPerPoint:
      pixelWidth / (region?.w ?? document.getPageSize(pageIndex).width),
    maxPixelCount: MAX_PAGE_IMAGE_PIXELS,
  });
  return callRasterModule("writePreview", { raster, format: "jpg" }, context);
}

export const documentQueries: WorkerFunctions = {
  ...bindQuery(detectMimeTypeQuery, detectMimeType),

  ...bindQuery(getPdfSummaryQuery, getPdfSummary),

  ...bindQuery(getPageSizesQuery, async (file, _params, context) => {
    const document = await getOpenDocument(file, context);
    return Array.from({ length: document.pageCount }, (_, pageIndex) =>
      document.getPageSize(pageIndex),
    );
  }),

  ...bindQuery(renderPageQuery, async (file, params, context) =>
    writePagePreview(await getDisplayDocument(file, context), params, context),
  ),
};
