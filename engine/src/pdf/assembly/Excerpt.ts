import {
  Dictionary,
  mapReferences,
  Stream,
  toDictionary,
  toIndirectObject,
  type IndirectObject,
  type PdfValue,
} from "../syntax/values";
import type { Source, SourcePage } from "./Source";

/** An editable shallow copy of a source's object. */
export interface ObjectCopy {
  original: IndirectObject;
  object: IndirectObject;
  dictionary: Dictionary;
}

/**
 * Distinct pages of one source in one output, with copies of the objects that
 * belong to them. A repeated page goes to a further excerpt, so it gets its
 * own annotations, fields and tags, and shares its content and resources.
 */
export class Excerpt {
  /** In output order. */
  readonly pages = new Set<SourcePage>();
  readonly annotations = new Set<ObjectCopy>();
  /** The resources that the pages copied so far are known to use. */
  readonly usedResources = new Set<PdfValue>();
  /** The source's first excerpt. It has every page that the later ones have. */
  readonly first: Excerpt;
  private readonly copies = new Map<PdfValue | undefined, ObjectCopy>();
  private readonly keptObjects = new Set<IndirectObject>();

  constructor(
    readonly source: Source,
    first?: Excerpt,
  ) {
    this.first = first ?? this;
  }

  get isRepeat(): boolean {
    return this.first !== this;
  }

  /** Whether the output lacks any page of the source. */
  get omitsPages(): boolean {
    return this.first.pages.size < this.source.pages.length;
  }

  /** Returns the same copy on every call. */
  copyObject(original: IndirectObject): ObjectCopy {
    const existing = this.copies.get(original);
    if (existing) return existing;
    const { value } = original;
    const dictionary = new Dictionary(toDictionary(value));
    const object = toIndirectObject(
      value instanceof Stream
        ? new Stream(dictionary, value.storedBytes, value.decryptBytes)
        : dictionary,
    );
    const copy = { original, object, dictionary };
    this.copies.set(original, copy);
    return copy;
  }

  findCopy(original: PdfValue | undefined): ObjectCopy | undefined {
    return this.copies.get(original);
  }

  /** Includes an object that needs no edit, which only a repeat has to copy. */
  keepObject(original: IndirectObject): void {
    if (this.isRepeat) this.copyObject(original);
    else this.keptObjects.add(original);
  }

  findOutputObject(original: IndirectObject): IndirectObject | undefined {
    return this.keptObjects.has(original)
      ? original
      : this.findCopy(original)?.object;
  }

  /** Makes references to the originals resolve to the copies. Call it after the last edit. */
  registerCopies(substitutions: Map<IndirectObject, IndirectObject>): void {
    const getOwnCopy = (object: IndirectObject): IndirectObject =>
      this.findCopy(object)?.object ?? object;
    for (const object of this.keptObjects) substitutions.set(object, object);
    for (const { original, object, dictionary } of this.copies.values()) {
      substitutions.set(object, object);
      if (this.isRepeat)
        dictionary.forEach((value, key) =>
          dictionary.set(key, mapReferences(value, getOwnCopy)),
        );
      else substitutions.set(original, object);
    }
  }
}
