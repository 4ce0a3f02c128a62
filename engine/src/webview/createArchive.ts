import type { ArchiveRequest, FileHandle } from "@sheaf/common/bridge/protocol";
import { Zip, ZipPassThrough } from "fflate";
import { CHUNK_BYTES } from "../messaging/workerProtocol";
import type { PageTask } from "./PageTask";

/** Writes a ZIP with one entry in memory at a time. Entries are stored, since outputs are already compressed. */
export async function createArchive(
  { entries }: ArchiveRequest,
  task: PageTask,
): Promise<FileHandle> {
  const { fileId } = await task.callHost("createFile", {
    extension: "zip",
    base64: "",
  });
  const bufferedParts: BlobPart[] = [];
  let sizeBytes = 0;
  const archive = new Zip((error, part) => {
    if (error) throw error;
    bufferedParts.push(part);
    sizeBytes += part.length;
  });
  const flushParts = (): Promise<void> =>
    task.appendChunk(fileId, new Blob(bufferedParts.splice(0)));

  for (const { name, file } of entries) {
    const bytes = new Uint8Array(await task.readFile(file));
    const entry = new ZipPassThrough(name);
    archive.add(entry);
    for (let position = 0; position < bytes.length; position += CHUNK_BYTES) {
      entry.push(bytes.subarray(position, position + CHUNK_BYTES));
      await flushParts();
    }
    entry.push(new Uint8Array(), true);
  }
  archive.end();
  await flushParts();
  return { id: fileId, sizeBytes };
}
