import type {
  ExportedFile,
  FileExporter,
} from "@sheaf/app/services/export/FileExporter";
import type { FileStorage } from "@sheaf/app/services/files/FileStorage";

/** Saving and sharing both download the file. */
export function createBrowserFileExporter(files: FileStorage): FileExporter {
  function downloadFile({ uri, name }: ExportedFile): void {
    Object.assign(document.createElement("a"), {
      href: files.getImageUri(uri),
      download: name,
    }).click();
  }

  return {
    pickDirectory: async () => "downloads:",
    async saveFile(file) {
      downloadFile(file);
      return file.name;
    },
    shareFile: async (file) => downloadFile(file),
  };
}
