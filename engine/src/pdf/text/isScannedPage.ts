import { getTotalLength } from "@sheaf/common/collections/getTotalLength";
import { toBoxRect } from "@sheaf/common/geometry/pageTransform";
import { getArea } from "@sheaf/common/geometry/rects";
import { getSum } from "@sheaf/common/math/getSum";
import { IMAGE_OBJECT, listLeafObjects } from "../pageObjects";
import { INVISIBLE_RENDER_MODE, readRawText, type TextPage } from "./TextPage";

/** A page with no more text than this may be a scan with a stamp, header or page number. */
const MAX_STAMP_CHARACTER_COUNT = 500;
/** A tiled watermark has more text than that, but few distinct words. */
const MAX_DISTINCT_CHARACTER_COUNT = 200;
/** A logo covers less of a page than this, and a photographed receipt more. */
const MIN_PICTURE_COVERAGE = 0.1;
/** A picture this large may be a document of its own, whatever text lies on it or beside it. */
const MIN_LARGE_PICTURE_COVERAGE = 0.4;

function getPictureCoverage({ runtime, page, geometry }: TextPage): number {
  const images = listLeafObjects({ runtime, pointer: page }, [IMAGE_OBJECT]);
  const pictureArea = getSum(images.map(({ bounds }) => getArea(bounds)));
  return pictureArea / getArea(toBoxRect(geometry.cropBox));
}

function hasOcrLayer({
  runtime: { fn },
  pointer,
  characterCount,
}: TextPage): boolean {
  for (let index = 0; index < characterCount; index++) {
    const object = fn.FPDFText_GetTextObject(pointer, index);
    if (fn.FPDFTextObj_GetTextRenderMode(object) === INVISIBLE_RENDER_MODE)
      return true;
  }
  return false;
}

function hasOnlyStampText(textPage: TextPage): boolean {
  if (textPage.characterCount <= MAX_STAMP_CHARACTER_COUNT) return true;
  const words = new Set(readRawText(textPage).split(/\s/));
  return getTotalLength([...words]) <= MAX_DISTINCT_CHARACTER_COUNT;
}

function hasUnrecognizedPicture(
  textPage: TextPage,
  minCoverage: number,
): boolean {
  return getPictureCoverage(textPage) >= minCoverage && !hasOcrLayer(textPage);
}

/** Whether a page needs OCR: it is not blank and has no text, or a picture and very little text. */
export function isScannedPage(textPage: TextPage): boolean {
  const { runtime, page, characterCount } = textPage;
  if (characterCount === 0) return runtime.fn.FPDFPage_CountObjects(page) > 0;
  return (
    hasOnlyStampText(textPage) &&
    hasUnrecognizedPicture(textPage, MIN_PICTURE_COVERAGE)
  );
}

/** Whether a page of text may also hold a scan, as a scanned form does once it is filled in. */
export function hasLargePicture(textPage: TextPage): boolean {
  return hasUnrecognizedPicture(textPage, MIN_LARGE_PICTURE_COVERAGE);
}
