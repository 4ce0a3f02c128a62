import type { PdfDict } from "@libpdf/core";
import { getRectToRectMatrix } from "@sheaf/common/geometry/createMatrix";
import { fitInRect } from "@sheaf/common/geometry/fitInRect";
import {
  getDisplayedSize,
  toBoxRect,
  type PageGeometry,
  type PdfBox,
} from "@sheaf/common/geometry/pageTransform";
import { getPaperSize } from "@sheaf/common/geometry/paperSizes";
import type { Size } from "@sheaf/common/geometry/types";
import {
  getCustomSize,
  resizeTool,
  type ResizeOptions,
} from "@sheaf/common/tools/layout/geometryTools";
import { PageContentWriter } from "../../../pdf/objects/PageContentWriter";
import { formatOperator } from "../../../pdf/writing/operators";
import { getSelectedPages, type PageLayout } from "../PageLayout";
import { createPatternTransformer } from "./createPatternTransformer";
import { movePageObjects, type PageMove } from "./movePageObjects";
import { setPageBox } from "./setPageBox";

function getTargetSize(pageSize: Size, options: ResizeOptions): Size {
  const { paperSize, orientation } = options;
  if (paperSize === "custom") return getCustomSize(options);
  const pageOrientation =
    pageSize.width > pageSize.height ? "landscape" : "portrait";
  return getPaperSize(
    paperSize,
    orientation === "auto" ? pageOrientation : orientation,
  );
}

/** The page keeps its /Rotate, so the box is the size before rotation. */
function getTargetBox(geometry: PageGeometry, options: ResizeOptions): PdfBox {
  const { width, height } = getTargetSize(getDisplayedSize(geometry), options);
  return geometry.rotation % 180 === 0
    ? [0, 0, width, height]
    : [0, 0, height, width];
}

export const resizeLayout: PageLayout<ResizeOptions> = {
  tool: resizeTool,
  async applyLayout(request) {
    const { pdf, options } = request;
    const writer = new PageContentWriter(pdf);
    const transformPatterns = createPatternTransformer(pdf);
    const moves = new Map<PdfDict, PageMove>();
    const pages = getSelectedPages(request);
    await writer.preparePages(pages.map(({ dict }) => dict));
    for (const { dict: page, geometry } of pages) {
      const source = toBoxRect(geometry.cropBox);
      const targetBox = getTargetBox(geometry, options);
      const target = fitInRect(
        { width: source.w, height: source.h },
        toBoxRect(targetBox),
      );
      const matrix = getRectToRectMatrix(source, target);

      // The clip keeps what the old crop box hid out of the new margins.
      const clip = formatOperator(
        [source.x, source.y, source.w, source.h],
        "re W n",
      );
      writer.wrapContent(
        page,
        `q\n${formatOperator(matrix, "cm")}${clip}`,
        "Q\n",
      );
      transformPatterns(page, matrix);
      setPageBox(page, targetBox);
      page.delete("UserUnit");
      moves.set(page, { matrix, cropBox: geometry.cropBox });
    }
    movePageObjects(pdf, moves);
  },
};
