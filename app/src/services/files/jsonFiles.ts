import type { FileStorage } from "./FileStorage";

function getStagingUri(uri: string): string {
  return `${uri}.new`;
}

/** Replaces a JSON file so that killing the app at any moment leaves the old or the new value. */
export async function writeJsonFile(
  files: FileStorage,
  uri: string,
  value: unknown,
): Promise<void> {
  await files.writeText(getStagingUri(uri), JSON.stringify(value));
  await files.moveFile(getStagingUri(uri), uri);
}

/** Resolves with undefined if the file was never written. */
export async function readJsonFile(
  files: FileStorage,
  uri: string,
): Promise<unknown> {
  // moveFile deletes its target first, so a kill can leave only the staged file.
  for (const candidateUri of [uri, getStagingUri(uri)]) {
    if ((await files.getSize(candidateUri)) !== null)
      return JSON.parse(await files.readText(candidateUri));
  }
  return undefined;
}
