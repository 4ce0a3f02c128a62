import type { PdfDict, PdfObject, PdfRef } from "@libpdf/core";
import { strFromU8, strToU8 } from "fflate";
import { formatName, formatString } from "../syntax/formatTokens";

const DECIMAL_PLACES = 10;
const TRAILING_ZEROS = /\.?0+$/;
const NON_ASCII = /[^\0-\x7f]/;

export interface SerializeHooks {
  formatRef(ref: PdfRef): string;
  encryptString(bytes: Uint8Array): Uint8Array;
  /** Returns the token that the source file has for a non-ASCII name. */
  findNameToken(name: string): string | undefined;
}

/** PDF numbers have no exponent form. */
export function formatNumber(value: number): string {
  if (Number.isSafeInteger(value)) return String(value);
  if (Number.isInteger(value)) return `${BigInt(value)}.0`;
  return value.toFixed(DECIMAL_PLACES).replace(TRAILING_ZEROS, "");
}

function serializeName(name: string, hooks: SerializeHooks): string {
  if (!NON_ASCII.test(name)) return formatName(name);
  return (
    hooks.findNameToken(name) ?? formatName(strFromU8(strToU8(name), true))
  );
}

/** Omits a stream's /Length, which depends on how its data is written. */
export function serializeEntries(dict: PdfDict, hooks: SerializeHooks): string {
  let text = "";
  for (const [key, value] of dict) {
    if (dict.type === "stream" && key.value === "Length") continue;
    text += `${serializeName(key.value, hooks)} ${serializeObject(value, hooks)}`;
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
      return serializeName(object.value, hooks);
    case "number":
      return formatNumber(object.value);
    case "bool":
      return String(object.value);
    case "string":
      return formatString(strFromU8(hooks.encryptString(object.bytes), true));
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
