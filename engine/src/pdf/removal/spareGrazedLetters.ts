import { groupConsecutive } from "@sheaf/common/collections/groupConsecutive";
import {
  containsPoint,
  getRectCenter,
  intersectRects,
} from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import type { PdfDocument } from "../PdfDocument";
import { readPageGlyphs } from "../text/readPageText";
import {
  INVISIBLE_RENDER_MODE,
  withTextPage,
  type TextPage,
} from "../text/TextPage";
import type { ContentRemoval } from "./ContentRemoval";

// Lengths are in points.
const MAX_GRAZE_WIDTH = 3;
const LETTER_CLEARANCE = 0.1;

function isVisible(
  { runtime: { fn }, pointer }: TextPage,
  characterIndex: number,
): boolean {
  const textObject = fn.FPDFText_GetTextObject(pointer, characterIndex);
  return fn.FPDFTextObj_GetTextRenderMode(textObject) !== INVISIBLE_RENDER_MODE;
}

/** Omits an OCR layer, whose letters are also in the pixels. */
function listTouchedLetterRects(
  textPage: TextPage,
  removals: readonly ContentRemoval[],
): Rect[] {
  const isTouched = (letter: Rect): boolean =>
    removals.some(
      ({ rect }) =>
        intersectRects(letter, rect) ||
        containsPoint(rect, getRectCenter(letter)),
    );
  return readPageGlyphs(textPage)
    .filter(
      ({ rect, characterIndex }) =>
        isTouched(rect) && isVisible(textPage, characterIndex),
    )
    .map(({ rect }) => rect);
}

function narrowRemoval(
  letters: readonly Rect[],
  removal: ContentRemoval,
): ContentRemoval {
  const { rect, scope } = removal;
  if (scope !== "all") return removal;
  let [left, right] = [rect.x, rect.x + rect.w];
  const coveredCenters: number[] = [];
  for (const letter of letters) {
    const overlap = intersectRects(letter, rect);
    const center = getRectCenter(letter);
    if (containsPoint(rect, center)) coveredCenters.push(center.x);
    if (!overlap || overlap.w > MAX_GRAZE_WIDTH) continue;
    if (center.x < rect.x)
      left = Math.max(left, overlap.x + overlap.w + LETTER_CLEARANCE);
    if (center.x > rect.x + rect.w)
      right = Math.min(right, overlap.x - LETTER_CLEARANCE);
  }
  left = Math.min(left, ...coveredCenters.map((x) => x - LETTER_CLEARANCE));
  right = Math.max(right, ...coveredCenters.map((x) => x + LETTER_CLEARANCE));
  return right > left
    ? { ...removal, rect: { ...rect, x: left, w: right - left } }
    : removal;
}

/**
 * A removal deletes every letter that it touches, but a finger overshoots and
 * a slash overhangs its neighbor. This narrows removals past letters that they only graze.
 */
export function spareGrazedLetters(
  document: PdfDocument,
  removals: readonly ContentRemoval[],
): ContentRemoval[] {
  return groupConsecutive(
    removals,
    (previous, { pageIndex }) => previous.pageIndex === pageIndex,
  ).flatMap((group) => {
    document.trimMemory();
    const letters = withTextPage(document, group[0].pageIndex, (textPage) =>
      listTouchedLetterRects(textPage, group),
    );
    return group.map((removal) => narrowRemoval(letters, removal));
  });
}
