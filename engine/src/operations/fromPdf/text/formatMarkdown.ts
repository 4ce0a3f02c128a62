import { groupConsecutive } from "@sheaf/common/collections/groupConsecutive";
import type {
  Block,
  ListItem,
  ModelPage,
  Table,
} from "../../../structure/DocumentModel";
import type { Span, SpanStyle } from "../../../structure/PageContent";
import { getText } from "../../../structure/spans";
import { toDataUrl } from "../toDataUrl";
import { groupBlocks } from "./groupBlocks";

/** A final "!" would turn a following link into a picture. */
const INLINE_SYNTAX = /[\\`*_[\]<|~]|&(?=#?\w+;)|!$/g;
const BLOCK_SYNTAX = /^[#>+=:-]|(?<=^\d+)[.)](?!\S)|#$/g;
const UNSAFE_URL_CHARACTERS = /[ ()<>\\|]/g;
const TRIMMED_PART = /\S(.*\S)?/;
/** Emphasis that touches a word is recognized only if it starts and ends on a letter. */
const ALPHANUMERIC_PART = /[\p{L}\p{N}](.*[\p{L}\p{N}\p{M}])?/u;
const LIST_INDENT = "    ";
const HARD_BREAK = "  \n";

function escapeInline(text: string): string {
  return text.replace(/\s+/g, " ").replace(INLINE_SYNTAX, "\\$&");
}

function escapeBlock(markdown: string): string {
  return markdown.replace(BLOCK_SYNTAX, "\\$&");
}

function getEmphasis({ isBold, isItalic }: SpanStyle): string {
  return (isBold ? "**" : "") + (isItalic ? "*" : "");
}

function formatSpans(spans: readonly Span[]): string {
  const runs = groupConsecutive(
    spans,
    (first, second) =>
      first.style.url === second.style.url &&
      getEmphasis(first.style) === getEmphasis(second.style),
  );
  const texts = runs.map((run) => escapeInline(getText(run)));
  const touchesNext = (index: number): boolean =>
    /\S$/.test(texts[index] ?? "") && /^\S/.test(texts[index + 1] ?? "");
  return runs
    .map((run, index) => {
      const { style } = run[0];
      const emphasis = getEmphasis(style);
      const text = texts[index]!.replace(
        touchesNext(index - 1) || touchesNext(index)
          ? ALPHANUMERIC_PART
          : TRIMMED_PART,
        `${emphasis}$&${emphasis}`,
      );
      const url = style.url?.replace(
        UNSAFE_URL_CHARACTERS,
        (character) => `%${character.charCodeAt(0).toString(16)}`,
      );
      return url
        ? text.replace(TRIMMED_PART, (label) => `[${label}](${url})`)
        : text;
    })
    .join("");
}

function formatTable({ rows, columns }: Table): string {
  const [header = [], ...body] = rows.map((row) =>
    row.map((cell) => formatSpans(cell?.spans ?? [])),
  );
  const delimiters = columns.map((_, index) =>
    rows.at(-1)?.[index]?.alignment === "right" ? "---:" : "---",
  );
  return [header, delimiters, ...body]
    .map((cells) => `| ${cells.join(" | ")} |`)
    .join("\n");
}

/** Markdown counts only in digits, so a letter or numeral stays in the item's text. */
function formatListItem({ level, marker, spans }: ListItem): string {
  const bullet = marker.format === "decimal" ? `${marker.ordinal}.` : "-";
  const label =
    marker.format === "bullet" || marker.format === "decimal"
      ? ""
      : `${marker.text} `;
  return `${LIST_INDENT.repeat(level - 1)}${bullet} ${label}${escapeBlock(formatSpans(spans))}`;
}

function formatCode(code: string): string {
  let fence = "```";
  while (code.includes(fence)) fence += "`";
  return `${fence}\n${code}\n${fence}`;
}

/** Pictures are references to data URLs at the end, which keeps the text readable. */
export function formatMarkdown(pages: readonly ModelPage[]): string {
  const definitions: string[] = [];

  function formatBlock(block: Block): string {
    switch (block.kind) {
      case "picture": {
        if (!block.encoded) return escapeBlock(escapeInline(block.text));
        const reference = `[picture-${definitions.length + 1}]`;
        definitions.push(`${reference}: ${toDataUrl(block.encoded)}`);
        return `![${escapeInline(block.text)}]${reference}`;
      }
      case "table":
        return formatTable(block);
      case "listItem":
        return formatListItem(block);
      case "heading":
        return `${"#".repeat(block.level)} ${escapeInline(getText(block.spans)).replace(/#$/, "\\#")}`;
      case "code":
        return formatCode(getText(block.spans));
      default:
        return escapeBlock(formatSpans(block.spans));
    }
  }

  const paragraphs = groupBlocks(pages).map((group) =>
    group
      .map(formatBlock)
      .join(group[0].kind === "listItem" ? "\n" : HARD_BREAK),
  );
  return `${[...paragraphs, ...definitions].filter(Boolean).join("\n\n")}\n`;
}
