import { strFromU8, strToU8, unzipSync, zipSync, type Zippable } from "fflate";
import type { EncodedPicture } from "../../../structure/DocumentModel";
import type { SlideContent } from "../pages/readSlide";
import { toDataUrl } from "../toDataUrl";

/** The schema allows paragraph properties only before the first run. */
const REPEATED_PARAGRAPH_PROPERTIES = /<\/a:r><a:pPr.*?<\/a:pPr>/g;

/** pptxgenjs holds several copies of each picture, so it gets only the slide's index, which `repackPresentation` replaces. */
export function createPlaceholderUrl(
  { extension }: EncodedPicture,
  slideIndex: number,
): string {
  return toDataUrl({ extension, bytes: strToU8(String(slideIndex)) });
}

/** pptxgenjs's `write` does not compress, and it repeats a paragraph's properties before each run. */
export function repackPresentation(
  bytes: Uint8Array,
  slides: readonly SlideContent[],
): Uint8Array {
  const parts: Zippable = {};
  for (const [path, content] of Object.entries(unzipSync(bytes))) {
    if (path.endsWith("/")) continue;
    parts[path] = path.startsWith("ppt/media/")
      ? [slides[Number(strFromU8(content))]!.background!.bytes, { level: 0 }]
      : strToU8(
          strFromU8(content).replace(REPEATED_PARAGRAPH_PROPERTIES, "</a:r>"),
        );
  }
  return zipSync(parts, { level: 1 });
}
