import { PdfRef, PdfStream, type PDF } from "@libpdf/core";
import { strFromU8, strToU8 } from "fflate";
import { decodeStream } from "./readObjects";

const [LETTER_O, LETTER_B, LETTER_J] = [0x6f, 0x62, 0x6a];
const MAX_HEADER_BYTES = 24;
const MAX_STREAM_DICT_BYTES = 256;
const MAX_SCANNED_OBJECT_BYTES = 65_536;
const OBJECT_HEADER = /(\d+)\s+\d+\s+obj$/;
const NAME_TOKEN = /\/[^\0\t\n\f\r %()/<>[\]{}]+/g;
const HEX_ESCAPE = /#([0-9a-f]{2})/gi;

/** Returns the value that libpdf parses from a name token. */
function parseNameToken(token: string): string {
  if (!token.includes("#")) return token.slice(1);
  const binaryText = token
    .slice(1)
    .replace(HEX_ESCAPE, (_, hex) => String.fromCharCode(parseInt(hex, 16)));
  return strFromU8(strToU8(binaryText, true));
}

/** Returns the offset after each `obj` and `endobj` keyword. */
function findKeywordEnds(bytes: Uint8Array): number[] {
  const offsets: number[] = [];
  let index = bytes.indexOf(LETTER_J);
  for (; index >= 0; index = bytes.indexOf(LETTER_J, index + 1)) {
    if (bytes[index - 1] === LETTER_B && bytes[index - 2] === LETTER_O)
      offsets.push(index + 1);
  }
  return offsets;
}

/**
 * Recovers the bytes of names. libpdf decodes them as UTF-8, which corrupts a
 * GBK font name or a Latin-1 check box state such as /S#ED.
 */
export class SourceNames {
  private bodyByObjectNumber?: Map<number, Uint8Array>;
  private anyTokenByName?: Map<string, string>;

  constructor(
    private readonly pdf: PDF,
    private readonly bytes: Uint8Array,
  ) {}

  findToken(name: string, objectNumber: number): string | undefined {
    const bodies = (this.bodyByObjectNumber ??= new Map(this.readBodies()));
    const body = bodies.get(objectNumber);
    const ownToken = body && new Map(this.readTokens(body)).get(name);
    if (ownToken) return ownToken;
    // The name was copied from another object, or is new.
    this.anyTokenByName ??= new Map(
      [...bodies.values()].flatMap((otherBody) => this.readTokens(otherBody)),
    );
    return this.anyTokenByName.get(name);
  }

  private readTokens(body: Uint8Array): [name: string, token: string][] {
    const text = strFromU8(body.subarray(0, MAX_SCANNED_OBJECT_BYTES), true);
    const tokens = text.split(/>>\s*stream/, 1)[0]?.match(NAME_TOKEN) ?? [];
    return tokens.map((token) => [parseNameToken(token), token]);
  }

  private *readBodies(): Generator<[number, Uint8Array]> {
    const offsets = findKeywordEnds(this.bytes);
    for (const [index, offset] of offsets.entries()) {
      const headerStart = Math.max(0, offset - MAX_HEADER_BYTES);
      const header = strFromU8(this.bytes.subarray(headerStart, offset), true);
      const objectNumber = Number(OBJECT_HEADER.exec(header)?.[1]);
      if (!objectNumber) continue;
      const body = this.bytes.subarray(offset, offsets[index + 1]);
      const dictText = strFromU8(body.subarray(0, MAX_STREAM_DICT_BYTES), true);
      if (dictText.includes("/ObjStm")) yield* this.readMembers(objectNumber);
      else yield [objectNumber, body];
    }
  }

  private *readMembers(objectNumber: number): Generator<[number, Uint8Array]> {
    const stream = this.pdf.getObject(PdfRef.of(objectNumber));
    if (!(stream instanceof PdfStream)) return;
    const data = decodeStream(this.pdf, stream);
    const firstOffset = stream.getNumber("First")?.value ?? 0;
    const indexText = strFromU8(data.subarray(0, firstOffset), true);
    const pairs = indexText.trim().split(/\s+/).map(Number);
    for (let index = 0; index < pairs.length; index += 2) {
      yield [
        pairs[index] ?? 0,
        data.subarray(firstOffset).subarray(pairs[index + 1], pairs[index + 3]),
      ];
    }
  }
}
