const toByte = (character: string): number => character.charCodeAt(0);

const SAVE = toByte("q");
const RESTORE = toByte("Q");
const STRING_START = toByte("(");
const STRING_END = toByte(")");
const ESCAPE = toByte("\\");
const COMMENT_START = toByte("%");
const NAME_START = toByte("/");
const [LETTER_D, LETTER_E, LETTER_I] = [toByte("D"), toByte("E"), toByte("I")];
const [LINE_FEED, CARRIAGE_RETURN, SPACE] = [
  toByte("\n"),
  toByte("\r"),
  toByte(" "),
];
const LAST_ASCII = toByte("~");
const DELIMITERS = new Set([..."()<>[]/%"].map(toByte));
/** Image data can contain ` EI `, but is unlikely to continue with this much text. */
const TEXT_BYTES_AFTER_IMAGE = 10;

export interface StateDepth {
  /** The lowest depth reached: negative if a `Q` has no `q`. */
  minimum: number;
  final: number;
}

function isSpace(byte: number | undefined): boolean {
  return (byte ?? SPACE) <= SPACE;
}

function isBoundary(byte: number | undefined): boolean {
  return isSpace(byte) || DELIMITERS.has(byte ?? SPACE);
}

function isOperator(
  content: Uint8Array,
  start: number,
  length: number,
): boolean {
  const previous = content[start - 1];
  return (
    previous !== NAME_START &&
    isBoundary(previous) &&
    isBoundary(content[start + length])
  );
}

function findStringEnd(content: Uint8Array, start: number): number {
  let index = start;
  for (let nesting = 0; index < content.length; index++) {
    const byte = content[index];
    if (byte === ESCAPE) index++;
    else if (byte === STRING_START) nesting++;
    else if (byte === STRING_END && --nesting === 0) break;
  }
  return index;
}

function findLineEnd(content: Uint8Array, start: number): number {
  let index = start;
  while (
    index < content.length &&
    content[index] !== LINE_FEED &&
    content[index] !== CARRIAGE_RETURN
  )
    index++;
  return index;
}

function findInlineImageEnd(content: Uint8Array, start: number): number {
  let index = content.indexOf(LETTER_E, start);
  for (; index >= 0; index = content.indexOf(LETTER_E, index + 1)) {
    if (content[index + 1] !== LETTER_I || !isSpace(content[index + 2]))
      continue;
    const following = content.subarray(index, index + TEXT_BYTES_AFTER_IMAGE);
    if (following.every((byte) => byte > 0 && byte <= LAST_ASCII))
      return index + 1;
  }
  return content.length;
}

/** Counts the `q` and `Q` operators of a content stream without tokenizing the rest. */
export function measureStateDepth(content: Uint8Array): StateDepth {
  let [depth, minimum] = [0, 0];
  for (let index = 0; index < content.length; index++) {
    const byte = content[index];
    if (byte === STRING_START) index = findStringEnd(content, index);
    else if (byte === COMMENT_START) index = findLineEnd(content, index);
    else if (byte === SAVE && isOperator(content, index, 1)) depth++;
    else if (byte === RESTORE && isOperator(content, index, 1))
      minimum = Math.min(minimum, --depth);
    else if (
      byte === LETTER_I &&
      content[index + 1] === LETTER_D &&
      isOperator(content, index, 2)
    )
      index = findInlineImageEnd(content, index);
  }
  return { minimum, final: depth };
}
