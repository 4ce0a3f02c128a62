import { create } from "zustand";
import type { FileStorage } from "../../../services/files/FileStorage";
import {
  getDraftUri,
  readDraftRecords,
  type DraftRecord,
} from "./draftRecords";

/** The stored drafts, most recently changed first. */
export const useDraftsStore = create<{ drafts: DraftRecord[] }>(() => ({
  drafts: [],
}));

/** Call it before any editor opens. */
export async function loadDrafts(files: FileStorage): Promise<void> {
  useDraftsStore.setState({ drafts: await readDraftRecords(files) });
}

export function findDraft(
  draftId: string | undefined,
): DraftRecord | undefined {
  return useDraftsStore.getState().drafts.find(({ id }) => id === draftId);
}

/** A null `record` takes the draft off the list. */
export function setListedDraft(
  draftId: string,
  record: DraftRecord | null,
): void {
  const others = useDraftsStore
    .getState()
    .drafts.filter(({ id }) => id !== draftId);
  useDraftsStore.setState({ drafts: record ? [record, ...others] : others });
}

export async function deleteDraft(
  files: FileStorage,
  draftId: string,
): Promise<void> {
  await files.deleteEntry(getDraftUri(files, draftId));
  setListedDraft(draftId, null);
}
