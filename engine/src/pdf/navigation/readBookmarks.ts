import { NULL_PTR, type Ptr } from "@embedpdf/engine-runtime";
import type { Bookmark } from "@sheaf/common/queries/viewerQueries";
import type { PdfDocument } from "../PdfDocument";
import { readUtf16 } from "../readOutputs";
import { readDestination } from "./readDestination";

const MAX_DEPTH = 32;

export function readBookmarks(document: PdfDocument): Bookmark[] {
  const { runtime, pointer } = document;
  const { fn } = runtime;
  const bookmarks: Bookmark[] = [];
  // A damaged outline can contain a cycle.
  const visited = new Set<Ptr>();

  function readChildren(parent: Ptr, depth: number): void {
    let item = fn.FPDFBookmark_GetFirstChild(pointer, parent);
    while (item && !visited.has(item)) {
      visited.add(item);
      const title = readUtf16(runtime, (buffer, byteCount) =>
        fn.FPDFBookmark_GetTitle(item, buffer, byteCount),
      );
      const destination = readDestination(
        document,
        fn.FPDFBookmark_GetDest(pointer, item),
        fn.FPDFBookmark_GetAction(item),
      );
      bookmarks.push({ title: title.trim(), depth, destination });
      if (depth < MAX_DEPTH) readChildren(item, depth + 1);
      item = fn.FPDFBookmark_GetNextSibling(pointer, item);
    }
  }

  readChildren(NULL_PTR, 0);
  return bookmarks;
}
