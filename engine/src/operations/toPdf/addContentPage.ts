import { PdfName, type PdfRef } from "@libpdf/core";
import type { Size } from "@sheaf/common/geometry/types";
import { deflateBytes } from "../../bytes/deflateBytes";
import type { ObjectModel, PageNode } from "../../pdf/objects/ObjectModel";

/** Concurrent calls add their pages in call order. */
export async function addContentPage(
  pdf: ObjectModel,
  { width, height }: Size,
  content: string,
  resourcesRef: PdfRef,
): Promise<PageNode> {
  const page = pdf.addPage({ width, height });
  const data = await deflateBytes(new TextEncoder().encode(content));
  page.dict.set(
    "Contents",
    pdf.createStream({ Filter: PdfName.of("FlateDecode") }, data),
  );
  page.dict.set("Resources", resourcesRef);
  return page;
}
