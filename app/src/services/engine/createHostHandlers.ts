import type { FileHandle } from "@sheaf/common/bridge/protocol";
import type { ErrorCode } from "@sheaf/common/errors/errorCodes";
import { ToolError, toToolError } from "@sheaf/common/errors/ToolError";
import type { FileExtension } from "@sheaf/common/mimeTypes";
import type { HostHandlers } from "./EngineConnection";
import type { EngineServices } from "./EngineServices";
import type { EngineTask } from "./EngineTask";

/** Answers the calls that the engine makes on the app. */
export function createHostHandlers(
  services: EngineServices,
  tasks: ReadonlyMap<string, EngineTask>,
): HostHandlers {
  const { files } = services;
  const assetUris = new Map<string, string>();

  function getTask(taskId: string): EngineTask {
    const task = tasks.get(taskId);
    if (!task) throw new ToolError("CANCELLED", `task ${taskId} has ended`);
    return task;
  }

  function getReadableUri(fileId: string, taskId: string): string {
    return assetUris.get(fileId) ?? getTask(taskId).getReadableUri(fileId);
  }

  /** Has a device service write a new file of `task`. */
  async function produceFile(
    task: EngineTask,
    extension: FileExtension,
    errorCode: ErrorCode,
    write: (targetUri: string) => Promise<void>,
  ): Promise<FileHandle> {
    const id = task.allocateFileId(extension);
    try {
      await task.writeFile(id, write);
      const sizeBytes = await files.getSize(task.getReadableUri(id));
      if (!sizeBytes) throw new Error(`file ${id} is empty`);
      return { id, sizeBytes };
    } catch (error) {
      throw toToolError(error, errorCode);
    }
  }

  return {
    reportProgress: (progress, taskId) =>
      tasks.get(taskId)?.options.onProgress?.(progress),

    async openAsset({ assetName }) {
      try {
        const uri = await services.loadEngineAsset(assetName);
        const sizeBytes = await files.getSize(uri);
        if (!sizeBytes) throw new Error(`asset "${assetName}" is missing`);
        assetUris.set(assetName, uri);
        return { id: assetName, sizeBytes };
      } catch (error) {
        throw toToolError(error, "ENGINE_UNAVAILABLE");
      }
    },

    getFileUrl: ({ fileId }, taskId) =>
      services.canWebViewReadFiles ? getReadableUri(fileId, taskId) : null,

    async readChunk({ fileId, position, length }, taskId) {
      const uri = getReadableUri(fileId, taskId);
      try {
        return { base64: await files.readBase64(uri, position, length) };
      } catch (error) {
        throw toToolError(error, "FILE_UNREADABLE");
      }
    },

    async createFile({ extension, base64 }, taskId) {
      const task = getTask(taskId);
      const fileId = task.allocateFileId(extension);
      await task.writeFile(fileId, (uri) => files.appendBase64(uri, base64));
      return { fileId };
    },

    appendChunk: ({ fileId, base64 }, taskId) =>
      getTask(taskId).writeFile(fileId, (uri) =>
        files.appendBase64(uri, base64),
      ),

    appendSegments({ fileId, segments }, taskId) {
      const task = getTask(taskId);
      const resolvedSegments = segments.map((segment) =>
        typeof segment === "string"
          ? segment
          : { ...segment, uri: task.getReadableUri(segment.fileId) },
      );
      return task.writeFile(fileId, (uri) =>
        files.appendSegments(uri, resolvedSegments),
      );
    },

    async copyFile({ file, extension }, taskId) {
      const task = getTask(taskId);
      const fileId = task.allocateFileId(extension);
      await task.writeFile(fileId, (uri) =>
        files.copyFile(task.getReadableUri(file.id), uri),
      );
      return { id: fileId, sizeBytes: file.sizeBytes };
    },

    convertImage({ file, ...encoding }, taskId) {
      const task = getTask(taskId);
      const sourceUri = task.getReadableUri(file.id);
      return produceFile(task, encoding.format, "IMAGE_UNREADABLE", (uri) =>
        services.imageManipulator.convertImage(sourceUri, uri, encoding),
      );
    },

    printHtml({ file, layout }, taskId) {
      const task = getTask(taskId);
      const htmlUri = task.getReadableUri(file.id);
      return produceFile(task, "pdf", "PRINT_FAILED", async (uri) =>
        services.printer.printToPdf(await files.readText(htmlUri), layout, uri),
      );
    },
  };
}
