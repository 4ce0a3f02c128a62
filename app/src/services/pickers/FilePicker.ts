/** A file from a picker, from another app or from the history, before intake. */
export interface PickedFile {
  uri: string;
  name: string;
  /** Android content providers may omit the size. */
  sizeBytes: number | null;
  /** Whether `uri` is a copy that the system made for the app, which intake deletes. */
  isTemporaryCopy: boolean;
}

/** Each method resolves with no file when the user cancels. */
export interface FilePicker {
  pickDocuments(
    mimeTypes: readonly string[],
    maxCount: number,
  ): Promise<PickedFile[]>;
  pickPhotos(maxCount: number): Promise<PickedFile[]>;
  /** Fails with PERMISSION_DENIED when camera access is refused. */
  takePhoto(): Promise<PickedFile[]>;
  /** Resolves with the JPEG of a `takePhoto` that the app did not outlive. Call it before `deleteTemporaryFiles`. */
  recoverPhoto(): Promise<{
    uri: string;
    name: string;
    sizeBytes: number;
  } | null>;
}
