import { once } from "node:events";
import { createServer } from "node:http";
import { test as base, expect } from "../support/engineTest";
import { findPixelBounds, isBlack, isSolidRed } from "../support/pixels";
import { readPages, readPageTexts, renderPdfPage } from "../support/readPdf";

const TOOL_IDS = { txt: "text-to-pdf", md: "markdown-to-pdf" };

const test = base.extend({
  convert: ({ runTool }, use) =>
    use((extension, content) =>
      runTool(TOOL_IDS[extension] ?? `${extension}-to-pdf`, [
        { name: `input.${extension}`, bytes: Buffer.from(content) },
      ]),
    ),

  /** A loopback server that records the paths requested from it. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads fixture dependencies from this pattern
  server: async ({}, use) => {
    const requestedPaths = [];
    const server = createServer((request, response) => {
      requestedPaths.push(request.url);
      response.end();
    }).listen(0, "127.0.0.1");
    await once(server, "listening");
    await use({
      url: `http://127.0.0.1:${server.address().port}`,
      requestedPaths,
    });
    server.close();
  },
});

test("markup in a text file stays text", async ({ convert }) => {
  const { bytes } = await convert("txt", "<b>Tom &amp; Jerry</b></pre>");

  expect(await readPageTexts(bytes)).toEqual(["<b>Tom &amp; Jerry</b></pre>"]);
});

test("a form feed starts a page", async ({ convert }) => {
  const { bytes } = await convert("txt", "one\r\n\ftwo\r\n\f");

  expect(await readPageTexts(bytes)).toEqual(["one", "two"]);
});

test("long text wraps within the margins and keeps every word", async ({
  convert,
}) => {
  const text = Array.from({ length: 900 }, (_, index) => `café${index}`).join(
    " ",
  );

  const { bytes } = await convert("txt", text);

  const { x, w } = findPixelBounds(await renderPdfPage(bytes), isBlack);
  expect((await readPageTexts(bytes)).join(" ")).toBe(text);
  expect(x + w).toBeLessThanOrEqual(595 - 54);
});

for (const [extension, content] of [
  ["txt", "<b>שלום</b>"],
  ["json", '"<b>\\u05e9\\u05dc\\u05d5\\u05dd</b>"'],
])
  test(`right-to-left text in a .${extension} file keeps its order`, async ({
    convert,
  }) => {
    const [text] = await readPageTexts(
      (await convert(extension, content)).bytes,
    );

    expect(text).toMatch(/<b> ?שלום ?<\/b>/);
  });

test("text with more than 200,000 lines is refused", async ({ convert }) => {
  await expect(convert("txt", "a\n".repeat(200_001))).rejects.toMatchObject({
    code: "TOO_MANY_LINES",
  });
});

test("Markdown is formatted", async ({ convert }) => {
  const { bytes } = await convert(
    "md",
    "# Title\n\n**bold**\n\n|a|b|\n|-|-|\n|1|2|",
  );

  const [page] = await readPages(bytes);
  const { items } = await page.getTextContent();
  expect(await readPageTexts(bytes)).toEqual(["Title bold a b 1 2"]);
  expect(items[0].height).toBeCloseTo(22, 0);
});

test("JSON keeps a large number as written", async ({ convert }) => {
  const { bytes } = await convert("json", '{"<id>":12345678901234567890}');

  expect(await readPageTexts(bytes)).toEqual([
    '{ "<id>": 12345678901234567890 }',
  ]);
});

test("HTML runs no script and fetches nothing", async ({
  convert,
  server: { url, requestedPaths },
}) => {
  const { bytes, report } = await convert(
    "html",
    `<meta http-equiv="refresh" content="0;url=${url}/refresh"><link rel="stylesheet" href="${url}/link">
     <style>@import "${url}/import"; p { background: url(${url}/background) }</style>
     <p>Invoice <img src="${url}/image" alt="Logo" onerror="document.write('ran')"></p>
     <iframe src="${url}/frame"></iframe><script>document.write("ran")</script>`,
  );

  expect(await readPageTexts(bytes)).toEqual(["Invoice Logo"]);
  expect(requestedPaths).toEqual([]);
  expect(report).toEqual({ linkedPictureCount: 1 });
});

test("HTML keeps its own styles and backgrounds", async ({ convert }) => {
  const { bytes } = await convert(
    "html",
    "<style>div { width: 60pt; height: 30pt; background: red }</style><div>a</div>",
  );

  expect(findPixelBounds(await renderPdfPage(bytes), isSolidRed)).toEqual({
    x: 54,
    y: 54,
    w: 60,
    h: 30,
  });
});

test("an SVG stays vector on a page of its own size", async ({ convert }) => {
  const { bytes } = await convert(
    "svg",
    '<svg viewBox="0 0 400 200"><circle r="50"/><text x="90" y="90">Label</text></svg>',
  );

  const [page] = await readPages(bytes);
  expect(page.view.map(Math.round)).toEqual([0, 0, 300, 150]);
  expect(await readPageTexts(bytes)).toEqual(["Label"]);
  expect(bytes.includes("/Subtype /Image")).toBe(false);
});

test("an SVG runs no script and fetches nothing", async ({
  convert,
  server: { url, requestedPaths },
}) => {
  const { bytes } = await convert(
    "svg",
    `<svg xmlns="http://www.w3.org/2000/svg"><style>@import "${url}/import";</style>
     <image href="${url}/image" width="200" height="200"/><text y="40">Label</text>
     <script>document.querySelector("text").textContent = "ran"</script></svg>`,
  );

  expect(await readPageTexts(bytes)).toEqual(["Label"]);
  expect(requestedPaths).toEqual([]);
});

test("a truncated SVG is refused", async ({ convert }) => {
  await expect(
    convert("svg", '<svg viewBox="0 0 9 9"><path d="M0'),
  ).rejects.toMatchObject({ code: "SVG_MALFORMED" });
});

test("every page of a CSV table starts with its header", async ({
  convert,
}) => {
  const records = Array.from(
    { length: 70 },
    (_, index) => `00${index};${index % 5 ? "=1+1" : '"two\nlines"'}`,
  );

  const { bytes } = await convert("csv", ["Code;Note", ...records].join("\n"));

  const texts = await readPageTexts(bytes);
  expect(texts.map((text) => text.slice(0, 10))).toEqual([
    "Code Note ",
    "Code Note ",
  ]);
  expect(texts.map((text) => text.slice(10)).join(" ")).toBe(
    records.join(" ").replace(/[;\n]/g, " ").replaceAll('"', ""),
  );
});

test("a CSV too wide for a page loses no cell", async ({ convert }) => {
  const cells = Array.from({ length: 80 }, (_, index) => `cell${index}`);

  const { bytes } = await convert(
    "csv",
    `${cells.slice(0, 40)}\n${cells.slice(40)}`,
  );

  expect((await readPageTexts(bytes)).join(" ").split(" ").sort()).toEqual(
    cells.sort(),
  );
});

for (const text of [
  "5~10 km or 20~30 km",
  "A box of 20*30*40 cm",
  "Send List<String> to <your name>",
]) {
  test(`Markdown prints "${text}" as typed`, async ({ convert }) => {
    const { bytes } = await convert("md", text);

    expect(await readPageTexts(bytes)).toEqual([text]);
  });
}

test("a Markdown footnote is printed", async ({ convert }) => {
  const { bytes } = await convert("md", "Dues[^1]\n\n[^1]: Estimated");

  expect((await readPageTexts(bytes)).join()).toContain("Estimated");
});

test("a scroll area prints all of its content", async ({ convert }) => {
  const { bytes } = await convert(
    "html",
    `<style>main { height: 100vh; overflow: hidden } div { height: 5em; overflow-y: auto }</style>
    <main><div>${"<p>Row</p>".repeat(60)}<p>Total</p></div></main>`,
  );

  expect((await readPageTexts(bytes)).at(-1)).toContain("Total");
});

test("a wide table with nowrap cells keeps its last column", async ({
  convert,
}) => {
  const { bytes } = await convert(
    "html",
    `<table><tr>${"<td nowrap>a b c d e f g h i j".repeat(15)}<td>Z</table>`,
  );

  expect((await readPageTexts(bytes)).join()).toContain("Z");
});

const LONG_LINE = `${"word ".repeat(300)}Total`;

for (const [description, html] of [
  ["a text area", `<textarea>${"Row\n".repeat(99)}Total</textarea>`],
  ["a text field", `Notes <input value="${LONG_LINE}">`],
  ["a wide block", '<p style="width: 2000px" align="right">Total</p>'],
  [
    "a block with a minimum width",
    '<p style="min-width: 120em" align="right">Total</p>',
  ],
  [
    "a wide table",
    '<table width="2000"><tr><td width="1900">A<td>Total</table>',
  ],
  [
    "a wide row of cards",
    `<div style="display: flex">${'<p style="flex: 0 0 300px">Card</p>'.repeat(7)}Total</div>`,
  ],
  [
    "a wide drawing",
    '<svg width="2000" height="50"><text x="1900" y="20">Total</text></svg>',
  ],
  ["an unwrapped line", `<p style="white-space: nowrap">${LONG_LINE}</p>`],
]) {
  test(`${description} is printed to its end`, async ({ convert }) => {
    const { bytes } = await convert("html", html);

    expect((await readPageTexts(bytes)).at(-1)).toContain("Total");
  });
}

for (const [description, html] of [
  [
    "text area",
    `<style>textarea { display: none }</style><textarea>${LONG_LINE}</textarea>`,
  ],
  ["custom element", "<app-menu hidden>Secret</app-menu>"],
]) {
  test(`a hidden ${description} is not printed`, async ({ convert }) => {
    const { bytes } = await convert("html", `<p>Report</p>${html}`);

    expect(await readPageTexts(bytes)).toEqual(["Report"]);
  });
}
