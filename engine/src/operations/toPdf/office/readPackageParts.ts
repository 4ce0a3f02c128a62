import { unzipSync, type UnzipFileFilter, type Unzipped } from "fflate";

/** Returns no parts for an unreadable archive, since only the parser tells an encrypted file from a damaged one. */
export function readPackageParts(
  archive: Uint8Array,
  filter: UnzipFileFilter,
): Unzipped {
  try {
    return unzipSync(archive, { filter });
  } catch {
    return {};
  }
}
