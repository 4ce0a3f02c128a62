import { randomUUID } from "node:crypto";
import { expect, test } from "@playwright/test";
import { MIME_TYPES } from "@sheaf/common/mimeTypes";
import { detectMimeType } from "@sheaf/engine/queries/detectMimeType";
import fc from "fast-check";
import { createDocx, formatParagraph } from "../../dev/fixtures/officeFiles";
import {
  createMutationArbitrary,
  createTextArbitrary,
  createTruncationArbitrary,
} from "../support/arbitraries";
import { createNumberedPdf } from "../support/createPdf";
import { createMarkedPicture } from "../support/createPictures";
import { addChunkToPng } from "../support/imageFixtures";
import "../support/seedProperties.cjs";

const SAMPLES = {
  pdf: await createNumberedPdf("A", 1),
  docx: createDocx(formatParagraph("Text")),
  png: createMarkedPicture("png").bytes,
  jpg: createMarkedPicture("jpeg").bytes,
};
const fileName = fc.constantFrom("a", "a.pdf", "a.csv", "a.docx", "a.PNG");

function detectType(name, bytes) {
  const file = { id: randomUUID(), name, sizeBytes: bytes.length };
  const readFile = async (_, length) =>
    Uint8Array.from(bytes.subarray(0, length));
  return detectMimeType(file, null, { readFile });
}

for (const [extension, bytes] of Object.entries(SAMPLES)) {
  test(`a ${extension} file is detected under any name`, async () => {
    await fc.assert(
      fc.asyncProperty(fileName, async (name) => {
        expect(await detectType(name, bytes)).toBe(MIME_TYPES[extension]);
      }),
    );
  });

  test(`any damaged ${extension} file gets a type`, async () => {
    const damaged = fc.oneof(
      createTruncationArbitrary(bytes),
      createMutationArbitrary(bytes),
    );
    await fc.assert(
      fc.asyncProperty(fileName, damaged, async (name, content) => {
        expect(await detectType(name, content)).toMatch(/^\w+\/[\w.+-]+$/);
      }),
    );
  });
}

test("any text in a .csv file is CSV, even if it starts like another format", async () => {
  const text = createTextArbitrary([
    "BM",
    "GIF",
    "ID3",
    "MZ",
    "<?xml ",
    "I,",
    "1 0 obj <<",
    "\n",
  ]);
  await fc.assert(
    fc.asyncProperty(text, async (content) => {
      expect(await detectType("a.csv", Buffer.from(content))).toBe(
        MIME_TYPES.csv,
      );
    }),
  );
});

test("an animated PNG is a PNG", async () => {
  const { bytes } = addChunkToPng(
    createMarkedPicture("png"),
    "acTL",
    Buffer.alloc(8),
  );

  expect(await detectType("a.png", bytes)).toBe(MIME_TYPES.png);
});
