import { MEGABYTE } from "@sheaf/common/limits";
import { strFromU8, strToU8, unzipSync, zipSync, type Zippable } from "fflate";
import { readPackageParts } from "./readPackageParts";

/** Compressing takes time, but the library keeps the archive in memory. */
const MAX_UNCOMPRESSED_XML_BYTES = 8 * MEGABYTE;

function zipParts(parts: Record<string, Uint8Array>): Uint8Array<ArrayBuffer> {
  const entries: Zippable = {};
  for (const [path, bytes] of Object.entries(parts)) {
    const isLargeXml =
      path.endsWith(".xml") && bytes.length > MAX_UNCOMPRESSED_XML_BYTES;
    entries[path] = [bytes, { level: isLargeXml ? 1 : 0 }];
  }
  return zipSync(entries);
}

/** Returns `archive` itself if `rewriteXml` changes no part that matches `pathPattern`. */
export function rewritePackageParts(
  archive: Uint8Array<ArrayBuffer>,
  pathPattern: RegExp,
  rewriteXml: (xml: string) => string,
): Uint8Array<ArrayBuffer> {
  const matchingParts = readPackageParts(archive, ({ name }) =>
    pathPattern.test(name),
  );
  const changedParts = Object.entries(matchingParts).flatMap(
    ([path, bytes]) => {
      const xml = strFromU8(bytes);
      const rewritten = rewriteXml(xml);
      return rewritten === xml ? [] : [[path, strToU8(rewritten)] as const];
    },
  );
  if (changedParts.length === 0) return archive;
  return zipParts({
    ...unzipSync(archive),
    ...Object.fromEntries(changedParts),
  });
}
