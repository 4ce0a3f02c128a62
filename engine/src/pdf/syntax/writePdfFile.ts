import type { FileHandle } from "@sheaf/common/bridge/protocol";
import type * as deflaterModule from "../../webview/modules/deflater";
import { createPageModuleClient } from "../../worker/remoteClients";
import type { TaskContext } from "../../worker/TaskContext";
import { FileSerializer, type OutputPdf } from "./FileSerializer";

const callDeflater = createPageModuleClient<typeof deflaterModule>("deflater");

/** Streams `pdf` to a new file. The page's thread deflates object streams while this one formats the next. */
export async function writePdfFile(
  pdf: OutputPdf,
  context: TaskContext,
  onProgress?: (writtenCount: number) => void,
): Promise<FileHandle> {
  const serializer = new FileSerializer(pdf);
  const deflations: Promise<Uint8Array>[] = [];
  function* generateReadyChunks(): Generator<Uint8Array> {
    yield* serializer.generateBody((data) =>
      deflations.push(callDeflater("deflateQuickly", data, context)),
    );
    // A small file then takes one message.
    if (deflations.length === 0) yield* serializer.generateEnding([]);
  }

  const file = await context.appendFile(
    await context.createFile("pdf"),
    generateReadyChunks(),
    onProgress,
  );
  if (deflations.length === 0) return file;
  return context.appendFile(
    file,
    serializer.generateEnding(await Promise.all(deflations)),
  );
}
