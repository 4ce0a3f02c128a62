import { createCanvas } from "@napi-rs/canvas";
import { once } from "node:events";
import fs from "node:fs/promises";
import { createServer } from "node:http";
import { pathToFileURL } from "node:url";
import { createPresentation } from "../support/createPresentation";
import { test as base, expect } from "../support/flowTest";
import { getScratchPath } from "../support/getScratchPath";
import { serverFixture } from "../support/localServer";
import { Phone } from "../support/Phone";
import { findPixelBounds, isSolidRed } from "../support/pixels";
import { readPageTexts, renderPdfPage } from "../support/readPdf";
import { LINKING_DOCUMENTS } from "./linkingDocuments";

const test = base.extend(serverFixture);
const presentation = await createPresentation("Revenue", "Outlook");

test("a presentation converts by touch through the real server", async ({
  page,
  previewUrl,
  startServer,
}) => {
  const phone = await Phone.launch(
    page,
    `${previewUrl}?server=${(await startServer()).url}`,
  );
  await phone.openTool("PowerPoint to PDF", [presentation]);

  await phone.tapControl("I agree to send this file", "checkbox");
  await phone.tapControl("Run");

  expect(await readPageTexts((await phone.saveResult()).bytes)).toEqual([
    "Revenue",
    "Outlook",
  ]);
});

test("each of 50 simultaneous uploads gets a PDF or a refusal, and no file is left", async ({
  startServer,
}) => {
  const { uploadFile, listWorkFiles } = await startServer({
    MAX_RUNNING_CONVERSIONS: "2",
    MAX_QUEUED_CONVERSIONS: "2",
  });

  const bodies = await Promise.all(
    Array.from({ length: 50 }, async () =>
      (await uploadFile(presentation.name, presentation.bytes)).text(),
    ),
  );

  expect(
    new Set(
      bodies.map((body) =>
        body.startsWith("%PDF") ? "PDF" : JSON.parse(body).code,
      ),
    ),
  ).toEqual(new Set(["PDF", "SERVER_BUSY"]));
  await expect.poll(listWorkFiles).toEqual([]);
});

test("CSV cells keep their accents and stay text", async ({ startServer }) => {
  const response = await (
    await startServer()
  ).uploadFile("a.csv", "Zoë,=1+1\n");

  expect((await readPageTexts(await response.arrayBuffer()))[0]).toContain(
    "Zoë =1+1",
  );
});

for (const [fileName, createDocument] of Object.entries(LINKING_DOCUMENTS)) {
  test(`${fileName} embeds no linked local file`, async ({ startServer }) => {
    const context = Object.assign(createCanvas(40, 40).getContext("2d"), {
      fillStyle: "red",
    });
    context.fillRect(0, 0, 40, 40);
    await fs.writeFile(
      getScratchPath("linked.png"),
      context.canvas.toBuffer("image/png"),
    );
    await fs.writeFile(getScratchPath("linked.txt"), "Confidential");

    const response = await (
      await startServer()
    ).uploadFile(
      fileName,
      createDocument(pathToFileURL(getScratchPath("linked")).href),
    );

    const bytes = Buffer.from(await response.arrayBuffer());
    expect((await readPageTexts(bytes)).join()).not.toContain("Confidential");
    expect(
      findPixelBounds(await renderPdfPage(bytes), isSolidRed)?.w ?? 0,
    ).toBeLessThan(25);
  });

  test(`${fileName} fetches no linked URL`, async ({ startServer }) => {
    const requestedPaths = [];
    const mock = createServer((request, response) =>
      response.end(String(requestedPaths.push(request.url))),
    ).listen(0, "127.0.0.1");
    await once(mock, "listening");

    const response = await (
      await startServer()
    ).uploadFile(
      fileName,
      createDocument(`http://127.0.0.1:${mock.address().port}/linked`),
    );
    await response.arrayBuffer();
    mock.close();

    expect({ status: response.status, requestedPaths }).toEqual({
      status: 200,
      requestedPaths: [],
    });
  });
}
