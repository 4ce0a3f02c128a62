import { findInlineImageEnd } from "./findInlineImageEnd";

const DELIMITERS = String.raw`\0\t\n\f\r ()<>[\]{}/%`;

export const NAME_PATTERN = `/[^${DELIMITERS}]*`;

/** Matches `operators` as whole tokens, and not as the end of a name. */
export function createOperatorPattern(operators: readonly string[]): string {
  return String.raw`\b(?:${operators.join("|")})(?![^${DELIMITERS}])(?<!${NAME_PATTERN})`;
}

/** Returns text with one character per byte, so that offsets agree. */
export function decodeContent(bytes: Uint8Array): string {
  return new TextDecoder("latin1").decode(bytes);
}

function findStringEnd(content: string, start: number): number {
  let depth = 1;
  let position = start;
  while (depth > 0 && position < content.length) {
    const character = content[position++];
    if (character === "\\") position++;
    else if (character === "(") depth++;
    else if (character === ")") depth--;
  }
  return position;
}

/**
 * Visits each match of `tokenPattern` outside strings, comments and inline images.
 * Path and text operators are most of a page, so the expression skips them natively.
 */
export function forEachToken(
  content: string,
  tokenPattern: string,
  visitToken: (token: string, position: number) => void,
  visitString?: (start: number, end: number) => void,
): void {
  const expression = new RegExp(
    String.raw`\(|%[^\r\n]*|${createOperatorPattern(["ID"])}|${tokenPattern}`,
    "g",
  );
  for (let match; (match = expression.exec(content));) {
    const [token] = match;
    const end = expression.lastIndex;
    if (token === "(") {
      expression.lastIndex = findStringEnd(content, end);
      visitString?.(match.index, expression.lastIndex);
    } else if (token === "ID")
      expression.lastIndex = findInlineImageEnd(content, end);
    else if (!token.startsWith("%")) visitToken(token, match.index);
  }
}
