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

/** libpdf's inflater returns the readable part of damaged data. */
function applyFilterLeniently(
  bytes: Uint8Array,
  filter: string,
  parameters?: Dictionary,
): Uint8Array {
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

function applyFilter(
  bytes: Uint8Array,
  filter: string,
  parameters?: Dictionary,
): Uint8Array {
  return filter === "FlateDecode" && !parameters
    ? inflateBytes(bytes)
    : applyFilterLeniently(bytes, filter, parameters);
}

function applyFilters(stream: Stream, apply: typeof applyFilter): Uint8Array {
  const parameters = stream.dictionary.getArray("DecodeParms");
  try {
    return stream.dictionary
      .getArray("Filter")
      .reduce<Uint8Array>(
        (bytes, filter, index) =>
          apply(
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

export function decodeStream(stream: Stream): Uint8Array {
  return applyFilters(stream, applyFilter);
}

/** Like a viewer, it keeps what precedes damage in deflated data. */
export function decodeReadablePart(stream: Stream): Uint8Array {
  try {
    return decodeStream(stream);
  } catch {
    return applyFilters(stream, applyFilterLeniently);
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
