import {
  PdfArray,
  PdfDict,
  PdfNull,
  PdfStream,
  type PdfObject,
  type PdfRef,
} from "@libpdf/core";
import { areBytesEqual } from "../../bytes/areBytesEqual";
import type { ObjectModel } from "../objects/ObjectModel";
import { decodeStream } from "../objects/readObjects";

/** PDFium keeps real numbers as 32-bit floats. */
const NUMBER_TOLERANCE = 1e-5;
const ENCODING_KEYS = ["Length", "Filter"];

function hasEqualEntries(first: PdfDict, second: PdfDict): boolean {
  return [...first.keys(), ...second.keys()].every(
    (key) =>
      ENCODING_KEYS.includes(key.value) ||
      isEqual(first.get(key), second.get(key)),
  );
}

function isEqual(
  first: PdfObject = PdfNull.instance,
  second: PdfObject = PdfNull.instance,
): boolean {
  switch (first.type) {
    case "ref":
      return (
        second.type === "ref" && first.objectNumber === second.objectNumber
      );
    case "number":
      return (
        second.type === "number" &&
        Math.abs(first.value - second.value) <=
          NUMBER_TOLERANCE * Math.max(1, Math.abs(first.value))
      );
    case "string":
      return (
        second.type === "string" && areBytesEqual(first.bytes, second.bytes)
      );
    case "name":
    case "bool":
      return second.type === first.type && second.value === first.value;
    case "array":
      return (
        second.type === "array" &&
        first.length === second.length &&
        first.toArray().every((item, index) => isEqual(item, second.at(index)))
      );
    case "null":
      return second.type === "null";
    default:
      return (
        first instanceof PdfDict &&
        second instanceof PdfDict &&
        hasEqualEntries(first, second)
      );
  }
}

/**
 * Brings values of an edited excerpt back into the document. An unchanged
 * object stays the document's own, and a changed one is a copy, so other pages keep theirs.
 */
export class ExcerptImporter {
  /** Images and forms. PDFium copies one at each pass, so a half-redacted copy can stay unused. */
  readonly newStreams: PdfStream[] = [];
  private readonly importedRefs = new Map<number, PdfRef>();

  constructor(
    private readonly pdf: ObjectModel,
    private readonly edited: ObjectModel,
    /** PDFium keeps object numbers when it saves. */
    private readonly sourceRefs: ReadonlyMap<number, PdfRef>,
  ) {}

  /** Gives `target` the content and resources of the excerpt's page. */
  importPage(pageIndex: number, target: PdfDict): void {
    const page = this.edited.getPage(pageIndex)!.dict;
    target.set(
      "Contents",
      this.importValue(page.get("Contents") ?? new PdfArray()),
    );
    target.set(
      "Resources",
      this.importValue(page.get("Resources") ?? new PdfDict()),
    );
  }

  private importValue(value: PdfObject): PdfObject {
    if (value.type === "ref") return this.importRef(value);
    if (value instanceof PdfArray)
      return new PdfArray(
        value.toArray().map((item) => this.importValue(item)),
      );
    if (!(value instanceof PdfDict)) return value;
    const dict = new PdfDict(
      [...value].map(([key, item]) => [key, this.importValue(item)]),
    );
    return value instanceof PdfStream ? new PdfStream(dict, value.data) : dict;
  }

  private importRef(ref: PdfRef): PdfRef {
    const knownRef = this.importedRefs.get(ref.objectNumber);
    if (knownRef) return knownRef;
    const { pdf } = this;
    const sourceRef = this.sourceRefs.get(ref.objectNumber);
    const provisionalRef = sourceRef ?? pdf.allocateRef();
    // A reference cycle finds this entry and ends.
    this.importedRefs.set(ref.objectNumber, provisionalRef);
    let copy = this.importValue(this.edited.getObject(ref) ?? PdfNull.instance);
    if (sourceRef && this.isUnchanged(copy, sourceRef)) return sourceRef;

    if (copy instanceof PdfStream) {
      // The caller frees the excerpt.
      copy = new PdfStream(copy, copy.data.slice());
      const isDrawable = copy.has("BBox") || copy.has("Width");
      if (isDrawable) this.newStreams.push(copy as PdfStream);
    }
    const copyRef = sourceRef ? pdf.allocateRef() : provisionalRef;
    pdf.registerAt(copyRef, copy);
    this.importedRefs.set(ref.objectNumber, copyRef);
    return copyRef;
  }

  private isUnchanged(copy: PdfObject, sourceRef: PdfRef): boolean {
    const source = this.pdf.getObject(sourceRef) ?? undefined;
    if (!isEqual(copy, source)) return false;
    if (!(copy instanceof PdfStream && source instanceof PdfStream))
      return true;
    // Saving deflates a stream that had no filter.
    const data = source.has("Filter")
      ? copy.data
      : decodeStream(this.pdf, copy);
    return areBytesEqual(data, source.data);
  }
}
