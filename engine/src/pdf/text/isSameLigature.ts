import type { Glyph } from "./readGlyphs";

/** A ligature's letters share one box. */
export function isSameLigature(
  { rect }: Glyph,
  other: Glyph | undefined,
): boolean {
  return rect.x === other?.rect.x && rect.y === other.rect.y;
}
