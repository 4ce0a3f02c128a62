/** A JavaScript string is a PDF name, with one character per byte. */
export type PdfValue =
  | null
  | boolean
  | number
  | string
  | ByteString
  | PdfValue[]
  | Dictionary
  | Stream
  | IndirectObject;

export type DirectValue = Exclude<PdfValue, IndirectObject>;

/** A PDF string. `binary` has one character per byte. */
export class ByteString {
  constructor(readonly binary: string) {}
}

/**
 * The target of a reference, parsed on first use. Its identity replaces the
 * object number, so one value can refer to objects of several files.
 */
export class IndirectObject {
  private cachedValue: DirectValue | undefined;

  constructor(
    /** Bypasses the cache of `value`. */
    readonly loadValue: () => PdfValue,
    /** Its number in the file that it was parsed from, or else 0. */
    readonly sourceNumber: number = 0,
  ) {}

  get value(): DirectValue {
    if (this.cachedValue === undefined) {
      // A reference cycle reads this null instead of recursing.
      this.cachedValue = null;
      this.cachedValue = resolveValue(this.loadValue());
    }
    return this.cachedValue;
  }
}

export class Stream {
  constructor(
    readonly dictionary: Dictionary,
    readonly storedBytes: Uint8Array,
    readonly decryptBytes?: (bytes: Uint8Array) => Uint8Array,
  ) {}

  /** Returns the data decrypted, but still encoded by its filters. */
  getEncodedBytes(): Uint8Array {
    return this.decryptBytes?.(this.storedBytes) ?? this.storedBytes;
  }
}

/** The typed getters follow references, and treat a value of another type as absent. */
export class Dictionary extends Map<string, PdfValue> {
  getResolved(key: string): DirectValue {
    return resolveValue(this.get(key));
  }

  getDictionary(key: string): Dictionary | undefined {
    return toDictionary(this.get(key));
  }

  /** Also accepts a single value, which PDF allows in place of most arrays. */
  getArray(key: string): PdfValue[] {
    const value = this.getResolved(key);
    if (Array.isArray(value)) return value;
    return value === null ? [] : [this.get(key) ?? null];
  }

  getName(key: string): string | undefined {
    const value = this.getResolved(key);
    return typeof value === "string" ? value : undefined;
  }

  getNumber(key: string): number | undefined {
    const value = this.getResolved(key);
    return typeof value === "number" ? value : undefined;
  }

  getString(key: string): ByteString | undefined {
    const value = this.getResolved(key);
    return value instanceof ByteString ? value : undefined;
  }
}

/** What decides whether a stream is encrypted. */
export interface StreamTraits {
  type: string | undefined;
  hasCryptFilter: boolean;
}

export function getStreamTraits(dictionary: Dictionary): StreamTraits {
  return {
    type: dictionary.getName("Type"),
    hasCryptFilter: dictionary.getArray("Filter").includes("Crypt"),
  };
}

export function resolveValue(value: PdfValue | undefined): DirectValue {
  return value instanceof IndirectObject ? value.value : (value ?? null);
}

/** Returns the dictionary that `value` is, or that it has as a stream. */
export function toDictionary(
  value: PdfValue | undefined,
): Dictionary | undefined {
  const resolved = resolveValue(value);
  if (resolved instanceof Stream) return resolved.dictionary;
  return resolved instanceof Dictionary ? resolved : undefined;
}

export function toIndirectObject(value: PdfValue): IndirectObject {
  return value instanceof IndirectObject
    ? value
    : new IndirectObject(() => value);
}

export type DictionaryEntries = Record<string, PdfValue | undefined>;

/** Omits the entries that are undefined or an empty array. */
export function createDictionary(entries: DictionaryEntries): Dictionary {
  const dictionary = new Dictionary();
  for (const [key, value] of Object.entries(entries)) {
    const isEmptyArray = Array.isArray(value) && value.length === 0;
    if (value !== undefined && !isEmptyArray) dictionary.set(key, value);
  }
  return dictionary;
}

/** Returns a copy of `value` with each of its references replaced. */
export function mapReferences(
  value: PdfValue,
  replace: (object: IndirectObject) => PdfValue,
): PdfValue {
  if (value instanceof IndirectObject) return replace(value);
  if (Array.isArray(value))
    return value.map((item) => mapReferences(item, replace));
  if (!(value instanceof Dictionary)) return value;
  return new Dictionary(
    [...value].map(([key, item]) => [key, mapReferences(item, replace)]),
  );
}
