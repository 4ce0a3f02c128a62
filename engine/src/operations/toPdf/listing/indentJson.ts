import { ToolError } from "@sheaf/common/errors/ToolError";
import { printParseErrorCode, visit } from "jsonc-parser";

/** Far beyond real data, and far below the depth at which the parser overflows its stack. */
const MAX_DEPTH = 500;

export interface JsonLine {
  depth: number;
  /** The quoted property name that starts the line, or empty. */
  key: string;
  text: string;
}

function createSyntaxError(reason: string, lineIndex: number): ToolError {
  const line = lineIndex + 1;
  return new ToolError("JSON_MALFORMED", `${reason} at line ${line}`, { line });
}

/**
 * Indents from tokens: JSON.parse would round large numbers, reorder integer
 * keys and drop repeated ones. `\u` escapes become the characters they name.
 */
export function indentJson(source: string): JsonLine[] {
  const lines: JsonLine[] = [];
  let current: JsonLine = { depth: 0, key: "", text: "" };
  let depth = 0;

  function startLine(key: string): void {
    current = { depth, key, text: key && ": " };
    lines.push(current);
  }
  function appendValue(text: string): void {
    if (current.text !== ": ") startLine("");
    current.text += text;
  }
  function openContainer(bracket: string, lineIndex: number): void {
    appendValue(bracket);
    if (++depth > MAX_DEPTH)
      throw createSyntaxError(`depth exceeds ${MAX_DEPTH}`, lineIndex);
  }
  function closeContainer(bracket: string): void {
    depth--;
    const isEmpty = current === lines.at(-1) && /[[{]$/.test(current.text);
    if (!isEmpty) startLine("");
    current.text += bracket;
  }

  visit(
    source,
    {
      onObjectBegin: (_offset, _length, line) => openContainer("{", line),
      onArrayBegin: (_offset, _length, line) => openContainer("[", line),
      onObjectEnd: () => closeContainer("}"),
      onArrayEnd: () => closeContainer("]"),
      onObjectProperty: (name) => startLine(JSON.stringify(name)),
      onLiteralValue: (value, offset, length) =>
        appendValue(
          typeof value === "string"
            ? JSON.stringify(value)
            : source.slice(offset, offset + length),
        ),
      onSeparator(separator) {
        if (separator === ",") current.text += separator;
      },
      onComment(offset, length) {
        const text = source.slice(offset, offset + length);
        lines.push({ depth, key: "", text });
      },
      onError(code, _offset, _length, line) {
        throw createSyntaxError(printParseErrorCode(code), line);
      },
    },
    { allowTrailingComma: true },
  );
  return lines;
}
