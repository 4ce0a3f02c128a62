/** What precedes each child of a MathML element in linear notation. */
const CHILD_PREFIXES: Partial<Record<string, string[]>> = {
  mfrac: ["", "/"],
  msub: ["", "_"],
  msup: ["", "^"],
  msubsup: ["", "_", "^"],
  munder: ["", "_"],
  mover: ["", "^"],
  munderover: ["", "_", "^"],
};
const CHILD_SEPARATORS: Partial<Record<string, string>> = {
  mtable: "; ",
  mtr: " ",
};
/** One symbol, number or name, or a group that has its own brackets. */
const OPERAND = /^(.?|[\d.]+|\p{L}+|\([^()]*\))$/u;

function formatOperand(text: string): string {
  return OPERAND.test(text) ? text : `(${text})`;
}

function formatElement(element: Element): string {
  const { localName, children } = element;
  if (localName === "mphantom" || localName === "mspace") return " ";
  if (children.length === 0) return element.textContent ?? "";
  const parts = Array.from(children, formatElement);
  const operands = parts.map((part) => formatOperand(part.trim()));
  if (localName === "msqrt") return `√${formatOperand(parts.join("").trim())} `;
  if (localName === "mroot") return `${operands[0]}^(1/${operands[1]}) `;
  if (parseFloat(element.getAttribute("linethickness") ?? "") === 0)
    return operands.join("¦");
  const prefixes = CHILD_PREFIXES[localName];
  return prefixes
    ? `${operands.map((text, index) => text && prefixes[index] + text).join("")} `
    : parts.join(CHILD_SEPARATORS[localName] ?? "");
}

/** Returns an equation as one line of plain text, such as "E=mc^2". */
export function formatEquation(mathMl: string): string {
  const { body } = new DOMParser().parseFromString(mathMl, "text/html");
  return formatElement(body)
    .replace(/\p{Default_Ignorable_Code_Point}/gu, " ")
    .replace(/\s+/g, " ")
    .replace(/ ?([-+=×]) ?| (\))/g, "$1$2")
    .trim();
}
