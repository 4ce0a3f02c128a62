import { PdfNumber, type PdfDict } from "@libpdf/core";
import type { ObjectModel } from "../objects/ObjectModel";
import {
  findInherited,
  getResolver,
  readObjectText,
  resolveObject,
} from "../objects/readObjects";

export function findAcroForm(pdf: ObjectModel): PdfDict | undefined {
  return pdf.getCatalog().getDict("AcroForm", getResolver(pdf));
}

export function readInheritedText(
  pdf: ObjectModel,
  dict: PdfDict,
  key: string,
): string {
  return readObjectText(pdf, findInherited(pdf, dict, key));
}

export function readInheritedNumber(
  pdf: ObjectModel,
  dict: PdfDict,
  key: string,
): number | undefined {
  const value = resolveObject(pdf, findInherited(pdf, dict, key));
  return value instanceof PdfNumber ? value.value : undefined;
}

/** Returns `widget` and then its ancestors, nearest first. */
export function listAncestry(pdf: ObjectModel, widget: PdfDict): PdfDict[] {
  // Iterating a Set visits added items, and ends on a cyclic /Parent.
  const nodes = new Set([widget]);
  for (const node of nodes)
    nodes.add(node.getDict("Parent", getResolver(pdf)) ?? node);
  return [...nodes];
}
