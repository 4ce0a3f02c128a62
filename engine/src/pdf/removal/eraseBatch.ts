import type { PdfStream } from "@libpdf/core";
import { releaseBuffer } from "../../bytes/releaseBuffer";
import type { ObjectModel } from "../objects/ObjectModel";
import { loadPdfObjects } from "../objects/openPdfObjects";
import { withDocument } from "../withDocument";
import { clearTagText, type DescribedContent } from "./clearTagText";
import { compactBilevelImage } from "./compactBilevelImage";
import type { PageRemoval } from "./ContentRemoval";
import { createExcerpt, type SourcePage } from "./createExcerpt";
import { eraseExcerpt } from "./eraseExcerpt";
import { ExcerptImporter } from "./ExcerptImporter";
import { findNestedContent } from "./hasUnreachableContent";
import { replacePageWithRaster } from "./replacePageWithRaster";

interface BatchPage extends SourcePage {
  removal: PageRemoval;
  describedContents: DescribedContent[];
}

interface BatchResult {
  newStreams: PdfStream[];
  rasterizedPageIndexes: number[];
}

/**
 * Has `erase` edit an excerpt of `pages`, and moves the result into `pdf`.
 * PDFium walks its whole document for each page that it rewrites.
 */
export async function eraseBatch(
  pdf: ObjectModel,
  pages: readonly BatchPage[],
  erase: typeof eraseExcerpt = eraseExcerpt,
): Promise<BatchResult> {
  const excerpt = createExcerpt(pdf, pages);
  const erased = await erase({
    bytes: excerpt.bytes,
    pages: pages.map(({ removal, uses, describedContents }, pageIndex) => ({
      removal: { ...removal, pageIndex },
      nestedContent: findNestedContent(pdf, uses),
      hasDescribedContent: describedContents.length > 0,
    })),
  });

  const edited = await loadPdfObjects(erased.bytes, null, pages.length);
  const importer = new ExcerptImporter(pdf, edited, excerpt.sourceRefs);
  const rasterizedPageIndexes: number[] = [];
  for (const { removal, affectedContentIds, isClean } of erased.pages) {
    const page = pages[removal.pageIndex]!;
    clearTagText(page.describedContents, affectedContentIds);
    if (isClean) {
      importer.importPage(removal.pageIndex, page.dict);
      continue;
    }
    rasterizedPageIndexes.push(page.removal.pageIndex);
    await withDocument(excerpt.bytes, null, (document) =>
      replacePageWithRaster(pdf, page.dict, document, removal),
    );
  }
  for (const { bytes } of [excerpt, erased]) releaseBuffer(bytes.buffer);
  for (const stream of importer.newStreams) compactBilevelImage(pdf, stream);
  return { newStreams: importer.newStreams, rasterizedPageIndexes };
}
