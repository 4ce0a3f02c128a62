import {
  PdfArray,
  PdfName,
  PdfNull,
  PdfRef,
  PdfStream,
  PdfString,
  type PdfDict,
  type PdfObject,
} from "@libpdf/core";
import { appendToGroup } from "@sheaf/common/collections/appendToGroup";
import { groupConsecutive } from "@sheaf/common/collections/groupConsecutive";
import { zlibSync } from "fflate";
import { deflateQuickly } from "../../bytes/zlib";
import { ENTRY_TYPES, getGeneration } from "../syntax/crossReferences";
import type { Encryption } from "../syntax/encryption";
import { formatFileHeader } from "../syntax/formatTokens";
import { formatDirectValue } from "../syntax/formatValue";
import { generateFileId } from "../syntax/generateFileId";
import { createUnchangedLookup } from "./createUnchangedLookup";
import type { ObjectModel } from "./ObjectModel";
import { ObjectStreamWriter } from "./ObjectStreamWriter";
import { resolveObject } from "./readObjects";
import { RevisionWriter, type ObjectId } from "./RevisionWriter";
import { getValueText, type SourceObject } from "./scanObject";

export const OBJECT_STREAM_VERSION = "1.5";
/** Keeps free entries from bloating a file with few objects and very high numbers. */
const MAX_XREF_GROWTH_RATIO = 2;

interface RewriteScope {
  /** The objects that it reaches are written. */
  trailer: PdfDict;
  /** References to these are written as null. */
  omittedObjects?: ReadonlySet<PdfObject>;
  /** Receives the number that each object gets in the new file. */
  onRenumber?(sourceRef: PdfRef, objectNumber: number): void;
  /** Whether every object is packed anew, for size instead of speed. */
  minimizesSize?: boolean;
}

interface QueuedObject extends ObjectId {
  /** A reference into the model, or an unchanged object. */
  source: PdfRef | SourceObject;
}

function createFileId(): PdfArray {
  const id = PdfString.fromBytes(generateFileId());
  return PdfArray.of(id, id);
}

/**
 * Writes the objects that a trailer reaches, and no others. The source's objects
 * keep their numbers, so the unchanged ones are copied byte for byte.
 */
export class Rewriter {
  private readonly writer: RevisionWriter;
  private readonly encryption?: Encryption;
  private readonly findUnchanged: (objectNumber: number) => SourceObject | null;
  /** By number in the model. A Map iterates over later additions. */
  private readonly queue = new Map<number, QueuedObject>();
  private objectStreams?: ObjectStreamWriter;
  private lastNumber: number;

  constructor(
    private readonly pdf: ObjectModel,
    private readonly scope: RewriteScope,
  ) {
    if (scope.trailer.has("Encrypt")) this.encryption = pdf.source.encryption;
    this.writer = new RevisionWriter({
      encryption: this.encryption,
      startOffset: 0,
      formatRef: (ref) => {
        const id = this.enqueueObject(ref.objectNumber);
        return id ? `${id.objectNumber} ${id.generation} R` : "null";
      },
    });
    this.findUnchanged = createUnchangedLookup(pdf, scope.omittedObjects);
    this.lastNumber = pdf.lastSourceNumber;
  }

  *serializeFile(version: string): Generator<Uint8Array> {
    const { writer } = this;
    if (version >= OBJECT_STREAM_VERSION)
      this.objectStreams = new ObjectStreamWriter(
        writer,
        () => this.allocateId(),
        this.scope.minimizesSize
          ? (data) => zlibSync(data, { level: 9 })
          : deflateQuickly,
      );
    writer.writeText(formatFileHeader(version));
    const trailerEntries = this.serializeTrailerEntries();

    const unchangedObjects: SourceObject[] = [];
    for (const queued of this.queue.values()) {
      const { source } = queued;
      if (!(source instanceof PdfRef) && this.enqueueReferences(source)) {
        unchangedObjects.push(source);
        continue;
      }
      const object = this.pdf.getObject(this.toRef(source)) ?? PdfNull.instance;
      if (
        this.objectStreams &&
        queued.generation === 0 &&
        !(object instanceof PdfStream)
      )
        this.writeValue(queued, writer.serializeUnencrypted(object));
      else writer.writeObject(queued, object);
      if (object instanceof PdfStream) yield* writer.takeChunks();
    }
    this.copyObjects(unchangedObjects);

    this.objectStreams?.flushMembers();
    writer.addFreeEntries(MAX_XREF_GROWTH_RATIO * this.pdf.source.entries.size);
    const objectCount = writer.getObjectCount();
    if (this.objectStreams) writer.writeXrefStream(trailerEntries, objectCount);
    else writer.writeXrefTable(trailerEntries, objectCount);
    yield* writer.takeChunks();
  }

