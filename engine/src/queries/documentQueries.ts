import { MAX_PAGE_IMAGE_PIXELS } from "@sheaf/common/limits";
import {
  detectMimeTypeQuery,
  getPageSizesQuery,
  getPdfSummaryQuery,
  renderPageQuery,
} from "@sheaf/common/queries/documentQueries";
import { getOpenDocument } from "../pdf/PdfDocument";
import { rasterizePage } from "../pdf/rasterizePage";
import { readSummary } from "../pdf/readSummary";
import { bindQuery, type WorkerFunctions } from "../worker/bindings";
import { callRasterModule } from "../worker/remoteClients";
import { detectMimeType } from "./detectMimeType";

export const documentQueries: WorkerFunctions = {
  ...bindQuery(detectMimeTypeQuery, detectMimeType),

  ...bindQuery(getPdfSummaryQuery, async (file, _params, context) =>
    readSummary(await getOpenDocument(file, context)),
  ),

  ...bindQuery(getPageSizesQuery, async (file, _params, context) => {
    const document = await getOpenDocument(file, context);
    return Array.from({ length: document.pageCount }, (_, pageIndex) =>
      document.getPageSize(pageIndex),
    );
  }),

  ...bindQuery(
    renderPageQuery,
    async (file, { pageIndex, pixelWidth, region }, context) => {
      const document = await getOpenDocument(file, context);
      const raster = rasterizePage(document, pageIndex, {
        region,
        pixelsPerPoint:
          pixelWidth / (region?.w ?? document.getPageSize(pageIndex).width),
        maxPixelCount: MAX_PAGE_IMAGE_PIXELS,
      });
      return callRasterModule(
        "writePreview",
        { raster, format: "jpg" },
        context,
      );
    },
  ),
};
