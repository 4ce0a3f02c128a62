import { MIME_TYPES } from "@sheaf/common/mimeTypes";
import type { InputFile } from "@sheaf/common/model/files";
import { create } from "zustand";
import type { FilePicker } from "../../../services/pickers/FilePicker";
import { createInputFile } from "./FileIntake";

export const useRecoveredPhotoStore = create<{ photo: InputFile | null }>(
  () => ({ photo: null }),
);

export async function loadRecoveredPhoto(picker: FilePicker): Promise<void> {
  const photo = await picker.recoverPhoto();
  useRecoveredPhotoStore.setState({
    photo: photo && createInputFile({ ...photo, mimeType: MIME_TYPES.jpg }),
  });
}

export function dismissRecoveredPhoto(): void {
  useRecoveredPhotoStore.setState({ photo: null });
}
