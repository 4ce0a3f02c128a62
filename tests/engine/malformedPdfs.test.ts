import { PDFDocument, PDFName } from "pdf-lib";
import { setEntries } from "../support/createLinkedPdf";
import { createRc4Pdf } from "../support/createRc4Pdf";
import { createEditOp } from "../support/editOps";
import { expect, test } from "../support/engineTest";
import { addSignatureField } from "../support/layoutFixtures";
import { readPageTexts } from "../support/readPdf";

const PASSWORD = "secret";
const NAME = { searchTerms: ["Ada"] };

/** Returns the syntax of a page that reads "Dear Ada", one character per byte. */
async function createSyntax(decorate?) {
  const document = await PDFDocument.create();
  const page = document.addPage([400, 400]);
  page.drawText("Dear Ada", { x: 50, y: 300, size: 14 });
  decorate?.(page, document);
  const bytes = await document.save({
    useObjectStreams: false,
    updateFieldAppearances: false,
  });
  return Buffer.from(bytes).toString("latin1");
}

function toBytes(syntax) {
  return Buffer.from(syntax, "latin1");
}

async function createWithMediaBox(mediaBox) {
  const syntax = await createSyntax();
  return toBytes(
    syntax.replace("[ 0 0 400 400 ]", (box) => mediaBox.padEnd(box.length)),
  );
}

for (const mediaBox of [
  "[0 --5 400 400]",
  "[. 0 400 400]",
  "[0 0 400 400 0]",
  "[()0 400 400]",
])
  test(`a term is removed from a page whose MediaBox is ${mediaBox}`, async ({
    runTool,
  }) => {
    const input = await createWithMediaBox(mediaBox);

    const { bytes } = await runTool("redact", [input], NAME);

    expect(await readPageTexts(bytes)).toEqual(["Dear"]);
  });

for (const [toolId, options] of Object.entries({
  redact: NAME,
  edit: {
    editOps: [createEditOp("whiteout", { x: 0, y: 470, w: 200, h: 30 })],
  },
}))
  test(`${toolId} refuses a removal from a page whose size is ambiguous`, async ({
    runTool,
  }) => {
    const input = await createWithMediaBox("[0 0 400 4.5e2]");

    await expect(runTool(toolId, [input], options)).rejects.toMatchObject({
      code: "CORRUPT_FILE",
    });
  });

for (const [description, decorate] of Object.entries({
  indirect: ({ node }, { context }) =>
    setEntries(node, { Type: context.register(PDFName.of("Page")) }),
  missing: ({ node }) => node.delete(PDFName.Type),
}))
  test(`a page whose Type is ${description} is stamped`, async ({
    runTool,
  }) => {
    const input = toBytes(await createSyntax(decorate));

    const { bytes } = await runTool("page-numbers", [input]);

    expect(await readPageTexts(bytes)).toEqual(["Dear Ada 1"]);
  });

for (const [description, transformSyntax] of Object.entries({
  "a wrong offset for an unused object": (syntax) =>
    syntax.replace("trailer", "99 1\n0000000033 00000 n \ntrailer"),
  "padding after its end": (syntax) => syntax + "\0".repeat(3000),
}))
  test(`a signed file with ${description} gets an appended revision`, async ({
    runTool,
  }) => {
    const input = toBytes(
      transformSyntax(await createSyntax(addSignatureField)),
    );

    const { bytes } = await runTool("page-numbers", [input]);

    expect(bytes.subarray(0, input.length)).toEqual(input);
  });

test("an appended object takes no number below the input's Size", async ({
  runTool,
}) => {
  const input = toBytes(
    (await createSyntax()).replace(/\/Size \d+/, "/Size 50"),
  );

  const { bytes } = await runTool("page-numbers", [input]);

  expect(bytes.subarray(input.length).toString("latin1")).toContain(
    "\n50 0 obj",
  );
});

test("a trailer's reference to a missing object is dropped", async ({
  runTool,
}) => {
  const input = toBytes(
    (await createSyntax()).replace(/\/Info \d+/, "/Info 50"),
  );

  const { bytes } = await runTool("page-numbers", [input]);

  expect(bytes.subarray(input.length).toString("latin1")).not.toContain(
    "/Info",
  );
});

for (const [description, options] of Object.entries({
  "no ID": { hasFileId: false },
  "a Crypt filter": {
    streamEntries: { Filter: "Crypt", DecodeParms: { Name: "StdCF" } },
  },
}))
  for (const toolId of ["n-up", "reverse-pages"])
    test(`${toolId} keeps the text of an encrypted file with ${description}`, async ({
      runTool,
    }) => {
      const input = await createRc4Pdf(
        ["A1", "A2"],
        Buffer.from(PASSWORD),
        options,
      );

      const { bytes } = await runTool(
        toolId,
        [input],
        {},
        { password: PASSWORD },
      );

      expect((await readPageTexts(bytes, PASSWORD)).join()).toContain("A1");
    });
