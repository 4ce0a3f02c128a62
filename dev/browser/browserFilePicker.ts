import type { FileStorage } from "@sheaf/app/services/files/FileStorage";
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

/** Draws a sheet of ruled paper on a desk. */
function drawPhoto(): Promise<Blob> {
  const canvas = new OffscreenCanvas(900, 1200);
  const context = canvas.getContext("2d")!;
  context.fillStyle = "#5b4636";
  context.fillRect(0, 0, 900, 1200);
  context.fillStyle = "#f5f2ea";
  context.fillRect(100, 100, 700, 1000);
  context.fillStyle = "#8a8f98";
  for (let y = 200; y <= 1000; y += 50) context.fillRect(180, y, 540, 10);
  return canvas.convertToBlob({ type: "image/jpeg" });
}

/** The file chooser stands in for all three pickers. `cameraState` can be "denied" or "interrupted". */
export function createBrowserFilePicker(
  files: FileStorage,
  cameraState: string | null,
): FilePicker {
  return {
    pickDocuments: showFileChooser,
    pickPhotos: (maxCount) => showFileChooser(["image/*", ".heic"], maxCount),
    async takePhoto() {
      if (cameraState === "denied")
        throw new ToolError("PERMISSION_DENIED", 'cameraState is "denied"');
      return showFileChooser(["image/*"], 1);
    },
    async recoverPhoto() {
      if (cameraState !== "interrupted") return null;
      const photo = await drawPhoto();
      const uri = `${files.cacheDirectoryUri}/recoveredPhoto.jpg`;
      await files.moveFile(URL.createObjectURL(photo), uri);
      return { uri, name: "IMG.jpg", sizeBytes: photo.size };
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
