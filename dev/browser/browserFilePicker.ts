import type {
  FilePicker,
  PickedFile,
} from "@sheaf/app/services/pickers/FilePicker";
import { ToolError } from "@sheaf/common/errors/ToolError";

function toPickedFiles(files: FileList | null | undefined): PickedFile[] {
  return [...(files ?? [])].map((file) => ({
    uri: URL.createObjectURL(file),
    name: file.name,
    sizeBytes: file.size,
    isTemporaryCopy: true,
  }));
}

function showFileChooser(
  mimeTypes: readonly string[],
  maxCount: number,
): Promise<PickedFile[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), {
      type: "file",
      accept: mimeTypes.join(),
      multiple: maxCount > 1,
      hidden: true,
    });
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve(toPickedFiles(input.files));
    };
    document.body.append(input);
    input.click();
  });
}

/** The file chooser stands in for all three pickers. */
export function createBrowserFilePicker(isCameraDenied: boolean): FilePicker {
  return {
    pickDocuments: showFileChooser,
    pickPhotos: (maxCount) => showFileChooser(["image/*", ".heic"], maxCount),
    async takePhoto() {
      if (isCameraDenied)
        throw new ToolError("PERMISSION_DENIED", "isCameraDenied is true");
      return showFileChooser(["image/*"], 1);
    },
  };
}

/** A file dropped on the window stands in for one opened from another app. */
export function subscribeToDroppedFiles(
  onFile: (file: PickedFile) => void,
): () => void {
  const listeners = new AbortController();
  const { signal } = listeners;
  window.addEventListener("dragover", (event) => event.preventDefault(), {
    signal,
  });
  window.addEventListener(
    "drop",
    (event) => {
      event.preventDefault();
      const [file] = toPickedFiles(event.dataTransfer?.files);
      if (file) onFile(file);
    },
    { signal },
  );
  return () => listeners.abort();
}
