const FILE_ID_BYTES = 16;

/** Returns the value of both strings of a new file's /ID. */
export function generateFileId(): Uint8Array {
  return crypto.getRandomValues(new Uint8Array(FILE_ID_BYTES));
}
