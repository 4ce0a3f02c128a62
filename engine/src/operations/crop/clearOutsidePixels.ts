import type { PdfDict } from "@libpdf/core";
import { UNIT_SQUARE } from "@sheaf/common/geometry/createRect";
import { invertMatrix, transformRect } from "@sheaf/common/geometry/matrix";
import { toBoxRect } from "@sheaf/common/geometry/pageTransform";
import {
  getUnionRect,
  inflateRect,
  intersectRects,
} from "@sheaf/common/geometry/rects";
import type { Rect, Size } from "@sheaf/common/geometry/types";
import { isImage } from "../../pdf/content/objectGraph";
import {
  ResourceWalker,
  type ResourceUse,
} from "../../pdf/content/ResourceWalker";
import type { ObjectModel } from "../../pdf/objects/ObjectModel";
import { readPageGeometry } from "../../pdf/objects/readPageGeometry";
import type { OperationContext } from "../../worker/OperationContext";
import { listImages } from "../compress/listImages";
import { MAX_DECODED_PIXELS } from "../compress/recompressImages";
import { clipImages } from "./clipImages";

/** Readers interpolate, so cleared pixels right at the edge would lighten it. */
const MARGIN_PIXELS = 3;

/** Returns the part of each image's unit square that some page shows. */
function findVisibleAreas(
  pdf: ObjectModel,
  usesByPage: readonly ResourceUse[][],
  croppedPageIndexes: ReadonlySet<number>,
): Map<PdfDict, Rect> {
  const areas = new Map<PdfDict, Rect>();
  for (const [pageIndex, uses] of usesByPage.entries()) {
    const { cropBox } = readPageGeometry(pdf, pdf.getPage(pageIndex)!.dict);
    for (const { resource, matrix, container } of uses) {
      if (!isImage(pdf, resource)) continue;
      const box = transformRect(toBoxRect(cropBox), invertMatrix(matrix));
      const area =
        croppedPageIndexes.has(pageIndex) && !container
          ? intersectRects(box, UNIT_SQUARE)
          : UNIT_SQUARE;
      if (area)
        areas.set(resource, getUnionRect([areas.get(resource) ?? area, area]));
    }
  }
  return areas;
}

/** Returns null if `area` and its margin take in every pixel. */
function toPixelClip(area: Rect, { width, height }: Size): Rect | null {
  const { x, y, w, h } = inflateRect(
    transformRect(area, [width, 0, 0, height, 0, 0]),
    MARGIN_PIXELS,
  );
  if (x <= 0 && y <= 0 && x + w >= width && y + h >= height) return null;
  return {
    x: Math.round(x),
    y: Math.round(y),
    w: Math.round(w),
    h: Math.round(h),
  };
}

/** Whitens the pixels that the new crop boxes hide. An image that was lossless stays so. */
export async function clearOutsidePixels(
  pdf: ObjectModel,
  croppedPageIndexes: ReadonlySet<number>,
  context: OperationContext,
): Promise<void> {
  const walker = new ResourceWalker(pdf, true);
  const usesByPage = pdf.getPages().map(({ dict }) => walker.listUses(dict));
  const areas = findVisibleAreas(pdf, usesByPage, croppedPageIndexes);
  const images = listImages(pdf, usesByPage, () => 1).flatMap((image) => {
    const { stream, pixelSize } = image;
    const clip = toPixelClip(areas.get(stream) ?? UNIT_SQUARE, pixelSize);
    const pixelCount = pixelSize.width * pixelSize.height;
    return clip && pixelCount <= MAX_DECODED_PIXELS ? { ...image, clip } : [];
  });
  await clipImages(pdf, images, context);
}
