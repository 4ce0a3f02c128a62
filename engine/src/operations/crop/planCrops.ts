import { transformRect } from "@sheaf/common/geometry/matrix";
import { toPdfBox } from "@sheaf/common/geometry/pageTransform";
import {
  containsPoint,
  getRectCorners,
  intersectRects,
} from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import type { InputInfo } from "@sheaf/common/model/files";
import type { CropOptions } from "@sheaf/common/tools/layout/geometryTools";
import { toBoxRect } from "../../pdf/objects/readPageGeometry";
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

function getCropRect(
  document: PdfDocument,
  pageIndex: number,
  { box, padding }: CropOptions,
): Rect {
  const { width, height } = document.getPageSize(pageIndex);
  const pageRect = { x: 0, y: 0, w: width, h: height };
  const rect = transformRect(
    box ?? findTrimmedBox(document, pageIndex, padding),
    [width, 0, 0, height, 0, 0],
  );
  return intersectRects(rect, pageRect) ?? pageRect;
}

function hasContentOutside(
  document: PdfDocument,
  pageIndex: number,
  rect: Rect,
): boolean {
  return document.withPage(pageIndex, (pointer) => {
    const box = toBoxRect(
      toPdfBox(rect, readPageGeometry(document, pageIndex, pointer)),
    );
    // Text is removed glyph by glyph, and other objects only whole.
    return listLeafObjects({ runtime: document.runtime, pointer }).some(
      ({ type, bounds }) =>
        type === TEXT_OBJECT
          ? !getRectCorners(bounds).every((corner) =>
              containsPoint(box, corner),
            )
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
    (document) =>
      pageIndexes.map((pageIndex) => {
        const rect = getCropRect(document, pageIndex, options);
        return {
          pageIndex,
          rect,
          hasContentOutside: hasContentOutside(document, pageIndex, rect),
        };
      }),
  );
}
