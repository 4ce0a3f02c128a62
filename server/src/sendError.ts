import type { ErrorCode } from "@sheaf/common/errors/errorCodes";
import { toToolError } from "@sheaf/common/errors/ToolError";
import type { ErrorRequestHandler } from "express";

const HTTP_STATUS_BY_CODE: Partial<Record<ErrorCode, number>> = {
  INVALID_REQUEST: 400,
  FILE_EMPTY: 400,
  FILE_TOO_LARGE: 413,
  REMOTE_UNSUPPORTED_TYPE: 415,
  REMOTE_CONVERSION_FAILED: 422,
  RATE_LIMITED: 429,
  DNS_FAILED: 502,
  SERVER_BUSY: 503,
  REMOTE_TIMEOUT: 504,
};

export const sendError: ErrorRequestHandler = (
  error,
  _request,
  response,
  _next,
) => {
  const { code, message } = toToolError(error);
  const status = HTTP_STATUS_BY_CODE[code];
  response.locals.errorCode = (error as NodeJS.ErrnoException).code ?? code;
  if (response.headersSent) response.destroy();
  else if (status) response.status(status).json({ code, message });
  // The message of an unexpected error can contain server paths.
  else
    response
      .status(500)
      .json({ code: "SERVER_ERROR", message: "unexpected server error" });
};
