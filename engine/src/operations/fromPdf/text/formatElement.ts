import { escapeMarkup } from "@sheaf/common/text/escapeMarkup";

/** An attribute whose value is null or undefined is left out. */
export type Attributes = Record<
  string,
  string | number | boolean | null | undefined
>;

export function formatStartTag(
  tagName: string,
  attributes: Attributes,
): string {
  const pairs = Object.entries(attributes)
    .filter(([, value]) => value !== null && value !== undefined)
    .map(([name, value]) => ` ${name}="${escapeMarkup(String(value))}"`);
  return `<${tagName}${pairs.join("")}>`;
}

/** `markup` must already be escaped. */
export function formatElement(
  tagName: string,
  attributes: Attributes,
  markup: string,
): string {
  return `${formatStartTag(tagName, attributes)}${markup}</${tagName}>`;
}
