import { PdfRef, PdfStream, type PDF, type PdfObject } from "@libpdf/core";
import { chunkItems } from "@sheaf/common/collections/chunkItems";
import { strFromU8, strToU8 } from "fflate";
import {
  ENTRY_TYPES,
  readCrossReferences,
  type CrossReference,
} from "../syntax/crossReferences";
import { isDirty } from "./isDirty";
import { decodeStream } from "./readObjects";
import { getValueText, scanObject, type SourceObject } from "./scanObject";

const NAME_TOKEN = /\/[^\0\t\n\f\r %()/<>[\]{}]+/g;
const HEX_ESCAPE = /#([0-9a-f]{2})/gi;

function readEntries(bytes: Uint8Array): Map<number, CrossReference> {
  try {
    return readCrossReferences(bytes, () => null).entries;
  } catch {
    // A new document has no source, so all of it is written from libpdf's model.
    return new Map();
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

/** The objects as the source file has them. Scanning one is several times faster than libpdf's parser. */
export class SourceObjects {
  /** The objects in use, by number. */
  readonly entries: ReadonlyMap<number, CrossReference>;
  /** The number of cross-references, free ones included. */
  readonly listedCount: number;
  private anyTokenByName?: Map<string, string>;
  private readonly objects = new Map<number, SourceObject | null>();
  private readonly membersByStream = new Map<number, Map<number, Uint8Array>>();

  constructor(
    private readonly pdf: PDF,
    private readonly bytes: Uint8Array,
  ) {
    const entries = readEntries(bytes);
    this.listedCount = entries.size;
    entries.forEach(([type], objectNumber) => {
      if (type === ENTRY_TYPES.free || objectNumber === 0)
        entries.delete(objectNumber);
    });
    this.entries = entries;
  }

  getGeneration(objectNumber: number): number {
    const entry = this.entries.get(objectNumber);
    return entry?.[0] === ENTRY_TYPES.uncompressed ? entry[2] : 0;
  }

  getRef(objectNumber: number): PdfRef {
    return PdfRef.of(objectNumber, this.getGeneration(objectNumber));
  }

  /** Returns a lookup of the copyable objects that are unchanged and not in `excluded`. It holds until the next change. */
  createUnchangedLookup(
    excluded?: ReadonlySet<PdfObject>,
  ): (objectNumber: number) => SourceObject | null {
    const { info, registry } = this.pdf.context;
    if (info.securityHandler) return () => null;
    const parsedObjects = new Map<number, PdfObject>();
    for (const [ref, object] of registry.entries())
      parsedObjects.set(ref.objectNumber, object);
    const newObjects = new Set(registry.getNewObjects().values());
    return (objectNumber) => {
      const parsed = parsedObjects.get(objectNumber);
      if (
        parsed &&
        (newObjects.has(parsed) || excluded?.has(parsed) || isDirty(parsed))
      )
        return null;
      const object = this.findObject(objectNumber);
      return object?.isCopyable ? object : null;
    };
  }

  /** libpdf decodes names as UTF-8, which corrupts a GBK font name or a Latin-1 state such as /S#ED. */
  findNameToken(name: string, objectNumber: number): string | undefined {
    const ownToken = new Map(this.readNameTokens(objectNumber)).get(name);
    if (ownToken) return ownToken;
    // The name was copied from another object, or is new.
    this.anyTokenByName ??= new Map(
      [...this.entries.keys()].flatMap((number) => this.readNameTokens(number)),
    );
    return this.anyTokenByName.get(name);
  }

  private readNameTokens(
    objectNumber: number,
  ): [name: string, token: string][] {
    const object = this.findObject(objectNumber);
    const tokens = (object && getValueText(object).match(NAME_TOKEN)) ?? [];
    return tokens.map((token) => [parseNameToken(token), token]);
  }

  private findObject(objectNumber: number): SourceObject | null {
    const object =
      this.objects.get(objectNumber) ?? this.readObject(objectNumber);
    this.objects.set(objectNumber, object);
    return object;
  }

  private readObject(objectNumber: number): SourceObject | null {
    const entry = this.entries.get(objectNumber);
    if (!entry) return null;
    try {
      const bytes =
        entry[0] === ENTRY_TYPES.compressed
          ? this.getMembers(entry[1]).get(objectNumber)
          : this.bytes;
      return bytes ? scanObject(bytes, objectNumber, entry) : null;
    } catch {
      // libpdf decides what a damaged object means.
      return null;
    }
  }

  private getMembers(streamNumber: number): Map<number, Uint8Array> {
    const members =
      this.membersByStream.get(streamNumber) ?? this.readMembers(streamNumber);
    this.membersByStream.set(streamNumber, members);
    return members;
  }

  private readMembers(streamNumber: number): Map<number, Uint8Array> {
    const stream = this.pdf.getObject(PdfRef.of(streamNumber));
    if (!(stream instanceof PdfStream)) return new Map();
    const data = decodeStream(this.pdf, stream);
    const firstOffset = stream.getNumber("First")?.value ?? 0;
    const header = strFromU8(data.subarray(0, firstOffset), true);
    const bodies = data.subarray(firstOffset);
    const pairs = chunkItems(header.trim().split(/\s+/).map(Number), 2);
    return new Map(
      pairs.map(([number = 0, offset], index) => [
        number,
        bodies.subarray(offset, pairs[index + 1]?.[1]),
      ]),
    );
  }
}

const sourceObjectsByPdf = new WeakMap<PDF, SourceObjects>();

export function getSourceObjects(
  pdf: PDF,
  sourceBytes: Uint8Array,
): SourceObjects {
  const sourceObjects =
    sourceObjectsByPdf.get(pdf) ?? new SourceObjects(pdf, sourceBytes);
  sourceObjectsByPdf.set(pdf, sourceObjects);
  return sourceObjects;
}
