import fs from "node:fs/promises";
import { request } from "node:http";
import { once } from "node:events";
import { test as base, expect } from "@playwright/test";
import { getScratchPath } from "../support/getScratchPath";
import { serverFixture } from "../support/localServer";

const test = base.extend(serverFixture);

/** Returns the environment for a shell script that stands in for the sandboxed soffice. */
async function createSofficeStandIn(script) {
  const scriptPath = getScratchPath("soffice");
  await fs.writeFile(scriptPath, `#!/bin/sh\n${script}`, { mode: 0o755 });
  return { BWRAP_PATH: scriptPath };
}

const HANGING_SCRIPT = 'echo $$ > "$0.pid"; sleep 60';

async function waitForProcessId() {
  const readProcessId = async () =>
    Number(
      await fs.readFile(getScratchPath("soffice.pid"), "utf8").catch(() => 0),
    );
  await expect.poll(readProcessId).toBeGreaterThan(0);
  return readProcessId();
}

function startUpload(url, contentLength) {
  const upload = request(`${url}/convert`, {
    method: "POST",
    headers: {
      "Content-Type": "multipart/form-data; boundary=b",
      "Content-Length": contentLength,
    },
  });
  upload.on("error", () => {});
  upload.write(
    '--b\r\nContent-Disposition: form-data; name="file"; filename="a.txt"\r\n\r\nfirst line',
  );
  return upload;
}

for (const [description, name, content, status] of [
  ["an empty file", "a.pptx", "", 400],
  ["an unknown binary format", "a.dat", new Uint8Array([0, 1, 2, 3]), 415],
  ["a damaged presentation", "a.pptx", "not a presentation", 422],
]) {
  test(`${description} is refused with status ${status} and deleted`, async ({
    startServer,
  }) => {
    const { uploadFile, listWorkFiles } = await startServer();

    expect((await uploadFile(name, content)).status).toBe(status);
    expect(await listWorkFiles()).toEqual([]);
  });
}

for (const [description, body] of [
  ["is not multipart", "text"],
  ["has no file field", new FormData()],
]) {
  test(`a request that ${description} is refused with status 400`, async ({
    startServer,
  }) => {
    const { url } = await startServer();

    expect(
      (await fetch(`${url}/convert`, { method: "POST", body })).status,
    ).toBe(400);
  });
}

test("an upload over 200 MB is refused before its body arrives", async ({
  startServer,
}) => {
  const upload = startUpload((await startServer()).url, 220_000_000);

  const [response] = await once(upload, "response");
  upload.destroy();

  expect(response.statusCode).toBe(413);
});

test("a disconnection during the upload leaves no file", async ({
  startServer,
}) => {
  const { url, listWorkFiles } = await startServer();
  const upload = startUpload(url, 1000);
  await expect.poll(listWorkFiles).toHaveLength(1);

  upload.destroy();

  await expect.poll(listWorkFiles).toEqual([]);
});

test("a disconnection during the conversion leaves no process and no file", async ({
  startServer,
}) => {
  const { uploadFile, listWorkFiles } = await startServer(
    await createSofficeStandIn(HANGING_SCRIPT),
  );
  const abortController = new AbortController();
  uploadFile("a.txt", "text", abortController.signal).catch(() => {});
  const processId = await waitForProcessId();

  abortController.abort();

  await expect.poll(listWorkFiles).toEqual([]);
  expect(() => process.kill(processId, 0)).toThrow("ESRCH");
});

test("a conversion past its time limit gives status 504", async ({
  startServer,
}) => {
  const { uploadFile } = await startServer({
    ...(await createSofficeStandIn(HANGING_SCRIPT)),
    CONVERSION_TIMEOUT_MS: "100",
  });

  expect((await uploadFile("a.txt", "text")).status).toBe(504);
});

test("a full queue gives status 503", async ({ startServer }) => {
  const { url, uploadFile, listWorkFiles } = await startServer({
    MAX_RUNNING_CONVERSIONS: "1",
    MAX_QUEUED_CONVERSIONS: "0",
  });
  const upload = startUpload(url, 1000);
  await expect.poll(listWorkFiles).toHaveLength(1);

  const response = await uploadFile("a.txt", "text");
  upload.destroy();

  expect(response.status).toBe(503);
});

test("shutdown lets a running conversion finish", async ({ startServer }) => {
  const { uploadFile, close } = await startServer(
    await createSofficeStandIn(
      'echo $$ > "$0.pid"; sleep 1; printf %%PDF > upload.pdf',
    ),
  );
  const body = uploadFile("a.txt", "text").then((response) => response.text());
  await waitForProcessId();

  await close();

  expect(await body).toBe("%PDF");
});
