import { strFromU8 } from "fflate";
import { ENTRY_TYPES, type CrossReference } from "../syntax/crossReferences";
import { Parser } from "../syntax/Parser";
import { Dictionary, type PdfValue } from "../syntax/values";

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
  isStream: boolean;
  /** Whether its bytes are well-formed, and hold nothing that the model lacks. */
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

/** Skips only encoded data with a direct, correct /Length. Any other stream is written anew. */
function skipStreamData(parser: Parser, value: PdfValue): boolean {
  const { position } = parser;
  const length =
    value instanceof Dictionary &&
    value.has("Filter") &&
    value.getNumber("Length");
  if (!length || length < 0 || !parser.skipKeyword("stream")) return false;
  parser.skipLineEnd();
  parser.position += length;
  if (parser.skipKeyword("endstream")) return true;
  parser.position = position;
  return false;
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
  const isStream = !isMember && skipStreamData(parser, value);
  const hasEnded = isMember
    ? parser.peekByte() === undefined
    : parser.skipKeyword("endobj");
  parser.peekByte();
  const { names, position: end } = parser;
  const isCopyable = value !== null && hasEnded && !parser.hasIgnoredSyntax;
  return {
    objectNumber,
    entry,
    bytes,
    valueStart,
    valueEnd,
    end,
    references,
    names,
    isStream,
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
