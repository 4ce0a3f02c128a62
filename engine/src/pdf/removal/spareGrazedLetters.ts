import { groupConsecutive } from "@sheaf/common/collections/groupConsecutive";
import {
  containsPoint,
  getRectCenter,
  intersectRects,
} from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import type { PdfDocument } from "../PdfDocument";
import { readStyledPageText } from "../text/readPageText";
import type { ContentRemoval } from "./ContentRemoval";

// Lengths are in points.
const MAX_GRAZE_WIDTH = 3;
const LETTER_CLEARANCE = 0.1;

/** Omits an OCR layer, whose letters are also in the pixels. */
function listVisibleLetterRects(
  document: PdfDocument,
  pageIndex: number,
): Rect[] {
  const { runs, characterRects } = readStyledPageText(document, pageIndex);
  return runs
    .flatMap(({ start, end, isInvisible }) =>
      isInvisible ? [] : characterRects.slice(start, end),
    )
    .filter((rect) => rect !== null);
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
    const letters = listVisibleLetterRects(document, group[0].pageIndex);
    return group.map((removal) => narrowRemoval(letters, removal));
  });
}
