import { degrees } from "pdf-lib";
import { createPdf } from "../support/createPdf";
import { expect, test } from "../support/engineTest";
import { readPageTexts } from "../support/readPdf";
import { createLetter, createPages, NAME } from "../support/redactFixtures";

const EMAIL = { searchPatterns: ["email"] };
const PHONE = { searchPatterns: ["phone"] };
const CARD = { searchPatterns: ["card"] };

for (const [description, address] of Object.entries({
  "between two letters of its name": "margaret.hamilton\nsmith@acme.com",
  "after a name without punctuation": "margarethamilton\n@acme.com",
  "after a capitalized name": "Katherine.\nKowalski\n@web.de",
  "inside a subdomain": "li.ng@mail.univ\nersity.edu",
  "before a country code": "ada@acme.com\n.au",
  "over six lines": "moham\nmedvand\nenberg@\ninternatio\nnalholdin\ngs.org",
}))
  test(`an address that wraps ${description} is removed whole`, async ({
    runTool,
  }) => {
    const input = await createLetter(`To:\n${address}\nRegards`);

    const { bytes } = await runTool("redact", [input], EMAIL);

    expect(await readPageTexts(bytes)).toEqual(["To: Regards"]);
  });

test("a wrapped address is removed whole from a rotated page", async ({
  runTool,
}) => {
  const input = await createLetter(
    "To:\nmargaret.hamilton\nsmith@acme.com",
    (_, page) => page.setRotation(degrees(90)),
  );

  const { bytes } = await runTool("redact", [input], EMAIL);

  expect(await readPageTexts(bytes)).toEqual(["To:"]);
});

for (const [before, after] of [
  ["Administrator", "Berlin"],
  ["www.example.de", "www.example.de"],
  ["030-12345678", "or call us"],
  ["Please write to our representatives", "030-12345678"],
])
  test(`"${before}" above an address and "${after}" below it stay`, async ({
    runTool,
  }) => {
    const input = await createLetter(`${before}\nada@web.de\n${after}`);

    const { bytes } = await runTool("redact", [input], EMAIL);

    expect(await readPageTexts(bytes)).toEqual([`${before} ${after}`]);
  });

test("an address that a page's end cuts off is removed", async ({
  runTool,
}) => {
  const input = await createPages(["Ada li.lee@outloo 12", "Totals"]);

  const { bytes } = await runTool("redact", [input], EMAIL);

  expect(await readPageTexts(bytes)).toEqual(["Ada 12", "Totals"]);
});

test("an address that wraps at the top of a page takes nothing from the previous page", async ({
  runTool,
}) => {
  const input = await createPages(["Ada\nLondon", "To:\nbob\n@acme.com"]);

  const { bytes } = await runTool("redact", [input], EMAIL);

  expect(await readPageTexts(bytes)).toEqual(["Ada London", "To:"]);
});

test("a card number that wraps in a cell is removed", async ({ runTool }) => {
  const input = await createLetter("Visa\n41111111\n11111111");

  const { bytes } = await runTool("redact", [input], CARD);

  expect(await readPageTexts(bytes)).toEqual(["Visa"]);
});

test("two cells of a row are no card number", async ({ runTool }) => {
  const input = await createPdf((document) => {
    const page = document.addPage();
    page.drawText("41111111", { x: 50, y: 300, size: 14 });
    page.drawText("11111111", { x: 250, y: 300, size: 14 });
  });

  await expect(runTool("redact", [input], CARD)).rejects.toMatchObject({
    code: "NO_MATCHES",
  });
});

for (const phone of [
  "07700\n900123",
  "+55 11\n91234-5678",
  "+49151\n234567\n89",
  "612 34 56\n78",
])
  test(`the wrapped phone number ${JSON.stringify(phone)} is removed whole`, async ({
    runTool,
  }) => {
    const input = await createLetter(`Call:\n${phone}\nToday`);

    const { bytes } = await runTool("redact", [input], PHONE);

    expect(await readPageTexts(bytes)).toEqual(["Call: Today"]);
  });

test("a street number below a phone number stays", async ({ runTool }) => {
  const input = await createLetter("+44 20 7946 0958\n12 High Street");

  const { bytes } = await runTool("redact", [input], PHONE);

  expect(await readPageTexts(bytes)).toEqual(["12 High Street"]);
});

test("a column of numbers is no phone number", async ({ runTool }) => {
  const input = await createLetter("120\n340\n560");

  await expect(runTool("redact", [input], PHONE)).rejects.toMatchObject({
    code: "NO_MATCHES",
  });
});

test("a card number that wraps between two vertically centered cells is removed", async ({
  runTool,
}) => {
  const input = await createPdf((document) => {
    const page = document.addPage();
    page.drawText("Ada", { x: 50, y: 293, size: 14 });
    page.drawText("41111111\n11111111", {
      x: 90,
      y: 300,
      size: 14,
      lineHeight: 14,
    });
    page.drawText("Visa", { x: 165, y: 293, size: 14 });
  });

  const { bytes } = await runTool("redact", [input], CARD);

  expect(await readPageTexts(bytes)).toEqual(["Ada Visa"]);
});

/** Writes each line across all the columns, as report generators and OCR do. */
function createTable(lines) {
  return createPdf((document) => {
    const page = document.addPage();
    lines.forEach((cells, lineIndex) =>
      cells.forEach((text, columnIndex) =>
        page.drawText(text, {
          x: 50 + 80 * columnIndex,
          y: 300 - 16 * lineIndex,
          size: 14,
        }),
      ),
    );
  });
}

test("a name that wraps in a table written line by line is removed", async ({
  runTool,
}) => {
  const input = await createTable([
    ["Paid to", "Ada", "London"],
    ["account", "Lovelace", "England"],
  ]);

  const { bytes } = await runTool("redact", [input], NAME);

  expect(await readPageTexts(bytes)).toEqual([
    "Paid to London account England",
  ]);
});

test("a name's words in different columns are no match", async ({
  runTool,
}) => {
  const input = await createTable([
    ["Paid to", "Ada", "London"],
    ["account", "King", "Lovelace"],
  ]);

  await expect(runTool("redact", [input], NAME)).rejects.toMatchObject({
    code: "NO_MATCHES",
  });
});
