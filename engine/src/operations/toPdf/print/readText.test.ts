import fc from "fast-check";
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

test("any lines are the same in every encoding and with every line ending", () => {
  const line = fc
    .fullUnicodeString({ minLength: 1 })
    .filter((text) => !/[\0\r\n]/.test(text));
  fc.assert(
    fc.property(
      fc.array(line),
      fc.constantFrom("\n", "\r\n", "\r"),
      fc.constantFrom("utf8", "utf16le"),
      (lines, ending, encoding) => {
        const bytes = Buffer.from(`\ufeff${lines.join(ending)}`, encoding);

        expect(decodeText(bytes)).toBe(lines.join("\n"));
      },
    ),
  );
});
