const ARGUMENT = /"([^"]*)"?|\\.|[^\s"]+/g;
/** The switches of HYPERLINK and SYMBOL that take a value. */
const VALUE_SWITCH = /^\\[flost*]$/;
const FIRST_PRINTABLE_CODE = 0x20;
const SYMBOL_FONT = /^symbol$|dings/i;

export interface Instruction {
  /** In upper case. */
  type: string;
  operand: string;
  switches: Map<string, string>;
}

/** The values stay XML-escaped, and hold no quotation mark. */
export function parseInstruction(xmlText: string): Instruction {
  const tokens = Array.from(
    xmlText.replaceAll("&quot;", '"').matchAll(ARGUMENT),
    ([token, quoted]) => quoted ?? token,
  );
  const operands: string[] = [];
  const switches = new Map<string, string>();
  for (let index = 0; index < tokens.length; index++) {
    const token = tokens[index] ?? "";
    if (VALUE_SWITCH.test(token)) switches.set(token, tokens[++index] ?? "");
    else if (token.startsWith("\\")) switches.set(token, "");
    else operands.push(token);
  }
  const [type = "", operand = ""] = operands;
  return { type: type.toUpperCase(), operand, switches };
}

/** No bookmark's name has a colon, so an anchor can carry a URL without a relationship. */
export function isUrlAnchor(anchor: string): boolean {
  return anchor.includes(":");
}

export function formatLink(
  { operand, switches }: Instruction,
  run: string,
): string {
  const anchor = [operand, switches.get("\\l")].filter(Boolean).join("#");
  return `<w:hyperlink w:anchor="${anchor}">${run}</w:hyperlink>`;
}

export function formatSymbol({ operand, switches }: Instruction): string {
  const fontName = switches.get("\\f") ?? "";
  const code = Number(operand);
  if (!Number.isInteger(code) || code < FIRST_PRINTABLE_CODE) return "";
  const isAnsi = code <= 0xff && !SYMBOL_FONT.test(fontName);
  const codePoint = isAnsi
    ? new TextDecoder("windows-1252").decode(Uint8Array.of(code)).charCodeAt(0)
    : code;
  return `<w:sym w:font="${fontName}" w:char="${codePoint.toString(16).padStart(4, "0")}"/>`;
}
