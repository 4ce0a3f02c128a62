import { isCopyable, replaceRefs } from "./verbatimText";

test("references are replaced, but not text that looks like one", () => {
  const text = String.raw`<</A 1 0 R/B(see \) 2 0 R)/K[3 0 R 7 4 0 R]>>`;

  expect(replaceRefs(text, (objectNumber) => `${objectNumber * 10} 0 R`)).toBe(
    String.raw`<</A 10 0 R/B(see \) 2 0 R)/K[30 0 R 7 40 0 R]>>`,
  );
});

test.each([
  "<</T(a (b) 1 0 R)>>",
  "[1 % 2 0 R\n]",
  "<</Length 3>>stream",
  "<</T(cut at >>",
  "12",
])("%j is left to the parser", (text) => {
  expect(isCopyable(text)).toBe(false);
});
