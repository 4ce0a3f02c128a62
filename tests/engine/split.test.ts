import { randomBytes } from "node:crypto";
import { createLinkedPdf } from "../support/createLinkedPdf";
import { createNumberedPdf, createPdf } from "../support/createPdf";
import { dumpPdfObjects } from "../support/dumpPdfObjects";
import { encryptPdf } from "../support/encryptPdf";
import { expect, test } from "../support/engineTest";
import { openPdf, readPageTexts } from "../support/readPdf";

const MAX_PART_BYTES = 100_000;

function createPdfWithPageSizes(byteCounts) {
  return createPdf((document) => {
    for (const byteCount of byteCounts) {
      const content = document.context.stream(
        `%${randomBytes(byteCount / 2).toString("hex")}`,
      );
      document
        .addPage()
        .node.addContentStream(document.context.register(content));
    }
  });
}

test("each range becomes a file that is named after it", async ({
  runTool,
}) => {
  const { outputs } = await runTool(
    "split",
    [await createNumberedPdf("A", 5)],
    { mode: "ranges", partRanges: "4-, 2" },
  );

  expect(outputs.map(({ name }) => name)).toEqual([
    "input (4-5).pdf",
    "input (2).pdf",
  ]);
  expect(
    await Promise.all(outputs.map(({ bytes }) => readPageTexts(bytes))),
  ).toEqual([["A4", "A5"], ["A2"]]);
});

test("splitting by bookmarks names each part after its bookmark", async ({
  runTool,
}) => {
  const { outputs } = await runTool("split", [await createLinkedPdf("A")], {
    mode: "bookmarks",
  });

  expect(outputs.map(({ name }) => name)).toEqual(
    [1, 2, 3].map((page) => `input (${page} bookmark-A${page}).pdf`),
  );
});

test("a part stores everything of its own page and nothing of the others", async ({
  runTool,
}) => {
  const { outputs } = await runTool("split", [await createLinkedPdf("A")], {
    mode: "everyPage",
  });

  const markers = new Set(
    (await dumpPdfObjects(outputs[1].bytes)).match(/[a-z]+-A\d|\(A\d\)/g),
  );
  expect(markers).toEqual(
    new Set([
      "(A2)",
      "drawing-A2",
      "layer-A2",
      "bookmark-A2",
      "tag-A2",
      "value-A2",
      "note-A2",
    ]),
  );
});

test("only the first part carries the document's attachments", async ({
  runTool,
}) => {
  const { outputs } = await runTool("split", [await createLinkedPdf("A")], {
    mode: "half",
  });

  expect(await dumpPdfObjects(outputs[0].bytes)).toContain("data.txt");
  expect(await dumpPdfObjects(outputs[1].bytes)).not.toContain("data.txt");
});

test("splitting by size fills each part, and reports the page that cannot fit", async ({
  runTool,
}) => {
  const input = await createPdfWithPageSizes([
    30_000, 30_000, 30_000, 30_000, 150_000, 60_000,
  ]);

  const { outputs, report } = await runTool("split", [input], {
    mode: "size",
    maxPartBytes: MAX_PART_BYTES,
  });

  expect(
    outputs.map(({ name, bytes }) => [name, bytes.length <= MAX_PART_BYTES]),
  ).toEqual([
    ["input (1-3).pdf", true],
    ["input (4).pdf", true],
    ["input (5).pdf", false],
    ["input (6).pdf", true],
  ]);
  expect(report.oversizedPageNumbers).toEqual([5]);
});

test("the parts of a protected file keep its password and respect the size", async ({
  runTool,
}) => {
  const input = await encryptPdf(
    await createPdfWithPageSizes(Array(60).fill(4000)),
    "secret",
  );

  const { outputs } = await runTool(
    "split",
    [input],
    { mode: "size", maxPartBytes: MAX_PART_BYTES },
    { password: "secret" },
  );

  expect(outputs.length).toBeGreaterThan(1);
  for (const { bytes } of outputs) {
    expect(bytes.length).toBeLessThanOrEqual(MAX_PART_BYTES);
    await expect(openPdf(bytes)).rejects.toMatchObject({
      name: "PasswordException",
    });
  }
});
