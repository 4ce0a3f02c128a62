import { PdfDict, PdfName, PdfNumber, PdfStream } from "@libpdf/core";
import { toToolError } from "@sheaf/common/errors/ToolError";
import { inflateSync, zlibSync } from "fflate";
import {
  createDictionary,
  resolveValue,
  Stream,
  toDictionary,
  type Dictionary,
  type DictionaryEntries,
} from "./values";

const ZLIB_HEADER_BYTES = 2;
// Object dictionaries are so repetitive that higher levels gain little.
const COMPRESSION_LEVEL = 1;

function applyFilter(
  bytes: Uint8Array,
  filter: string,
  parameters?: Dictionary,
): Uint8Array {
  // Raw inflation accepts the missing and wrong checksums that viewers accept.
  if (filter === "FlateDecode" && !parameters)
    return inflateSync(bytes.subarray(ZLIB_HEADER_BYTES));

  const numericParameters = [...(parameters ?? [])].map(
    ([key, value]): [string, PdfNumber] => [
      key,
      PdfNumber.of(Number(resolveValue(value))),
    ],
  );
  return PdfStream.fromDict(
    { Filter: PdfName.of(filter), DecodeParms: new PdfDict(numericParameters) },
    bytes,
  ).getDecodedData();
}

export function decodeStream(stream: Stream): Uint8Array {
  const parameters = stream.dictionary.getArray("DecodeParms");
  try {
    return stream.dictionary
      .getArray("Filter")
      .reduce<Uint8Array>(
        (bytes, filter, index) =>
          applyFilter(
            bytes,
            String(resolveValue(filter)),
            toDictionary(parameters[index]),
          ),
        stream.getEncodedBytes(),
      );
  } catch (error) {
    throw toToolError(error, "CORRUPT_FILE");
  }
}

export function createCompressedStream(
  entries: DictionaryEntries,
  bytes: Uint8Array,
): Stream {
  return new Stream(
    createDictionary({ ...entries, Filter: "FlateDecode" }),
    zlibSync(bytes, { level: COMPRESSION_LEVEL }),
  );
}
