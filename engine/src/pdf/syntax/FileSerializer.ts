import { strToU8 } from "fflate";
import { deflateQuickly } from "../../bytes/zlib";
import { ENTRY_TYPES, type CrossReference } from "./crossReferences";
import type { ObjectCipher } from "./encryption";
import { createCompressedStream } from "./filters";
import { formatFileHeader } from "./formatTokens";
import { formatValue } from "./formatValue";
import {
  CROSS_REFERENCE_WIDTHS,
  FREE_ENTRY,
  packCrossReferences,
} from "./packCrossReferences";
import { packObjectStream, type ObjectStreamMember } from "./packObjectStream";
import type { PdfFile } from "./parseFile";
import {
  createDictionary,
  Dictionary,
  getStreamTraits,
  Stream,
  toIndirectObject,
  type IndirectObject,
  type PdfValue,
} from "./values";

const OBJECTS_PER_STREAM = 500;

export interface OutputPdf extends PdfFile {
  /** Returns the object to write in place of `object`, or null to omit it. */
  substituteObject(object: IndirectObject): IndirectObject | null;
}

/** Writes the objects that a trailer reaches, and no others. Stream data is not copied. */
export class FileSerializer {
  private readonly objectNumbers = new Map<IndirectObject, number>();
  private readonly references = new Map<IndirectObject, string>();
  private readonly entries: CrossReference[] = [FREE_ENTRY];
  private pendingObjects: ObjectStreamMember[] = [];
  private readonly objectStreams: [number, Dictionary][] = [];
  private position = 0;

  constructor(private readonly file: OutputPdf) {}

  *generateChunks(): Generator<Uint8Array> {
    const deflatedStreams: Uint8Array[] = [];
    yield* this.generateBody((data) =>
      deflatedStreams.push(deflateQuickly(data)),
    );
    yield* this.generateEnding(deflatedStreams);
  }

  /** Yields the header and the streams. `onObjectStream` receives the data of each full object stream. */
  *generateBody(
    onObjectStream: (data: Uint8Array) => void,
  ): Generator<Uint8Array> {
    const { version, trailer } = this.file;
    yield this.emitText(formatFileHeader(version));
    // Formatting a value adds the objects that it refers to, and a Map iterates over later additions.
    this.formatValue(trailer);
    for (const [{ value }, objectNumber] of this.objectNumbers) {
      if (value instanceof Stream)
        yield* this.emitStream(
          objectNumber,
          value,
          this.createCipher(objectNumber),
        );
      else
        this.pendingObjects.push({
          objectNumber,
          body: this.formatValue(value),
        });
      if (this.pendingObjects.length === OBJECTS_PER_STREAM)
        onObjectStream(this.packPendingObjects());
    }
  }

  /** Yields the rest of the file. `deflatedStreams` has what `onObjectStream` received, in order. */
  *generateEnding(
    deflatedStreams: readonly Uint8Array[],
  ): Generator<Uint8Array> {
    const allStreams = [...deflatedStreams];
    if (this.pendingObjects.length > 0)
      allStreams.push(deflateQuickly(this.packPendingObjects()));
    for (const [index, [number, dictionary]] of this.objectStreams.entries())
      yield* this.emitStream(
        number,
        new Stream(dictionary, allStreams[index]!),
        this.createCipher(number),
      );
    yield* this.emitTrailer();
  }

  protected getStreamBytes(stream: Stream, cipher?: ObjectCipher): Uint8Array {
    const bytes = stream.getEncodedBytes();
    return (
      cipher?.transformStream(bytes, getStreamTraits(stream.dictionary)) ??
      bytes
    );
  }

  private allocateNumber(): number {
    return this.entries.push(FREE_ENTRY) - 1;
  }

  private getObjectNumber(object: IndirectObject): number {
    const objectNumber =
      this.objectNumbers.get(object) ?? this.allocateNumber();
    this.objectNumbers.set(object, objectNumber);
    return objectNumber;
  }

  private createCipher(objectNumber: number): ObjectCipher | undefined {
    return this.file.encryption?.createEncryptor(objectNumber, 0);
  }

  private readonly formatReference = (object: IndirectObject): string => {
    let text = this.references.get(object);
    if (!text) {
      const target = this.file.substituteObject(object);
      text = target ? `${this.getObjectNumber(target)} 0 R` : "null";
      this.references.set(object, text);
    }
    return text;
  };

  private formatValue(value: PdfValue, cipher?: ObjectCipher): string {
    return formatValue(value, {
      formatReference: this.formatReference,
      cipher,
    });
  }

  private emitBytes(bytes: Uint8Array): Uint8Array {
    this.position += bytes.length;
    return bytes;
  }

  private emitText(text: string): Uint8Array {
    return this.emitBytes(strToU8(text, true));
  }

  private emitObjectStart(objectNumber: number, text: string): Uint8Array {
    this.entries[objectNumber] = [ENTRY_TYPES.uncompressed, this.position, 0];
    return this.emitText(`${objectNumber} 0 obj\n${text}\n`);
  }

  private *emitStream(
    objectNumber: number,
    stream: Stream,
    cipher?: ObjectCipher,
  ): Generator<Uint8Array> {
    const bytes = this.getStreamBytes(stream, cipher);
    const dictionary = new Dictionary(stream.dictionary).set(
      "Length",
      bytes.length,
    );
    yield this.emitObjectStart(
      objectNumber,
      `${this.formatValue(dictionary, cipher)}\nstream`,
    );
    yield this.emitBytes(bytes);
    yield this.emitText("\nendstream\nendobj\n");
  }

  private packPendingObjects(): Uint8Array {
    const streamNumber = this.allocateNumber();
    this.pendingObjects.forEach(({ objectNumber }, index) => {
      this.entries[objectNumber] = [
        ENTRY_TYPES.compressed,
        streamNumber,
        index,
      ];
    });
    const { data, firstOffset } = packObjectStream(this.pendingObjects);
    const entries = {
      Type: "ObjStm",
      N: this.pendingObjects.length,
      First: firstOffset,
      Filter: "FlateDecode",
    };
    this.objectStreams.push([streamNumber, createDictionary(entries)]);
    this.pendingObjects = [];
    return data;
  }

  // A reader needs both of these objects before it can decrypt, so neither has a cipher.
  private *emitTrailer(): Generator<Uint8Array> {
    const { trailer, encryption } = this.file;
    const encryptObject = encryption && toIndirectObject(encryption.dictionary);
    if (encryptObject)
      yield this.emitObjectStart(
        this.getObjectNumber(encryptObject),
        `${this.formatValue(encryptObject.value)}\nendobj`,
      );

    const startOffset = this.position;
    const streamNumber =
      this.entries.push([ENTRY_TYPES.uncompressed, startOffset, 0]) - 1;
    const entries = {
      ...Object.fromEntries(trailer),
      Type: "XRef",
      Size: this.entries.length,
      W: CROSS_REFERENCE_WIDTHS,
      Encrypt: encryptObject,
    };
    yield* this.emitStream(
      streamNumber,
      createCompressedStream(entries, packCrossReferences(this.entries)),
    );
    yield this.emitText(`startxref\n${startOffset}\n%%EOF\n`);
  }
}
