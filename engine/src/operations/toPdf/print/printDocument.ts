import type { PrintLayout } from "@sheaf/common/bridge/protocol";
import { loadPdfObjects } from "../../../pdf/objects/openPdfObjects";
import type { OperationContext } from "../../../worker/OperationContext";

// iOS runs scripts while printing, and neither system blocks requests.
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; img-src data:; font-src data:; style-src 'unsafe-inline'";

export interface PrintableDocument {
  layout: PrintLayout;
  /** Defaults, which styles inside `markup` override. */
  styles: string;
  /** Escaped or sanitized. */
  markup: string;
}

function createHtml({ layout, styles, markup }: PrintableDocument): string {
  const { width, height, margin } = layout;
  // A page that scrolls inside a fixed height would print only its first screen.
  // The minimum width makes iOS, which prints 0.8 points per pixel, shrink to the standard 0.75.
  return `<!doctype html>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta http-equiv="x-dns-prefetch-control" content="off">
<style>
@page { size: ${width}pt ${height}pt !important; margin: ${margin}pt !important }
html { min-width: ${Math.floor(width - 2 * margin)}pt; -webkit-text-size-adjust: 100%; -webkit-print-color-adjust: exact }
html, body { height: auto !important; overflow: visible !important }
body { margin: 0; overflow-wrap: break-word; font-variant-ligatures: no-common-ligatures }
${styles}
</style>
${markup}`;
}

/** Has the system lay out `document`, and makes the result the Job's output. */
export async function printDocument(
  document: PrintableDocument,
  context: OperationContext,
): Promise<void> {
  const html = new TextEncoder().encode(createHtml(document));
  const file = await context.writeFile(html, "html");
  context.reportProgress(0, 1);
  const output = await context.callHost("printHtml", {
    file,
    layout: document.layout,
  });
  const pdf = await loadPdfObjects(await context.readFile(output), null);
  context.addOutput(output, {
    extension: "pdf",
    pageCount: pdf.getPageCount(),
  });
}
