export interface ExportedFile {
  uri: string;
  name: string;
  mimeType: string;
}

/** Hands files to the user's storage or to another app. */
export interface FileExporter {
  /** Resolves with a directory URI. Fails with CANCELLED when the user cancels. */
  pickDirectory(): Promise<string>;
  /** Never overwrites: it resolves with the name that the copy received. */
  saveFile(file: ExportedFile, directoryUri: string): Promise<string>;
  shareFile(file: ExportedFile): Promise<void>;
}
