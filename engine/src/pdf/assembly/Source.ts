import { createPageIndexError } from "@sheaf/common/pages/createPageIndexError";
import { DEFAULT_MEDIA_BOX, INHERITED_PAGE_KEYS } from "../pageDefaults";
import type { PdfFile } from "../syntax/parseFile";
import {
  createDictionary,
  Dictionary,
  toDictionary,
  toIndirectObject,
  type IndirectObject,
  type PdfValue,
} from "../syntax/values";

export interface SourcePage {
  source: Source;
  index: number;
  object: IndirectObject;
  /** Includes the attributes that the page inherits. */
  dictionary: Dictionary;
}

/** A PDF that pages are taken from. */
export class Source {
  readonly catalog: Dictionary;
  readonly pages: SourcePage[] = [];
  private readonly pagesByObject = new Map<PdfValue | undefined, SourcePage>();

  constructor(readonly file: PdfFile) {
    this.catalog = file.trailer.getDictionary("Root") ?? new Dictionary();
    const defaults = createDictionary({
      MediaBox: [...DEFAULT_MEDIA_BOX],
      Resources: new Dictionary(),
    });
    this.addPages(this.catalog.get("Pages") ?? null, defaults, new Set());
  }

  getPage(pageIndex: number): SourcePage {
    const page = this.pages[pageIndex];
    if (!page) throw createPageIndexError(pageIndex, this.pages.length);
    return page;
  }

  findPage(reference: PdfValue | undefined): SourcePage | undefined {
    return this.pagesByObject.get(reference);
  }

  private addPages(
    node: PdfValue,
    parent: Dictionary,
    visitedNodes: Set<Dictionary>,
  ): void {
    const dictionary = toDictionary(node);
    if (!dictionary) return;
    const isRepeated = visitedNodes.has(dictionary);
    visitedNodes.add(dictionary);
    for (const key of INHERITED_PAGE_KEYS) {
      if (dictionary.getResolved(key) === null)
        dictionary.set(key, parent.get(key) ?? null);
    }

    const isPage = !dictionary.has("Kids");
    dictionary.set("Type", isPage ? "Page" : "Pages");
    if (isPage) {
      const object = toIndirectObject(isRepeated ? dictionary : node);
      const page = {
        source: this,
        index: this.pages.length,
        object,
        dictionary,
      };
      this.pages.push(page);
      this.pagesByObject.set(object, page);
    } else if (!isRepeated) {
      for (const child of dictionary.getArray("Kids"))
        this.addPages(child, dictionary, visitedNodes);
    }
  }
}
