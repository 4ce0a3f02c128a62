import { IMAGE_PICKER_DIRECTORY } from "../files/directories";
import type { FileStorage } from "../files/FileStorage";

// Android can kill the app while the camera app is open. The camera still
// writes the photo into the picker's directory, but getPendingResultAsync cannot
// return it: Expo saves the request only in onDestroy, which a kill skips.

function getRecoveryUris({ cacheDirectoryUri }: FileStorage): {
  markerUri: string;
  photoUri: string;
  pickerDirectoryUri: string;
} {
  return {
    markerUri: `${cacheDirectoryUri}/cameraOpen`,
    photoUri: `${cacheDirectoryUri}/recoveredPhoto.jpg`,
    pickerDirectoryUri: `${cacheDirectoryUri}/${IMAGE_PICKER_DIRECTORY}`,
  };
}

/** Keeps a marker file for as long as `launchCamera` runs. */
export async function withCameraMarker<Result>(
  files: FileStorage,
  launchCamera: () => Promise<Result>,
): Promise<Result> {
  const { markerUri } = getRecoveryUris(files);
  await files.writeText(markerUri, "open");
  try {
    return await launchCamera();
  } finally {
    await files.deleteEntry(markerUri);
  }
}

/** Moves an undelivered photo out of the picker's directory. The next call deletes it. */
export async function recoverCameraFile(
  files: FileStorage,
): Promise<{ uri: string; sizeBytes: number } | null> {
  const { markerUri, photoUri, pickerDirectoryUri } = getRecoveryUris(files);
  await files.deleteEntry(photoUri);
  if (!(await files.getSize(markerUri))) return null;
  await files.deleteEntry(markerUri);
  for (const name of await files.listDirectory(pickerDirectoryUri)) {
    const uri = `${pickerDirectoryUri}/${name}`;
    const sizeBytes = await files.getSize(uri);
    // A cancelled camera leaves an empty file.
    if (!sizeBytes) continue;
    await files.moveFile(uri, photoUri);
    return { uri: photoUri, sizeBytes };
  }
  return null;
}
