import { getSum } from "../math/getSum";

export interface FileRef {
  id: string;
  uri: string;
  name: string;
  mimeType: string;
  sizeBytes: number;
  pageCount: number | null;
  encrypted: boolean;
  addedAt: string;
}

/** A file that passed intake. It holds a password, so it is never stored. */
export interface InputFile extends FileRef {
  password: string | null;
  hasOutline: boolean;
  hasDigitalSignature: boolean;
}

/** An input as the engine and option validation see it: with no location. */
export type InputInfo = Omit<InputFile, "uri" | "addedAt">;

export function getTotalBytes(files: readonly { sizeBytes: number }[]): number {
  return getSum(files.map((file) => file.sizeBytes));
}

export function getTotalPageCount(
  files: readonly Pick<FileRef, "pageCount">[],
): number {
  return getSum(files.map((file) => file.pageCount ?? 0));
}
