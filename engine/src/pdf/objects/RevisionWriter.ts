import { PdfStream, type PdfObject, type PdfRef } from "@libpdf/core";
import { strToU8, zlibSync } from "fflate";
import type { Encryption } from "../syntax/encryption";
import {
  formatXrefStream,
  formatXrefTable,
  type XrefEntry,
} from "./formatXref";
import type { SourceObject } from "./scanObject";
import { serializeEntries, serializeObject } from "./serializeObject";

/** Below this size, deflate costs more time than it saves space. */
const MIN_DEFLATED_BYTES = 1024;

export interface ObjectId {
  objectNumber: number;
  generation: number;
}

interface RevisionOptions {
  /** The file offset of the revision's first byte. */
  startOffset: number;
  encryption?: Encryption;
  formatRef(ref: PdfRef): string;
}

/** Writes the objects and cross-reference section of one revision. */
export class RevisionWriter {
  private readonly xrefEntries: XrefEntry[] = [];
  private readonly chunks: Uint8Array[] = [];
  private pendingText = "";
  private offset: number;

  constructor(private readonly options: RevisionOptions) {
    this.offset = options.startOffset;
  }

  /** Returns the bytes written since the last call. Stream data is not copied. */
  takeChunks(): Uint8Array[] {
    this.flushText();
    return this.chunks.splice(0);
  }

  writeText(text: string): void {
    this.pendingText += text;
    this.offset += text.length;
  }

  /** For what is never encrypted on its own: object stream members, the trailer and /Encrypt. */
  serializeUnencrypted(object: PdfObject): string {
    return serializeObject(object, { formatRef: this.options.formatRef });
  }

  writeObject(id: ObjectId, object: PdfObject): void {
    const { encryption, formatRef } = this.options;
    const cipher = encryption?.createEncryptor(id.objectNumber, id.generation);
    const hooks = { formatRef, cipher };
    if (!(object instanceof PdfStream))
      return this.writeSerialized(id, serializeObject(object, hooks));

    const type = object.getName("Type")?.value;
    let { data } = object;
    let entries = serializeEntries(object, hooks);
    // PDF/A requires XMP that is readable without decoding.
    const isCompressible = !object.has("Filter") && type !== "Metadata";
    if (isCompressible && data.length >= MIN_DEFLATED_BYTES) {
      data = zlibSync(data);
      entries += "/Filter/FlateDecode";
    }
    const filter = object.get("Filter");
    const firstFilter = filter?.type === "array" ? filter.at(0) : filter;
    const hasCryptFilter =
      firstFilter?.type === "name" && firstFilter.value === "Crypt";
    this.writeStream(
      id,
      entries,
      cipher?.transformStream(data, { type, hasCryptFilter }) ?? data,
    );
  }

  writeSerialized(id: ObjectId, body: string): void {
    this.beginObject(id);
    this.writeText(`${body}\nendobj\n`);
  }

  /** Writes objects that follow each other in the source file, as one view of it. */
  copyObjects(objects: readonly [SourceObject, ...SourceObject[]]): void {
    const [, start] = objects[0].entry;
    for (const { objectNumber, entry } of objects) {
      const [, sourceOffset, generation] = entry;
      const offset = this.offset + sourceOffset - start;
      this.addXrefEntry({ kind: "inUse", objectNumber, generation, offset });
    }
    this.writeBytes(objects[0].bytes.subarray(start, objects.at(-1)?.end));
    this.writeText("\n");
  }

  /** Returns one more than the highest object number written. */
  getObjectCount(): number {
    return this.xrefEntries.reduce(
      (count, { objectNumber }) => Math.max(count, objectNumber + 1),
      0,
    );
  }

  addXrefEntry(entry: XrefEntry): void {
    this.xrefEntries.push(entry);
  }

  /** Fills the gaps in the numbering up to `maxObjectNumber`. Poppler reports a gap as damage. */
  addFreeEntries(maxObjectNumber: number): void {
    const usedNumbers = new Set(
      this.xrefEntries.map(({ objectNumber }) => objectNumber),
    );
    const lastNumber = Math.min(maxObjectNumber, this.getObjectCount() - 1);
    for (let objectNumber = 0; objectNumber <= lastNumber; objectNumber++)
      if (!usedNumbers.has(objectNumber))
        this.addXrefEntry({ kind: "free", objectNumber });
  }

  /** `objectCount` is one more than the highest object number. */
  writeXrefTable(trailerEntries: string, objectCount: number): void {
    const xrefOffset = this.offset;
    this.writeText(formatXrefTable(this.xrefEntries));
    this.writeText(`trailer\n<<${trailerEntries}/Size ${objectCount}>>\n`);
    this.writeText(`startxref\n${xrefOffset}\n%%EOF\n`);
  }

  writeXrefStream(trailerEntries: string, objectCount: number): void {
    const id = { objectNumber: objectCount, generation: 0 };
    const xrefOffset = this.offset;
    const { entries, data } = formatXrefStream([
      ...this.xrefEntries,
      { kind: "inUse", ...id, offset: xrefOffset },
    ]);
    this.writeStream(
      id,
      `${entries}${trailerEntries}/Size ${objectCount + 1}`,
      data,
    );
    this.writeText(`startxref\n${xrefOffset}\n%%EOF\n`);
  }

  private beginObject({ objectNumber, generation }: ObjectId): void {
    const { offset } = this;
    this.addXrefEntry({ kind: "inUse", objectNumber, generation, offset });
    this.writeText(`${objectNumber} ${generation} obj\n`);
  }

  private writeStream(id: ObjectId, entries: string, data: Uint8Array): void {
    this.beginObject(id);
    this.writeText(`<<${entries}/Length ${data.length}>>\nstream\n`);
    this.writeBytes(data);
    this.writeText("\nendstream\nendobj\n");
  }

  private writeBytes(bytes: Uint8Array): void {
    this.flushText();
    this.chunks.push(bytes);
    this.offset += bytes.length;
  }

  private flushText(): void {
    this.chunks.push(strToU8(this.pendingText, true));
    this.pendingText = "";
  }
}
