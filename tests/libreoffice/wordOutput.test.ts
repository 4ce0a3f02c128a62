import { test as base, expect } from "../support/engineTest";
import { BLANK_PAINTERS, createLabelledForm } from "../support/fromPdfFixtures";
import { serverFixture } from "../support/localServer";
import { readPages } from "../support/readPdf";

const test = base.extend(serverFixture);

async function readTextOrigins(bytes) {
  const [page] = await readPages(bytes);
  const { items } = await page.getTextContent();
  return items
    .filter(({ str }) => str.trim())
    .map(({ str, transform }) => [str.trim(), ...transform.slice(4)]);
}

test("LibreOffice shows a form's labels in their printed positions", async ({
  runTool,
  startServer,
}) => {
  const form = await createLabelledForm(BLANK_PAINTERS.boxes);
  const { bytes } = await runTool("pdf-to-word", [form]);

  const response = await (await startServer()).uploadFile("form.docx", bytes);

  expect(await readTextOrigins(await response.arrayBuffer())).toEqual(
    (await readTextOrigins(form)).map(([text, x, y]) => [
      text,
      expect.closeTo(x, 0),
      expect.closeTo(y, 0),
    ]),
  );
});
