import { toBoxRect } from "@sheaf/common/geometry/pageTransform";
import { getArea } from "@sheaf/common/geometry/rects";
import { getSum } from "@sheaf/common/math/getSum";
import { IMAGE_OBJECT, listLeafObjects } from "../pageObjects";
import { INVISIBLE_RENDER_MODE, type TextPage } from "./TextPage";

/** A page with no more text than this may be a scan with a stamp, header or page number. */
const MAX_STAMP_CHARACTER_COUNT = 500;
/** A logo covers less of a page than this, and a photographed receipt more. */
const MIN_PICTURE_COVERAGE = 0.1;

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
  return Array.from({ length: characterCount }, (_, index) =>
    fn.FPDFTextObj_GetTextRenderMode(fn.FPDFText_GetTextObject(pointer, index)),
  ).includes(INVISIBLE_RENDER_MODE);
}

/** Whether a page needs OCR: it is not blank and has no text, or a picture and very little text. */
export function isScannedPage(textPage: TextPage): boolean {
  const { runtime, page, characterCount } = textPage;
  if (characterCount === 0) return runtime.fn.FPDFPage_CountObjects(page) > 0;
  return (
    characterCount <= MAX_STAMP_CHARACTER_COUNT &&
    getPictureCoverage(textPage) >= MIN_PICTURE_COVERAGE &&
    !hasOcrLayer(textPage)
  );
}
