import { getDisplayedSize } from "@sheaf/common/geometry/pageTransform";
import { removeUsageRights } from "../../pdf/forms/repairForm";
import {
  writeAppendedOutput,
  writeRewrittenOutput,
} from "../../pdf/objects/savePdfObjects";
import { bindOperation, type WorkerFunctions } from "../../worker/bindings";
import { getFileBytes } from "../../worker/fileCache";
import { assertHasRealPages } from "./assertHasRealPages";
import { getLoader, readLayoutPages, type PageLayout } from "./PageLayout";

/** Serves `layout` as its tool's operation. */
export function bindLayout(layout: PageLayout): WorkerFunctions {
  return bindOperation(layout.tool, async ([input], options, context) => {
    const bytes = await getFileBytes(input, context);
    const pdf = await getLoader(layout)(bytes, input.password, input.pageCount);
    assertHasRealPages(pdf);
    if (!input.hasDigitalSignature) removeUsageRights(pdf);
    const pages = readLayoutPages(pdf);
    const report = await layout.applyLayout({
      pdf,
      pages,
      inputPageSizes: pages.map(({ geometry }) => getDisplayedSize(geometry)),
      input,
      options,
      attachments: context.attachments,
      locale: context.locale,
      context,
    });
    if (layout.removesObjects) await writeRewrittenOutput(pdf, context);
    else await writeAppendedOutput(pdf, input, context);
    return report;
  });
}
