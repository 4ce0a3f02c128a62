import { expect, test } from "../support/browserPdfTest";
import { readPageTexts } from "../support/readPdf";
import { searchText } from "../support/searchText";

test("a Hebrew name is found in a line that is mostly Latin", async ({
  app,
  importFile,
  printHtml,
}) => {
  const input = await printHtml(
    "<p dir=rtl>דוד כהן david.cohen@example.co.il תודה רבה לכולם</p>",
  );

  expect(
    await searchText(app, await importFile(input), "דוד כהן"),
  ).toHaveLength(1);
});

test("an email address is removed from an Arabic line", async ({
  runTool,
  printHtml,
}) => {
  const input = await printHtml(
    "<p dir=rtl>البريد الإلكتروني ali_99@example.ae شكرا جزيلا</p>",
    "arabic",
  );

  const { bytes } = await runTool("redact", [input], {
    searchPatterns: ["email"],
  });

  expect((await readPageTexts(bytes)).join()).not.toMatch(/[a-z\d@]/);
});

for (const [number, options] of [
  ["<span dir=ltr>+971 50 123 4567</span>", { searchPatterns: ["phone"] }],
  ["784-1990-1234567-1", { searchTerms: ["784-1990-1234567-1"] }],
])
  test(`${number} is removed from an Arabic line`, async ({
    runTool,
    printHtml,
  }) => {
    const input = await printHtml(
      `<p dir=rtl>رقم الهاتف ${number} شكرا جزيلا</p>`,
      "arabic",
    );

    const { bytes } = await runTool("redact", [input], options);

    expect((await readPageTexts(bytes)).join()).not.toMatch(/\d/);
  });
