import { PdfName, type PDF, type PdfStream } from "@libpdf/core";
import { clearDict } from "../content/objectGraph";
import { ResourceWalker } from "../content/ResourceWalker";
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
 * the form's /DR or the tag tree names them.
 */
export function blankReplacedStreams(
  output: PDF,
  candidates: Iterable<PdfStream>,
  editedPageIndexes: readonly number[],
): void {
  const unusedStreams = new Set(candidates);
  const walker = new ResourceWalker(output);
  const pages = output.getPages();
  // The edited pages usually account for every stream, which ends the search.
  for (const pageIndex of new Set([...editedPageIndexes, ...pages.keys()])) {
    if (unusedStreams.size === 0) break;
    for (const { resource } of walker.listUses(pages[pageIndex]!.dict))
      unusedStreams.delete(resource as PdfStream);
  }
  unusedStreams.forEach(blankStream);
}
