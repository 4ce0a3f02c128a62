import { getHorizontalGap } from "./intervals";
import type { Word } from "./PageContent";
import { getText, isRightToLeft } from "./spans";

/** In font sizes. */
const MIN_SPACE_WIDTH = 0.1;
const MIRRORED_BRACKETS = /^[^()]*(\)[^()]*\([^()]*)+$/;

/** In a right-to-left line, PDFium drops the space after a Latin word, and may mirror brackets twice. */
export function repairRightToLeft(words: readonly Word[]): void {
  const isMirrored = MIRRORED_BRACKETS.test(getText(words));
  words.forEach((word, index) => {
    const previous = words[index - 1];
    if (previous && !word.followsSpace && isRightToLeft(word.text))
      word.followsSpace =
        getHorizontalGap(previous.rect, word.rect) >
          MIN_SPACE_WIDTH * word.style.fontSize ||
        /[a-z]$/i.test(previous.text);
    if (isMirrored)
      word.text = word.text.replace(/[()]/g, (bracket) =>
        bracket === "(" ? ")" : "(",
      );
  });
}
