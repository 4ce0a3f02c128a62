import { strFromU8 } from "fflate";
import {
  BACKSLASH,
  CARRIAGE_RETURN,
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

function decodeCharacter(digits: string, radix: number): string {
  return String.fromCharCode(parseInt(digits, radix) & 0xff);
}

/** Reads PDF tokens. The strings that it returns have one character per byte. */
export class Lexer {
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
      if (byte === PERCENT) isInComment = true;
      else if (byte === LINE_FEED || byte === CARRIAGE_RETURN)
        isInComment = false;
      else if (!isInComment && !IS_WHITESPACE[byte]) return byte;
    }
  }

  /** Reads a keyword or a number. At a delimiter it returns an empty string. */
  readToken(): string {
    this.peekByte();
    return this.readRegularCharacters();
  }

  /** Consumes `keyword` if it comes next. */
  skipKeyword(keyword: string): boolean {
    this.peekByte();
    for (let index = 0; index < keyword.length; index++) {
      if (this.bytes[this.position + index] !== keyword.charCodeAt(index))
        return false;
    }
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
    this.position++;
    const name = this.readRegularCharacters();
    return name.includes("#")
      ? name.replace(/#([\da-f]{2})/gi, (_, digits: string) =>
          decodeCharacter(digits, 16),
        )
      : name;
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

  private readRegularCharacters(): string {
    let text = "";
    for (; ; this.position++) {
      const byte = this.bytes[this.position];
      if (byte === undefined || IS_TOKEN_END[byte]) return text;
      text += String.fromCharCode(byte);
    }
  }
}
