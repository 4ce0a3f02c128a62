import type { InputInfo } from "@sheaf/common/model/files";
import { removeUsageRights } from "../../pdf/forms/repairForm";
import type { ObjectModel } from "../../pdf/objects/ObjectModel";
import { loadPdfObjects } from "../../pdf/objects/openPdfObjects";
import {
  writeAppendedOutput,
  writeRewrittenOutput,
} from "../../pdf/objects/savePdfObjects";
import type { ContentRemoval } from "../../pdf/removal/ContentRemoval";
import { removeContent } from "../../pdf/removal/removeContent";
import type { OperationContext } from "../../worker/OperationContext";

/** A private copy of the input, so that saving never changes what the editor renders. */
export class EditedDocument {
  /** Whether something was removed that an appended revision would leave in the file. */
  requiresRewrite = false;
  readonly rasterizedPageIndexes = new Set<number>();
  private pdf: ObjectModel | null = null;

  constructor(
    private readonly input: InputInfo,
    private readonly bytes: Uint8Array,
  ) {}

  get keepsSignature(): boolean {
    return this.input.hasDigitalSignature && !this.requiresRewrite;
  }

  async getObjects(): Promise<ObjectModel> {
    const { password, pageCount } = this.input;
    return (this.pdf ??= await loadPdfObjects(this.bytes, password, pageCount));
  }

  async applyRemovals(removals: ContentRemoval[]): Promise<void> {
    const pdf = await this.getObjects();
    for (const pageIndex of await removeContent(pdf, removals))
      this.rasterizedPageIndexes.add(pageIndex);
  }

  async writeOutput(context: OperationContext): Promise<void> {
    const pdf = await this.getObjects();
    if (!this.keepsSignature) removeUsageRights(pdf);
    if (this.requiresRewrite) await writeRewrittenOutput(pdf, context);
    else await writeAppendedOutput(pdf, this.input, context);
  }
}
