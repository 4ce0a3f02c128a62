import { randomBytes } from "node:crypto";
import { renderPageQuery } from "@sheaf/common/queries/documentQueries";
import { ToolError } from "@sheaf/common/errors/ToolError";
import { MAX_PAGE_COUNT } from "@sheaf/common/limits";
import { setEntries } from "../support/createLinkedPdf";
import { createNumberedPdf, createPdf } from "../support/createPdf";
import { expect, test } from "../support/engineTest";
import { openPdf, readPageTexts } from "../support/readPdf";

const bytes = await createNumberedPdf("A", 6);
const splitEveryPage = (runTool, controls?) =>
  runTool("split", [bytes], { mode: "everyPage" }, controls);

async function getStoredByteCount({ files }) {
  return (
    ((await files.getSize(files.documentDirectoryUri)) ?? 0) +
    ((await files.getSize(files.cacheDirectoryUri)) ?? 0)
  );
}

/** Runs `injectFault` before the second call of a FileStorage method, when one file already exists. */
function interceptSecondCall({ files }, methodName, injectFault) {
  const original = files[methodName];
  let callCount = 0;
  files[methodName] = async (...parameters) => {
    if (++callCount === 2) {
      files[methodName] = original;
      injectFault();
    }
    return original(...parameters);
  };
}

const fillDisk = () => {
  throw new ToolError("STORAGE_FULL", "freeBytes is 0");
};

/** Each arranges for `injectFault` to run at one stage, and returns the Job's controls. */
const FAULT_INJECTORS = {
  "pages are being processed": (_app, injectFault) => {
    let callCount = 0;
    return { onProgress: () => ++callCount === 1 && injectFault() };
  },
  "outputs are being written": (app, injectFault) =>
    interceptSecondCall(app, "appendBase64", injectFault),
  "outputs are being moved into place": (app, injectFault) =>
    interceptSecondCall(app, "moveFile", injectFault),
};
const [PROCESSING, WRITING, MOVING] = Object.entries(FAULT_INJECTORS);

for (const [stage, arrangeFault] of [PROCESSING, WRITING, MOVING]) {
  test(`Cancel while ${stage} leaves no file`, async ({ app, runTool }) => {
    const abortController = new AbortController();
    const controls = arrangeFault(app, () => abortController.abort());

    await expect(
      splitEveryPage(runTool, { ...controls, signal: abortController.signal }),
    ).rejects.toMatchObject({ code: "CANCELLED" });

    expect(await getStoredByteCount(app)).toBe(0);
  });
}

for (const [stage, arrangeFault] of [WRITING, MOVING]) {
  test(`a disk that fills while ${stage} leaves no file`, async ({
    app,
    runTool,
  }) => {
    arrangeFault(app, fillDisk);

    await expect(splitEveryPage(runTool)).rejects.toMatchObject({
      code: "STORAGE_FULL",
    });

    expect(await getStoredByteCount(app)).toBe(0);
  });
}

test("a disk that fills while inputs are being copied leaves no file", async ({
  app,
  runTool,
}) => {
  interceptSecondCall(app, "copyFile", fillDisk);

  await expect(runTool("merge", [bytes, bytes])).rejects.toMatchObject({
    code: "STORAGE_FULL",
  });

  expect(await getStoredByteCount(app)).toBe(0);
});

for (const [stage, arrangeFault] of [PROCESSING, WRITING]) {
  test(`a web view killed while ${stage} leaves no file, and Retry succeeds`, async ({
    app,
    runTool,
  }) => {
    const controls = arrangeFault(app, () =>
      app.engine.connection.reportFailure(),
    );

    await expect(splitEveryPage(runTool, controls)).rejects.toMatchObject({
      code: "ENGINE_CRASHED",
    });

    expect(await getStoredByteCount(app)).toBe(0);
    expect((await splitEveryPage(runTool)).outputs).toHaveLength(6);
  });
}

test("a web view killed while outputs are being moved into place loses none", async ({
  app,
  runTool,
}) => {
  interceptSecondCall(app, "moveFile", () =>
    app.engine.connection.reportFailure(),
  );

  expect((await splitEveryPage(runTool)).outputs).toHaveLength(6);
});

