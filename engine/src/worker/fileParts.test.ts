import {
  BUFFER_PART_BYTES,
  concatFileViews,
  generateFileParts,
  MAX_RANGE_BYTES,
  MIN_RANGE_BYTES,
  registerFileBuffer,
} from "./fileParts";

const fileBytes = new Uint8Array(MAX_RANGE_BYTES + 100);
registerFileBuffer(fileBytes.buffer, "input");

/** Returns each range, and the length of each buffer. */
function describeParts(chunks) {
  return Array.from(generateFileParts(chunks), (part) =>
    "fileId" in part ? part : part.byteLength,
  );
}

test("chunks are regrouped into full buffers", () => {
  const chunks = [10, 2 * BUFFER_PART_BYTES, 5].map(
    (length) => new Uint8Array(length),
  );

  expect(describeParts(chunks)).toEqual([
    BUFFER_PART_BYTES,
    BUFFER_PART_BYTES,
    15,
  ]);
});

test("a long view of a file becomes ranges between its neighbours", () => {
  const chunks = [new Uint8Array(3), fileBytes.subarray(40), new Uint8Array(2)];

  expect(describeParts(chunks)).toEqual([
    3,
    { fileId: "input", position: 40, length: MAX_RANGE_BYTES },
    { fileId: "input", position: 40 + MAX_RANGE_BYTES, length: 60 },
    2,
  ]);
});

test("a short view of a file is sent as bytes", () => {
  expect(describeParts([fileBytes.subarray(0, 100)])).toEqual([100]);
});

test("a concatenation omits the bytes between its views", () => {
  const bytes = concatFileViews([
    fileBytes.subarray(0, 2),
    fileBytes.subarray(500, 500 + MIN_RANGE_BYTES),
  ]);

  expect(describeParts([bytes])).toEqual([
    2,
    { fileId: "input", position: 500, length: MIN_RANGE_BYTES },
  ]);
});
