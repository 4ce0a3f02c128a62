import { PDF } from "@libpdf/core";
import { findHiddenDataQuery } from "@sheaf/common/tools/privacy/hiddenDataTool";
import { PDFDocument, PDFName, PDFString } from "pdf-lib";
import { createPdf } from "../support/createPdf";
import { createRedPicture } from "../support/editOps";
import { expect, test } from "../support/engineTest";
import { createRawPdf, readStoredText } from "../support/rawPdf";
import {
  readAnnotationsOfType,
  readWidgetValues,
} from "../support/readNavigation";
import { readPageTexts } from "../support/readPdf";

async function createRevisedPdf() {
  const firstRevision = await createPdf(async (document) => {
    const { context } = document;
    const page = document.addPage();
    page.drawText("Visible");
    const note = {
      Subtype: "Text",
      Rect: [9, 9, 30, 30],
      Contents: PDFString.of("secret note"),
    };
    page.node.addAnnot(context.register(context.obj(note)));
    const field = document.getForm().createTextField("city");
    field.setText("Oslo");
    field.addToPage(page);
    document.setAuthor("secret first author");
    document.addJavaScript("start", "app.alert('secret script')");
    await document.attach(Buffer.from("secret data"), "secret.txt");
  });
  const pdf = await PDF.load(firstRevision);
  pdf.setAuthor("secret author");
  return pdf.save({ incremental: true });
}

test("each kind of hidden data is listed with samples", async ({
  app,
  importFile,
}) => {
  const findings = await app.engine.runQuery(
    findHiddenDataQuery,
    await importFile(await createRevisedPdf()),
    null,
  );

  expect(findings).toMatchObject([
    { kind: "metadata", samples: expect.arrayContaining(["secret author"]) },
    { kind: "attachments", count: 1, samples: ["secret.txt"] },
    { kind: "scripts", count: 1 },
    { kind: "comments", count: 1, samples: ["secret note"] },
    { kind: "revisions", count: 1 },
  ]);
});

test("all of it leaves the file and stays out of the report, while text and fields stay", async ({
  runTool,
}) => {
  const { bytes, report } = await runTool("remove-hidden-data", [
    await createRevisedPdf(),
  ]);

  expect((await readStoredText(bytes)) + JSON.stringify(report)).not.toContain(
    "secret",
  );
  expect(await readPageTexts(bytes)).toEqual(["Visible"]);
  expect(await readWidgetValues(bytes)).toEqual({ city: "Oslo" });
});

test("a kind that the user keeps stays", async ({ runTool }) => {
  const { bytes } = await runTool(
    "remove-hidden-data",
    [await createRevisedPdf()],
    { keptKinds: ["comments"] },
  );

  expect(await readAnnotationsOfType(bytes, "Text")).toHaveLength(1);
  expect(await readStoredText(bytes)).not.toContain("author");
});

test("a photo loses its EXIF data", async ({ runTool }) => {
  const jpeg = createRedPicture("photo.jpg", 16, 16).bytes;
  const exif = Buffer.from("\xff\xe1\0\x10Exif\0\0location", "latin1");
  const photo = new Uint8Array(
    Buffer.concat([jpeg.subarray(0, 2), exif, jpeg.subarray(2)]),
  );
  const input = await createPdf(async (document) =>
    document.addPage().drawImage(await document.embedJpg(photo)),
  );

  const { bytes } = await runTool("remove-hidden-data", [input]);

  expect(bytes.toString("latin1")).toContain("/DCTDecode");
  expect(bytes.toString("latin1")).not.toContain("location");
});

for (const useObjectStreams of [false, true]) {
  test(`data between objects that are copied unread leaves the file, with useObjectStreams ${useObjectStreams}`, async ({
    runTool,
  }) => {
    const document = await PDFDocument.create();
    const addObject = (value) =>
      document.context.register(document.context.obj(value));
    const addFiller = () =>
      Array.from({ length: 120 }, () => addObject({ Kind: "Filler" }));
    const objects = addFiller();
    addObject({ Unreachable: PDFString.of("secret orphan") });
    objects.push(...addFiller());
    objects.push(
      addObject({
        S: addObject("JavaScript"),
        JS: PDFString.of("secret script"),
      }),
    );
    document.addPage().node.set(PDFName.of("Private"), addObject(objects));

    const { bytes } = await runTool("remove-hidden-data", [
      await document.save({ useObjectStreams }),
    ]);

    const storedText = await readStoredText(bytes);
    expect(storedText).not.toContain("secret");
    expect(storedText.match(/Filler/g)).toHaveLength(240);
  });
}

test("a figure that LaTeX placed loses its author and its path", async ({
  runTool,
}) => {
  const input = await createRawPdf(({ addPage, addForm }) => {
    const First = addForm(
      "",
      {},
      { "PTEX.InfoDict": { Author: PDFString.of("secret") } },
    );
    const Second = addForm(
      "",
      {},
      { "PTEX.FileName": PDFString.of("secret/plot.pdf") },
    );
    addPage("/First Do /Second Do", { XObject: { First, Second } });
  });

  const { bytes } = await runTool("remove-hidden-data", [input]);

  expect(await readStoredText(bytes)).not.toContain("secret");
});

test("a form loses the scripts of its XFA twin and keeps its fields", async ({
  runTool,
}) => {
  const document = await PDFDocument.load(await createRevisedPdf());
  const { context, catalog } = document;
  catalog
    .AcroForm()
    .set(
      PDFName.of("XFA"),
      context.register(context.stream("<script>secret()</script>")),
    );

  const { bytes } = await runTool("remove-hidden-data", [
    await document.save(),
  ]);

  expect(await readStoredText(bytes)).not.toContain("secret");
  expect(
    (await PDFDocument.load(bytes)).getForm().getTextField("city").getText(),
  ).toBe("Oslo");
});
