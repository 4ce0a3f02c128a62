import { escapeMarkup } from "@sheaf/common/text/escapeMarkup";
import { Marked, type MarkedExtension } from "marked";
import markedFootnote from "marked-footnote";

const FRONT_MATTER = /^---\n(\w[\w -]*:[^]*?)\n---\n/;
const MULTIPLICATION = /^\d\*\d/;
const OPENING_TAG = /<([a-z][\w-]*)(?:\s[^<>]*)?(?<!\/)>/gi;
/** The elements that are written without a closing tag. */
const UNCLOSED_TAG_NAME =
  /^(br|hr|img|input|wbr|col|source|link|meta|p|li|dt|dd|tr|td|th)$/i;

/** As markup, a single tilde or an asterisk between digits would turn "5~10" and "2*3" into other numbers. */
const LITERAL_OPERATORS: MarkedExtension = {
  tokenizer: {
    // False selects the default tokenizer, and undefined means no match.
    del: (source) => (source.startsWith("~~") ? false : undefined),
    emStrong: (source, _, previousCharacter = "") =>
      MULTIPLICATION.test(previousCharacter + source.slice(0, 2))
        ? undefined
        : false,
  },
};

/** A tag that `source` never closes, such as `List<String>` or `<your name>`, is text. */
function createPlaceholderExtension(source: string): MarkedExtension {
  const closingTags = new Set(source.toLowerCase().match(/<\/[\w-]+/g));
  const escapePlaceholder = (tag: string, name: string): string =>
    UNCLOSED_TAG_NAME.test(name) ||
    tag.includes("=") ||
    closingTags.has(`</${name.toLowerCase()}`)
      ? tag
      : escapeMarkup(tag);
  return {
    renderer: {
      html: ({ text }) => text.replace(OPENING_TAG, escapePlaceholder),
    },
  };
}

/** Returns HTML that is not yet sanitized. */
export function renderMarkdown(source: string): string {
  const marked = new Marked(
    markedFootnote(),
    LITERAL_OPERATORS,
    createPlaceholderExtension(source),
  );
  // As Markdown, front matter would become a rule and a large heading.
  return marked.parse(source.replace(FRONT_MATTER, "```\n$1\n```\n"), {
    async: false,
  });
}
