import { createNumberedPdf } from "../support/createPdf";
import { expect, test } from "../support/engineTest";
import { readPageTexts } from "../support/readPdf";

function formatPage(objectNumber, text) {
  const content = `BT /F 20 Tf 50 50 Td (${text}) Tj ET`;
  return `${objectNumber} 0 obj <</Type/Page/Parent 2 0 R/Contents ${objectNumber + 1} 0 R>> endobj
${objectNumber + 1} 0 obj <</Length ${content.length}>> stream\n${content}\nendstream endobj`;
}

/** Its page tree lists the pages in another order than the file does. It has no cross-references. */
const SOURCE = `%PDF-1.4
1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj
2 0 obj <</Type/Pages/Count 3/Kids[5 0 R 3 0 R 7 0 R]/MediaBox[0 0 200 200]/Resources<</Font<</F 9 0 R>>>>>> endobj
${formatPage(3, "two")}
${formatPage(5, "one")}
${formatPage(7, "three")}
9 0 obj <</Type/Font/Subtype/Type1/BaseFont/Courier>> endobj
`;
const TRAILER =
  "xref\n0 2\n0000000000 65535 f \n0000000999 00000 n \ntrailer <</Root 1 0 R>>\nstartxref\n7\n%%EOF";

const DAMAGED_SOURCES = {
  "bad cross-references": SOURCE + TRAILER,
  "junk around it":
    "junk ".repeat(1000) + SOURCE + TRAILER + "\0junk".repeat(1000),
  "no trailer": SOURCE,
  "no header or catalog": SOURCE.slice(SOURCE.indexOf("2 0 obj")),
  "wrong stream lengths": SOURCE.replace(/Length \d+/g, "Length 3") + TRAILER,
};

for (const [damage, source] of Object.entries(DAMAGED_SOURCES)) {
  test(`every page of a file with ${damage} is recovered in order`, async ({
    runTool,
  }) => {
    const { bytes, report } = await runTool("repair", [Buffer.from(source)]);

    expect(await readPageTexts(bytes)).toEqual(["one", "two", "three"]);
    expect(report).toEqual({
      recoveredPageCount: 3,
      incompletePageCount: 0,
      lostPageCount: 0,
    });
  });
}

test("a truncated file gives its remaining pages in a substitute font, and counts the lost one", async ({
  runTool,
}) => {
  const { bytes, report } = await runTool("repair", [
    Buffer.from(SOURCE.slice(0, SOURCE.indexOf("(three)"))),
  ]);

  expect(await readPageTexts(bytes)).toEqual(["one", "two"]);
  expect(report).toEqual({
    recoveredPageCount: 2,
    incompletePageCount: 2,
    lostPageCount: 1,
  });
});

test("the newest revision of an object wins", async ({ runTool }) => {
  const { bytes } = await runTool("repair", [
    Buffer.from(SOURCE + formatPage(3, "revised")),
  ]);

  expect(await readPageTexts(bytes)).toEqual(["one", "revised", "three"]);
});

test("pages inside an object stream are recovered without its cross-reference stream", async ({
  runTool,
}) => {
  const input = Buffer.from(await createNumberedPdf("A", 2));

  const { bytes } = await runTool("repair", [
    input.subarray(0, input.lastIndexOf("/XRef")),
  ]);

  expect(await readPageTexts(bytes)).toEqual(["A1", "A2"]);
});

test("content streams become pages when every page object is lost", async ({
  runTool,
}) => {
  const input = Buffer.from(await createNumberedPdf("A", 2));

  const { bytes } = await runTool("repair", [
    input.subarray(0, input.indexOf("/ObjStm")),
  ]);

  expect(await readPageTexts(bytes)).toEqual(["A1", "A2"]);
});

test("a file with no page left fails with NOTHING_RECOVERED", async ({
  runTool,
}) => {
  const input = Buffer.from(SOURCE.slice(0, SOURCE.indexOf("3 0 obj")));

  await expect(runTool("repair", [input])).rejects.toMatchObject({
    code: "NOTHING_RECOVERED",
  });
});
