import type { PdfObject } from "@libpdf/core";
import { memoize } from "../../memoization/memoize";
import { ENTRY_TYPES } from "../syntax/crossReferences";
import {
  indexObjectStream,
  parseOrNull,
  type ParsedFile,
} from "../syntax/parseFile";
import { Stream } from "../syntax/values";
import { isDirty } from "./isDirty";
import type { ObjectModel } from "./ObjectModel";
import { scanObject, type SourceObject } from "./scanObject";

/** Returns the bytes of each object of an object stream, by number. */
const splitMembers = memoize((stream: Stream) => {
  const { data, positions } = indexObjectStream(stream);
  const starts = [...positions.values()];
  return new Map(
    [...positions.keys()].map((objectNumber, index) => [
      objectNumber,
      data.subarray(starts[index], starts[index + 1]),
    ]),
  );
});

function scanSourceObject(
  { bytes, entries, findObject }: ParsedFile,
  objectNumber: number,
): SourceObject | null {
  const entry = entries.get(objectNumber);
  if (entry?.[0] === ENTRY_TYPES.uncompressed)
    return scanObject(bytes, objectNumber, entry);
  if (entry?.[0] !== ENTRY_TYPES.compressed) return null;
  const stream = findObject(entry[1])?.value;
  const member =
    stream instanceof Stream && splitMembers(stream).get(objectNumber);
  return member ? scanObject(member, objectNumber, entry) : null;
}

const scansByFile = new WeakMap<ParsedFile, Map<number, SourceObject | null>>();

/**
 * Returns a lookup of the objects whose source bytes can be copied: those that are
 * unchanged, unencrypted and not in `excluded`. It holds until the next change.
 */
export function createUnchangedLookup(
  { source, loadedObjects }: ObjectModel,
  excluded?: ReadonlySet<PdfObject>,
): (objectNumber: number) => SourceObject | null {
  if (source.encryption) return () => null;
  const scans =
    scansByFile.get(source) ?? new Map<number, SourceObject | null>();
  scansByFile.set(source, scans);
  return (objectNumber) => {
    const loaded = loadedObjects.get(objectNumber);
    if (loaded && (excluded?.has(loaded) || isDirty(loaded))) return null;
    const object =
      scans.get(objectNumber) ??
      parseOrNull(() => scanSourceObject(source, objectNumber));
    scans.set(objectNumber, object);
    return object?.isCopyable ? object : null;
  };
}
