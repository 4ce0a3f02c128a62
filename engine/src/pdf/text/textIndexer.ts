import { PdfDocument } from "../PdfDocument";
import type { PageTextOptions } from "./readPageText";
import { SearchIndex, type IndexedPage } from "./SearchIndex";

// A pool worker indexes one file and ends with its task.
let searchIndex: SearchIndex | undefined;

export async function openDocument(params: {
  buffer: ArrayBuffer;
  password: string | null;
  options?: PageTextOptions;
}): Promise<void> {
  searchIndex = new SearchIndex(
    await PdfDocument.open(new Uint8Array(params.buffer), params.password),
    params.options,
  );
}

export function indexPages(
  pageIndexes: number[],
): [pageIndex: number, page: IndexedPage][] {
  return pageIndexes.map((pageIndex) => {
    if (!searchIndex)
      throw new Error("indexPages was called before openDocument");
    return [pageIndex, searchIndex.getPage(pageIndex)];
  });
}
