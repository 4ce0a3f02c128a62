import { strFromU8 } from "fflate";
import { PERCENT } from "../syntax/ascii";
import { ENTRY_TYPES, type CrossReference } from "../syntax/crossReferences";
import { Parser } from "../syntax/Parser";
import { Dictionary } from "../syntax/values";

/** Where the source file has an object, and what the object mentions. */
export interface SourceObject {
  objectNumber: number;
  entry: CrossReference;
  /** The file, or the object's part of its object stream. */
  bytes: Uint8Array;
  /** The value, or a stream's dictionary, lies between these offsets. */
  valueStart: number;
  valueEnd: number;
  /** The offset of what follows `endobj`. */
  end: number;
  references: number[];
  names: string[];
  /** Whether it is a well-formed dictionary or array that cannot hide a comment. */
  isCopyable: boolean;
}

class NameRecordingParser extends Parser {
  readonly names: string[] = [];

  override readName(): string {
    const name = super.readName();
    this.names.push(name);
    return name;
  }
}

/** Returns null if the object is not where `entry` says. */
export function scanObject(
  bytes: Uint8Array,
  objectNumber: number,
  entry: CrossReference,
): SourceObject | null {
  const isMember = entry[0] === ENTRY_TYPES.compressed;
  const start = isMember ? 0 : entry[1];
  const references: number[] = [];
  const parser = new NameRecordingParser(bytes, start, (reference) => {
    references.push(reference);
    return null;
  });
  if (!isMember && parser.readObjectHeader() !== objectNumber) return null;
  parser.peekByte();
  const valueStart = parser.position;
  const value = parser.readValue();
  const valueEnd = parser.position;
  const hasEnded = isMember || parser.skipKeyword("endobj");
  parser.peekByte();
  const { names, position: end } = parser;
  const isCopyable =
    (value instanceof Dictionary || Array.isArray(value)) &&
    hasEnded &&
    !parser.hasUnclosedContainer &&
    !bytes.subarray(start, end).includes(PERCENT);
  return {
    objectNumber,
    entry,
    bytes,
    valueStart,
    valueEnd,
    end,
    references,
    names,
    isCopyable,
  };
}

/** Returns the syntax of the object's value, one character per byte. */
export function getValueText({
  bytes,
  valueStart,
  valueEnd,
}: SourceObject): string {
  return strFromU8(bytes.subarray(valueStart, valueEnd), true);
}
