import fc from "fast-check";
import { createTextArbitrary } from "../../../../tests/support/arbitraries";
import { getOutcome } from "../../../../tests/support/getOutcome";
import { formatValue } from "./formatValue";
import { Parser } from "./Parser";
import { ByteString } from "./values";

function parseText(text) {
  return new Parser(
    Buffer.from(text, "latin1"),
    0,
    (objectNumber) => `object${objectNumber}`,
  ).readObjectBody();
}

test("every name, string and number survives formatting and parsing", () => {
  const binary = fc
    .uint8Array()
    .map((bytes) => Buffer.from(bytes).toString("latin1"));
  const value = fc.oneof(
    binary,
    binary.map((text) => new ByteString(text)),
    fc.integer(),
    fc.integer().map((integer) => integer / 1e9),
  );

  fc.assert(
    fc.property(fc.array(value), (values) => {
      expect(parseText(formatValue(values, {}))).toEqual(values);
    }),
  );
});

test("references are told apart from the numbers around them", () => {
  expect(parseText("[1 2 0 R 3 % comment\n4 -.5]")).toEqual([
    1,
    "object2",
    3,
    4,
    -0.5,
  ]);
});

test("string escapes, line continuations and odd hex digits are decoded", () => {
  expect(
    parseText("[(a(b)\\051\\n\\\r\nc) <41 4>]").map(({ binary }) => binary),
  ).toEqual(["a(b))\nc", "A@"]);
});

test("an unclosed dictionary ends with its object", () => {
  expect([...parseText("<</A [1 endobj 2 0 obj <</B 2>>")]).toEqual([
    ["A", [1]],
  ]);
});

test.each([
  ["<</URI (100% plain) /A null>>", false],
  ["<</A 1 % comment\n>>", true],
  ["<</Author (first) /Author (second)>>", true],
  ["<<(stray) /A 1>>", true],
  ["[1 stray]", true],
  ["<</A [1 endobj", true],
])("hasIgnoredSyntax after %j is %s", (text, expected) => {
  const parser = new Parser(Buffer.from(text), 0, () => null);

  parser.readValue();

  expect(parser.hasIgnoredSyntax).toBe(expected);
});

test("a stream with a wrong Length ends at endstream", () => {
  const { storedBytes } = parseText(
    "<</Length 2>> stream\r\nsee me\nendstream",
  );

  expect(Buffer.from(storedBytes).toString()).toBe("see me\n");
});

test("data that ends inside a value is a corrupt file", () => {
  expect(() => parseText("<</A [1")).toThrow(
    expect.objectContaining({ code: "CORRUPT_FILE" }),
  );
});

test("any sequence of tokens is parsed or is a corrupt file", () => {
  const text = createTextArbitrary([
    "<<",
    ">>",
    "/Length ",
    "-1 ",
    "9 ",
    "R ",
    "stream\n",
    "endstream ",
    "endobj ",
    ..."[]()<>\\%#",
  ]);
  fc.assert(
    fc.property(text, (value) => {
      expect(["parsed", "CORRUPT_FILE"]).toContain(
        getOutcome(() => parseText(value)),
      );
    }),
  );
});
