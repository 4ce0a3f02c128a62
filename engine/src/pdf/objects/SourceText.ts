import { PdfRef, PdfStream, type PDF } from "@libpdf/core";
import { chunkItems } from "@sheaf/common/collections/chunkItems";
import { strFromU8, strToU8 } from "fflate";
import {
  ENTRY_TYPES,
  readCrossReferences,
  type CrossReference,
} from "../syntax/crossReferences";
import { decodeStream } from "./readObjects";

const MAX_OBJECT_BYTES = 65_536;
const OBJECT_BODY = /^\s*(\d+)\s+\d+\s+obj\s*([^]*?(?:>>\s*stream|(?=endobj)))/;
const NAME_TOKEN = /\/[^\0\t\n\f\r %()/<>[\]{}]+/g;
const HEX_ESCAPE = /#([0-9a-f]{2})/gi;

interface SourceIndex {
  entries: ReadonlyMap<number, CrossReference>;
  /** An object ends before the next one in the file starts. */
  endByOffset: ReadonlyMap<number, number | undefined>;
}

const utf16Decoder = new TextDecoder("utf-16le");

/** Faster than String.fromCharCode. TextDecoder's "latin1" is Windows-1252, which changes bytes. */
function toBinaryText(bytes: Uint8Array): string {
  return utf16Decoder.decode(new Uint16Array(bytes));
}

function indexSource(bytes: Uint8Array): SourceIndex {
  try {
    const { entries } = readCrossReferences(bytes, () => null);
    const offsets = [...entries.values()]
      .filter(([type]) => type === ENTRY_TYPES.uncompressed)
      .map(([, offset]) => offset)
      .sort((first, second) => first - second);
    return {
      entries,
      endByOffset: new Map(
        offsets.map((offset, index) => [offset, offsets[index + 1]]),
      ),
    };
  } catch {
    // A new document has no source, so all of it is written from libpdf's model.
    return { entries: new Map(), endByOffset: new Map() };
  }
}

/** Returns the value that libpdf parses from a name token. */
function parseNameToken(token: string): string {
  if (!token.includes("#")) return token.slice(1);
  const binaryText = token
    .slice(1)
    .replace(HEX_ESCAPE, (_, hex) => String.fromCharCode(parseInt(hex, 16)));
  return strFromU8(strToU8(binaryText, true));
}

/** The syntax of each object as the source file has it, one character per byte. */
class SourceText {
  private cachedIndex?: SourceIndex;
  private anyTokenByName?: Map<string, string>;
  private readonly membersByStream = new Map<number, Map<number, string>>();

  constructor(
    private readonly pdf: PDF,
    private readonly bytes: Uint8Array,
  ) {}

  private get index(): SourceIndex {
    return (this.cachedIndex ??= indexSource(this.bytes));
  }

  /** A stream's text ends with the `stream` keyword. That of a missing or very long object is empty. */
  readObject(objectNumber: number): string {
    const [type, location = 0] = this.index.entries.get(objectNumber) ?? [];
    if (type === ENTRY_TYPES.compressed) {
      const members =
        this.membersByStream.get(location) ?? this.readMembers(location);
      this.membersByStream.set(location, members);
      return members.get(objectNumber) ?? "";
    }
    if (type !== ENTRY_TYPES.uncompressed) return "";
    const bytes = this.bytes.subarray(
      location,
      this.index.endByOffset.get(location),
    );
    const [, number, body = ""] =
      OBJECT_BODY.exec(toBinaryText(bytes.subarray(0, MAX_OBJECT_BYTES))) ?? [];
    return Number(number) === objectNumber ? body.trimEnd() : "";
  }

  /** libpdf decodes names as UTF-8, which corrupts a GBK font name or a Latin-1 state such as /S#ED. */
  findNameToken(name: string, objectNumber: number): string | undefined {
    const ownToken = new Map(this.readNameTokens(objectNumber)).get(name);
    if (ownToken) return ownToken;
    // The name was copied from another object, or is new.
    this.anyTokenByName ??= new Map(
      [...this.index.entries.keys()].flatMap((number) =>
        this.readNameTokens(number),
      ),
    );
    return this.anyTokenByName.get(name);
  }

  private readNameTokens(
    objectNumber: number,
  ): [name: string, token: string][] {
    const tokens = this.readObject(objectNumber).match(NAME_TOKEN) ?? [];
    return tokens.map((token) => [parseNameToken(token), token]);
  }

  private readMembers(streamNumber: number): Map<number, string> {
    const stream = this.pdf.getObject(PdfRef.of(streamNumber));
    if (!(stream instanceof PdfStream)) return new Map();
    const text = toBinaryText(decodeStream(this.pdf, stream));
    const firstOffset = stream.getNumber("First")?.value ?? 0;
    const bodies = text.slice(firstOffset);
    const pairs = chunkItems(
      text.slice(0, firstOffset).trim().split(/\s+/).map(Number),
      2,
    );
    return new Map(
      pairs.map(([number = 0, offset], index) => [
        number,
        bodies.slice(offset, pairs[index + 1]?.[1]).trim(),
      ]),
    );
  }
}

const sourceTexts = new WeakMap<PDF, SourceText>();

export function getSourceText(pdf: PDF, sourceBytes: Uint8Array): SourceText {
  const sourceText = sourceTexts.get(pdf) ?? new SourceText(pdf, sourceBytes);
  sourceTexts.set(pdf, sourceText);
  return sourceText;
}
