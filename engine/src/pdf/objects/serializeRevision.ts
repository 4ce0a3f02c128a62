import { strFromU8, strToU8 } from "fflate";
import { hasXrefStream, type ParsedFile } from "../syntax/parseFile";
import { isDirty } from "./isDirty";
import type { ObjectModel } from "./ObjectModel";
import { RevisionWriter } from "./RevisionWriter";

const TRAILER_KEYS = ["Root", "Info", "ID", "Encrypt"];
/** Strict readers look for `startxref` only this far from the end. */
const STRICT_TAIL_BYTES = 1024;

/** Returns a new ending for a file that has padding after its own. */
function repeatPaddedEnding({
  bytes,
  lastXrefOffset,
}: ParsedFile): Uint8Array[] {
  const tail = strFromU8(bytes.subarray(-STRICT_TAIL_BYTES), true);
  return tail.includes("startxref")
    ? []
    : [strToU8(`\nstartxref\n${lastXrefOffset}\n%%EOF\n`)];
}

/** Returns the incremental update to append to the source file. It has no objects if nothing changed. */
export function serializeRevision(pdf: ObjectModel): Uint8Array[] {
  const { source, trailer } = pdf;
  const changedObjects = [...pdf.loadedObjects].filter(
    ([objectNumber, object]) =>
      objectNumber > pdf.lastSourceNumber || isDirty(object),
  );
  if (changedObjects.length === 0) return repeatPaddedEnding(source);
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
