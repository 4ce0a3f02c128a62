import { strFromU8, strToU8 } from "fflate";

const NON_ASCII = /[^\0-\x7f]/;
/** Ends a name that is not UTF-8, such as a GBK font name or the Latin-1 state /S#ED. It is invisible. */
const BINARY_MARKER = "\u2060";

/** Returns the text of a name. Different names have different texts. `binary` has one character per byte. */
export function decodeName(binary: string): string {
  if (!NON_ASCII.test(binary)) return binary;
  const text = strFromU8(strToU8(binary, true));
  return encodeName(text) === binary ? text : binary + BINARY_MARKER;
}

/** The inverse of `decodeName`. */
export function encodeName(text: string): string {
  if (!NON_ASCII.test(text)) return text;
  return text.endsWith(BINARY_MARKER)
    ? text.slice(0, -1)
    : strFromU8(strToU8(text), true);
}
