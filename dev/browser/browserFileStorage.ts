import type { FileStorage } from "@sheaf/app/services/files/FileStorage";
import { ToolError } from "@sheaf/common/errors/ToolError";
import { getSum } from "@sheaf/common/math/getSum";
import { encodeLatin1 } from "@sheaf/common/text/encodeLatin1";
import { decodeBase64, encodeBase64 } from "@sheaf/engine/webview/base64";
import * as indexedDb from "idb-keyval";

const SANDBOX_SCHEME = "sandbox:";
const DOCUMENT_DIRECTORY_URI = `${SANDBOX_SCHEME}/documents`;

function isPersistent(uri: string): boolean {
  return uri.startsWith(DOCUMENT_DIRECTORY_URI);
}

/** Keeps files as Blobs, and mirrors the document directory to IndexedDB so that it survives a reload. */
export function createBrowserFileStorage(): FileStorage {
  const blobs = new Map<string, Blob>();
  const imageUris = new Map<string, string>();
  const restored = indexedDb.entries<string, ArrayBuffer>().then((entries) => {
    for (const [uri, buffer] of entries) blobs.set(uri, new Blob([buffer]));
  });

  async function findUris(uri: string): Promise<string[]> {
    await restored;
    return blobs.has(uri)
      ? [uri]
      : [...blobs.keys()].filter((key) => key.startsWith(`${uri}/`));
  }

  /** Also reads picked files (blob:) and bundled assets (http:). */
  async function readBlob(uri: string): Promise<Blob> {
    await restored;
    const blob = blobs.get(uri) ?? (await (await fetch(uri)).blob());
    blobs.set(uri, blob);
    return blob;
  }

  async function writeBlob(uri: string, blob: Blob): Promise<void> {
    await restored;
    if (isPersistent(uri)) {
      await indexedDb
        .set(uri, await blob.arrayBuffer())
        .catch((error: unknown) => {
          throw new ToolError("STORAGE_FULL", String(error));
        });
    }
    blobs.set(uri, blob);
  }

  async function deleteEntry(entryUri: string): Promise<void> {
    const uris = await findUris(entryUri);
    for (const uri of uris) {
      URL.revokeObjectURL(imageUris.get(uri) ?? uri);
      imageUris.delete(uri);
      blobs.delete(uri);
    }
    if (isPersistent(entryUri)) await indexedDb.delMany(uris);
  }

  return {
    documentDirectoryUri: DOCUMENT_DIRECTORY_URI,
    cacheDirectoryUri: `${SANDBOX_SCHEME}/cache`,
    async getSize(uri) {
      if (!uri.startsWith(SANDBOX_SCHEME)) return (await readBlob(uri)).size;
      const uris = await findUris(uri);
      return uris.length > 0
        ? getSum(uris.map((key) => blobs.get(key)?.size ?? 0))
        : null;
    },
    async listDirectory(uri) {
      const relativePaths = (await findUris(uri)).map((key) =>
        key.slice(uri.length + 1),
      );
      return [
        ...new Set(
          relativePaths.map((relativePath) => relativePath.replace(/\/.*/, "")),
        ),
      ];
    },
    createDirectory: () => restored,
    copyFile: async (sourceUri, targetUri) =>
      writeBlob(targetUri, await readBlob(sourceUri)),
    async moveFile(sourceUri, targetUri) {
      await writeBlob(targetUri, await readBlob(sourceUri));
      await deleteEntry(sourceUri);
    },
    deleteEntry,
    readBase64: async (uri, position, length) =>
      encodeBase64((await readBlob(uri)).slice(position, position + length)),
    appendBase64: (uri, base64) =>
      writeBlob(uri, new Blob([blobs.get(uri) ?? "", decodeBase64(base64)])),
    async appendSegments(uri, segments) {
      const parts = await Promise.all(
        segments.map(async (segment) => {
          if (typeof segment === "string") return encodeLatin1(segment);
          const source = await readBlob(segment.uri);
          return source.slice(
            segment.position,
            segment.position + segment.length,
          );
        }),
      );
      await writeBlob(uri, new Blob([await readBlob(uri), ...parts]));
    },
    readText: async (uri) => (await readBlob(uri)).text(),
    writeText: (uri, text) => writeBlob(uri, new Blob([text])),
    getImageUri(uri) {
      const blob = blobs.get(uri);
      if (blob && !imageUris.has(uri))
        imageUris.set(uri, URL.createObjectURL(blob));
      return imageUris.get(uri) ?? "";
    },
  };
}
