import { decodeText } from "./readText";

const SAVED_TEXT = "\ufeffAño\r\n日本";

test.each([
  ["UTF-8", Buffer.from(SAVED_TEXT)],
  ["UTF-16LE", Buffer.from(SAVED_TEXT, "utf16le")],
  ["UTF-16BE", Buffer.from(SAVED_TEXT, "utf16le").swap16()],
])("%s with a byte-order mark is decoded", (_encoding, bytes) => {
  expect(decodeText(bytes)).toBe("Año\n日本");
});

test.each([
  ["Windows-1252", Buffer.from("Año", "latin1")],
  ["UTF-16 with no byte-order mark", Buffer.from("Year", "utf16le")],
])("%s is refused instead of garbled", (_encoding, bytes) => {
  expect(() => decodeText(bytes)).toThrow(
    expect.objectContaining({ code: "TEXT_ENCODING_UNSUPPORTED" }),
  );
});
