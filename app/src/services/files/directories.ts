import type { FileStorage } from "./FileStorage";

/** Copies and renderings of users' files that only a running flow needs. */
const TEMPORARY_AREAS = ["inputs", "previews", "jobs", "exports"] as const;

export const IMAGE_PICKER_DIRECTORY = "ImagePicker";

/** Where Expo's modules write a file before the app moves or deletes it. */
const EXPO_MODULE_DIRECTORIES = [
  IMAGE_PICKER_DIRECTORY,
  "ImageManipulator",
  "Print",
];

type TemporaryArea = (typeof TEMPORARY_AREAS)[number];

export function getTemporaryUri(
  files: FileStorage,
  area: TemporaryArea,
  ...segments: string[]
): string {
  return [files.cacheDirectoryUri, area, ...segments].join("/");
}

export function getDocumentUri(
  files: FileStorage,
  relativePath: string,
): string {
  return `${files.documentDirectoryUri}/${relativePath}`;
}

export const OUTPUTS_PATH = "outputs";

export function getJobOutputsPath(jobId: string): string {
  return `${OUTPUTS_PATH}/${jobId}`;
}

/** Deletes what a killed process left behind. Call it before any flow starts. */
export async function deleteTemporaryFiles(files: FileStorage): Promise<void> {
  await Promise.all(
    [...TEMPORARY_AREAS, ...EXPO_MODULE_DIRECTORIES].map((name) =>
      files.deleteEntry(`${files.cacheDirectoryUri}/${name}`),
    ),
  );
}
