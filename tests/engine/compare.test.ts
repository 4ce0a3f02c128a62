import { compareQuery } from "@sheaf/common/queries/layoutQueries";
import { PDFString } from "pdf-lib";
import { createPdf } from "../support/createPdf";
import { addScannedPage } from "../support/createScan";
import { encryptPdf } from "../support/encryptPdf";
import { test as engineTest, expect } from "../support/engineTest";
import { createFormPdf } from "../support/forms";
import { drawRedBox } from "../support/layoutFixtures";
import { openPdf, readPageTexts } from "../support/readPdf";

const PAGE_SIZE = [400, 600];
const CLAUSES = [
  "The rent is 900 euros",
  "Pets are welcome here",
  "Notice takes two months",
];

/** Each page has one text and a running footer. */
function createContract(pageTexts, editLastPage?) {
  return createPdf((document, font) => {
    for (const [index, text] of pageTexts.entries()) {
      const page = document.addPage(PAGE_SIZE);
      page.drawText(text, { x: 50, y: 400, size: 12, font });
      page.drawText(`Page ${index + 1} of ${pageTexts.length}`, {
        x: 170,
        y: 30,
        size: 10,
        font,
      });
    }
    editLastPage?.(document.getPages().at(-1));
  });
}

/** Each page is `{ lines, offset }`, where `offset` displaces the sheet on the scanner. */
function createScannedPdf(pages) {
  return createPdf(async (document) => {
    for (const { lines, offset = 0 } of pages) {
      await addScannedPage(document, PAGE_SIZE, (page, font) =>
        page.drawText(lines.join("\n"), {
          x: 50 + offset,
          y: 400 + offset,
          size: 12,
          font,
        }),
      );
    }
  });
}

/** Each page is a list of `[text, y, size]`, with y from the bottom. */
function createTypesetPdf(pages) {
  return createPdf((document, font) => {
    for (const lines of pages) {
      const page = document.addPage(PAGE_SIZE);
      for (const [text, y, size = 12] of lines)
        page.drawText(text, { x: 50, y, size, font });
    }
  });
}

const summarizeChanges = ({ changes }) =>
  changes.map(({ kind, original, revised }) => [
    kind,
    original.text,
    revised.text,
  ]);

const test = engineTest.extend({
  comparePdfs: ({ app, importFile }, use) =>
    use(async (original, revised) =>
      app.engine.runQuery(compareQuery, await importFile(original), null, {
        attachments: [await importFile(revised)],
      }),
    ),
});

const contract = await createContract(CLAUSES);
const raisedRent = await createContract([
  "The rent is 950 euros",
  ...CLAUSES.slice(1),
]);

test("a changed word is one change, located on its page", async ({
  comparePdfs,
}) => {
  const comparison = await comparePdfs(contract, raisedRent);

  expect(summarizeChanges(comparison)).toEqual([
    ["textReplaced", "900", "950"],
  ]);
  expect(comparison.changes[0].revised.areas).toMatchObject([
    {
      pageIndex: 0,
      rect: { x: expect.closeTo(110, 0), w: expect.closeTo(20, 0) },
    },
  ]);
});

test("an inserted page does not mark the renumbered pages after it", async ({
  comparePdfs,
}) => {
  const comparison = await comparePdfs(
    contract,
    await createContract(["A new cover", ...CLAUSES]),
  );

  expect(summarizeChanges(comparison)).toEqual([
    ["pageAdded", "", "A new cover"],
  ]);
  expect(comparison.pagePairs.map(({ original }) => original)).toEqual([
    null,
    0,
    1,
    2,
  ]);
});

test("a removed page is one change", async ({ comparePdfs }) => {
  const comparison = await comparePdfs(
    contract,
    await createContract(CLAUSES.slice(0, 2)),
  );

  expect(summarizeChanges(comparison)).toEqual([
    ["pageRemoved", CLAUSES[2], ""],
  ]);
});

test("words that only flowed to the next line or page are not changes", async ({
  comparePdfs,
}) => {
  const revised = await createContract([
    "The monthly rent is",
    "900 euros Pets are wel-\ncome here",
    CLAUSES[2],
  ]);

  expect(summarizeChanges(await comparePdfs(contract, revised))).toEqual([
    ["textAdded", "", "monthly"],
  ]);
});

test("a drawing on a page with unchanged text is found", async ({
  comparePdfs,
}) => {
  const revised = await createContract(CLAUSES, (page) =>
    drawRedBox(page, 100, 200, 50, 50),
  );

  expect((await comparePdfs(contract, revised)).changes).toMatchObject([
    {
      kind: "visual",
      revised: {
        anchor: {
          pageIndex: 2,
          rect: { x: expect.closeTo(100, -1), y: expect.closeTo(350, -1) },
        },
      },
    },
  ]);
});

test("in displaced scans, only the inserted page and the changed digit are marked", async ({
  comparePdfs,
}) => {
  const original = await createScannedPdf([{ lines: CLAUSES }]);
  const revised = await createScannedPdf([
    { lines: ["A new cover"] },
    { lines: ["The rent is 940 euros", ...CLAUSES.slice(1)], offset: 3 },
  ]);

  expect((await comparePdfs(original, revised)).changes).toMatchObject([
    { kind: "pageAdded", revised: { anchor: { pageIndex: 0 } } },
    {
      kind: "visual",
      original: {
        anchor: {
          rect: { x: expect.closeTo(116, -1), w: expect.closeTo(10, -1) },
        },
      },
    },
  ]);
});

