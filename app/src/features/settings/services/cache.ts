import { getTemporaryUri } from "../../../services/files/directories";
import type { FileStorage } from "../../../services/files/FileStorage";
import { getThumbnailsUri } from "../../files/services/outputThumbnails";

// Not the whole cache directory: on Android the running engine's assets are in it.
function getClearableUris(files: FileStorage): string[] {
  return [getThumbnailsUri(files), getTemporaryUri(files, "exports")];
}

export async function getCacheBytes(files: FileStorage): Promise<number> {
  const sizes = await Promise.all(
    getClearableUris(files).map((uri) => files.getSize(uri)),
  );
  return sizes.reduce<number>((total, size) => total + (size ?? 0), 0);
}

export async function clearCache(files: FileStorage): Promise<void> {
  await Promise.all(
    getClearableUris(files).map((uri) => files.deleteEntry(uri)),
  );
}
