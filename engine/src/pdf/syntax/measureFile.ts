import type { ObjectCipher } from "./encryption";
import { FileSerializer, type OutputPdf } from "./FileSerializer";
import type { Stream } from "./values";

// AES adds up to 32 bytes. The rest covers cross-reference offsets that compress differently.
const MAX_CIPHER_OVERHEAD_BYTES = 48;

/** Substitutes an upper bound for encrypted data, since the cipher would dominate the time. */
class MeasuringSerializer extends FileSerializer {
  protected override getStreamBytes(
    { storedBytes }: Stream,
    cipher?: ObjectCipher,
  ): Uint8Array {
    return cipher
      ? new Uint8Array(storedBytes.length + MAX_CIPHER_OVERHEAD_BYTES)
      : storedBytes;
  }
}

/** Returns the size of `file` in bytes: exact, or an upper bound if it is encrypted. */
export function measureFile(file: OutputPdf): number {
  let sizeBytes = 0;
  for (const chunk of new MeasuringSerializer(file).generateChunks())
    sizeBytes += chunk.length;
  return sizeBytes;
}
