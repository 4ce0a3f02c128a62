import { hasXrefStream } from "../syntax/parseFile";
import { isDirty } from "./isDirty";
import type { ObjectModel } from "./ObjectModel";
import { RevisionWriter } from "./RevisionWriter";

const TRAILER_KEYS = ["Root", "Info", "ID", "Encrypt"];

/** Returns the incremental update to append to the source file; none if nothing changed. */
export function serializeRevision(pdf: ObjectModel): Uint8Array[] {
  const { source, trailer } = pdf;
  const changedObjects = [...pdf.loadedObjects].filter(
    ([objectNumber, object]) =>
      objectNumber > pdf.lastSourceNumber || isDirty(object),
  );
  if (changedObjects.length === 0) return [];
  const writer = new RevisionWriter({
    encryption: source.encryption,
    startOffset: source.bytes.length,
    formatRef: String,
  });
  writer.writeText("\n");
  for (const [objectNumber, object] of changedObjects)
    writer.writeObject(pdf.getRef(objectNumber), object);

  let trailerEntries = `/Prev ${source.lastXrefOffset}`;
  for (const key of TRAILER_KEYS) {
    const value = trailer.get(key);
    if (value)
      trailerEntries += `/${key} ${writer.serializeUnencrypted(value)}`;
  }
  const objectCount = Math.max(
    writer.getObjectCount(),
    pdf.lastSourceNumber + 1,
    trailer.getNumber("Size")?.value ?? 0,
  );
  if (hasXrefStream(source))
    writer.writeXrefStream(trailerEntries, objectCount);
  else writer.writeXrefTable(trailerEntries, objectCount);
  return writer.takeChunks();
}
