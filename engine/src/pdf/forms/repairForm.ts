import { PdfArray, PdfDict, type PdfObject } from "@libpdf/core";
import type { ObjectModel } from "../objects/ObjectModel";
import { getResolver, readDicts } from "../objects/readObjects";
import type { AcroField } from "./AcroField";
import { findAcroForm, listAncestry } from "./fieldEntries";

/** Readers ignore, or refuse to edit, a field whose root is not in /Fields. */
export function registerOrphanedFields(
  pdf: ObjectModel,
  fields: AcroField[],
): void {
  const acroForm = findAcroForm(pdf) ?? new PdfDict();
  const listedDicts = new Set(readDicts(pdf, acroForm.get("Fields")));
  const roots = fields
    .flatMap(({ dicts }) => dicts)
    .map((dict) => listAncestry(pdf, dict))
    .filter((ancestry) => !ancestry.some((node) => listedDicts.has(node)))
    .flatMap((ancestry) => ancestry.slice(-1));
  const orphans = new Set<PdfObject>(roots);
  const refs = [...pdf.loadedObjects]
    .filter(([, object]) => orphans.has(object))
    .map(([objectNumber]) => pdf.getRef(objectNumber));
  if (refs.length === 0) return;
  const listedRefs = acroForm.getArray("Fields", getResolver(pdf)) ?? [];
  acroForm.set("Fields", new PdfArray([...listedRefs, ...refs]));
  if (!findAcroForm(pdf))
    pdf.getCatalog().set("AcroForm", pdf.register(acroForm));
}

/** Adobe's readers would show the XFA copy of the form, which has the old values. */
export function removeXfa(pdf: ObjectModel): void {
  findAcroForm(pdf)?.delete("XFA");
  pdf.getCatalog().delete("NeedsRendering");
}

/** Once another program has changed the form, Adobe Reader reports these as broken and disables filling. */
export function removeUsageRights(pdf: ObjectModel): void {
  const permissions = pdf.getCatalog().getDict("Perms", getResolver(pdf));
  permissions?.delete("UR");
  permissions?.delete("UR3");
  if (permissions?.size === 0) pdf.getCatalog().delete("Perms");
}
