import { PdfName, PdfNumber, PdfStream } from "@libpdf/core";
import {
  packObjectStream,
  type ObjectStreamMember,
} from "../syntax/packObjectStream";
import type { ObjectId, RevisionWriter } from "./RevisionWriter";
import type { SourceObject } from "./scanObject";

const MEMBERS_PER_STREAM = 200;

/** Packs objects into object streams. */
export class ObjectStreamWriter {
  private readonly members: ObjectStreamMember[] = [];

  constructor(
    private readonly writer: RevisionWriter,
    private readonly allocateId: () => ObjectId,
    private readonly deflate: (bytes: Uint8Array) => Uint8Array,
  ) {}

  addMember(member: ObjectStreamMember): void {
    this.members.push(member);
    if (this.members.length === MEMBERS_PER_STREAM) this.flushMembers();
  }

  /** Writes one of the source's object streams as it is. `members` must be all that it holds. */
  copyStream(
    streamNumber: number,
    stream: PdfStream,
    members: readonly SourceObject[],
  ): void {
    for (const {
      objectNumber,
      entry: [, , memberIndex],
    } of members)
      this.writer.addXrefEntry({
        kind: "compressed",
        objectNumber,
        streamNumber,
        memberIndex,
      });
    this.writer.writeObject(
      { objectNumber: streamNumber, generation: 0 },
      stream,
    );
  }

  flushMembers(): void {
    if (this.members.length === 0) return;
    const id = this.allocateId();
    const streamNumber = id.objectNumber;
    const members = this.members.splice(0);
    members.forEach(({ objectNumber }, memberIndex) =>
      this.writer.addXrefEntry({
        kind: "compressed",
        objectNumber,
        streamNumber,
        memberIndex,
      }),
    );
    const { data, firstOffset } = packObjectStream(members);
    const entries = {
      Type: PdfName.of("ObjStm"),
      N: PdfNumber.of(members.length),
      First: PdfNumber.of(firstOffset),
      Filter: PdfName.FlateDecode,
    };
    this.writer.writeObject(
      id,
      PdfStream.fromDict(entries, this.deflate(data)),
    );
  }
}
