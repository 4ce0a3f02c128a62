import { readAscii } from "../../bytes/binary";
import { indexObjectStream } from "../../pdf/syntax/parseFile";
import { Parser } from "../../pdf/syntax/Parser";
import { IndirectObject, Stream, type PdfValue } from "../../pdf/syntax/values";

const LOWERCASE_B = 0x62;
const LOWERCASE_J = 0x6a;
const MAX_HEADER_BYTES = 24;
const OBJECT_HEADER = /(\d+)\s+\d+\s*obj$/;

/** Returns the number of the next `N G obj`, and the position after it. */
function findNextHeader(
  bytes: Uint8Array,
  start: number,
): { objectNumber: number; end: number } | null {
  let end = bytes.indexOf(LOWERCASE_J, start) + 1;
  for (; end > 0; end = bytes.indexOf(LOWERCASE_J, end) + 1) {
    if (bytes[end - 2] !== LOWERCASE_B) continue;
    const length = Math.min(end, MAX_HEADER_BYTES);
    const match = OBJECT_HEADER.exec(readAscii(bytes, end - length, length));
    if (match) return { objectNumber: Number(match[1]), end };
  }
  return null;
}

class ObjectScanner {
  private readonly values = new Map<number, PdfValue>();
  private readonly objects = new Map<number, IndirectObject>();

  /** An object that the file has lost has the value null. */
  private readonly findObject = (objectNumber: number): IndirectObject => {
    const object =
      this.objects.get(objectNumber) ??
      new IndirectObject(() => this.values.get(objectNumber) ?? null);
    this.objects.set(objectNumber, object);
    return object;
  };

  scan(bytes: Uint8Array): IndirectObject[] {
    let header = findNextHeader(bytes, 0);
    while (header) {
      const parser = new Parser(bytes, header.end, this.findObject);
      const isStream = this.readObject(header.objectNumber, parser);
      // A stream is skipped, since an attached PDF has object headers of its own.
      header = findNextHeader(bytes, isStream ? parser.position : header.end);
    }
    return [...this.values.keys()].map(this.findObject);
  }

  /** Returns whether the object is an intact stream. */
  private readObject(objectNumber: number, parser: Parser): boolean {
    try {
      const value = parser.readObjectBody();
      this.values.set(objectNumber, value);
      if (!(value instanceof Stream)) return false;
      if (value.dictionary.get("Type") === "ObjStm") this.readMembers(value);
      return true;
    } catch {
      return false;
    }
  }

  private readMembers(stream: Stream): void {
    const { data, positions } = indexObjectStream(stream);
    for (const [objectNumber, position] of positions)
      this.readObject(
        objectNumber,
        new Parser(data, position, this.findObject),
      );
  }
}

/**
 * Returns every readable object in file order, without using cross-references.
 * Of two objects with one number, the later one is the newer revision.
 */
export function scanObjects(bytes: Uint8Array): IndirectObject[] {
  return new ObjectScanner().scan(bytes);
}
