import { getTotalLength } from "@sheaf/common/collections/getTotalLength";
import { concatBytes } from "../bytes/concatBytes";
import type { OperationContext } from "../worker/OperationContext";
import { writeChunks } from "../worker/writeChunks";
import { loadPdfObjects } from "./objects/openPdfObjects";
import { writeRewrittenFile } from "./objects/savePdfObjects";
import type { PdfDocument } from "./PdfDocument";
import { saveDocumentChunks, type SaveOptions } from "./saveDocument";

const MAX_GROWTH_RATIO = 1.1;
const NEGLIGIBLE_BYTES = 10_000;

interface OutputOptions extends SaveOptions {
  inputBytes: number;
  /** The password that opens the output. */
  password: string | null;
}

/** PDFium expands object streams, which can more than double a file. */
function exceedsGrowthLimit(outputBytes: number, inputBytes: number): boolean {
  return outputBytes > MAX_GROWTH_RATIO * inputBytes + NEGLIGIBLE_BYTES;
}

/** Outputs what PDFium saves, with object streams restored if it has grown. */
export async function writeDocumentOutput(
  document: PdfDocument,
  { inputBytes, password, ...saveOptions }: OutputOptions,
  context: OperationContext,
): Promise<void> {
  const { pageCount } = document;
  const chunks = saveDocumentChunks(document, saveOptions);
  const outputBytes = getTotalLength(chunks);
  const file = exceedsGrowthLimit(outputBytes, inputBytes)
    ? await writeRewrittenFile(
        await loadPdfObjects(concatBytes(chunks), password, pageCount),
        context,
        { forcesObjectStreams: true },
      )
    : await writeChunks(chunks, "pdf", context);
  context.addOutput(file, { extension: "pdf", pageCount });
}
