import fc from "fast-check";
import { createTextArbitrary } from "../../../tests/support/arbitraries";
import { splitSentences } from "./splitSentences";

test("the sentences of any text keep its letters in order", () => {
  const text = createTextArbitrary([
    "Dr. ",
    "Ada ",
    "w".repeat(300),
    "3.5",
    "港",
    ..."., ?•",
  ]);
  const getLetters = (value) => value.replace(/\P{L}/gu, "");
  fc.assert(
    fc.property(text, (value) => {
      const sentences = splitSentences([
        { pageIndex: 0, start: 0, end: value.length, text: value },
      ]);

      expect(
        sentences.map((sentence) => getLetters(sentence.text)).join(""),
      ).toBe(getLetters(value));
    }),
  );
});
