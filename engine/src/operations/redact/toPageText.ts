import { getDirectionDegrees } from "@sheaf/common/geometry/angles";
import { getBounds, inflateRect } from "@sheaf/common/geometry/rects";
import type { PageText } from "@sheaf/common/text/PageText";
import type { RecognizedParagraph } from "../../ocr/Recognition";

/** In points: OCR boxes enclose only the darkest ink, without its faint edge. */
const INK_MARGIN = 1.5;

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
      text: words.map(({ text }) => text).join(" "),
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
