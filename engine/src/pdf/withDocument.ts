import { PdfDocument } from "./PdfDocument";

/** Runs `action` with a private PDFium document, which it may modify. */
export async function withDocument<Result>(
  bytes: Uint8Array,
  password: string | null,
  action: (document: PdfDocument) => Result | Promise<Result>,
): Promise<Result> {
  const document = await PdfDocument.open(bytes, password);
  try {
    return await action(document);
  } finally {
    document.close();
  }
}
