import { groupConsecutive } from "@sheaf/common/collections/groupConsecutive";
import { multiplyMatrices, transformRect } from "@sheaf/common/geometry/matrix";
import { containsRect, intersectRects } from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import { getSum } from "@sheaf/common/math/getSum";
import type {
  DrawingItem,
  TextItem,
} from "../../operations/toPdf/office/Drawing";

/** In font sizes: enough for accents and descenders. */
const ASCENT = 1;
const DESCENT = 0.3;
/** The middle of a character, without which it cannot be read. */
const CORE = { top: -0.6, height: 0.5, sideInset: 0.2 };

const segmenter = new Intl.Segmenter();
const measuringContext = document.createElement("canvas").getContext("2d")!;

export function measureText(text: string, cssFont: string): number {
  measuringContext.font = cssFont;
  return measuringContext.measureText(text).width;
}

export function getTextItemBounds({
  width,
  style: { fontSize },
  matrix,
}: Pick<TextItem, "width" | "style" | "matrix">): Rect {
  return transformRect(
    { x: 0, y: -ASCENT * fontSize, w: width, h: (ASCENT + DESCENT) * fontSize },
    matrix,
  );
}

function locateCharacters(
  item: TextItem,
): { text: string; x: number; width: number }[] {
  const texts = Array.from(
    segmenter.segment(item.text),
    ({ segment }) => segment,
  );
  const widths = texts.map(
    (text) => measureText(text, item.cssFont) + item.letterSpacing,
  );
  // Kerning and joining make the whole narrower than its parts.
  const scale = item.width / getSum(widths) || 0;
  let advance = 0;
  return texts.map((text, index) => {
    const width = (widths[index] ?? 0) * scale;
    advance += width;
    const x = item.direction === "rtl" ? item.width - advance : advance - width;
    return { text, x, width };
  });
}

/** Returns the visible runs of `item`. A reader would otherwise copy and find the hidden characters. */
export function removeHiddenCharacters(
  item: TextItem,
  isHidden: (characterCore: Rect) => boolean,
): TextItem[] {
  const { fontSize } = item.style;
  const characters = locateCharacters(item).map((character) => {
    const core = {
      x: character.x + character.width * CORE.sideInset,
      y: CORE.top * fontSize,
      w: character.width * (1 - 2 * CORE.sideInset),
      h: CORE.height * fontSize,
    };
    return {
      ...character,
      isHidden: isHidden(transformRect(core, item.matrix)),
    };
  });
  if (!characters.some((character) => character.isHidden)) return [item];

  return groupConsecutive(
    characters,
    (previous, next) => previous.isHidden === next.isHidden,
  )
    .filter(([first]) => !first.isHidden)
    .map((run) => {
      const left = Math.min(run[0].x, run.at(-1)?.x ?? Infinity);
      const visible = {
        ...item,
        text: run.map(({ text }) => text).join(""),
        width: getSum(run.map(({ width }) => width)),
        matrix: multiplyMatrices([1, 0, 0, 1, left, 0], item.matrix),
      };
      return { ...visible, bounds: getTextItemBounds(visible) };
    });
}

/** Drops the items, and the characters, that lie outside `crop` or outside their own clip. */
export function cropItems(
  items: readonly DrawingItem[],
  crop: Rect,
): DrawingItem[] {
  return items.flatMap((item): DrawingItem[] => {
    const { clip, bounds } = item;
    const visible = clip ? intersectRects(clip.bounds, crop) : crop;
    if (!visible || !intersectRects(bounds, visible)) return [];
    if (containsRect(visible, bounds))
      return [clip?.isRectangular ? { ...item, clip: null } : item];
    if (item.kind !== "text") return [item];
    return removeHiddenCharacters(
      item,
      (core) => !intersectRects(core, visible),
    );
  });
}
