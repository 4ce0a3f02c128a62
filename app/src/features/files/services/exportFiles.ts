import { toToolError } from "@sheaf/common/errors/ToolError";
import { MIME_TYPES } from "@sheaf/common/mimeTypes";
import { createUuid } from "@sheaf/common/model/createUuid";
import {
  FileNameAllocator,
  splitFileName,
} from "@sheaf/common/model/fileNames";
import type { OutputFile } from "@sheaf/common/model/OutputFile";
import type {
  ExportedFile,
  FileExporter,
} from "../../../services/export/FileExporter";
import {
  getDocumentUri,
  getTemporaryUri,
} from "../../../services/files/directories";
import type { FileStorage } from "../../../services/files/FileStorage";
import type { PickedFile } from "../../../services/pickers/FilePicker";
import type { JobServices } from "../../jobs/services/runJob";
import { useSettingsStore } from "../../settings/services/settingsStore";
import type { HistoryEntry } from "./historyRecords";

/** Returns an output in the form that the exporter and intake take. */
export function locateOutput(
  files: FileStorage,
  { name, mimeType, sizeBytes, relativePath }: OutputFile,
): ExportedFile & PickedFile {
  return {
    name,
    mimeType,
    sizeBytes,
    uri: getDocumentUri(files, relativePath),
    isTemporaryCopy: false,
  };
}

/** Returns the name that several outputs share: "Notes" for "Notes (1-3).pdf". */
export function getGroupName([{ name }]: HistoryEntry["outputs"]): string {
  return splitFileName(name).baseName.replace(/(.) \([^()]*\)$/, "$1");
}

async function saveFirstFile(
  exporter: FileExporter,
  file: ExportedFile,
): Promise<{ directoryUri: string; savedName: string }> {
  const { saveLocation, lastDirectoryUri } = useSettingsStore.getState();
  if (saveLocation === "lastDirectory" && lastDirectoryUri) {
    try {
      return {
        directoryUri: lastDirectoryUri,
        savedName: await exporter.saveFile(file, lastDirectoryUri),
      };
    } catch (error) {
      // The directory may be gone, and iOS ends access to it with the process.
      if (toToolError(error).code === "STORAGE_FULL") throw error;
    }
  }
  const directoryUri = await exporter.pickDirectory();
  useSettingsStore.setState({ lastDirectoryUri: directoryUri });
  return {
    directoryUri,
    savedName: await exporter.saveFile(file, directoryUri),
  };
}

/** Copies files to the directory that the settings call for, and resolves with the first one's saved name. */
export async function saveToDevice(
  exporter: FileExporter,
  firstFile: ExportedFile,
  otherFiles: ExportedFile[] = [],
): Promise<string> {
  const { directoryUri, savedName } = await saveFirstFile(exporter, firstFile);
  for (const file of otherFiles) await exporter.saveFile(file, directoryUri);
  return savedName;
}

/** Runs `action` with a temporary ZIP of `outputs`. */
export async function withArchive<Result>(
  { files, engine }: JobServices,
  outputs: HistoryEntry["outputs"],
  action: (archive: ExportedFile) => Promise<Result>,
): Promise<Result> {
  const directoryUri = getTemporaryUri(files, "exports", createUuid());
  const allocator = new FileNameAllocator();
  const entries = outputs.map(({ id, name, sizeBytes }) => ({
    name: allocator.allocateName(name),
    file: { id, sizeBytes },
  }));
  const readableFiles = outputs.map((output) => ({
    id: output.id,
    uri: locateOutput(files, output).uri,
  }));
  try {
    const archive = await engine.createArchive(
      { entries },
      { directoryUri, readableFiles },
    );
    return await action({
      uri: `${directoryUri}/${archive.id}`,
      name: `${getGroupName(outputs)}.zip`,
      mimeType: MIME_TYPES.zip,
    });
  } finally {
    await files.deleteEntry(directoryUri);
  }
}
