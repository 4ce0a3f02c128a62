import { strFromU8 } from "fflate";
import {
  BACKSLASH,
  CARRIAGE_RETURN,
  DIGIT_NINE,
  DIGIT_ZERO,
  GREATER_THAN,
  LEFT_PARENTHESIS,
  LINE_FEED,
  PERCENT,
  RIGHT_PARENTHESIS,
  SPACE,
} from "./ascii";

const STRING_ESCAPE = /\\(?:([0-7]{1,3})|\r\n?|\n|(.))/g;
const ESCAPED_CHARACTERS: Record<string, string> = {
  n: "\n",
  r: "\r",
  t: "\t",
  b: "\b",
  f: "\f",
};

function createByteTable(characters: string): Uint8Array {
  const table = new Uint8Array(256);
  for (const character of characters) table[character.charCodeAt(0)] = 1;
  return table;
}

const WHITESPACE = "\0\t\n\f\r ";
const IS_WHITESPACE = createByteTable(WHITESPACE);
const IS_TOKEN_END = createByteTable(`${WHITESPACE}()<>[]{}/%`);

const NAME_HASH_MASK = 0xfff;
// A file repeats a few hundred names many thousands of times, so they share strings.
const recentNames = new Array<string>(NAME_HASH_MASK + 1).fill("");

function decodeCharacter(digits: string, radix: number): string {
  return String.fromCharCode(parseInt(digits, radix) & 0xff);
}

/** Reads PDF tokens. The strings that it returns have one character per byte. */
export class Lexer {
  /** Whether the bytes read so far hold more than their values: a comment, or malformed syntax. */
  hasIgnoredSyntax = false;

  constructor(
    readonly bytes: Uint8Array,
    public position: number = 0,
  ) {}

  /** Skips white space and comments, and returns the next byte. */
  peekByte(): number | undefined {
    let isInComment = false;
    for (; ; this.position++) {
      const byte = this.bytes[this.position];
      if (byte === undefined) return undefined;
      if (byte === PERCENT) isInComment = this.hasIgnoredSyntax = true;
      else if (byte === LINE_FEED || byte === CARRIAGE_RETURN)
        isInComment = false;
      else if (!isInComment && !IS_WHITESPACE[byte]) return byte;
    }
  }

  /** Reads a keyword or a number. At a delimiter it returns an empty string. */
  readToken(): string {
    this.peekByte();
    let text = "";
    while (!this.isAtTokenEnd())
      text += String.fromCharCode(this.bytes[this.position++]!);
    return text;
  }

  /** Reads a run of digits. Without one it returns NaN. */
  readInteger(): number {
    let byte = this.peekByte() ?? 0;
    const start = this.position;
    let value = 0;
    while (byte >= DIGIT_ZERO && byte <= DIGIT_NINE) {
      value = 10 * value + (byte - DIGIT_ZERO);
      byte = this.bytes[++this.position] ?? 0;
    }
    return this.position > start ? value : NaN;
  }

  isAtTokenEnd(): boolean {
    return IS_TOKEN_END[this.bytes[this.position] ?? SPACE] === 1;
  }

  /** Consumes `keyword` if it comes next. */
  skipKeyword(keyword: string): boolean {
    this.peekByte();
    if (!this.hasTextAt(this.position, keyword)) return false;
    this.position += keyword.length;
    return true;
  }

  /** Skips the line end after the `stream` keyword, which some writers pad with a space. */
  skipLineEnd(): void {
    if (this.bytes[this.position] === SPACE) this.position++;
    if (this.bytes[this.position] === CARRIAGE_RETURN) this.position++;
    if (this.bytes[this.position] === LINE_FEED) this.position++;
  }

  readName(): string {
    const start = ++this.position;
    let hash = 0;
    while (!this.isAtTokenEnd())
      hash = (31 * hash + this.bytes[this.position++]!) & NAME_HASH_MASK;
    const recentName = recentNames[hash]!;
    if (
      recentName.length === this.position - start &&
      this.hasTextAt(start, recentName)
    )
      return recentName;

    const name = this.getText(start, this.position);
    if (name.includes("#"))
      return name.replace(/#([\da-f]{2})/gi, (_, digits: string) =>
        decodeCharacter(digits, 16),
      );
    recentNames[hash] = name;
    return name;
  }

  readLiteralString(): string {
    const start = ++this.position;
    for (let depth = 1; depth > 0 && this.position < this.bytes.length;) {
      const byte = this.bytes[this.position++];
      if (byte === BACKSLASH) this.position++;
      else if (byte === LEFT_PARENTHESIS) depth++;
      else if (byte === RIGHT_PARENTHESIS) depth--;
    }
    return this.getText(start, this.position - 1).replace(
      STRING_ESCAPE,
      (_, octalDigits?: string, character: string = "") =>
        octalDigits
          ? decodeCharacter(octalDigits, 8)
          : (ESCAPED_CHARACTERS[character] ?? character),
    );
  }

  readHexString(): string {
    const start = this.position + 1;
    this.position =
      this.bytes.indexOf(GREATER_THAN, start) + 1 || this.bytes.length;
    return this.getText(start, this.position)
      .replace(/[^\da-f]/gi, "")
      .replace(/..?/g, (digits) => decodeCharacter(digits.padEnd(2, "0"), 16));
  }

  private getText(start: number, end: number): string {
    return strFromU8(this.bytes.subarray(start, end), true);
  }

  hasTextAt(position: number, text: string): boolean {
    for (let index = 0; index < text.length; index++)
      if (this.bytes[position + index] !== text.charCodeAt(index)) return false;
    return true;
  }
}
