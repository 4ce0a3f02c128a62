import { PDF, PdfStream, type PdfObject, type PdfRef } from "@libpdf/core";
import { strFromU8 } from "fflate";
import { isDirty } from "./isDirty";
import type { PdfSource } from "./openPdfObjects";
import { RevisionWriter } from "./RevisionWriter";

const TRAILER_KEYS = ["Root", "Info", "ID", "Encrypt"];

type IndirectObject = [PdfRef, PdfObject];

function findDirtyObjects({ context: { registry } }: PDF): IndirectObject[] {
  // Past 20,000 objects libpdf holds several PdfRef instances for one object.
  const objectByNumber = new Map<number, IndirectObject>();
  for (const [ref, object] of registry.entries()) {
    if (registry.isNew(ref) || isDirty(object))
      objectByNumber.set(ref.objectNumber, [ref, object]);
  }
  return [...objectByNumber.values()];
}

/** Decryption marks every loaded object as dirty, so those are compared with a fresh copy. */
async function findChangedObjects(
  pdf: PDF,
  source: PdfSource,
  writer: RevisionWriter,
): Promise<IndirectObject[]> {
  if (!pdf.isEncrypted) return findDirtyObjects(pdf);
  const original = await PDF.load(source.bytes, {
    credentials: source.password ?? "",
  });
  const serializeWithData = (object: PdfObject | null): string | null =>
    object instanceof PdfStream
      ? writer.serializeUnencrypted(object.clone()) +
        strFromU8(object.data, true)
      : object && writer.serializeUnencrypted(object);
  return findDirtyObjects(pdf).filter(
    ([ref, object]) =>
      pdf.context.registry.isNew(ref) ||
      serializeWithData(object) !== serializeWithData(original.getObject(ref)),
  );
}

/** Returns the incremental update to append to `source.bytes`; none if nothing changed. */
export async function serializeRevision(
  pdf: PDF,
  source: PdfSource,
): Promise<Uint8Array[]> {
  pdf.fonts.finalize(true);
  const { info, registry } = pdf.context;
  const writer = new RevisionWriter(pdf, {
    sourceBytes: source.bytes,
    startOffset: source.bytes.length,
    formatRef: String,
  });
  const changedObjects = await findChangedObjects(pdf, source, writer);
  if (changedObjects.length === 0) return [];
  writer.writeText("\n");
  for (const [ref, object] of changedObjects)
    writer.writeObject(ref, object, ref.objectNumber);

  let trailerEntries = `/Prev ${source.lastXrefOffset}`;
  for (const key of TRAILER_KEYS) {
    const value = info.trailer.get(key);
    if (value)
      trailerEntries += `/${key} ${writer.serializeUnencrypted(value)}`;
  }
  const objectCount = Math.max(
    registry.nextObjectNumber,
    info.trailer.getNumber("Size")?.value ?? 0,
  );
  if (pdf.usesXRefStreams) writer.writeXrefStream(trailerEntries, objectCount);
  else writer.writeXrefTable(trailerEntries, objectCount);
  return writer.takeChunks();
}
