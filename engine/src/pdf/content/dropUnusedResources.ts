import type { ObjectModel } from "../objects/ObjectModel";
import { findResources } from "../objects/readObjects";
import { getChild, getChildren } from "./objectGraph";
import type { ResourceUse } from "./ResourceWalker";

const CATEGORIES = ["XObject", "Font", "Pattern", "Shading"];

/** Removes the resources that no page draws from the dictionaries of pages and their forms. */
export function dropUnusedResources(
  pdf: ObjectModel,
  uses: readonly ResourceUse[],
): void {
  const fieldFonts = getChild(pdf, pdf.getCatalog(), "AcroForm", "DR", "Font");
  const used = new Set([
    ...uses.map(({ resource }) => resource),
    ...getChildren(pdf, fieldFonts),
  ]);
  const owners = [...pdf.getPages().map(({ dict }) => dict), ...used];
  const resourceDicts = new Set(
    owners.flatMap((owner) => findResources(pdf, owner) ?? []),
  );
  for (const resources of resourceDicts) {
    for (const category of CATEGORIES) {
      const entries = getChild(pdf, resources, category);
      for (const name of entries?.keys() ?? []) {
        const resource = getChild(pdf, entries, name.value);
        if (resource && !used.has(resource)) entries?.delete(name);
      }
    }
  }
}
