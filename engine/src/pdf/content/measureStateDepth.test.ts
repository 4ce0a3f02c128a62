import fc from "fast-check";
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

test("the final depth of any content is its count of q minus its count of Q", () => {
  const operation = fc.constantFrom(
    "q",
    "Q",
    "(q Q\\)) Tj",
    "/q gs",
    "/A-Q Do",
    "% q",
    "BI ID q\xff\nEI",
  );
  fc.assert(
    fc.property(fc.array(operation), (operations) => {
      const countOperator = (operator) =>
        operations.filter((text) => text === operator).length;

      expect(measureText(operations.join("\n0 0 m 9 9 l S\n")).final).toBe(
        countOperator("q") - countOperator("Q"),
      );
    }),
  );
});
