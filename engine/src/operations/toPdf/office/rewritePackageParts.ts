import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import { readPackageParts } from "./readPackageParts";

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
  const parts = { ...unzipSync(archive), ...Object.fromEntries(changedParts) };
  return zipSync(parts, { level: 0 });
}
