import { transposeRect } from "@sheaf/common/geometry/rects";
import type { Glyph } from "./readGlyphs";

/** Returns the distance between two glyphs along the line (`gap`) and across it (`shift`), in font sizes. */
export function measureGlyphDistance(
  previous: Glyph,
  glyph: Glyph,
): { gap: number; shift: number } {
  const isVertical = glyph.angle % 180 === 90;
  const first = isVertical ? transposeRect(previous.rect) : previous.rect;
  const second = isVertical ? transposeRect(glyph.rect) : glyph.rect;
  const gap = Math.max(
    second.x - first.x - first.w,
    first.x - second.x - second.w,
  );
  return {
    gap: gap / glyph.fontSize,
    shift: Math.abs(second.y - first.y) / glyph.fontSize,
  };
}
