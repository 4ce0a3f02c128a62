import {
  PdfArray,
  PdfDict,
  PdfName,
  PdfNumber,
  PdfRef,
  PdfStream,
  type PdfObject,
} from "@libpdf/core";
import { ToolError } from "@sheaf/common/errors/ToolError";
import type { Size } from "@sheaf/common/geometry/types";
import { getGeneration } from "../syntax/crossReferences";
import type { ParsedFile } from "../syntax/parseFile";
import { Dictionary, mapReferences } from "../syntax/values";
import { convertValue } from "./convertValue";
import { createNumberArray, getResolver } from "./readObjects";

/** Keeps new objects far below PDFium's highest object number, whatever /Size says. */
const MAX_DECLARED_COUNT = 1_000_000;

const EMPTY_FILE: ParsedFile = {
  version: "1.7",
  trailer: new Dictionary(),
  bytes: new Uint8Array(),
  entries: new Map(),
  lastXrefOffset: null,
  findObject: () => null,
};

export interface PageNode {
  ref: PdfRef;
  dict: PdfDict;
  index: number;
}

/** A file's objects, parsed on first use, with the changes and additions made to them. */
export class ObjectModel {
  readonly trailer: PdfDict;
  /** The objects that were read or registered, by number. */
  readonly loadedObjects = new Map<number, PdfObject>();
  readonly lastSourceNumber: number = 0;
  private readonly refs = new Map<number, PdfRef>();
  private lastNumber: number;
  private pages?: PageNode[];

  constructor(readonly source: ParsedFile) {
    for (const objectNumber of source.entries.keys())
      this.lastSourceNumber = Math.max(this.lastSourceNumber, objectNumber);
    // A new object must not become the target of a reference to a missing one.
    const declaredCount = source.trailer.getNumber("Size") ?? 0;
    this.lastNumber = Math.max(
      this.lastSourceNumber,
      Math.min(Math.floor(declaredCount), MAX_DECLARED_COUNT) - 1,
    );
    const trailer = mapReferences(source.trailer, ({ sourceNumber }) =>
      source.findObject(sourceNumber),
    );
    this.trailer = convertValue(trailer, this.getRef) as PdfDict;
  }

  /** Returns a document with no pages. */
  static create(): ObjectModel {
    const pdf = new ObjectModel(EMPTY_FILE);
    const Pages = pdf.createDict({ Type: PdfName.Pages });
    pdf.trailer.set("Root", pdf.createDict({ Type: PdfName.Catalog, Pages }));
    pdf.replacePages([]);
    return pdf;
  }

  /** Returns the same instance for each call with one number. */
  readonly getRef = (objectNumber: number): PdfRef => {
    let ref = this.refs.get(objectNumber);
    if (!ref) {
      const entry = this.source.entries.get(objectNumber);
      ref = PdfRef.of(objectNumber, getGeneration(entry));
      this.refs.set(objectNumber, ref);
    }
    return ref;
  };

  getObject({ objectNumber }: PdfRef): PdfObject | null {
    let object = this.loadedObjects.get(objectNumber);
    if (!object) {
      const value = this.source.findObject(objectNumber)?.loadValue() ?? null;
      if (value === null) return null;
      object = convertValue(value, this.getRef);
      this.loadedObjects.set(objectNumber, object);
    }
    return object;
  }

  /** Reserves a number for `registerAt`. */
  allocateRef(): PdfRef {
    return this.getRef(++this.lastNumber);
  }

  registerAt(ref: PdfRef, object: PdfObject): PdfRef {
    this.loadedObjects.set(ref.objectNumber, object);
    return ref;
  }

  register(object: PdfObject): PdfRef {
    return this.registerAt(this.allocateRef(), object);
  }

  createDict(entries: Record<string, PdfObject>): PdfRef {
    return this.register(PdfDict.of(entries));
  }

  createStream(entries: Record<string, PdfObject>, data: Uint8Array): PdfRef {
    return this.register(PdfStream.fromDict(entries, data));
  }

  getCatalog(): PdfDict {
    return this.getRequiredDict(this.trailer, "Root");
  }

  getPages(): readonly PageNode[] {
    return (this.pages ??= this.listPages());
  }

  getPage(pageIndex: number): PageNode | undefined {
    return this.getPages()[pageIndex];
  }

  getPageCount(): number {
    return this.getPages().length;
  }

  /** Appends an empty page. */
  addPage({ width, height }: Size): PageNode {
    return this.appendPage(
      this.createDict({
        Type: PdfName.Page,
        MediaBox: createNumberArray([0, 0, width, height]),
        Resources: new PdfDict(),
      }),
    );
  }

  /** The pages become children of the tree's root, and inherit only from it. */
  replacePages(pageRefs: readonly PdfRef[]): void {
    const root = this.getRequiredDict(this.getCatalog(), "Pages");
    root.set("Kids", new PdfArray());
    root.set("Count", PdfNumber.of(0));
    this.pages = [];
    for (const ref of pageRefs) this.appendPage(ref);
  }

  private appendPage(ref: PdfRef): PageNode {
    const catalog = this.getCatalog();
    const root = this.getRequiredDict(catalog, "Pages");
    const dict = this.getObject(ref) as PdfDict;
    const page = { ref, dict, index: this.getPageCount() };
    dict.set("Parent", catalog.get("Pages")!);
    root.getArray("Kids", getResolver(this))?.push(ref);
    root.set("Count", PdfNumber.of(page.index + 1));
    this.pages?.push(page);
    return page;
  }

  /** Omits a repeated or direct page, so the count differs from that of a viewer. */
  private listPages(): PageNode[] {
    const pages: PageNode[] = [];
    const visitedRefs = new Set<PdfRef>();
    const visitNode = (ref: PdfObject | undefined): void => {
      if (ref?.type !== "ref" || visitedRefs.has(ref)) return;
      visitedRefs.add(ref);
      const dict = this.getObject(ref);
      if (!(dict instanceof PdfDict)) return;
      const type = dict.getName("Type", getResolver(this));
      if (type === PdfName.Page || (!type && !dict.has("Kids")))
        pages.push({ ref, dict, index: pages.length });
      else
        dict.getArray("Kids", getResolver(this))?.toArray().forEach(visitNode);
    };
    visitNode(this.getCatalog().get("Pages"));
    return pages;
  }

  private getRequiredDict(parent: PdfDict, key: string): PdfDict {
    const dict = parent.getDict(key, getResolver(this));
    if (!dict)
      throw new ToolError("CORRUPT_FILE", `${key} is not a dictionary`);
    return dict;
  }
}
