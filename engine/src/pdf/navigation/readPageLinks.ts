import type { Ptr } from "@embedpdf/engine-runtime";
import { toDisplayedRect } from "@sheaf/common/geometry/pageTransform";
import type { Rect } from "@sheaf/common/geometry/types";
import type { PageLink } from "@sheaf/common/queries/viewerQueries";
import { mapAnnotations } from "../annotations/pdfiumAnnotations";
import type { PdfDocument } from "../PdfDocument";
import { readOutputs, readUtf16, readUtf8 } from "../readOutputs";
import { readFloats } from "../runtime";
import { withTextPage, type TextPage } from "../text/TextPage";
import { readDestination } from "./readDestination";

/** Any other scheme could open a file or start an action in another app. */
const ALLOWED_PROTOCOLS = ["http:", "https:", "mailto:", "tel:"];

/** Returns the address that would really open: with a Punycode host and no user name before it. */
function normalizeUrl(text: string): string | null {
  try {
    const url = new URL(/^www\./i.test(text) ? `https://${text}` : text);
    url.username = url.password = "";
    return ALLOWED_PROTOCOLS.includes(url.protocol) ? url.href : null;
  } catch {
    return null;
  }
}

function toLinkRect({ geometry }: TextPage, edges: readonly number[]): Rect {
  const [left = 0, top = 0, right = 0, bottom = 0] = edges;
  return toDisplayedRect([left, bottom, right, top], geometry);
}

function readLinkAnnotation(
  document: PdfDocument,
  textPage: TextPage,
  link: Ptr,
  includesDestinations: boolean,
): PageLink[] {
  const { runtime, pointer } = document;
  const { fn } = runtime;
  const action = fn.FPDFLink_GetAction(link);
  const rect = toLinkRect(
    textPage,
    readFloats(runtime, 4, (output) => fn.FPDFLink_GetAnnotRect(link, output)),
  );
  const destination =
    includesDestinations &&
    readDestination(document, fn.FPDFLink_GetDest(pointer, link), action);
  if (destination) return [{ rect, destination }];
  const url = normalizeUrl(
    readUtf8(runtime, (buffer, byteCount) =>
      fn.FPDFAction_GetURIPath(pointer, action, buffer, byteCount),
    ),
  );
  return url ? [{ rect, url }] : [];
}

function readLinkAnnotations(
  document: PdfDocument,
  textPage: TextPage,
  includesDestinations: boolean,
): PageLink[] {
  const { runtime } = document;
  return mapAnnotations({ runtime, pointer: textPage.page }, (annotation) => {
    const link = runtime.fn.FPDFAnnot_GetLink(annotation);
    return link
      ? readLinkAnnotation(document, textPage, link, includesDestinations)
      : [];
  }).flat();
}

/** Finds addresses that the page only spells out. */
function readTextLinks(textPage: TextPage): PageLink[] {
  const { runtime } = textPage;
  const { fn } = runtime;
  const webLinks = fn.FPDFLink_LoadWebLinks(textPage.pointer);
  const links = Array.from(
    { length: fn.FPDFLink_CountWebLinks(webLinks) },
    (_, index) => {
      // This getter counts UTF-16 units instead of bytes.
      const url = normalizeUrl(
        readUtf16(
          runtime,
          (buffer, byteCount) =>
            2 * fn.FPDFLink_GetURL(webLinks, index, buffer, byteCount / 2),
        ),
      );
      if (!url) return [];
      return Array.from(
        { length: fn.FPDFLink_CountRects(webLinks, index) },
        (_, rectIndex) => {
          const edges = readOutputs(runtime, "f64", 4, (getPointer) =>
            fn.FPDFLink_GetRect(
              webLinks,
              index,
              rectIndex,
              getPointer(0),
              getPointer(1),
              getPointer(2),
              getPointer(3),
            ),
          );
          return { rect: toLinkRect(textPage, edges), url };
        },
      );
    },
  );
  fn.FPDFLink_CloseWebLinks(webLinks);
  return links.flat();
}

/** A destination in the document costs a search of the page tree. */
export function readLinks(
  document: PdfDocument,
  textPage: TextPage,
  { includesDestinations = true } = {},
): PageLink[] {
  return [
    ...readTextLinks(textPage),
    ...readLinkAnnotations(document, textPage, includesDestinations),
  ];
}

export function readPageLinks(
  document: PdfDocument,
  pageIndex: number,
): PageLink[] {
  return withTextPage(document, pageIndex, (textPage) =>
    readLinks(document, textPage),
  );
}
