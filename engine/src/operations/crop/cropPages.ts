import { chunkItems } from "@sheaf/common/collections/chunkItems";
import { toBoxRect, toPdfBox } from "@sheaf/common/geometry/pageTransform";
import { LARGE_JOB_BYTES } from "@sheaf/common/limits";
import type { InputInfo } from "@sheaf/common/model/files";
import { parsePageSelection } from "@sheaf/common/pages/pageRanges";
import {
  CROP_WORKER,
  type CropOptions,
} from "@sheaf/common/tools/layout/geometryTools";
import type { RemovalReport } from "@sheaf/common/tools/removalReport";
import { mapConcurrently } from "../../concurrency/mapConcurrently";
import { getPoolSize } from "../../messaging/poolSize";
import type { ObjectModel } from "../../pdf/objects/ObjectModel";
import { openPdfObjects } from "../../pdf/objects/openPdfObjects";
import { writeRewrittenOutput } from "../../pdf/objects/savePdfObjects";
import { createPageRemoval } from "../../pdf/removal/ContentRemoval";
import { removeContent } from "../../pdf/removal/removeContent";
import { removeCoveredAnnotations } from "../../pdf/removal/removeCoveredAnnotations";
import type { OperationInputs } from "../../worker/bindings";
import type { OperationContext } from "../../worker/OperationContext";
import { createPoolClient } from "../../worker/remoteClients";
import { assertHasRealPages } from "../layout/assertHasRealPages";
import { setPageBox } from "../layout/geometry/setPageBox";
import { readLayoutPages } from "../layout/PageLayout";
import { clearOutsidePixels } from "./clearOutsidePixels";
import { planCrops, type PageCrop } from "./planCrops";

const PAGES_PER_BATCH = 24;

const callPoolWorker = createPoolClient<{ planCrops: typeof planCrops }>(
  CROP_WORKER,
);

async function planAllCrops(
  input: InputInfo,
  options: CropOptions,
  context: OperationContext,
): Promise<PageCrop[]> {
  const selectedIndexes = parsePageSelection(
    options.pageRanges,
    input.pageCount ?? 0,
  );
  const batches = chunkItems(selectedIndexes, PAGES_PER_BATCH);
  // Every pool worker holds its own copy of the file.
  const usesPool = batches.length > 2 && input.sizeBytes <= LARGE_JOB_BYTES;
  let completedCount = 0;
  const crops = await mapConcurrently(
    batches,
    usesPool ? getPoolSize() : 1,
    async (pageIndexes) => {
      const params = { input, pageIndexes, options };
      const batchCrops = await (usesPool
        ? callPoolWorker("planCrops", params, context)
        : planCrops(params, context));
      // A page with content to remove is counted once that is done.
      completedCount += batchCrops.filter(
        (crop) => !crop.hasContentOutside,
      ).length;
      context.reportProgress(completedCount, selectedIndexes.length);
      return batchCrops;
    },
  );
  return crops.flat();
}

/** Returns the indexes of the pages that were rasterized. */
function removeOutsideContent(
  pdf: ObjectModel,
  crops: readonly PageCrop[],
  context: OperationContext,
): Promise<number[]> {
  const removals = crops
    .filter(({ hasContentOutside }) => hasContentOutside)
    .map(({ pageIndex, rect }) => ({
      pageIndex,
      rect,
      scope: "outside" as const,
    }));
  return removeContent(pdf, removals, {
    context,
    onProgress: (count) =>
      context.reportProgress(
        crops.length - removals.length + count,
        crops.length,
      ),
  });
}

export async function cropPages(
  [input]: OperationInputs,
  options: CropOptions,
  context: OperationContext,
): Promise<RemovalReport> {
  const crops = await planAllCrops(input, options, context);
  const pdf = await openPdfObjects(input, context);
  assertHasRealPages(pdf);
  const rasterizedPageIndexes = await removeOutsideContent(pdf, crops, context);
  const pages = readLayoutPages(pdf);
  const annotationRemovals = crops.map(({ pageIndex, rect }) => {
    const { dict, geometry } = pages[pageIndex]!;
    const box = toPdfBox(rect, geometry);
    setPageBox(dict, box);
    return createPageRemoval(pageIndex, { outside: [toBoxRect(box)] });
  });
  removeCoveredAnnotations(pdf, annotationRemovals);
  // Trimming cuts off only blank margins, which hide nothing.
  if (options.box)
    await clearOutsidePixels(
      pdf,
      new Set(crops.map(({ pageIndex }) => pageIndex)),
      context,
    );
  await writeRewrittenOutput(pdf, context);
  return { rasterizedPageIndexes };
}
