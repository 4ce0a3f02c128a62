import {
  PdfArray,
  PdfDict,
  PdfStream,
  type PdfObject,
  type PdfRef,
} from "@libpdf/core";
import { areBytesEqual } from "../../bytes/areBytesEqual";
import { listContainers, replaceValues } from "../../pdf/content/objectGraph";
import { listAppearances } from "../../pdf/content/ResourceWalker";
import type { ObjectModel } from "../../pdf/objects/ObjectModel";
import {
  serializeEntries,
  serializeObject,
  type SerializeHooks,
} from "../../pdf/objects/serializeObject";

/** Dictionaries whose identity has no meaning, unlike that of a page, a field or a layer. */
const VALUE_TYPES = ["Font", "FontDescriptor", "Encoding", "ExtGState"];
/** Flate data ends in its checksum, so these bytes tell most streams apart. */
const TAIL_BYTES = 16;

function isValueObject(object: PdfObject): boolean {
  if (object instanceof PdfStream) return true;
  if (object instanceof PdfArray)
    return ["name", "number"].includes(object.at(0)?.type ?? "");
  return (
    object instanceof PdfDict &&
    VALUE_TYPES.includes(object.getName("Type")?.value ?? "")
  );
}

function hasEqualData(first: PdfObject | null, second: PdfObject): boolean {
  if (!(first instanceof PdfStream && second instanceof PdfStream)) return true;
  return areBytesEqual(first.data, second.data);
}

/** Maps each object to the first one that has the same content. */
class DuplicateIndex {
  private readonly canonicalRefs = new Map<number, PdfRef>();
  private readonly refsByKey = new Map<string, PdfRef[]>();
  /** Readers rewrite an appearance in place when its field is filled. */
  private readonly appearances: Set<PdfObject>;

  constructor(private readonly pdf: ObjectModel) {
    this.appearances = new Set(
      pdf.getPages().flatMap(({ dict }) => listAppearances(pdf, dict)),
    );
  }

  getCanonicalRef(ref: PdfRef): PdfRef {
    const knownRef = this.canonicalRefs.get(ref.objectNumber);
    if (knownRef) return knownRef;
    // A reference cycle finds this entry and ends.
    this.canonicalRefs.set(ref.objectNumber, ref);
    const object = this.pdf.getObject(ref);
    if (!object || !isValueObject(object) || this.appearances.has(object))
      return ref;

    const key = this.createKey(object);
    const candidates = this.refsByKey.get(key) ?? [];
    const match = candidates.find((candidate) =>
      hasEqualData(this.pdf.getObject(candidate), object),
    );
    if (match) this.canonicalRefs.set(ref.objectNumber, match);
    else this.refsByKey.set(key, [...candidates, ref]);
    return match ?? ref;
  }

  private createKey(object: PdfObject): string {
    const hooks: SerializeHooks = {
      formatRef: (ref) => `${this.getCanonicalRef(ref).objectNumber} R`,
    };
    if (!(object instanceof PdfStream)) return serializeObject(object, hooks);
    const { data } = object;
    return `${serializeEntries(object, hooks)} ${data.length} ${data.subarray(-TAIL_BYTES)}`;
  }
}

/** Points every reference to a repeated font, image or stream at one copy. */
export function mergeDuplicates(pdf: ObjectModel): void {
  const index = new DuplicateIndex(pdf);
  replaceValues(listContainers(pdf), (value) =>
    value.type === "ref" ? index.getCanonicalRef(value) : undefined,
  );
}
