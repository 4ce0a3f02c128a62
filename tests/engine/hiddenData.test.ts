import { deflateSync } from "node:zlib";
import { PDF } from "@libpdf/core";
import { findHiddenDataQuery } from "@sheaf/common/tools/privacy/hiddenDataTool";
import { PDFDocument, PDFName, PDFString } from "pdf-lib";
import { createPdf } from "../support/createPdf";
import {
  createRedPicture,
  expectWithinOnePoint,
  findRedRect,
} from "../support/editOps";
import { expect, test } from "../support/engineTest";
import { addAnnotation, createSinglePagePdf } from "../support/layoutFixtures";
import {
  createRawPdf,
  readStoredImages,
  readStoredText,
} from "../support/rawPdf";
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

/** The JPEG is red, and has one more segment that ends in "location". */
function createPhotoPdf(marker, signature, isDeflated = false) {
  const jpeg = createRedPicture("photo.jpg", 16, 16).bytes;
  const payload = Buffer.from(`${signature}location`);
  const header = Uint8Array.of(0xff, marker, 0, payload.length + 2);
  const photo = Buffer.concat([
    jpeg.subarray(0, 2),
    header,
    payload,
    jpeg.subarray(2),
  ]);
  return createRawPdf(({ document: { context }, addPage }) => {
    const image = context.stream(isDeflated ? deflateSync(photo) : photo, {
      Subtype: "Image",
      Width: 16,
      Height: 16,
      BitsPerComponent: 8,
      ColorSpace: "DeviceRGB",
      Filter: isDeflated ? ["FlateDecode", "DCTDecode"] : "DCTDecode",
      DecodeParms: isDeflated ? [null, null] : undefined,
    });
    addPage("100 0 0 100 0 500 cm /Photo Do", {
      XObject: { Photo: context.register(image) },
    });
  });
}

for (const [kind, marker, signature, isDeflated] of [
  ["EXIF data", 0xe1, "Exif\0\0"],
  ["EXIF data under a second filter", 0xe1, "Exif\0\0", true],
  ["XMP", 0xe1, "http://ns.adobe.com/xap/1.0/\0"],
  ["IPTC data", 0xed, "Photoshop 3.0\0"],
])
  test(`a photo loses its ${kind}`, async ({ runTool }) => {
    const input = await createPhotoPdf(marker, signature, isDeflated);

    const { bytes } = await runTool("remove-hidden-data", [input]);

    const [{ filter, encodedBytes }] = await readStoredImages(bytes);
    expect(filter).toBe("/DCTDecode");
    expect(Buffer.from(encodedBytes).includes("location")).toBe(false);
    expectWithinOnePoint(await findRedRect(bytes), {
      x: 0,
      y: 0,
      w: 100,
      h: 100,
    });
  });

test("an unapplied redaction mark leaves with its note", async ({
  runTool,
}) => {
  const input = await createSinglePagePdf((page) => {
    addAnnotation(page, {
      Subtype: "Redact",
      Rect: [0, 0, 50, 20],
      Contents: PDFString.of("Ask legal"),
    });
  });

  const { bytes } = await runTool("remove-hidden-data", [input]);

  expect(await readStoredText(bytes)).not.toContain("Ask legal");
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

test("the script of a rendition action is removed", async ({ runTool }) => {
  const input = await createRawPdf(({ addPage, addObject }) => {
    const action = addObject({ S: "Rendition", JS: PDFString.of("secret()") });
    addPage("", {}).node.set(PDFName.of("AA"), addObject({ O: action }));
  });

  const { bytes } = await runTool("remove-hidden-data", [input]);

  expect(await readStoredText(bytes)).not.toContain("secret");
});
