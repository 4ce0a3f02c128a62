import {
  PdfArray,
  PdfDict,
  PdfName,
  PdfNumber,
  PdfRef,
  PdfStream,
  PdfString,
  type PDF,
  type PdfObject,
} from "@libpdf/core";
import { zlibSync } from "fflate";
import { formatFileHeader } from "../syntax/formatTokens";
import { generateFileId } from "../syntax/generateFileId";
import {
  packObjectStream,
  type ObjectStreamMember,
} from "../syntax/packObjectStream";
import { resolveObject } from "./readObjects";
import { RevisionWriter, type ObjectId } from "./RevisionWriter";
import { getSourceText } from "./SourceText";
import { isCopyable, replaceRefs } from "./verbatimText";

const OBJECT_STREAM_VERSION = "1.5";
const MEMBERS_PER_OBJECT_STREAM = 200;

export interface RewriteOptions {
  /** Raises a version below 1.5, which has no object streams, for a smaller file. */
  forcesObjectStreams?: boolean;
}

interface RewriteScope {
  sourceBytes: Uint8Array;
  /** The objects that it reaches are written. */
  trailer: PdfDict;
  /** References to these are written as null. */
  omittedObjects?: ReadonlySet<PdfObject>;
  /** Receives the number that each object gets in the new file. */
  onRenumber?(sourceRef: PdfRef, objectNumber: number): void;
  /** Whether object streams are compressed for size instead of speed. */
  minimizesSize?: boolean;
}

interface QueuedObject {
  id: ObjectId;
  /** Source text, for an object that was never parsed. */
  object: PdfObject | string;
  sourceNumber: number;
}

/** libpdf decrypts this dictionary's strings like any others, so they are restored. */
function readEncryptDict(pdf: PDF, trailer: PdfDict): PdfDict | null {
  const { securityHandler } = pdf.context.info;
  const dict = resolveObject(pdf, trailer.get("Encrypt"));
  if (!securityHandler || !(dict instanceof PdfDict)) return null;
  const { encryption } = securityHandler;
  const strings = {
    O: encryption.ownerHash,
    U: encryption.userHash,
    OE: encryption.ownerEncryptionKey,
    UE: encryption.userEncryptionKey,
    Perms: encryption.permsValue,
  };
  for (const [key, bytes] of Object.entries(strings))
    if (bytes) dict.set(key, PdfString.fromBytes(bytes));
  return dict;
}

function createFileId(): PdfArray {
  const id = PdfString.fromBytes(generateFileId());
  return PdfArray.of(id, id);
}

/** Numbers each object at its first reference, so unreachable objects are never written. */
export class Rewriter {
  private readonly writer: RevisionWriter;
  private readonly queue: QueuedObject[] = [];
  private readonly refBySourceNumber = new Map<number, string>();
  private readonly members: ObjectStreamMember[] = [];
  private readonly parsedNumbers: Set<number>;
  private objectCount = 1;

  constructor(
    private readonly pdf: PDF,
    private readonly scope: RewriteScope,
  ) {
    this.writer = new RevisionWriter(pdf, {
      sourceBytes: scope.sourceBytes,
      omitsEncryption: !scope.trailer.has("Encrypt"),
      startOffset: 0,
      formatRef: (ref) => this.formatRef(ref.objectNumber, () => ref),
    });
    this.parsedNumbers = new Set(
      Array.from(pdf.context.registry.entries(), ([ref]) => ref.objectNumber),
    );
  }

  *serializeFile(version: string): Generator<Uint8Array> {
    const { writer, members } = this;
    const usesObjectStreams = version >= OBJECT_STREAM_VERSION;
    writer.writeText(formatFileHeader(version));
    writer.addXrefEntry({ kind: "free", objectNumber: 0 });
    const trailerEntries = this.serializeTrailerEntries();

    for (const { id, object, sourceNumber } of this.queue) {
      if (typeof object === "string") {
        const body = replaceRefs(object, (number, generation) =>
          this.formatRef(number, () => PdfRef.of(number, generation)),
        );
        if (usesObjectStreams) this.addMember(id, body);
        else writer.writeSerialized(id, body);
      } else if (usesObjectStreams && !(object instanceof PdfStream)) {
        this.addMember(id, writer.serializeUnencrypted(object, sourceNumber));
      } else {
        writer.writeObject(id, object, sourceNumber);
        yield* writer.takeChunks();
      }
    }

    if (members.length > 0) this.writeObjectStream();
    if (usesObjectStreams)
      writer.writeXrefStream(trailerEntries, this.objectCount);
    else writer.writeXrefTable(trailerEntries, this.objectCount);
    yield* writer.takeChunks();
  }

