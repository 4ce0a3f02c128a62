import { PdfString } from "@libpdf/core";
import { strFromU8, strToU8 } from "fflate";
import { decodeStream } from "./filters";
import { ByteString, Stream } from "./values";

export function decodeText(value: ByteString | Stream): string {
  const bytes =
    value instanceof Stream ? decodeStream(value) : strToU8(value.binary, true);
  return PdfString.fromBytes(bytes).asString();
}

export function encodeText(text: string): ByteString {
  return new ByteString(strFromU8(PdfString.fromString(text).bytes, true));
}
