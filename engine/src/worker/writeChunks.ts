import type { FileHandle } from "@sheaf/common/bridge/protocol";
import type { FileExtension } from "@sheaf/common/mimeTypes";
import type { TaskContext } from "./TaskContext";

/** Streams `chunks` of any size to a new file, without holding the whole file in memory. */
export async function writeChunks(
  chunks: Iterable<Uint8Array>,
  extension: FileExtension,
  context: TaskContext,
): Promise<FileHandle> {
  return context.appendFile(await context.createFile(extension), chunks);
}
