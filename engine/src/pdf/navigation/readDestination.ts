import type { Ptr } from "@embedpdf/engine-runtime";
import type { Destination } from "@sheaf/common/queries/viewerQueries";
import type { PdfDocument } from "../PdfDocument";
import { readOutputs } from "../readOutputs";
import { readFloats } from "../runtime";

const GO_TO_ACTION = 1;
const [MEDIA_BOX, CROP_BOX] = [0, 1];

/** Reads the page's dictionary only: an outline can point at a thousand pages. */
function toDisplayedY(
  document: PdfDocument,
  pageIndex: number,
  pdfY: number,
): number {
  const { runtime, pointer } = document;
  const [rotation = 0] = readOutputs(runtime, "i32", 1, (getPointer) =>
    runtime.fn.EPDF_GetPageRotateByIndex(pointer, pageIndex, getPointer(0)),
  );
  if (rotation % 360 !== 0) return 0;
  const tops = [MEDIA_BOX, CROP_BOX].map((boxType) => {
    const [, top = Infinity, , bottom = top] = readFloats(runtime, 4, (rect) =>
      runtime.fn.EPDF_GetPageBoxByIndex(pointer, pageIndex, boxType, rect),
    );
    return Math.max(top, bottom);
  });
  const y = (Math.min(...tops) - pdfY) * document.getUserUnit(pageIndex);
  return y > 0 && y < document.getPageSize(pageIndex).height ? y : 0;
}

/** Returns null unless a link or bookmark leads to a page of this document. */
export function readDestination(
  document: PdfDocument,
  destination: Ptr,
  action: Ptr,
): Destination | null {
  const { runtime, pointer } = document;
  if (!destination) return null;
  if (action && runtime.fn.FPDFAction_GetType(action) !== GO_TO_ACTION)
    return null;
  const pageIndex = runtime.fn.FPDFDest_GetDestPageIndex(pointer, destination);
  if (pageIndex < 0 || pageIndex >= document.pageCount) return null;
  // The three flags are integers, which are non-zero when read as floats too.
  const [, hasY, , , pdfY = 0] = readOutputs(runtime, "f32", 6, (getPointer) =>
    runtime.fn.FPDFDest_GetLocationInPage(
      destination,
      getPointer(0),
      getPointer(1),
      getPointer(2),
      getPointer(3),
      getPointer(4),
      getPointer(5),
    ),
  );
  return { pageIndex, y: hasY ? toDisplayedY(document, pageIndex, pdfY) : 0 };
}
