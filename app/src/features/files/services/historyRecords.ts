import AsyncStorage from "@react-native-async-storage/async-storage";
import { outputFileSchema } from "@sheaf/common/model/OutputFile";
import { TOOL_IDS } from "@sheaf/common/tools/toolIds";
import * as z from "zod";
import {
  getDocumentUri,
  getJobOutputsPath,
  OUTPUTS_PATH,
} from "../../../services/files/directories";
import type { FileStorage } from "../../../services/files/FileStorage";
import { readJsonFile, writeJsonFile } from "../../../services/files/jsonFiles";
import { deleteOutputThumbnails } from "./outputThumbnails";

const FORMAT_VERSION = 1;
const KEY_PREFIX = "history/";

const listItemSchema = z.object({
  id: z.string(),
  toolId: z.enum(TOOL_IDS),
  createdAt: z.string(),
  inputBytes: z.number(),
  /** Whether every output has a copy outside the app. */
  isSaved: z.boolean(),
});

// A row of AsyncStorage holds at most 2 MB on Android, so the outputs are listed in a file beside them.
const manifestSchema = z.object({
  outputs: z.tuple([outputFileSchema], outputFileSchema),
  report: z.unknown(),
});

/** One Job's outputs. */
export type HistoryEntry = z.infer<typeof listItemSchema> &
  z.infer<typeof manifestSchema>;

function getManifestUri(files: FileStorage, entryId: string): string {
  return getDocumentUri(files, `${getJobOutputsPath(entryId)}/manifest.json`);
}

export async function writeEntry(
  files: FileStorage,
  { outputs, report, ...listItem }: HistoryEntry,
): Promise<void> {
  await AsyncStorage.setItem(
    KEY_PREFIX + listItem.id,
    JSON.stringify({ version: FORMAT_VERSION, ...listItem }),
  );
  await writeJsonFile(files, getManifestUri(files, listItem.id), {
    version: FORMAT_VERSION,
    outputs,
    report,
  });
}

export async function eraseEntry(
  files: FileStorage,
  entryId: string,
): Promise<void> {
  await deleteOutputThumbnails(files, entryId);
  await files.deleteEntry(getDocumentUri(files, getJobOutputsPath(entryId)));
  await AsyncStorage.removeItem(KEY_PREFIX + entryId);
}

async function readEntry(
  files: FileStorage,
  entryId: string,
): Promise<HistoryEntry[]> {
  const manifest = await readJsonFile(files, getManifestUri(files, entryId));
  if (manifest === undefined) {
    // The manifest is written last, so the app was killed before this Job succeeded.
    await eraseEntry(files, entryId);
    return [];
  }
  const listItem: unknown = JSON.parse(
    (await AsyncStorage.getItem(KEY_PREFIX + entryId)) ?? "null",
  );
  return [
    { ...listItemSchema.parse(listItem), ...manifestSchema.parse(manifest) },
  ];
}

export function listEntryIds(files: FileStorage): Promise<string[]> {
  return files.listDirectory(getDocumentUri(files, OUTPUTS_PATH));
}

/** An unreadable entry is skipped, and its files are kept. */
export async function readEntries(files: FileStorage): Promise<HistoryEntry[]> {
  const entryIds = await listEntryIds(files);
  return (
    await Promise.all(
      entryIds.map((entryId) => readEntry(files, entryId).catch(() => [])),
    )
  ).flat();
}
