import { PdfName, PdfRef, PdfStream, type PDF } from "@libpdf/core";
import { clearDict } from "../content/objectGraph";
import { ResourceWalker } from "../content/ResourceWalker";
import { createNumberArray } from "../objects/readObjects";

function findStream(pdf: PDF, ref: PdfRef): PdfStream[] {
  const object = pdf.getObject(ref);
  return object instanceof PdfStream ? [object] : [];
}

/** PDFium copies an image or a form at each pass, so a half-redacted copy can stay too. */
function findNewXObjects(output: PDF, firstNumber: number): PdfStream[] {
  const length = output.context.registry.nextObjectNumber - firstNumber;
  return Array.from({ length }, (_, offset) => PdfRef.of(firstNumber + offset))
    .flatMap((ref) => findStream(output, ref))
    .filter((stream) => stream.has("BBox") || stream.has("Width"));
}

/** Turns a stream into an empty form, which is valid wherever it is still named. */
function blankStream(stream: PdfStream): void {
  clearDict(stream);
  stream.setData(new Uint8Array());
  stream.set("Subtype", PdfName.of("Form"));
  stream.set("BBox", createNumberArray([0, 0, 1, 1]));
}

interface Replacement {
  /** What the edited pages drew before. PDFium keeps object numbers when it saves. */
  sourceRefs: readonly PdfRef[];
  firstNewObjectNumber: number;
  editedPageIndexes: readonly number[];
}

/**
 * Empties the streams that the edited pages drew and no page draws now. They
 * are still stored whenever a shared Resources dictionary, a tiling pattern,
 * the form's /DR or the tag tree names them. Returns whether there were any.
 */
export function blankReplacedStreams(
  output: PDF,
  { sourceRefs, firstNewObjectNumber, editedPageIndexes }: Replacement,
): boolean {
  const unusedStreams = new Set([
    ...sourceRefs.flatMap((ref) => findStream(output, ref)),
    ...findNewXObjects(output, firstNewObjectNumber),
  ]);
  const walker = new ResourceWalker(output);
  const pages = output.getPages();
  // The edited pages usually account for every stream, which ends the search.
  for (const pageIndex of new Set([...editedPageIndexes, ...pages.keys()])) {
    if (unusedStreams.size === 0) break;
    for (const { resource } of walker.listUses(pages[pageIndex]!.dict))
      unusedStreams.delete(resource as PdfStream);
  }
  unusedStreams.forEach(blankStream);
  return unusedStreams.size > 0;
}
