import {
  PdfName,
  PdfNumber,
  PdfStream,
  PdfString,
  type PDF,
  type PdfDict,
  type PdfObject,
} from "@libpdf/core";
import {
  decodeStream,
  findInherited,
  getResolver,
  resolveObject,
} from "../objects/readObjects";

export function findAcroForm(pdf: PDF): PdfDict | undefined {
  return pdf.getCatalog().getDict("AcroForm", getResolver(pdf));
}

/** Returns the text of a string, name or stream, or "" for any other object. */
export function readText(pdf: PDF, object: PdfObject | undefined): string {
  const value = resolveObject(pdf, object);
  if (value instanceof PdfName) return value.value;
  if (value instanceof PdfStream)
    return PdfString.fromBytes(decodeStream(pdf, value)).asString();
  return value instanceof PdfString ? value.asString() : "";
}

export function readInheritedText(
  pdf: PDF,
  dict: PdfDict,
  key: string,
): string {
  return readText(pdf, findInherited(pdf, dict, key));
}

export function readInheritedNumber(
  pdf: PDF,
  dict: PdfDict,
  key: string,
): number | undefined {
  const value = resolveObject(pdf, findInherited(pdf, dict, key));
  return value instanceof PdfNumber ? value.value : undefined;
}

/** Returns `widget` and then its ancestors, nearest first. */
export function listAncestry(pdf: PDF, widget: PdfDict): PdfDict[] {
  // Iterating a Set visits added items, and ends on a cyclic /Parent.
  const nodes = new Set([widget]);
  for (const node of nodes)
    nodes.add(node.getDict("Parent", getResolver(pdf)) ?? node);
  return [...nodes];
}
