import { ToolError } from "@sheaf/common/errors/ToolError";
import { MIME_TYPES } from "@sheaf/common/mimeTypes";
import { getTool } from "@sheaf/common/tools/catalog";
import { createFakeRemoteServices } from "../../../../../dev/fakes/createFakeRemoteServices";
import { createMemoryFileStorage } from "../../../../../tests/support/memoryFileStorage";
import { runJob } from "./runJob";

jest.useFakeTimers();

/** Runs PowerPoint to PDF for `elapsedMs`, with an engine that finds every reply corrupt. */
async function runConversion({
  failureMode,
  consentGiven = true,
  isOnline = true,
  elapsedMs = 1000,
  signal,
} = {}) {
  const files = createMemoryFileStorage();
  const { conversion } = createFakeRemoteServices(
    files,
    async () => failureMode,
  );
  const convert = jest.spyOn(conversion, "convert");
  const engine = {
    runQuery: () =>
      Promise.reject(new ToolError("CORRUPT_FILE", "no PDF header")),
    closeFile: async () => {},
  };
  const request = {
    tool: getTool("powerpoint-to-pdf"),
    inputs: [{ name: "A.pptx", mimeType: MIME_TYPES.pptx }],
    attachments: [],
    options: { consentGiven },
  };
  let errorCode = null;

  runJob(
    { files, engine, conversion, checkConnection: async () => isOnline },
    "job",
    request,
    { signal },
  ).catch((error) => (errorCode = error.code));
  await jest.advanceTimersByTimeAsync(elapsedMs);

  return {
    errorCode,
    uploadCount: convert.mock.calls.length,
    fileCount: files.contents.size,
  };
}

test("no byte is sent before consent", async () => {
  expect(await runConversion({ consentGiven: false })).toMatchObject({
    errorCode: "CONSENT_REQUIRED",
    uploadCount: 0,
  });
});

test("offline, the Job fails at once", async () => {
  expect(await runConversion({ isOnline: false, elapsedMs: 0 })).toMatchObject({
    errorCode: "NO_CONNECTION",
    uploadCount: 0,
  });
});

test.each([
  [119_999, null],
  [120_000, "REMOTE_TIMEOUT"],
])(
  "after %d ms without a reply the error code is %j",
  async (elapsedMs, errorCode) => {
    expect(
      await runConversion({ failureMode: "timeout", elapsedMs }),
    ).toMatchObject({ errorCode });
  },
);

test("Cancel aborts the upload", async () => {
  const abortController = new AbortController();
  setTimeout(() => abortController.abort(), 100);

  expect(await runConversion({ signal: abortController.signal })).toMatchObject(
    { errorCode: "CANCELLED" },
  );
});

test("a reply that is not a PDF fails and is deleted", async () => {
  expect(await runConversion()).toMatchObject({
    errorCode: "REMOTE_INVALID_REPLY",
    fileCount: 0,
  });
});
