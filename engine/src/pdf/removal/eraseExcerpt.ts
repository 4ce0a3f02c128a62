import type { PdfDocument } from "../PdfDocument";
import { saveDocument } from "../saveDocument";
import { withDocument } from "../withDocument";
import { listAffectedContentIds } from "./clearTagText";
import type { PageRemoval } from "./ContentRemoval";
import { erasePage } from "./erasePage";
import {
  hasUnreachableContent,
  type NestedContent,
} from "./hasUnreachableContent";
import { isPageClean } from "./isPageClean";

interface ExcerptPage {
  removal: PageRemoval;
  nestedContent: NestedContent;
  hasDescribedContent: boolean;
}

interface ErasedPage {
  removal: PageRemoval;
  affectedContentIds: number[];
  isClean: boolean;
}

function editPage(
  document: PdfDocument,
  { removal, nestedContent, hasDescribedContent }: ExcerptPage,
): ErasedPage {
  return {
    removal,
    affectedContentIds: hasDescribedContent
      ? listAffectedContentIds(document, removal)
      : [],
    isClean:
      !hasUnreachableContent(document, removal, nestedContent) &&
      erasePage(document, removal),
  };
}

/** Edits an excerpt in PDFium, and verifies what PDFium saved. Any worker can run it. */
export async function eraseExcerpt(excerpt: {
  bytes: Uint8Array;
  pages: ExcerptPage[];
}): Promise<{ bytes: Uint8Array; pages: ErasedPage[] }> {
  const { pages, bytes } = await withDocument(
    excerpt.bytes,
    null,
    (document) => ({
      pages: excerpt.pages.map((page) => editPage(document, page)),
      bytes: saveDocument(document),
    }),
  );
  await withDocument(bytes, null, (document) => {
    for (const page of pages)
      page.isClean &&= isPageClean(document, page.removal);
  });
  return { bytes, pages };
}
