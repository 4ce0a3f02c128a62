import { strFromU8, strToU8, unzipSync, zipSync, type Zippable } from "fflate";

/** The schema allows paragraph properties only before the first run. */
const REPEATED_PARAGRAPH_PROPERTIES = /<\/a:r><a:pPr.*?<\/a:pPr>/g;

/** pptxgenjs's `write` does not compress, and it repeats a paragraph's properties before each run. */
export function repackPresentation(bytes: Uint8Array): Uint8Array {
  const parts: Zippable = {};
  for (const [path, content] of Object.entries(unzipSync(bytes))) {
    if (path.endsWith("/")) continue;
    parts[path] = path.startsWith("ppt/media/")
      ? [content, { level: 0 }]
      : strToU8(
          strFromU8(content).replace(REPEATED_PARAGRAPH_PROPERTIES, "</a:r>"),
        );
  }
  return zipSync(parts, { level: 1 });
}
