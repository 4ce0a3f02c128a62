import { measureStateDepth } from "./measureStateDepth";

const measureText = (text) => measureStateDepth(Buffer.from(text, "latin1"));

test("an unclosed q raises the final depth", () => {
  expect(measureText("q 2 0 0 2 0 0 cm q/Im0 Do Q q")).toEqual({
    minimum: 0,
    final: 2,
  });
});

test("a Q without a q lowers the minimum depth", () => {
  expect(measureText("Q Q q")).toEqual({ minimum: -2, final: -1 });
});

test.each([
  ["a nested string", "(a (b) \\) q ) Tj"],
  ["a name", "/q gs /Seq gs"],
  ["a comment", "% q \n"],
  ["inline image data", "BI /W 9 ID \xff q EI \xfe q \xff\nEI\n"],
])("a q in %s is not an operator", (_, content) => {
  expect(measureText(`${content} q`).final).toBe(1);
});
