import type { PDF } from "@libpdf/core";
import { strFromU8, strToU8 } from "fflate";
import { mapReferences, type Dictionary, type PdfValue } from "./values";

type SecurityHandler = NonNullable<PDF["context"]["info"]["securityHandler"]>;
type Transform = SecurityHandler["decryptString"];

/** Encrypts or decrypts the strings and the stream of one object. */
export interface ObjectCipher {
  transformString(binary: string): string;
  transformStream(bytes: Uint8Array, dictionary: Dictionary): Uint8Array;
}

export type CipherFactory = (
  objectNumber: number,
  generation: number,
) => ObjectCipher;

/** A file that reuses `dictionary` and `fileId` has the same passwords and permissions. */
export interface Encryption {
  dictionary: PdfValue;
  fileId: PdfValue;
  createDecryptor: CipherFactory;
  createEncryptor: CipherFactory;
}

function inlineReferences(value: PdfValue): PdfValue {
  return mapReferences(value, (object) => inlineReferences(object.value));
}

function createCipherFactory(
  handler: SecurityHandler,
  transformString: Transform,
  transformStream: Transform,
): CipherFactory {
  return (objectNumber, generation) => ({
    transformString: (binary) =>
      strFromU8(
        transformString(strToU8(binary, true), objectNumber, generation),
        true,
      ),
    transformStream(bytes, dictionary) {
      const isExempt =
        !handler.shouldEncryptStream(dictionary.getName("Type")) ||
        dictionary.getArray("Filter").includes("Crypt");
      return isExempt
        ? bytes
        : transformStream(bytes, objectNumber, generation);
    },
  });
}

/** A signature's value is stored unencrypted, and some writers do the same with empty data. AES rejects both. */
function allowPlaintext(decrypt: Transform): Transform {
  return (bytes, objectNumber, generation) => {
    try {
      return decrypt(bytes, objectNumber, generation);
    } catch {
      return bytes;
    }
  };
}

/** `trailer` must come from a file parsed without a cipher. */
export function createEncryption(
  trailer: Dictionary,
  handler: SecurityHandler,
): Encryption {
  return {
    dictionary: inlineReferences(trailer.getResolved("Encrypt")),
    fileId: inlineReferences(trailer.getResolved("ID")),
    createDecryptor: createCipherFactory(
      handler,
      allowPlaintext(handler.decryptString.bind(handler)),
      allowPlaintext(handler.decryptStream.bind(handler)),
    ),
    createEncryptor: createCipherFactory(
      handler,
      handler.encryptString.bind(handler),
      handler.encryptStream.bind(handler),
    ),
  };
}
