import { getDirectionDegrees } from "@sheaf/common/geometry/angles";
import {
  getBounds,
  inflateRect,
  intersectRects,
} from "@sheaf/common/geometry/rects";
import type { PageText } from "@sheaf/common/text/PageText";
import type {
  RecognizedParagraph,
  RecognizedWord,
} from "../../ocr/Recognition";
import { MAX_WORD_GAP } from "../../pdf/text/buildPageText";

/** In points: OCR boxes enclose only the darkest ink, without its faint edge. */
const INK_MARGIN = 1.5;

/** A tab separates cells, as in `joinGlyphs`. */
function joinWords(words: readonly RecognizedWord[], fontSize: number): string {
  return words
    .map(({ text, rect }, index) => {
      const previous = words[index - 1];
      if (!previous) return text;
      const isSameCell = intersectRects(
        inflateRect(previous.rect, MAX_WORD_GAP * fontSize),
        rect,
      );
      return (isSameCell ? " " : "\t") + text;
    })
    .join("");
}

/** Every character gets its word's box, so a match covers whole words. */
export function toPageText(
  paragraphs: readonly RecognizedParagraph[],
): PageText {
  const { characterRects, lines }: Omit<PageText, "text"> = {
    characterRects: [],
    lines: [],
  };
  for (const { words, height } of paragraphs.flatMap((item) => item.lines)) {
    if (!words[0]) continue;
    const start = characterRects.length;
    for (const { text, rect } of words) {
      const box = inflateRect(rect, INK_MARGIN);
      characterRects.push(...text.split("").map(() => box), null);
    }
    lines.push({
      text: joinWords(words, height),
      start,
      end: characterRects.length - 1,
      rect: getBounds(words),
      angle: Math.round(getDirectionDegrees(...words[0].baseline)),
      fontSize: height,
    });
  }
  return {
    text: lines.map(({ text }) => text).join("\n"),
    characterRects,
    lines,
  };
}
