import type { InputInfo } from "@sheaf/common/model/files";
import {
  detectCornersQuery,
  renderScanQuery,
} from "@sheaf/common/queries/scanQueries";
import type { CameraOptions } from "@sheaf/common/tools/toPdf/cameraTool";
import {
  WHOLE_PHOTO,
  type Quadrilateral,
  type ScanFilter,
  type ScanPage,
} from "@sheaf/common/toPdf/ScanPage";
import { decodeImage } from "../../../images/decodeImage";
import { encodePhoto } from "../../../images/embedImage";
import { loadImage, type EncodedImage } from "../../../images/loadImage";
import type { Raster } from "../../../messaging/Raster";
import type * as scannerModule from "../../../webview/modules/scanner";
import { bindQuery, type WorkerFunctions } from "../../../worker/bindings";
import { cachePerFile } from "../../../worker/fileCache";
import type { OperationContext } from "../../../worker/OperationContext";
import {
  callRasterModule,
  createPageModuleClient,
} from "../../../worker/remoteClients";
import type { TaskContext } from "../../../worker/TaskContext";
import { cleanScan } from "./cleanScan";
import { writePhotoPages } from "./photosToPdf";

/** About 250 dpi for a sheet of A4 that fills the photo. */
const OUTPUT_LIMITS = { maxSidePixels: 3000 };
/** Corners are always detected at this size, so the preview and the PDF agree. */
const PREVIEW_LIMITS = { maxSidePixels: 1400 };
const SCAN_QUALITY = 0.8;

const callScanner = createPageModuleClient<typeof scannerModule>("scanner");

/** Sending a Raster to the page detaches it, so a cached one is copied first. */
function copyRaster(raster: Raster): Raster {
  return { ...raster, buffer: raster.buffer.slice(0) };
}

async function analyzePhoto(
  image: EncodedImage,
  context: TaskContext,
): Promise<{ raster: Raster; corners: Quadrilateral | null }> {
  const raster = await decodeImage(image, PREVIEW_LIMITS, context);
  const corners = await callScanner(
    "detectCorners",
    copyRaster(raster),
    context,
  );
  return { raster, corners };
}

async function scanRaster(
  photo: Raster,
  { corners = WHOLE_PHOTO, quarterTurns }: ScanPage,
  filter: ScanFilter,
  context: TaskContext,
): Promise<Raster> {
  const page = await callScanner(
    "straightenPage",
    { photo, corners, quarterTurns },
    context,
  );
  if (filter !== "none") cleanScan(page, filter);
  return page;
}

export function convertCameraPhotos(
  inputs: readonly InputInfo[],
  { pages, filter, pageSize }: CameraOptions,
  context: OperationContext,
): Promise<void> {
  async function scanPhoto(
    input: InputInfo,
    inputIndex: number,
  ): Promise<EncodedImage> {
    const image = await loadImage(input, context);
    const page = { quarterTurns: 0, ...pages[inputIndex] };
    page.corners ??= (await analyzePhoto(image, context)).corners ?? undefined;
    const photo = await decodeImage(image, OUTPUT_LIMITS, context);
    const scan = await scanRaster(photo, page, filter, context);
    return encodePhoto(scan, SCAN_QUALITY);
  }

  return writePhotoPages(
    inputs,
    { pageSize, orientation: "auto", margin: "none", photosPerPage: 1 },
    context,
    scanPhoto,
  );
}

const getAnalysis = cachePerFile(async (file, context) =>
  analyzePhoto(await loadImage(file, context), context),
);

export const scanQueries: WorkerFunctions = {
  ...bindQuery(
    detectCornersQuery,
    async (file, _params, context) =>
      (await getAnalysis(file, context)).corners,
  ),

  ...bindQuery(renderScanQuery, async (file, { filter, ...page }, context) => {
    const analysis = await getAnalysis(file, context);
    page.corners ??= analysis.corners ?? undefined;
    const photo = copyRaster(analysis.raster);
    const raster = await scanRaster(photo, page, filter, context);
    return callRasterModule("writePreview", { raster, format: "jpg" }, context);
  }),
};
