import { strFromU8, strToU8 } from "fflate";
import { memoize } from "../../memoization/memoize";
import { stripXmpThumbnails } from "../stripXmpThumbnails";
import { decodeStream } from "../syntax/filters";
import { parseOrNull } from "../syntax/parseFile";
import { createDictionary, Stream, type PdfValue } from "../syntax/values";
import type { Excerpt } from "./Excerpt";

const PDFA_PART = /pdfaid:part(?:>|=["'])\s*(\d)/;
const PDFA_PROPERTIES = /<(pdfaid:\w+)>[^<]*<\/\1>|\spdfaid:\w+=(["']).*?\2/g;

function createMetadata(xmp: Uint8Array): Stream {
  return new Stream(
    createDictionary({ Type: "Metadata", Subtype: "XML" }),
    xmp,
  );
}

const readXmp = memoize((metadata: Stream): string =>
  strFromU8(
    parseOrNull(() => decodeStream(metadata)) ?? new Uint8Array(),
    true,
  ),
);

const removeThumbnails = memoize((metadata: Stream): Stream =>
  createMetadata(stripXmpThumbnails(decodeStream(metadata))),
);

const removePdfaClaim = memoize((metadata: Stream): Stream =>
  createMetadata(strToU8(readXmp(metadata).replace(PDFA_PROPERTIES, ""), true)),
);

function readPdfaPart({ source }: Excerpt): string | undefined {
  const metadata = source.catalog.getResolved("Metadata");
  return metadata instanceof Stream
    ? PDFA_PART.exec(readXmp(metadata))?.[1]
    : undefined;
}

/** PDF/A-1 forbids the object streams that the output has. */
function hasFalseClaim(
  mainExcerpt: Excerpt,
  excerpts: readonly Excerpt[],
): boolean {
  const part = readPdfaPart(mainExcerpt);
  return (
    part !== undefined &&
    (part === "1" || excerpts.some((excerpt) => readPdfaPart(excerpt) !== part))
  );
}

/** Returns the XMP of `mainExcerpt`, without what is no longer true of the output. */
export function copyMetadata(
  mainExcerpt: Excerpt,
  excerpts: readonly Excerpt[],
): PdfValue {
  const original = mainExcerpt.source.catalog.getResolved("Metadata");
  if (!(original instanceof Stream)) return original;
  const metadata = mainExcerpt.omitsPages
    ? removeThumbnails(original)
    : original;
  return hasFalseClaim(mainExcerpt, excerpts)
    ? removePdfaClaim(metadata)
    : metadata;
}
