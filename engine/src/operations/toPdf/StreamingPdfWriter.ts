import {
  PdfArray,
  PdfDict,
  PdfName,
  PdfNumber,
  PdfRef,
  type PdfObject,
} from "@libpdf/core";
import type { FileHandle } from "@sheaf/common/bridge/protocol";
import type { Size } from "@sheaf/common/geometry/types";
import { createNumberArray } from "../../pdf/objects/readObjects";
import { RevisionWriter } from "../../pdf/objects/RevisionWriter";
import { formatFileHeader } from "../../pdf/syntax/formatTokens";
import type { OperationContext } from "../../worker/OperationContext";

const PDF_VERSION = "1.7";
const PAGE_TREE_REF = PdfRef.of(1, 0);

/** Writes a new PDF as its objects are registered, so memory does not grow with the page count. */
export class StreamingPdfWriter {
  private readonly pageRefs: PdfRef[] = [];
  private readonly writer = new RevisionWriter({
    startOffset: 0,
    formatRef: ({ objectNumber }) => `${objectNumber} 0 R`,
  });
  private objectCount = PAGE_TREE_REF.objectNumber + 1;
  private file: FileHandle | undefined;

  constructor(private readonly context: OperationContext) {
    this.writer.writeText(formatFileHeader(PDF_VERSION));
    this.writer.addXrefEntry({ kind: "free", objectNumber: 0 });
  }

  /** Later changes to `object` have no effect. */
  register(object: PdfObject): PdfRef {
    const ref = PdfRef.of(this.objectCount++, 0);
    this.writer.writeObject(ref, object);
    return ref;
  }

  async addPage(
    { width, height }: Size,
    entries: Record<string, PdfObject>,
  ): Promise<void> {
    const page = PdfDict.of({
      Type: PdfName.of("Page"),
      Parent: PAGE_TREE_REF,
      MediaBox: createNumberArray([0, 0, width, height]),
      ...entries,
    });
    this.pageRefs.push(this.register(page));
    await this.flushObjects();
  }

  /** Completes the file and makes it the Job's output. */
  async finishOutput(): Promise<void> {
    const pageCount = this.pageRefs.length;
    const pageTree = PdfDict.of({
      Type: PdfName.of("Pages"),
      Kids: new PdfArray(this.pageRefs),
      Count: PdfNumber.of(pageCount),
    });
    this.writer.writeObject(PAGE_TREE_REF, pageTree);
    const catalogRef = this.register(
      PdfDict.of({ Type: PdfName.of("Catalog"), Pages: PAGE_TREE_REF }),
    );
    this.writer.writeXrefTable(
      `/Root ${this.writer.serializeUnencrypted(catalogRef)}`,
      this.objectCount,
    );
    this.context.addOutput(await this.flushObjects(), {
      extension: "pdf",
      pageCount,
    });
  }

  private async flushObjects(): Promise<FileHandle> {
    this.file = await this.context.appendFile(
      this.file ?? (await this.context.createFile("pdf")),
      this.writer.takeChunks(),
    );
    return this.file;
  }
}
