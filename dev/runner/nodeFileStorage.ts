import { closeSync, openSync, readSync } from "node:fs";
import fs from "node:fs/promises";
import path from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";
import type {
  FileStorage,
  StorageRange,
} from "@sheaf/app/services/files/FileStorage";
import { rethrowWriteError } from "@sheaf/app/services/files/writeErrors";

async function getEntrySize(entryPath: string): Promise<number | null> {
  const stats = await fs.stat(entryPath).catch(() => null);
  if (!stats?.isDirectory()) return stats?.size ?? null;
  const sizes = await Promise.all(
    (await fs.readdir(entryPath)).map((name) =>
      getEntrySize(path.join(entryPath, name)),
    ),
  );
  return sizes.reduce<number>((total, size) => total + (size ?? 0), 0);
}

// Synchronous, like the phone's file handles.
function readRange({ uri, position, length }: StorageRange): Buffer {
  const descriptor = openSync(fileURLToPath(uri), "r");
  try {
    const buffer = Buffer.allocUnsafe(length);
    return buffer.subarray(0, readSync(descriptor, buffer, { position }));
  } finally {
    closeSync(descriptor);
  }
}

function readSegment(segment: StorageRange | string): Buffer {
  return typeof segment === "string"
    ? Buffer.from(segment, "latin1")
    : readRange(segment);
}

/** A FileStorage whose sandbox is a directory on this computer. */
export function createNodeFileStorage(sandboxDirectory: string): FileStorage {
  return {
    documentDirectoryUri: pathToFileURL(
      path.join(sandboxDirectory, "documents"),
    ).href,
    cacheDirectoryUri: pathToFileURL(path.join(sandboxDirectory, "cache")).href,
    getSize: (uri) => getEntrySize(fileURLToPath(uri)),
    listDirectory: (uri) => fs.readdir(fileURLToPath(uri)).catch(() => []),
    async createDirectory(uri) {
      await fs
        .mkdir(fileURLToPath(uri), { recursive: true })
        .catch(rethrowWriteError);
    },
    async copyFile(sourceUri, targetUri) {
      await fs
        .copyFile(
          fileURLToPath(sourceUri),
          fileURLToPath(targetUri),
          fs.constants.COPYFILE_FICLONE,
        )
        .catch(rethrowWriteError);
      // A copy inherits the mode of a read-only source.
      await fs.chmod(fileURLToPath(targetUri), 0o644);
    },
    moveFile: (sourceUri, targetUri) =>
      fs.rename(fileURLToPath(sourceUri), fileURLToPath(targetUri)),
    deleteEntry: (uri) =>
      fs.rm(fileURLToPath(uri), { recursive: true, force: true }),
    readBase64: async (uri, position, length) =>
      readRange({ uri, position, length }).toString("base64"),
    appendBase64: (uri, base64) =>
      fs
        .appendFile(fileURLToPath(uri), base64, "base64")
        .catch(rethrowWriteError),
    appendSegments: async (uri, segments) =>
      fs
        .appendFile(
          fileURLToPath(uri),
          Buffer.concat(segments.map(readSegment)),
        )
        .catch(rethrowWriteError),
    readText: (uri) => fs.readFile(fileURLToPath(uri), "utf8"),
    writeText: (uri, text) =>
      fs.writeFile(fileURLToPath(uri), text).catch(rethrowWriteError),
    getImageUri: (uri) => uri,
  };
}
