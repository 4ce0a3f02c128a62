import { readOutputs } from "../readOutputs";
import { INVISIBLE_RENDER_MODE, type TextPage } from "./TextPage";

/** A page with no more text than this may be a scan with a stamp, header or page number. */
export const MAX_STAMP_CHARACTER_COUNT = 500;

const MIN_SCAN_COVERAGE = 0.5;
const PAGE_OBJECT_TEXT = 1;
const PAGE_OBJECT_IMAGE = 3;
const PAGE_OBJECT_FORM = 5;

/** Whether a page is mostly a picture, with little text and no OCR layer. */
export function isScannedPage(textPage: TextPage): boolean {
  const { runtime, page, characterCount, geometry } = textPage;
  if (characterCount > MAX_STAMP_CHARACTER_COUNT) return false;
  const { fn } = runtime;
  const objects = Array.from(
    { length: fn.FPDFPage_CountObjects(page) },
    (_, index) => fn.FPDFPage_GetObject(page, index),
  );
  if (characterCount === 0) return objects.length > 0;

  const getArea = ([
    left = 0,
    bottom = 0,
    right = 0,
    top = 0,
  ]: readonly number[]): number => (right - left) * (top - bottom);
  let pictureArea = 0;
  for (const object of objects) {
    const type = fn.FPDFPageObj_GetType(object);
    if (
      type === PAGE_OBJECT_TEXT &&
      fn.FPDFTextObj_GetTextRenderMode(object) === INVISIBLE_RENDER_MODE
    )
      return false;
    if (type !== PAGE_OBJECT_IMAGE && type !== PAGE_OBJECT_FORM) continue;
    pictureArea += getArea(
      readOutputs(runtime, "f32", 4, (at) =>
        fn.FPDFPageObj_GetBounds(object, at(0), at(1), at(2), at(3)),
      ),
    );
  }
  return pictureArea >= MIN_SCAN_COVERAGE * getArea(geometry.cropBox);
}
