export interface StorageRange {
  uri: string;
  position: number;
  length: number;
}

/** The app's sandbox. A write that finds the disk full fails with STORAGE_FULL. */
export interface FileStorage {
  /** Kept until the app deletes it. No trailing slash. */
  documentDirectoryUri: string;
  /** The system can empty it. No trailing slash. */
  cacheDirectoryUri: string;
  /** Returns the total size of a file or directory, or null if it is missing. */
  getSize(uri: string): Promise<number | null>;
  /** Returns entry names. A missing directory has none. */
  listDirectory(uri: string): Promise<string[]>;
  /** Also creates missing parents. An existing directory is not an error. */
  createDirectory(uri: string): Promise<void>;
  /** `sourceUri` may come from a picker or from another app. */
  copyFile(sourceUri: string, targetUri: string): Promise<void>;
  /** Replaces an existing target. */
  moveFile(sourceUri: string, targetUri: string): Promise<void>;
  /** Deletes a file or a directory tree. A missing entry is not an error. */
  deleteEntry(uri: string): Promise<void>;
  readBase64(uri: string, position: number, length: number): Promise<string>;
  /** Creates the file if it is missing. */
  appendBase64(uri: string, base64: string): Promise<void>;
  /** Appends to an existing file. A string has one character per byte. */
  appendSegments(
    uri: string,
    segments: readonly (StorageRange | string)[],
  ): Promise<void>;
  readText(uri: string): Promise<string>;
  writeText(uri: string, text: string): Promise<void>;
  /** Returns the URI from which an Image loads the file. */
  getImageUri(uri: string): string;
}
