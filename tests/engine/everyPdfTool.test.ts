import { MIME_TYPES } from "@sheaf/common/mimeTypes";
import { TOOLS } from "@sheaf/common/tools/catalog";
import { SWEEP_OPTIONS } from "../../dev/runner/sweepOptions";
import { createPdf } from "../support/createPdf";
import { createRc4Pdf } from "../support/createRc4Pdf";
import { expect, test } from "../support/engineTest";
import { addSignatureField } from "../support/layoutFixtures";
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
  if (id !== "compare" && id !== "unlock")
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
