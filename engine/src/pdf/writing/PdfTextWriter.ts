import type { PdfRef } from "@libpdf/core";
import type { Cluster, Font } from "../../text/Font";
import type { TextLayout } from "../../text/layoutText";
import type { ObjectModel } from "../objects/ObjectModel";
import { formatOperand } from "./operators";
import { FontSubset, toGlyphSpace } from "./FontSubset";

/** Writes laid-out text as content stream operators, with one subset per font and document. */
export class PdfTextWriter {
  private readonly subsets = new Map<Font, FontSubset>();

  constructor(private readonly pdf: ObjectModel) {}

  /** The /Font resources of all text written so far. */
  get fontResources(): Record<string, PdfRef> {
    return Object.fromEntries(
      [...this.subsets.values()].map(({ tag, ref }) => [tag, ref]),
    );
  }

  /**
   * Returns a text object for a space whose y axis points down and whose origin
   * is the top-left corner of the layout's box. It uses the current fill colour.
   */
  writeText({ lines, fontSize }: TextLayout): string {
    const lineOperators = lines.map(
      ({ x, baselineY, clusters }) =>
        `1 0 0 -1 ${formatOperand(x)} ${formatOperand(baselineY)} Tm ${this.showClusters(clusters, fontSize)}\n`,
    );
    return `BT\n${lineOperators.join("")}ET\n`;
  }

  /** Call once, after the last `writeText` and before saving. */
  embedFonts(): void {
    for (const subset of this.subsets.values()) subset.embedFont();
  }

  private getSubset(font: Font): FontSubset {
    const subset = this.subsets.get(font) ?? new FontSubset(this.pdf, font);
    this.subsets.set(font, subset);
    return subset;
  }

  private showClusters(clusters: readonly Cluster[], fontSize: number): string {
    let operators = "";
    clusters.forEach(({ glyph, advance }, index) => {
      const subset = this.getSubset(glyph.font);
      if (clusters[index - 1]?.glyph.font !== glyph.font)
        operators += `/${subset.tag} ${formatOperand(fontSize)} Tf [<`;
      operators += subset.encodeGlyph(glyph);
      if (advance !== glyph.width)
        operators += `>${toGlyphSpace(glyph.width - advance)}<`;
      if (clusters[index + 1]?.glyph.font !== glyph.font) operators += ">] TJ ";
    });
    return operators;
  }
}
