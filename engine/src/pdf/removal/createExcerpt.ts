import { PdfDict } from "@libpdf/core";
import { getChild } from "../content/objectGraph";
import type { ResourceUse } from "../content/ResourceWalker";
import type { ObjectModel } from "../objects/ObjectModel";
import { resolveObject } from "../objects/readObjects";
import {
  copyDisplayEntries,
  savePageCopies,
  type SavedExcerpt,
} from "../objects/saveExcerpt";

export interface SourcePage {
  dict: PdfDict;
  uses: readonly ResourceUse[];
}

function copyContent(pdf: ObjectModel, { dict, uses }: SourcePage): PdfDict {
  const page = copyDisplayEntries(pdf, dict);
  page.delete("Annots");
  // A shared Resources dictionary would bring every page's pictures along.
  const resources = new PdfDict(getChild(pdf, page, "Resources"));
  const drawn = new Set<unknown>(uses.map(({ resource }) => resource));
  const xObjects = [...(getChild(pdf, resources, "XObject") ?? [])].filter(
    ([, value]) => drawn.has(resolveObject(pdf, value)),
  );
  resources.set("XObject", new PdfDict(xObjects));
  page.set("Resources", resources);
  return page;
}

/** Returns a file with the content of `pages` and nothing else. */
export function createExcerpt(
  pdf: ObjectModel,
  pages: readonly SourcePage[],
): SavedExcerpt {
  return savePageCopies(
    pdf,
    pages.map((page) => copyContent(pdf, page)),
  );
}
