import {
  AnnotationFlags,
  PdfArray,
  PdfDict,
  PdfName,
  PdfNumber,
  type PDF,
  type PdfRef,
} from "@libpdf/core";
import { getDisplayToPdfMatrix } from "@sheaf/common/geometry/pageTransform";
import { createForm } from "../../../pdf/objects/createForm";
import {
  PageContentWriter,
  type ResourceCategory,
} from "../../../pdf/objects/PageContentWriter";
import {
  createNumberArray,
  getResolver,
} from "../../../pdf/objects/readObjects";
import { transformOperators } from "../../../pdf/writing/operators";
import type { LayoutPage } from "../PageLayout";

export interface Stamp {
  /** Tells screen readers and converters that the stamp is not part of the text. */
  artifactType: "Header" | "Footer" | "Watermark";
  /** In displayed points. */
  operators: string;
}

/** The names must be ones that no page has. */
export type StampResources = [ResourceCategory, Record<string, PdfRef>][];

export class StampWriter {
  private readonly contentWriter: PageContentWriter;

  constructor(
    private readonly pdf: PDF,
    private readonly isSigned: boolean,
  ) {
    this.contentWriter = new PageContentWriter(pdf);
  }

  writeStamps(
    page: LayoutPage,
    stamps: readonly Stamp[],
    resources: StampResources,
  ): void {
    const artifacts = stamps.map(
      ({ artifactType, operators }) =>
        `/Artifact <</Type /Pagination /Subtype /${artifactType}>> BDC\n${operators}EMC\n`,
    );
    const content = transformOperators(
      getDisplayToPdfMatrix(page.geometry),
      artifacts.join(""),
    );
    if (this.isSigned) return this.addAnnotation(page, content, resources);
    for (const [category, refByName] of resources) {
      const entries = this.contentWriter.getResourceEntries(
        page.dict,
        category,
      );
      for (const [name, ref] of Object.entries(refByName))
        entries.set(name, ref);
    }
    this.contentWriter.appendContent(page.dict, content);
  }

  /** Signature validators accept a later annotation, but not changed page content. */
  private addAnnotation(
    { dict, geometry }: LayoutPage,
    content: string,
    resources: StampResources,
  ): void {
    const { pdf } = this;
    const appearance = createForm(content, geometry.cropBox, {
      Resources: new PdfDict(
        resources.map(([category, refByName]) => [
          category,
          PdfDict.of(refByName),
        ]),
      ),
    });
    const annotation = PdfDict.of({
      Type: PdfName.of("Annot"),
      Subtype: PdfName.of("Watermark"),
      Rect: createNumberArray(geometry.cropBox),
      F: PdfNumber.of(AnnotationFlags.Print | AnnotationFlags.ReadOnly),
      AP: PdfDict.of({ N: pdf.register(appearance) }),
    });
    const annotations = dict.getArray("Annots", getResolver(pdf)) ?? [];
    dict.set(
      "Annots",
      new PdfArray([...annotations, pdf.register(annotation)]),
    );
  }
}
