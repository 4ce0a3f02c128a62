import { randomBytes } from "node:crypto";
import { PDFDocument, PDFHexString, PDFName } from "pdf-lib";
import { setEntries } from "../support/createLinkedPdf";
import { createNumberedPdf } from "../support/createPdf";
import { dumpPdfObjects } from "../support/dumpPdfObjects";
import { encryptPdf } from "../support/encryptPdf";
import { expect, test } from "../support/engineTest";
import { createSinglePagePdf } from "../support/layoutFixtures";
import { openPdf, readPageTexts } from "../support/readPdf";

const PASSWORD = "contraseña";
const twoPages = await createNumberedPdf("A", 2);
const encryptedPages = await encryptPdf(twoPages, PASSWORD);

// One tool for each way of writing an output.
for (const toolId of ["page-numbers", "n-up", "crop"]) {
  test(`${toolId} keeps the password`, async ({ runTool }) => {
    const { bytes } = await runTool(
      toolId,
      [encryptedPages],
      {},
      { password: PASSWORD },
    );

    await expect(openPdf(bytes)).rejects.toMatchObject({
      name: "PasswordException",
    });
    expect((await readPageTexts(bytes, PASSWORD))[0]).toContain("A1");
  });

  test(`${toolId} refuses a form that exists only as XFA`, async ({
    runTool,
  }) => {
    const input = await createSinglePagePdf((_page, { catalog }) =>
      setEntries(catalog, {
        NeedsRendering: true,
        AcroForm: { Fields: [], XFA: [] },
      }),
    );

    await expect(runTool(toolId, [input])).rejects.toMatchObject({
      code: "XFA_ONLY_FORM",
    });
  });
}

for (const useObjectStreams of [true, false]) {
  test(`a rewrite keeps names, strings and small numbers, with useObjectStreams ${useObjectStreams}`, async ({
    runTool,
  }) => {
    const document = await PDFDocument.load(twoPages);
    const values = [
      [PDFName.of("\xcb\xce")],
      [PDFName.of("\xba\xda")],
      [0.00048828125],
      [PDFHexString.of("410D42")],
    ];
    setEntries(document.getPage(0).node, {
      // The tool deletes /PieceInfo, so these are written from the model and not copied.
      Private: values.map((Value) =>
        document.context.register(
          document.context.obj({ Value, PieceInfo: {} }),
        ),
      ),
    });

    const { bytes } = await runTool("remove-hidden-data", [
      await document.save({ useObjectStreams }),
    ]);

    expect((await dumpPdfObjects(bytes)).match(/(?<=\/Value ).*/g)).toEqual([
      "[ /#CB#CE ]",
      "[ /#BA#DA ]",
      "[ 0.00048828125 ]",
      "[ (A\\rB) ]",
    ]);
  });
}

test("a file with a wrong cross-reference offset is repaired before it is stamped", async ({
  runTool,
}) => {
  const text = Buffer.from(
    await (await PDFDocument.load(twoPages)).save({ useObjectStreams: false }),
  ).toString("latin1");
  const input = Buffer.from(
    text.replace(/startxref\n\d+/, "startxref\n7"),
    "latin1",
  );

  const { bytes } = await runTool("page-numbers", [input]);

  expect(await readPageTexts(bytes)).toEqual(["A1 1", "A2 2"]);
  expect(bytes.toString("latin1").match(/startxref/g)).toHaveLength(1);
});

test("a rewritten file lists the numbers of dropped objects as free", async ({
  runTool,
}) => {
  const document = await PDFDocument.create();
  document.context.register(PDFHexString.fromText("unused"));
  document.addPage().drawText("A1");
  const input = await document.save({ useObjectStreams: false });

  const text = (await runTool("n-up", [input])).bytes.toString("latin1");

  const [, objectCount] = text.match(/\/Size (\d+)/);
  expect(text).toContain(`/Index[0 ${objectCount}]`);
});

test("a rewritten file does not grow with the gaps in its input's numbering", async ({
  runTool,
}) => {
  const document = await PDFDocument.create();
  document.context.largestObjectNumber = 2_000_000;
  document.addPage().drawText("A1");
  const input = await document.save({ useObjectStreams: false });

  const { bytes } = await runTool("n-up", [input]);

  expect(bytes.length).toBeLessThan(3 * input.length);
});

for (const toolId of ["n-up", "rotate"])
  test(`${toolId} keeps the pages that precede damage in an object stream`, async ({
    runTool,
  }) => {
    const document = await PDFDocument.load(twoPages);
    const padding = PDFHexString.of(randomBytes(2000).toString("hex"));
    setEntries(document.catalog, {
      Private: document.context.register(document.context.obj([[padding]])),
    });
    const input = Buffer.from(await document.save());
    const streamEnd = input.indexOf("endstream", input.indexOf("/ObjStm"));
    // The same length, with the last deflated bytes outside the stream.
    input.write("\nendstream\nendobj\n".padEnd(510), streamEnd - 500);

    const { bytes } = await runTool(toolId, [input]);

    expect((await readPageTexts(bytes)).join("")).toBe("A1A2");
  });

test("a padded file ends with its trailer even if no object changes", async ({
  runTool,
}) => {
  const input = Buffer.concat([twoPages, Buffer.alloc(5000)]);

  const { bytes } = await runTool("ocr", [input]);

  expect(bytes.subarray(-30).toString()).toMatch(/startxref\n\d+\n%%EOF\n$/);
});
