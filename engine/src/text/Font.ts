import { groupConsecutive } from "@sheaf/common/collections/groupConsecutive";
import { getSum } from "@sheaf/common/math/getSum";
import { memoizeAsync } from "../memoization/memoizeAsync";
import {
  loadFontFile,
  UNITS_PER_EM,
  type FontFile,
  type ShapedGlyph,
} from "./FontFile";
import type { Contour } from "./OutlineReader";

const SYNTHETIC_ITALIC_SKEW = 0.2;
const SYNTHETIC_BOLD_OFFSET = 0.018 * UNITS_PER_EM;

/** A font asset, and the styles that it lacks and that its outlines must imitate. */
export interface FontSource {
  assetName: string;
  synthesizesBold?: boolean;
  synthesizesItalic?: boolean;
}

/** The merged outline of a letter with its marks, a ligature or a syllable, in font units. */
export interface ClusterGlyph {
  font: Font;
  text: string;
  isRightToLeft: boolean;
  /** The advance without kerning. */
  width: number;
  contours: Contour[];
}

export interface Cluster {
  glyph: ClusterGlyph;
  /** The UTF-16 index in its paragraph. */
  textIndex: number;
  /** In font units, with kerning. */
  advance: number;
}

/** Shapes text into clusters. Equal clusters share one ClusterGlyph. */
export class Font {
  private readonly glyphByKey = new Map<string, ClusterGlyph>();

  constructor(
    readonly source: FontSource,
    readonly file: FontFile,
  ) {}

  /** Returns the clusters in logical order. `text` is at `startIndex` of its paragraph. */
  shapeRun(
    text: string,
    startIndex: number,
    isRightToLeft: boolean,
  ): Cluster[] {
    const groups = groupConsecutive(
      this.file.shapeText(text, isRightToLeft),
      (previous, glyph) => previous.textIndex === glyph.textIndex,
    );
    if (isRightToLeft) groups.reverse();
    return groups.map((parts, index) => {
      const [{ textIndex }] = parts;
      const clusterText = text.slice(
        textIndex,
        groups[index + 1]?.[0].textIndex,
      );
      return {
        glyph: this.getClusterGlyph(parts, clusterText, isRightToLeft),
        textIndex: startIndex + textIndex,
        advance: getSum(parts.map(({ advance }) => advance)),
      };
    });
  }

  private getClusterGlyph(
    parts: readonly ShapedGlyph[],
    text: string,
    isRightToLeft: boolean,
  ): ClusterGlyph {
    let key = (isRightToLeft ? "R" : "L") + text;
    for (const { glyphId, offsetX, offsetY } of parts)
      key += ` ${glyphId},${offsetX},${offsetY}`;
    let glyph = this.glyphByKey.get(key);
    if (!glyph) {
      const width = parts.reduce(
        (total, { glyphId }) => total + this.file.getAdvance(glyphId),
        0,
      );
      glyph = {
        font: this,
        text,
        isRightToLeft,
        width,
        contours: this.mergeContours(parts),
      };
      this.glyphByKey.set(key, glyph);
    }
    return glyph;
  }

  /** Synthetic bold overprints each outline with a shifted copy. */
  private mergeContours(parts: readonly ShapedGlyph[]): Contour[] {
    const skew = this.source.synthesizesItalic ? SYNTHETIC_ITALIC_SKEW : 0;
    const shifts = this.source.synthesizesBold
      ? [-SYNTHETIC_BOLD_OFFSET, SYNTHETIC_BOLD_OFFSET]
      : [0];
    let penX = 0;
    return parts.flatMap(({ glyphId, advance, offsetX, offsetY }) => {
      const originX = penX + offsetX;
      penX += advance;
      return this.file.readContours(glyphId).flatMap((contour) =>
        shifts.map((shift) =>
          contour.map(({ x, y, isOnCurve }) => ({
            x: Math.round(originX + x + shift + skew * (offsetY + y)),
            y: Math.round(offsetY + y + shift / 2),
            isOnCurve,
          })),
        ),
      );
    });
  }
}

const loadFontByJson = memoizeAsync(async (sourceJson: string) => {
  const source = JSON.parse(sourceJson) as FontSource;
  return new Font(source, await loadFontFile(source.assetName));
});

/** Returns the same Font for equal sources, so that a file embeds it once. */
export function loadFont(source: FontSource): Promise<Font> {
  return loadFontByJson(JSON.stringify(source));
}
