import { truncateToBytes } from "../text/utf8";

// File systems allow 255 bytes; the rest is left for a counter and an extension.
const MAX_BASE_NAME_BYTES = 220;
const FALLBACK_BASE_NAME = "File";
// eslint-disable-next-line no-control-regex -- control characters are invalid in file names
const RESERVED_CHARACTERS = /[\u0000-\u001f\u007f/\\:*?<>|\u202a-\u202e]/g;

export interface FileNameParts {
  baseName: string;
  /** With its leading dot, or empty. */
  extension: string;
}

export function splitFileName(name: string): FileNameParts {
  const extension = /(?!^)\.[a-z][a-z0-9]{0,7}$/i.exec(name)?.[0] ?? "";
  return { baseName: name.slice(0, name.length - extension.length), extension };
}

/** Returns `baseName` in a form that iOS, Android and FAT volumes accept. */
export function sanitizeBaseName(
  baseName: string,
  maxBytes: number = MAX_BASE_NAME_BYTES,
): string {
  const cleaned = baseName
    .replace(/"/g, "'")
    .replace(RESERVED_CHARACTERS, " ")
    .replace(/\s+/g, " ")
    .replace(/^[. ]+/, "");
  return truncateToBytes(cleaned, maxBytes).trim() || FALLBACK_BASE_NAME;
}

/** Allocates file names that differ on a case-insensitive file system. */
export class FileNameAllocator {
  private readonly usedKeys: Set<string>;

  constructor(existingNames: readonly string[] = []) {
    this.usedKeys = new Set(existingNames.map(getComparisonKey));
  }

  /** Returns `name`, or `name (2)`, `name (3)`… when it is in use. */
  allocateName(name: string): string {
    const { baseName, extension } = splitFileName(name);
    let candidate = name;
    for (
      let counter = 2;
      this.usedKeys.has(getComparisonKey(candidate));
      counter++
    ) {
      candidate = `${baseName} (${counter})${extension}`;
    }
    this.usedKeys.add(getComparisonKey(candidate));
    return candidate;
  }
}

function getComparisonKey(name: string): string {
  return name.normalize("NFC").toLowerCase();
}
