export const POINTS_PER_PIXEL = 0.75;
/** In font sizes. */
export const LINE_HEIGHT = 1.45;
export const KEY_COLOR = "#0550ae";
/** In columns, for each level and for the wrapped part of a line. */
export const JSON_INDENT = 2;

/** Fonts of iOS, then of Android and desktops. The system adds fallbacks for other scripts. */
export const FONT_STACKS = {
  sans: '"Helvetica Neue", "Liberation Sans", sans-serif',
  serif: 'Georgia, "Noto Serif", serif',
  mono: 'Menlo, "Liberation Mono", monospace',
};

const DIRECTION_STYLES = `
p, li, h1, h2, h3, h4, h5, h6, th, td, pre { unicode-bidi: plaintext }`;

export const TEXT_STYLES = `${DIRECTION_STYLES}
pre { margin: 0; font: inherit; white-space: pre-wrap }
section + section { break-before: page }`;

export const JSON_STYLES = `
body { white-space: pre-wrap }
div { padding-left: ${JSON_INDENT}ch; text-indent: -${JSON_INDENT}ch }
b { color: ${KEY_COLOR}; font-weight: normal; unicode-bidi: isolate }`;

/** Paper does not scroll, so whatever is wide must wrap or shrink. */
export const HTML_STYLES = `
img { max-width: 100%; object-fit: contain }
pre { white-space: pre-wrap !important; overflow: visible !important; max-height: none !important }
table:has(td:nth-child(8)) { overflow-wrap: anywhere }
table:has(td:nth-child(8)) :is(td, th) { white-space: normal !important }
h1, h2, h3, h4, h5, h6 { break-after: avoid }`;

export const MARKDOWN_STYLES = `${HTML_STYLES}${DIRECTION_STYLES}
body { color: #1f2328 }
body > :first-child { margin-top: 0 }
h1, h2, h3, h4, h5, h6 { margin: 1.3em 0 0.5em; line-height: 1.25 }
h1, h2 { padding-bottom: 0.25em; border-bottom: 1px solid #d1d9e0 }
p, ul, ol, table, pre, blockquote { margin: 0 0 0.9em }
li > ul, li > ol { margin-bottom: 0 }
li:has(> input) { list-style: none }
li > input { margin: 0 0.3em 0 -1.5em }
a { color: #0550ae }
img { max-height: 90vh }
code { font: 0.88em ${FONT_STACKS.mono} }
:not(pre) > code { padding: 0.1em 0.3em; border-radius: 4px; background: #eff1f3 }
pre { padding: 0.9em; border-radius: 6px; background: #f6f8fa; font-family: inherit }
blockquote { padding: 0 1em; border-inline-start: 3px solid #d1d9e0; color: #59636e }
hr { margin: 1.5em 0; border: 0; border-top: 1px solid #d1d9e0 }
table { border-collapse: collapse }
tr { break-inside: avoid }
th, td { padding: 0.35em 0.7em; border: 1px solid #d1d9e0 }
.footnotes { border-top: 1px solid #d1d9e0; padding-top: 0.9em; font-size: 0.88em }
.footnotes > h2, [data-footnote-backref] { display: none }
th { background: #f6f8fa }
th:not([align]) { text-align: start }`;
