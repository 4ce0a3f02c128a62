import {
  PdfArray,
  PdfBool,
  PdfDict,
  PdfName,
  PdfNull,
  PdfNumber,
  PdfStream,
  PdfString,
  type PdfObject,
  type PdfRef,
} from "@libpdf/core";
import { strToU8 } from "fflate";
import {
  ByteString,
  Dictionary,
  IndirectObject,
  type PdfValue,
} from "../syntax/values";
import { decodeName } from "./names";

type RefLookup = (objectNumber: number) => PdfRef;

// `PdfName.of` dereferences a WeakRef, which is several times slower.
const namesByBinary = new Map<string, PdfName>();

function convertName(binary: string): PdfName {
  let name = namesByBinary.get(binary);
  if (!name) {
    name = PdfName.of(decodeName(binary));
    namesByBinary.set(binary, name);
  }
  return name;
}

/** Omits null values, which PDF treats as absent. */
function convertEntries(
  dictionary: Dictionary,
  getRef: RefLookup,
): [PdfName, PdfObject][] {
  const entries: [PdfName, PdfObject][] = [];
  dictionary.forEach((value, key) => {
    if (value !== null)
      entries.push([convertName(key), convertValue(value, getRef)]);
  });
  return entries;
}

/** Returns a parsed value as a libpdf object, which records whether it has changed. */
export function convertValue(value: PdfValue, getRef: RefLookup): PdfObject {
  if (typeof value === "number") return PdfNumber.of(value);
  if (typeof value === "string") return convertName(value);
  if (typeof value === "boolean") return PdfBool.of(value);
  if (value === null) return PdfNull.instance;
  if (value instanceof IndirectObject) return getRef(value.sourceNumber);
  if (Array.isArray(value))
    return new PdfArray(value.map((item) => convertValue(item, getRef)));
  if (value instanceof Dictionary)
    return new PdfDict(convertEntries(value, getRef));
  if (value instanceof ByteString)
    return PdfString.fromBytes(strToU8(value.binary, true));
  return new PdfStream(
    convertEntries(value.dictionary, getRef),
    value.getEncodedBytes(),
  );
}
