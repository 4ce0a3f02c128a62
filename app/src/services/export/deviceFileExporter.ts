import { toToolError } from "@sheaf/common/errors/ToolError";
import { createUuid } from "@sheaf/common/model/createUuid";
import { FileNameAllocator } from "@sheaf/common/model/fileNames";
import { Directory, File } from "expo-file-system";
import * as Sharing from "expo-sharing";
import { getTemporaryUri } from "../files/directories";
import type { FileStorage } from "../files/FileStorage";
import { isDiskFullError, rethrowWriteError } from "../files/writeErrors";
import type { FileExporter } from "./FileExporter";

const PICKER_CANCELLED_CODES = [
  "ERR_FILE_PICKING_CANCELLED",
  "ERR_PICKER_CANCELLED",
];
const NAME_IN_USE_CODE = "ERR_DESTINATION_ALREADY_EXISTS";

function getNativeErrorCode(error: unknown): string {
  return String((error as { code?: string } | null)?.code);
}

/** Android creates the file before it copies, and only after it has found `name` unused. */
function deletePartialFile(directory: Directory, name: string): void {
  directory
    .list()
    .find(({ uri }) => decodeURIComponent(uri).endsWith(`/${name}`))
    ?.delete();
}

export function createDeviceFileExporter(files: FileStorage): FileExporter {
  /** Sandbox files are named by UUID, and both platforms export a file under its name on disk. */
  async function createNamedCopy(
    sourceUri: string,
    stagingUri: string,
    name: string,
  ): Promise<string> {
    const copyUri = `${stagingUri}/${encodeURIComponent(name)}`;
    await files.createDirectory(stagingUri);
    await files.copyFile(sourceUri, copyUri);
    return copyUri;
  }

  /** Resolves with false if `name` is in use. */
  async function copyIntoDirectory(
    sourceUri: string,
    directory: Directory,
    name: string,
  ): Promise<boolean> {
    if (directory.uri.startsWith("file:") && new File(directory, name).exists)
      return false;
    const stagingUri = getTemporaryUri(files, "exports", createUuid());
    try {
      const copyUri = await createNamedCopy(sourceUri, stagingUri, name);
      await new File(copyUri).copy(directory).catch((error: unknown) => {
        if (isDiskFullError(error)) deletePartialFile(directory, name);
        rethrowWriteError(error);
      });
      return true;
    } catch (error) {
      // An Android content URI has no child paths, so only the copy can detect a clash.
      if (getNativeErrorCode(error) === NAME_IN_USE_CODE) return false;
      throw toToolError(error, "WRITE_FAILED");
    } finally {
      await files.deleteEntry(stagingUri);
    }
  }

  return {
    async pickDirectory() {
      try {
        return (await Directory.pickDirectoryAsync()).uri;
      } catch (error) {
        throw toToolError(
          error,
          PICKER_CANCELLED_CODES.includes(getNativeErrorCode(error))
            ? "CANCELLED"
            : "PERMISSION_DENIED",
        );
      }
    },

    async saveFile({ uri, name }, directoryUri) {
      const directory = new Directory(directoryUri);
      const allocator = new FileNameAllocator();
      let savedName = allocator.allocateName(name);
      while (!(await copyIntoDirectory(uri, directory, savedName)))
        savedName = allocator.allocateName(name);
      return savedName;
    },

    // The receiving app may read the copy after the sheet closes, so it stays until the next launch.
    async shareFile({ uri, name, mimeType }) {
      const copyUri = await createNamedCopy(
        uri,
        getTemporaryUri(files, "exports", createUuid()),
        name,
      );
      await Sharing.shareAsync(copyUri, { mimeType });
    },
  };
}
