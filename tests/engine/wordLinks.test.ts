import { createDocx } from "../../dev/fixtures/officeFiles";
import { expect, test } from "../support/engineTest";
import { readPages } from "../support/readPdf";
import { convertDocx, formatField } from "../support/wordFixtures";

test("a hyperlink becomes a link over its text", async ({ runTool }) => {
  const body =
    '<w:p><w:hyperlink r:id="link"><w:r><w:t>Site</w:t></w:r></w:hyperlink></w:p>';

  const { bytes } = await convertDocx(runTool, createDocx(body));

  const [page] = await readPages(bytes);
  const [link] = await page.getAnnotations();
  const [text] = (await page.getTextContent()).items;
  expect(link.url).toBe("https://example.com/");
  expect(link.rect.slice(0, 2)).toEqual(
    text.transform.slice(4).map((position) => expect.closeTo(position, -1)),
  );
});

for (const [description, body, expected] of [
  [
    "a HYPERLINK field",
    formatField('HYPERLINK "https://example.com/?a=1&amp;b=2" \\l "top"', {
      result: "Site",
    }),
    "https://example.com/?a=1&b=2#top",
  ],
  [
    "a HYPERLINK field that starts with a switch",
    formatField('hyperlink \\o "Tip" "https://example.com/"', {
      result: "Site",
    }),
    "https://example.com/",
  ],
  [
    "the text after a bookmark in a HYPERLINK field",
    `<w:p><w:fldSimple w:instr="HYPERLINK https://example.com/"><w:bookmarkStart w:id="1" w:name="_Hlt1"/>
      <w:r><w:t>Site</w:t></w:r><w:bookmarkEnd w:id="1"/></w:fldSimple></w:p>`,
    "https://example.com/",
  ],
  [
    "a simple HYPERLINK field",
    '<w:p><w:fldSimple w:instr="HYPERLINK &quot;mailto:a@example.com&quot;"><w:r><w:t>Mail</w:t></w:r></w:fldSimple></w:p>',
    "mailto:a@example.com",
  ],
]) {
  test(`${description} becomes a link`, async ({ runTool }) => {
    const { bytes } = await convertDocx(runTool, createDocx(body));

    const [page] = await readPages(bytes);
    expect(await page.getAnnotations()).toMatchObject([{ url: expected }]);
  });
}

for (const address of ["javascript:void(0)", "file:///notes.txt"]) {
  test(`a HYPERLINK field to ${address} is no link`, async ({ runTool }) => {
    const body = formatField(`HYPERLINK "${address}"`, { result: "Site" });

    const { bytes } = await convertDocx(runTool, createDocx(body));

    const [page] = await readPages(bytes);
    expect(await page.getAnnotations()).toEqual([]);
  });
}
