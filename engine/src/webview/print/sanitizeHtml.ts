import type { PrintLayout } from "@sheaf/common/bridge/protocol";
import { ToolError } from "@sheaf/common/errors/ToolError";
import DOMPurify from "dompurify";
import { POINTS_PER_PIXEL } from "../../operations/toPdf/print/printStyles";
import { revealClippedContent } from "./revealClippedContent";

/** Any other target would resolve against the print engine's own location. */
const PORTABLE_LINK = /^(https?:|mailto:|tel:|#)/i;

interface SanitizedHtml {
  markup: string;
  linkedPictureCount: number;
}

/** Removes what runs or navigates, and puts each linked picture's description in its position. */
export function sanitizeHtml({
  html,
  layout,
}: {
  html: string;
  layout: PrintLayout;
}): SanitizedHtml {
  const root = DOMPurify.sanitize(html, {
    WHOLE_DOCUMENT: true,
    RETURN_DOM: true,
    ADD_TAGS: ["use"],
    // Unwrapping a custom element would print the content that it hides.
    CUSTOM_ELEMENT_HANDLING: { tagNameCheck: () => true },
    FORBID_TAGS: ["audio", "video", "source"],
    FORBID_ATTR: ["srcset", "loading"],
  }) as HTMLElement;

  const linkedPictures = root.querySelectorAll('img:not([src^="data:" i])');
  for (const picture of linkedPictures)
    picture.replaceWith(picture.getAttribute("alt") ?? "");
  for (const link of root.querySelectorAll("a")) {
    if (!PORTABLE_LINK.test(link.getAttribute("href") ?? ""))
      link.removeAttribute("href");
  }
  for (const details of root.querySelectorAll("details")) details.open = true;
  revealClippedContent(
    root,
    (layout.width - 2 * layout.margin) / POINTS_PER_PIXEL,
  );

  const body = root.querySelector("body");
  if (!body?.textContent.trim() && !body?.querySelector("img, svg, [style]"))
    throw new ToolError("NOTHING_TO_PRINT", "sanitized HTML has no content");
  return { markup: root.outerHTML, linkedPictureCount: linkedPictures.length };
}
