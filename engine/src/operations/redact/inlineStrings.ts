import { PdfStream, type PDF } from "@libpdf/core";
import { strToU8 } from "fflate";
import { concatBytes } from "../../bytes/concatBytes";
import { isImage } from "../../pdf/content/objectGraph";
import type { ResourceUse } from "../../pdf/content/ResourceWalker";
import { decodeStream } from "../../pdf/objects/readObjects";
import { formatString } from "../../pdf/syntax/formatTokens";
import { Parser } from "../../pdf/syntax/Parser";
import { decodeText, encodeText } from "../../pdf/syntax/textStrings";
import type { ByteString } from "../../pdf/syntax/values";

const TEXT_KEY = /\/(?:ActualText|Alt|Contents|E|T|Title)\s*(?=\(|<[^<])/g;

/** The strings of the marked-content dictionaries that are written inside one content stream. */
interface InlineStrings {
  stream: PdfStream;
  strings: { start: number; end: number; text: string }[];
}

function readStrings(pdf: PDF, stream: PdfStream): InlineStrings["strings"] {
  let bytes: Uint8Array;
  try {
    bytes = decodeStream(pdf, stream);
  } catch {
    return [];
  }
  const keys = new TextDecoder("latin1").decode(bytes).matchAll(TEXT_KEY);
  return Array.from(keys, ({ index, 0: key }) => {
    const start = index + key.length;
    const parser = new Parser(bytes, start, () => null);
    const text = decodeText(parser.readValue() as ByteString);
    return { start, end: parser.position, text };
  });
}

export function listInlineStrings(
  pdf: PDF,
  uses: readonly ResourceUse[],
): InlineStrings[] {
  return [...new Set(uses.map(({ resource }) => resource))].flatMap((stream) =>
    stream instanceof PdfStream && !isImage(pdf, stream)
      ? { stream, strings: readStrings(pdf, stream) }
      : [],
  );
}

export function replaceInlineStrings(
  pdf: PDF,
  { stream, strings }: InlineStrings,
  replaceText: (text: string) => string,
): void {
  const changed = strings.filter(({ text }) => replaceText(text) !== text);
  if (changed.length === 0) return;
  const bytes = decodeStream(pdf, stream);
  const parts = changed.flatMap(({ start, text }, index) => [
    bytes.subarray(changed[index - 1]?.end, start),
    strToU8(formatString(encodeText(replaceText(text)).binary), true),
  ]);
  stream.setData(concatBytes([...parts, bytes.subarray(changed.at(-1)?.end)]));
}
