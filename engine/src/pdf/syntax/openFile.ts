import { createEncryption } from "./encryption";
import { parseFile, type ParsedFile } from "./parseFile";

/** Like `parseFile`, but decrypts an encrypted file with `password`. */
export async function openFile(
  bytes: Uint8Array,
  password: string | null,
): Promise<ParsedFile> {
  const storedFile = parseFile(bytes);
  if (!storedFile.trailer.getDictionary("Encrypt")) return storedFile;
  const encryption = await createEncryption(storedFile.trailer, password ?? "");
  const file = parseFile(bytes, encryption);
  // An indirect ID is not encrypted, unlike other strings.
  file.trailer.set("ID", encryption.fileId);
  return file;
}