test("Cancel while a page is being printed leaves no file", async ({
  app,
  runTool,
}) => {
  const abortController = new AbortController();
  const { readText } = app.files;
  app.files.readText = (uri) => {
    app.files.readText = readText;
    abortController.abort();
    return readText(uri);
  };
  const input = { name: "page.html", bytes: Buffer.from("<p>Hello</p>") };

  await expect(
    runTool("html-to-pdf", [input], {}, { signal: abortController.signal }),
  ).rejects.toMatchObject({ code: "CANCELLED" });

  expect(await getStoredByteCount(app)).toBe(0);
});

for (const [fault, injectFault] of [
  ["a full disk", fillDisk],
  ["a killed web view", ({ engine }) => engine.connection.reportFailure()],
  ["Cancel", (_app, abortController) => abortController.abort()],
])
  test(`${fault} leaves earlier results and drafts unchanged`, async ({
    app,
    runTool,
  }) => {
    const { files } = app;
    const directoryUris = ["outputs/earlier", "drafts/earlier", "scan"].map(
      (path) => `${files.documentDirectoryUri}/${path}`,
    );
    for (const uri of directoryUris) {
      await files.createDirectory(uri);
      await files.writeText(`${uri}/file`, "stored");
    }
    const abortController = new AbortController();
    interceptSecondCall(app, "appendBase64", () =>
      injectFault(app, abortController),
    );

    await expect(
      splitEveryPage(runTool, { signal: abortController.signal }),
    ).rejects.toThrow();

    for (const uri of directoryUris) {
      expect(await files.readText(`${uri}/file`)).toBe("stored");
      await files.deleteEntry(uri);
    }
  });

test("a page request that a crash interrupts is answered by the new web view", async ({
  app,
  importFile,
}) => {
  const file = await importFile(bytes);
  const image = app.engine.runQuery(renderPageQuery, file, {
    pageIndex: 0,
    pixelWidth: 306,
  });
  await app.engine.connection.waitUntilReady();

  app.engine.connection.reportFailure();

  expect(await image).toMatchObject({ width: 306, height: 396 });
});

test("a file of several chunks crosses the bridge unchanged in both directions", async ({
  runTool,
}) => {
  const payload = randomBytes(5_000_001);
  const input = await createPdf(async (document) => {
    document.addPage();
    await document.attach(payload, "payload.bin");
  });

  const output = await runTool("merge", [input, bytes]);

  const document = await openPdf(output.bytes);
  const [attachmentId] = (await document.getAttachments()).keys();
  expect(
    payload.equals(await document.getAttachmentContent(attachmentId)),
  ).toBe(true);
});

for (const name of ["SCAN.PDF", "no extension", "photo.jpg", "50% #1 🎉.pdf"]) {
  test(`a PDF named "${name}" passes intake`, async ({ runTool }) => {
    const output = await runTool("merge", [{ name, bytes }, bytes]);

    expect(await readPageTexts(output.bytes)).toHaveLength(12);
  });
}

for (const [description, content, code] of [
  ["an empty file", "", "FILE_EMPTY"],
  [
    "a web page saved as .pdf",
    "<!doctype html><p>Sign in</p>",
    "WRONG_FILE_TYPE",
  ],
  [
    "a PDF cut off after its header",
    "%PDF-1.7\n1 0 obj\n<< /Type",
    "CORRUPT_FILE",
  ],
]) {
  test(`${description} fails with ${code}`, async ({ runTool }) => {
    await expect(
      runTool("merge", [Buffer.from(content), bytes]),
    ).rejects.toMatchObject({ code });
  });
}

test("a PDF past the page limit is refused from its count alone", async ({
  runTool,
}) => {
  const input = await createPdf((document) => {
    document.addPage();
    setEntries(document.catalog.Pages(), { Count: MAX_PAGE_COUNT + 1 });
  });

  await expect(runTool("compress", [input])).rejects.toMatchObject({
    code: "TOO_MANY_PAGES",
  });
});
