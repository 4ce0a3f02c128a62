import { ResourceWalker } from "../../pdf/content/ResourceWalker";
import type { ObjectModel } from "../../pdf/objects/ObjectModel";
import type { PdfDocument } from "../../pdf/PdfDocument";
import type { ContentRemoval } from "../../pdf/removal/ContentRemoval";
import { createExcerpt } from "../../pdf/removal/createExcerpt";
import { spareGrazedLetters } from "../../pdf/removal/spareGrazedLetters";
import { withDocument } from "../../pdf/withDocument";

/** Narrows `removals` past grazed letters. Those of `changedPageIndexes` are read from `pdf`, since `source` lacks some. */
export async function narrowRemovals(
  pdf: ObjectModel,
  source: PdfDocument,
  removals: readonly ContentRemoval[],
  changedPageIndexes: ReadonlySet<number>,
): Promise<ContentRemoval[]> {
  const narrowed = spareGrazedLetters(
    source,
    removals.filter(({ pageIndex }) => !changedPageIndexes.has(pageIndex)),
  );
  for (const pageIndex of changedPageIndexes) {
    const excerptRemovals = removals
      .filter((removal) => removal.pageIndex === pageIndex)
      .map((removal) => ({ ...removal, pageIndex: 0 }));
    if (excerptRemovals.length === 0) continue;
    const { dict } = pdf.getPage(pageIndex)!;
    const { bytes } = createExcerpt(pdf, [
      { dict, uses: new ResourceWalker(pdf).listUses(dict) },
    ]);
    const results = await withDocument(bytes, null, (excerpt) =>
      spareGrazedLetters(excerpt, excerptRemovals),
    );
    narrowed.push(...results.map((removal) => ({ ...removal, pageIndex })));
  }
  return narrowed;
}
