import { PdfName, type PDF, type PDFPage, type PdfRef } from "@libpdf/core";
import type { Size } from "@sheaf/common/geometry/types";
import { deflateBytes } from "../../bytes/deflateBytes";

/** Concurrent calls add their pages in call order. */
export async function addContentPage(
  pdf: PDF,
  { width, height }: Size,
  content: string,
  resourcesRef: PdfRef,
): Promise<PDFPage> {
  const page = pdf.addPage({ width, height });
  const data = await deflateBytes(new TextEncoder().encode(content));
  page.dict.set(
    "Contents",
    pdf.createStream({ Filter: PdfName.of("FlateDecode") }, data),
  );
  page.dict.set("Resources", resourcesRef);
  return page;
}
