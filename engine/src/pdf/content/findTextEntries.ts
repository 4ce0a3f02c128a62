import type { TextRange } from "@sheaf/common/text/PageText";
import { Parser } from "../syntax/Parser";
import { decodeText } from "../syntax/textStrings";
import type { ByteString } from "../syntax/values";
import { decodeContent, forEachToken } from "./tokenizeContent";

const TEXT_KEY = /\/(?:ActualText|Alt|Contents|E|T|Title)\s*(?=\(|<[^<])/;

export interface TextEntry extends TextRange {
  text: string;
}

/** Returns the text strings of the marked-content dictionaries in a content stream, with their byte ranges. */
export function findTextEntries(bytes: Uint8Array): TextEntry[] {
  const content = decodeContent(bytes);
  const entries: TextEntry[] = [];
  if (!TEXT_KEY.test(content)) return entries;
  forEachToken(content, TEXT_KEY.source, (key, position) => {
    const start = position + key.length;
    const parser = new Parser(bytes, start, () => null);
    const text = decodeText(parser.readValue() as ByteString);
    entries.push({ start, end: parser.position, text });
  });
  return entries;
}
