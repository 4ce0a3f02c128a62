import { PdfDict, PdfName, PdfStream } from "@libpdf/core";
import { toPdfRect } from "@sheaf/common/geometry/pageTransform";
import type { TextFinder } from "@sheaf/common/text/findText";
import { getChild } from "../../pdf/content/objectGraph";
import {
  ResourceWalker,
  type ResourceUse,
} from "../../pdf/content/ResourceWalker";
import type { ObjectModel } from "../../pdf/objects/ObjectModel";
import { readPageContent } from "../../pdf/objects/PageContentWriter";
import { pickEntries } from "../../pdf/objects/readObjects";
import { readPageGeometry } from "../../pdf/objects/readPageGeometry";
import { createPageRemoval } from "../../pdf/removal/ContentRemoval";
import type { SourcePage } from "../../pdf/removal/createExcerpt";
import { eraseBatch } from "../../pdf/removal/eraseBatch";
import { searchDetachedPage } from "./searchDetachedPage";

function listNestedStreams(
  pdf: ObjectModel,
  uses: readonly ResourceUse[],
): PdfStream[] {
  const containersWithText = new Set(
    uses
      .filter(({ category }) => category === "Font")
      .map(({ container }) => container),
  );
  const resources = uses
    .filter(({ container }) => container && containersWithText.has(container))
    .map(({ resource }) => resource)
    .filter((resource) => resource instanceof PdfStream);
  return [...new Set(resources)].filter(
    (stream) =>
      stream.has("BBox") && getChild(pdf, stream, "Resources", "Font"),
  );
}

/** Returns a page, outside the page tree, whose content is `stream`. */
function createStreamPage(pdf: ObjectModel, stream: PdfStream): SourcePage {
  const encoding = pickEntries(stream, ["Filter", "DecodeParms"]);
  const dict = PdfDict.of({
    Type: PdfName.Page,
    MediaBox: stream.get("BBox")!,
    Resources: stream.get("Resources")!,
    Contents: pdf.register(new PdfStream(encoding, stream.data)),
  });
  return { dict, uses: new ResourceWalker(pdf).listUses(dict) };
}

/**
 * Removes matches from tiling patterns, soft masks and annotation appearances,
 * which a page's text omits. Returns their count.
 */
export async function eraseNestedMatches(
  pdf: ObjectModel,
  uses: readonly ResourceUse[],
  findRanges: TextFinder,
): Promise<number> {
  let matchCount = 0;
  for (const stream of listNestedStreams(pdf, uses)) {
    const page = createStreamPage(pdf, stream);
    const matches = await searchDetachedPage(pdf, page, findRanges);
    if (matches.length === 0) continue;
    const geometry = readPageGeometry(pdf, page.dict);
    const text = matches
      .flatMap(({ rects }) => rects)
      .map((rect) => toPdfRect(rect, geometry));
    const removal = createPageRemoval(0, { text });
    await eraseBatch(pdf, [{ ...page, removal, describedContents: [] }]);
    stream.setData(readPageContent(pdf, page.dict));
    stream.set("Resources", page.dict.get("Resources")!);
    matchCount += matches.length;
  }
  return matchCount;
}
