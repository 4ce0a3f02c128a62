import { PdfDict, PdfStream, type PdfRef } from "@libpdf/core";
import { multiplyMatrices, type Matrix } from "@sheaf/common/geometry/matrix";
import type { ObjectModel } from "../../../pdf/objects/ObjectModel";
import {
  createNumberArray,
  findResources,
  getResolver,
  resolveObject,
} from "../../../pdf/objects/readObjects";
import { readFormMatrix } from "../../../pdf/objects/readPageGeometry";

function copyPatterns(
  pdf: ObjectModel,
  patterns: PdfDict,
  matrix: Matrix,
): PdfRef {
  const copies = new PdfDict();
  for (const [name, value] of patterns) {
    const pattern = resolveObject(pdf, value);
    if (!(pattern instanceof PdfDict)) continue;
    const copy =
      pattern instanceof PdfStream
        ? new PdfStream(pattern, pattern.data)
        : pattern.clone();
    copy.set(
      "Matrix",
      createNumberArray(multiplyMatrices(readFormMatrix(pdf, pattern), matrix)),
    );
    copies.set(name, pdf.register(copy));
  }
  return pdf.register(copies);
}

/**
 * A gradient or tiling pattern is anchored to the page and ignores `cm`. The returned
 * function gives a page transformed copies, which pages with the same matrix share.
 */
export function createPatternTransformer(
  pdf: ObjectModel,
): (page: PdfDict, matrix: Matrix) => void {
  const cache = new Map<PdfDict, Map<string, PdfRef>>();
  return (page, matrix) => {
    const resources = findResources(pdf, page);
    if (!resources) return;
    const patterns = resources.getDict("Pattern", getResolver(pdf));
    if (!patterns?.size) return;
    const copiesByMatrix = cache.get(patterns) ?? new Map<string, PdfRef>();
    const copies =
      copiesByMatrix.get(String(matrix)) ?? copyPatterns(pdf, patterns, matrix);
    cache.set(patterns, copiesByMatrix.set(String(matrix), copies));
    const ownResources = resources.clone();
    ownResources.set("Pattern", copies);
    page.set("Resources", ownResources);
  };
}
