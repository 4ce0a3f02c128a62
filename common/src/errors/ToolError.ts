import type { ErrorCode } from "./errorCodes";

/** Interpolation values for the user-facing text of an error code. */
export type ErrorDetails = Record<string, string | number>;

export interface SerializedError {
  code: ErrorCode;
  message: string;
  details: ErrorDetails;
}

/** `message` is for developers. Screens translate `code` and `details`. */
export class ToolError extends Error implements SerializedError {
  override readonly name = "ToolError";
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, message: string, details: ErrorDetails = {}) {
    super(message);
    this.code = code;
    this.details = details;
  }
}

// Each engine bundle has its own copy of the class, so instanceof would fail.
function isToolError(error: unknown): error is ToolError {
  return error instanceof Error && error.name === "ToolError";
}

/** Returns a ToolError unchanged, and wraps any other value in `fallbackCode`. */
export function toToolError(
  error: unknown,
  fallbackCode: ErrorCode = "INTERNAL_ERROR",
): ToolError {
  return isToolError(error)
    ? error
    : new ToolError(fallbackCode, String(error));
}

export function serializeError(error: unknown): SerializedError {
  const { code, message, details } = toToolError(error);
  return { code, message, details };
}
