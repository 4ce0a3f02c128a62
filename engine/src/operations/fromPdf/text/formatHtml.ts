import { groupConsecutive } from "@sheaf/common/collections/groupConsecutive";
import { BLACK } from "@sheaf/common/color/namedColors";
import { escapeMarkup } from "@sheaf/common/text/escapeMarkup";
import {
  isTextBlock,
  type Block,
  type ListItem,
  type ModelPage,
  type Picture,
  type Table,
  type TextBlock,
} from "../../../structure/DocumentModel";
import { continuesList } from "../../../structure/listMarkers";
import type { Span } from "../../../structure/PageContent";
import { ensureLegibleColors, getText } from "../../../structure/spans";
import { hasHeaderRow } from "../../../structure/tables/joinTables";
import { toDataUrl } from "../toDataUrl";
import { toPixels } from "../units";
import { formatElement, formatStartTag } from "./formatElement";
import { groupBlocks } from "./groupBlocks";

const LIST_TYPES = { decimal: null, lowerLetter: "a", lowerRoman: "i" };
const HEAD = `<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
<style>
body { max-width: 48rem; margin: 2rem auto; padding: 0 1rem; font: 1rem/1.55 system-ui, sans-serif; color: #111; background: #fff; overflow-wrap: break-word }
h1, h2, h3, h4, h5, h6 { margin: 1.5em 0 0.5em; line-height: 1.25 }
h5, h6 { font-size: 1em }
header, footer, aside { margin: 1em 0; font-size: 0.8em; color: #555 }
figure, pre { margin: 1.25em 0; overflow-x: auto }
img { max-width: 100%; height: auto }
table { border-collapse: collapse; font-size: 0.9em; font-variant-numeric: tabular-nums }
th, td { border: 1px solid #ccc; padding: 0.3em 0.6em; text-align: start; vertical-align: top }
</style>`;

function formatStyle(properties: Record<string, string | null>): string | null {
  return (
    Object.entries(properties)
      .filter(([, value]) => value)
      .map(([name, value]) => `${name}: ${value}`)
      .join("; ") || null
  );
}

function formatSpan({ text, style }: Span): string {
  const { color } = style;
  let html = escapeMarkup(text)
    .replaceAll("\n", "<br>\n")
    .replaceAll("\t", " &emsp;");
  if (style.script)
    html = formatElement(
      style.script === "superscript" ? "sup" : "sub",
      {},
      html,
    );
  if (style.isItalic) html = formatElement("em", {}, html);
  if (style.isBold) html = formatElement("strong", {}, html);
  if (style.url) return formatElement("a", { href: style.url }, html);
  if (style.isUnderlined) html = formatElement("u", {}, html);
  return color === BLACK
    ? html
    : formatElement("span", { style: formatStyle({ color }) }, html);
}

function formatSpans(
  spans: readonly Span[],
  fillColor: string | null = null,
): string {
  return ensureLegibleColors(spans, fillColor).map(formatSpan).join("");
}

function formatTable(table: Table): string {
  const rows = table.rows.map((row, rowIndex) => {
    const tagName = rowIndex === 0 && hasHeaderRow(table) ? "th" : "td";
    const cells = row
      .filter((cell) => cell !== null)
      .map(({ spans, columnSpan, rowSpan, alignment, fillColor }) =>
        formatElement(
          tagName,
          {
            colspan: columnSpan > 1 ? columnSpan : null,
            rowspan: rowSpan > 1 ? rowSpan : null,
            style: formatStyle({
              "text-align": alignment === "left" ? null : alignment,
              background: fillColor,
            }),
          },
          formatSpans(spans, fillColor),
        ),
      );
    return `<tr>${cells.join(" ")}</tr>\n`;
  });
  return `<figure><table>\n${rows.join("")}</table></figure>`;
}

function formatPicture({ encoded, text, rect }: Picture): string {
  if (!encoded) return text && formatElement("p", {}, escapeMarkup(text));
  const [width, height] = [rect.w, rect.h].map(toPixels);
  return formatElement(
    "figure",
    {},
    formatStartTag("img", {
      alt: text,
      width,
      height,
      src: toDataUrl(encoded),
    }),
  );
}

function formatLists(items: readonly ListItem[], level: number): string {
  const branches = groupConsecutive(items, (_, item) => item.level > level);
  const lists = groupConsecutive(branches, ([previous], [item]) =>
    continuesList(previous.marker, item.marker),
  );
  return lists
    .map((list) => {
      const entries = list.map(
        ([item, ...nestedItems]) =>
          `<li>${formatSpans(item.spans)}${formatLists(nestedItems, level + 1)}</li>\n`,
      );
      const { format, ordinal } = list[0][0].marker;
      const numbering =
        format === "bullet"
          ? null
          : { type: LIST_TYPES[format], start: ordinal > 1 ? ordinal : null };
      return formatElement(
        numbering ? "ol" : "ul",
        { dir: "auto", ...numbering },
        `\n${entries.join("")}`,
      );
    })
    .join("\n");
}

function getTagName(block: TextBlock): string {
  if (block.kind === "heading") return `h${block.level}`;
  return block.kind === "paragraph" ? "p" : block.kind;
}

function formatGroup(group: [Block, ...Block[]]): string {
  const [block] = group;
  switch (block.kind) {
    case "picture":
      return formatPicture(block);
    case "table":
      return formatTable(block);
    case "listItem":
      return formatLists(
        group.filter((item) => item.kind === "listItem"),
        1,
      );
    case "code":
      return `<pre><code>${escapeMarkup(getText(block.spans))}</code></pre>`;
    default: {
      const { alignment } = block.format;
      const style = formatStyle({
        "text-align":
          alignment === "center" || alignment === "right" ? alignment : null,
      });
      const lines = group
        .filter(isTextBlock)
        .map(({ spans }) => formatSpans(spans));
      return formatElement(
        getTagName(block),
        { dir: "auto", style },
        lines.join("<br>\n"),
      );
    }
  }
}

/** One self-contained page that reflows on a phone, runs no script and fetches nothing. */
export function formatHtml(pages: readonly ModelPage[], title: string): string {
  const body = groupBlocks(pages).map(formatGroup).join("\n");
  return `<!doctype html>\n<html>\n<head>\n${HEAD}\n<title>${escapeMarkup(title)}</title>\n</head>\n<body>\n${body}\n</body>\n</html>\n`;
}
