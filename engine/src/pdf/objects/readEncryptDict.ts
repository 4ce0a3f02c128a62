import { PdfDict, PdfString, type PDF } from "@libpdf/core";
import { resolveObject } from "./readObjects";

/** libpdf decrypts this dictionary's strings like any others, so they are restored. */
export function readEncryptDict(pdf: PDF, trailer: PdfDict): PdfDict | null {
  const { securityHandler } = pdf.context.info;
  const dict = resolveObject(pdf, trailer.get("Encrypt"));
  if (!securityHandler || !(dict instanceof PdfDict)) return null;
  const { encryption } = securityHandler;
  const strings = {
    O: encryption.ownerHash,
    U: encryption.userHash,
    OE: encryption.ownerEncryptionKey,
    UE: encryption.userEncryptionKey,
    Perms: encryption.permsValue,
  };
  for (const [key, bytes] of Object.entries(strings))
    if (bytes) dict.set(key, PdfString.fromBytes(bytes));
  return dict;
}