test("the report of equal files says so", async ({ runTool }) => {
  const { bytes, report } = await runTool("compare", [
    contract,
    await createContract(CLAUSES),
  ]);

  expect(report).toEqual({ changeCount: 0 });
  expect(await readPageTexts(bytes)).toEqual([
    expect.stringContaining("No differences found"),
  ]);
});

test("the report lists the change, shows only its pages and keeps the password", async ({
  runTool,
}) => {
  const password = "secret";

  const { bytes } = await runTool(
    "compare",
    [contract, await encryptPdf(raisedRent, password)],
    {},
    { password },
  );

  await expect(openPdf(bytes)).rejects.toMatchObject({
    name: "PasswordException",
  });
  expect(await readPageTexts(bytes, password)).toEqual([
    expect.stringMatching(/1 change.*− 900 \+ 950/),
    expect.stringMatching(/900 euros.*950 euros/),
  ]);
});

test("a changed field value is found although its appearance is empty", async ({
  comparePdfs,
}) => {
  const createOrder = (value) =>
    createFormPdf((form) =>
      form.addField("total", {
        V: PDFString.of(value),
        AP: { N: form.createAppearance("/Tx BMC EMC") },
      }),
    );

  const comparison = await comparePdfs(
    await createOrder("900 euros"),
    await createOrder("950 euros"),
  );

  expect(summarizeChanges(comparison)).toEqual([
    ["textReplaced", "900", "950"],
  ]);
});

test("a field value that is drawn is one change", async ({ comparePdfs }) => {
  const createOrder = (value) =>
    createFormPdf((form) => form.addField("total", { V: PDFString.of(value) }));

  const comparison = await comparePdfs(
    await createOrder("900"),
    await createOrder(""),
  );

  expect(summarizeChanges(comparison)).toEqual([["textRemoved", "900", ""]]);
});

test("another radio button is one change", async ({ comparePdfs }) => {
  const createOrder = (V) =>
    createFormPdf((form) => form.addRadioGroup("size", ["S", "L"], { V }));

  const comparison = await comparePdfs(
    await createOrder("S"),
    await createOrder("L"),
  );

  expect(summarizeChanges(comparison)).toEqual([["visual", "", ""]]);
});

for (const brokenWord of ["well-\nknown", "COVID-\n19", "and/\nor"])
  test(`a line break inside ${brokenWord.replace("\n", "")} is not a change`, async ({
    comparePdfs,
  }) => {
    const comparison = await comparePdfs(
      await createContract([`The ${brokenWord.replace("\n", "")} rule`]),
      await createContract([`Note: The ${brokenWord} rule`]),
    );

    expect(summarizeChanges(comparison)).toEqual([["textAdded", "", "Note:"]]);
  });

test("a hyphen that is removed within a line is a change", async ({
  comparePdfs,
}) => {
  const comparison = await comparePdfs(
    await createContract(["They re-sign today"]),
    await createContract(["They resign today"]),
  );

  expect(summarizeChanges(comparison)).toEqual([
    ["textReplaced", "re-sign", "resign"],
  ]);
});

test("text that flows past a header of several lines is not a change", async ({
  comparePdfs,
}) => {
  const createLease = (pageTexts) =>
    createTypesetPdf(
      pageTexts.map((text, index) => [
        ["Lease", 580],
        [`Sheet ${index + 1}`, 560],
        ["Acme Ltd", 540],
        [text, 400],
      ]),
    );

  const comparison = await comparePdfs(
    await createLease([CLAUSES[0], CLAUSES[1]]),
    await createLease(["The monthly rent is", `900 euros ${CLAUSES[1]}`]),
  );

  expect(summarizeChanges(comparison)).toEqual([["textAdded", "", "monthly"]]);
});

test("text that flows past a footnote is not a change", async ({
  comparePdfs,
}) => {
  const footnote = ["1 With heating", 100, 9];

  const comparison = await comparePdfs(
    await createTypesetPdf([
      [["The rent1 is 900 euros", 400], footnote],
      [[CLAUSES[1], 400]],
    ]),
    await createTypesetPdf([
      [["The monthly rent1 is", 400], footnote],
      [[`900 euros ${CLAUSES[1]}`, 400]],
    ]),
  );

  expect(summarizeChanges(comparison)).toEqual([["textAdded", "", "monthly"]]);
});

test("amounts at the edge of a page are not taken for page numbers", async ({
  comparePdfs,
}) => {
  const createLedger = (pages) =>
    createTypesetPdf(
      pages.map((amounts) =>
        amounts.map((amount, row) => [String(amount), 580 - 15 * row]),
      ),
    );

  const comparison = await comparePdfs(
    await createLedger([
      [11, 25, 37, 42],
      [58, 63, 79],
    ]),
    await createLedger([
      [11, 99, 25, 37],
      [42, 58, 63, 79],
    ]),
  );

  expect(summarizeChanges(comparison)).toEqual([["textAdded", "", "99"]]);
});
