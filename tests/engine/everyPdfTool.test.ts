import { MIME_TYPES } from "@sheaf/common/mimeTypes";
import { TOOLS } from "@sheaf/common/tools/catalog";
import { SWEEP_OPTIONS } from "../../dev/runner/sweepOptions";
import { createPdf } from "../support/createPdf";
import { createRc4Pdf } from "../support/createRc4Pdf";
import { dumpPdfObjects } from "../support/dumpPdfObjects";
import { expect, test } from "../support/engineTest";
import { addSignatureField } from "../support/layoutFixtures";
import { createRawPdf } from "../support/rawPdf";
import { readPageTexts } from "../support/readPdf";

const PASSWORD = "año 5€";
const PDF_DOC_ENCODED_PASSWORD = Buffer.from("año 5\xa0", "latin1");

const lockedPdf = await createRc4Pdf(
  ["Body", "Body"],
  PDF_DOC_ENCODED_PASSWORD,
);
const signedPdf = await createPdf((document) => {
  addSignatureField(document.addPage(), document);
  document.addPage().drawText("Body");
});
// As UTF-8, both GBK names are four replacement characters.
const gbkNamesPdf = await createRawPdf(({ addPage, addObject }) => {
  const addFont = (BaseFont) =>
    addObject({ Type: "Font", Subtype: "Type1", BaseFont });
  const Font = {
    "\xcb\xce\xcc\xe5": addFont("Courier-Bold"),
    "\xba\xda\xcc\xe5": addFont("Times-Italic"),
  };
  const content =
    "BT 50 300 Td /\xcb\xce\xcc\xe5 20 Tf (Body) Tj /#BA#DA#CC#E5 20 Tf (Body) Tj ET";
  for (let index = 0; index < 2; index++)
    addPage(Buffer.from(content, "latin1"), { Font });
});

const pdfToPdfTools = TOOLS.filter(
  ({ workerName, inputTypes, outputType }) =>
    workerName &&
    inputTypes.includes(MIME_TYPES.pdf) &&
    outputType === MIME_TYPES.pdf,
);

for (const { id, minInputs } of pdfToPdfTools) {
  const runOnCopies = (runTool, input, controls?) =>
    runTool(id, Array(minInputs).fill(input), SWEEP_OPTIONS[id], controls);

  if (id !== "protect" && id !== "unlock")
    test(`${id} keeps a non-ASCII RC4 password`, async ({ runTool }) => {
      const { bytes } = await runOnCopies(runTool, lockedPdf, {
        password: PASSWORD,
      });

      await expect(readPageTexts(bytes)).rejects.toThrow("No password given");
      const [text] = await readPageTexts(
        bytes,
        PDF_DOC_ENCODED_PASSWORD.toString("latin1"),
      );
      expect(text).toContain(id === "compare" ? "input.pdf" : "Body");
    });

  // Compare writes a separate report, and Unlock refuses a file with no password.
  if (id === "compare" || id === "unlock") continue;

  if (id !== "protect")
    test(`${id} keeps fonts whose resource names are not UTF-8`, async ({
      runTool,
    }) => {
      const objects = await dumpPdfObjects(
        (await runOnCopies(runTool, gbkNamesPdf)).bytes,
      );

      expect(objects).toContain("/Courier-Bold");
      expect(objects).toContain("/Times-Italic");
    });

  test(`${id} asks before it rewrites a damaged signed file`, async ({
    runTool,
  }) => {
    const input = Buffer.concat([
      Buffer.from("HTTP/1.1 200 OK\r\n\r\n"),
      signedPdf,
    ]);

    await expect(runOnCopies(runTool, input)).rejects.toMatchObject({
      code: "SIGNATURE_WOULD_BREAK",
    });
  });
}
