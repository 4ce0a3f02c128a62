import type { PdfDict, PdfObject, PdfRef } from "@libpdf/core";
import { strFromU8 } from "fflate";
import type { ObjectCipher } from "../syntax/encryption";
import { formatName, formatNumber, formatString } from "../syntax/formatTokens";
import { encodeName } from "./names";

export interface SerializeHooks {
  formatRef(ref: PdfRef): string;
  cipher?: ObjectCipher;
}

/** Omits a stream's /Length, which depends on how its data is written. */
export function serializeEntries(dict: PdfDict, hooks: SerializeHooks): string {
  let text = "";
  for (const [key, value] of dict) {
    if (dict.type === "stream" && key.value === "Length") continue;
    text += `${formatName(encodeName(key.value))} ${serializeObject(value, hooks)}`;
  }
  return text;
}

/** Returns the syntax of a direct object, one character per byte. */
export function serializeObject(
  object: PdfObject,
  hooks: SerializeHooks,
): string {
  switch (object.type) {
    case "ref":
      return hooks.formatRef(object);
    case "name":
      return formatName(encodeName(object.value));
    case "number":
      return formatNumber(object.value);
    case "bool":
      return String(object.value);
    case "string": {
      const binary = strFromU8(object.bytes, true);
      return formatString(hooks.cipher?.transformString(binary) ?? binary);
    }
    case "array":
      return `[${object
        .toArray()
        .map((item) => serializeObject(item, hooks))
        .join(" ")}]`;
    case "dict":
      return `<<${serializeEntries(object, hooks)}>>`;
    case "null":
      return "null";
    default:
      throw new Error(`object of type "${object.type}" cannot be direct`);
  }
}
