import { ToolError } from "@sheaf/common/errors/ToolError";

export function isDiskFullError(error: unknown): boolean {
  return /ENOSPC|No space left/.test(String(error));
}

/** Reports a full disk as STORAGE_FULL, and any other error unchanged. */
export function rethrowWriteError(error: unknown): never {
  throw isDiskFullError(error)
    ? new ToolError("STORAGE_FULL", String(error))
    : error;
}
