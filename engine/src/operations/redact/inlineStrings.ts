import { PdfStream } from "@libpdf/core";
import { strToU8 } from "fflate";
import { concatBytes } from "../../bytes/concatBytes";
import {
  findTextEntries,
  type TextEntry,
} from "../../pdf/content/findTextEntries";
import { isImage } from "../../pdf/content/objectGraph";
import type { ResourceUse } from "../../pdf/content/ResourceWalker";
import type { ObjectModel } from "../../pdf/objects/ObjectModel";
import { decodeStream } from "../../pdf/objects/readObjects";
import { formatString } from "../../pdf/syntax/formatTokens";
import { encodeText } from "../../pdf/syntax/textStrings";

/** The strings of the marked-content dictionaries that are written inside one content stream. */
interface InlineStrings {
  stream: PdfStream;
  strings: TextEntry[];
}

function readStrings(pdf: ObjectModel, stream: PdfStream): TextEntry[] {
  let bytes: Uint8Array;
  try {
    bytes = decodeStream(pdf, stream);
  } catch {
    return [];
  }
  return findTextEntries(bytes);
}

export function listInlineStrings(
  pdf: ObjectModel,
  uses: readonly ResourceUse[],
): InlineStrings[] {
  return [...new Set(uses.map(({ resource }) => resource))].flatMap((stream) =>
    stream instanceof PdfStream && !isImage(pdf, stream)
      ? { stream, strings: readStrings(pdf, stream) }
      : [],
  );
}

export function replaceInlineStrings(
  pdf: ObjectModel,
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
