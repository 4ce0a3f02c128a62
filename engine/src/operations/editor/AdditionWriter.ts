import type { DrawnOp } from "@sheaf/common/editor/EditOp";
import {
  AnnotationFlags,
  PdfDict,
  PdfName,
  PdfNumber,
  type PdfRef,
} from "@libpdf/core";
import { getShape } from "@sheaf/common/editor/shapes";
import {
  getDisplayToPdfMatrix,
  toPdfBox,
} from "@sheaf/common/geometry/pageTransform";
import { inflateRect, intersectRects } from "@sheaf/common/geometry/rects";
import type { SignaturePayload } from "@sheaf/common/signatures/signaturePayload";
import { loadImage } from "../../images/loadImage";
import { memoizeAsync } from "../../memoization/memoizeAsync";
import { appendAnnotation } from "../../pdf/annotations/appendAnnotation";
import type { ObjectModel, PageNode } from "../../pdf/objects/ObjectModel";
import { PageContentWriter } from "../../pdf/objects/PageContentWriter";
import { createNumberArray } from "../../pdf/objects/readObjects";
import { readPageGeometry } from "../../pdf/objects/readPageGeometry";
import { formatOperator } from "../../pdf/writing/operators";
import { PdfTextWriter } from "../../pdf/writing/PdfTextWriter";
import type { OperationContext } from "../../worker/OperationContext";
import { getAnnotationEntries } from "./annotationEntries";
import { drawImage } from "./drawImage";
import { registerDrawing, type Drawing } from "./Drawing";
import { drawShape } from "./drawShape";
import { drawSignature } from "./drawSignature";
import { drawText } from "./drawText";
import { embedPlacedImage } from "./embedPlacedImage";
import { listAnnotationRects } from "./listAnnotationRects";
import type { Addition } from "./planStages";

/** Keeps the bounding box of a form from clipping anti-aliased edges. */
const CLIP_MARGIN = 0.5;

/** Draws additions on the pages of one document. Each font and picture is embedded once. */
export class AdditionWriter {
  private readonly contentWriter: PageContentWriter;
  private readonly textWriter: PdfTextWriter;

  constructor(
    private readonly pdf: ObjectModel,
    private readonly additions: readonly Addition[],
    private readonly context: OperationContext,
  ) {
    this.contentWriter = new PageContentWriter(pdf);
    this.textWriter = new PdfTextWriter(pdf);
  }

  async writeAdditions(): Promise<void> {
    const pageNumbers = [
      ...new Set(this.additions.map(({ editOp }) => editOp.page)),
    ];
    for (const [index, pageNumber] of pageNumbers.entries()) {
      this.context.reportProgress(index, pageNumbers.length);
      const page = this.pdf.getPage(pageNumber - 1);
      if (!page) throw new Error(`document has no page ${pageNumber}`);
      await this.writePage(
        page,
        this.additions.filter(({ editOp }) => editOp.page === pageNumber),
      );
    }
    this.textWriter.embedFonts();
  }

  private async writePage(
    page: PageNode,
    additions: readonly Addition[],
  ): Promise<void> {
    const { pdf, contentWriter } = this;
    const geometry = readPageGeometry(pdf, page.dict);
    const { opaqueRects, markupRects } = listAnnotationRects(
      pdf,
      page.dict,
      geometry,
    );
    let operators = "";
    for (const { editOp, isAnnotation } of additions) {
      const drawing = await this.createDrawing(editOp);
      if (!drawing) continue;
      // Only a later annotation can show on top of an annotation.
      const coveredRects =
        editOp.type === "image"
          ? [...opaqueRects, ...markupRects]
          : opaqueRects;
      const isOverAnnotation = coveredRects.some((rect) =>
        intersectRects(rect, drawing.bounds),
      );
      if (isOverAnnotation) opaqueRects.push(drawing.bounds);
      drawing.bounds = inflateRect(drawing.bounds, CLIP_MARGIN);
      if (isAnnotation || isOverAnnotation)
        this.addAnnotation(page, editOp, drawing);
      else operators += this.flattenDrawing(page, drawing);
    }
    if (operators)
      contentWriter.appendContent(
        page.dict,
        formatOperator(getDisplayToPdfMatrix(geometry), "cm") + operators,
      );
  }

  /** Text goes into the page's own stream, because pdf.js copies a form's text without the line break before it. */
  private flattenDrawing({ dict }: PageNode, drawing: Drawing): string {
    const { pdf, contentWriter } = this;
    const fonts = drawing.resources.Font;
    if (!fonts)
      return `/${contentWriter.addResource(dict, "XObject", registerDrawing(pdf, drawing))} Do\n`;
    for (const [name, ref] of Object.entries(fonts))
      contentWriter.getResourceEntries(dict, "Font").set(name, ref);
    return drawing.operators;
  }

  private addAnnotation(
    { dict, ref }: PageNode,
    editOp: DrawnOp,
    drawing: Drawing,
  ): void {
    const { pdf } = this;
    const geometry = readPageGeometry(pdf, dict);
    const annotation = pdf.createDict({
      Type: PdfName.of("Annot"),
      P: ref,
      F: PdfNumber.of(AnnotationFlags.Print),
      Rect: createNumberArray(toPdfBox(drawing.bounds, geometry)),
      AP: PdfDict.of({
        N: registerDrawing(pdf, drawing, getDisplayToPdfMatrix(geometry)),
      }),
      ...getAnnotationEntries(editOp, geometry),
    });
    appendAnnotation(pdf, dict, annotation);
  }

  private async createDrawing(editOp: DrawnOp): Promise<Drawing | null> {
    switch (editOp.type) {
      case "text":
        return drawText(editOp, this.textWriter);
      case "image":
        return drawImage(
          editOp,
          await this.embedAttachment(editOp.payload.attachmentName),
        );
      case "signature":
        return drawSignature(editOp, await this.embedSignature(editOp.payload));
      default:
        return drawShape(getShape(editOp));
    }
  }

  private readonly embedAttachment = memoizeAsync(
    async (name: string): Promise<PdfRef> => {
      const { context } = this;
      const rects = this.additions.flatMap(({ editOp }) =>
        editOp.type === "image" && editOp.payload.attachmentName === name
          ? editOp.rect
          : [],
      );
      return embedPlacedImage(
        this.pdf,
        await loadImage(context.getAttachment(name), context),
        rects,
        context,
      );
    },
  );

  /** Initials repeated on every page share one payload, and so one outline. */
  private readonly embedSignature = memoizeAsync(
    async ({ outline, color }: SignaturePayload) =>
      registerDrawing(
        this.pdf,
        drawShape({ path: outline.path, color, strokeWidth: null }),
      ),
  );
}
