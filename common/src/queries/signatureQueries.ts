import type { SignatureOutline } from "../signatures/signaturePayload";
import type { SIGNATURE_FONT_FAMILIES } from "../text/textStyle";
import { defineQuery } from "./QueryDefinition";

export type SignatureFont = (typeof SIGNATURE_FONT_FAMILIES)[number];

export interface SignatureVariant {
  font: SignatureFont;
  outline: SignatureOutline;
}

/** Writes `text` in each signature font, or fails with UNSUPPORTED_CHARACTERS. Ignores its file. */
export const typeSignatureQuery = defineQuery<
  { text: string },
  SignatureVariant[]
>("typeSignature");

/** Traces a picture of a signature. Fails with SIGNATURE_NOT_FOUND if it shows none. */
export const traceSignatureQuery = defineQuery<null, SignatureOutline>(
  "traceSignature",
);