  private allocateId(): ObjectId {
    return { objectNumber: ++this.lastNumber, generation: 0 };
  }

  private toRef(source: QueuedObject["source"]): PdfRef {
    return source instanceof PdfRef
      ? source
      : this.pdf.getRef(source.objectNumber);
  }

  /** Returns the object's id in the new file, or null if it is missing or omitted. */
  private enqueueObject(sourceNumber: number): ObjectId | null {
    const { pdf, scope } = this;
    const known = this.queue.get(sourceNumber);
    if (known) return known;
    const source = this.findUnchanged(sourceNumber) ?? pdf.getRef(sourceNumber);
    if (source instanceof PdfRef) {
      const object = pdf.getObject(source);
      if (!object || scope.omittedObjects?.has(object)) return null;
    }
    const objectNumber =
      sourceNumber <= pdf.lastSourceNumber
        ? sourceNumber
        : this.allocateId().objectNumber;
    const generation = getGeneration(pdf.source.entries.get(sourceNumber));
    const queued = { objectNumber, generation, source };
    this.queue.set(sourceNumber, queued);
    scope.onRenumber?.(this.toRef(source), objectNumber);
    return queued;
  }

  /** Returns whether every reference is valid in the new file as it stands. */
  private enqueueReferences({ references }: SourceObject): boolean {
    return references.every(
      (number) =>
        number <= this.pdf.lastSourceNumber && this.enqueueObject(number),
    );
  }

  /** An object stream takes only objects of generation 0. */
  private writeValue(id: ObjectId, body: string): void {
    if (this.objectStreams && id.generation === 0)
      this.objectStreams.addMember({ objectNumber: id.objectNumber, body });
    else this.writer.writeSerialized(id, body);
  }

  private copyValue(object: SourceObject): void {
    this.writeValue(this.queue.get(object.objectNumber)!, getValueText(object));
  }

  private copyObjects(objects: readonly SourceObject[]): void {
    const looseObjects: SourceObject[] = [];
    const membersByStream = new Map<number, SourceObject[]>();
    for (const object of objects) {
      const [type, location] = object.entry;
      if (this.scope.minimizesSize && !object.isStream) this.copyValue(object);
      else if (type === ENTRY_TYPES.compressed)
        appendToGroup(membersByStream, location, object);
      else looseObjects.push(object);
    }
    groupConsecutive(
      looseObjects.sort((first, second) => first.end - second.end),
      (previous, { entry: [, offset] }) => previous.end === offset,
    ).forEach((run) => this.writer.copyObjects(run));
    membersByStream.forEach((members, streamNumber) =>
      this.copyMembers(streamNumber, members),
    );
  }

  /** An object stream that also holds a changed or unreachable object must not stay in the file. */
  private copyMembers(streamNumber: number, members: SourceObject[]): void {
    const stream = this.pdf.getObject(PdfRef.of(streamNumber));
    if (
      this.objectStreams &&
      stream instanceof PdfStream &&
      stream.getNumber("N")?.value === members.length &&
      !this.queue.has(streamNumber) &&
      [...stream].every(
        ([key, { type }]) =>
          key === PdfName.Length || type === "name" || type === "number",
      )
    )
      this.objectStreams.copyStream(streamNumber, stream, members);
    else members.forEach((member) => this.copyValue(member));
  }

  private serializeTrailerEntries(): string {
    const { pdf, writer } = this;
    const { trailer } = this.scope;
    const values = {
      Root: trailer.get("Root"),
      Info: resolveObject(pdf, trailer.get("Info")) && trailer.get("Info"),
      ID: resolveObject(pdf, trailer.get("ID")) ?? createFileId(),
    };
    const entries = Object.entries(values).map(([key, value]) =>
      value ? `/${key} ${writer.serializeUnencrypted(value)}` : "",
    );
    if (this.encryption) {
      const id = this.allocateId();
      writer.writeSerialized(id, formatDirectValue(this.encryption.dictionary));
      entries.push(`/Encrypt ${id.objectNumber} 0 R`);
    }
    return entries.join("");
  }
}
