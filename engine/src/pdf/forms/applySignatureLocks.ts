import type { PdfDict } from "@libpdf/core";
import type { ObjectModel } from "../objects/ObjectModel";
import {
  getResolver,
  readArray,
  readDicts,
  readObjectText,
} from "../objects/readObjects";
import type { AcroField } from "./AcroField";

const NO_CHANGES_PERMISSION = 1;
const DEFAULT_PERMISSION = 2;

/** Returns what a certified file allows: 1 for nothing, 2 for filling in, 3 for annotating too. */
export function readCertifiedPermission(pdf: ObjectModel): number | null {
  const resolver = getResolver(pdf);
  const certification = pdf
    .getCatalog()
    .getDict("Perms", resolver)
    ?.getDict("DocMDP", resolver);
  if (!certification) return null;
  const [permission = DEFAULT_PERMISSION] = readDicts(
    pdf,
    certification.get("Reference"),
  ).flatMap(
    (reference) =>
      reference.getDict("TransformParams", resolver)?.getNumber("P", resolver)
        ?.value ?? [],
  );
  return permission;
}

function coversField(
  pdf: ObjectModel,
  lock: PdfDict,
  fieldName: string,
): boolean {
  const action = readObjectText(pdf, lock.get("Action"));
  const isListed = readArray(pdf, lock.get("Fields")).some((name) =>
    `${fieldName}.`.startsWith(`${readObjectText(pdf, name)}.`),
  );
  return action === "All" || isListed === (action === "Include");
}

/** Marks as read-only the signed fields, and those whose change would invalidate a digital signature. */
export function applySignatureLocks(
  pdf: ObjectModel,
  fields: AcroField[],
): AcroField[] {
  const signedFields = fields.filter(
    ({ kind, value }) => kind === "signature" && value === true,
  );
  const locks = signedFields
    .flatMap(({ dicts }) => dicts)
    .flatMap((dict) => dict.getDict("Lock", getResolver(pdf)) ?? []);
  const locksEveryField =
    readCertifiedPermission(pdf) === NO_CHANGES_PERMISSION;
  return fields.map((field) =>
    locksEveryField ||
    signedFields.includes(field) ||
    locks.some((lock) => coversField(pdf, lock, field.name))
      ? { ...field, isReadOnly: true }
      : field,
  );
}
