import { PdfDict, PdfStream } from "@libpdf/core";
import { POINTS_PER_INCH } from "@sheaf/common/geometry/lengthUnits";
import { multiplyMatrices, transformRect } from "@sheaf/common/geometry/matrix";
import {
  getDisplayToPdfMatrix,
  getPdfToDisplayMatrix,
  toBoxRect,
} from "@sheaf/common/geometry/pageTransform";
import type { Rect } from "@sheaf/common/geometry/types";
import { MAX_CANVAS_PIXELS } from "@sheaf/common/limits";
import { strToU8 } from "fflate";
import { WHITE_LEVEL } from "../../grayscale/GrayImage";
import { embedRaster } from "../../images/embedRaster";
import type { ObjectModel } from "../objects/ObjectModel";
import { readPageGeometry } from "../objects/readPageGeometry";
import type { PdfDocument } from "../PdfDocument";
import { renderPage } from "../rasterizePage";
import { transformOperators } from "../writing/operators";
import type { PageRemoval } from "./ContentRemoval";
import { listPixelRows } from "./listPixelRows";

const PIXELS_PER_POINT = 200 / POINTS_PER_INCH;

/** Replaces a page of `output` with a picture of that page in `source`, less the rectangles. */
export async function replacePageWithRaster(
  output: ObjectModel,
  page: PdfDict,
  source: PdfDocument,
  { pageIndex, all, text, diagonalText, outside }: PageRemoval,
): Promise<void> {
  const geometry = readPageGeometry(output, page);
  const toDisplayed = (rect: Rect): Rect =>
    transformRect(rect, getPdfToDisplayMatrix(geometry));
  const region = toDisplayed(outside[0] ?? toBoxRect(geometry.cropBox));
  const raster = await renderPage(source, pageIndex, {
    region,
    pixelsPerPoint: PIXELS_PER_POINT,
    maxPixelCount: MAX_CANVAS_PIXELS,
    includesAnnotations: false,
  });
  for (const rect of [...all, ...text, ...diagonalText]) {
    for (const row of listPixelRows(raster, region, toDisplayed(rect)))
      row.fill(WHITE_LEVEL);
  }

  const { x, y, w, h } = region;
  const matrix = multiplyMatrices(
    [w, 0, 0, -h, x, y + h],
    getDisplayToPdfMatrix(geometry),
  );
  const content = strToU8(transformOperators(matrix, "/Page Do\n"));
  const images = PdfDict.of({ Page: await embedRaster(output, raster) });
  page.set("Contents", output.register(new PdfStream([], content)));
  page.set("Resources", PdfDict.of({ XObject: images }));
}
