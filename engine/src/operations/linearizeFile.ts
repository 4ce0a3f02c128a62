import type { InputInfo } from "@sheaf/common/model/files";
import { strToU8 } from "fflate";
import { getOpenDocument } from "../pdf/PdfDocument";
import { runQpdf } from "../pdf/qpdf";
import { saveDocument } from "../pdf/saveDocument";
import type { OperationInputs } from "../worker/bindings";
import { getFileBytes } from "../worker/fileCache";
import type { OperationContext } from "../worker/OperationContext";

const FIRST_AES_256_REVISION = 5;

/** A password is UTF-8 for AES-256, and has one byte per character for RC4 and AES-128. */
async function encodePassword(
  input: InputInfo,
  context: OperationContext,
): Promise<Uint8Array> {
  if (!input.password) return new Uint8Array();
  const { securityRevision } = await getOpenDocument(input, context);
  return strToU8(input.password, securityRevision < FIRST_AES_256_REVISION);
}

/** Reorders a file so that a browser can show its first page before the rest arrives. */
export async function linearizeFile(
  [input]: OperationInputs,
  _options: unknown,
  context: OperationContext,
): Promise<void> {
  const password = await encodePassword(input, context);
  const linearizeBytes = (bytes: Uint8Array): Promise<Uint8Array> =>
    runQpdf(bytes, password, ["--linearize"]);
  const output = await linearizeBytes(await getFileBytes(input, context)).catch(
    // qpdf stops at the first flaw in a file, and PDFium's copy has none.
    async () =>
      linearizeBytes(saveDocument(await getOpenDocument(input, context))),
  );
  context.addOutput(await context.writeFile(output, "pdf"), {
    extension: "pdf",
    pageCount: input.pageCount ?? undefined,
  });
}
