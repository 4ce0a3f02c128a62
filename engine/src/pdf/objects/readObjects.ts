import {
  PdfArray,
  PdfDict,
  PdfName,
  PdfNumber,
  PdfStream,
  PdfString,
  type PdfObject,
  type PdfRef,
} from "@libpdf/core";
import { inflateNatively } from "../../bytes/inflateNatively";
import { inflateBytes } from "../../bytes/zlib";
import type { ObjectModel } from "./ObjectModel";

/** Bounds a walk along /Parent, which is cyclic in some files. */
const MAX_PARENT_DEPTH = 64;

/** Returns the second argument of libpdf's `dict.getDict(key, resolver)` and its siblings. */
export function getResolver(
  pdf: ObjectModel,
): (ref: PdfRef) => PdfObject | null {
  return (ref) => pdf.getObject(ref);
}

export function resolveObject(
  pdf: ObjectModel,
  object: PdfObject | undefined,
): PdfObject | undefined {
  return object?.type === "ref" ? (pdf.getObject(object) ?? undefined) : object;
}

/** Returns the resolved items of an array, or none if `object` is not one. */
export function readArray(
  pdf: ObjectModel,
  object: PdfObject | undefined,
): PdfObject[] {
  const array = resolveObject(pdf, object);
  if (!(array instanceof PdfArray)) return [];
  return array.toArray().flatMap((item) => resolveObject(pdf, item) ?? []);
}

export function readDicts(
  pdf: ObjectModel,
  object: PdfObject | undefined,
): PdfDict[] {
  return readArray(pdf, object).filter((item) => item instanceof PdfDict);
}

export function readNumbers(
  pdf: ObjectModel,
  object: PdfObject | undefined,
): number[] {
  return readArray(pdf, object)
    .filter((item) => item instanceof PdfNumber)
    .map(({ value }) => value);
}

export function createNumberArray(values: readonly number[]): PdfArray {
  return new PdfArray(values.map((value) => PdfNumber.of(value)));
}

/** Returns the unresolved value of `key` in a page or field, or in its nearest ancestor. */
export function findInherited(
  pdf: ObjectModel,
  dict: PdfDict,
  key: string,
): PdfObject | undefined {
  let node: PdfDict | undefined = dict;
  for (let depth = 0; node && depth < MAX_PARENT_DEPTH; depth++) {
    const value = node.get(key);
    if (value && value.type !== "null") return value;
    node = node.getDict("Parent", getResolver(pdf));
  }
  return undefined;
}

function isOnlyDeflated(stream: PdfStream): boolean {
  return (
    stream.get("Filter") === PdfName.FlateDecode && !stream.has("DecodeParms")
  );
}

/** Unlike `getDecodedData`, follows an indirect /Filter or /DecodeParms. */
export function decodeStream(pdf: ObjectModel, stream: PdfStream): Uint8Array {
  if (isOnlyDeflated(stream)) {
    try {
      return inflateBytes(stream.data);
    } catch {
      // libpdf's inflater is slower, but returns the readable part of damaged data.
    }
  }
  const directStream = new PdfStream([], stream.data);
  for (const key of ["Filter", "DecodeParms"]) {
    const value = resolveObject(pdf, stream.get(key));
    if (!value) continue;
    directStream.set(
      key,
      value instanceof PdfArray ? new PdfArray(readArray(pdf, value)) : value,
    );
  }
  return directStream.getDecodedData();
}

/** Has the result of `decodeStream`, from the web view's own inflater where that accepts the data. */
export async function decodeStreamAsync(
  pdf: ObjectModel,
  stream: PdfStream,
): Promise<Uint8Array> {
  return isOnlyDeflated(stream)
    ? inflateNatively(stream.data).catch(() => decodeStream(pdf, stream))
    : decodeStream(pdf, stream);
}

/** Returns a new dictionary with those of `keys` that `dict` has. */
export function pickEntries(dict: PdfDict, keys: readonly string[]): PdfDict {
  return new PdfDict([...dict].filter(([key]) => keys.includes(key.value)));
}

/** Returns the names of a stream's filters, in decoding order. */
export function readFilters(pdf: ObjectModel, stream: PdfDict): string[] {
  const filter = resolveObject(pdf, stream.get("Filter"));
  return [filter, ...readArray(pdf, filter)]
    .filter((name) => name instanceof PdfName)
    .map(({ value }) => value);
}

/** Returns the own or inherited /Resources of a page or form. */
export function findResources(
  pdf: ObjectModel,
  owner: PdfDict,
): PdfDict | undefined {
  const resources = resolveObject(pdf, findInherited(pdf, owner, "Resources"));
  return resources instanceof PdfDict ? resources : undefined;
}

/** Returns the text of a string, name or stream, or "" for any other object. */
export function readObjectText(
  pdf: ObjectModel,
  object: PdfObject | undefined,
): string {
  const value = resolveObject(pdf, object);
  if (value instanceof PdfName) return value.value;
  if (value instanceof PdfStream)
    return PdfString.fromBytes(decodeStream(pdf, value)).asString();
  return value instanceof PdfString ? value.asString() : "";
}
