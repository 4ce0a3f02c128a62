import { fitInRect } from "../geometry/fitInRect";
import { getPaperSize, PAGE_ORIENTATIONS } from "../geometry/paperSizes";
import { getArea } from "../geometry/rects";
import type { Rect, Size } from "../geometry/types";
import { getSum } from "../math/getSum";
import type { PhotoOptions } from "../tools/toPdf/photoTools";

/** Around and between the photos, in points. */
const MARGINS = { none: 0, small: 18, large: 48 };
/** Keeps two cells within the 14,400 points that PDF allows a page. */
const MAX_FITTED_SIDE = 7000;
/** A later candidate must cover this much more, so that a tie stays portrait. */
const MIN_AREA_GAIN = 1.01;

interface Grid {
  columnCount: number;
  rowCount: number;
}

const GRIDS: Record<PhotoOptions["photosPerPage"], Grid[]> = {
  1: [{ columnCount: 1, rowCount: 1 }],
  2: [
    { columnCount: 1, rowCount: 2 },
    { columnCount: 2, rowCount: 1 },
  ],
  4: [{ columnCount: 2, rowCount: 2 }],
};

/** In points, from the top-left corner. */
interface PhotoPageLayout extends Size {
  photoRects: Rect[];
}

function arrangePhotos(
  photos: readonly Size[],
  page: Size,
  { columnCount, rowCount }: Grid,
  margin: number,
): PhotoPageLayout {
  const columnPitch = (page.width - margin) / columnCount;
  const rowPitch = (page.height - margin) / rowCount;
  const photoRects = photos.map((photo, index) =>
    fitInRect(photo, {
      x: margin + (index % columnCount) * columnPitch,
      y: margin + Math.floor(index / columnCount) * rowPitch,
      w: columnPitch - margin,
      h: rowPitch - margin,
    }),
  );
  return { ...page, photoRects };
}

/** Each cell has the shape of `photo`, and the width of A4 as its shorter side. */
function getFittedPageSize(photo: Size, grid: Grid, margin: number): Size {
  const scale = Math.min(
    getPaperSize("a4").width / Math.min(photo.width, photo.height),
    MAX_FITTED_SIDE / Math.max(photo.width, photo.height),
  );
  return {
    width: grid.columnCount * (photo.width * scale + margin) + margin,
    height: grid.rowCount * (photo.height * scale + margin) + margin,
  };
}

function getPhotoArea({ photoRects }: PhotoPageLayout): number {
  return getSum(photoRects.map(getArea));
}

/** Arranges one page's photos as large as `options` allow. The preview and the PDF both use it. */
export function layoutPhotoPage(
  photos: readonly Size[],
  { pageSize, orientation, margin, photosPerPage }: PhotoOptions,
): PhotoPageLayout {
  function getPageSizes(grid: Grid): Size[] {
    if (pageSize === "fit") {
      return photos
        .slice(0, 1)
        .map((photo) => getFittedPageSize(photo, grid, MARGINS[margin]));
    }
    return (orientation === "auto" ? PAGE_ORIENTATIONS : [orientation]).map(
      (candidate) => getPaperSize(pageSize, candidate),
    );
  }

  return GRIDS[photosPerPage]
    .flatMap((grid) =>
      getPageSizes(grid).map((page) =>
        arrangePhotos(photos, page, grid, MARGINS[margin]),
      ),
    )
    .reduce((best, layout) =>
      getPhotoArea(layout) > getPhotoArea(best) * MIN_AREA_GAIN ? layout : best,
    );
}
