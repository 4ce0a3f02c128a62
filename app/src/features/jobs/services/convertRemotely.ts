import type { OperationResult } from "@sheaf/common/bridge/protocol";
import { ToolError, toToolError } from "@sheaf/common/errors/ToolError";
import { MIME_TYPES } from "@sheaf/common/mimeTypes";
import { createUuid } from "@sheaf/common/model/createUuid";
import type { InputFile } from "@sheaf/common/model/files";
import { getPdfSummaryQuery } from "@sheaf/common/queries/documentQueries";
import type { TaskControls } from "../../../services/engine/EngineTask";
import { withTimeout } from "../../../services/remote/withTimeout";
import { createInputFile } from "../../intake/services/FileIntake";
import type { JobServices } from "./runJob";

const REMOTE_TIMEOUT_MS = 120_000;

/** Opening the reply in the engine proves that it is a PDF. */
async function readReplyPageCount(
  { engine }: JobServices,
  uri: string,
  sizeBytes: number,
): Promise<number | undefined> {
  const reply = createInputFile({
    uri,
    sizeBytes,
    name: "reply.pdf",
    mimeType: MIME_TYPES.pdf,
  });
  try {
    return (
      (await engine.runQuery(getPdfSummaryQuery, reply, null)).pageCount ??
      undefined
    );
  } catch (error) {
    throw toToolError(error).code === "CORRUPT_FILE"
      ? new ToolError(
          "REMOTE_INVALID_REPLY",
          `reply of ${sizeBytes} bytes is not a PDF`,
        )
      : error;
  } finally {
    await engine.closeFile(reply);
  }
}

export async function convertRemotely(
  services: JobServices,
  input: InputFile,
  directoryUri: string,
  { signal, onProgress }: TaskControls,
): Promise<OperationResult> {
  const { files, conversion, checkConnection } = services;
  if (!(await checkConnection()))
    throw new ToolError("NO_CONNECTION", "the device is offline");

  const id = `${createUuid()}.pdf`;
  const uri = `${directoryUri}/${id}`;
  const onUploadProgress = (completedCount: number, totalCount: number): void =>
    onProgress?.({ step: "uploading", completedCount, totalCount });
  await files.createDirectory(directoryUri);
  await withTimeout(
    { timeoutMs: REMOTE_TIMEOUT_MS, timeoutCode: "REMOTE_TIMEOUT", signal },
    (requestSignal) =>
      conversion.convert(input, MIME_TYPES.pdf, requestSignal, {
        uri,
        onUploadProgress,
      }),
  );

  const sizeBytes = (await files.getSize(uri)) ?? 0;
  const pageCount = await readReplyPageCount(services, uri, sizeBytes);
  return {
    outputs: [{ file: { id, sizeBytes }, extension: "pdf", pageCount }],
    report: null,
  };
}
