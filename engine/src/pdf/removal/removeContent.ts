import { PdfStream } from "@libpdf/core";
import { chunkItems } from "@sheaf/common/collections/chunkItems";
import { toPdfRect } from "@sheaf/common/geometry/pageTransform";
import { MEGABYTE } from "@sheaf/common/limits";
import { clamp } from "@sheaf/common/math/clamp";
import { createPageIndexError } from "@sheaf/common/pages/createPageIndexError";
import { mapConcurrently } from "../../concurrency/mapConcurrently";
import { getPoolSize, MAX_POOLED_FILE_BYTES } from "../../messaging/poolSize";
import { createPoolClient } from "../../worker/remoteClients";
import type { TaskContext } from "../../worker/TaskContext";
import { removeXmpThumbnails } from "../content/removeXmpThumbnails";
import { ResourceWalker } from "../content/ResourceWalker";
import type { ObjectModel } from "../objects/ObjectModel";
import { getContentStreams } from "../objects/PageContentWriter";
import { readPageGeometry } from "../objects/readPageGeometry";
import { blankReplacedStreams } from "./blankReplacedStreams";
import { listDescribedContent } from "./clearTagText";
import {
  createPageRemoval,
  type ContentRemoval,
  type PageRemoval,
} from "./ContentRemoval";
import { eraseBatch } from "./eraseBatch";
import { eraseExcerpt } from "./eraseExcerpt";
import { removeCoveredAnnotations } from "./removeCoveredAnnotations";

const MAX_BATCH_PAGE_COUNT = 6;
/** An excerpt is copied several times, and PDFium keeps its images decoded. */
const MAX_BATCH_BYTES = 2 * MEGABYTE;
/** Entries of a page that can hold a copy of its content. */
const COPY_KEYS = ["Thumb", "PieceInfo", "Metadata"];

interface RemovalControls {
  /** With it, a pool of workers edits the pages. */
  context?: TaskContext;
  onProgress?(completedCount: number, totalCount: number): void;
}

const callEraser = createPoolClient<{ eraseExcerpt: typeof eraseExcerpt }>(
  "eraser",
);

function groupByPage(
  pdf: ObjectModel,
  removals: readonly ContentRemoval[],
): PageRemoval[] {
  const pages = new Map<number, PageRemoval>();
  for (const { pageIndex, rect, scope } of removals) {
    const dict = pdf.getPage(pageIndex)?.dict;
    if (!dict) throw createPageIndexError(pageIndex, pdf.getPageCount());
    if (rect.w <= 0 || rect.h <= 0) continue;
    const page = pages.get(pageIndex) ?? createPageRemoval(pageIndex);
    page[scope].push(toPdfRect(rect, readPageGeometry(pdf, dict)));
    pages.set(pageIndex, page);
  }
  return [...pages.values()];
}

/**
 * Removes the selected content from `pdf`, which must then be saved as a full
 * rewrite. It paints nothing. Returns the indexes of the pages that could be
 * cleaned only by rasterizing them. docs/content-removal.md has the method.
 */
export async function removeContent(
  pdf: ObjectModel,
  removals: readonly ContentRemoval[],
  { context, onProgress }: RemovalControls = {},
): Promise<number[]> {
  const pageRemovals = groupByPage(pdf, removals);
  if (pageRemovals.length === 0) return [];
  removeCoveredAnnotations(pdf, pageRemovals);
  removeXmpThumbnails(pdf);

  const walker = new ResourceWalker(pdf);
  const described = listDescribedContent(pdf);
  const affectedStreams = new Set<PdfStream>();
  const pageContents = pageRemovals
    .flatMap(({ pageIndex }) =>
      getContentStreams(pdf, pdf.getPage(pageIndex)!.dict),
    )
    .filter((stream) => !stream.has("BBox"));
  const fileBytes = pdf.source.bytes.length;
  const pagesPerBatch = clamp(
    Math.floor((MAX_BATCH_BYTES * pdf.getPageCount()) / fileBytes),
    1,
    MAX_BATCH_PAGE_COUNT,
  );
  const batches = chunkItems(pageRemovals, pagesPerBatch);
  const isPooled =
    context && batches.length > 1 && fileBytes <= MAX_POOLED_FILE_BYTES;
  const erase: typeof eraseExcerpt = isPooled
    ? (excerpt) => callEraser("eraseExcerpt", excerpt, context)
    : eraseExcerpt;
  const results = await mapConcurrently(
    batches,
    isPooled ? getPoolSize() : 1,
    async (batch, index) => {
      onProgress?.(index * pagesPerBatch, pageRemovals.length);
      const pages = batch.map((removal) => {
        const { dict } = pdf.getPage(removal.pageIndex)!;
        for (const key of COPY_KEYS) dict.delete(key);
        const describedContents = described.filter(({ page }) => page === dict);
        return {
          removal,
          dict,
          describedContents,
          uses: walker.listUses(dict),
        };
      });
      const result = await eraseBatch(pdf, pages, erase);
      const drawn = pages.flatMap(({ uses }) =>
        uses.map((use) => use.resource),
      );
      for (const stream of [...drawn, ...result.newStreams])
        if (stream instanceof PdfStream) affectedStreams.add(stream);
      return result;
    },
  );
  blankReplacedStreams(
    pdf,
    affectedStreams,
    pageRemovals.map(({ pageIndex }) => pageIndex),
    new Set(pageContents),
  );
  return results.flatMap(({ rasterizedPageIndexes }) => rasterizedPageIndexes);
}
