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
  const stagingUri = getStagingUri(uri);
  const isOnlyStaged =
    (await files.getSize(uri)) === null &&
    (await readJsonFile(files, uri)) !== undefined;
  if (isOnlyStaged) await files.moveFile(stagingUri, uri);
  try {
    await files.writeText(stagingUri, JSON.stringify(value));
  } catch (error) {
    await files.deleteEntry(stagingUri);
    throw error;
  }
  await files.moveFile(stagingUri, uri);
}

/** Resolves with undefined if no write was ever completed. */
export async function readJsonFile(
  files: FileStorage,
  uri: string,
): Promise<unknown> {
  if ((await files.getSize(uri)) !== null)
    return JSON.parse(await files.readText(uri));
  // moveFile deletes its target first, so a kill can leave only the staged file.
  if ((await files.getSize(getStagingUri(uri))) === null) return undefined;
  const stagedText = await files.readText(getStagingUri(uri));
  try {
    return JSON.parse(stagedText);
  } catch {
    return undefined;
  }
}

export async function deleteJsonFile(
  files: FileStorage,
  uri: string,
): Promise<void> {
  await files.deleteEntry(getStagingUri(uri));
  await files.deleteEntry(uri);
}
