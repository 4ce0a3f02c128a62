import { PdfName, type PdfStream } from "@libpdf/core";
import { clearDict } from "../content/objectGraph";
import { ResourceWalker } from "../content/ResourceWalker";
import type { ObjectModel } from "../objects/ObjectModel";
import { getContentStreams } from "../objects/PageContentWriter";
import { createNumberArray } from "../objects/readObjects";

/** Turns a stream into an empty form, which is valid wherever it is still named. */
function blankStream(stream: PdfStream): void {
  clearDict(stream);
  stream.setData(new Uint8Array());
  stream.set("Subtype", PdfName.of("Form"));
  stream.set("BBox", createNumberArray([0, 0, 1, 1]));
}

/**
 * Empties the streams that the edited pages drew and no page draws now. They
 * are still stored whenever a shared Resources dictionary, a tiling pattern,
 * the form's /DR or the tag tree names them. `pageContents` has the candidates
 * that only a page's /Contents can use.
 */
export function blankReplacedStreams(
  output: ObjectModel,
  candidates: Iterable<PdfStream>,
  editedPageIndexes: readonly number[],
  pageContents: ReadonlySet<PdfStream>,
): void {
  const unusedStreams = new Set(candidates);
  const walker = new ResourceWalker(output);
  const pages = output.getPages();
  // The edited pages usually account for every resource, so that no other page is decoded.
  for (const pageIndex of new Set([...editedPageIndexes, ...pages.keys()])) {
    const { dict } = pages[pageIndex]!;
    const usedStreams = [...unusedStreams].every((stream) =>
      pageContents.has(stream),
    )
      ? getContentStreams(output, dict)
      : walker.listUses(dict).map(({ resource }) => resource);
    for (const stream of usedStreams) unusedStreams.delete(stream as PdfStream);
  }
  unusedStreams.forEach(blankStream);
}
