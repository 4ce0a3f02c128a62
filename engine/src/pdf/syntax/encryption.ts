import { strFromU8, strToU8 } from "fflate";
import {
  loadSecurityHandler,
  type SecurityHandler,
} from "./loadSecurityHandler";
import {
  ByteString,
  mapReferences,
  type Dictionary,
  type PdfValue,
  type StreamTraits,
} from "./values";

/** The key depends on the ID, and an empty one gives the same key as none. */
const EMPTY_FILE_ID = [new ByteString(""), new ByteString("")];

type Transform = SecurityHandler["decryptString"];

/** Encrypts or decrypts the strings and the stream of one object. */
export interface ObjectCipher {
  transformString(binary: string): string;
  transformStream(bytes: Uint8Array, traits: StreamTraits): Uint8Array;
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
    transformStream(bytes, { type, hasCryptFilter }) {
      const isExempt = hasCryptFilter || !handler.shouldEncryptStream(type);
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
export async function createEncryption(
  trailer: Dictionary,
  password: string,
): Promise<Encryption> {
  const dictionary = inlineReferences(trailer.getResolved("Encrypt"));
  const fileId = inlineReferences(trailer.getResolved("ID")) ?? EMPTY_FILE_ID;
  const handler = await loadSecurityHandler(dictionary, fileId, password);
  return {
    dictionary,
    fileId,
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
