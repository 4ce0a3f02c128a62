import { getOpenDocument } from "../pdf/PdfDocument";
import { runQpdf } from "../pdf/qpdf";
import { saveDocument } from "../pdf/saveDocument";
import type { OperationInputs } from "../worker/bindings";
import { getFileBytes } from "../worker/fileCache";
import type { OperationContext } from "../worker/OperationContext";

/** Reorders a file so that a browser can show its first page before the rest arrives. */
export async function linearizeFile(
  [input]: OperationInputs,
  _options: unknown,
  context: OperationContext,
): Promise<void> {
  const linearize = (bytes: Uint8Array): Promise<Uint8Array> =>
    runQpdf(bytes, input.password, ["--linearize"]);
  const output = await linearize(await getFileBytes(input, context)).catch(
    // qpdf stops at the first flaw in a file, and PDFium's copy has none.
    async () => linearize(saveDocument(await getOpenDocument(input, context))),
  );
  await context.writeOutput(output, {
    extension: "pdf",
    pageCount: input.pageCount ?? undefined,
  });
}
