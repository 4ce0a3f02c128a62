import type { PDF, PdfStream } from "@libpdf/core";
import { loadPdfObjects } from "../objects/openPdfObjects";
import { saveDocument } from "../saveDocument";
import { withDocument } from "../withDocument";
import { clearTagText, type DescribedContent } from "./clearTagText";
import type { PageRemoval } from "./ContentRemoval";
import { createExcerpt, type SourcePage } from "./createExcerpt";
import { erasePage } from "./erasePage";
import { ExcerptImporter } from "./ExcerptImporter";
import { hasUnreachableContent } from "./hasUnreachableContent";
import { isPageClean } from "./isPageClean";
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
 * Edits an excerpt in PDFium, verifies what PDFium saved, and moves the result
 * into `pdf`. PDFium walks its whole document for each page that it rewrites.
 */
export async function eraseBatch(
  pdf: PDF,
  pages: readonly BatchPage[],
): Promise<BatchResult> {
  const excerpt = createExcerpt(pdf, pages);
  const removals = pages.map(({ removal }, pageIndex) => ({
    ...removal,
    pageIndex,
  }));

  const { bytes, erased } = await withDocument(
    excerpt.bytes,
    null,
    (document) => ({
      erased: removals.filter((removal) => {
        const { uses, describedContents } = pages[removal.pageIndex]!;
        clearTagText(document, removal, describedContents);
        return (
          !hasUnreachableContent(document, removal, { pdf, uses }) &&
          erasePage(document, removal)
        );
      }),
      bytes: saveDocument(document),
    }),
  );
  const verified = await withDocument(bytes, null, (document) =>
    erased.filter((removal) => isPageClean(document, removal)),
  );

  const edited = await loadPdfObjects(bytes, null, pages.length);
  const importer = new ExcerptImporter(pdf, edited, excerpt.sourceRefs);
  const rasterizedPageIndexes: number[] = [];
  for (const removal of removals) {
    const page = pages[removal.pageIndex]!;
    if (verified.includes(removal)) {
      importer.importPage(removal.pageIndex, page.dict);
      continue;
    }
    rasterizedPageIndexes.push(page.removal.pageIndex);
    await withDocument(excerpt.bytes, null, (document) =>
      replacePageWithRaster(pdf, page.dict, document, removal),
    );
  }
  return { newStreams: importer.newStreams, rasterizedPageIndexes };
}
