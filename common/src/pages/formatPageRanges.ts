import type { PageRange } from "./pageRanges";

export function formatPageRange({ startPage, endPage }: PageRange): string {
  return startPage === endPage ? `${startPage}` : `${startPage}-${endPage}`;
}

/** Returns the text, such as `1-3, 5`, that names the zero-based `pageIndexes` in their order. */
export function formatPageRanges(pageIndexes: readonly number[]): string {
  const ranges: PageRange[] = [];
  for (const pageIndex of pageIndexes) {
    const lastRange = ranges[ranges.length - 1];
    if (lastRange?.endPage === pageIndex) lastRange.endPage++;
    else ranges.push({ startPage: pageIndex + 1, endPage: pageIndex + 1 });
  }
  return ranges.map(formatPageRange).join(", ");
}
