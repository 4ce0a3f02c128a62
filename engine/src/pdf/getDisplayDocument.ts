import { NULL_PTR } from "@embedpdf/engine-runtime";
import { cachePerFile, getFileBytes } from "../worker/fileCache";
import { getOpenDocument, PdfDocument } from "./PdfDocument";
import { loadSubstituteFonts, readFieldValues } from "./substituteFonts";

const REPAIR_BAKE_APPEARANCES = 1;

function hasStaleFields({ runtime, pointer }: PdfDocument): boolean {
  return runtime.fn.EPDFForm_GetNeedAppearances(pointer);
}

/** `document` must not be the shared one. */
export async function redrawStaleFields(document: PdfDocument): Promise<void> {
  if (!hasStaleFields(document)) return;
  for (let pageIndex = 0; pageIndex < document.pageCount; pageIndex++)
    await loadSubstituteFonts(readFieldValues(document, pageIndex));
  document.runtime.fn.EPDFForm_Repair(
    document.pointer,
    REPAIR_BAKE_APPEARANCES,
    NULL_PTR,
  );
}

/** A private copy, because the shared document must stay unmodified. */
const getRedrawnDocument = cachePerFile(
  async (file, context) => {
    const document = await PdfDocument.open(
      await getFileBytes(file, context),
      file.password,
    );
    await redrawStaleFields(document);
    return document;
  },
  (document) => document.close(),
);

/**
 * Returns the document to render a page of; call it once per page. A form
 * with /NeedAppearances shows its current values, not its stale appearances.
 */
export const getDisplayDocument: typeof getOpenDocument = async (
  file,
  context,
) => {
  const document = await getOpenDocument(file, context);
  if (hasStaleFields(document)) return getRedrawnDocument(file, context);
  document.trimMemory();
  return document;
};
