import { ToolError, toToolError } from "@sheaf/common/errors/ToolError";
import type { InputInfo } from "@sheaf/common/model/files";
import type { PdfSummary } from "@sheaf/common/queries/documentQueries";
import { getOpenDocument } from "../pdf/PdfDocument";
import { readSummary } from "../pdf/readSummary";
import { encodeText } from "../pdf/syntax/textStrings";
import type { TaskContext } from "../worker/TaskContext";

/** The standard normalizes an AES-256 password, and encodes an older one, such as "5€", in PDFDocEncoding. PDFium does neither. */
function listSpellings(password: string | null): Set<string | null> {
  return new Set(
    password
      ? [password, password.normalize("NFKC"), encodeText(password).binary]
      : [password],
  );
}

/** The summary's `password` is the spelling that opens the file. */
export async function getPdfSummary(
  file: InputInfo,
  _params: null,
  context: TaskContext,
): Promise<PdfSummary> {
  for (const password of listSpellings(file.password)) {
    try {
      const document = await getOpenDocument({ ...file, password }, context);
      return { ...readSummary(document), password };
    } catch (error) {
      if (toToolError(error).code !== "WRONG_PASSWORD") throw error;
    }
  }
  throw new ToolError("WRONG_PASSWORD", "password does not open the input");
}
