import { PdfDict, PdfName, PdfNumber, PdfStream } from "@libpdf/core";
import { toToolError } from "@sheaf/common/errors/ToolError";
import { deflateQuickly, inflateBytes } from "../../bytes/zlib";
import {
  createDictionary,
  resolveValue,
  Stream,
  toDictionary,
  type Dictionary,
  type DictionaryEntries,
} from "./values";

function applyFilter(
  bytes: Uint8Array,
  filter: string,
  parameters?: Dictionary,
): Uint8Array {
  if (filter === "FlateDecode" && !parameters) return inflateBytes(bytes);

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
    deflateQuickly(bytes),
  );
}