  private allocateId(): ObjectId {
    return { objectNumber: this.objectCount++, generation: 0 };
  }

  /** Most objects of a tagged file are never parsed, and copying their text is several times faster. */
  private findCopyableText(sourceNumber: number): string | null {
    if (
      this.pdf.context.info.securityHandler ||
      this.parsedNumbers.has(sourceNumber)
    )
      return null;
    const text = getSourceText(this.pdf, this.scope.sourceBytes).readObject(
      sourceNumber,
    );
    return isCopyable(text) ? text : null;
  }

  private findObject(ref: PdfRef): PdfObject | null {
    const object = this.pdf.getObject(ref);
    return object && !this.scope.omittedObjects?.has(object) ? object : null;
  }

  private formatRef(sourceNumber: number, getRef: () => PdfRef): string {
    const knownRef = this.refBySourceNumber.get(sourceNumber);
    if (knownRef) return knownRef;
    const object =
      this.findCopyableText(sourceNumber) ?? this.findObject(getRef());
    if (!object) return "null";
    const id = this.allocateId();
    this.scope.onRenumber?.(getRef(), id.objectNumber);
    this.queue.push({ id, object, sourceNumber });
    this.refBySourceNumber.set(sourceNumber, `${id.objectNumber} 0 R`);
    return `${id.objectNumber} 0 R`;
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
    const encryptDict = readEncryptDict(pdf, trailer);
    if (encryptDict) {
      const id = this.allocateId();
      writer.writeSerialized(id, writer.serializeUnencrypted(encryptDict));
      entries.push(`/Encrypt ${id.objectNumber} 0 R`);
    }
    return entries.join("");
  }

  private addMember({ objectNumber }: ObjectId, body: string): void {
    this.members.push({ objectNumber, body });
    if (this.members.length === MEMBERS_PER_OBJECT_STREAM)
      this.writeObjectStream();
  }

  private writeObjectStream(): void {
    const id = this.allocateId();
    const members = this.members.splice(0);
    members.forEach(({ objectNumber }, memberIndex) => {
      const streamNumber = id.objectNumber;
      this.writer.addXrefEntry({
        kind: "compressed",
        objectNumber,
        streamNumber,
        memberIndex,
      });
    });
    const { data, firstOffset } = packObjectStream(members);
    const entries = {
      Type: PdfName.of("ObjStm"),
      N: PdfNumber.of(members.length),
      First: PdfNumber.of(firstOffset),
      Filter: PdfName.FlateDecode,
    };
    const level = this.scope.minimizesSize ? 9 : 1;
    const stream = PdfStream.fromDict(entries, zlibSync(data, { level }));
    this.writer.writeObject(id, stream, 0);
  }
}

/** Yields a complete file in chunks, so that no second copy of it is in memory. */
export function serializeRewrite(
  pdf: PDF,
  sourceBytes: Uint8Array,
  { forcesObjectStreams = false }: RewriteOptions,
): Generator<Uint8Array> {
  pdf.fonts.finalize(true);
  // Its signatures cover the old bytes, and Acrobat locks a form whose usage rights fail.
  pdf.getCatalog().delete("Perms");
  const raisesVersion =
    (forcesObjectStreams || pdf.usesXRefStreams) &&
    pdf.version < OBJECT_STREAM_VERSION;
  return new Rewriter(pdf, {
    sourceBytes,
    trailer: pdf.context.info.trailer,
    minimizesSize: forcesObjectStreams,
  }).serializeFile(raisesVersion ? OBJECT_STREAM_VERSION : pdf.version);
}
