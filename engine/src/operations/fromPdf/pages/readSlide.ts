import type { Size } from "@sheaf/common/geometry/types";
import { getTextAngle } from "../../../pdf/extraction/readPageContent";
import { TEXT_OBJECT } from "../../../pdf/pageObjects";
import type { PdfDocument } from "../../../pdf/PdfDocument";
import { renderPage } from "../../../pdf/rasterizePage";
import { isSlanted } from "../../../structure/angles";
import type { EncodedPicture } from "../../../structure/DocumentModel";
import type { PageContent } from "../../../structure/PageContent";
import type { TaskContext } from "../../../worker/TaskContext";
import { isBlank } from "../../compress/rasterAnalysis";
import { eraseWords } from "../slides/eraseWords";
import { findTextBoxes, type TextBox } from "../slides/textBoxes";
import { convertPage, type ConvertedPage } from "./convertPage";
import { encodePicture } from "./encodePicture";

/** Full HD on a 16:9 slide, and about 150 dpi on A4. */
const BACKGROUND_PIXEL_COUNT = 2_100_000;

export interface SlideContent {
  size: Size;
  background: EncodedPicture | null;
  textBoxes: TextBox[];
}

async function toSlide(
  page: PageContent,
  document: PdfDocument,
): Promise<SlideContent> {
  const { size, lines, images } = page;
  const raster = await renderPage(document, page.pageIndex, {
    pixelsPerPoint: Infinity,
    maxPixelCount: BACKGROUND_PIXEL_COUNT,
    isDrawn: (object) =>
      object.type !== TEXT_OBJECT || isSlanted(getTextAngle(document, object)),
  });
  eraseWords(
    raster,
    lines.flatMap(({ words, isRecognized }) => (isRecognized ? words : [])),
    raster.width / size.width,
  );
  const background = isBlank(raster)
    ? null
    : await encodePicture(raster, images.length > 0 ? "jpg" : "png");
  return { size, background, textBoxes: findTextBoxes(page) };
}

export function readSlide(
  document: PdfDocument,
  pageIndex: number,
  context: TaskContext,
): Promise<ConvertedPage<SlideContent>> {
  return convertPage(document, pageIndex, context, (page) =>
    toSlide(page, document),
  );
}
