import {
  BUFFER_PART_BYTES,
  concatFileViews,
  generateFileParts,
  MAX_INLINE_BYTES,
  MAX_RANGE_BYTES,
  MIN_RANGE_BYTES,
  registerFileBuffer,
} from "./fileParts";

const fileBytes = new Uint8Array(MAX_RANGE_BYTES + 100);
registerFileBuffer(fileBytes.buffer, "input");

/** Returns each list of segments, and the length of each buffer. */
function describeParts(chunks) {
  return Array.from(generateFileParts(chunks), (part) =>
    Array.isArray(part) ? part : part.byteLength,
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

const shortView = fileBytes.subarray(500, 500 + MIN_RANGE_BYTES);
const shortRange = { fileId: "input", position: 500, length: MIN_RANGE_BYTES };

test("a long view of a file becomes several parts", () => {
  expect(describeParts([fileBytes.subarray(40)])).toEqual([
    [{ fileId: "input", position: 40, length: MAX_RANGE_BYTES }],
    [{ fileId: "input", position: 40 + MAX_RANGE_BYTES, length: 60 }],
  ]);
});

test("ranges and the few bytes between them are one part", () => {
  expect(describeParts([shortView, Uint8Array.of(0, 255), shortView])).toEqual([
    [shortRange, "\0\xff", shortRange],
  ]);
});

test("a view that would need its own message joins the buffer before it", () => {
  const longBuffer = new Uint8Array(MAX_INLINE_BYTES + 1);

  expect(describeParts([shortView, longBuffer, shortView])).toEqual([
    [shortRange],
    longBuffer.length + shortView.length,
  ]);
});

test("a short view of a file is sent as bytes", () => {
  expect(describeParts([fileBytes.subarray(0, 100)])).toEqual([100]);
});

test("a concatenation omits the bytes between its views", () => {
  const bytes = concatFileViews([fileBytes.subarray(0, 2), shortView]);

  expect(describeParts([bytes])).toEqual([["\0\0", shortRange]]);
});
