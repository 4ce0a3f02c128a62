import { createWriteStream } from "node:fs";
import type { IncomingMessage } from "node:http";
import { addAbortSignal } from "node:stream";
import { finished, pipeline } from "node:stream/promises";
import { ToolError, toToolError } from "@sheaf/common/errors/ToolError";
import { MAX_INPUT_BYTES } from "@sheaf/common/limits";
import { UPLOAD_FIELD } from "@sheaf/common/remote/contract";
import busboy, { type Busboy } from "busboy";

const MAX_MULTIPART_OVERHEAD_BYTES = 16 * 1024;

function createSizeError(): ToolError {
  return new ToolError(
    "FILE_TOO_LARGE",
    `upload exceeds ${MAX_INPUT_BYTES} bytes`,
  );
}

function storeFilePart(parser: Busboy, targetPath: string): Promise<string> {
  return new Promise((resolve, reject) => {
    let hasFile = false;
    parser.on("file", (fieldName, stream, { filename = "" }) => {
      if (fieldName !== UPLOAD_FIELD)
        return void stream.on("error", reject).resume();
      hasFile = true;
      stream.on("limit", () => reject(createSizeError()));
      pipeline(stream, createWriteStream(targetPath)).then(
        () => resolve(filename),
        reject,
      );
    });
    finished(parser).then(() => {
      if (!hasFile)
        reject(
          new Error(`multipart body has no file in field "${UPLOAD_FIELD}"`),
        );
    }, reject);
  });
}

/** Streams a multipart request's file to `targetPath`, and resolves with the name that the client gave it. */
export async function receiveUpload(
  request: IncomingMessage,
  targetPath: string,
  signal: AbortSignal,
): Promise<string> {
  if (
    Number(request.headers["content-length"]) >
    MAX_INPUT_BYTES + MAX_MULTIPART_OVERHEAD_BYTES
  )
    throw createSizeError();
  try {
    // busboy reports its limit on reaching it, not on exceeding it.
    const parser = busboy({
      headers: request.headers,
      limits: { files: 1, fields: 0, fileSize: MAX_INPUT_BYTES + 1 },
    });
    return await storeFilePart(
      request.pipe(addAbortSignal(signal, parser)),
      targetPath,
    );
  } catch (error) {
    // A client reads the response only if it can finish sending.
    request.unpipe().resume();
    const isSystemError = error instanceof Error && "syscall" in error;
    throw isSystemError ? error : toToolError(error, "INVALID_REQUEST");
  }
}
