import fc from "fast-check";
import { indentJson } from "./indentJson";

function formatJson(source) {
  return indentJson(source)
    .map(({ depth, key, text }) => "  ".repeat(depth) + key + text)
    .join("\n");
}

test("ordinary data is indented like JSON.stringify", () => {
  const data = { a: [1, { b: null }, [], "{"], c: {}, "": 'é"\n' };

  expect(formatJson(JSON.stringify(data))).toBe(JSON.stringify(data, null, 2));
});

test("numbers, key order and repeated keys stay as written", () => {
  expect(formatJson('{"2":1.10,"1":9007199254740993,"2":1e400}')).toBe(
    '{\n  "2": 1.10,\n  "1": 9007199254740993,\n  "2": 1e400\n}',
  );
});

test("escaped letters become readable", () => {
  expect(formatJson('"Espa\\u00f1a"')).toBe('"España"');
});

test("a syntax error is reported with its line", () => {
  expect(() => indentJson('{\n"a": 1\n"b": 2}')).toThrow(
    expect.objectContaining({ code: "JSON_MALFORMED", details: { line: 3 } }),
  );
});

test("any JSON value is indented like JSON.stringify", () => {
  fc.assert(
    fc.property(fc.jsonValue(), (value) => {
      expect(formatJson(JSON.stringify(value))).toBe(
        JSON.stringify(value, null, 2),
      );
    }),
  );
});
