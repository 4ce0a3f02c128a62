import { getRectToRectMatrix } from "@sheaf/common/geometry/createMatrix";
import { toOriginRect, UNIT_SQUARE } from "@sheaf/common/geometry/createRect";
import { transformRect } from "@sheaf/common/geometry/matrix";
import { toPdfRect } from "@sheaf/common/geometry/pageTransform";
import { containsRect, intersectRects } from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import type { InputInfo } from "@sheaf/common/model/files";
import type { CropOptions } from "@sheaf/common/tools/layout/geometryTools";
import { listLeafObjects, TEXT_OBJECT } from "../../pdf/pageObjects";
import type { PdfDocument } from "../../pdf/PdfDocument";
import { readPageGeometry } from "../../pdf/readPageGeometry";
import { isOutside } from "../../pdf/removal/eraseOutside";
import { withDocument } from "../../pdf/withDocument";
import { getFileBytes } from "../../worker/fileCache";
import type { TaskContext } from "../../worker/TaskContext";
import { findTrimmedBox } from "./findTrimmedBox";

export interface PageCrop {
  pageIndex: number;
  /** The area to keep. */
  rect: Rect;
  /** If not, the page's content streams can stay as they are. */
  hasContentOutside: boolean;
}

interface PlanParams {
  input: InputInfo;
  pageIndexes: number[];
  options: CropOptions;
}

async function getCropRect(
  document: PdfDocument,
  pageIndex: number,
  { box, padding }: CropOptions,
): Promise<Rect> {
  const pageRect = toOriginRect(document.getPageSize(pageIndex));
  const rect = transformRect(
    box ?? (await findTrimmedBox(document, pageIndex, padding)),
    getRectToRectMatrix(UNIT_SQUARE, pageRect),
  );
  return intersectRects(rect, pageRect) ?? pageRect;
}

function hasContentOutside(
  document: PdfDocument,
  pageIndex: number,
  rect: Rect,
): boolean {
  return document.withPage(pageIndex, (pointer) => {
    const box = toPdfRect(rect, readPageGeometry(document, pageIndex, pointer));
    // Text is removed glyph by glyph, and other objects only whole.
    return listLeafObjects({ runtime: document.runtime, pointer }).some(
      ({ type, bounds }) =>
        type === TEXT_OBJECT
          ? !containsRect(box, bounds)
          : isOutside(bounds, box),
    );
  });
}

/** Opens its own document, so that PDFium frees the images of these pages afterwards. */
export async function planCrops(
  { input, pageIndexes, options }: PlanParams,
  context: TaskContext,
): Promise<PageCrop[]> {
  return withDocument(
    await getFileBytes(input, context),
    input.password,
    async (document) => {
      const crops: PageCrop[] = [];
      for (const pageIndex of pageIndexes) {
        const rect = await getCropRect(document, pageIndex, options);
        crops.push({
          pageIndex,
          rect,
          hasContentOutside: hasContentOutside(document, pageIndex, rect),
        });
      }
      return crops;
    },
  );
}
