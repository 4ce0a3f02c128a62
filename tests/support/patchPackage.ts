import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";

const SCHEMAS = "http://schemas.openxmlformats.org";

/** Returns a relationships part with one relationship, whose `Id` is its `type`. */
export function formatRelationship(type, target) {
  return `<Relationships xmlns="${SCHEMAS}/package/2006/relationships"><Relationship Id="${type}" Type="${SCHEMAS}/officeDocument/2006/relationships/${type}" Target="${target}"/></Relationships>`;
}

/** Each of `patches` is a part's bytes, its XML, or a function of its current XML. */
export function patchPackage(archive, patches) {
  const parts = unzipSync(archive);
  for (const [path, patch] of Object.entries(patches)) {
    const content =
      typeof patch === "function" ? patch(strFromU8(parts[path])) : patch;
    parts[path] = typeof content === "string" ? strToU8(content) : content;
  }
  return zipSync(parts);
}
