import type { PDF, PDFPage } from "@libpdf/core";
import type { PageLink } from "./Drawing";

/** Other schemes could open a local file or run a script in the reader. */
const SAFE_URL = /^(https?|mailto|tel):/i;
const NON_ASCII_RUN = /[^!-~]+/g;

/** Call after every page exists, because a link can point forward. */
export function addLinks(
  pdf: PDF,
  page: PDFPage,
  links: readonly PageLink[],
): void {
  for (const {
    rect: { x, y, w, h },
    target,
  } of links) {
    const area = {
      rect: { x, y: page.height - y - h, width: w, height: h },
      borderWidth: 0,
    };
    if ("url" in target) {
      const uri = target.url.replace(NON_ASCII_RUN, encodeURIComponent);
      if (SAFE_URL.test(uri)) page.addLinkAnnotation({ ...area, uri });
      continue;
    }
    const targetPage = pdf.getPage(target.pageIndex);
    if (targetPage)
      page.addLinkAnnotation({
        ...area,
        destination: { page: targetPage.ref, type: "Fit" },
      });
  }
}
