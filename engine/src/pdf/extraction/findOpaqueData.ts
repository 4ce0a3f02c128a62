import { appendToGroup } from "@sheaf/common/collections/appendToGroup";
import type { Size } from "@sheaf/common/geometry/types";
import { areBytesEqual } from "../../bytes/areBytesEqual";
import { memoize } from "../../memoization/memoize";
import { Source } from "../assembly/Source";
import type { PdfDocument } from "../PdfDocument";
import { parseFile } from "../syntax/parseFile";
import { resolveValue, Stream, type Dictionary } from "../syntax/values";

const MASK_KEYS = ["SMask", "Mask"];

function getXObjects(owner: Dictionary): Dictionary | undefined {
  return owner.getDictionary("Resources")?.getDictionary("XObject");
}

/** Returns the images in the resources of every page, and of the forms in them. */
function collectImageStreams({ pages }: Source): Set<Stream> {
  const images = new Set<Stream>();
  const pending = new Set(pages.map((page) => getXObjects(page.dictionary)));
  for (const xObjects of pending)
    for (const value of xObjects?.values() ?? []) {
      const stream = resolveValue(value);
      if (!(stream instanceof Stream)) continue;
      if (stream.dictionary.getName("Subtype") === "Image") images.add(stream);
      else pending.add(getXObjects(stream.dictionary));
    }
  return images;
}

function formatSizeKey(width?: number, height?: number): string {
  return `${width}x${height}`;
}

/** Empty for a file whose page tree only PDFium reads: a damaged one, or one with encrypted object streams. */
const indexImagesBySize = memoize(({ source }: PdfDocument) => {
  const imagesBySize = new Map<string, Stream[]>();
  try {
    for (const image of collectImageStreams(
      new Source(parseFile(source.bytes)),
    )) {
      const key = formatSizeKey(
        image.dictionary.getNumber("Width"),
        image.dictionary.getNumber("Height"),
      );
      appendToGroup(imagesBySize, key, image);
    }
  } catch {
    imagesBySize.clear();
  }
  return imagesBySize;
});

function hasMask({ dictionary }: Stream): boolean {
  return MASK_KEYS.some((key) => dictionary.has(key));
}

/**
 * Returns `data` if the dictionary of its image has no mask, and null if it has one or is
 * not found. The result is a view of the file where the file stores the same bytes.
 */
export function findOpaqueData(
  document: PdfDocument,
  { width, height }: Size,
  data: Uint8Array,
): Uint8Array | null {
  // PDFium exposes neither the dictionary nor the object number of an image.
  const sameSizeImages =
    indexImagesBySize(document).get(formatSizeKey(width, height)) ?? [];
  const identicalImages = sameSizeImages.filter(({ storedBytes }) =>
    areBytesEqual(storedBytes, data),
  );
  // Encrypted data, or data with a second filter, can be that of any image of its size.
  const candidates =
    identicalImages.length > 0 ? identicalImages : sameSizeImages;
  if (candidates.length === 0 || candidates.some(hasMask)) return null;
  return identicalImages[0]?.storedBytes ?? data;
}
