import type { OutputFile } from "@sheaf/common/model/OutputFile";
import { create } from "zustand";
import type { FileStorage } from "../../../services/files/FileStorage";
import {
  eraseEntry,
  listEntryIds,
  readEntries,
  writeEntry,
  type HistoryEntry,
} from "./historyRecords";

export const MAX_RECENT_ENTRY_COUNT = 50;

/** The Files tab's entries, newest first. */
export const useHistoryStore = create<{ entries: HistoryEntry[] }>(() => ({
  entries: [],
}));

function setEntries(entries: HistoryEntry[]): void {
  useHistoryStore.setState({
    entries: entries.sort(
      (first, second) =>
        Date.parse(second.createdAt) - Date.parse(first.createdAt),
    ),
  });
}

function getOtherEntries(entryId: string): HistoryEntry[] {
  return useHistoryStore.getState().entries.filter(({ id }) => id !== entryId);
}

export function showHistoryEntry(entry: HistoryEntry): void {
  setEntries([entry, ...getOtherEntries(entry.id)]);
}

/** Removes an entry from the list only, so that `showHistoryEntry` can undo it. */
export function hideHistoryEntry(entryId: string): void {
  setEntries(getOtherEntries(entryId));
}

export async function loadHistory(files: FileStorage): Promise<void> {
  setEntries(await readEntries(files));
}

/** Past the limit, only entries that were saved to the device are deleted: a share may have been cancelled. */
async function evictSavedEntries(files: FileStorage): Promise<void> {
  const evicted = useHistoryStore
    .getState()
    .entries.slice(MAX_RECENT_ENTRY_COUNT)
    .filter(({ isSaved }) => isSaved);
  for (const { id } of evicted) hideHistoryEntry(id);
  await Promise.allSettled(evicted.map(({ id }) => eraseEntry(files, id)));
}

export async function addHistoryEntry(
  files: FileStorage,
  entry: HistoryEntry,
): Promise<void> {
  try {
    await writeEntry(files, entry);
  } catch (error) {
    await eraseEntry(files, entry.id);
    throw error;
  }
  showHistoryEntry(entry);
  await evictSavedEntries(files);
}

async function updateEntry(
  files: FileStorage,
  entryId: string,
  getChanges: (entry: HistoryEntry) => Partial<HistoryEntry>,
): Promise<void> {
  const entry = useHistoryStore
    .getState()
    .entries.find(({ id }) => id === entryId);
  if (!entry) return;
  const updatedEntry = { ...entry, ...getChanges(entry) };
  await writeEntry(files, updatedEntry);
  showHistoryEntry(updatedEntry);
}

export function renameOutput(
  files: FileStorage,
  { id, jobId }: OutputFile,
  name: string,
): Promise<void> {
  return updateEntry(files, jobId, ({ outputs }) => ({
    outputs: outputs.map((output) =>
      output.id === id ? { ...output, name } : output,
    ) as HistoryEntry["outputs"],
  }));
}

export function recordSavedOutputs(
  files: FileStorage,
  savedOutputs: HistoryEntry["outputs"],
): Promise<void> {
  return updateEntry(files, savedOutputs[0].jobId, ({ isSaved, outputs }) => ({
    isSaved: isSaved || savedOutputs.length === outputs.length,
  }));
}

export async function clearHistory(files: FileStorage): Promise<void> {
  for (const entryId of await listEntryIds(files)) {
    await eraseEntry(files, entryId);
    hideHistoryEntry(entryId);
  }
}
