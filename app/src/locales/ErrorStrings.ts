import type { ErrorCode } from "@sheaf/common/errors/errorCodes";

interface ErrorText {
  /** What happened. An error that only appears beside a field has none. */
  title?: string;
  /** What to do next. */
  message: string;
  /** Replaces `message` when the error's `count` detail is 1. */
  message_one?: string;
}

export type ErrorStrings = Record<ErrorCode, ErrorText>;
