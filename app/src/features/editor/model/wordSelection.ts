import { getUnionRect } from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import type { PageText } from "@sheaf/common/text/PageText";
import { getWords } from "@sheaf/common/text/textBoxes";

export interface Word {
  /** In reading order. */
  index: number;
  /** Words with the same value are marked by one rectangle. */
  lineStart: number;
  rect: Rect;
}

export function listWords(pageText: PageText): Word[] {
  return pageText.lines
    .flatMap((line) =>
      getWords(pageText, line).map(({ rect, start }) => ({
        rect,
        lineStart: line.angle % 90 === 0 ? line.start : start,
      })),
    )
    .map((word, index) => ({ ...word, index }));
}

/** Returns one rectangle per line for the words from `anchor` to `focus`, in either direction. */
export function getLineRects(
  words: readonly Word[],
  anchor: Word,
  focus: Word,
): Rect[] {
  "worklet";
  const [first, last] =
    anchor.index <= focus.index ? [anchor, focus] : [focus, anchor];
  const band = getUnionRect([first.rect, last.rect]);
  const continuesInNextColumn =
    last.rect.x > first.rect.x + first.rect.w &&
    last.rect.y + last.rect.h < first.rect.y;
  const lineRects = new Map<number, Rect>();
  for (const { rect, lineStart } of words.slice(first.index, last.index + 1)) {
    // Forms and tables store their text in any order, so unrelated text can lie between the two words.
    const isInBand = rect.y < band.y + band.h && rect.y + rect.h > band.y;
    if (!isInBand && !continuesInNextColumn) continue;
    lineRects.set(
      lineStart,
      getUnionRect([lineRects.get(lineStart) ?? rect, rect]),
    );
  }
  return Array.from(lineRects.values());
}
