import { ToolError } from "@sheaf/common/errors/ToolError";
import { getDisplayedSize } from "@sheaf/common/geometry/pageTransform";
import { MAX_PAGE_IMAGE_PIXELS } from "@sheaf/common/limits";
import type { InputInfo } from "@sheaf/common/model/files";
import type { PreviewImage } from "@sheaf/common/queries/documentQueries";
import type { LayoutPreviewParams } from "@sheaf/common/queries/layoutQueries";
import { getPagesPerSheet } from "@sheaf/common/tools/layout/geometryTools";
import { parseOptions } from "@sheaf/common/tools/validateOptions";
import type { Raster } from "../../messaging/Raster";
import { openPdfObjects } from "../../pdf/objects/openPdfObjects";
import { saveExcerpt } from "../../pdf/objects/saveExcerpt";
import { savePdfObjects } from "../../pdf/objects/savePdfObjects";
import { renderPage } from "../../pdf/rasterizePage";
import { withDocument } from "../../pdf/withDocument";
import { cachePerFile } from "../../worker/fileCache";
import { callRasterModule } from "../../worker/remoteClients";
import type { TaskContext } from "../../worker/TaskContext";
import { assertHasRealPages } from "./assertHasRealPages";
import { getLoader, readLayoutPages } from "./PageLayout";
import { PAGE_LAYOUTS } from "./pageLayouts";

const getPreviewSource = cachePerFile(async (file, context) => {
  const sourcePdf = await openPdfObjects(file, context);
  assertHasRealPages(sourcePdf);
  const inputPageSizes = readLayoutPages(sourcePdf).map(({ geometry }) =>
    getDisplayedSize(geometry),
  );
  return { sourcePdf, inputPageSizes };
});

function rasterizeFirstPage(
  bytes: Uint8Array,
  maxSidePixels: number,
): Promise<Raster> {
  return withDocument(bytes, null, (document) => {
    const { width, height } = document.getPageSize(0);
    return renderPage(document, 0, {
      pixelsPerPoint: maxSidePixels / Math.max(width, height),
      maxPixelCount: MAX_PAGE_IMAGE_PIXELS,
    });
  });
}

/** Runs a layout on only the pages that one output page needs, so its cost does not grow with the file. */
export async function previewLayout(
  input: InputInfo,
  params: LayoutPreviewParams,
  context: TaskContext,
  attachments: readonly InputInfo[],
): Promise<PreviewImage> {
  const { toolId, locale } = params;
  const layout = PAGE_LAYOUTS.find(({ tool }) => tool.id === toolId);
  if (!layout)
    throw new ToolError("UNKNOWN_TOOL", `toolId "${toolId}" has no PageLayout`);
  const { sourcePdf, inputPageSizes } = await getPreviewSource(input, context);

  const pageCount = getPagesPerSheet(toolId, params.options ?? {});
  const firstPageIndex = params.pageIndex * pageCount;
  const pdf = await getLoader(layout)(
    saveExcerpt(sourcePdf, firstPageIndex, pageCount),
    null,
  );
  if (params.options) {
    const options = parseOptions(layout.tool, params.options, [input]);
    const pages = readLayoutPages(pdf, firstPageIndex);
    await layout.applyLayout({
      pdf,
      pages,
      inputPageSizes,
      input,
      options,
      attachments,
      locale,
      context,
    });
  }

  const raster = await rasterizeFirstPage(
    savePdfObjects(pdf),
    params.maxSidePixels,
  );
  return callRasterModule("writePreview", { raster, format: "jpg" }, context);
}
